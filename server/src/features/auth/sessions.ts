import { createSecretKey, randomUUID } from 'node:crypto';
import type { AccessClaims, Session } from '@vlm/contract/auth';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { DAY, SECOND } from '../../adapters/clock';
import { type Context, perServer } from '../../context';
import type { Tables } from '../../db/tables';
import type { UserRow } from '../../db/tables/core';
import { unauthorized } from '../../errors';
import type { Caller } from '../access';
import { readSigned, sign } from '../signing';
import * as queries from './queries';

/** A sign-in ends when it has not been used for this long. */
const IDLE_MS = 90 * DAY;

const keyOf = perServer(({ secret }) => createSecretKey(secret));

/** Tokens whose signature is already checked. Expiry and the sign-in itself are checked on every request. */
const verifiedOf = perServer(() => new LRUCache<string, AccessClaims>({ max: 20_000 }));

async function sessionOf(ctx: Context, signIn: Tables['signIns'], user: UserRow): Promise<Session> {
  const exp = Math.ceil(ctx.clock.now() / SECOND) + ctx.config.ACCESS_TOKEN_SECONDS;
  const claims: AccessClaims = { sub: user.id, sid: signIn.id, role: user.role, exp };
  return {
    accessToken: await new SignJWT({ ...claims }).setProtectedHeader({ alg: 'HS256' }).sign(keyOf(ctx)),
    refreshToken: sign(ctx, 'refresh', [signIn.id, signIn.generation]),
    user: queries.toUser(user),
  };
}

export async function openSession(ctx: Context, user: UserRow): Promise<Session> {
  const signIn = { id: randomUUID(), userId: user.id, generation: 0, expiresAt: ctx.clock.now() + IDLE_MS };
  await queries.insertSignIn(ctx.db, signIn);
  return sessionOf(ctx, signIn, user);
}

/** A token works until its successor has been used, and always gives that same successor: a lost reply costs nothing. */
export async function refreshSession(ctx: Context, refreshToken: string): Promise<Session> {
  const [id, generation] = readSigned(ctx, 'refresh', refreshToken) ?? [];
  const now = ctx.clock.now();
  const signIn =
    id && (await queries.advanceSignIn(ctx.db, id, Number(generation), { now, expiresAt: now + IDLE_MS }));
  const user = signIn && (await queries.findUser(ctx.db, 'id', signIn.userId));
  if (!signIn || !user) throw unauthorized();
  return sessionOf(ctx, signIn, user);
}

export async function endSession(ctx: Context, refreshToken: string): Promise<void> {
  const [id] = readSigned(ctx, 'refresh', refreshToken) ?? [];
  const ended = id && (await queries.deleteSignIn(ctx.db, id));
  if (ended) ctx.events.publish({ type: 'account', userId: ended.userId });
}

export async function endSessionsOf(ctx: Context, userId: string, exceptSignInId?: string): Promise<void> {
  await queries.deleteSignInsOf(ctx.db, userId, exceptSignInId);
  ctx.events.publish({ type: 'account', userId });
}

/** The user behind a sign-in, for as long as it lasts. */
export async function callerOf(ctx: Context, signInId: string): Promise<Caller> {
  const caller = await queries.findCaller(ctx.db, signInId);
  if (!caller) throw unauthorized();
  return caller;
}

async function verify(ctx: Context, accessToken: string): Promise<AccessClaims> {
  const options = { algorithms: ['HS256'], currentDate: new Date(ctx.clock.now()) };
  const { payload } = await jwtVerify<AccessClaims>(accessToken, keyOf(ctx), options).catch(() => {
    throw unauthorized();
  });
  verifiedOf(ctx).set(accessToken, payload);
  return payload;
}

export async function authenticate(ctx: Context, accessToken: string | undefined): Promise<Caller> {
  if (!accessToken) throw unauthorized('Please sign in.');
  const claims = verifiedOf(ctx).get(accessToken) ?? (await verify(ctx, accessToken));
  if (claims.exp * SECOND <= ctx.clock.now()) throw unauthorized();
  return callerOf(ctx, claims.sid);
}
