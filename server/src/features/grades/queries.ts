import type { Page, PageQuery } from '@vlm/contract/common';
import { sql } from 'kysely';
import { widely } from '../../db/dialect';
import { matchUsers } from '../../db/names';
import { paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { GradeItemRow, GradeRow } from '../../db/tables/assessment';
import type { EnrolmentRow } from '../../db/tables/core';

const itemOrder = ['gradeItems.createdAt', 'gradeItems.id'] as const;

const itemsOf = (db: Db, courseId: string) =>
  db.selectFrom('gradeItems').selectAll('gradeItems').where('gradeItems.courseId', '=', courseId);

const studentsOf = (db: Db, courseId: string) =>
  db
    .selectFrom('enrolments')
    .where(widely(db, 'enrolments.courseId', courseId))
    .where('enrolments.state', '=', 'active')
    .where('enrolments.role', '=', 'student');

/** The score in `gradeItems.id` of the user in `column`: the one that was entered, or else their best attempt's. */
const scoreOf = (column: 'enrolments.userId' | 'users.id') => sql<number | null>`coalesce(
  (select "milli" from "grades" where "gradeItemId" = "gradeItems"."id" and "userId" = ${sql.ref(column)}),
  (select max("scoreMilli") from "attempts" where "quizId" = "gradeItems"."quizId" and "userId" = ${sql.ref(column)})
)`;

export const allItems = (db: Db, courseId: string): Promise<GradeItemRow[]> =>
  itemsOf(db, courseId).execute();

export const pagePosted = (db: Db, courseId: string, page: PageQuery): Promise<Page<GradeItemRow>> =>
  paginate(itemsOf(db, courseId).where('posted', '=', 1), page, [...itemOrder]);

export function pageItems(
  db: Db,
  courseId: string,
  page: PageQuery,
): Promise<Page<GradeItemRow & { quizState: string | null }>> {
  const query = itemsOf(db, courseId)
    .leftJoin('quizzes', 'quizzes.id', 'gradeItems.quizId')
    .select('quizzes.state as quizState');
  return paginate(query, page, [...itemOrder]);
}

export function findItem(db: Db, id: string): Promise<GradeItemRow | undefined> {
  return db.selectFrom('gradeItems').selectAll().where('id', '=', id).executeTakeFirst();
}

/**
 * The students, less everyone with a score, plus those of them who are no longer students. Each of the large counts is
 * one range of an index, where looking for every student's score would take ten times as long.
 */
export async function countBlanks(db: Db, { id, courseId, quizId }: GradeItemRow): Promise<number> {
  const count = db.fn.countAll<number>().as('count');
  const scorers = db.selectFrom('quizScorers').where('quizId', '=', quizId);
  const byHandOnly = db
    .selectFrom('grades')
    .select(count)
    .where('gradeItemId', '=', id)
    .$if(quizId !== null, (entered) =>
      entered.where(
        sql<boolean>`not exists ${scorers.select('userId').where('userId', '=', sql.ref<string>('grades.userId'))}`,
      ),
    );
  const scoredAs = (which: Partial<EnrolmentRow>) =>
    db
      .selectFrom('enrolments')
      .innerJoin('gradeItems', (join) => join.on('gradeItems.id', '=', id))
      .select(count)
      .where('enrolments.courseId', '=', courseId)
      .where((eb) => eb.and(which))
      .where(scoreOf('enrolments.userId'), 'is not', null);
  const blanks = sql<number>`${studentsOf(db, courseId).select(count)} - ${scorers.select(count)} - ${byHandOnly}
    + ${scoredAs({ state: 'revoked' })} + ${scoredAs({ state: 'active', role: 'instructor' })}`;
  return (await db.selectNoFrom(blanks.as('blanks')).executeTakeFirstOrThrow()).blanks;
}

export const isReleased = async (db: Db, quizId: string): Promise<boolean> =>
  (await db.selectFrom('quizzes').select('state').where('id', '=', quizId).executeTakeFirst())?.state ===
  'released';

/** Adds the item. Where its quiz already has one, that one takes the title and the maximum. */
export const saveItem = (db: Db, item: GradeItemRow): Promise<GradeItemRow> =>
  db
    .insertInto('gradeItems')
    .values(item)
    .onConflict((clash) => clash.column('quizId').doUpdateSet({ title: item.title, maxMilli: item.maxMilli }))
    .returningAll()
    .executeTakeFirstOrThrow();

export async function updateItem(db: Db, { id, title, maxMilli, posted }: GradeItemRow): Promise<void> {
  await db.updateTable('gradeItems').set({ title, maxMilli, posted }).where('id', '=', id).execute();
}

export async function deleteItem(db: Db, id: string): Promise<void> {
  await db.deleteFrom('gradeItems').where('id', '=', id).execute();
}

/** Someone whose entered score is above `milli`, whether or not they are still in the course. */
export const enteredAbove = (
  db: Db,
  gradeItemId: string,
  milli: number,
): Promise<(GradeRow & { displayName: string }) | undefined> =>
  db
    .selectFrom('grades')
    .innerJoin('users', 'users.id', 'grades.userId')
    .selectAll('grades')
    .select('displayName')
    .where('gradeItemId', '=', gradeItemId)
    .where('milli', '>', milli)
    .limit(1)
    .executeTakeFirst();

export const isStudent = async (db: Db, courseId: string, userId: string): Promise<boolean> =>
  (await studentsOf(db, courseId).select('userId').where('userId', '=', userId).execute()).length > 0;

export async function pageStudents(
  db: Db,
  courseId: string,
  { q = '', ...page }: PageQuery & { q?: string },
): Promise<Page<{ userId: string; displayName: string; email: string | null }>> {
  const query = studentsOf(db, courseId)
    .innerJoin('users', 'users.id', 'enrolments.userId')
    .select(['userId', 'enrolments.sortName', 'displayName', 'email'])
    .where(await matchUsers(db, q));
  return paginate(query, page, ['enrolments.sortName', 'enrolments.userId']);
}

/** Each of these users' scores in each of the course's items. */
export async function scoresOf(
  db: Db,
  courseId: string,
  userIds: string[],
): Promise<(Omit<GradeRow, 'milli'> & { milli: number | null })[]> {
  if (userIds.length === 0) return [];
  return db
    .selectFrom(['gradeItems', 'users'])
    .select(['gradeItems.id as gradeItemId', 'users.id as userId', scoreOf('users.id').as('milli')])
    .where('gradeItems.courseId', '=', courseId)
    .where('users.id', 'in', userIds)
    .execute();
}

export async function saveGrade(db: Db, grade: GradeRow): Promise<void> {
  await db
    .insertInto('grades')
    .values(grade)
    .onConflict((clash) => clash.columns(['gradeItemId', 'userId']).doUpdateSet({ milli: grade.milli }))
    .execute();
}

export async function deleteGrade(db: Db, key: Omit<GradeRow, 'milli'>): Promise<void> {
  await db
    .deleteFrom('grades')
    .where((eb) => eb.and(key))
    .execute();
}
