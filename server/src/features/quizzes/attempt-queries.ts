import type { Page, PageQuery } from '@vlm/contract/common';
import type { Quiz } from '@vlm/contract/quizzes';
import { sql } from 'kysely';
import { MINUTE } from '../../adapters/clock';
import { paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { AttemptRow, QuizRow } from '../../db/tables/assessment';

/** What an attempt needs of its quiz. */
export type QuizHead = Pick<QuizRow, 'id' | 'courseId' | 'title' | 'state' | 'maxMilli' | 'questionsVersion'>;

export type FoundAttempt = AttemptRow & { courseId: string; quiz: QuizHead };

export async function findAttempt(db: Db, id: string): Promise<FoundAttempt | undefined> {
  const row = await db
    .selectFrom('attempts')
    .innerJoin('quizzes', 'quizzes.id', 'attempts.quizId')
    .selectAll('attempts')
    .select(['courseId', 'title', 'quizzes.state as quizState', 'maxMilli', 'questionsVersion'])
    .where('attempts.id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const { quizId, courseId, title, quizState, maxMilli, questionsVersion } = row;
  return { ...row, quiz: { id: quizId, courseId, title, state: quizState, maxMilli, questionsVersion } };
}

export const attemptsOfUser = async (db: Db, userId: string, quizIds: string[]): Promise<AttemptRow[]> =>
  quizIds.length === 0
    ? []
    : db
        .selectFrom('attempts')
        .selectAll()
        .where('userId', '=', userId)
        .where('quizId', 'in', quizIds)
        .orderBy('number')
        .execute();

/** Undefined if another request has just made the attempt of that number. */
export const insertAttempt = (db: Db, attempt: AttemptRow): Promise<AttemptRow | undefined> =>
  db
    .insertInto('attempts')
    .values(attempt)
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();

const attemptsAt = (db: Db, quizId: string) => db.selectFrom('attempts').where('quizId', '=', quizId);

export const isStarted = async (db: Db, quizId: string): Promise<boolean> =>
  (await attemptsAt(db, quizId).select('id').limit(1).executeTakeFirst()) !== undefined;

/** Three counts of an index's range, which cost far less than grouping its entries. */
export function countAttempts(db: Db, quizId: string): Promise<NonNullable<Quiz['counts']>> {
  const count = <State extends AttemptRow['state']>(state: State) =>
    attemptsAt(db, quizId)
      .select(db.fn.countAll<number>().as('count'))
      .where('state', '=', state)
      .$asScalar()
      .$notNull()
      .as(state);
  return db
    .selectNoFrom([count('inProgress'), count('submitted'), count('graded')])
    .executeTakeFirstOrThrow();
}

export function pageAttempts(
  db: Db,
  quizId: string,
  page: PageQuery,
): Promise<Page<AttemptRow & { displayName: string }>> {
  const query = attemptsAt(db, quizId)
    .innerJoin('users', 'users.id', 'attempts.userId')
    .selectAll('attempts')
    .select('users.displayName');
  return paginate(query, page, ['attempts.sortName', 'attempts.userId', 'attempts.number']);
}

export async function quizzesWithOverdue(db: Db, now: number): Promise<string[]> {
  const rows = await db
    .selectFrom('attempts')
    .select('quizId')
    .distinct()
    .where('state', '=', 'inProgress')
    .where('deadline', '<=', now)
    .execute();
  return rows.map((row) => row.quizId);
}

/** Which of a quiz's running attempts to end. An empty one means all. */
export interface Ending {
  id?: string;
  dueBy?: number;
}

/** Submits up to `limit` running attempts, now or at their deadline if that is past. Returns their ids. */
export async function submitAttempts(
  db: Db,
  quizId: string,
  { id, dueBy }: Ending,
  { now, limit }: { now: number; limit: number },
): Promise<string[]> {
  let chosen = attemptsAt(db, quizId).select('id').where('state', '=', 'inProgress');
  if (id !== undefined) chosen = chosen.where('id', '=', id);
  if (dueBy !== undefined) chosen = chosen.where('deadline', '<=', dueBy);
  const rows = await db
    .updateTable('attempts')
    .set({ state: 'submitted', submittedAt: sql`case when deadline < ${now} then deadline else ${now} end` })
    .where('id', 'in', chosen.limit(limit))
    .where('submittedAt', 'is', null)
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

export async function gradeAttempts(db: Db, ids: string[], scoreMilli: number): Promise<void> {
  await db.updateTable('attempts').set({ state: 'graded', scoreMilli }).where('id', 'in', ids).execute();
}

/** Notes those whose attempt, among these, is graded. */
export async function addScorers(db: Db, ids: string[]): Promise<void> {
  const graded = db.selectFrom('attempts').where('id', 'in', ids).where('scoreMilli', 'is not', null);
  await db
    .insertInto('quizScorers')
    .columns(['quizId', 'userId'])
    .expression(graded.select(['quizId', 'userId']))
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** Gives the running attempts the deadline that follows from the quiz's time limit and closing time. */
export async function moveDeadlines(db: Db, { id, timeLimitMin, closesAt }: QuizRow): Promise<void> {
  const limit = sql`${sql.ref('startedAt')} + ${timeLimitMin * MINUTE}`;
  await db
    .updateTable('attempts')
    .set({ deadline: sql`case when ${limit} < ${closesAt} then ${limit} else ${closesAt} end` })
    .where('quizId', '=', id)
    .where('state', '=', 'inProgress')
    .execute();
}

export async function deleteAttemptsOf(db: Db, userId: string): Promise<void> {
  for (const table of ['attempts', 'quizScorers'] as const)
    await db.deleteFrom(table).where('userId', '=', userId).execute();
}
