import { z } from 'zod';
import { id, languageTag, pageOf, pageQuery, text, timestamp } from './common';
import { limits } from './limits';
import { defineRoutes } from './route';

export const category = z.enum(
  ['math', 'science', 'humanities', 'languages', 'business', 'arts', 'technology', 'other'],
  'Choose a category.',
);
export type Category = z.output<typeof category>;

export const courseRole = z.enum(['student', 'instructor'], 'Choose student or instructor.');
export type CourseRole = z.output<typeof courseRole>;

export const courseSettings = z.object({
  allowStudentBoardPosts: z.boolean(),
  chatEnabled: z.boolean(),
  boardEnabled: z.boolean(),
  notesSharingEnabled: z.boolean(),
  quizzesEnabled: z.boolean(),
  filesEnabled: z.boolean(),
  translationEnabled: z.boolean(),
});
export type CourseSettings = z.output<typeof courseSettings>;

export const course = z.object({
  id,
  institutionId: id,
  name: z.string(),
  description: z.string(),
  language: z.string(),
  category,
  settings: courseSettings,
  state: z.enum(['active', 'deleted']),
  deletedAt: timestamp.nullable(),
  /** What the caller may do here. An admin acts as an instructor in every course. */
  myRole: courseRole,
});
export type Course = z.output<typeof course>;

export const listedCourse = course.extend({ unreadCount: z.int(), videoCount: z.int() });
export type ListedCourse = z.output<typeof listedCourse>;

export const courseFields = z.object({
  name: text('Name', limits.courseName),
  description: text('Description', limits.courseDescription, { optional: true }).optional(),
  language: languageTag,
  category,
});
export type CourseFields = z.output<typeof courseFields>;

export const courseChanges = courseFields.extend({ settings: courseSettings.partial().strict() }).partial();
export type CourseChanges = z.output<typeof courseChanges>;

export const enrolment = z.object({
  userId: id,
  courseId: id,
  role: courseRole,
  /** `invited` until the person first sets a password. */
  state: z.enum(['invited', 'active', 'revoked']),
  grantedBy: id,
  grantedAt: timestamp,
});
export type Enrolment = z.output<typeof enrolment>;

export const courseRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/courses',
    summary: "The caller's courses by name. An admin gets all, or with `state=deleted` the restorable ones",
    query: pageQuery.extend({ state: course.shape.state.default('active') }),
    reply: pageOf(listedCourse),
  },
  create: { method: 'POST', path: '/courses', summary: 'Create a course', body: courseFields, reply: course },
  get: { method: 'GET', path: '/courses/:id', summary: 'One course', reply: course },
  update: {
    method: 'PATCH',
    path: '/courses/:id',
    summary: 'Change any part of a course, or of its settings',
    body: courseChanges,
    reply: course,
  },
  remove: {
    method: 'DELETE',
    path: '/courses/:id',
    summary: `Hide a course now and purge it after ${limits.restoreDays} days`,
    query: z.object({ confirm: z.string("Type the channel's name to confirm.") }),
  },
  restore: { method: 'POST', path: '/courses/:id/restore', summary: 'Undo a deletion', reply: course },
  grant: {
    method: 'PUT',
    path: '/courses/:id/enrolments/:userId',
    summary: 'Enrol a user, or change their role in the course',
    body: z.object({ role: courseRole }),
    reply: enrolment,
  },
  revoke: { method: 'DELETE', path: '/courses/:id/enrolments/:userId', summary: 'Revoke an enrolment' },
});

/** Whether `typed` confirms a deletion. Keyboards differ in their quotes, dashes and composed letters. */
export function namesMatch(typed: string, name: string): boolean {
  const plain = (value: string): string =>
    value
      .normalize('NFKC')
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/[–—]/g, '-')
      .replace(/\s+/g, ' ')
      .trim();
  return plain(typed) === plain(name);
}
