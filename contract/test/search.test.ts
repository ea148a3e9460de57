import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold } from '../src/fold';
import { findCues, haystackOf, matchesIn } from '../src/search';

function marked(texts, query) {
  const haystack = haystackOf(texts.map(fold));
  return texts.map((text, index) =>
    matchesIn(haystack, fold(query), { index, text }).map((range) => text.slice(...range)),
  );
}

test.for([
  [['Die Straße ist groß'], 'strasse ist', [['Straße ist']]],
  [['İİ cafe\u0301 CAFÉ'], 'cafe', [['cafe\u0301', 'CAFÉ']]],
  [['🌱 the ﬁrst'], 'irs', [['ﬁrs']]],
  [['قال كَتَبَ هنا'], 'كتب', [['كَتَبَ']]],
  [['Prof.  Adeyemi, hello'], 'prof adeyemi', [['Prof.  Adeyemi']]],
  [['进行光合', '作用。'], '光合作用', [['光合'], ['作用']]],
  [['the cell', '…', 'wall is'], 'cell wall', [['cell'], [], ['wall']]],
  [['aaaa'], 'aaa', [['aaaa']]],
  [['It ends.', 'Then'], 'ds', [['ds'], []]],
] as const)('in %j, %j is marked where it stands', ([texts, query, parts]) =>
  expect(marked(texts, query)).toEqual(parts),
);

const word = fc.string({
  unit: fc.constantFrom(...'abAÉéßİŁё光ｶ한', 'e\u0301', 'कु'),
  minLength: 1,
  maxLength: 4,
});
const cue = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));

test('folding ignores how letters are composed, and is complete after one pass', () => {
  const property = fc.property(cue, (text) => {
    expect(fold(text.normalize('NFD'))).toBe(fold(text));
    expect(fold(fold(text))).toBe(fold(text));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a cue is found exactly when a match begins in it, and then has something marked', () => {
  const property = fc.property(fc.array(cue), word, (texts, query) => {
    const needle = fold(query);
    const found = findCues(haystackOf(texts.map(fold)), needle);
    const begins = (index) => {
      const at = fold(texts.slice(index).join(' ')).indexOf(needle);
      return at >= 0 && at < fold(texts[index]).length;
    };
    expect(found).toEqual([...texts.keys()].filter(begins));
    for (const index of found) expect(marked(texts, query)[index].join('')).not.toBe('');
  });
  fc.assert(property, { seed: 2, numRuns: 300 });
});
