import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@vlm/contract/common';
import type { Notification } from '@vlm/contract/notifications';
import { iso } from '../../adapters/clock';
import { type Context, transact } from '../../context';
import { mapPage } from '../../db/paging';
import type { NoticeRow } from '../../db/tables/core';
import type { Caller } from '../access';
import * as queries from './queries';

const toNotification = ({ noticeId, ...row }: queries.NotificationRow): Notification => ({
  ...row,
  read: row.read === 1,
  createdAt: iso(row.createdAt),
});

/** Tells the course's active enrolments of an event, once however often it is called for that event. */
export function notify(
  ctx: Context,
  fields: Omit<NoticeRow, 'id' | 'eventKey'>,
  audience: queries.Audience = {},
): Promise<void> {
  const notice = { ...fields, id: randomUUID(), eventKey: `${fields.type}:${fields.targetId}` };
  return transact(ctx, async (tx) => {
    if (!(await queries.insertNotice(tx.db, notice))) return;
    await queries.deliver(tx.db, notice, tx.clock.now(), audience);
    tx.events.publish({ type: 'notified', noticeId: notice.id });
  });
}

/** Takes back the notifications of something that is being deleted. They hold its title, and would lead nowhere. */
export const withdraw = (tx: Context, courseId: string, targetId: string): Promise<void> =>
  queries.deleteNotices(tx.db, courseId, targetId);

/** Everyone's notification of one new notice. */
export async function notificationsOf({ db }: Context, noticeId: string): Promise<Notification[]> {
  const row = await queries.anyOfNotice(db, noticeId);
  if (!row) return [];
  const shared = toNotification(row);
  return (await queries.recipientsOf(db, noticeId)).map(({ userId, read }) => ({
    ...shared,
    userId,
    read: read === 1,
  }));
}

export const unreadByCourse = async ({ db }: Context, caller: Caller): Promise<Map<string, number>> =>
  new Map((await queries.countUnread(db, caller.id)).map((row) => [row.courseId, row.count]));

export async function listNotifications(
  ctx: Context,
  caller: Caller,
  query: PageQuery,
): Promise<Page<Notification> & { unreadCount: number }> {
  const page = await queries.pageOfUser(ctx.db, caller.id, query);
  const unread = [...(await unreadByCourse(ctx, caller)).values()];
  return { ...mapPage(page, toNotification), unreadCount: unread.reduce((sum, count) => sum + count, 0) };
}

export const markRead = ({ db }: Context, caller: Caller, filter: queries.ReadFilter): Promise<void> =>
  queries.markRead(db, caller.id, filter);
