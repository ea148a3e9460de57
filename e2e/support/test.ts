import AxeBuilder from '@axe-core/playwright';
import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { type Client, PASSWORD, setUpInstitution } from '../../server/test/support/client';
import { builtCli, spawnServer } from '../../server/test/support/process';
import { emptySettings } from '../../server/test/support/settings';

export { expect };

/** The built server, as `npm start` runs it, on an empty data folder. */
export async function startBuiltServer(env = {}) {
  const settings = await emptySettings();
  const server = await spawnServer({ ...settings.env, ...env }, { cli: builtCli });
  return { ...server, close: () => server.stop().then(settings.remove) };
}

export async function signIn(page: Page, person: Client) {
  await page.getByLabel('E-mail address', { exact: true }).fill(person.user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByLabel('Password', { exact: true })).toHaveCount(0);
}

/** Checks the screen with axe at phone and desktop width. With SHOTS set to a folder, also saves pictures there. */
export async function review(page: Page, name: string) {
  const before = page.viewportSize()!;
  for (const size of [
    { width: 1280, height: 800 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(size);
    await page.evaluate(async () => {
      for (let frame = 0; frame < 25; frame++) await new Promise(requestAnimationFrame);
    });
    if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${name}-${size.width}.png` });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    const found = serious.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
    );
    expect.soft(found, `${name} at ${size.width} px`).toEqual([]);
  }
  await page.setViewportSize(before);
}

interface PerTest {
  /** A new course with an instructor and two students. */
  room: Awaited<ReturnType<Client['addClass']>>;
  /** A browser of its own, at `path` under /app/ (or at a whole URL), signed in as `person` if one is given. */
  open(person?: Client, path?: string): Promise<Page>;
}

interface PerWorker {
  /** Settings for the server: `test.use({ settings: { … } })`. */
  settings: Record<string, string>;
  admin: Client;
}

export const test = base.extend<PerTest, PerWorker>({
  settings: [{}, { scope: 'worker', option: true }],
  admin: [
    async ({ settings }, use) => {
      const server = await startBuiltServer(settings);
      await use(await setUpInstitution(server.url, server.setupCode!));
      await server.close();
    },
    { scope: 'worker' },
  ],
  room: async ({ admin }, use) => use(await admin.addClass()),
  open: async ({ admin, browser, viewport }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async (person, path = '') => {
      const context = await browser.newContext({ viewport, locale: 'en-GB' });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(`Uncaught: ${fault.error().stack}`));
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1')
          faults.push(`Outside host: ${request.url()}`);
      });
      const page = await context.newPage();
      await page.goto(new URL(path, `${admin.url}/app/`).href);
      if (person) await signIn(page, person);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },
});
