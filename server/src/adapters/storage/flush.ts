import { open } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

const PAUSE_MS = 20;

/** Sends a file to the disk while `write` fills it, so that storing it afterwards has little left to wait for. */
export async function flushWhile<T>(path: string, write: () => Promise<T>): Promise<T> {
  const file = await open(path, 'w');
  let writing = true;
  async function flush(): Promise<void> {
    while (writing) await file.datasync().then(() => setTimeout(PAUSE_MS));
  }
  // The system reports a failed write only once, so a fault here must not be left for a later sync to find.
  const [written, flushed] = await Promise.allSettled([write().finally(() => (writing = false)), flush()]);
  await file.close();
  if (flushed.status === 'rejected') throw flushed.reason;
  if (written.status === 'rejected') throw written.reason;
  return written.value;
}
