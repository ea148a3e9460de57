import type { QueryKey } from '@tanstack/react-query';
import { type ChatMessage, chatRoutes } from '@vlm/contract/chat';
import { limits } from '@vlm/contract/limits';
import { type ChatLog, counted, logOf, withChanges, withDeletion, withEarlier } from '../lib/chatLog';
import { call } from '../lib/http';
import { together, type Unsubscribe } from '../lib/listeners';
import { courseOf, keyOf, queryClient, refreshWhere } from '../lib/queries';
import { socket } from './socket';

/** The last messages, which stay on the device for reading offline. */
export const savedKey = (courseId: string): QueryKey => keyOf(chatRoutes.list, { params: { id: courseId } });

/** The log of a chat that is open. */
export const logKey = (courseId: string): QueryKey => [...savedKey(courseId), 'log'];

/** Courses whose log is about to be replaced by a page that may predate what is heard meanwhile. */
const replacing = new Set<string>();

const current = (courseId: string): ChatLog | undefined => queryClient.getQueryData(logKey(courseId));

function update(courseId: string, change: (log: ChatLog) => ChatLog): ChatLog | undefined {
  return queryClient.setQueryData<ChatLog>(logKey(courseId), (log) => log && change(log));
}

const catchUp = (courseId: string): Promise<void> =>
  refreshWhere((query) => query.queryKey.at(-1) === 'log' && courseOf(query) === courseId);

/** The log brought up to date. After a long absence it starts afresh from the latest page. */
export async function fetchLog(courseId: string, signal: AbortSignal): Promise<ChatLog> {
  const params = { id: courseId };
  const known = current(courseId);
  if (known) {
    const query = { since: known.revision, limit: limits.pageSizeMax };
    const { items, revision, nextCursor } = await call(chatRoutes.list, { params, query, signal });
    // A revision that went back means that the server was restored from a backup.
    if (!nextCursor && revision >= known.revision)
      return withChanges(current(courseId) ?? known, items, revision);
  }
  replacing.add(courseId);
  return logOf(await call(chatRoutes.list, { params, signal }).finally(() => replacing.delete(courseId)));
}

export async function fetchEarlier(courseId: string): Promise<void> {
  const cursor = current(courseId)?.earlier;
  if (!cursor) return;
  const page = await call(chatRoutes.list, { params: { id: courseId }, query: { cursor } });
  update(courseId, (log) => (log.earlier === cursor ? withEarlier(log, page) : log));
}

function hear(courseId: string, revision: number, change: (log: ChatLog) => ChatLog): void {
  const log = update(courseId, (before) => counted(change(before), revision));
  if (!log || log.revision < revision || replacing.has(courseId)) void catchUp(courseId);
}

export const hearMessage = (message: ChatMessage): void =>
  hear(message.courseId, message.revision, (log) => withChanges(log, [message]));

/** Keeps an open chat's log in step with the socket. */
export function followChat(courseId: string): Unsubscribe {
  return together(
    socket.on('message', ({ message }) => message.courseId === courseId && hearMessage(message)),
    socket.on('deleted', ({ id, ...frame }) => {
      if (frame.courseId === courseId) hear(courseId, frame.revision, (log) => withDeletion(log, id));
    }),
    socket.on('joined', (frame) => frame.courseId === courseId && catchUp(courseId)),
  );
}
