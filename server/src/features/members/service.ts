import type { UserRole } from '@vlm/contract/auth';
import { email, type Page, type PageQuery } from '@vlm/contract/common';
import type { Invitation, IssuedCode, Member, MemberCourse } from '@vlm/contract/members';
import { type Context, transact } from '../../context';
import { mapPage } from '../../db/paging';
import type { UserRow } from '../../db/tables/core';
import { invalid, notFound } from '../../errors';
import { type Caller, requireAdmin, requireCourse } from '../access';
import { changeUser, eraseAccount } from '../account/service';
import { addUser, findUser, issueCodes, toUser } from '../auth/service';
import { enrol } from '../courses/service';
import { linkOf, sendCodes } from './invitations';
import * as queries from './queries';

const toMember = (row: queries.MemberRow): Member => ({
  ...toUser(row),
  joined: row.passwordHash !== null,
  courseRole: row.courseRole,
  mailError: row.mailError,
});

async function requireMember(ctx: Context, caller: Caller, id: string): Promise<queries.MemberRow> {
  requireAdmin(caller);
  const row = await queries.findMember(ctx.db, id);
  if (row?.institutionId !== caller.institutionId) throw notFound();
  return row;
}

async function issue(ctx: Context, user: UserRow, origin: string): Promise<IssuedCode> {
  const [sent] = await sendCodes(ctx, [user.id], origin);
  return { ...sent!, user: toUser(user), mailed: ctx.mailer.enabled };
}

export async function invite(
  ctx: Context,
  caller: Caller,
  { courseId, ...person }: Invitation & { courseId?: string },
  origin: string,
): Promise<IssuedCode> {
  requireAdmin(caller);
  if (courseId) await requireCourse(ctx, caller, courseId);
  return transact(ctx, async (tx) => {
    const user = await addUser(tx, caller.institutionId, person);
    const role = person.role === 'student' ? 'student' : 'instructor';
    if (courseId) await enrol(tx, caller, courseId, [{ userId: user.id, role }]);
    return issue(tx, user, origin);
  });
}

export async function listMembers(
  ctx: Context,
  caller: Caller,
  query: queries.MemberFilter & PageQuery,
): Promise<Page<Member>> {
  requireAdmin(caller);
  if (query.courseId) await requireCourse(ctx, caller, query.courseId);
  return mapPage(await queries.pageMembers(ctx.db, caller.institutionId, query), toMember);
}

export const getMember = async (ctx: Context, caller: Caller, id: string): Promise<Member> =>
  toMember(await requireMember(ctx, caller, id));

export async function updateMember(
  ctx: Context,
  caller: Caller,
  id: string,
  changes: { role?: UserRole; displayName?: string },
): Promise<Member> {
  const row = await requireMember(ctx, caller, id);
  return { ...toMember(row), ...(await changeUser(ctx, row, changes)) };
}

export const removeMember = async (ctx: Context, caller: Caller, id: string): Promise<void> =>
  eraseAccount(ctx, await requireMember(ctx, caller, id));

export const reissueCode = async (
  ctx: Context,
  caller: Caller,
  id: string,
  origin: string,
): Promise<IssuedCode> => issue(ctx, await requireMember(ctx, caller, id), origin);

export const listMemberCourses = async (
  ctx: Context,
  caller: Caller,
  id: string,
  query: { q: string; enrolled: boolean } & PageQuery,
): Promise<Page<MemberCourse>> => queries.pageCourses(ctx.db, await requireMember(ctx, caller, id), query);

/** For the operator's command line: a code with which a locked-out user chooses a new password. */
export async function resetAccess(
  ctx: Context,
  address: string,
  origin: string,
): Promise<{ code: string; link: string }> {
  const user = await findUser(ctx.db, 'email', email.safeParse(address).data ?? '');
  if (!user) throw invalid(`No account has the address ${address}.`);
  const [code] = await issueCodes(ctx, [user.id]);
  return { code: code!, link: linkOf(origin, code!) };
}
