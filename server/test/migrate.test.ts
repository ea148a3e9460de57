import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { tableNames } from '../src/db/bulk';
import { appliedMigrations, migrate } from '../src/db/migrate';
import { migrations } from '../src/db/migrations';
import { closeContext, openContext } from '../src/server';
import { emptyConfig } from './support/backup';

test('when one migration of an upgrade fails, none of them is applied', async () => {
  const ctx = await openContext(await emptyConfig());
  const before = await tableNames(ctx.db);
  const upgrade = {
    ...migrations,
    '998-good': { up: (db) => sql`create table added (id text)`.execute(db) },
    '999-bad': { up: (db) => sql`select * from absent`.execute(db) },
  };
  await expect(migrate(ctx.db, upgrade)).rejects.toThrow('absent');
  expect(await tableNames(ctx.db)).toEqual(before);
  expect(await appliedMigrations(ctx.db)).toEqual(Object.keys(migrations));
  await closeContext(ctx);
});
