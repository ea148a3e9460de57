import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Page, PageQuery } from '@vlm/contract/common';
import { sumPoints, toMilli } from '@vlm/contract/points';
import { type ListedQuiz, type Quiz, type QuizFields, quizFields } from '@vlm/contract/quizzes';
import { type Context, transact } from '../../context';
import { mapPage } from '../../db/paging';
import type { QuizRow } from '../../db/tables/assessment';
import { conflict } from '../../errors';
import { type Caller, requireCourse } from '../access';
import { followQuiz, unfollowQuiz } from '../grades/service';
import { notify, withdraw } from '../notifications/service';
import * as attempts from './attempt-queries';
import { endAttempts } from './ending';
import { feature, requireQuiz } from './guards';
import * as queries from './queries';
import { toListedQuiz, toQuestion, toSummary } from './views';

const toColumns = (fields: QuizFields): Omit<QuizRow, 'id' | 'courseId' | 'state' | 'questionsVersion'> => ({
  title: fields.title,
  timeLimitMin: fields.timeLimitMin,
  maxAttempts: fields.maxAttempts,
  opensAt: Date.parse(fields.opensAt),
  closesAt: Date.parse(fields.closesAt),
  questionCount: fields.questions.length,
  maxMilli: toMilli(sumPoints(fields.questions.map((question) => question.points))),
});

const saveQuestions = (tx: Context, quizId: string, { questions }: QuizFields): Promise<void> =>
  queries.replaceQuestions(
    tx.db,
    quizId,
    questions.map(({ points, ...fields }, position) => ({
      ...fields,
      id: randomUUID(),
      quizId,
      position,
      milli: toMilli(points),
    })),
  );

async function readQuiz(ctx: Context, caller: Caller, quiz: QuizRow, teaches: boolean): Promise<Quiz> {
  const viewer = { teaches, now: ctx.clock.now() };
  const mine = await attempts.attemptsOfUser(ctx.db, caller.id, [quiz.id]);
  const shared = {
    ...toListedQuiz(quiz, mine, viewer),
    myAttempts: mine.map((attempt) => toSummary(quiz, attempt, viewer)),
  };
  if (!teaches) return shared;
  const questions = await queries.questionsOf(ctx.db, quiz.id);
  return {
    ...shared,
    questions: questions.map((question) => toQuestion(quiz, question, viewer)),
    counts: await attempts.countAttempts(ctx.db, quiz.id),
  };
}

export async function listQuizzes(
  ctx: Context,
  caller: Caller,
  courseId: string,
  query: PageQuery,
): Promise<Page<ListedQuiz>> {
  const { teaches } = await requireCourse(ctx, caller, courseId, { feature });
  const page = await queries.pageQuizzes(ctx.db, courseId, teaches, query);
  const ids = page.items.map((quiz) => quiz.id);
  const mine = await attempts.attemptsOfUser(ctx.db, caller.id, ids);
  return mapPage(page, (quiz) => toListedQuiz(quiz, mine, { teaches, now: ctx.clock.now() }));
}

export async function getQuiz(ctx: Context, caller: Caller, id: string): Promise<Quiz> {
  const { row, teaches } = await requireQuiz(ctx, caller, await queries.findQuiz(ctx.db, id));
  return readQuiz(ctx, caller, row, teaches);
}

export async function createQuiz(
  ctx: Context,
  caller: Caller,
  courseId: string,
  fields: QuizFields,
): Promise<Quiz> {
  await requireCourse(ctx, caller, courseId, { feature, teach: true });
  const quiz: QuizRow = {
    ...toColumns(fields),
    id: randomUUID(),
    courseId,
    state: 'draft',
    questionsVersion: 1,
  };
  return transact(ctx, async (tx) => {
    await queries.insertQuiz(tx.db, quiz);
    await saveQuestions(tx, quiz.id, fields);
    return readQuiz(tx, caller, quiz, true);
  });
}

/** Holds the quiz alone for an instructor's change, so that no attempt starts meanwhile. */
const holdForChange = async (tx: Context, caller: Caller, id: string): Promise<QuizRow> =>
  (await requireQuiz(tx, caller, await queries.holdQuiz(tx.db, id, 'alone'), true)).row;

function changeQuiz(
  ctx: Context,
  caller: Caller,
  id: string,
  change: (tx: Context, quiz: QuizRow) => Promise<QuizRow>,
): Promise<Quiz> {
  return transact(ctx, async (tx) => {
    const quiz = await change(tx, await holdForChange(tx, caller, id));
    if (quiz.state !== 'draft') {
      await followQuiz(tx, quiz);
      tx.events.publish({ type: 'changed', courseId: quiz.courseId, topic: 'quizzes' });
    }
    return readQuiz(tx, caller, quiz, true);
  });
}

export function updateQuiz(
  ctx: Context,
  caller: Caller,
  id: string,
  changes: Partial<QuizFields>,
): Promise<Quiz> {
  return changeQuiz(ctx, caller, id, async (tx, before) => {
    const current = quizFields.parse(await readQuiz(tx, caller, before, true));
    const fields = quizFields.parse({ ...current, ...changes });
    if (!isDeepStrictEqual(fields.questions, current.questions)) {
      if (before.state === 'released' || (await attempts.isStarted(tx.db, id)))
        throw conflict(
          'questions_frozen',
          'The questions cannot change once the quiz is started or released.',
        );
      await saveQuestions(tx, id, fields);
      await queries.updateQuiz(tx.db, id, { questionsVersion: before.questionsVersion + 1 });
    }
    // More time never revives an attempt that has run out.
    await endAttempts(tx, before, { dueBy: tx.clock.now() });
    const quiz = await queries.updateQuiz(tx.db, id, toColumns(fields));
    await attempts.moveDeadlines(tx.db, quiz);
    return quiz;
  });
}

export function publishQuiz(ctx: Context, caller: Caller, id: string): Promise<Quiz> {
  return changeQuiz(ctx, caller, id, async (tx, { courseId, title, state }) => {
    if (state === 'released')
      throw conflict('quiz_released', 'Students have seen the answers, so this quiz cannot be opened again.');
    await notify(
      tx,
      { courseId, type: 'quiz', targetType: 'quiz', targetId: id, title },
      { studentsOnly: true },
    );
    return queries.updateQuiz(tx.db, id, { state: 'published' });
  });
}

/** Closes or releases. Either submits the running attempts, and a release is never undone. */
export function endQuiz(
  ctx: Context,
  caller: Caller,
  id: string,
  state: 'closed' | 'released',
): Promise<Quiz> {
  return changeQuiz(ctx, caller, id, async (tx, quiz) => {
    if (quiz.state === 'draft') throw conflict('quiz_draft', 'Publish this quiz first.');
    if (quiz.state === 'released') return quiz;
    await endAttempts(tx, quiz);
    const { courseId, title } = quiz;
    if (state === 'released')
      await notify(
        tx,
        { courseId, type: 'grade', targetType: 'quiz', targetId: id, title },
        { studentsOnly: true },
      );
    return queries.updateQuiz(tx.db, id, { state });
  });
}

export function deleteQuiz(ctx: Context, caller: Caller, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const { courseId } = await holdForChange(tx, caller, id);
    if (await attempts.isStarted(tx.db, id))
      throw conflict('quiz_started', 'Students have started this quiz, so it can be closed but not deleted.');
    await unfollowQuiz(tx, courseId, id);
    await queries.deleteQuiz(tx.db, id);
    await withdraw(tx, courseId, id);
    tx.events.publish({ type: 'changed', courseId, topic: 'quizzes' });
  });
}

/** Erases a user's attempts and answers, for the deletion of their account. */
export const eraseUser = (tx: Context, userId: string): Promise<void> =>
  attempts.deleteAttemptsOf(tx.db, userId);
