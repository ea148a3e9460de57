import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { tempFolder } from './support/backup';
import { runCli } from './support/cli';
import { type TestHub, testHub } from './support/hub';

let hub: TestHub;
beforeEach(async () => void (hub = await testHub()));
afterEach(() => hub.close());

async function settings() {
  const folder = await tempFolder();
  const TRANSLATION_ROUTES = join(folder, 'routes.json');
  await writeFile(TRANSLATION_ROUTES, JSON.stringify([{ source: 'en', target: 'de', model: 'tiny/t5' }]));
  return { DATA_DIR: folder, MODELS_DIR: join(folder, 'models'), MODELS_URL: hub.url, TRANSLATION_ROUTES };
}

const pull = (env) => runCli(env, 'models', 'pull', 'de');
const ready = { status: 0, stdout: expect.stringContaining('tiny/t5 is ready in'), stderr: '' };

test('a pulled model is counted by the doctor, and needs the hub no more', async () => {
  const env = await settings();
  expect(await pull(env)).toEqual(ready);
  hub.paths.length = 0;
  const [again, doctor] = await Promise.all([pull(env), runCli(env, 'doctor')]);
  expect(again).toEqual(ready);
  expect(doctor.stdout).toMatch(/^ok +models .* 1 of \d+ models/m);
  expect(hub.paths).toEqual([]);
});

test("a failed pull gives the hub's answer or the network's fault, and the settings to check", async () => {
  const env = await settings();
  const refusing = createServer((_, response) => response.writeHead(403).end());
  await once(refusing.listen(0, '127.0.0.1'), 'listening');
  const MODELS_URL = `http://127.0.0.1:${(refusing.address() as AddressInfo).port}`;
  const refused = await pull({ ...env, MODELS_URL }).finally(() => refusing.close());
  const unreachable = await pull({ ...env, MODELS_URL });
  expect([refused, unreachable]).toMatchObject(
    [/answered 403[^]*MODELS_URL/, /ECONNREFUSED[^]*MODELS_URL/].map((reason) => ({
      status: 1,
      stderr: expect.stringMatching(reason),
    })),
  );
});
