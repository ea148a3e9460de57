import { randomUUID } from 'node:crypto';
import { constants, createReadStream } from 'node:fs';
import {
  copyFile,
  type FileHandle,
  mkdir,
  open,
  opendir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';
import { fileReader } from './open-files';
import {
  type ByteRange,
  chunksKey,
  ignoreMissing,
  missing,
  requireSize,
  type Storage,
  type StoredObject,
} from './storage';

async function withHandle(path: string, flags: string | number, work: (file: FileHandle) => Promise<void>) {
  const file = await open(path, flags);
  try {
    await work(file);
  } finally {
    await file.close();
  }
}

async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a folder; NTFS journals the entry itself.
  if (process.platform !== 'win32') await withHandle(path, 'r', (folder) => folder.sync());
}

async function makeFolder(path: string): Promise<void> {
  const first = await mkdir(path, { recursive: true });
  if (first === undefined) return;
  for (let made = path; made.length >= first.length; made = dirname(made)) await syncFolder(dirname(made));
}

async function publish(from: string, to: string): Promise<void> {
  await withHandle(from, 'r+', (file) => file.sync());
  await makeFolder(dirname(to));
  await rename(from, to).catch(async (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EXDEV') throw error;
    // The media is on a volume of its own. The draft is named as a chunk, which backups leave out.
    const draft = chunksKey(`${to}.${randomUUID()}`);
    await copyFile(from, draft)
      .then(() => publish(draft, to))
      .finally(() => rm(draft, { force: true }));
    await rm(from);
  });
  await syncFolder(dirname(to));
}

export function diskStorage(root: string, scratch: string): Required<Storage> {
  const pathOf = (key: string): string => join(root, key);
  const readPart = fileReader();
  const chunksOf = (key: string): string => pathOf(chunksKey(key));
  const size = async (key: string) => (await stat(pathOf(key)).catch(ignoreMissing))?.size;
  const read = async (key: string, range?: ByteRange) =>
    createReadStream('', { fd: await open(pathOf(key)), ...range });

  async function* list(folder: string): AsyncIterable<StoredObject> {
    for await (const entry of (await opendir(pathOf(folder)).catch(ignoreMissing)) ?? []) {
      const key = posix.join(folder, entry.name);
      if (entry.isDirectory()) {
        yield* list(key);
        continue;
      }
      const sizeBytes = await size(key);
      if (sizeBytes !== undefined) yield { key, sizeBytes };
    }
  }

  return {
    size,
    list,
    read,
    async put(key, body) {
      const draft = join(scratch, randomUUID());
      try {
        await writeFile(draft, body);
        await publish(draft, pathOf(key));
      } finally {
        await rm(draft, { force: true });
      }
    },
    putFile: (key, path) => publish(path, pathOf(key)),
    async putChunk(key, offset, bytes) {
      const path = chunksOf(key);
      await makeFolder(dirname(path));
      await withHandle(path, constants.O_WRONLY | (offset === 0 ? constants.O_CREAT : 0), async (file) => {
        if ((await file.stat()).size < offset) throw missing(`Byte ${offset - 1} of ${key}`);
        // A nearly full disk takes part of a write, and refuses only the next one.
        for (let done = 0; done < bytes.length;) {
          done += (await file.write(bytes, done, bytes.length - done, offset + done)).bytesWritten;
        }
        await file.datasync();
      });
      if (offset === 0) await syncFolder(dirname(path));
    },
    async joinChunks(key, sizeBytes) {
      if ((await size(key)) === undefined && (await size(chunksKey(key))) === sizeBytes)
        await publish(chunksOf(key), pathOf(key)).catch(ignoreMissing);
      requireSize(key, await size(key), sizeBytes);
      await rm(chunksOf(key), { force: true });
    },
    readInto: (key, position, into) => readPart(pathOf(key), position, into),
    readChunks: (key, sizeBytes) => read(chunksKey(key), { start: 0, end: sizeBytes - 1 }),
    withFile: (key, work) => work(pathOf(key)),
    async remove(key) {
      await rm(chunksOf(key), { force: true });
      await rm(pathOf(key), { recursive: true, force: true });
    },
  };
}
