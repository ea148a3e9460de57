import type { PageQuery } from '@vlm/contract/common';
import { scoreOutOf } from '@vlm/contract/grades';
import { fromMilli, toMilli } from '@vlm/contract/points';
import type { Attempt, attemptRoutes } from '@vlm/contract/quizzes';
import type { ReplyOf } from '@vlm/contract/route';
import { type Context, transact } from '../../context';
import { holdRow } from '../../db/locks';
import { mapPage } from '../../db/paging';
import { conflict, invalid, stillThere } from '../../errors';
import type { Caller } from '../access';
import * as answers from './answer-queries';
import * as attempts from './attempt-queries';
import { scoreAttempts } from './ending';
import { requireAttempt, requireQuiz } from './guards';
import { findQuiz } from './queries';
import { requireQuestion } from './questions';
import { getAttempt } from './taking';
import { toSummary } from './views';

export async function listAttempts(
  ctx: Context,
  caller: Caller,
  quizId: string,
  query: PageQuery,
): Promise<ReplyOf<typeof attemptRoutes.list>> {
  const { row, teaches } = await requireQuiz(ctx, caller, await findQuiz(ctx.db, quizId), true);
  return mapPage(await attempts.pageAttempts(ctx.db, quizId, query), (attempt) => ({
    ...toSummary(row, attempt, { teaches, now: ctx.clock.now() }),
    displayName: attempt.displayName,
  }));
}

export async function listShortAnswers(
  ctx: Context,
  caller: Caller,
  quizId: string,
  { state, ...query }: PageQuery & { state: 'marked' | 'unmarked' },
): Promise<ReplyOf<typeof attemptRoutes.shortAnswers>> {
  await requireQuiz(ctx, caller, await findQuiz(ctx.db, quizId), true);
  return mapPage(await answers.pageShortAnswers(ctx.db, quizId, state === 'marked', query), (row) => ({
    ...row,
    attemptNumber: row.number,
    text: row.value.join(''),
    points: fromMilli(row.markMilli),
  }));
}

export async function markAnswer(
  ctx: Context,
  caller: Caller,
  { id, questionId }: { id: string; questionId: string },
  points: number,
): Promise<Attempt> {
  const { row, course } = await requireAttempt(ctx, caller, id, 'mark');
  const question = await requireQuestion(ctx, row.quiz, questionId);
  if (question.type !== 'short') throw invalid('Only short answers are marked by hand.');
  const milli = toMilli(scoreOutOf(fromMilli(question.milli)).parse(points));
  await transact(ctx, async (tx) => {
    // Submission and marking take turns by this.
    if (stillThere(await holdRow(tx.db, 'attempts', id)).state === 'inProgress')
      throw conflict('attempt_running', 'This attempt can be marked once it is submitted.');
    if (!(await answers.markAnswer(tx.db, { attemptId: id, questionId }, milli)))
      throw conflict('answer_blank', 'This question was left blank, so it earns no points.');
    await scoreAttempts(tx, row.quiz, [id]);
    // Before release a student has nothing to refetch, and is not told that marking is under way.
    if ((await findQuiz(tx.db, row.quizId))?.state !== 'released') return;
    for (const topic of ['quizzes', 'grades'] as const)
      tx.events.publish({ type: 'changed', courseId: course.id, topic });
  });
  return getAttempt(ctx, caller, id);
}
