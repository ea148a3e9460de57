import type { UserRole } from '@vlm/contract/auth';
import type { Page, PageQuery } from '@vlm/contract/common';
import type { CourseRole } from '@vlm/contract/courses';
import type { MemberCourse } from '@vlm/contract/members';
import { widely } from '../../db/dialect';
import { matchCourses, matchUsers } from '../../db/names';
import { paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { CodeRow, UserRow } from '../../db/tables/core';

export type MemberRow = UserRow & { courseRole: CourseRole | null; mailError: string | null };

export interface MemberFilter {
  q: string;
  role?: UserRole;
  courseId?: string;
  enrolled: boolean;
}

const members = (db: Db, courseId = '') =>
  db
    .selectFrom('users')
    .leftJoin('codes', 'codes.userId', 'users.id')
    .leftJoin('enrolments', (join) =>
      join
        .onRef('enrolments.userId', '=', 'users.id')
        .on(widely(db, 'enrolments.courseId', courseId))
        .on('enrolments.state', '=', 'active'),
    )
    .selectAll('users')
    .select(['enrolments.role as courseRole', 'codes.mailError'])
    .where('users.deletedAt', 'is', null);

export const findMember = (db: Db, id: string): Promise<MemberRow | undefined> =>
  members(db).where('users.id', '=', id).executeTakeFirst();

export const membersByEmail = (db: Db, emails: string[], courseId?: string): Promise<MemberRow[]> =>
  members(db, courseId).where('users.email', 'in', emails).execute();

export async function pageMembers(
  db: Db,
  institutionId: string,
  { q, role, courseId = '', enrolled, ...page }: MemberFilter & PageQuery,
): Promise<Page<MemberRow>> {
  const query = members(db, courseId)
    .where(widely(db, 'users.institutionId', institutionId))
    .where(await matchUsers(db, q))
    .$if(role !== undefined, (all) => all.where('users.role', '=', role!));
  if (!enrolled) return paginate(query, page, ['users.sortName', 'users.id']);
  const inCourse = query.select('enrolments.userId').whereRef('enrolments.userId', '=', 'users.id');
  return paginate(inCourse, page, ['enrolments.sortName', 'enrolments.userId']);
}

export function pageCourses(
  db: Db,
  user: UserRow,
  { q, enrolled, ...page }: Pick<MemberFilter, 'q' | 'enrolled'> & PageQuery,
): Promise<Page<MemberCourse>> {
  const query = db
    .selectFrom('courses')
    .leftJoin('enrolments', (join) =>
      join
        .onRef('enrolments.courseId', '=', 'courses.id')
        .on('enrolments.userId', '=', user.id)
        .on('enrolments.state', '=', 'active'),
    )
    .select(['courses.id', 'courses.name', 'courses.sortName', 'enrolments.role'])
    .where(widely(db, 'courses.institutionId', user.institutionId))
    .where('courses.deletedAt', 'is', null)
    .where(matchCourses(q))
    .$if(enrolled, (all) => all.where('enrolments.userId', '=', user.id));
  return paginate(query, page, ['courses.sortName', 'courses.id']);
}

export type DueMail = Pick<CodeRow, 'hash' | 'mailOrigin'> &
  Pick<UserRow, 'email' | 'displayName' | 'passwordHash'> & { institutionName: string };

export const dueMails = (db: Db, now: number, limit: number): Promise<DueMail[]> =>
  db
    .selectFrom('codes')
    .innerJoin('users', 'users.id', 'codes.userId')
    .innerJoin('institutions', 'institutions.id', 'users.institutionId')
    .select([
      'hash',
      'mailOrigin',
      'email',
      'displayName',
      'passwordHash',
      'institutions.name as institutionName',
    ])
    .where('mailDueAt', '<=', now)
    .where('expiresAt', '>', now)
    // Newest first, so that a password reset does not wait behind a large import.
    .orderBy('mailDueAt', 'desc')
    .limit(limit)
    .execute();

type MailState = Pick<CodeRow, 'mailDueAt' | 'mailError'>;

export async function saveMailState(db: Db, hash: string, state: MailState): Promise<void> {
  await db.updateTable('codes').set(state).where('hash', '=', hash).execute();
}

export async function postponeDueMails(db: Db, now: number, state: MailState): Promise<void> {
  await db.updateTable('codes').set(state).where('mailDueAt', '<=', now).execute();
}
