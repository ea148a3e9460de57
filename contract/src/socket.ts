import { z } from 'zod';
import { chatDraft, type ChatMessage } from './chat';
import { id } from './common';
import type { Notification } from './notifications';

export const socketPath = '/socket';

/** The close code for a token that is missing, expired or ended: refresh it, then connect again. */
export const closeUnauthorized = 4401;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('join'), courseId: id }),
  z.object({ type: z.literal('leave'), courseId: id }),
  z.object({ type: z.literal('ping') }),
  // Without `courseId` it is for the one room that the socket is in. Without `id`, sending it again says it again.
  chatDraft.extend({ type: z.literal('message'), courseId: id }).partial({ id: true, courseId: true }),
]);
export type ClientFrame = z.output<typeof clientFrame>;

/** The part of a course that changed. `course` covers its fields, its settings and who may see it. */
export type Topic = 'course' | 'videos' | 'board' | 'notes' | 'quizzes' | 'grades' | 'files';

export type ServerFrame =
  | { type: 'joined'; courseId: string }
  | { type: 'pong' }
  | { type: 'message'; message: ChatMessage }
  | { type: 'deleted'; id: string; courseId: string; revision: number }
  | { type: 'notification'; notification: Notification }
  /** Topic `course` reaches every member; the others reach those who joined. `revoked`: drop what you hold of it. */
  | { type: 'changed'; courseId: string; topic: Topic; revoked?: true }
  /** The user's own name or role changed. */
  | { type: 'account' }
  | { type: 'error'; code: string; message: string; id?: string; courseId?: string };
