import type { Notification } from '@vlm/contract/notifications';

export const notificationText = {
  title: 'Notifications',
  bell: (unread: number): string => (unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'),
  markAll: 'Mark all read',
  unread: 'New',
  dismiss: 'Dismiss notification',
  empty: 'No notifications',
  emptyHint: 'New videos, announcements, quizzes and grades appear here.',
  gone: 'That is no longer available.',
  kind({ type, targetType }: Notification): string {
    if (type === 'grade') return targetType === 'quiz' ? 'Quiz results' : 'Grade posted';
    if (type === 'media') return targetType === 'file' ? 'New file' : 'New video';
    return type === 'quiz' ? 'New quiz' : 'Announcement';
  },
} as const;
