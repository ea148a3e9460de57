import { existsSync } from 'node:fs';
import { cp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileRoutes } from '@vlm/contract/files';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { backUp } from '../src/commands/backup';
import { withExistingDatabase } from '../src/commands/database';
import { restore } from '../src/commands/restore';
import { openDatabase } from '../src/db/connection';
import { migrations } from '../src/db/migrations';
import { holdingRemovals } from '../src/db/removal-hold';
import { fileKey } from '../src/features/files/service';
import { discardedKeys, removeDiscarded } from '../src/features/trash/service';
import { download, emptyConfig, expectRoundTrip, serverOn, tempFolder } from './support/backup';
import { testServer } from './support/server';

const server = await testServer();
afterAll(server.close);
const { course, instructor } = await server.admin.addClass();

const addFile = (name: string) => instructor.upload(course.id, 'file', name, Buffer.from(name.repeat(1000)));

async function newBackup() {
  const folder = await tempFolder();
  await backUp(server.ctx.config, folder);
  return folder;
}

test('a restore gives back every row and object, the sign-ins, and a half-finished upload', () =>
  expectRoundTrip(server));

test('a restored database has the indexes of the saved one', async () => {
  const config = await emptyConfig();
  await restore(config, await newBackup());
  const query = config.DATABASE_URL
    ? sql`select indexdef from pg_indexes where schemaname = current_schema() order by 1`
    : sql`select name, sql from sqlite_master where type = 'index' order by 1`;
  const { rows: saved } = await query.execute(server.ctx.db);
  expect(JSON.stringify(saved)).toContain('enrolmentsByName');
  expect((await withExistingDatabase(config, (db) => query.execute(db))).rows).toEqual(saved);
});

test('a backup made while files come and go has the bytes of every file that it lists', async () => {
  const ids = [];
  for (let count = 0; count < 30; count++) ids.push(await addFile(`first-${count}`));
  let busy = true;
  const churn = (async () => {
    for (let count = 0; busy; count++) {
      await instructor.call(fileRoutes.remove, { params: { id: ids.shift() } });
      ids.push(await addFile(`later-${count}`));
    }
  })();
  const folder = await newBackup().finally(() => (busy = false));
  await churn;

  const config = await emptyConfig();
  await restore(config, folder);
  const reader = instructor.at((await serverOn(config)).url);
  const { items } = await reader.call(fileRoutes.list, { params: course });
  expect(items.length).toBeGreaterThanOrEqual(29);
  for (const { id, name } of items) expect(String(await download(reader, id))).toBe(name.repeat(1000));
});

test('a deleted object stays while a backup runs, and goes afterwards', async () => {
  const { ctx } = server;
  const id = await addFile('doomed');
  const key = fileKey(course.id, id);
  await holdingRemovals(ctx.db, async () => {
    await instructor.call(fileRoutes.remove, { params: { id } });
    expect(await discardedKeys(ctx)).toEqual([]);
    await removeDiscarded(ctx, key);
    expect(await ctx.storage.size(key)).toBe(6000);
  });
  server.advance(0);
  await expect.poll(() => ctx.storage.size(key)).toBeUndefined();
});

test('a newer version restores an older backup and migrates its rows; an older version refuses newer ones', async () => {
  const shout = {
    up: (db) =>
      db
        .updateTable('institutions')
        .set(({ fn }) => ({ name: fn('upper', ['name']) }))
        .execute(),
  };
  const folder = await newBackup();
  const config = await emptyConfig();
  await restore(config, folder, { ...migrations, '999-shout': shout });
  await expect(serverOn(config)).rejects.toThrow(
    'This database was written by a newer version of vlm (migration 999-shout)',
  );
  const db = openDatabase(config, server.ctx.log);
  expect(await db.selectFrom('institutions').select('name').execute()).toEqual([
    { name: 'NORTHFIELD UNIVERSITY' },
  ]);
  await db.destroy();

  const older = Object.fromEntries(Object.entries(migrations).slice(0, -1));
  await expect(restore(await emptyConfig(), folder, older)).rejects.toThrow(
    'This backup was written by a newer version',
  );
});

test('a damaged backup is refused by name, stores no row, and a good one can follow', async () => {
  const id = await addFile('precious');
  const good = await newBackup();
  const config = await emptyConfig();
  const object = `media/${fileKey(course.id, id)}`;
  const damages = [
    ['backup.json', rm, 'is not a finished backup'],
    [object, rm, id],
    [
      object,
      async (path) => writeFile(path, (await readFile(path)).reverse()),
      `${object} is not what was saved`,
    ],
    ['rows/users.jsonl.gz', (path) => truncate(path, 200), 'damaged at rows/users.jsonl.gz'],
  ] as const;
  for (const [name, damage, message] of damages) {
    const folder = await tempFolder();
    await cp(good, folder, { recursive: true });
    await damage(join(folder, name));
    await expect(restore(config, folder)).rejects.toThrow(message);
  }
  const institutions = () =>
    withExistingDatabase(config, (db) => db.selectFrom('institutions').selectAll().execute());
  expect(await institutions()).toEqual([]);
  await restore(config, good);
  expect(await institutions()).toHaveLength(1);
  await expect(restore(config, good)).rejects.toThrow('already in use');
});

test('a backup needs data to save and a new folder, and a restore needs the server stopped', async () => {
  const { config } = server.ctx;
  const folder = await newBackup();
  await expect(backUp(config, folder)).rejects.toThrow('is not empty');
  await expect(backUp(config, join(config.DATA_DIR, 'scratch/backup'))).rejects.toThrow("the server's own");
  await expect(backUp(await emptyConfig(), join(folder, 'none'))).rejects.toThrow('There is no data in');
  expect(existsSync(join(folder, 'none'))).toBe(false);
  await expect(restore(config, folder)).rejects.toThrow('Another vlm is using');
});
