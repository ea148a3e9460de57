import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readConfig } from '../../src/config';
import type { Context } from '../../src/context';
import { allJobs } from '../../src/features';
import { setupCode } from '../../src/features/auth/service';
import { startServer } from '../../src/server';
import { Client, setUpInstitution } from './client';

async function runSql(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty server: on SQLite, or with TEST_DATABASE_URL on a new database of that PostgreSQL. */
export async function emptySettings() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'vlm-test-'));
  const base = process.env.TEST_DATABASE_URL;
  const name = `vlm_${randomUUID().replaceAll('-', '')}`;
  if (base) await runSql(base, `create database ${name}`);
  return {
    env: {
      PORT: '0',
      DATA_DIR,
      MODELS_DIR: join(DATA_DIR, 'models'),
      TRANSLATOR: 'prefix',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
      // Tests move the clock by weeks.
      ACCESS_TOKEN_SECONDS: String(365 * 86_400),
      DATABASE_URL: base && new URL(name, base).href,
    },
    async remove() {
      await rm(DATA_DIR, { recursive: true, force: true });
      if (base) await runSql(base, `drop database ${name} with (force)`);
    },
  };
}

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
