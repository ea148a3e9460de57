import { mkdir, readdir } from 'node:fs/promises';
import { isAbsolute, join, relative, sep } from 'node:path';
import { version } from '../../../package.json';
import { openStorage } from '../adapters/storage';
import { ignoreMissing, isChunk, type Storage } from '../adapters/storage/storage';
import type { Config } from '../config';
import { inSnapshot, type Row, rowsOf, tableNames } from '../db/bulk';
import { appliedMigrations } from '../db/migrate';
import { HOLD_PREFIX, holdingRemovals } from '../db/removal-hold';
import type { Db } from '../db/tables';
import * as files from './archive';
import { withExistingDatabase } from './database';

const LISTING = 'listing.jsonl.gz';

type Wanted = Omit<files.SavedObject, 'sha256'>;

async function* keptRows(snapshot: Db, table: string): AsyncIterable<Row> {
  for await (const row of rowsOf(snapshot, table))
    if (table !== 'meta' || !String(row.key).startsWith(HOLD_PREFIX)) yield row;
}

async function* wantedObjects(snapshot: Db, storage: Storage): AsyncIterable<Wanted> {
  yield* await snapshot
    .selectFrom('uploads')
    .select(['storageKey as key', 'storedBytes as sizeBytes'])
    .where('completed', '=', 0)
    .where('storedBytes', '>', 0)
    .execute()
    .then((uploads) => uploads.map((upload): Wanted => ({ folder: 'unfinished', ...upload })));
  for await (const object of storage.list('')) if (!isChunk(object.key)) yield { folder: 'media', ...object };
}

/** Undefined for an object that was already on its way out when the backup began. */
async function copyObject(
  storage: Storage,
  archive: Storage,
  wanted: Wanted,
): Promise<files.SavedObject | undefined> {
  const { folder, key, sizeBytes } = wanted;
  const copy = async (opening: ReturnType<Storage['read']>) =>
    files.fingerprint(await opening, (bytes) => archive.put(`${folder}/${key}`, bytes));
  const copied =
    folder === 'media'
      ? await copy(storage.read(key)).catch(ignoreMissing)
      : ((await copy(storage.readChunks(key, sizeBytes)).catch(ignoreMissing)) ??
        // The upload has been completed since.
        (await copy(storage.read(key, { start: 0, end: sizeBytes - 1 })).catch(ignoreMissing)));
  return copied && { folder, key, ...copied };
}

async function prepareFolder(config: Config, folder: string): Promise<void> {
  for (const own of ['media', 'scratch']) {
    const path = relative(join(config.DATA_DIR, own), folder);
    if (path.split(sep)[0] !== '..' && !isAbsolute(path))
      throw new Error(`${folder} is the server's own. Choose another folder.`);
  }
  // It will hold password hashes and the signing secret.
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new Error(`${folder} is not empty. Give each backup a new folder.`);
}

/**
 * Saves the rows as they are at one moment, and every object that they name, while servers go on working.
 * An object is stored before a row names it, and none is removed until the copy ends, so none can be missed.
 */
export function backUp(config: Config, folder: string): Promise<files.Manifest> {
  return withExistingDatabase(config, async (db) => {
    const storage = await openStorage(config);
    await prepareFolder(config, folder);
    const archive = files.openArchive(folder);
    const manifest: files.Manifest = {
      version,
      createdAt: new Date().toISOString(),
      migrations: [],
      rows: {},
      objects: 0,
      bytes: 0,
    };

    async function* copies(): AsyncIterable<files.SavedObject> {
      const listed = files.readLines<Wanted>(archive, LISTING);
      for await (const saved of files.fewAtATime(listed, (wanted) => copyObject(storage, archive, wanted))) {
        manifest.bytes += saved?.sizeBytes ?? 0;
        if (saved) yield saved;
      }
    }

    await holdingRemovals(db, async () => {
      // The snapshot has a connection of its own, so that the hold can be renewed meanwhile.
      await withExistingDatabase(config, (reader) =>
        inSnapshot(reader, async (snapshot) => {
          manifest.migrations = await appliedMigrations(snapshot);
          await files.writeLines(archive, LISTING, wantedObjects(snapshot, storage));
          for (const table of await tableNames(snapshot))
            manifest.rows[table] = await files.writeLines(
              archive,
              files.rowsFile(table),
              keptRows(snapshot, table),
            );
        }),
      );
      manifest.objects = await files.writeLines(archive, files.OBJECTS, copies());
    });
    await archive.remove(LISTING);
    await archive.put(files.MANIFEST, Buffer.from(JSON.stringify(manifest, null, 2)));
    return manifest;
  });
}
