import type { Db } from '../../db/tables';
import type { UploadRow } from '../../db/tables/core';

export const findUpload = (db: Db, id: string): Promise<UploadRow | undefined> =>
  db.selectFrom('uploads').selectAll().where('id', '=', id).executeTakeFirst();

export const anyStored = async (db: Db): Promise<boolean> =>
  (await db.selectFrom('uploads').select('id').where('storedBytes', '>', 0).limit(1).execute()).length > 0;

/** False when the id is taken. */
export async function insertUpload(db: Db, upload: UploadRow): Promise<boolean> {
  const added = await db
    .insertInto('uploads')
    .values(upload)
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .execute();
  return added.length > 0;
}

/** Changes an unfinished upload, unless another request has moved it on since it was read. */
export async function advance(db: Db, upload: UploadRow, changes: Partial<UploadRow>): Promise<boolean> {
  const changed = await db
    .updateTable('uploads')
    .set(changes)
    .where('id', '=', upload.id)
    .where('storedBytes', '=', upload.storedBytes)
    .where('completed', '=', 0)
    .returning('id')
    .execute();
  return changed.length > 0;
}

export const untouchedSince = async (db: Db, time: number): Promise<string[]> =>
  (
    await db
      .selectFrom('uploads')
      .select('id')
      .where('completed', '=', 0)
      .where('touchedAt', '<=', time)
      .execute()
  ).map((row) => row.id);

export const deleteUnfinished = (
  db: Db,
  id: string,
  touchedBy = Number.MAX_SAFE_INTEGER,
): Promise<UploadRow | undefined> =>
  db
    .deleteFrom('uploads')
    .where('id', '=', id)
    .where('completed', '=', 0)
    .where('touchedAt', '<=', touchedBy)
    .returningAll()
    .executeTakeFirst();
