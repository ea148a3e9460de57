import fc from 'fast-check';
import { pairFiles } from '../src/lib/pairing';

function pair(...names) {
  const { lectures, unpaired } = pairFiles(
    names.map((name) => ({ name })),
    'en',
  );
  return {
    lectures: lectures.map(({ video, subtitles }) => [
      video.name,
      ...subtitles.map(({ file, lang }) => (lang ? `${lang}:${file.name}` : file.name)),
    ]),
    unpaired: unpaired.map(({ name }) => name),
  };
}

test('lectures come in natural order, each with the subtitle file of its name', () => {
  expect(
    pair(
      'Week 10.mp4',
      'week 2.SRT',
      'Week 2.MOV',
      'Week 1 extra.mkv',
      'Week 1.mp4',
      'Week 10.mp4.vtt',
      'notes.srt',
    ),
  ).toEqual({
    lectures: [
      ['Week 1.mp4'],
      ['Week 1 extra.mkv'],
      ['Week 2.MOV', 'week 2.SRT'],
      ['Week 10.mp4', 'Week 10.mp4.vtt'],
    ],
    unpaired: ['notes.srt'],
  });
});

test("a language in a name is taken, and the lecture's own language goes first", () => {
  expect(pair('a.mp4', 'a.de.vtt', 'a.pt_br.srt', 'a.srt', 'a.vtt', 'a.old.vtt')).toEqual({
    lectures: [['a.mp4', 'a.srt', 'de:a.de.vtt', 'pt-BR:a.pt_br.srt']],
    unpaired: ['a.vtt', 'a.old.vtt'],
  });
});

test("Zoom's names and macOS's decomposed letters pair up", () => {
  expect(pair('Rec.mp4', 'Rec.transcript.vtt', 'Été.mp4', 'Été.vtt'.normalize('NFD')).unpaired).toEqual([]);
});

test('one video and one subtitle file pair up whatever their names', () => {
  expect(pair('lecture.mp4', 'captions.vtt').lectures).toEqual([['lecture.mp4', 'captions.vtt']]);
});

test('every picked file is accounted for exactly once', () => {
  const name = fc.tuple(
    fc.constantFrom('a', 'A', 'b 2', ''),
    fc.constantFrom('', '.en', '.es', '.mp4'),
    fc.constantFrom('.mp4', '.vtt', '.srt', ''),
  );
  fc.assert(
    fc.property(fc.array(name), (parts) => {
      const files = parts.map((part) => ({ name: part.join('') }));
      const { lectures, unpaired } = pairFiles(files, 'en');
      const placed = [
        ...unpaired,
        ...lectures.flatMap(({ video, subtitles }) => [video, ...subtitles.map(({ file }) => file)]),
      ];
      expect(placed.map((file) => files.indexOf(file)).sort((a, b) => a - b)).toEqual(
        files.map((_, index) => index),
      );
    }),
    { seed: 3 },
  );
});
