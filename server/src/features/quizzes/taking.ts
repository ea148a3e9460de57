import { randomUUID } from 'node:crypto';
import type { Answer, Attempt } from '@vlm/contract/quizzes';
import { MINUTE } from '../../adapters/clock';
import { type Context, transact } from '../../context';
import { holdSortNames } from '../../db/names';
import type { AttemptRow, QuizRow } from '../../db/tables/assessment';
import { conflict, forbidden, invalid, stillThere } from '../../errors';
import type { Caller } from '../access';
import * as answers from './answer-queries';
import * as attempts from './attempt-queries';
import { endBatch } from './ending';
import { requireAttempt, requireQuiz } from './guards';
import * as quizzes from './queries';
import { frozenQuestions, requireQuestion } from './questions';
import { isRunning, toAttempt } from './views';

async function readAttempt(
  ctx: Context,
  quiz: attempts.QuizHead,
  attempt: AttemptRow,
  teaches: boolean,
): Promise<Attempt> {
  const parts = {
    questions: await frozenQuestions(ctx, quiz),
    answers: await answers.answersOf(ctx.db, [attempt.id]),
  };
  return toAttempt(quiz, attempt, parts, { teaches, now: ctx.clock.now() });
}

function requireStartable(quiz: QuizRow, used: number, now: number): void {
  if (quiz.state !== 'published' || now >= quiz.closesAt)
    throw conflict('quiz_closed', 'This quiz is closed.');
  if (now < quiz.opensAt) throw conflict('quiz_not_open', 'This quiz has not opened yet.');
  if (used >= quiz.maxAttempts)
    throw conflict('no_attempts_left', 'You have used all your attempts at this quiz.');
}

async function runningOrNew({ db, clock }: Context, quiz: QuizRow, userId: string): Promise<AttemptRow> {
  const used = await attempts.attemptsOfUser(db, userId, [quiz.id]);
  const now = clock.now();
  const running = used.find((earlier) => isRunning(earlier, now));
  if (running) return running;
  requireStartable(quiz, used.length, now);
  const made = await attempts.insertAttempt(db, {
    id: randomUUID(),
    quizId: quiz.id,
    userId,
    number: used.length + 1,
    startedAt: now,
    deadline: Math.min(now + quiz.timeLimitMin * MINUTE, quiz.closesAt),
    submittedAt: null,
    state: 'inProgress',
    scoreMilli: null,
    sortName: stillThere((await holdSortNames(db, [userId])).get(userId)),
  });
  return made ?? stillThere((await attempts.attemptsOfUser(db, userId, [quiz.id])).at(-1));
}

export async function startAttempt(ctx: Context, caller: Caller, quizId: string): Promise<Attempt> {
  const [quiz, attempt] = await transact(ctx, async (tx) => {
    const { row, teaches } = await requireQuiz(tx, caller, await quizzes.holdQuiz(tx.db, quizId, 'shared'));
    if (teaches) throw forbidden('Only students can take a quiz.');
    return [row, await runningOrNew(tx, row, caller.id)] as const;
  });
  return readAttempt(ctx, quiz, attempt, false);
}

export async function getAttempt(ctx: Context, caller: Caller, id: string): Promise<Attempt> {
  const { row, teaches } = await requireAttempt(ctx, caller, id, 'read');
  return readAttempt(ctx, row.quiz, row, teaches);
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
  const value = accepted(await requireQuestion(ctx, row.quiz, questionId), answer.value);
  const kept = await answers.saveAnswer(
    ctx.db,
    { ...answer, attemptId: id, questionId, value },
    ctx.clock.now(),
  );
  if (!kept) throw conflict('attempt_over', 'This attempt has ended, so its answers can no longer change.');
  return { value: kept.value, revision: kept.revision };
}

/** Safe to repeat. */
export async function submitAttempt(ctx: Context, caller: Caller, id: string): Promise<Attempt> {
  const { row } = await requireAttempt(ctx, caller, id, 'take');
  await transact(ctx, async (tx) => {
    await quizzes.holdQuiz(tx.db, row.quizId, 'shared');
    await endBatch(tx, row.quiz, { id });
  });
  return getAttempt(ctx, caller, id);
}
