import { useNavigation } from '@react-navigation/native';
import { fileRoutes } from '@vlm/contract/files';
import { type Notification, notificationRoutes } from '@vlm/contract/notifications';
import { useEffect } from 'react';
import { notificationText } from '../constants/notifications';
import { isGone } from '../lib/errors';
import { showSnack } from '../lib/feedback';
import { call } from '../lib/http';
import { refreshOverview } from '../services/liveUpdates';
import { type PagedQuery, usePagedQuery } from './api';

/** Arrivals and reconnections refresh it, so a screen that opens need not. */
export const useNotifications = (): PagedQuery<typeof notificationRoutes.list> =>
  usePagedQuery(notificationRoutes.list, { staleTime: 60_000 });

export const useUnreadCount = (): number => useNotifications().data?.pages[0]?.unreadCount ?? 0;

/** A failure leaves it unread, which does no harm. */
const markRead = (id: string): Promise<void> =>
  call(notificationRoutes.markRead, { body: { id } }).then(refreshOverview, () => {});

/** Marks as read the notifications of what the user is looking at, however they got there. */
export function useMarkSeen(shows: (notification: Notification) => boolean): void {
  const id = useNotifications().items?.find((one) => !one.read && shows(one))?.id;
  useEffect(() => void (id && markRead(id)), [id]);
}

/** Opens a notification's target. A screen whose subject is gone says so itself. */
export function useOpenNotification(): (notification: Notification) => Promise<void> {
  const navigation = useNavigation();
  return async ({ id, read, courseId, targetType, targetId }) => {
    if (!read) void markRead(id);
    if (targetType === 'video') return navigation.navigate('Player', { videoId: targetId });
    if (targetType === 'thread') return navigation.navigate('Thread', { threadId: targetId });
    if (targetType === 'quiz') return navigation.navigate('Quiz', { quizId: targetId });
    if (targetType === 'gradeItem') return navigation.navigate('CourseHome', { courseId, screen: 'Grades' });
    const gone = await call(fileRoutes.get, { params: { id: targetId } }).then(() => false, isGone);
    if (gone) showSnack(notificationText.gone);
    else navigation.navigate('CourseHome', { courseId, screen: 'Files' });
  };
}
