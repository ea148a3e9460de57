import type { ChatDraft, ChatMessage, ChatPage, ChatQuery } from '@vlm/contract/chat';
import { iso } from '../../adapters/clock';
import { type Context, transact } from '../../context';
import { mapPage } from '../../db/paging';
import type { MessageRow } from '../../db/tables/discussion';
import { notFound } from '../../errors';
import { type Caller, requireCourse, requireFeature, requireInCourse } from '../access';
import { lockCourse } from '../courses/service';
import { insertSent, sentBefore } from '../resends';
import * as queries from './queries';

const feature = 'chatEnabled';

const toMessage = (row: queries.NamedMessageRow): ChatMessage => ({
  ...row,
  sentAt: iso(row.sentAt),
  deleted: row.deleted === 1,
});

export const latestRevision = ({ db }: Context, courseId: string): Promise<number> =>
  queries.latestRevision(db, courseId);

/** The lock lasts until the commit, so revisions become visible in order, whichever node makes them. */
async function nextRevision(tx: Context, courseId: string): Promise<number> {
  await lockCourse(tx, courseId);
  return (await latestRevision(tx, courseId)) + 1;
}

async function positionOf({ db }: Context, courseId: string, id: string): Promise<number> {
  const row = await queries.findMessage(db, id);
  if (row?.courseId !== courseId) throw notFound();
  return row.position;
}

export async function listMessages(
  ctx: Context,
  caller: Caller,
  courseId: string,
  { after, since, ...query }: ChatQuery,
): Promise<ChatPage> {
  await requireCourse(ctx, caller, courseId, { feature });
  // Read first, so that a change made while the page is read is heard twice and not missed.
  const latest = await latestRevision(ctx, courseId);
  const start = since ?? (after === undefined ? undefined : await positionOf(ctx, courseId, after));
  const page = await (start === undefined
    ? queries.pageHistory(ctx.db, courseId, query)
    : queries.pageChanges(ctx.db, courseId, start, query));
  const revision = start !== undefined && page.nextCursor ? page.items.at(-1)!.revision : latest;
  page.items.sort((a, b) => a.position - b.position);
  return { ...mapPage(page, toMessage), revision };
}

/** For delivery to sockets whose access is already checked. In the order of their revisions. */
export const changesBetween = async (
  { db }: Context,
  courseId: string,
  since: number,
  upTo: number,
): Promise<ChatMessage[]> => (await queries.changesBetween(db, courseId, since, upTo)).map(toMessage);

export async function sendMessage(
  ctx: Context,
  caller: Caller,
  courseId: string,
  { id, text }: ChatDraft,
): Promise<{ message: ChatMessage; repeated: boolean }> {
  const { course } = await requireCourse(ctx, caller, courseId);
  const own = { courseId, authorId: caller.id };
  return transact(ctx, async (tx) => {
    const revision = await nextRevision(tx, courseId);
    const earlier = sentBefore(await queries.findMessage(tx.db, id), own);
    if (earlier) return { message: toMessage(earlier), repeated: true };
    requireFeature(course, feature);
    const sentAt = tx.clock.now();
    const row: MessageRow = { ...own, id, text, sentAt, deleted: 0, position: revision, revision };
    await insertSent(tx.db, 'messages', row);
    tx.events.publish({ type: 'chat', courseId, revision });
    return { message: toMessage({ ...row, authorName: caller.displayName }), repeated: false };
  });
}

export async function deleteMessage(ctx: Context, caller: Caller, id: string): Promise<void> {
  const found = await queries.findMessage(ctx.db, id);
  const { courseId } = (await requireInCourse(ctx, caller, found, { feature, teach: true })).row;
  await transact(ctx, async (tx) => {
    const revision = await nextRevision(tx, courseId);
    if (await queries.eraseMessage(tx.db, id, revision))
      tx.events.publish({ type: 'chat', courseId, revision });
  });
}
