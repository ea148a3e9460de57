import { readFileSync } from 'node:fs';
import { writeSubtitles } from '@vlm/contract/subtitle-files';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { Refusal } from '../src/errors';
import { readSubtitles } from '../src/features/subtitles/read';

const fixture = (name) => readFileSync(new URL(`fixtures/subtitles/${name}`, import.meta.url));
const textsOf = (file: string) => readSubtitles(Buffer.from(file)).map((cue) => cue.text);
const causes = {
  empty: 'is empty',
  'not-subtitles': 'not a WebVTT or SRT',
  ass: 'ASS',
  'broken-timestamp': 'timestamp',
};
const [first, second] = ['00:00:01,000 --> 00:00:02,000', '00:00:03,000 --> 00:00:04,000'];

test.for(Object.entries(JSON.parse(String(fixture('expected.json')))))(
  '%s',
  ([name, { cues, refuse, line }]) => {
    const read = () => readSubtitles(fixture(name));
    if (refuse) expect(read).toThrow(new RegExp(causes[refuse] + (line ? ` on line ${line}\\b` : '')));
    else expect(read()).toEqual(cues.map((cue, index) => ({ ...cue, index })));
  },
);

test.for([
  ['a blank line inside a cue', `1\n${first}\nOne\n\nmore\n\n2\n${second}\nTwo`, ['One\nmore', 'Two']],
  ['doubled line ends', `1\n${first}\nOne\n\n2\n${second}\nTwo\n`.replaceAll('\n', '\r\r\n'), ['One', 'Two']],
  ['times without fractions', '00:00:01 --> 00:00:02\nOne', ['One']],
  ['a timetable as text', `${first}\n10:30 --> 11:00 is the break`, ['10:30 --> 11:00 is the break']],
  ['two files joined', `WEBVTT\n\n${first}\nOne\n\nWEBVTT\n\n${second}\nTwo`, ['One', 'Two']],
  [
    'a line that is really said twice',
    `WEBVTT\n\n${first}\nNo.\n\n00:02.000 --> 00:03.000\nNo.`,
    ['No.', 'No.'],
  ],
  [
    'unescaped code in WebVTT',
    `WEBVTT\n\n${first}\nif a < b, use List<String>`,
    ['if a < b, use List<String>'],
  ],
  ['control characters', `${'Title '.repeat(50)}\n1\n${first}\nThe end.\0\n\x1a`, ['The end.']],
  ['ruby text', `WEBVTT\n\n${first}\n<ruby>漢<rt>かん</rt></ruby>字`, ['漢字']],
] as const)('%s', ([, file, texts]) => expect(textsOf(file)).toEqual(texts));

test.for([
  ['a missing timing line', `1\n${first}\nOne\n\n2\nTwo\n`, 6],
  ['a broken first cue', `1\n00:00:01;000 --> 00:00:02\nOne\n\n2\n${second}\nTwo`, 2],
  ['a dash for an arrow', `1\n${first}\nOne\n2\n${second.replace('-->', '–>')}\nTwo`, 5],
  ['a file cut off in a timing line', `1\n${first}\nOne\n\n2\n00:00:0`, 6],
  ['an end before its start', '1\n00:00:05,000 --> 00:00:02,000\nOne', 2],
  ['an endless cue', `1\n${first}\n${'word '.repeat(3000)}`, 2],
] as const)('%s is refused with its line', ([, file, line]) =>
  expect(() => textsOf(file)).toThrow(`line ${line}.`),
);

test.for(['utf-8', 'windows-1252'])(
  '%s is recognised when its first accent comes late in a long file',
  (encoding) => {
    const file =
      `${first}\nPlain words.\n\n`.repeat(5000) + `${second}\nWe met in the café, and it’s naïve.\n`;
    expect(readSubtitles(iconv.encode(file, encoding)).at(-1)!.text).toBe(
      'We met in the café, and it’s naïve.',
    );
  },
);

test.for([
  'Über die Straße, dann links.',
  'It is in the café that the two of them met.',
  'The mean is 5 µm.',
])('a one-line UTF-8 file keeps its letters: %s', (text) =>
  expect(textsOf(`1\n${first}\n${text}\n`)).toEqual([text]),
);

const awkward = [
  '<b>',
  '</i>',
  '<v Ann>',
  '<font x>',
  '&amp;',
  '&',
  '{\\an8}',
  '-->',
  '7',
  'NOTE',
  'é',
  '光',
  '🌱',
  'م',
  first,
];
const line = fc.array(fc.oneof(fc.constantFrom(...awkward), fc.string()), { minLength: 1, maxLength: 4 });
const text = fc
  .array(line.map((parts) => parts.join('').trim()).filter(Boolean), { minLength: 1, maxLength: 3 })
  .map((lines) => lines.join('\n'));
const cues = fc
  .array(fc.tuple(fc.nat(400_000_000), fc.nat(60_000), text), { minLength: 1 })
  .map((all) =>
    all
      .sort(([a], [b]) => a - b)
      .map(([startMs, length, text], index) => ({ index, startMs, endMs: startMs + length, text })),
  );

test.for(['vtt', 'srt'] as const)('what is written as %s reads back the same', (format) => {
  const roundTrip = (cues) =>
    void expect(readSubtitles(Buffer.from(writeSubtitles(cues, format)))).toEqual(cues);
  fc.assert(fc.property(cues, roundTrip), { seed: 1, numRuns: 400 });
});

test('any bytes give cues or a refusal', () => {
  const piece = fc.oneof(
    fc.uint8Array(),
    fc.constantFrom(...awkward, '\n', '\n\n', 'WEBVTT\n', `\n${second}\n`),
  );
  const property = fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
    try {
      expect(readSubtitles(Buffer.concat(pieces.map((part) => Buffer.from(part)))).length).toBeGreaterThan(0);
    } catch (error) {
      expect(error).toBeInstanceOf(Refusal);
    }
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});

test.for([' ', '<', '<v ', '{\\', '&', '1', '\r', ':', '-', '0:'])('a megabyte of %j ends', (unit) => {
  const run = unit.repeat(1_000_000 / unit.length);
  expect(() => textsOf(`WEBVTT\n${run}-->\n\n${first}\n${'x'.repeat(10_001)}${run}`)).toThrow(Refusal);
});
