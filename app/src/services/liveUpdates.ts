import { authRoutes } from '@vlm/contract/auth';
import { courseRoutes } from '@vlm/contract/courses';
import { notificationRoutes } from '@vlm/contract/notifications';
import { isGone } from '../lib/errors';
import { call } from '../lib/http';
import { createSignal, together, type Unsubscribe } from '../lib/listeners';
import { courseOf, queryClient, queryGone, refreshRoutes, refreshTopic, refreshWhere } from '../lib/queries';
import { dropCourse } from '../lib/userData';
import { pushChannel } from './push';
import { socket } from './socket';

/** Fires with a course that was deleted, or that the user may no longer see. */
export const courseLost = createSignal<string>();

/** The course list with its badges, and the notifications. */
export const refreshOverview = (): Promise<void> => refreshRoutes(courseRoutes.list, notificationRoutes.list);

/** Access may have ended while the app was closed. A course on screen is left to its own request. */
export function forgetCoursesBut(listed: { id: string }[]): void {
  const cached = new Set(queryClient.getQueryCache().getAll().map(courseOf));
  for (const { id } of listed) cached.delete(id);
  for (const courseId of cached) {
    if (!courseId || socket.wants(courseId)) continue;
    // The list may be older than a grant, so the server has the last word.
    call(courseRoutes.get, { params: { id: courseId } }).catch(
      (error: unknown) => isGone(error) && loseCourse(courseId),
    );
  }
}

export function loseCourse(courseId: string): void {
  courseLost.emit(courseId);
  queryClient.removeQueries({ predicate: (query) => courseOf(query) === courseId });
  dropCourse(courseId);
  void refreshOverview();
}

/** Keeps the query cache in step with what the socket reports. */
export function followChanges(): Unsubscribe {
  return together(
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
  );
}
