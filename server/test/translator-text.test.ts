import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { Agenda } from '../src/adapters/translator/agenda';
import { loopLength } from '../src/adapters/translator/engine/loops';
import { loadRouting } from '../src/adapters/translator/routing';
import { translateFaithfully } from '../src/adapters/translator/text/faithful';
import { keepsNumbers, spansOf } from '../src/adapters/translator/text/protect';
import { sentencesOf, textOf } from '../src/adapters/translator/text/sentences';
import { share } from '../src/adapters/translator/text/share';

const cuesOf = (texts: string[], gapMs = 0) =>
  texts.map((text, index) => ({
    index,
    startMs: index * (3000 + gapMs),
    endMs: index * (3000 + gapMs) + 3000,
    text,
  }));
const sentences = (texts: string[], lang = 'en', gapMs = 0) =>
  [...sentencesOf(cuesOf(texts, gapMs), lang)].map(textOf);
const squeezed = (text: string) => text.replace(/\s/g, '');

const word = fc.constantFrom(
  ...'the leaf Light grows, ends. Why? Dr. e.g. ... - >> ANA: [Music] (laughs) ♪ 3.14 光合作用。 植物 น้ำ x=1 😀 " \n \n'.split(
    ' ',
  ),
);
const line = fc.oneof(
  fc.array(word, { minLength: 1, maxLength: 30 }).map((words) => words.join(' ')),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 300, size: 'max' }),
);
const track = fc.array(line.map((text) => text.trim()).filter(Boolean), { minLength: 1, maxLength: 12 });

describe('sentences', () => {
  test.each([
    [
      ['Plants turn\nlight', 'into sugar. Roots', 'drink.'],
      ['Plants turn light into sugar.', 'Roots drink.'],
    ],
    [
      ['Dr. Lee saw 3.5 g, e.g. Salt, in the U.S. and', 'left.'],
      ['Dr. Lee saw 3.5 g, e.g. Salt, in the U.S. and left.'],
    ],
    [
      ['It was...', 'green. "Why?" she asked.'],
      ['It was... green.', '"Why?" she asked.'],
    ],
    [
      ['ANA: So we', 'Prof. Lee: wait\n- no'],
      ['So we', 'wait', 'no'],
    ],
    [['Remember: the test is today.'], ['Remember: the test is today.']],
    [
      ['and then', '[door slams]', 'we left'],
      ['and then', 'door slams', 'we left'],
    ],
    [
      ['植物は光を', '糖に変える。根は', '水を吸う。'],
      ['植物は光を糖に変える。', '根は水を吸う。'],
    ],
  ])('%j', (texts, expected) => expect(sentences(texts)).toEqual(expected));

  test('a pause ends a sentence, and a German ordinal does not', () => {
    expect(sentences(['so', 'next'], 'en', 1001)).toEqual(['so', 'next']);
    expect(sentences(['Am 3. Mai.'], 'de')).toEqual(['Am 3. Mai.']);
  });

  test('speech without punctuation is cut between cues', () => {
    const cue = 'and so the light goes into the leaf';
    const cut = sentences(Array(40).fill(cue));
    expect(cut.join(' ')).toBe(Array(40).fill(cue).join(' '));
    expect(cut.filter((text) => text.length > 400 || !text.endsWith('leaf'))).toEqual([]);
  });
});

describe('sharing out', () => {
  const shared = (texts, translation) => share([...sentencesOf(cuesOf(texts), 'en')][0], translation);

  test.each([
    [
      ['If it rains,', 'we stay at home all day.'],
      'Wenn es morgen regnet, bleiben wir da.',
      ['Wenn es morgen regnet,', 'bleiben wir da.'],
    ],
    [['Are you quite', 'sure?'], 'Sûr ?', ['Sûr ?', 'Sûr ?']],
    [['Plants use light,', 'and roots drink.'], '植物利用光，根吸收水分。', ['植物利用光，', '根吸收水分。']],
    [['See the page', 'for more.'], '见https://example.edu/a-b。', ['见', 'https://example.edu/a-b。']],
  ])('%j', (texts, translation, expected) => expect(shared(texts, translation)).toEqual(expected));
});

describe('a whole track', () => {
  async function translateAll(texts: string[], translate, finished = new Set<number>(), playheads = [0]) {
    const agenda = await Agenda.of(cuesOf(texts), 'en', finished);
    const items = [...agenda.takeUrgent(playheads), ...agenda.takeNext(playheads, Infinity)];
    const cues = items.flatMap((item) => agenda.finish(item, translate(item.text)));
    expect(agenda.isDone).toBe(true);
    return { items, cues };
  }

  test('every unfinished cue comes back once, with its timing, and not empty', () =>
    fc.assert(
      fc.asyncProperty(
        track,
        fc.func(line),
        fc.array(fc.nat(12)),
        fc.array(fc.nat(40_000)),
        async (texts, translate, done, playheads) => {
          const { cues } = await translateAll(texts, translate, new Set(done), playheads);
          const wanted = cuesOf(texts).filter((cue) => !done.includes(cue.index));
          const timings = (list) =>
            list.map(({ text, ...timing }) => timing).toSorted((a, b) => a.index - b.index);
          expect(timings(cues)).toEqual(timings(wanted));
          expect(cues.filter((cue) => !cue.text.trim())).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 200 },
    ));

  test('cutting into sentences loses and moves nothing, and keeps them short', () =>
    fc.assert(
      fc.property(track, (texts) => {
        const all = [...sentencesOf(cuesOf(texts), 'en')];
        const held = texts.map(() => '');
        for (const part of all.flat()) held[part.cue] += part.before + part.text + part.after;
        expect(held.map(squeezed)).toEqual(texts.map(squeezed));
        expect(Math.max(...all.map((sentence) => Buffer.byteLength(textOf(sentence))))).toBeLessThanOrEqual(
          400,
        );
      }),
      { seed: 1, numRuns: 300 },
    ));

  test('sharing out keeps every word, in order', () =>
    fc.assert(
      fc.property(
        fc.array(fc.lorem({ maxCount: 6 }), { minLength: 1, maxLength: 5 }),
        line,
        (texts, rest) => {
          const translation = `a b c d e ${rest}`.trim();
          const shares = share([...sentencesOf(cuesOf(texts), 'en')][0], translation);
          expect(squeezed(shares.join(''))).toBe(squeezed(translation));
        },
      ),
      { seed: 1 },
    ));

  test('work starts at each playhead, runs on from them in turn, and ends with the start', async () => {
    const texts = Array.from({ length: 12 }, (_, index) => `Cue ${index}.`);
    const { cues } = await translateAll(texts, (text) => text, new Set([3]), [21_000, 6000]);
    expect(cues.map((cue) => cue.index)).toEqual([7, 8, 9, 2, 4, 10, 5, 11, 6, 0, 1]);
  });

  test('a sentence with a number goes before a somewhat longer one without', async () => {
    const { items } = await translateAll(
      ['It is very late.', 'It is 9 now.', 'Stop.'],
      (text) => text,
      new Set(),
      [],
    );
    expect(items.map((item) => item.text)).toEqual(['It is 9 now.', 'It is very late.', 'Stop.']);
  });

  test('beyond two minutes from a playhead, the longest sentences go first', async () => {
    const texts = Array.from({ length: 60 }, (_, index) => `It is ${'very '.repeat(index % 7)}late.`);
    const { items } = await translateAll(texts, (text) => text);
    const near = items.slice(0, 41).map((item) => item.startMs);
    expect(near).toEqual(cuesOf(texts.slice(0, 41)).map((cue) => cue.startMs));
    const lengths = items.slice(41).map((item) => item.text.length);
    expect(lengths).toEqual(
      texts
        .slice(41)
        .map((text) => text.length)
        .sort((a, b) => b - a),
    );
  });
});

describe('what must survive', () => {
  test.each([
    [
      'See https://example.edu/a?b=1, or mail ta@example.edu.',
      ['https://example.edu/a?b=1', 'ta@example.edu'],
    ],
    ['So E = mc^2 holds (see x + 2y ≤ 7).', ['E = mc^2', 'x + 2y ≤ 7']],
    [
      'Call `git commit -a` and then read_file(path) in main.py.',
      ['`git commit -a`', 'read_file(path)', 'main.py'],
    ],
    ['Take $\\frac{a}{b} + c$ of the H2O with α.', ['$\\frac{a}{b} + c$', 'H2O', 'α']],
    ['请看https://example.edu/光', ['https://example.edu/']],
    ['It costs $5 or $6 - e.g. in the U.S., and/or the student(s) do so at 3.', []],
  ])('%s', (text, kept) => {
    expect(spansOf(text).flatMap((span) => (span.kept ? span.text : []))).toEqual(kept);
  });

  test.each([
    ['1,250.5 g in 1990', '1.250,5 g im Jahr 1990', true],
    ['100,000 cells', '100 000 cellules', true],
    ['25 cells', '٢٥ خلية', true],
    ['25 cells', '२५ कोशिकाएँ', true],
    ['3 million', '300万', true],
    ['at 7:10', 'à 7 h 10', true],
    ['at 3:30 p.m.', 'um 15.30 Uhr', true],
    ['15 cells', '150 Zellen', false],
    ['2.5 g', '25 g', false],
    ['3 or 4 cells', '3 Zellen', false],
  ])('%s → %s', (source, translation, kept) => expect(keepsNumbers(source, translation)).toBe(kept));

  const modelThat = (change) => async (text) => ({ text: change(text), cutShort: false });

  test('placeholders may move, and what they hold is never read as a pattern', async () => {
    const swap = modelThat(() => 'X2 vor Х1');
    expect(await translateFaithfully('Run `$&` before X1', swap)).toBe('X1 vor `$&`');
  });

  test('whatever the model does, links, formulas and numbers come through', () => {
    const models = [
      (text) => text.replace(/\d/g, ''),
      (text) => text.replace(/\d/g, '7'),
      (text) => `${text} ${text}`,
      () => '',
      () => 'nada.',
    ];
    const kept = ['www.example.edu/1', 'x^2', '42', 'my_list[0]'];
    const words = fc.array(fc.constantFrom('leaves', 'grow,', 'here', ...kept), {
      minLength: 1,
      maxLength: 12,
    });
    return fc.assert(
      fc.asyncProperty(words, fc.constantFrom(...models), async (words, model) => {
        const translation = await translateFaithfully(words.join(' '), modelThat(model));
        for (const each of words.filter((word) => kept.includes(word))) expect(translation).toContain(each);
        expect(translation.trim()).not.toBe('');
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test.for([
    ['It costs £11 a week.', '£', 'IT COSTS £11 A WEEK.'],
    ['Say спасибо, like Dvor\u030cák.', 'спаибоř', 'SAY спасибо, LIKE Dvořák.'],
    ['The word 光合作用 is long.', '光合作用', 'THE WORD 光合作用 IS LONG.'],
    ['Только русский.', 'Толькрусий', 'Только русский.'],
  ])('what the model cannot spell comes through: %s', async ([text, lacks, translation]) => {
    async function run(given) {
      const characters = [...given.normalize()];
      const known = characters.filter((each) => !lacks.includes(each));
      const unknown = characters.filter((each) => lacks.includes(each)).join('');
      return { text: known.join('').toUpperCase(), cutShort: false, unknown };
    }
    expect(await translateFaithfully(text, run)).toBe(translation);
  });

  test('a sentence on which the model loops is translated in halves', async () => {
    const run = async (text) =>
      text.includes(', ') ? { text: 'la la', cutShort: true } : { text: text.toUpperCase(), cutShort: false };
    expect(await translateFaithfully('When the sun is up, the leaves open.', run)).toBe(
      'WHEN THE SUN IS UP, THE LEAVES OPEN.',
    );
  });

  test('a loop is told from a word said three times', () => {
    const said = (times) => [9, ...Array(times).fill([1, 2]).flat()];
    expect(loopLength(said(3))).toBe(0);
    expect(loopLength(said(8))).toBe(14);
  });
});

describe('routing', () => {
  const routing = loadRouting();
  const models = (source, target, table = routing) =>
    table.route(source, target)?.map((hop) => hop.model.split('/')[1]);

  function withOverrides(text: string) {
    const folder = mkdtempSync(join(tmpdir(), 'vlm-routes-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, 'routes.json'), text);
    return loadRouting(join(folder, 'routes.json'));
  }

  test('every language reaches more than 100 others, but not itself', () => {
    for (const { code } of routing.targets('en')) {
      const targets = routing.targets(code).map((target) => target.code);
      expect(targets).toHaveLength(routing.targets('en').length);
      expect(targets).not.toContain(code);
    }
    expect(routing.targets('tlh')).toEqual([]);
  });

  test("a track's tag finds its language, and a route is as good as its weaker half", () => {
    expect(models('en-GB', 'es')).toEqual(['opus-mt-en-es']);
    expect(models('en-GB', 'en')).toBeUndefined();
    expect(models('zh-TW', 'ja')).toEqual(['opus-mt-zh-en', 'm2m100_418M']);
    for (const tag of ['no', 'tl', 'iw', 'pt-BR', 'zh', 'sr-Latn']) expect(models(tag, 'en')).toHaveLength(1);
    expect(routing.targets('ja')).toContainEqual({ code: 'es', quality: 'fair' });
  });

  test('the docs list exactly the languages that are offered, with their bands', () => {
    const page = readFileSync(new URL('../../docs/languages.md', import.meta.url), 'utf8');
    const listed = [...page.matchAll(/`([\w-]+)` +\| (good|fair|rough)/g)].map(([, code, quality]) => ({
      code,
      quality,
    }));
    expect(new Set(listed)).toEqual(new Set(routing.targets('en')));
  });

  test('an operator can replace, add and remove routes', () => {
    const table = withOverrides(
      `\uFEFF${JSON.stringify([
        { source: 'fr', target: 'de', model: 'own/fr-de' },
        { source: 'en', target: 'es', model: 'own/es' },
        { source: 'en', target: 'it' },
      ])}`,
    );
    expect(models('fr', 'de', table)).toEqual(['fr-de']);
    expect(models('fr', 'es', table)).toEqual(['opus-mt-fr-en', 'es']);
    expect(table.targets('en').map((target) => target.code)).not.toContain('it');
    expect(() => withOverrides('[{"source":"en","target":"es","modle":"a/b"}]')).toThrow(
      /TRANSLATION_ROUTES.*modle/s,
    );
    expect(() => withOverrides('[{"source":"en","target":"es","model":"../b"}]')).toThrow(
      'Name a repository',
    );
  });
});
