import { z } from 'zod';
import { id, pageOf, pageQuery, text, timestamp } from './common';
import { limits } from './limits';
import { defineRoutes } from './route';

const LONGEST_VIDEO_SEC = 1000 * 3600;

export const noteVisibility = z.enum(['private', 'course'], 'Choose private or course.');

const bodyRules = text('A note', limits.noteBody, { optional: true });

/** Not trimmed, since indentation means something in Markdown. */
const noteBody = z.string('A note needs a body, which may be empty.').check(({ value, issues }) => {
  const [problem] = bodyRules.safeParse(value.replace(/\s/g, '.')).error?.issues ?? [];
  if (problem) issues.push({ code: 'custom', message: problem.message, input: value });
});

export const noteFields = z.object({
  title: text('Title', limits.title),
  body: noteBody,
  videoId: id.nullable().default(null),
  atSec: z
    .int('The time is a whole number of seconds.')
    .min(0, 'The time cannot be negative.')
    .max(LONGEST_VIDEO_SEC, 'That time is past the end of the video.')
    .nullable()
    .default(null),
  visibility: noteVisibility.default('private'),
});
export type NoteFields = z.output<typeof noteFields>;

const version = z.string().regex(/^[\w-]{1,64}$/, 'That is not a valid version.');

export const noteEdit = noteFields.extend({
  courseId: id,
  /** Of the note that this edit started from. Without a base, the edit replaces whatever is there. */
  baseUpdatedAt: timestamp.nullish(),
  /** A client-made name for this edit. Sending it again changes nothing. */
  version: version.optional(),
  /** Does the job of `baseUpdatedAt`, and can also name an edit that was still unsent. */
  baseVersion: version.optional(),
});
export type NoteEdit = z.output<typeof noteEdit>;

export const note = z.object({
  id,
  courseId: id,
  ownerId: id,
  ownerName: z.string(),
  title: z.string(),
  body: z.string(),
  /** These three are null once the video is deleted. */
  videoId: id.nullable(),
  videoTitle: z.string().nullable(),
  atSec: z.int().nullable(),
  visibility: noteVisibility,
  version,
  updatedAt: timestamp,
});
export type Note = z.output<typeof note>;

export const noteScope = z.enum(['mine', 'shared'], 'The scope is mine or shared.');
export type NoteScope = z.output<typeof noteScope>;

export const noteRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/courses/:id/notes',
    summary: "The caller's notes, or those that others shared, the last changed first",
    query: pageQuery.extend({ scope: noteScope.default('mine') }),
    reply: pageOf(note),
  },
  get: { method: 'GET', path: '/notes/:id', summary: 'One note', reply: note },
  save: {
    method: 'PUT',
    path: '/notes/:id',
    summary:
      'Create or edit a note. If it changed since the base, the edit is saved as a private copy, and the reply has another id',
    body: noteEdit,
    reply: note,
  },
  remove: { method: 'DELETE', path: '/notes/:id', summary: 'Delete a note' },
});
