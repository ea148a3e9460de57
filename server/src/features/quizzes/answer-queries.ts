import type { Page, PageQuery } from '@vlm/contract/common';
import { sql } from 'kysely';
import { flag } from '../../db/columns';
import { isPostgres } from '../../db/dialect';
import { mapPage, paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { AnswerRow } from '../../db/tables/assessment';

export type StoredAnswer = Omit<AnswerRow, 'value'> & { value: string[] };

const readAnswer = <Row extends AnswerRow>(row: Row): Omit<Row, 'value'> & StoredAnswer => ({
  ...row,
  value: JSON.parse(row.value),
});

export const answersOf = async (db: Db, attemptIds: string[]): Promise<StoredAnswer[]> =>
  (await db.selectFrom('answers').selectAll().where('attemptId', 'in', attemptIds).execute()).map(readAnswer);

/**
 * Stores the answer unless one of the same or a higher revision is there, and returns the one that stays. Undefined if the
 * attempt is not running at `now`. The statement holds the attempt's row, so a submission comes wholly before or after it.
 */
export async function saveAnswer(
  db: Db,
  { attemptId, questionId, value, revision }: Omit<StoredAnswer, 'markMilli'>,
  now: number,
): Promise<StoredAnswer | undefined> {
  const running = db
    .selectFrom('attempts')
    .select((eb) => [
      'id',
      eb.val(questionId).as('questionId'),
      eb.val(JSON.stringify(value)).as('value'),
      eb.cast(eb.val(revision), 'bigint').as('revision'),
    ])
    .where('id', '=', attemptId)
    .where('state', '=', 'inProgress')
    .where('deadline', '>', now)
    .$if(isPostgres(db), (attempt) => attempt.forShare());
  const newer = <Column extends 'value' | 'revision'>(column: Column) => sql<AnswerRow[Column]>`
    case when excluded.revision > answers.revision then excluded.${sql.ref(column)} else answers.${sql.ref(column)} end`;
  const kept = await db
    .insertInto('answers')
    .columns(['attemptId', 'questionId', 'value', 'revision'])
    .expression(running)
    .onConflict((clash) =>
      clash
        .columns(['attemptId', 'questionId'])
        .doUpdateSet({ value: newer('value'), revision: newer('revision') }),
    )
    .returningAll()
    .executeTakeFirst();
  return kept && readAnswer(kept);
}

/** Puts the short answers of attempts that have just ended in the list for marking, unless they are blank. */
export async function listForMarking(db: Db, attemptIds: string[], questionIds: string[]): Promise<void> {
  const written = db
    .selectFrom('answers')
    .innerJoin('attempts', 'attempts.id', 'answers.attemptId')
    .innerJoin('questions', 'questions.id', 'answers.questionId')
    .select(['attemptId', 'questionId', 'attempts.quizId', 'position', 'sortName', sql.lit(0).as('marked')])
    .where('attemptId', 'in', attemptIds)
    .where('questionId', 'in', questionIds)
    .where('value', '!=', '[]');
  await db
    .insertInto('shortAnswers')
    .columns(['attemptId', 'questionId', 'quizId', 'position', 'sortName', 'marked'])
    .expression(written)
    .execute();
}

/** False if the question was left blank. */
export async function markAnswer(
  db: Db,
  key: Pick<AnswerRow, 'attemptId' | 'questionId'>,
  markMilli: number,
): Promise<boolean> {
  const listed = await db
    .updateTable('shortAnswers')
    .set({ marked: 1 })
    .where((eb) => eb.and(key))
    .returning('attemptId')
    .executeTakeFirst();
  if (listed)
    await db
      .updateTable('answers')
      .set({ markMilli })
      .where((eb) => eb.and(key))
      .execute();
  return listed !== undefined;
}

export async function pageShortAnswers(
  db: Db,
  quizId: string,
  marked: boolean,
  page: PageQuery,
): Promise<Page<StoredAnswer & { number: number; displayName: string }>> {
  const order = ['shortAnswers.position', 'shortAnswers.sortName', 'shortAnswers.attemptId'] as const;
  const query = db
    .selectFrom('shortAnswers')
    .innerJoin('answers', (join) =>
      join
        .onRef('answers.attemptId', '=', 'shortAnswers.attemptId')
        .onRef('answers.questionId', '=', 'shortAnswers.questionId'),
    )
    .innerJoin('attempts', 'attempts.id', 'shortAnswers.attemptId')
    .innerJoin('users', 'users.id', 'attempts.userId')
    .select([...order, 'answers.questionId', 'value', 'revision', 'markMilli', 'number', 'displayName'])
    .where('shortAnswers.quizId', '=', quizId)
    .where('marked', '=', flag(marked));
  return mapPage(await paginate(query, page, [...order]), readAnswer);
}
