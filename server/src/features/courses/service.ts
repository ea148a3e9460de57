import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@vlm/contract/common';
import {
  type Course,
  type CourseChanges,
  type CourseFields,
  type CourseRole,
  type CourseSettings,
  courseSettings,
  type Enrolment,
  type ListedCourse,
  namesMatch,
} from '@vlm/contract/courses';
import { limits } from '@vlm/contract/limits';
import { DAY, iso } from '../../adapters/clock';
import { courseFolder } from '../../adapters/storage/storage';
import { type Context, transact } from '../../context';
import { type Flag, flag } from '../../db/columns';
import { holdRow } from '../../db/locks';
import { holdSortNames, sortNameOf } from '../../db/names';
import { mapPage } from '../../db/paging';
import type { CourseRow, EnrolmentRow, UserRow } from '../../db/tables/core';
import { forbidden, invalid, notFound, stillThere } from '../../errors';
import { type Caller, requireAdmin, requireCourse } from '../access';
import { findUser } from '../auth/service';
import { unreadByCourse } from '../notifications/service';
import { discard } from '../trash/service';
import * as queries from './queries';

const settingNames = courseSettings.keyof().options;

function mapSettings<T>(value: (name: keyof CourseSettings) => T): Record<keyof CourseSettings, T> {
  return Object.fromEntries(settingNames.map((name) => [name, value(name)])) as Record<
    keyof CourseSettings,
    T
  >;
}

const toCourse = (row: CourseRow, myRole: CourseRole): Course => ({
  ...row,
  settings: mapSettings((name) => row[name] === 1),
  state: row.deletedAt === null ? 'active' : 'deleted',
  deletedAt: iso(row.deletedAt),
  myRole,
});

/** A course deleted by this time can no longer be restored. */
const purgeTime = ({ clock }: Context): number => clock.now() - limits.restoreDays * DAY;

export async function listCourses(
  ctx: Context,
  caller: Caller,
  { state, ...query }: PageQuery & Pick<Course, 'state'>,
): Promise<Page<ListedCourse>> {
  if (state === 'deleted') requireAdmin(caller);
  const page: Page<CourseRow & { role?: CourseRole }> =
    caller.role === 'admin'
      ? await queries.pageAll(
          ctx.db,
          caller.institutionId,
          query,
          state === 'deleted' ? purgeTime(ctx) : undefined,
        )
      : await queries.pageEnrolled(ctx.db, caller.id, query);
  const unread = await unreadByCourse(ctx, caller);
  const videos = await queries.countReadyVideos(
    ctx.db,
    page.items.map((row) => row.id),
  );
  return mapPage(page, (row) => ({
    ...toCourse(row, row.role ?? 'instructor'),
    unreadCount: unread.get(row.id) ?? 0,
    videoCount: videos.get(row.id) ?? 0,
  }));
}

export async function getCourse(ctx: Context, caller: Caller, id: string): Promise<Course> {
  const { course, role } = await requireCourse(ctx, caller, id);
  return toCourse(course, role);
}

/** Enrols users whom the caller has already checked. At most 4,000 a call. */
export async function enrol(
  ctx: Context,
  grantedBy: Caller,
  courseId: string,
  people: { userId: string; role: CourseRole }[],
): Promise<EnrolmentRow[]> {
  const grant = { courseId, state: 'active', grantedBy: grantedBy.id, grantedAt: ctx.clock.now() } as const;
  if (people.length === 0) return [];
  return transact(ctx, async (tx) => {
    const names = await holdSortNames(
      tx.db,
      people.map(({ userId }) => userId),
    );
    const rows = people
      .filter(({ userId }) => names.has(userId))
      .map(({ userId, role }) => ({ ...grant, userId, role, sortName: names.get(userId)! }));
    if (rows.length > 0) await queries.saveEnrolments(tx.db, rows);
    tx.events.publish({ type: 'access', courseId, userId: rows.length === 1 ? rows[0]?.userId : undefined });
    return rows;
  });
}

export function createCourse(ctx: Context, caller: Caller, fields: CourseFields): Promise<Course> {
  if (caller.role === 'student') throw forbidden('Only instructors and admins can create a course.');
  const course: CourseRow = {
    ...fields,
    ...mapSettings<Flag>(() => 1),
    id: randomUUID(),
    institutionId: caller.institutionId,
    sortName: sortNameOf(fields.name),
    description: fields.description ?? '',
    createdAt: ctx.clock.now(),
    deletedAt: null,
  };
  return transact(ctx, async (tx) => {
    await queries.insertCourse(tx.db, course);
    if (caller.role === 'instructor')
      await enrol(tx, caller, course.id, [{ userId: caller.id, role: 'instructor' }]);
    tx.events.publish({ type: 'access', courseId: course.id });
    return toCourse(course, 'instructor');
  });
}

export async function updateCourse(
  ctx: Context,
  caller: Caller,
  id: string,
  { settings = {}, ...fields }: CourseChanges,
): Promise<Course> {
  const { course, role } = await requireCourse(ctx, caller, id, { teach: true });
  if (Object.keys({ ...fields, ...settings }).length === 0) return toCourse(course, role);
  const row = await queries.updateCourse(ctx.db, id, {
    ...fields,
    ...mapSettings((name) => (settings[name] === undefined ? undefined : flag(settings[name]))),
    sortName: fields.name && sortNameOf(fields.name),
  });
  ctx.events.publish({ type: 'access', courseId: id });
  return toCourse(row, role);
}

export async function deleteCourse(
  ctx: Context,
  caller: Caller,
  id: string,
  typedName: string,
): Promise<void> {
  const { course } = await requireCourse(ctx, caller, id, { teach: true });
  if (!namesMatch(typedName, course.name))
    throw invalid("That is not the channel's name, so nothing was deleted.");
  await queries.updateCourse(ctx.db, id, { deletedAt: ctx.clock.now() });
  ctx.events.publish({ type: 'access', courseId: id });
}

export async function restoreCourse(ctx: Context, caller: Caller, id: string): Promise<Course> {
  requireAdmin(caller);
  const row = await queries.restoreCourse(ctx.db, caller.institutionId, id, purgeTime(ctx));
  if (!row) throw notFound();
  ctx.events.publish({ type: 'access', courseId: id });
  return toCourse(row, 'instructor');
}

async function requireEnrollable(
  ctx: Context,
  caller: Caller,
  courseId: string,
  userId: string,
): Promise<UserRow> {
  await requireCourse(ctx, caller, courseId);
  requireAdmin(caller);
  const user = await findUser(ctx.db, 'id', userId);
  if (user?.institutionId !== caller.institutionId) throw notFound();
  return user;
}

const toEnrolment = (row: EnrolmentRow, user: Pick<UserRow, 'passwordHash'>): Enrolment => ({
  ...row,
  state: row.state === 'active' && user.passwordHash === null ? 'invited' : row.state,
  grantedAt: iso(row.grantedAt),
});

export async function grantEnrolment(
  ctx: Context,
  caller: Caller,
  courseId: string,
  person: { userId: string; role: CourseRole },
): Promise<Enrolment> {
  const user = await requireEnrollable(ctx, caller, courseId, person.userId);
  const [row] = await enrol(ctx, caller, courseId, [person]);
  return toEnrolment(stillThere(row), user);
}

export async function revokeEnrolment(
  ctx: Context,
  caller: Caller,
  courseId: string,
  userId: string,
): Promise<void> {
  await requireEnrollable(ctx, caller, courseId, userId);
  await queries.revokeEnrolment(ctx.db, courseId, userId);
  ctx.events.publish({ type: 'access', courseId, userId });
}

/** Makes other transactions that call this for the same course wait until `tx` ends. */
export const lockCourse = async (tx: Context, id: string): Promise<void> =>
  void (await holdRow(tx.db, 'courses', id));

export const coursesToPurge = (ctx: Context): Promise<string[]> => queries.deletedBy(ctx.db, purgeTime(ctx));

export function purgeCourse(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    if (await queries.purgeCourse(tx.db, id, purgeTime(tx))) await discard(tx, courseFolder(id));
  });
}
