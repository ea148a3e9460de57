import { z } from 'zod';
import { displayName, user, userRole } from './auth';
import { email, id, pageOf, pageQuery, text } from './common';
import { courseRole } from './courses';
import { limits } from './limits';
import { defineRoutes } from './route';

export const invitation = z.object({ email, displayName, role: userRole });
export type Invitation = z.output<typeof invitation>;

export const member = user.extend({
  /** Whether the person has set a password. */
  joined: z.boolean(),
  /** Their role in the course that the request names, if they are enrolled in it. */
  courseRole: courseRole.nullable(),
  /** Why the mail with their code has not been delivered. */
  mailError: z.string().nullable(),
});
export type Member = z.output<typeof member>;

export const issuedCode = z.object({
  user,
  code: z.string(),
  /** Opens the app with the code filled in. */
  link: z.string(),
  /** Whether the person is also sent a mail. */
  mailed: z.boolean(),
});
export type IssuedCode = z.output<typeof issuedCode>;

export const memberCourse = z.object({ id, name: z.string(), role: courseRole.nullable() });
export type MemberCourse = z.output<typeof memberCourse>;

export const rosterRow = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  email: z.string(),
  displayName: z.string(),
  role: userRole,
  outcome: z.enum(['invite', 'reinvite', 'enrol', 'unchanged', 'duplicate', 'invalid']),
  /** Why a `duplicate` or `invalid` row is left out. */
  problem: z.string().optional(),
  code: z.string().optional(),
  link: z.string().optional(),
});
export type RosterRow = z.output<typeof rosterRow>;

export const rosterReport = z.object({
  items: z.array(rosterRow),
  mailed: z.boolean(),
  /** Something to check before importing. */
  warning: z.string().optional(),
});
export type RosterReport = z.output<typeof rosterReport>;

const search = text('The search', 200, { optional: true }).default('');

const rosterQuery = z.object({
  /** Everyone listed is enrolled in this course. */
  courseId: id.optional(),
  /** Gives new codes to those listed who have not joined yet. */
  reinvite: z.stringbool().default(false),
});
export type RosterQuery = z.output<typeof rosterQuery>;

const roster = {
  method: 'POST',
  query: rosterQuery,
  bytes: true,
  bodyLimit: limits.rosterBytes,
  reply: rosterReport,
} as const;

export const memberRoutes = defineRoutes({
  invite: {
    method: 'POST',
    path: '/invites',
    summary: 'Add a user, in a course if one is given, and get the code with which they set a password',
    body: invitation.extend({ courseId: id.optional() }),
    reply: issuedCode,
  },
  list: {
    method: 'GET',
    path: '/members',
    summary: "The institution's users by name. With `courseId` and `enrolled`, only those in that course",
    query: pageQuery.extend({
      q: search,
      role: userRole.optional(),
      courseId: id.optional(),
      enrolled: z.stringbool().default(false),
    }),
    reply: pageOf(member),
  },
  get: { method: 'GET', path: '/members/:id', summary: 'One user', reply: member },
  update: {
    method: 'PATCH',
    path: '/members/:id',
    summary: "Change a user's role or name",
    body: z.strictObject({ role: userRole.optional(), displayName: displayName.optional() }),
    reply: member,
  },
  remove: { method: 'DELETE', path: '/members/:id', summary: "Delete a user's account" },
  reissue: {
    method: 'POST',
    path: '/members/:id/code',
    summary: 'A new invite or password-reset code, which replaces the last',
    reply: issuedCode,
  },
  courses: {
    method: 'GET',
    path: '/members/:id/courses',
    summary: "The institution's courses, with the user's role in each. With `enrolled`, only the user's own",
    query: pageQuery.extend({ q: search, enrolled: z.stringbool().default(false) }),
    reply: pageOf(memberCourse),
  },
  previewRoster: {
    ...roster,
    path: '/roster/preview',
    summary: 'What importing a CSV roster would do, row by row',
  },
  importRoster: { ...roster, path: '/roster', summary: 'Invite and enrol the people of a CSV roster' },
});
