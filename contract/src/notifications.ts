import { z } from 'zod';
import { id, pageOf, pageQuery, timestamp } from './common';
import { defineRoutes } from './route';

export const notification = z.object({
  id,
  userId: id,
  courseId: id,
  courseName: z.string(),
  type: z.enum(['announcement', 'media', 'grade', 'quiz']),
  targetType: z.enum(['thread', 'video', 'file', 'gradeItem', 'quiz']),
  targetId: id,
  /** The target's title. */
  title: z.string(),
  read: z.boolean(),
  createdAt: timestamp,
});
export type Notification = z.output<typeof notification>;

export const notificationRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/notifications',
    summary: "The caller's notifications, newest first",
    query: pageQuery,
    reply: pageOf(notification).extend({ unreadCount: z.int() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark as read one notification, those of one course or target, or with an empty body all',
    body: z.strictObject({ id: id.optional(), courseId: id.optional(), targetId: id.optional() }),
  },
});
