import type { Page, PageQuery } from '@vlm/contract/common';
import { paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { FileRow } from '../../db/tables/core';

export type NamedFileRow = FileRow & { uploaderName: string };

const named = (db: Db) =>
  db
    .selectFrom('files')
    .innerJoin('users', 'users.id', 'files.uploaderId')
    .selectAll('files')
    .select('users.displayName as uploaderName');

export const findFile = (db: Db, id: string): Promise<NamedFileRow | undefined> =>
  named(db).where('files.id', '=', id).executeTakeFirst();

export const pageFiles = (db: Db, courseId: string, page: PageQuery): Promise<Page<NamedFileRow>> =>
  paginate(named(db).where('courseId', '=', courseId), page, ['files.createdAt', 'files.id'], 'desc');

export async function insertFile(db: Db, file: FileRow): Promise<void> {
  await db.insertInto('files').values(file).execute();
}

export async function deleteFile(db: Db, id: string): Promise<void> {
  await db.deleteFrom('files').where('id', '=', id).execute();
}
