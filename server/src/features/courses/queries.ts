import type { Page, PageQuery } from '@vlm/contract/common';
import type { CourseRole } from '@vlm/contract/courses';
import { paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { CourseRow, EnrolmentRow } from '../../db/tables/core';

const order = ['courses.sortName', 'courses.id'] as const;

export function pageEnrolled(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<Page<CourseRow & { role: CourseRole }>> {
  const query = db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .selectAll('courses')
    .select('enrolments.role')
    .where('enrolments.userId', '=', userId)
    .where('enrolments.state', '=', 'active')
    .where('courses.deletedAt', 'is', null);
  return paginate(query, page, [...order]);
}

/** The institution's live courses, or with `deletedAfter` those deleted since then. */
export function pageAll(
  db: Db,
  institutionId: string,
  page: PageQuery,
  deletedAfter?: number,
): Promise<Page<CourseRow>> {
  const query = db
    .selectFrom('courses')
    .selectAll()
    .where('institutionId', '=', institutionId)
    .where((eb) =>
      deletedAfter === undefined ? eb('deletedAt', 'is', null) : eb('deletedAt', '>', deletedAfter),
    );
  return paginate(query, page, [...order]);
}

export async function countReadyVideos(db: Db, courseIds: string[]): Promise<Map<string, number>> {
  if (courseIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('videos')
    .select(['courseId', db.fn.countAll<number>().as('count')])
    .where('courseId', 'in', courseIds)
    .where('state', '=', 'ready')
    .groupBy('courseId')
    .execute();
  return new Map(rows.map((row) => [row.courseId, row.count]));
}

export async function insertCourse(db: Db, course: CourseRow): Promise<void> {
  await db.insertInto('courses').values(course).execute();
}

export const updateCourse = (db: Db, id: string, changes: Partial<CourseRow>): Promise<CourseRow> =>
  db.updateTable('courses').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

export const restoreCourse = (
  db: Db,
  institutionId: string,
  id: string,
  deletedAfter: number,
): Promise<CourseRow | undefined> =>
  db
    .updateTable('courses')
    .set({ deletedAt: null })
    .where('id', '=', id)
    .where('institutionId', '=', institutionId)
    .where((eb) => eb.or([eb('deletedAt', 'is', null), eb('deletedAt', '>', deletedAfter)]))
    .returningAll()
    .executeTakeFirst();

export const deletedBy = async (db: Db, time: number): Promise<string[]> =>
  (await db.selectFrom('courses').select('id').where('deletedAt', '<=', time).execute()).map((row) => row.id);

/** The course's rows in every other table follow it, by their foreign keys. */
export const purgeCourse = async (db: Db, id: string, time: number): Promise<boolean> =>
  (
    await db
      .deleteFrom('courses')
      .where('id', '=', id)
      .where('deletedAt', '<=', time)
      .returning('id')
      .execute()
  ).length > 0;

export async function saveEnrolments(db: Db, enrolments: EnrolmentRow[]): Promise<void> {
  await db
    .insertInto('enrolments')
    .values(enrolments)
    .onConflict((clash) =>
      clash.columns(['courseId', 'userId']).doUpdateSet(({ ref }) => ({
        role: ref('excluded.role'),
        state: ref('excluded.state'),
        grantedBy: ref('excluded.grantedBy'),
        grantedAt: ref('excluded.grantedAt'),
      })),
    )
    .execute();
}

export async function revokeEnrolment(db: Db, courseId: string, userId: string): Promise<void> {
  await db
    .updateTable('enrolments')
    .set({ state: 'revoked' })
    .where('courseId', '=', courseId)
    .where('userId', '=', userId)
    .execute();
}
