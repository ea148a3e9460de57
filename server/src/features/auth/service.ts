import { createHash, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { Session, User } from '@vlm/contract/auth';
import type { Invitation } from '@vlm/contract/members';
import { MINUTE } from '../../adapters/clock';
import { type Context, perServer, transact } from '../../context';
import { holdRow } from '../../db/locks';
import { sortNameOf } from '../../db/names';
import type { UserRow } from '../../db/tables/core';
import { conflict, forbidden, invalid, notFound, Refusal, unauthorized } from '../../errors';
import type { Caller } from '../access';
import { sameText, sign } from '../signing';
import { hashCode } from './codes';
import * as queries from './queries';
import { callerOf, endSessionsOf, openSession } from './sessions';

export { addMailedCode, CODE_DAYS, issueCodes } from './codes';
export { findUser, toUser } from './queries';
export { authenticate, callerOf, endSession, endSessionsOf, openSession, refreshSession } from './sessions';

const MOST_TRIES = 10;
const TRY_WINDOW_MS = 15 * MINUTE;

// Keyboards differ in how they compose accented letters.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Stands in for a missing account's hash, so that a refusal takes as long whether or not the address exists. */
const decoyHashOf = perServer(() => hashPassword(randomUUID()));

/** Adds those whose address is new, without a password, and returns them. At most 2,000 people a call. */
export async function addUsers(
  ctx: Context,
  institutionId: string,
  people: Invitation[],
): Promise<UserRow[]> {
  const blank = { institutionId, passwordHash: null, createdAt: ctx.clock.now(), deletedAt: null };
  const rows = people.map(({ email, displayName, role }) => ({
    ...blank,
    id: randomUUID(),
    email,
    displayName,
    sortName: sortNameOf(displayName),
    role,
  }));
  return rows.length > 0 ? queries.insertUsers(ctx.db, rows) : [];
}

export async function addUser(ctx: Context, institutionId: string, person: Invitation): Promise<UserRow> {
  const [user] = await addUsers(ctx, institutionId, [person]);
  if (!user) throw conflict('email_taken', `${person.email} already has an account.`);
  return user;
}

export async function addInstitution(ctx: Context, name: string): Promise<string> {
  const id = randomUUID();
  await queries.insertInstitution(ctx.db, { id, name, createdAt: ctx.clock.now() });
  return id;
}

/** Sets the password, and ends the user's code and their sign-ins, all but `keepSignInId`, which must still last. */
export function setPassword(
  ctx: Context,
  userId: string,
  passwordHash: string,
  keepSignInId?: string,
): Promise<UserRow> {
  return transact(ctx, async (tx) => {
    await queries.takeCode(tx.db, 'userId', userId);
    // Saved first: this waits for a sign-in that holds the user, which is then among those that end.
    const user = await queries.savePassword(tx.db, userId, passwordHash);
    if (keepSignInId) await callerOf(tx, keepSignInId);
    await endSessionsOf(tx, userId, keepSignInId);
    return user;
  });
}

/** The code for the setup link, until it has been used. */
export async function setupCode(ctx: Context): Promise<string | undefined> {
  return (await queries.isSetUp(ctx.db)) ? undefined : sign(ctx, 'setup', []).slice(1);
}

interface Setup {
  code: string;
  institutionName: string;
  email: string;
  displayName: string;
  password: string;
}

export async function setUp(
  ctx: Context,
  { code, institutionName, password, ...admin }: Setup,
): Promise<Session> {
  const used = conflict('already_set_up', 'This server is already set up. Sign in instead.');
  const expected = await setupCode(ctx);
  if (!expected) throw used;
  if (!sameText(code, expected))
    throw forbidden('That setup link is wrong. Open the one that the server printed.');
  const passwordHash = await hashPassword(password);
  return transact(ctx, async (tx) => {
    if (!(await queries.claimSetup(tx.db))) throw used;
    const user = await addUser(tx, await addInstitution(tx, institutionName), { ...admin, role: 'admin' });
    return openSession(tx, await setPassword(tx, user.id, passwordHash));
  });
}

/**
 * The user with this e-mail address and password. Tries are counted for each pair of account and network address:
 * a campus behind one address is not locked out, and nobody can lock another person out from elsewhere.
 */
export async function checkPassword(
  ctx: Context,
  { email, password }: { email: string; password: string },
  address: string,
): Promise<UserRow | undefined> {
  const key = createHash('sha256').update(`${email} ${address}`).digest('base64url');
  const now = ctx.clock.now();
  const { tries, expiresAt } = await queries.countTry(ctx.db, key, now, now + TRY_WINDOW_MS);
  if (tries > MOST_TRIES) {
    const minutes = Math.ceil((expiresAt - now) / MINUTE);
    throw new Refusal(429, 'too_many_tries', `Too many wrong passwords. Try again in ${minutes} min.`);
  }
  const user = await queries.findUser(ctx.db, 'email', email);
  if (!(await verify(user?.passwordHash ?? (await decoyHashOf(ctx)), password.normalize('NFKC'))))
    return undefined;
  await queries.clearTries(ctx.db, key);
  return user;
}

export async function signIn(
  ctx: Context,
  credentials: { email: string; password: string },
  address: string,
): Promise<Session> {
  const wrong = unauthorized('That e-mail address and password do not match.');
  const checked = await checkPassword(ctx, credentials, address);
  if (!checked) throw wrong;
  return transact(ctx, async (tx) => {
    // The check is slow enough for a reset or a deletion to pass it.
    const user = await holdRow(tx.db, 'users', checked.id, 'shared');
    if (user?.passwordHash !== checked.passwordHash) throw wrong;
    return openSession(tx, user);
  });
}

export async function redeemCode(
  ctx: Context,
  { code, password }: { code: string; password: string },
): Promise<Session> {
  const wrong = invalid('That code is wrong, used or out of date. Ask your admin for a new one.');
  const found = await queries.findCode(ctx.db, hashCode(code), ctx.clock.now());
  if (!found) throw wrong;
  const passwordHash = await hashPassword(password);
  return transact(ctx, async (tx) => {
    const taken = await queries.takeCode(tx.db, 'hash', found.hash);
    if (!taken) throw wrong;
    return openSession(tx, await setPassword(tx, taken.userId, passwordHash));
  });
}

export async function describeCaller(
  { db }: Context,
  caller: Caller,
): Promise<User & { institutionName: string }> {
  const user = await queries.findUser(db, 'id', caller.id);
  if (!user) throw notFound();
  const { name } = await queries.findInstitution(db, user.institutionId);
  return { ...queries.toUser(user), institutionName: name };
}

export async function checkHealth({ db }: Context): Promise<{ status: 'ok' }> {
  await queries.isSetUp(db);
  return { status: 'ok' };
}

export const hasExpired = ({ db, clock }: Context): Promise<boolean> => queries.hasExpired(db, clock.now());
export const forgetExpired = ({ db, clock }: Context): Promise<void> =>
  queries.deleteExpired(db, clock.now());
