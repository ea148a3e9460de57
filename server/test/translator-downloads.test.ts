import { mkdtemp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { describeModels, pullModels } from '../src/adapters/translator';
import { Model } from '../src/adapters/translator/engine/model';
import { FORMAT } from '../src/adapters/translator/manifest';
import { ModelStore } from '../src/adapters/translator/models/store';
import { readConfig } from '../src/config';
import { COMMIT, tinyModelFile } from './support/hub';
import { idOf, tinyModels } from './support/tiny-models';

const { hub, root } = await tinyModels();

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
