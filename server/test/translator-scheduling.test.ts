import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { chooseEngine, windowFor } from '../src/adapters/translator/engine/pool';
import { Scheduler } from '../src/adapters/translator/engine/scheduler';
import expected from './fixtures/models/expected.json';
import { tinyModels } from './support/tiny-models';

const { root, prepared } = await tinyModels();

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
