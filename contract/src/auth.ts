import { z } from 'zod';
import { email, id, text } from './common';
import { limits } from './limits';
import { defineRoutes } from './route';

export const userRole = z.enum(['student', 'instructor', 'admin'], 'Choose student, instructor or admin.');
export type UserRole = z.output<typeof userRole>;

export const user = z.object({
  id,
  institutionId: id,
  email: z.string(),
  displayName: z.string(),
  role: userRole,
});
export type User = z.output<typeof user>;

export const session = z.object({ accessToken: z.string(), refreshToken: z.string(), user });
export type Session = z.output<typeof session>;

/** The claims of an access token. `sid` names the sign-in, and `exp` is in seconds. */
export interface AccessClaims {
  sub: string;
  sid: string;
  role: UserRole;
  exp: number;
}

export const displayName = text('Name', limits.personName);

export const newPassword = z
  .string('Password is required.')
  .min(limits.passwordMin, `Use at least ${limits.passwordMin} characters.`)
  .max(limits.passwordMax, `Use at most ${limits.passwordMax} characters.`);

export const typedPassword = z
  .string('Password is required.')
  .min(1, 'Password is required.')
  .max(limits.passwordMax, 'That password is too long.');

const code = text('Code', 100);
const refreshBody = z.object({ refreshToken: text('Refresh token', 500) });

export const authRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the server is ready',
    open: true,
    reply: z.object({ status: z.literal('ok') }),
  },
  setup: {
    method: 'POST',
    path: '/setup',
    summary: 'Create the institution and its first admin, with the code that an empty server prints',
    open: true,
    body: z.object({
      code,
      institutionName: text('Institution name', limits.title),
      email,
      displayName,
      password: newPassword,
    }),
    reply: session,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    open: true,
    body: z.object({ email, password: typedPassword }),
    reply: session,
  },
  redeem: {
    method: 'POST',
    path: '/auth/invite/redeem',
    summary: 'Set a password with an invite or reset code, and sign in',
    open: true,
    body: z.object({ code, password: newPassword }),
    reply: session,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    open: true,
    body: refreshBody,
    reply: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the sign-in that a refresh token belongs to',
    open: true,
    body: refreshBody,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    reply: user.extend({ institutionName: z.string() }),
  },
});
