// Tests run on Node. This takes away what a phone's Hermes cannot be counted on for, so that a use of it fails here too.

const lacking: [object, string[]][] = [
  [Array.prototype, ['toSorted']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [Set.prototype, ['union', 'intersection', 'difference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom']],
  [Array, ['fromAsync']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Promise, ['withResolvers', 'try']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [globalThis, ['crypto', 'FinalizationRegistry', 'Iterator']],
];
for (const [owner, names] of lacking) for (const name of names) delete owner[name];

// React Native's has no `reason`, `throwIfAborted`, `timeout` or `any`.
const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
Object.assign(globalThis, { AbortController, AbortSignal });
