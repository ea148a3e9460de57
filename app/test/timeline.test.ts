import fc from 'fast-check';
import { languagesFor, trackFor } from '../src/lib/subtitles';
import { lineAt, pairUp, readerOf, timelineOf } from '../src/lib/timeline';

const linesOf = (...spans: number[][]) =>
  spans.map(([startMs, endMs], index) => ({ index, startMs, endMs, text: `${index}` }));

/** Times are multiples of 50 ms, which keeps them clear of the timeline's small lead. */
const time = fc.nat(200).map((steps) => steps * 50);
const tracks = fc
  .array(fc.tuple(time, time), { maxLength: 40 })
  .map((spans) =>
    linesOf(...spans.map(([start, length]) => [start, start + length + 50]).sort((a, b) => a[0] - b[0])),
  );
const seeded = { seed: 4 };

test('the lines at a moment are those that cover it, however they overlap', () => {
  fc.assert(
    fc.property(tracks, time, (lines, ms) => {
      expect(timelineOf(lines)(ms)).toEqual(lines.filter((line) => line.startMs <= ms && ms < line.endMs));
      expect(lineAt(lines, ms)).toBe(lines.findLastIndex((line) => line.startMs <= ms));
    }),
    seeded,
  );
});

test('playback shows every line once and without a break, however the ticks stall', () => {
  fc.assert(
    fc.property(tracks, fc.array(fc.integer({ min: 1, max: 1900 }), { minLength: 1 }), (lines, steps) => {
      const read = readerOf(lines);
      const entered = [];
      let before = [];
      for (let ms = 0, tick = 0; ms < 23_000; ms += Math.max(25, steps[tick++ % steps.length])) {
        const shown = read(ms, false);
        entered.push(...shown.filter((line) => !before.includes(line)));
        before = shown;
      }
      expect(entered.sort((a, b) => a.index - b.index)).toEqual(lines);
    }),
    seeded,
  );
});

test('a line that a seek jumps over is not shown', () => {
  const lines = linesOf([0, 300], [300, 600], [600, 900]);
  const read = readerOf(lines);
  read(0, false);
  expect(read(600, true)).toEqual([lines[2]]);
});

test('a seek that lands a millisecond early still finds its line', () => {
  expect(lineAt(linesOf([0, 192_000], [192_000, 193_000]), 191_999)).toBe(1);
});

test('tracks pair by timing, also where a person cut them differently', () => {
  const overlapping = linesOf([0, 5000], [1000, 2000]);
  expect(pairUp(overlapping, overlapping)).toEqual([0, 1]);
  const originals = linesOf([0, 900], [1000, 2000], [2000, 3900], [3900, 6000]);
  expect(pairUp(linesOf([1000, 4000], [4000, 6000]), originals)).toEqual([0, 0, 0, 1]);
});

test.each([
  ['pt', ['pt-BR'], 'pt-BR'],
  ['pt-PT', ['pt-BR', 'pt-PT'], 'pt-PT'],
  ['es', ['es-419'], 'es-419'],
  ['zh-Hant', ['zh', 'zh-TW'], 'zh-TW'],
  ['zh', ['zh-TW', 'zh-Hant'], undefined],
  ['sr', ['sr-Latn'], undefined],
])('a reader of %s, given %j, gets %s', (lang, langs, expected) => {
  expect(
    trackFor(
      langs.map((lang) => ({ lang })),
      lang,
    )?.lang,
  ).toBe(expected);
});

test.each([
  ['de-CH', 'de'],
  ['zh-Hans-CN', 'zh'],
  ['zh-Hant-TW', 'zh-Hant'],
  ['sr-Cyrl-RS', 'sr'],
  ['xx', undefined],
])('a device set to %s is offered %s first', (tag, first) => {
  const languages = ['am', 'zh', 'zh-Hant', 'de', 'sr'].map((code) => ({ code }));
  expect(languagesFor(languages, [tag])[0]?.code).toBe(first);
});
