import type { Page, PageQuery } from '@vlm/contract/common';
import { sql } from 'kysely';
import { mapPage, paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { AnswerRow } from '../../db/tables/assessment';
import { locksRows } from './queries';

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
    .$if(locksRows(db), (attempt) => attempt.forShare());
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
