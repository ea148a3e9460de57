import type { Page, PageQuery } from '@vlm/contract/common';
import { holdRow } from '../../db/locks';
import { paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { QuestionRow, QuizRow } from '../../db/tables/assessment';

export type StoredQuestion = Omit<QuestionRow, 'options' | 'correct'> & {
  options: string[];
  correct: string[];
};

const readQuestion = (row: QuestionRow): StoredQuestion => ({
  ...row,
  options: JSON.parse(row.options),
  correct: JSON.parse(row.correct),
});

export const findQuiz = (db: Db, id: string): Promise<QuizRow | undefined> =>
  db.selectFrom('quizzes').selectAll().where('id', '=', id).executeTakeFirst();

/** The quiz, held until the transaction ends: `shared` among students who start it, or `alone` by whoever changes it. */
export const holdQuiz = (db: Db, id: string, how: 'shared' | 'alone'): Promise<QuizRow | undefined> =>
  holdRow(db, 'quizzes', id, how);

export function pageQuizzes(
  db: Db,
  courseId: string,
  withDrafts: boolean,
  page: PageQuery,
): Promise<Page<QuizRow>> {
  const query = db
    .selectFrom('quizzes')
    .selectAll()
    .where('courseId', '=', courseId)
    .$if(!withDrafts, (all) => all.where('state', '!=', 'draft'));
  return paginate(query, page, ['closesAt', 'id'], 'desc');
}

export async function insertQuiz(db: Db, quiz: QuizRow): Promise<void> {
  await db.insertInto('quizzes').values(quiz).execute();
}

export const updateQuiz = (db: Db, id: string, changes: Partial<QuizRow>): Promise<QuizRow> =>
  db.updateTable('quizzes').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

export async function deleteQuiz(db: Db, id: string): Promise<void> {
  await db.deleteFrom('quizzes').where('id', '=', id).execute();
}

export const questionsOf = async (db: Db, quizId: string): Promise<StoredQuestion[]> =>
  (
    await db.selectFrom('questions').selectAll().where('quizId', '=', quizId).orderBy('position').execute()
  ).map(readQuestion);

export async function replaceQuestions(db: Db, quizId: string, questions: StoredQuestion[]): Promise<void> {
  const rows = questions.map((question) => ({
    ...question,
    options: JSON.stringify(question.options),
    correct: JSON.stringify(question.correct),
  }));
  await db.deleteFrom('questions').where('quizId', '=', quizId).execute();
  await db.insertInto('questions').values(rows).execute();
}
