import { readConfig } from '../../src/config';
import type { Context } from '../../src/context';
import { allJobs } from '../../src/features';
import { setupCode } from '../../src/features/auth/service';
import { startServer } from '../../src/server';
import { Client, setUpInstitution } from './client';
import { emptySettings } from './settings';

/** A real server in this process, on a free port, with an institution and its admin unless `empty`. */
export async function testServer({ env = {}, parts = {} as Partial<Context>, empty = false } = {}) {
  const settings = await emptySettings();
  let ahead = 0;
  const clock = { now: () => Date.now() + ahead };
  const start = (more = {}) =>
    startServer(readConfig({ ...settings.env, ...env, ...more }), { clock, ...parts });
  let running = await start();
  const { url } = running;
  return {
    url,
    anonymous: new Client(url),
    admin: empty ? new Client(url) : await setUpInstitution(url, (await setupCode(running.ctx))!),
    get ctx() {
      return running.ctx;
    },
    /** Moves the server's clock on, and has every job look for work. */
    advance(ms: number) {
      ahead += ms;
      for (const { name } of allJobs) running.ctx.events.publish({ type: 'work', job: name });
    },
    /** The same data and port, with `more` settings. */
    async restart(more = {}) {
      await running.close();
      running = await start({ PORT: new URL(url).port, ...more });
    },
    async close() {
      await running.close();
      await settings.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof testServer>>;
