import { z } from 'zod';
import { id, pageOf, pageQuery, text, timestamp } from './common';
import { limits } from './limits';
import { defineRoutes } from './route';

const post = z.object({ id, authorId: id, authorName: z.string(), body: z.string(), createdAt: timestamp });

export const thread = post.extend({
  courseId: id,
  title: z.string(),
  pinned: z.boolean(),
  isAnnouncement: z.boolean(),
  replyCount: z.int(),
});
export type Thread = z.output<typeof thread>;

export const reply = post.extend({ threadId: id });
export type Reply = z.output<typeof reply>;

/** Only instructors set these. */
export const threadMarks = thread.pick({ pinned: true, isAnnouncement: true }).partial();
export type ThreadMarks = z.output<typeof threadMarks>;

export const threadDraft = threadMarks.extend({
  id,
  title: text('Title', limits.title),
  body: text('Body', limits.postBody),
});
export type ThreadDraft = z.output<typeof threadDraft>;

export const replyDraft = z.object({ id, body: text('A reply', limits.postBody) });
export type ReplyDraft = z.output<typeof replyDraft>;

export const boardRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/courses/:id/threads',
    summary: "A course's threads: pinned ones first, then the newest",
    query: pageQuery,
    reply: pageOf(thread),
  },
  announcements: {
    method: 'GET',
    path: '/courses/:id/announcements',
    summary: "A course's announcements, the latest first, even when its board is off",
    query: pageQuery,
    reply: pageOf(thread),
  },
  create: {
    method: 'POST',
    path: '/courses/:id/threads',
    summary: 'Start a thread, or post an announcement',
    body: threadDraft,
    reply: thread,
  },
  get: { method: 'GET', path: '/threads/:id', summary: 'One thread', reply: thread },
  mark: {
    method: 'PATCH',
    path: '/threads/:id',
    summary: 'Pin a thread or make it an announcement, or undo either',
    body: threadMarks,
    reply: thread,
  },
  remove: { method: 'DELETE', path: '/threads/:id', summary: 'Remove a thread with its replies' },
  replies: {
    method: 'GET',
    path: '/threads/:id/replies',
    summary: "A thread's replies, oldest first",
    query: pageQuery,
    reply: pageOf(reply),
  },
  reply: {
    method: 'POST',
    path: '/threads/:id/replies',
    summary: 'Reply to a thread',
    body: replyDraft,
    reply,
  },
  removeReply: { method: 'DELETE', path: '/replies/:id', summary: 'Remove a reply' },
});
