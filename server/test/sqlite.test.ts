import { open } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { transact } from '../src/context';
import { closeContext, openContext } from '../src/server';
import { emptyConfig } from './support/backup';

test('a write resolves only after a sync that began after it; reads go on, and writers share a sync', async () => {
  const ctx = await openContext(await emptyConfig({ DATABASE_URL: '' }));
  onTestFinished(() => closeContext(ctx));
  const handle = await open(new URL(import.meta.url));
  await handle.close();
  const syncs: (() => void)[] = [];
  const disk = vi.spyOn(Object.getPrototypeOf(handle), 'datasync');
  disk.mockImplementation(() => new Promise<void>((resolve) => syncs.push(resolve)));
  onTestFinished(() => disk.mockRestore());

  const done: string[] = [];
  const insert = ({ db }, key) =>
    db.insertInto('meta').values({ key, value: 'test' }).returning('key').execute();
  const stored = () => ctx.db.selectFrom('meta').select('key').where('value', '=', 'test').execute();
  void insert(ctx, 'a').then(() => done.push('a'));
  await expect.poll(() => syncs).toHaveLength(1);
  void insert(ctx, 'b').then(() => done.push('b'));
  void transact(ctx, (tx) => insert(tx, 'c')).then(() => done.push('c'));
  await expect.poll(stored).toHaveLength(3);
  expect(done).toEqual([]);

  syncs[0]();
  await expect.poll(() => syncs).toHaveLength(2);
  expect(done).toEqual(['a']);
  syncs[1]();
  await expect.poll(() => done.toSorted()).toEqual(['a', 'b', 'c']);
  expect(syncs).toHaveLength(2);
});
