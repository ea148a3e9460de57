import { type FileHandle, open } from 'node:fs/promises';

export interface WalSync {
  noteWrite(): void;
  /** Resolves once the writes noted since the last call are on the disk. */
  settle(): Promise<void> | undefined;
  close(): Promise<void>;
}

/**
 * Group commit for SQLite's write-ahead log. SQLite's own sync would stop the event loop for each write; here one sync
 * runs in the background at a time, and all who wrote meanwhile share the next.
 */
export function walSync(path: string): WalSync {
  // SQLite holds no lock on the log, so a second handle is safe. The file lasts as long as any connection.
  let file: FileHandle | undefined;
  let written = false;
  let last: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;

  async function sync(): Promise<void> {
    next = undefined;
    file ??= await open(path, 'r+');
    await file.datasync();
  }

  return {
    noteWrite: () => void (written = true),
    settle() {
      if (!written) return undefined;
      written = false;
      if (!next) last = (next = last.then(sync)).catch(() => {});
      return next;
    },
    close: () => last.then(() => file?.close()),
  };
}
