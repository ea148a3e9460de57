import type { Page, PageQuery } from '@vlm/contract/common';
import type { Quiz } from '@vlm/contract/quizzes';
import { sql } from 'kysely';
import { MINUTE } from '../../adapters/clock';
import { mapPage, paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { AnswerRow, AttemptRow, QuizRow } from '../../db/tables/assessment';

export type StoredAnswer = Omit<AnswerRow, 'value'> & { value: string[] };

const readAnswer = <Row extends AnswerRow>(row: Row): Omit<Row, 'value'> & StoredAnswer => ({
  ...row,
  value: JSON.parse(row.value),
});

export const findAttempt = (db: Db, id: string): Promise<(AttemptRow & { courseId: string }) | undefined> =>
  db
    .selectFrom('attempts')
    .innerJoin('quizzes', 'quizzes.id', 'attempts.quizId')
    .selectAll('attempts')
    .select('quizzes.courseId')
    .where('attempts.id', '=', id)
    .executeTakeFirst();

/** The attempt as it is once no other transaction holds it. Saves, submission and marking take turns by this. */
export const holdAttempt = (db: Db, id: string): Promise<AttemptRow | undefined> =>
  db
    .updateTable('attempts')
    .set((eb) => ({ startedAt: eb.ref('startedAt') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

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

/** Does nothing if another request has just made the attempt of that number. */
export async function insertAttempt(db: Db, attempt: AttemptRow): Promise<void> {
  await db
    .insertInto('attempts')
    .values(attempt)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

export async function countAttempts(db: Db, quizId: string): Promise<NonNullable<Quiz['counts']>> {
  const rows = await db
    .selectFrom('attempts')
    .select(['state', db.fn.countAll<number>().as('count')])
    .where('quizId', '=', quizId)
    .groupBy('state')
    .execute();
  const counts = { inProgress: 0, submitted: 0, graded: 0 };
  for (const { state, count } of rows) counts[state] = count;
  return counts;
}

export function pageAttempts(
  db: Db,
  quizId: string,
  page: PageQuery,
): Promise<Page<AttemptRow & { displayName: string }>> {
  const query = db
    .selectFrom('attempts')
    .innerJoin('users', 'users.id', 'attempts.userId')
    .selectAll('attempts')
    .select(['users.displayName', 'users.sortName'])
    .where('quizId', '=', quizId);
  return paginate(query, page, ['users.sortName', 'attempts.userId', 'attempts.number']);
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
  let chosen = db
    .selectFrom('attempts')
    .select('id')
    .where('quizId', '=', quizId)
    .where('state', '=', 'inProgress');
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
  await db.deleteFrom('attempts').where('userId', '=', userId).execute();
}

export const answersOf = async (db: Db, attemptIds: string[]): Promise<StoredAnswer[]> =>
  (await db.selectFrom('answers').selectAll().where('attemptId', 'in', attemptIds).execute()).map(readAnswer);

/** Keeps whichever has the higher revision, this answer or the stored one, and returns it. */
export async function saveAnswer(db: Db, answer: Omit<StoredAnswer, 'markMilli'>): Promise<StoredAnswer> {
  const { attemptId, questionId, revision } = answer;
  const value = JSON.stringify(answer.value);
  const saved = await db
    .insertInto('answers')
    .values({ attemptId, questionId, revision, value })
    .onConflict((clash) =>
      clash
        .columns(['attemptId', 'questionId'])
        .doUpdateSet({ value, revision })
        .where('answers.revision', '<', revision),
    )
    .returningAll()
    .executeTakeFirst();
  return readAnswer(
    saved ??
      (await db
        .selectFrom('answers')
        .selectAll()
        .where((eb) => eb.and({ attemptId, questionId }))
        .executeTakeFirstOrThrow()),
  );
}

const BLANK = '[]';

/** False if the question was left blank. */
export async function markAnswer(
  db: Db,
  key: Pick<AnswerRow, 'attemptId' | 'questionId'>,
  markMilli: number,
): Promise<boolean> {
  const marked = await db
    .updateTable('answers')
    .set({ markMilli })
    .where((eb) => eb.and(key))
    .where('value', '!=', BLANK)
    .returning('attemptId')
    .execute();
  return marked.length > 0;
}

export async function pageShortAnswers(
  db: Db,
  quizId: string,
  marked: boolean,
  page: PageQuery,
): Promise<Page<StoredAnswer & { number: number; displayName: string }>> {
  const query = db
    .selectFrom('questions')
    .innerJoin('answers', 'answers.questionId', 'questions.id')
    .innerJoin('attempts', 'attempts.id', 'answers.attemptId')
    .innerJoin('users', 'users.id', 'attempts.userId')
    .selectAll('answers')
    .select(['questions.position', 'attempts.number', 'users.displayName', 'users.sortName'])
    .where('questions.quizId', '=', quizId)
    .where('questions.type', '=', 'short')
    .where('attempts.state', '!=', 'inProgress')
    .where('answers.value', '!=', BLANK)
    .where('answers.markMilli', marked ? 'is not' : 'is', null);
  return mapPage(
    await paginate(query, page, ['questions.position', 'users.sortName', 'answers.attemptId']),
    readAnswer,
  );
}
