import { type Context, transact } from '../../context';
import { answersOf, listForMarking } from './answer-queries';
import * as attempts from './attempt-queries';
import { holdQuiz } from './queries';
import { frozenQuestions } from './questions';
import { markOf, scoreOf } from './scoring';

const BATCH = 100;

/** Grades those of these ended attempts that wait for no mark. `tx` must hold their rows. */
export async function scoreAttempts(tx: Context, quiz: attempts.QuizHead, ids: string[]): Promise<void> {
  const questions = await frozenQuestions(tx, quiz);
  const answers = await answersOf(tx.db, ids);
  const given = new Map(answers.map((answer) => [answer.attemptId + answer.questionId, answer]));
  const byScore = new Map<number, string[]>();
  for (const id of ids) {
    const score = scoreOf(questions.map((key) => markOf(key, given.get(id + key.id))));
    if (score !== null) byScore.set(score, [...(byScore.get(score) ?? []), id]);
  }
  for (const [score, graded] of byScore) await attempts.gradeAttempts(tx.db, graded, score);
  if (byScore.size > 0) await attempts.addScorers(tx.db, ids);
}

/**
 * Submits and scores one batch, and says whether there was any. `tx` must hold the quiz. Submitting waits for the saves
 * under way, and the answers are read after it, so every acknowledged answer counts.
 */
export async function endBatch(
  tx: Context,
  quiz: attempts.QuizHead,
  which: attempts.Ending,
): Promise<boolean> {
  const ids = await attempts.submitAttempts(tx.db, quiz.id, which, { now: tx.clock.now(), limit: BATCH });
  if (ids.length === 0) return false;
  const short = (await frozenQuestions(tx, quiz)).filter(({ type }) => type === 'short').map(({ id }) => id);
  if (short.length > 0) await listForMarking(tx.db, ids, short);
  await scoreAttempts(tx, quiz, ids);
  return true;
}

/** `tx` must hold the quiz alone. */
export async function endAttempts(
  tx: Context,
  quiz: attempts.QuizHead,
  which: attempts.Ending = {},
): Promise<void> {
  while (await endBatch(tx, quiz, which));
}

export const quizzesWithOverdue = ({ db, clock }: Context): Promise<string[]> =>
  attempts.quizzesWithOverdue(db, clock.now());

/** One batch a run, so that requests get their turn while a whole class runs out of time. */
export const endOverdue = (ctx: Context, quizId: string): Promise<void> =>
  transact(ctx, async (tx) => {
    const quiz = await holdQuiz(tx.db, quizId, 'alone');
    if (quiz) await endBatch(tx, quiz, { dueBy: tx.clock.now() });
  });
