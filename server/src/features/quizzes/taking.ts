import { randomUUID } from 'node:crypto';
import type { Answer, Attempt } from '@vlm/contract/quizzes';
import { MINUTE } from '../../adapters/clock';
import { type Context, transact } from '../../context';
import type { AttemptRow, QuizRow } from '../../db/tables/assessment';
import { conflict, forbidden, invalid } from '../../errors';
import type { Caller } from '../access';
import * as attempts from './attemptQueries';
import { endBatch } from './ending';
import { requireAttempt, requireQuiz, stillThere } from './guards';
import * as quizzes from './queries';
import { isRunning, toAttempt } from './views';

export async function readAttempt(ctx: Context, attempt: AttemptRow, teaches: boolean): Promise<Attempt> {
  const quiz = stillThere(await quizzes.findQuiz(ctx.db, attempt.quizId));
  const questions = await quizzes.questionsOf(ctx.db, quiz.id);
  const answers = await attempts.answersOf(ctx.db, [attempt.id]);
  return toAttempt(quiz, attempt, { questions, answers }, { teaches, now: ctx.clock.now() });
}

function requireStartable(quiz: QuizRow, used: number, now: number): void {
  if (quiz.state !== 'published' || now >= quiz.closesAt)
    throw conflict('quiz_closed', 'This quiz is closed.');
  if (now < quiz.opensAt) throw conflict('quiz_not_open', 'This quiz has not opened yet.');
  if (used >= quiz.maxAttempts)
    throw conflict('no_attempts_left', 'You have used all your attempts at this quiz.');
}

export async function startAttempt(ctx: Context, caller: Caller, quizId: string): Promise<Attempt> {
  const { teaches } = await requireQuiz(ctx, caller, await quizzes.findQuiz(ctx.db, quizId));
  if (teaches) throw forbidden('Only students can take a quiz.');
  const attempt = await transact(ctx, async ({ db, clock }) => {
    const quiz = stillThere(await quizzes.holdQuiz(db, quizId, 'shared'));
    const used = await attempts.attemptsOfUser(db, caller.id, [quizId]);
    const now = clock.now();
    const running = used.find((earlier) => isRunning(earlier, now));
    if (running) return running;
    requireStartable(quiz, used.length, now);
    await attempts.insertAttempt(db, {
      id: randomUUID(),
      quizId,
      userId: caller.id,
      number: used.length + 1,
      startedAt: now,
      deadline: Math.min(now + quiz.timeLimitMin * MINUTE, quiz.closesAt),
      submittedAt: null,
      state: 'inProgress',
      scoreMilli: null,
    });
    return stillThere((await attempts.attemptsOfUser(db, caller.id, [quizId])).at(-1));
  });
  return readAttempt(ctx, attempt, false);
}

export async function getAttempt(ctx: Context, caller: Caller, id: string): Promise<Attempt> {
  const { row, teaches } = await requireAttempt(ctx, caller, id, 'read');
  return readAttempt(ctx, row, teaches);
}

/** The answer as it is stored. It is given no key, so that no refusal can hint at one. */
function accepted({ type, options }: Omit<quizzes.StoredQuestion, 'correct'>, value: string[]): string[] {
  const given = [...new Set(value)].filter((text) => text.trim() !== '');
  if (type !== 'multi' && given.length > 1) throw invalid('This question takes one answer.');
  if (type !== 'short' && !given.every((option) => options.includes(option)))
    throw invalid("That is not one of the question's options.");
  return given;
}

export async function saveAnswer(
  ctx: Context,
  caller: Caller,
  { id, questionId }: { id: string; questionId: string },
  answer: Answer,
): Promise<Answer> {
  const { row } = await requireAttempt(ctx, caller, id, 'take');
  const value = accepted(
    stillThere(await quizzes.findQuestion(ctx.db, row.quizId, questionId)),
    answer.value,
  );
  return transact(ctx, async ({ db, clock }) => {
    if (!isRunning(stillThere(await attempts.holdAttempt(db, id)), clock.now()))
      throw conflict('attempt_over', 'This attempt has ended, so its answers can no longer change.');
    const kept = await attempts.saveAnswer(db, {
      attemptId: id,
      questionId,
      value,
      revision: answer.revision,
    });
    return { value: kept.value, revision: kept.revision };
  });
}

/** Safe to repeat. */
export async function submitAttempt(ctx: Context, caller: Caller, id: string): Promise<Attempt> {
  const { row } = await requireAttempt(ctx, caller, id, 'take');
  await transact(ctx, async (tx) => {
    await quizzes.holdQuiz(tx.db, row.quizId, 'shared');
    await endBatch(tx, row.quizId, { id });
  });
  return getAttempt(ctx, caller, id);
}
