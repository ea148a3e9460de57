import type { UserRole } from '@vlm/contract/auth';
import type { Page, PageQuery } from '@vlm/contract/common';
import type { CourseRole } from '@vlm/contract/courses';
import type { MemberCourse } from '@vlm/contract/members';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { sortNameOf } from '../../db/columns';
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

const wordsOf = (search: string): string[] => search.split(/[\s,]+/).filter(Boolean);

const contains = (column: string, text: string): RawBuilder<SqlBool> =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

const members = (db: Db, courseId = '') =>
  db
    .selectFrom('users')
    .leftJoin('codes', 'codes.userId', 'users.id')
    .leftJoin('enrolments', (join) =>
      join
        .onRef('enrolments.userId', '=', 'users.id')
        .on('enrolments.courseId', '=', courseId)
        .on('enrolments.state', '=', 'active'),
    )
    .selectAll('users')
    .select(['enrolments.role as courseRole', 'codes.mailError'])
    .where('users.deletedAt', 'is', null);

export const findMember = (db: Db, id: string): Promise<MemberRow | undefined> =>
  members(db).where('users.id', '=', id).executeTakeFirst();

export const membersByEmail = (db: Db, emails: string[], courseId?: string): Promise<MemberRow[]> =>
  members(db, courseId).where('users.email', 'in', emails).execute();

export function pageMembers(
  db: Db,
  institutionId: string,
  { q, role, courseId, enrolled, ...page }: MemberFilter & PageQuery,
): Promise<Page<MemberRow>> {
  let query = members(db, courseId).where('users.institutionId', '=', institutionId);
  if (role) query = query.where('users.role', '=', role);
  if (enrolled) query = query.where('enrolments.role', 'is not', null);
  for (const word of wordsOf(q))
    query = query.where((eb) =>
      eb.or([contains('users.sortName', sortNameOf(word)), contains('users.email', word.toLowerCase())]),
    );
  return paginate(query, page, ['users.sortName', 'users.id']);
}

export function pageCourses(
  db: Db,
  user: UserRow,
  { q, enrolled, ...page }: Pick<MemberFilter, 'q' | 'enrolled'> & PageQuery,
): Promise<Page<MemberCourse>> {
  let query = db
    .selectFrom('courses')
    .leftJoin('enrolments', (join) =>
      join
        .onRef('enrolments.courseId', '=', 'courses.id')
        .on('enrolments.userId', '=', user.id)
        .on('enrolments.state', '=', 'active'),
    )
    .select(['courses.id', 'courses.name', 'courses.sortName', 'enrolments.role'])
    .where('courses.institutionId', '=', user.institutionId)
    .where('courses.deletedAt', 'is', null);
  if (enrolled) query = query.where('enrolments.role', 'is not', null);
  for (const word of wordsOf(q)) query = query.where(contains('courses.sortName', sortNameOf(word)));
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
