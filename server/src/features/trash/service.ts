import type { Context } from '../../context';
import { removalsAreHeld } from '../../db/removal-hold';

export const TRASH_JOB = 'empty-trash';

/** Has a stored object, and all below it, removed. Call it in the transaction that deletes the rows that name it. */
export async function discard({ db, events }: Context, storageKey: string): Promise<void> {
  await db
    .insertInto('trash')
    .values({ storageKey })
    .onConflict((clash) => clash.doNothing())
    .execute();
  events.publish({ type: 'work', job: TRASH_JOB });
}

/** Whether an object under this key is still to be removed, so that a new one there would go with it. */
export async function isDiscarded({ db }: Context, storageKey: string): Promise<boolean> {
  const withFolders = storageKey.split('/').map((_, at, parts) => parts.slice(0, at + 1).join('/'));
  return (
    (await db.selectFrom('trash').selectAll().where('storageKey', 'in', withFolders).execute()).length > 0
  );
}

export const discardedKeys = async ({ db }: Context): Promise<string[]> =>
  (await removalsAreHeld(db))
    ? []
    : (await db.selectFrom('trash').selectAll().limit(100).execute()).map((row) => row.storageKey);

export async function removeDiscarded({ db, storage }: Context, storageKey: string): Promise<void> {
  if (await removalsAreHeld(db)) return;
  await storage.remove(storageKey);
  await db.deleteFrom('trash').where('storageKey', '=', storageKey).execute();
}
