import { boardRoutes, type Reply, type Thread } from '@vlm/contract/board';
import type { Course } from '@vlm/contract/courses';
import type { QueryState } from '../components/ui';
import { useSession } from '../contexts/session';
import type { Queued } from '../services/outbox/writes';
import { usePagedQuery, useRouteQuery } from './api';
import { orListed } from './listed';
import { joined, notIn, type Shown, useQueued } from './outbox';

const topic = 'board';

interface Listing<Item> {
  query: QueryState;
  items: Shown<Item>[] | undefined;
}

export const mayPost = (course: Course | undefined): boolean =>
  !!course?.settings.boardEnabled &&
  (course.myRole === 'instructor' || course.settings.allowStudentBoardPosts);

function useAuthorship(): (write: Queued) => Shown<Pick<Reply, 'authorId' | 'authorName' | 'createdAt'>> {
  const { user } = useSession();
  return (write) => ({
    authorId: user.id,
    authorName: user.displayName,
    createdAt: new Date(write.queuedAt).toISOString(),
    queued: write,
  });
}

/** A course's board or its announcements, with the user's unsent ones on top. */
export function useThreads(courseId: string, list: 'list' | 'announcements'): Listing<Thread> {
  const authorship = useAuthorship();
  const query = usePagedQuery(boardRoutes[list], { params: { id: courseId }, topic });
  const unsent = useQueued('thread', courseId)
    .filter((write) => list === 'list' || write.isAnnouncement)
    .map((write) => ({
      pinned: false,
      isAnnouncement: false,
      replyCount: 0,
      ...write,
      ...authorship(write),
    }));
  return { query, items: joined<Shown<Thread>>(notIn<Thread>(query.items, unsent).reverse(), query.items) };
}

export function useThread(id: string): QueryState & { data: Thread | undefined } {
  const query = useRouteQuery(boardRoutes.get, { params: { id }, topic });
  return { ...query, data: orListed(query, id, boardRoutes.list, boardRoutes.announcements) };
}

export function useReplies({ id, courseId }: Thread): Listing<Reply> {
  const authorship = useAuthorship();
  const query = usePagedQuery(boardRoutes.replies, { params: { id }, courseId, topic });
  const unsent = useQueued('reply', courseId)
    .filter((write) => write.threadId === id)
    .map((write) => ({ ...write, ...authorship(write) }));
  return { query, items: joined<Shown<Reply>>(query.items, notIn<Reply>(query.items, unsent)) };
}
