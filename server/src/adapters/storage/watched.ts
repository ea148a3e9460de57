import { stat } from 'node:fs/promises';
import { Outage, outageOf } from '../outages';
import type { Storage } from './storage';

export function folderIsAway(cause: Error): never {
  throw new Outage('storage_unavailable', 'The media folder in DATA_DIR failed', cause);
}

/**
 * A disk store that reports an outage while its folder is forbidden or away. `landmark` is a folder inside it that is
 * always there, which tells the store from the empty mount point of a volume that has dropped out.
 */
export function watched(store: Required<Storage>, landmark: string): Storage {
  const requirePresent = (): Promise<unknown> => stat(landmark).catch(folderIsAway);

  async function explain(error: NodeJS.ErrnoException): Promise<never> {
    if (outageOf(error)) throw error;
    await requirePresent();
    if (['EACCES', 'EPERM'].includes(error.code ?? '')) folderIsAway(error);
    throw error;
  }

  /** For what would otherwise seem to succeed, and write to or look in the wrong place. */
  const checked =
    <Args extends unknown[], Result>(act: (...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> =>
      requirePresent().then(() => act(...args).catch(explain));

  return {
    read: (...args) => store.read(...args).catch(explain),
    readInto: (...args) => store.readInto(...args).catch(explain),
    readChunks: checked(store.readChunks),
    size: checked(store.size),
    put: checked(store.put),
    putFile: checked(store.putFile),
    putChunk: checked(store.putChunk),
    joinChunks: checked(store.joinChunks),
    remove: checked(store.remove),
    withFile: checked(store.withFile),
    async *list(folder) {
      await requirePresent();
      yield* store.list(folder);
    },
  };
}
