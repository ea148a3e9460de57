import type { UserRole } from '@vlm/contract/auth';
import type { CourseRole, CourseSettings } from '@vlm/contract/courses';
import type { Context } from '../context';
import type { CourseRow } from '../db/tables/core';
import { forbidden, notFound, Refusal } from '../errors';

/** Who is asking, as the database has them now. */
export interface Caller {
  id: string;
  institutionId: string;
  role: UserRole;
  displayName: string;
  signInId: string;
}

const featureNames = {
  chatEnabled: 'Chat',
  boardEnabled: 'The board',
  notesSharingEnabled: 'Sharing notes',
  quizzesEnabled: 'Taking quizzes',
  filesEnabled: 'File sharing',
  translationEnabled: 'Subtitle translation',
} satisfies Partial<Record<keyof CourseSettings, string>>;

export type Feature = keyof typeof featureNames;

/** What an action takes beyond being a member of the course. */
export interface Need {
  teach?: boolean;
  feature?: Feature;
}

export interface Access {
  course: CourseRow;
  role: CourseRole;
  /** An instructor of this course, or an admin of its institution. */
  teaches: boolean;
}

export function requireFeature(course: CourseRow, feature: Feature): void {
  if (course[feature]) return;
  throw new Refusal(403, 'feature_off', `${featureNames[feature]} is switched off in this course.`);
}

/** The one check of enrolment, role and feature toggles. A course that the caller may not see is not found. */
export async function requireCourse(
  { db }: Context,
  caller: Caller,
  courseId: string,
  need: Need = {},
): Promise<Access> {
  const row = await db
    .selectFrom('courses')
    .leftJoin('enrolments', (join) =>
      join
        .onRef('enrolments.courseId', '=', 'courses.id')
        .on('enrolments.userId', '=', caller.id)
        .on('enrolments.state', '=', 'active'),
    )
    .selectAll('courses')
    .select('enrolments.role as enrolledAs')
    .where('courses.id', '=', courseId)
    .where('courses.institutionId', '=', caller.institutionId)
    .where('courses.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!row) throw notFound();
  const { enrolledAs, ...course } = row;
  const role = caller.role === 'admin' ? 'instructor' : enrolledAs;
  if (!role) throw notFound();
  const teaches = role === 'instructor';
  if (need.teach && !teaches) throw forbidden("Only the course's instructors can do that.");
  if (need.feature) requireFeature(course, need.feature);
  return { course, role, teaches };
}

/** `requireCourse` for something inside a course, given the result of looking it up. */
export async function requireInCourse<Row extends { courseId: string }>(
  ctx: Context,
  caller: Caller,
  row: Row | undefined,
  need?: Need,
): Promise<Access & { row: Row }> {
  if (!row) throw notFound();
  return { ...(await requireCourse(ctx, caller, row.courseId, need)), row };
}

export function requireAdmin(caller: Caller): void {
  if (caller.role !== 'admin') throw forbidden("Only your institution's admins can do that.");
}

/** The ids of everyone whom `requireCourse` lets in, or would if the course were not deleted. */
export async function membersOf({ db }: Context, courseId: string): Promise<string[]> {
  const enrolled = db
    .selectFrom('enrolments')
    .select('userId as id')
    .where('courseId', '=', courseId)
    .where('state', '=', 'active');
  const admins = db
    .selectFrom('courses')
    .innerJoin('users', 'users.institutionId', 'courses.institutionId')
    .select('users.id')
    .where('courses.id', '=', courseId)
    .where('users.role', '=', 'admin');
  return (await enrolled.union(admins).execute()).map((row) => row.id);
}

/** False once the course is deleted. */
export async function isActive({ db }: Context, courseId: string): Promise<boolean> {
  const row = await db
    .selectFrom('courses')
    .select('deletedAt')
    .where('id', '=', courseId)
    .executeTakeFirst();
  return row?.deletedAt === null;
}
