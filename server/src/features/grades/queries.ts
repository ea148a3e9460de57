import type { Page, PageQuery } from '@vlm/contract/common';
import { sql, type SqlBool } from 'kysely';
import { sortNameOf } from '../../db/columns';
import { paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { GradeItemRow, GradeRow } from '../../db/tables/assessment';

const itemOrder = ['gradeItems.createdAt', 'gradeItems.id'] as const;

const itemsOf = (db: Db, courseId: string) =>
  db.selectFrom('gradeItems').selectAll('gradeItems').where('gradeItems.courseId', '=', courseId);

const studentsOf = (db: Db, courseId: string) =>
  db
    .selectFrom('enrolments')
    .where('enrolments.courseId', '=', courseId)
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

export async function countBlanks(db: Db, { id, courseId }: GradeItemRow): Promise<number> {
  const { count } = await studentsOf(db, courseId)
    .innerJoin('gradeItems', (join) => join.on('gradeItems.id', '=', id))
    .select(db.fn.countAll<number>().as('count'))
    .where(scoreOf('enrolments.userId'), 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

/** The item, once no other transaction holds it, so that a score and a lowered maximum cannot pass each other. */
export const holdItem = (db: Db, id: string): Promise<GradeItemRow | undefined> =>
  db
    .updateTable('gradeItems')
    .set((eb) => ({ posted: eb.ref('posted') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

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

export async function highestEntered(db: Db, gradeItemId: string): Promise<number> {
  const { highest } = await db
    .selectFrom('grades')
    .select((eb) => eb.fn.max<number | null>('milli').as('highest'))
    .where('gradeItemId', '=', gradeItemId)
    .executeTakeFirstOrThrow();
  return highest ?? 0;
}

export const isStudent = async (db: Db, courseId: string, userId: string): Promise<boolean> =>
  (await studentsOf(db, courseId).select('userId').where('userId', '=', userId).execute()).length > 0;

export function pageStudents(
  db: Db,
  courseId: string,
  { q, ...page }: PageQuery & { q?: string },
): Promise<Page<{ id: string; displayName: string; email: string | null }>> {
  let query = studentsOf(db, courseId)
    .innerJoin('users', 'users.id', 'enrolments.userId')
    .select(['users.id', 'displayName', 'sortName', 'email']);
  const holds = (column: string, part: string) =>
    sql<SqlBool>`${sql.ref(column)} like ${`%${part.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
  for (const word of q?.match(/\S+/g) ?? [])
    query = query.where((eb) =>
      eb.or([holds('sortName', sortNameOf(word)), holds('email', word.toLowerCase())]),
    );
  return paginate(query, page, ['users.sortName', 'users.id']);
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
