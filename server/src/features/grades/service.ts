import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@vlm/contract/common';
import {
  type Grade,
  type GradeItem,
  type GradeItemChanges,
  type GradeItemFields,
  type ListedGradeItem,
  type MyGrades,
  type RosterRow,
  scoreOutOf,
} from '@vlm/contract/grades';
import { fromMilli, toMilli } from '@vlm/contract/points';
import { type Context, transact } from '../../context';
import { flag } from '../../db/columns';
import { holdRow } from '../../db/locks';
import { mapPage } from '../../db/paging';
import type { GradeItemRow, QuizRow } from '../../db/tables/assessment';
import { conflict, notFound } from '../../errors';
import { type Caller, requireCourse, requireInCourse } from '../access';
import { notify, withdraw } from '../notifications/service';
import * as queries from './queries';
import { totalOf } from './total';

const toItem = (row: GradeItemRow): GradeItem => ({
  ...row,
  maxPoints: fromMilli(row.maxMilli),
  posted: row.posted === 1,
});

const announce = ({ events }: Context, courseId: string): void =>
  events.publish({ type: 'changed', courseId, topic: 'grades' });

type Standing = Pick<RosterRow, 'scores' | 'total'>;

/** Reads these users' scores, and returns a look-up of each one's scores and total. */
async function standingsOf(
  { db }: Context,
  courseId: string,
  userIds: string[],
): Promise<(userId: string) => Standing> {
  const posted = (await queries.allItems(db, courseId)).filter((item) => item.posted);
  const possible = posted.reduce((sum, item) => sum + item.maxMilli, 0);
  const byUser = new Map(userIds.map((id) => [id, {} as RosterRow['scores']]));
  for (const { userId, gradeItemId, milli } of await queries.scoresOf(db, courseId, userIds))
    if (milli !== null) byUser.get(userId)![gradeItemId] = fromMilli(milli);
  return (userId) => {
    const scores = byUser.get(userId)!;
    const earned = posted.reduce((sum, item) => sum + toMilli(scores[item.id] ?? 0), 0);
    return { scores, total: totalOf(earned, possible) };
  };
}

const standingOf = async (ctx: Context, courseId: string, userId: string): Promise<Standing> =>
  (await standingsOf(ctx, courseId, [userId]))(userId);

export async function myGrades(
  ctx: Context,
  caller: Caller,
  courseId: string,
  query: PageQuery,
): Promise<MyGrades> {
  await requireCourse(ctx, caller, courseId);
  const page = await queries.pagePosted(ctx.db, courseId, query);
  const { scores, total } = await standingOf(ctx, courseId, caller.id);
  return { ...mapPage(page, (row) => ({ ...toItem(row), points: scores[row.id] ?? null })), total };
}

export async function listItems(
  ctx: Context,
  caller: Caller,
  courseId: string,
  query: PageQuery,
): Promise<Page<ListedGradeItem>> {
  await requireCourse(ctx, caller, courseId, { teach: true });
  return mapPage(await queries.pageItems(ctx.db, courseId, query), (row) => ({
    ...toItem(row),
    postable: row.quizId === null || row.quizState === 'released',
  }));
}

export async function getItem(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<GradeItem & { blanks: number }> {
  const { row } = await requireInCourse(ctx, caller, await queries.findItem(ctx.db, id), { teach: true });
  return { ...toItem(row), blanks: await queries.countBlanks(ctx.db, row) };
}

export async function listRoster(
  ctx: Context,
  caller: Caller,
  courseId: string,
  query: PageQuery & { q?: string },
): Promise<Page<RosterRow>> {
  await requireCourse(ctx, caller, courseId, { teach: true });
  const page = await queries.pageStudents(ctx.db, courseId, query);
  const ids = page.items.map((student) => student.userId);
  const standing = await standingsOf(ctx, courseId, ids);
  return mapPage(page, ({ userId, displayName, email }) => ({
    userId,
    displayName,
    email: email ?? '',
    ...standing(userId),
  }));
}

const saveItem = (
  { db, clock }: Context,
  fields: Pick<GradeItemRow, 'courseId' | 'quizId' | 'title' | 'maxMilli'>,
): Promise<GradeItemRow> =>
  queries.saveItem(db, { ...fields, id: randomUUID(), posted: 0, createdAt: clock.now() });

async function requireRoomForScores(
  { db }: Context,
  { id, courseId, maxMilli }: GradeItemRow,
): Promise<void> {
  const grade = await queries.enteredAbove(db, id, maxMilli);
  if (!grade) return;
  const remedy = (await queries.isStudent(db, courseId, grade.userId))
    ? 'Lower that score first.'
    : 'They are no longer a student here, so an admin must enrol them again before you can lower it.';
  throw conflict(
    'score_too_high',
    `${grade.displayName} has a score of ${fromMilli(grade.milli)}, which is more than the new maximum. ${remedy}`,
  );
}

export async function addItem(
  ctx: Context,
  caller: Caller,
  courseId: string,
  { title, maxPoints }: GradeItemFields,
): Promise<GradeItem> {
  await requireCourse(ctx, caller, courseId, { teach: true });
  const item = await saveItem(ctx, { courseId, quizId: null, title, maxMilli: toMilli(maxPoints) });
  announce(ctx, courseId);
  return toItem(item);
}

/** Gives a published quiz its grade item, and keeps that item's title and maximum the same as the quiz's. */
export async function followQuiz(tx: Context, { id, courseId, title, maxMilli }: QuizRow): Promise<void> {
  await requireRoomForScores(tx, await saveItem(tx, { courseId, quizId: id, title, maxMilli }));
  announce(tx, courseId);
}

async function dropItem(tx: Context, { id, courseId }: GradeItemRow): Promise<void> {
  await queries.deleteItem(tx.db, id);
  await withdraw(tx, courseId, id);
  announce(tx, courseId);
}

/** Deletes the grade item of a quiz that is being deleted. */
export async function unfollowQuiz(tx: Context, courseId: string, quizId: string): Promise<void> {
  const item = (await queries.allItems(tx.db, courseId)).find((one) => one.quizId === quizId);
  if (item) await dropItem(tx, item);
}

/** Held, so that a score and a lowered maximum cannot pass each other. */
const holdItem = async (tx: Context, caller: Caller, id: string): Promise<GradeItemRow> =>
  (await requireInCourse(tx, caller, await holdRow(tx.db, 'gradeItems', id), { teach: true })).row;

export function updateItem(
  ctx: Context,
  caller: Caller,
  id: string,
  changes: GradeItemChanges,
): Promise<GradeItem> {
  return transact(ctx, async (tx) => {
    const before = await holdItem(tx, caller, id);
    const { title, maxPoints, posted } = { ...toItem(before), ...changes };
    const item = { ...before, title, maxMilli: toMilli(maxPoints), posted: flag(posted) };
    const { courseId, quizId } = item;
    if (quizId && (title !== before.title || item.maxMilli !== before.maxMilli))
      throw conflict('quiz_item', "This item's title and points come from its quiz. Edit the quiz instead.");
    if (quizId && posted && !(await queries.isReleased(tx.db, quizId)))
      throw conflict('quiz_not_released', "Release the quiz's results before you post its grades.");
    if (item.maxMilli < before.maxMilli) await requireRoomForScores(tx, item);
    await queries.updateItem(tx.db, item);
    if (posted)
      await notify(
        tx,
        { courseId, type: 'grade', targetType: 'gradeItem', targetId: id, title },
        { studentsOnly: true },
      );
    announce(tx, courseId);
    return toItem(item);
  });
}

export function deleteItem(ctx: Context, caller: Caller, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const item = await holdItem(tx, caller, id);
    if (item.quizId)
      throw conflict('quiz_item', 'This item belongs to a quiz, and stays as long as the quiz does.');
    await dropItem(tx, item);
  });
}

export function enterGrade(
  ctx: Context,
  caller: Caller,
  { id, userId }: { id: string; userId: string },
  points: number | null,
): Promise<Grade> {
  return transact(ctx, async (tx) => {
    const { courseId, maxMilli, posted } = await holdItem(tx, caller, id);
    if (!(await queries.isStudent(tx.db, courseId, userId))) throw notFound();
    const key = { gradeItemId: id, userId };
    if (points === null) await queries.deleteGrade(tx.db, key);
    else
      await queries.saveGrade(tx.db, {
        ...key,
        milli: toMilli(scoreOutOf(fromMilli(maxMilli)).parse(points)),
      });
    if (posted) announce(tx, courseId);
    return { ...key, points: (await standingOf(tx, courseId, userId)).scores[id] ?? null };
  });
}
