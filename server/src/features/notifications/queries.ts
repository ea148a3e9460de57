import type { Page, PageQuery } from '@vlm/contract/common';
import { sql } from 'kysely';
import type { Flag } from '../../db/columns';
import { paginate } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import type { NoticeRow } from '../../db/tables/core';

export type NotificationRow = Tables['notifications'] & Omit<NoticeRow, 'eventKey'> & { courseName: string };

/** Notifications of courses that their user is still in. */
const visible = (db: Db) =>
  db
    .selectFrom('notifications')
    .innerJoin('courses', 'courses.id', 'notifications.courseId')
    .innerJoin('enrolments', (join) =>
      join
        .onRef('enrolments.courseId', '=', 'notifications.courseId')
        .onRef('enrolments.userId', '=', 'notifications.userId'),
    )
    .where('enrolments.state', '=', 'active')
    .where('courses.deletedAt', 'is', null);

const described = (db: Db) =>
  visible(db)
    .innerJoin('notices', 'notices.id', 'notifications.noticeId')
    .selectAll('notifications')
    .select(['notices.id', 'type', 'targetType', 'targetId', 'title', 'courses.name as courseName']);

export const pageOfUser = (db: Db, userId: string, page: PageQuery): Promise<Page<NotificationRow>> =>
  paginate(
    described(db).where('notifications.userId', '=', userId),
    page,
    ['notifications.createdAt', 'notifications.noticeId'],
    'desc',
  );

export const anyOfNotice = (db: Db, noticeId: string): Promise<NotificationRow | undefined> =>
  described(db).where('notifications.noticeId', '=', noticeId).limit(1).executeTakeFirst();

export const recipientsOf = (db: Db, noticeId: string): Promise<{ userId: string; read: Flag }[]> =>
  db.selectFrom('notifications').select(['userId', 'read']).where('noticeId', '=', noticeId).execute();

export const countUnread = (db: Db, userId: string): Promise<{ courseId: string; count: number }[]> =>
  visible(db)
    .select(['notifications.courseId', db.fn.countAll<number>().as('count')])
    .where('notifications.userId', '=', userId)
    .where('read', '=', 0)
    .groupBy('notifications.courseId')
    .execute();

/** False when this event already has its notice. */
export async function insertNotice(db: Db, notice: NoticeRow): Promise<boolean> {
  const added = await db
    .insertInto('notices')
    .values(notice)
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .execute();
  return added.length > 0;
}

export async function deleteNotices(db: Db, courseId: string, targetId: string): Promise<void> {
  await db.deleteFrom('notices').where('courseId', '=', courseId).where('targetId', '=', targetId).execute();
}

export interface Audience {
  /** Who caused the event. Their own notification is already read. */
  authorId?: string;
  studentsOnly?: boolean;
}

/** One statement, however large the course. */
export async function deliver(db: Db, notice: NoticeRow, now: number, audience: Audience): Promise<void> {
  const recipients = db
    .selectFrom('enrolments')
    .select((eb) => [
      'userId',
      'courseId',
      eb.val(notice.id).as('noticeId'),
      sql<Flag>`case when "userId" = ${audience.authorId ?? ''} then 1 else 0 end`.as('read'),
      sql.lit(now).as('createdAt'),
    ])
    .where('courseId', '=', notice.courseId)
    .where('state', '=', 'active')
    .$if(audience.studentsOnly === true, (query) => query.where('role', '=', 'student'));
  await db
    .insertInto('notifications')
    .columns(['userId', 'courseId', 'noticeId', 'read', 'createdAt'])
    .expression(recipients)
    .execute();
}

export type ReadFilter = Partial<Pick<NoticeRow, 'id' | 'courseId' | 'targetId'>>;

export async function markRead(db: Db, userId: string, filter: ReadFilter): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: 1 })
    .where('userId', '=', userId)
    .where('read', '=', 0)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('notices')
          .select('id')
          .whereRef('notices.id', '=', 'notifications.noticeId')
          .where((eb) => eb.and(filter)),
      ),
    )
    .execute();
}
