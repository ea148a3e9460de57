import type { Page, PageQuery } from '@vlm/contract/common';
import { paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { ReplyRow, ThreadRow } from '../../db/tables/discussion';

export type NamedThreadRow = ThreadRow & { authorName: string; replyCount: number | null };
export type NamedReplyRow = ReplyRow & { authorName: string };

const threads = (db: Db) =>
  db
    .selectFrom('threads')
    .innerJoin('users', 'users.id', 'threads.authorId')
    .selectAll('threads')
    .select(({ selectFrom, fn }) => [
      'users.displayName as authorName',
      selectFrom('replies')
        .select(fn.countAll<number>().as('count'))
        .whereRef('replies.threadId', '=', 'threads.id')
        .where('replies.removed', '=', 0)
        .as('replyCount'),
    ]);

const onBoard = (db: Db, courseId: string) =>
  threads(db).where('courseId', '=', courseId).where('removed', '=', 0);

const replies = (db: Db) =>
  db
    .selectFrom('replies')
    .innerJoin('users', 'users.id', 'replies.authorId')
    .selectAll('replies')
    .select('users.displayName as authorName');

export const findThread = (db: Db, id: string): Promise<NamedThreadRow | undefined> =>
  threads(db).where('threads.id', '=', id).executeTakeFirst();

export const pageThreads = (db: Db, courseId: string, page: PageQuery): Promise<Page<NamedThreadRow>> =>
  paginate(onBoard(db, courseId), page, ['threads.pinned', 'threads.createdAt', 'threads.id'], 'desc');

export const pageAnnouncements = (db: Db, courseId: string, page: PageQuery): Promise<Page<NamedThreadRow>> =>
  paginate(
    onBoard(db, courseId).where('announcedAt', '>', 0),
    page,
    ['threads.announcedAt', 'threads.id'],
    'desc',
  );

export async function markThread(
  db: Db,
  id: string,
  marks: Pick<ThreadRow, 'pinned' | 'announcedAt'>,
): Promise<void> {
  await db.updateTable('threads').set(marks).where('id', '=', id).execute();
}

export async function eraseThread(db: Db, id: string): Promise<void> {
  await db.updateTable('threads').set({ title: '', body: '', removed: 1 }).where('id', '=', id).execute();
  await db.deleteFrom('replies').where('threadId', '=', id).execute();
}

export const findReply = (db: Db, id: string): Promise<NamedReplyRow | undefined> =>
  replies(db).where('replies.id', '=', id).executeTakeFirst();

export const pageReplies = (db: Db, threadId: string, page: PageQuery): Promise<Page<NamedReplyRow>> =>
  paginate(replies(db).where('threadId', '=', threadId).where('removed', '=', 0), page, [
    'replies.createdAt',
    'replies.id',
  ]);

export async function lastReplyAt(db: Db, threadId: string): Promise<number> {
  const last = await db
    .selectFrom('replies')
    .select('createdAt')
    .where('threadId', '=', threadId)
    .where('removed', '=', 0)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.createdAt ?? 0;
}

export async function eraseReply(db: Db, id: string): Promise<void> {
  await db.updateTable('replies').set({ body: '', removed: 1 }).where('id', '=', id).execute();
}
