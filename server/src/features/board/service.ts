import type { Reply, ReplyDraft, Thread, ThreadDraft, ThreadMarks } from '@vlm/contract/board';
import type { Page, PageQuery } from '@vlm/contract/common';
import { iso } from '../../adapters/clock';
import { type Context, transact } from '../../context';
import { flag } from '../../db/columns';
import { mapPage } from '../../db/paging';
import type { ReplyRow, ThreadRow } from '../../db/tables/discussion';
import { forbidden, notFound } from '../../errors';
import {
  type Access,
  type Caller,
  type Need,
  requireCourse,
  requireFeature,
  requireInCourse,
} from '../access';
import { lockCourse } from '../courses/service';
import { notify, withdraw } from '../notifications/service';
import { insertSent, sentBefore } from '../resends';
import * as queries from './queries';

const feature = 'boardEnabled';

const toThread = (row: queries.NamedThreadRow): Thread => ({
  ...row,
  pinned: row.pinned === 1,
  isAnnouncement: row.announcedAt !== null,
  replyCount: row.replyCount ?? 0,
  createdAt: iso(row.createdAt),
});

const toReply = (row: queries.NamedReplyRow): Reply => ({ ...row, createdAt: iso(row.createdAt) });

function present<Row extends { removed: number }>(row: Row | undefined): Row {
  if (!row || row.removed) throw notFound();
  return row;
}

/** With the board off, only announcements are within reach. */
async function requireThread(
  ctx: Context,
  caller: Caller,
  id: string,
  need?: Need,
): Promise<Access & { row: queries.NamedThreadRow }> {
  const access = await requireInCourse(ctx, caller, present(await queries.findThread(ctx.db, id)), need);
  if (access.row.announcedAt === null) requireFeature(access.course, feature);
  return access;
}

function requirePosting({ course, teaches }: Access): void {
  requireFeature(course, feature);
  if (!teaches && !course.allowStudentBoardPosts)
    throw forbidden("Only instructors can post on this course's board.");
}

/** Changes to one board take turns, and those who have it open hear of each. */
function changeBoard<T>(ctx: Context, courseId: string, work: (tx: Context) => Promise<T>): Promise<T> {
  return transact(ctx, async (tx) => {
    await lockCourse(tx, courseId);
    tx.events.publish({ type: 'changed', courseId, topic: 'board' });
    return work(tx);
  });
}

const announce = (tx: Context, caller: Caller, { id, courseId, title }: ThreadRow): Promise<void> =>
  notify(
    tx,
    { courseId, type: 'announcement', targetType: 'thread', targetId: id, title },
    { authorId: caller.id },
  );

export async function listThreads(
  ctx: Context,
  caller: Caller,
  courseId: string,
  query: PageQuery,
): Promise<Page<Thread>> {
  await requireCourse(ctx, caller, courseId, { feature });
  return mapPage(await queries.pageThreads(ctx.db, courseId, query), toThread);
}

export async function listAnnouncements(
  ctx: Context,
  caller: Caller,
  courseId: string,
  query: PageQuery,
): Promise<Page<Thread>> {
  await requireCourse(ctx, caller, courseId);
  return mapPage(await queries.pageAnnouncements(ctx.db, courseId, query), toThread);
}

export const getThread = async (ctx: Context, caller: Caller, id: string): Promise<Thread> =>
  toThread((await requireThread(ctx, caller, id)).row);

export async function createThread(
  ctx: Context,
  caller: Caller,
  courseId: string,
  { pinned = false, isAnnouncement = false, ...draft }: ThreadDraft,
): Promise<Thread> {
  const access = await requireCourse(ctx, caller, courseId, { teach: pinned || isAnnouncement });
  const own = { courseId, authorId: caller.id };
  return changeBoard(ctx, courseId, async (tx) => {
    const earlier = sentBefore(await queries.findThread(tx.db, draft.id), own);
    if (earlier) return toThread(present(earlier));
    if (!isAnnouncement) requirePosting(access);
    const createdAt = tx.clock.now();
    const announcedAt = isAnnouncement ? createdAt : null;
    const row: ThreadRow = { ...draft, ...own, pinned: flag(pinned), announcedAt, createdAt, removed: 0 };
    await insertSent(tx.db, 'threads', row);
    if (isAnnouncement) await announce(tx, caller, row);
    return toThread({ ...row, authorName: caller.displayName, replyCount: 0 });
  });
}

export async function markThread(
  ctx: Context,
  caller: Caller,
  id: string,
  changes: ThreadMarks,
): Promise<Thread> {
  const { course } = await requireThread(ctx, caller, id, { teach: true });
  return changeBoard(ctx, course.id, async (tx) => {
    const row = present(await queries.findThread(tx.db, id));
    const { pinned, isAnnouncement } = { ...toThread(row), ...changes };
    const announcedAt = isAnnouncement ? (row.announcedAt ?? tx.clock.now()) : null;
    const marks = { pinned: flag(pinned), announcedAt };
    await queries.markThread(tx.db, id, marks);
    if (isAnnouncement) await announce(tx, caller, row);
    return toThread({ ...row, ...marks });
  });
}

export async function removeThread(ctx: Context, caller: Caller, id: string): Promise<void> {
  const { course } = await requireThread(ctx, caller, id, { teach: true });
  await changeBoard(ctx, course.id, async (tx) => {
    await queries.eraseThread(tx.db, id);
    await withdraw(tx, course.id, id);
  });
}

export async function listReplies(
  ctx: Context,
  caller: Caller,
  threadId: string,
  query: PageQuery,
): Promise<Page<Reply>> {
  await requireThread(ctx, caller, threadId, { feature });
  return mapPage(await queries.pageReplies(ctx.db, threadId, query), toReply);
}

export async function createReply(
  ctx: Context,
  caller: Caller,
  threadId: string,
  draft: ReplyDraft,
): Promise<Reply> {
  const access = await requireInCourse(ctx, caller, await queries.findThread(ctx.db, threadId));
  const own = { threadId, authorId: caller.id };
  return changeBoard(ctx, access.course.id, async (tx) => {
    present(await queries.findThread(tx.db, threadId));
    const earlier = sentBefore(await queries.findReply(tx.db, draft.id), own);
    if (earlier) return toReply(present(earlier));
    requirePosting(access);
    // Later than the reply before it, whatever the nodes' clocks say.
    const createdAt = Math.max(tx.clock.now(), (await queries.lastReplyAt(tx.db, threadId)) + 1);
    const row: ReplyRow = { ...draft, ...own, createdAt, removed: 0 };
    await insertSent(tx.db, 'replies', row);
    return toReply({ ...row, authorName: caller.displayName });
  });
}

export async function removeReply(ctx: Context, caller: Caller, id: string): Promise<void> {
  const { threadId } = present(await queries.findReply(ctx.db, id));
  const { course } = await requireThread(ctx, caller, threadId, { feature, teach: true });
  await changeBoard(ctx, course.id, (tx) => queries.eraseReply(tx.db, id));
}
