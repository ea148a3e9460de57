import type { Page, PageQuery } from '@vlm/contract/common';
import { paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { MessageRow } from '../../db/tables/discussion';

export type NamedMessageRow = MessageRow & { authorName: string };

const named = (db: Db) =>
  db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.authorId')
    .selectAll('messages')
    .select('users.displayName as authorName');

const changedSince = (db: Db, courseId: string, revision: number) =>
  named(db).where('courseId', '=', courseId).where('revision', '>', revision);

export const findMessage = (db: Db, id: string): Promise<NamedMessageRow | undefined> =>
  named(db).where('messages.id', '=', id).executeTakeFirst();

export const pageHistory = (db: Db, courseId: string, page: PageQuery): Promise<Page<NamedMessageRow>> =>
  paginate(named(db).where('courseId', '=', courseId), page, ['messages.position'], 'desc');

export const pageChanges = (
  db: Db,
  courseId: string,
  since: number,
  page: PageQuery,
): Promise<Page<NamedMessageRow>> => paginate(changedSince(db, courseId, since), page, ['messages.revision']);

export const changesBetween = (
  db: Db,
  courseId: string,
  since: number,
  upTo: number,
): Promise<NamedMessageRow[]> =>
  changedSince(db, courseId, since).where('revision', '<=', upTo).orderBy('revision').execute();

export async function latestRevision(db: Db, courseId: string): Promise<number> {
  const latest = await db
    .selectFrom('messages')
    .select('revision')
    .where('courseId', '=', courseId)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.revision ?? 0;
}

/** False when it was already deleted. */
export async function eraseMessage(db: Db, id: string, revision: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('messages')
    .set({ text: '', deleted: 1, revision })
    .where('id', '=', id)
    .where('deleted', '=', 0)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
