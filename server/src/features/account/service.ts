import type { User, UserRole } from '@vlm/contract/auth';
import { type Context, transact } from '../../context';
import { holdRow } from '../../db/locks';
import { copySortName, sortNameOf } from '../../db/names';
import type { UserRow } from '../../db/tables/core';
import { conflict, invalid, notFound } from '../../errors';
import type { Caller } from '../access';
import { checkPassword, endSessionsOf, findUser, hashPassword, setPassword, toUser } from '../auth/service';
import { eraseUser as eraseNotes } from '../notes/service';
import { eraseUser as eraseAttempts } from '../quizzes/service';
import * as queries from './queries';

const DELETED_NAME = 'Deleted user';

type Person = Pick<UserRow, 'id' | 'institutionId'>;

/** Refuses to take away the last admin who can sign in, also when two try to remove each other at once. */
async function keepAnAdmin(tx: Context, leaving: Person): Promise<void> {
  await holdRow(tx.db, 'institutions', leaving.institutionId);
  const admins = await queries.someAdmins(tx.db, leaving.institutionId);
  if (admins.length === 1 && admins[0] === leaving.id)
    throw conflict(
      'last_admin',
      'An institution needs an admin. First make another person who has joined an admin.',
    );
}

/** For a caller who has been checked. */
export function changeUser(
  ctx: Context,
  person: Person,
  { role, displayName }: { role?: UserRole; displayName?: string },
): Promise<User> {
  return transact(ctx, async (tx) => {
    if (role && role !== 'admin') await keepAnAdmin(tx, person);
    const changes = { id: person.id, role, displayName, sortName: displayName && sortNameOf(displayName) };
    const row = await queries.updateUser(tx.db, person.id, changes);
    if (!row) throw notFound();
    if (displayName) await copySortName(tx.db, row.id, row.sortName);
    tx.events.publish({ type: 'account', userId: person.id });
    return toUser(row);
  });
}

/** Erases what is personal. The row stays without name or address, as the author of messages and posts. */
export function eraseAccount(ctx: Context, person: Person): Promise<void> {
  return transact(ctx, async (tx) => {
    await keepAnAdmin(tx, person);
    await queries.updateUser(tx.db, person.id, {
      email: null,
      passwordHash: null,
      displayName: DELETED_NAME,
      sortName: sortNameOf(DELETED_NAME),
      role: 'student',
      deletedAt: tx.clock.now(),
    });
    await eraseNotes(tx, person.id);
    await eraseAttempts(tx, person.id);
    await queries.deletePersonalRows(tx.db, person.id);
    await endSessionsOf(tx, person.id);
  });
}

/** Wrong tries count towards the same limit as those at Sign-in. */
async function requirePassword(
  ctx: Context,
  caller: Caller,
  password: string,
  address: string,
): Promise<void> {
  const email = (await findUser(ctx.db, 'id', caller.id))?.email;
  if (!email || !(await checkPassword(ctx, { email, password }, address)))
    throw invalid('That is not your current password.');
}

export async function changePassword(
  ctx: Context,
  caller: Caller,
  { currentPassword, password }: { currentPassword: string; password: string },
  address: string,
): Promise<void> {
  await requirePassword(ctx, caller, currentPassword, address);
  await setPassword(ctx, caller.id, await hashPassword(password), caller.signInId);
}

export async function deleteOwnAccount(
  ctx: Context,
  caller: Caller,
  password: string,
  address: string,
): Promise<void> {
  await requirePassword(ctx, caller, password, address);
  await eraseAccount(ctx, caller);
}
