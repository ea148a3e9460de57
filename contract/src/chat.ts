import { z } from 'zod';
import { id, text, timestamp } from './common';
import { limits } from './limits';

export const chatDraft = z.object({ id, text: text('A message', limits.chatText) });

export const chatMessage = z.object({
  id,
  courseId: id,
  authorId: id,
  authorName: z.string(),
  text: z.string(),
  sentAt: timestamp,
  deleted: z.boolean(),
});
export type ChatMessage = z.output<typeof chatMessage>;
