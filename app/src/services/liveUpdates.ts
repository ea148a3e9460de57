import { authRoutes } from '@vlm/contract/auth';
import { courseRoutes } from '@vlm/contract/courses';
import { notificationRoutes } from '@vlm/contract/notifications';
import { createSignal, type Unsubscribe } from '../lib/listeners';
import { courseOf, queryClient, queryGone, refreshRoutes, refreshTopic, refreshWhere } from '../lib/queries';
import { dropCourse } from '../lib/userData';
import { pushChannel } from './push';
import { socket } from './socket';

/** Fires with a course that was deleted, or that the user may no longer see. */
export const courseLost = createSignal<string>();

/** The course list with its badges, and the notifications. */
export const refreshOverview = (): Promise<void> => refreshRoutes(courseRoutes.list, notificationRoutes.list);

export function loseCourse(courseId: string): void {
  courseLost.emit(courseId);
  queryClient.removeQueries({ predicate: (query) => courseOf(query) === courseId });
  dropCourse(courseId);
  void refreshOverview();
}

/** Keeps the query cache in step with what the socket reports. */
export function followChanges(): Unsubscribe {
  const stops = [
    socket.on('changed', ({ courseId, topic, revoked }) => {
      if (revoked) return loseCourse(courseId);
      if (topic !== 'course') return refreshTopic(courseId, topic);
      void refreshWhere((query) => courseOf(query) === courseId);
      void refreshOverview();
    }),
    // A change between a screen's first request and its joining the room would otherwise go unnoticed.
    socket.on('joined', ({ courseId }) => {
      if (socket.isConnected())
        void refreshWhere((query) => courseOf(query) === courseId && query.meta?.topic !== undefined);
    }),
    socket.on('account', () => refreshRoutes(authRoutes.me, courseRoutes.list)),
    pushChannel.onNotification(refreshOverview),
    socket.onConnect(() => refreshWhere(() => true)),
    queryGone.subscribe(([path, params]) => {
      if (path === courseRoutes.get.path) loseCourse((params as { id: string }).id);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
