import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { describeModels, pullModels } from '../src/adapters/translator';
import { architectureOf } from '../src/adapters/translator/convert/architecture';
import { openCheckpoint } from '../src/adapters/translator/convert/checkpoint';
import { quantize } from '../src/adapters/translator/convert/quantize';
import { buildVocabulary, writableIds } from '../src/adapters/translator/convert/sentencepiece';
import { Batch } from '../src/adapters/translator/engine/batch';
import { Model } from '../src/adapters/translator/engine/model';
import { chooseEngine, windowFor } from '../src/adapters/translator/engine/pool';
import { Scheduler } from '../src/adapters/translator/engine/scheduler';
import { FORMAT } from '../src/adapters/translator/manifest';
import { ModelStore } from '../src/adapters/translator/models/store';
import { readConfig } from '../src/config';
import expected from './fixtures/models/expected.json';
import { COMMIT, type TestHub, testHub, tinyModelFile } from './support/hub';

let hub: TestHub;
let root: string;
let shared: ModelStore;

const idOf = (name, precision = 'int8' as const) => ({ model: `tiny/${name}`, revision: 'main', precision });
const prepared = (name, precision?) => shared.prepare(idOf(name, precision)).folder;

beforeAll(async () => {
  hub = await testHub();
  root = await mkdtemp(join(tmpdir(), 'vlm-models-'));
  shared = new ModelStore({ MODELS_DIR: join(root, 'shared'), MODELS_URL: hub.url });
});

afterAll(async () => {
  hub.close();
  await rm(root, { recursive: true });
});

/** Through a batch smaller than the work, so that rows of different lengths start, end and move at different times. */
async function decode(model: Model, cases) {
  const rows = cases.map(({ text, route, tokens }) => ({
    ...model.vocabulary.encode(text, route),
    output: [],
    tokens,
  }));
  const waiting = rows.toReversed();
  const batch = new Batch(model, 5);
  while (waiting.length > 0 || batch.rows.length > 0) {
    if (waiting.length > 0 && batch.rows.length <= 3) await batch.add(waiting.splice(0, 2));
    await batch.step();
    batch.remove((row) => row.forced.length + row.output.length === row.tokens.length);
  }
  return rows;
}

describe.each(Object.entries(expected))('%s', (name, cases) => {
  test('agrees with the reference implementation, token for token, in fp32', async () => {
    const model = await Model.load(await prepared(name, 'fp32'));
    const rows = await decode(model, cases);
    expect(rows.map((row) => row.source)).toEqual(cases.map((each) => each.source));
    expect(rows.map((row) => [...row.forced, ...row.output])).toEqual(cases.map((each) => each.tokens));
    await model.release();
  });

  test('translates what it knows the same in 8 bits', async () => {
    const model = await Model.load(await prepared(name));
    const known = cases.filter((each) => each.translation);
    const texts = (await decode(model, known)).map((row) => model.vocabulary.decode(row.output));
    expect(texts).toEqual(known.map((each) => each.translation.replace(/^__\w+__ /, '')));
    await model.release();
  });
});

test('a model gets plain punctuation for what it lacks, and names the letters and symbols that it lacks', async () => {
  const model = await Model.load(await prepared('marian-en-mul'));
  expect(model.vocabulary.legible('Good morning.')).toEqual({ text: 'Good morning.' });
  expect(model.vocabulary.legible('“Roots” — it’s • £3 植物')).toEqual({
    text: `"Roots" - it's   £3 植物`,
    unknown: '£植物',
  });
  await model.release();
});

test('a prefix is cut into tokens as the start of the text would be', async () => {
  const model = await Model.load(await prepared('t5'));
  for (const prefix of ['', 'translate English to German: ', 'translate English to German:']) {
    expect(model.vocabulary.encode('the soil', { prefix })).toEqual(
      model.vocabulary.encode(`${prefix}the soil`, {}),
    );
  }
  await model.release();
});

describe('conversion', () => {
  test('a Marian model may write every piece but padding and those that only its source side has', async () => {
    const read = (name: string) => readFile(tinyModelFile('marian-es-en', name));
    const [source, target] = [await read('source.spm'), await read('target.spm')];
    const { pieces } = buildVocabulary('marian', source, String(await read('vocab.json')));
    const writable = writableIds(pieces, source, target).map((id) => pieces[id]);
    const targetPieces = buildVocabulary('marian', target).pieces;
    expect(writable).toEqual(pieces.filter((piece) => targetPieces.includes(piece) && piece !== '<pad>'));
    expect(writable).toContain('</s>');
    expect(writable.length).toBeLessThan(pieces.length - 1);
  });

  test('rounded weights stay close, and no pair of them can overflow 16 bits', () => {
    const row = fc.array(fc.integer({ min: -1000, max: 1000 }), { minLength: 1, maxLength: 9 });
    fc.assert(
      fc.property(row, (numbers) => {
        const { values, scales } = quantize({
          shape: [1, numbers.length],
          values: Float32Array.from(numbers),
        });
        numbers.forEach((number, at) => {
          expect(Math.abs(values[at] * scales[0] - number)).toBeLessThanOrEqual(scales[0] * 0.5001);
          expect(255 * Math.abs(values[at] + (values[at ^ 1] ?? 0))).toBeLessThan(2 ** 15);
        });
      }),
      { seed: 1 },
    );
  });

  test('a pickle that asks for a call is refused, and nothing is called', async () => {
    const [path, marker] = [join(root, 'pytorch_model.bin'), join(root, 'marker')];
    const text = (value: string) => `U${String.fromCharCode(value.length)}${value}`;
    const state = `}${text('weight')}cos\nmkdir\n${text(marker)}\x85Rs.`;
    await writeFile(path, `N.N.N.${state}].`, 'latin1');
    await expect(openCheckpoint(path)).rejects.toThrow('weight is not a tensor');
    expect(existsSync(marker)).toBe(false);
    await writeFile(path, '<html>Sign in to the campus network</html>');
    await expect(openCheckpoint(path)).rejects.toThrow('not a PyTorch checkpoint');
  });

  test('a variant that the graphs would get wrong is refused by name', async () => {
    const config = JSON.parse(await readFile(tinyModelFile('t5', 'config.json'), 'utf8'));
    const gated = JSON.stringify({ ...config, feed_forward_proj: 'gated-gelu' });
    expect(() => architectureOf(gated)).toThrow(/not supported.*feed_forward_proj/s);
  });
});

describe('downloads', () => {
  let MODELS_DIR: string;
  const id = idOf('t5');
  const newStore = () => new ModelStore({ MODELS_DIR, MODELS_URL: hub.url });
  const breakAfter = (length) => (response, bytes) =>
    response.write(bytes.subarray(0, length), () => response.destroy());

  beforeEach(async () => {
    MODELS_DIR = await mkdtemp(join(root, 'models-'));
    Object.assign(hub, { offsets: [], paths: [] });
  });
  afterEach(() => Object.assign(hub, { sendWeights: undefined, ignoreRanges: false }));

  test('callers share one download, every file comes from one commit, and only the model is left', async () => {
    const store = newStore();
    const [folder] = await Promise.all([store.prepare(id).folder, store.prepare(id).folder]);
    expect(hub.offsets).toEqual([0]);
    expect(hub.paths.filter((path) => !path.includes(COMMIT) && !path.endsWith('config.json'))).toEqual([]);
    expect(JSON.parse(await readFile(join(folder, 'model.json'), 'utf8')).commit).toBe(COMMIT);
    expect(await readdir(MODELS_DIR)).toEqual([`tiny--t5@main.int8.v${FORMAT}`]);
  });

  test('two processes may fill one folder at once', async () => {
    const [a, b] = await Promise.all([newStore().prepare(id).folder, newStore().prepare(id).folder]);
    expect(a).toBe(b);
    await (await Model.load(a)).release();
  });

  test.each([false, true])(
    'one that was stopped is not used, and goes on (ranges ignored: %s)',
    async (ignoreRanges) => {
      hub.sendWeights = (response, bytes) => response.write(bytes.subarray(0, 50_000));
      const first = newStore();
      const preparation = first.prepare(id);
      const size = (await readFile(tinyModelFile('t5', 'model.safetensors'))).length;
      await expect.poll(() => preparation.share).toBeCloseTo((0.9 * 50_000) / size, 6);
      await first.close();
      expect(first.has(id)).toBe(false);
      Object.assign(hub, { sendWeights: undefined, ignoreRanges });
      await newStore().prepare(id).folder;
      expect(hub.offsets).toEqual([0, ignoreRanges ? 0 : 50_000]);
    },
  );

  test('a connection that brings nothing fails with the cause', async () => {
    hub.sendWeights = breakAfter(0);
    await expect(newStore().prepare(id).folder).rejects.toThrow(`Could not get tiny/t5 from ${hub.url}`);
  });

  test('wrong bytes are thrown away, and the next try starts afresh', async () => {
    const store = newStore();
    hub.sendWeights = (response, bytes) => response.end(Buffer.from(bytes).fill(0, 9000, 9001));
    const error = await store.prepare(id).folder.catch((thrown) => thrown);
    expect(error.cause.message).toContain('does not match its published hash');
    expect(store.has(id)).toBe(false);
    hub.sendWeights = undefined;
    await store.prepare(id).folder;
    expect(hub.offsets).toEqual([0, 0]);
  });

  test('a pinned revision that the hub lacks is not replaced by another', async () => {
    const error = await newStore()
      .prepare({ ...id, revision: 'a'.repeat(40) })
      .folder.catch((thrown) => thrown);
    expect(error.cause.message).toContain('no config.json at aaaa');
  });

  test('pulling ahead leaves nothing to ask the hub', async () => {
    const TRANSLATION_ROUTES = join(root, 'routes.json');
    await writeFile(TRANSLATION_ROUTES, JSON.stringify([{ source: 'en', target: 'de', model: 'tiny/t5' }]));
    const config = readConfig({ MODELS_DIR, MODELS_URL: hub.url, TRANSLATION_ROUTES });
    const lines: string[] = [];
    await expect(pullModels(config, ['de', 'xx'], () => {})).rejects.toThrow(
      'No model translates en into xx',
    );
    await expect(pullModels(config, ['German'], () => {})).rejects.toThrow('German is not a language code');
    expect(hub.paths).toEqual([]);
    await pullModels(config, ['DE'], (line) => lines.push(line));
    expect(lines.at(-1)).toContain('tiny/t5 is ready');
    expect(await describeModels(config)).toMatch(/1 of \d+ models/);
    hub.paths = [];
    await newStore().prepare(id).folder;
    expect(hub.paths).toEqual([]);
  });
});

describe('scheduling', () => {
  const LONG = 'The roots take water from the soil, and the leaves let it go.';
  const prompts = { 'marian-en-mul': { token: '>>spa<<' }, t5: { prefix: 'translate English to German: ' } };

  function engine(options = {}) {
    const replies = [];
    const scheduler = new Scheduler({ models: 2, idleMs: Infinity, ...options }, (reply) =>
      replies.push(reply),
    );
    return {
      scheduler,
      replies,
      async add(name, firstId, count, more = {}) {
        const request = {
          folder: await prepared(name),
          prompt: prompts[name],
          text: LONG,
          urgent: false,
          ...more,
        };
        scheduler.receive({
          add: Array.from({ length: count }, (_, at) => ({ ...request, id: firstId + at })),
        });
      },
      async run(turns = Infinity) {
        while (turns-- > 0 && (await scheduler.turn()));
      },
    };
  }

  test.each([
    ['the same model', 'marian-en-mul', 2],
    ['another model', 't5', 2],
    ['a model that there is no room for', 't5', 1],
  ])('an urgent sentence for %s overtakes a long job, which still ends', async (_, name, models) => {
    const { add, run, replies, scheduler } = engine({ models });
    await add('marian-en-mul', 1, 100);
    await run(12);
    await add(name, 0, 1, { urgent: true });
    await run();
    expect(replies[0].id).toBe(0);
    expect(replies.slice(1).map((reply) => reply.text)).toEqual(
      Array(100).fill(expected['marian-en-mul'][2].translation),
    );
    expect(scheduler.loaded.length).toBeLessThanOrEqual(models);
  });

  test('models take turns, and cancelled sentences are dropped', async () => {
    const { add, run, replies, scheduler } = engine();
    await add('marian-en-mul', 1, 200);
    await add('t5', 0, 1);
    await run(4);
    scheduler.receive({ cancel: [1, 200] });
    await run();
    const ids = replies.map((reply) => reply.id);
    expect(ids.indexOf(0)).toBeLessThan(ids.indexOf(199));
    expect(ids.toSorted((a, b) => a - b)).toEqual([0, ...Array.from({ length: 198 }, (_, at) => at + 2)]);
  });

  test('a follow-up overtakes the sentences that have not started', async () => {
    const { add, run, replies } = engine();
    await add('marian-en-mul', 1, 200);
    await add('marian-en-mul', 0, 1, { followUp: true });
    await run();
    expect(replies).toHaveLength(201);
    expect(replies[0].id).toBe(0);
  });

  test.each([
    [
      'a little work stays where its model is',
      false,
      [
        [0, 0, false],
        [500, 0, true],
      ],
      1,
    ],
    [
      'much work spreads',
      false,
      [
        [0, 0, false],
        [5000, 0, true],
      ],
      0,
    ],
    [
      'urgent work never waits for a model to load',
      true,
      [
        [0, 0, false],
        [5000, 0, true],
      ],
      1,
    ],
    [
      'urgent sentences ride together',
      true,
      [
        [0, 0, true],
        [5000, 2, true],
      ],
      1,
    ],
    [
      'a full urgent batch takes no more',
      true,
      [
        [0, 0, true],
        [5000, 8, true],
      ],
      0,
    ],
  ] as const)('among engines, %s', (_, urgent, loads, chosen) => {
    const engines = loads.map(([backlog, urgent, warm]) => ({
      backlog,
      urgent,
      folders: new Set(warm ? ['model'] : []),
    }));
    expect(chooseEngine(engines, { folder: 'model', urgent })).toBe(engines[chosen]);
  });

  test('a job goes a quarter at a time, within what keeps the batches full and the turns short', () => {
    expect([20, 601, 50_000].map((sentences) => windowFor(sentences, 3))).toEqual([96, 151, 432]);
  });

  test('an idle model is unloaded', async () => {
    const { add, run, scheduler } = engine({ idleMs: 0 });
    await add('t5', 0, 1);
    await run(2);
    expect(scheduler.loaded).toHaveLength(1);
    await run();
    expect(scheduler.loaded).toEqual([]);
  });

  test('a sentence that cannot be run gets its own answer, and the others go on', async () => {
    const { add, run, replies } = engine();
    await add('marian-en-mul', 1, 1, { prompt: { token: '>>xxx<<' } });
    await add('marian-en-mul', 2, 1, { text: LONG.repeat(40) });
    await add('marian-en-mul', 3, 1, { text: 'Good morning.' });
    await add('t5', 4, 1, { folder: join(root, 'absent') });
    await run();
    expect(replies.toSorted((a, b) => a.id - b.id)).toEqual([
      { id: 1, error: 'tiny/marian-en-mul has no language token >>xxx<<.' },
      { id: 2, text: '', cutShort: true },
      { id: 3, text: 'Buenos días.', cutShort: false },
      { id: 4, error: expect.stringContaining('ENOENT') },
    ]);
  });
});
