import type { Context } from '../../context';
import type { QuizRow } from '../../db/tables/assessment';
import { notFound } from '../../errors';
import { type Access, type Caller, requireInCourse } from '../access';
import { findAttempt, type FoundAttempt } from './attempt-queries';

export const feature = 'quizzesEnabled';

/** The caller's access to a quiz, given the result of looking it up. To a student a draft is not there. */
export async function requireQuiz(
  ctx: Context,
  caller: Caller,
  found: QuizRow | undefined,
  teach = false,
): Promise<Access & { row: QuizRow }> {
  const isDraft = found?.state === 'draft';
  const access = await requireInCourse(ctx, caller, found, { feature, teach: teach && !isDraft });
  if (isDraft && !access.teaches) throw notFound();
  return access;
}

/** An attempt that the caller may `take` (their own), `read` (also as an instructor) or `mark`. */
export async function requireAttempt(
  ctx: Context,
  caller: Caller,
  id: string,
  action: 'take' | 'read' | 'mark',
): Promise<Access & { row: FoundAttempt }> {
  const found = await findAttempt(ctx.db, id);
  const access = await requireInCourse(ctx, caller, found, { feature, teach: action === 'mark' });
  if (access.row.userId !== caller.id && (action === 'take' || !access.teaches)) throw notFound();
  return access;
}
