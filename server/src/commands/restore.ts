import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { claimDataFolder } from '../adapters/data-folder';
import { outageOf } from '../adapters/outages';
import { makeEmptyStorage, openStorage } from '../adapters/storage';
import { ignoreMissing, type Storage } from '../adapters/storage/storage';
import type { Config } from '../config';
import { insertAll, replaceRows, type Row } from '../db/bulk';
import { openDatabase } from '../db/connection';
import { appliedMigrations, migrate, refuseNewer } from '../db/migrate';
import { migrations } from '../db/migrations';
import type { Db } from '../db/tables';
import { createLog } from '../log';
import * as files from './archive';

const CHUNK_BYTES = 8 * 2 ** 20;

async function readManifest(folder: string): Promise<files.Manifest> {
  const text = await readFile(join(folder, files.MANIFEST), 'utf8').catch(ignoreMissing);
  if (text === undefined) throw new Error(`${folder} is not a finished backup: it has no ${files.MANIFEST}.`);
  return checking(files.MANIFEST, async () => files.manifestSchema.parse(JSON.parse(text)));
}

async function checking<T>(file: string, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (cause) {
    if (outageOf(cause)) throw cause;
    throw new Error(`The backup is damaged at ${file}: ${(cause as Error).message.replace(/\s+/g, ' ')}`, {
      cause,
    });
  }
}

function expectCount(found: number, wanted: number): void {
  if (found !== wanted) throw new Error(`it has ${found} lines, not ${wanted}.`);
}

async function putChunks(storage: Storage, key: string, bytes: Readable): Promise<void> {
  const pieces: Buffer[] = [];
  let [offset, end] = [0, 0];
  async function flush(): Promise<void> {
    if (end > offset) await storage.putChunk(key, offset, Buffer.concat(pieces.splice(0)));
    offset = end;
  }
  for await (const piece of bytes as AsyncIterable<Buffer>) {
    pieces.push(piece);
    end += piece.length;
    if (end - offset >= CHUNK_BYTES) await flush();
  }
  await flush();
}

async function restoreObject(
  archive: Storage,
  storage: Storage,
  { folder, key, sha256 }: files.SavedObject,
): Promise<string> {
  const copied = await files.fingerprint(await archive.read(`${folder}/${key}`), (bytes) =>
    folder === 'media' ? storage.put(key, bytes) : putChunks(storage, key, bytes),
  );
  if (copied.sha256 !== sha256) throw new Error(`${folder}/${key} is not what was saved.`);
  return key;
}

async function restoreObjects(archive: Storage, storage: Storage, wanted: number): Promise<void> {
  const lines = files.readLines(archive, files.OBJECTS);
  const restored = files.fewAtATime(lines, (line) =>
    restoreObject(archive, storage, files.objectSchema.parse(line)),
  );
  expectCount(await Readable.from(restored).reduce((count: number) => count + 1, 0), wanted);
}

async function requireUnused(db: Db, manifest: files.Manifest): Promise<void> {
  const applied = await appliedMigrations(db);
  if (applied.length === 0) return;
  const inUse = await db.selectFrom('institutions').select('id').limit(1).executeTakeFirst();
  if (inUse || applied.some((name) => !manifest.migrations.includes(name)))
    throw new Error('This database is already in use. Restore into a new DATA_DIR or an empty DATABASE_URL.');
}

/** Media first, then all rows in one transaction, so a restore that fails can simply be run again. */
export async function restore(config: Config, folder: string, known = migrations): Promise<files.Manifest> {
  const manifest = await readManifest(folder);
  refuseNewer('This backup', manifest.migrations, known);
  const archive = files.openArchive(folder);
  const release = await claimDataFolder(config);
  let db: Db | undefined;
  try {
    db = openDatabase(config, createLog(config));
    await requireUnused(db, manifest);
    await makeEmptyStorage(config);
    const storage = await openStorage(config);
    await checking(files.OBJECTS, () => restoreObjects(archive, storage, manifest.objects));

    // The rows go into the tables that they came from; later migrations then change them as they would in place.
    await migrate(
      db,
      Object.fromEntries(Object.entries(known).filter(([name]) => manifest.migrations.includes(name))),
    );
    await replaceRows(db, async (tx) => {
      for (const [table, count] of Object.entries(manifest.rows)) {
        const name = files.rowsFile(table);
        await checking(name, async () =>
          expectCount(await insertAll(tx, table, files.readLines<Row>(archive, name)), count),
        );
      }
    });
    await migrate(db, known);
    return manifest;
  } finally {
    await db?.destroy();
    release();
  }
}
