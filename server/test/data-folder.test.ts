import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { claimDataFolder, scratchDirOf } from '../src/adapters/data-folder';
import { emptyConfig } from './support/backup';

test("a folder with someone else's scratch in it is refused, at every try, and nothing is deleted", async () => {
  const config = await emptyConfig();
  await mkdir(scratchDirOf(config));
  await writeFile(join(scratchDirOf(config), 'thesis.tex'), '');
  for (let tries = 0; tries < 2; tries++)
    await expect(claimDataFolder(config)).rejects.toThrow('Set DATA_DIR to a folder of its own');
  expect(await readdir(scratchDirOf(config))).toEqual(['thesis.tex']);
});

test("the server's own leftovers are cleared at start", async () => {
  const config = await emptyConfig();
  (await claimDataFolder(config))();
  await writeFile(join(scratchDirOf(config), 'draft'), '');
  (await claimDataFolder(config))();
  expect(await readdir(scratchDirOf(config))).toEqual([]);
});
