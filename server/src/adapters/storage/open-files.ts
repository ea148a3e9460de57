import { type FileHandle, open } from 'node:fs/promises';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { SECOND } from '../clock';

/**
 * Enough to keep Node's threads busy. Hundreds would finish together and make each turn of the event loop long, and a
 * turn accepts only one new connection.
 */
const READS_AT_ONCE = 24;

/** Returns a function that fills a buffer from a file which never changes. It keeps busy files open for a moment. */
export function fileReader(): (path: string, position: number, into: Buffer) => Promise<void> {
  const files = new LRUCache<string, Promise<FileHandle>>({
    max: 128,
    // A deleted file takes up its space until it is closed.
    ttl: 2 * SECOND,
    ttlAutopurge: true,
    // Those who wait for the handle start their reads first, and closing waits for reads.
    dispose: (opening) => void opening.then((file) => file.close()).catch(() => {}),
  });
  const reads = new PQueue({ concurrency: READS_AT_ONCE });
  async function read(path: string, position: number, into: Buffer): Promise<void> {
    const opening = files.get(path) ?? open(path);
    if (!files.has(path)) {
      files.set(path, opening);
      opening.catch(() => files.delete(path));
    }
    const { bytesRead } = await opening.then((file) => file.read(into, 0, into.length, position));
    if (bytesRead < into.length) throw new Error(`${path} ends at byte ${position + bytesRead}`);
  }
  return (path, position, into) => reads.add(() => read(path, position, into));
}
