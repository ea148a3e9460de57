import { createHash } from 'node:crypto';
import { constants, createReadStream } from 'node:fs';
import { open, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { ModelId } from '../routing';

const MOST_REDIRECTS = 5;
const SILENCE_MS = 60_000;
const headers = { 'accept-encoding': 'identity' };

/** A file in a model's repository, at one commit. */
export interface RemoteFile {
  name: string;
  url: string;
  commit: string;
  size: number;
  /** SHA-256 for a large file, and Git's SHA-1 for a small one. */
  hash: string;
}

/** Asks a hub with Hugging Face's interface about a file. Undefined if the repository does not have it. */
export async function findFile(
  hub: string,
  { model, revision }: ModelId,
  name: string,
  signal: AbortSignal,
): Promise<RemoteFile | undefined> {
  const urlAt = (commit: string): string => `${hub.replace(/\/+$/, '')}/${model}/resolve/${commit}/${name}`;
  let url = urlAt(revision);
  for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects++) {
    const response = await fetch(url, { method: 'HEAD', redirect: 'manual', headers, signal });
    if (response.status === 404) return undefined;
    if (response.status >= 400) throw new Error(`${url} answered ${response.status}.`);
    const header = (key: string): string | null => response.headers.get(key);
    // The redirect to a large file's storage is what describes it. Any other redirect is followed.
    const location = header('location');
    if (location && !header('x-linked-size')) {
      url = new URL(location, url).href;
      continue;
    }
    const commit = header('x-repo-commit');
    const hash = /\b([\da-f]{64}|[\da-f]{40})\b/.exec(header('x-linked-etag') ?? header('etag') ?? '')?.[1];
    const size = Number(header('x-linked-size') ?? header('content-length'));
    if (commit && hash && size > 0) return { name, url: urlAt(commit), commit, size, hash };
    break;
  }
  throw new Error(`${url} did not give the file's commit, size and hash.`);
}

async function isIntact(path: string, { hash, size }: RemoteFile): Promise<boolean> {
  const digest = hash.length === 64 ? createHash('sha256') : createHash('sha1').update(`blob ${size}\0`);
  for await (const chunk of createReadStream(path)) digest.update(chunk);
  return digest.digest('hex') === hash;
}

/** Writes by position, so that two processes that fetch one file write the same bytes in the same places. */
async function fetchFrom(
  offset: number,
  file: RemoteFile,
  path: string,
  signal: AbortSignal,
  onBytes: (held: number) => void,
): Promise<void> {
  const stalled = new AbortController();
  const timer = setTimeout(() => stalled.abort(new Error(`${file.url} stopped sending.`)), SILENCE_MS);
  const handle = await open(path, constants.O_WRONLY | constants.O_CREAT);
  try {
    const response = await fetch(file.url, {
      headers: { ...headers, ...(offset > 0 && { range: `bytes=${offset}-` }) },
      signal: AbortSignal.any([signal, stalled.signal]),
    });
    if (!response.ok) throw new Error(`${file.url} answered ${response.status}.`);
    let position = response.status === 206 ? offset : 0;
    for await (const chunk of response.body!) {
      position += (await handle.write(chunk, 0, chunk.length, position)).bytesWritten;
      timer.refresh();
      onBytes(position);
    }
  } finally {
    clearTimeout(timer);
    await handle.close();
  }
}

/** Fetches what `folder` lacks of a file, and returns its path once its hash is right. */
export async function download(
  file: RemoteFile,
  folder: string,
  signal: AbortSignal,
  onBytes: (held: number) => void = () => {},
): Promise<string> {
  const path = join(folder, `${file.hash}-${file.name}`);
  const bytesHeld = async (): Promise<number> => (await stat(path).catch(() => undefined))?.size ?? 0;
  for (let held = await bytesHeld(); held < file.size;) {
    const before = held;
    const failure = await fetchFrom(held, file, path, signal, onBytes).catch((error: unknown) => error);
    held = await bytesHeld();
    // A broken connection is taken up again for as long as each one brings more.
    if (held <= before) throw failure ?? new Error(`${file.url} ended early.`);
  }
  onBytes(file.size);
  if (await isIntact(path, file)) return path;
  await rm(path, { force: true });
  throw new Error(`${file.url} does not match its published hash.`);
}
