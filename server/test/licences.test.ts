import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { root } from '../../scripts/programs';
import { tempFolder } from './support/backup';

test('the licence check names each shipped package that is not free for any use', async () => {
  const packages = {
    'node_modules/free': { license: '(MIT OR BUSL-1.1)' },
    'node_modules/tool': { license: 'BUSL-1.1', dev: true },
    'node_modules/free/node_modules/non-commercial': { license: 'MIT AND CC-BY-NC-4.0' },
    'node_modules/paid': { license: 'SEE LICENSE IN EULA.txt' },
    'node_modules/silent': {},
  };
  const lock = join(await tempFolder(), 'package-lock.json');
  await writeFile(lock, JSON.stringify({ packages }));
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/licences.ts', lock], {
    cwd: root,
  });
  expect([status, String(stderr).match(/^[\w-]+(?=: )/gm)]).toEqual([
    1,
    ['non-commercial', 'paid', 'silent'],
  ]);
});
