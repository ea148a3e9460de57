import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { makeDataFolder, scratchDirOf } from '../../src/adapters/data-folder';
import { outageOf } from '../../src/adapters/outages';
import { makeEmptyStorage, openStorage } from '../../src/adapters/storage';
import { readConfig } from '../../src/config';

/** What every kind of storage must do. `settings` chooses the kind. */
export function storageContract(settings: () => Promise<object>) {
  let config, storage;
  beforeAll(async () => {
    config = readConfig({ DATA_DIR: await mkdtemp(join(tmpdir(), 'vlm-storage-')), ...(await settings()) });
    await makeDataFolder(config);
    await makeEmptyStorage(config);
    storage = await openStorage(config);
  });
  afterAll(() => rm(config.DATA_DIR, { recursive: true }));

  const keysIn = async (folder) =>
    (await Readable.from(storage.list(folder)).toArray()).map(({ key }) => key).sort();
  const holds = async (key, bytes) => (await buffer(await storage.read(key))).equals(bytes);

  test('gives back bytes, ranges and sizes, also of an empty object', async () => {
    await storage.put('a/text', Buffer.from('0123456789'));
    await storage.put('a/empty', new Uint8Array());
    expect(await text(await storage.read('a/text', { start: 2, end: 4 }))).toBe('234');
    expect(await text(await storage.read('a/empty'))).toBe('');
    expect([await storage.size('a/text'), await storage.size('a/empty')]).toEqual([10, 0]);
  });

  test('a missing object has no size, and reading it is no outage', async () => {
    expect(await storage.size('b/none')).toBeUndefined();
    const error = await storage.read('b/none').catch((error) => error);
    expect([error.code, outageOf(error)]).toEqual(['ENOENT', undefined]);
    expect(await keysIn('b')).toEqual([]);
  });

  test('takes a large file away, lends it back, and leaves nothing in the scratch folder', async () => {
    const bytes = randomBytes(34 * 2 ** 20);
    const path = join(scratchDirOf(config), 'large');
    await writeFile(path, bytes);
    await storage.putFile('c/large', path);
    expect(existsSync(path)).toBe(false);
    expect((await storage.withFile('c/large', readFile)).equals(bytes)).toBe(true);
    expect(await readdir(scratchDirOf(config))).toEqual([]);
  });

  test('a stream that breaks stores nothing, and its own error comes back', async () => {
    async function* broken() {
      yield randomBytes(17 * 2 ** 20);
      throw new Error('broken');
    }
    await expect(storage.put('d/broken', Readable.from(broken()))).rejects.toThrow(/^broken$/);
    expect(await storage.size('d/broken')).toBeUndefined();
  });

  test('joins chunks that were repeated in other sizes, once they are all there, and again', async () => {
    const bytes = randomBytes(3000);
    const send = (start, end) => storage.putChunk('e/upload', start, bytes.subarray(start, end));
    for (const [start, end] of [
      [0, 900],
      [0, 400],
      [900, 1500],
      [900, 2000],
    ])
      await send(start, end);
    await expect(storage.joinChunks('e/upload', 3000)).rejects.toMatchObject({ code: 'ENOENT' });
    expect(await storage.size('e/upload')).toBeUndefined();
    expect(await buffer(await storage.readChunks('e/upload', 1500))).toEqual(bytes.subarray(0, 1500));

    await send(1500, 3000);
    await Promise.all([storage.joinChunks('e/upload', 3000), storage.joinChunks('e/upload', 3000)]);
    await send(0, 400);
    await storage.joinChunks('e/upload', 3000);
    expect(await holds('e/upload', bytes)).toBe(true);
    expect(await keysIn('e')).toEqual(['e/upload']);
  });

  test('removes an object, its chunks and all below it, but not a key that only starts alike', async () => {
    const below = Array.from({ length: 20 }, (_, index) => `f/one/${index}/x`);
    for (const key of [...below, 'f/one2', 'f/two']) await storage.put(key, Buffer.from(key));
    await storage.putChunk('f/three', 0, Buffer.from('abc'));
    expect(await keysIn('f/one')).toEqual(below.toSorted());
    expect(await keysIn('f')).toHaveLength(23);
    for (const key of ['f/one', 'f/two', 'f/three', 'f/never']) await storage.remove(key);
    expect(await keysIn('f')).toEqual(['f/one2']);
    expect(await keysIn('')).toContain('f/one2');
  });

  test('serves more readers at once than an HTTP pool has sockets', async () => {
    const bytes = randomBytes(2 ** 20);
    await storage.put('g/popular', bytes);
    const streams = await Promise.all(Array.from({ length: 60 }, () => storage.read('g/popular')));
    expect((await buffer(streams.pop())).equals(bytes)).toBe(true);
    for (const stream of streams) stream.destroy();
  });
}
