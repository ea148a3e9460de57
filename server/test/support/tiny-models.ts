import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { ModelStore } from '../../src/adapters/translator/models/store';
import { testHub } from './hub';

export const idOf = (name, precision = 'int8' as const) => ({
  model: `tiny/${name}`,
  revision: 'main',
  precision,
});

/** A hub of the tiny models and a folder, which last for one test file. `prepared` gives a converted model's folder. */
export async function tinyModels() {
  const hub = await testHub();
  const root = await mkdtemp(join(tmpdir(), 'vlm-models-'));
  const store = new ModelStore({ MODELS_DIR: join(root, 'shared'), MODELS_URL: hub.url });
  afterAll(async () => {
    hub.close();
    await rm(root, { recursive: true });
  });
  return { hub, root, prepared: (name, precision?) => store.prepare(idOf(name, precision)).folder };
}
