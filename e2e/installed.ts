// The core job, on the `vlm` at the path given. `npm run test:package` installs one and runs this.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { chromium, expect } from '@playwright/test';
import { findChromium } from '../scripts/programs';
import { PASSWORD, setUpInstitution } from '../server/test/support/client';
import { runCoreJob } from '../server/test/support/core-job';
import { spawnServer } from '../server/test/support/process';
import { emptySettings } from '../server/test/support/settings';

const [cli] = process.argv.slice(2);
const cwd = dirname(cli);
const { env, remove } = await emptySettings();

const runtime = dirname(createRequire(realpathSync(cli)).resolve('onnxruntime-node/package.json'));
assert.deepEqual(
  readdirSync(join(runtime, 'bin'), { recursive: true }).filter((name) => /cuda/.test(String(name))),
  [],
);
// With the neural translator, the doctor loads its native runtime.
execFileSync(cli, ['doctor'], {
  cwd,
  stdio: 'inherit',
  env: { ...process.env, ...env, TRANSLATOR: 'neural' },
});

const server = await spawnServer(env, { cli: [cli], cwd });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const { student, course, video } = await runCoreJob(await setUpInstitution(server.url, server.setupCode!));
  const page = await browser.newPage();
  await page.goto(server.url);
  await page.getByLabel('E-mail address', { exact: true }).fill(student.user.email!);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByText(course.name).click();
  await page.getByText(video.title, { exact: true }).first().click();
  await expect(page.getByText('Photosynthesis feeds the leaf.').first()).toBeVisible({ timeout: 60_000 });
  const loaded = () => page.locator('video').evaluate((element: HTMLVideoElement) => element.readyState);
  await expect.poll(loaded, { timeout: 60_000 }).toBeGreaterThanOrEqual(2);
  console.log(`The installed vlm runs the core job on Node ${process.version}.`);
} finally {
  await browser.close();
  await server.stop();
  await remove();
}
