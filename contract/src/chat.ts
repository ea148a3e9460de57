import { z } from 'zod';
import { id, pageOf, pageQuery, text, timestamp } from './common';
import { limits } from './limits';
import { defineRoutes } from './route';

export const chatDraft = z.object({ id, text: text('A message', limits.chatText) });
export type ChatDraft = z.output<typeof chatDraft>;

/** Each sending and each deletion takes the next number of its course's chat, from 1 and with none left out. */
export const chatMessage = z.object({
  id,
  courseId: id,
  authorId: id,
  authorName: z.string(),
  /** Empty once deleted. */
  text: z.string(),
  sentAt: timestamp,
  deleted: z.boolean(),
  /** The number of its sending, which orders the chat. */
  position: z.int(),
  /** The number of its deletion, or else of its sending. */
  revision: z.int(),
});
export type ChatMessage = z.output<typeof chatMessage>;

export const chatQuery = pageQuery.extend({
  after: id.optional(),
  since: z.coerce.number().int().min(0).optional(),
});
export type ChatQuery = z.output<typeof chatQuery>;

/** Ask `since` this `revision` for whatever happens next. */
export const chatPage = pageOf(chatMessage).extend({ revision: z.int() });
export type ChatPage = z.output<typeof chatPage>;

export const chatRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/courses/:id/messages',
    summary:
      'The latest messages, oldest first; `cursor` goes back in time. With `after` (a message) or `since` (a revision): all that were sent or deleted later, and `cursor` goes forward',
    query: chatQuery,
    reply: chatPage,
  },
  send: {
    method: 'POST',
    path: '/courses/:id/messages',
    summary: "Send a message, as the socket's `message` frame does",
    body: chatDraft,
    reply: chatMessage,
  },
  remove: { method: 'DELETE', path: '/messages/:id', summary: "Delete anyone's message, as an instructor" },
});
