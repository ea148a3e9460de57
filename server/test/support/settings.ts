import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runSql } from './sql';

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
