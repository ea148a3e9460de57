import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { boardRoutes } from '@vlm/contract/board';
import { type ChatMessage, chatRoutes } from '@vlm/contract/chat';
import type { Page } from '@vlm/contract/common';
import { noteRoutes } from '@vlm/contract/notes';
import { noteText } from '../../constants/discussion';
import { ApiError } from '../../lib/errors';
import { showSnack } from '../../lib/feedback';
import { call } from '../../lib/http';
import { keyOf, queryClient, refreshTopic } from '../../lib/queries';
import { hearMessage } from '../chatLog';
import { socket } from '../socket';
import type { Queued } from './writes';

const RECEIPT_MS = 3000;

/** Puts an item into a cached list, or takes `id` out, so that the list is right even if no refetch gets through. */
function patchList(key: QueryKey, id: string, item?: { id: string }, at: 'start' | 'end' = 'start'): void {
  queryClient.setQueryData<InfiniteData<Page<{ id: string }>>>([...key, 'pages'], (data) => {
    if (!data) return undefined;
    const pages = data.pages.map((page) => ({ ...page, items: page.items.filter((old) => old.id !== id) }));
    if (item && at === 'start') pages[0]?.items.unshift(item);
    if (item && at === 'end') pages.find((page) => !page.nextCursor)?.items.push(item);
    return { ...data, pages };
  });
}

const myNotes = (courseId: string): QueryKey =>
  keyOf(noteRoutes.list, { params: { id: courseId }, query: { scope: 'mine' } });

/** The message as the server took it, or nothing if the socket is down, silent or refuses. */
function sendOnSocket({ id, courseId, text }: Queued<'message'>): Promise<ChatMessage | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finish(), RECEIPT_MS);
    const stops = [
      socket.on('message', ({ message }) => message.id === id && finish(message)),
      socket.on('error', (error) => error.id === id && finish()),
    ];
    function finish(message?: ChatMessage): void {
      clearTimeout(timer);
      for (const stop of stops) stop();
      resolve(message);
    }
    if (!socket.isConnected() || !socket.send({ type: 'message', id, courseId, text })) finish();
  });
}

async function sendMessage(write: Queued<'message'>, signal: AbortSignal): Promise<void> {
  const { id, courseId, text } = write;
  const message = await sendOnSocket(write);
  // Whoever is signed in by now may not be its author.
  if (signal.aborted) throw new Error('Stopped.');
  hearMessage(
    message ?? (await call(chatRoutes.send, { params: { id: courseId }, body: { id, text }, signal })),
  );
}

async function sendThread(write: Queued<'thread'>, signal: AbortSignal): Promise<void> {
  const { kind, queuedAt, courseId, ...body } = write;
  const params = { id: courseId };
  const thread = await call(boardRoutes.create, { params, body, signal });
  patchList(keyOf(boardRoutes.list, { params }), thread.id, thread);
  if (thread.isAnnouncement) patchList(keyOf(boardRoutes.announcements, { params }), thread.id, thread);
}

async function sendReply({ id, threadId, body }: Queued<'reply'>, signal: AbortSignal): Promise<void> {
  const params = { id: threadId };
  const reply = await call(boardRoutes.reply, { params, body: { id, body }, signal });
  patchList(keyOf(boardRoutes.replies, { params }), id, reply, 'end');
}

async function sendNote(write: Queued<'note'>, signal: AbortSignal): Promise<void> {
  const { kind, queuedAt, videoTitle, id: version, noteId, ...edit } = write;
  const note = await call(noteRoutes.save, { params: { id: noteId }, body: { ...edit, version }, signal });
  queryClient.setQueryData(keyOf(noteRoutes.get, { params: { id: note.id } }), note);
  patchList(myNotes(note.courseId), note.id, note);
  if (note.id !== noteId) showSnack(noteText.keptBoth(note.title));
}

async function removeNote({ courseId, noteId }: Queued<'noteRemoval'>, signal: AbortSignal): Promise<void> {
  const params = { id: noteId };
  await call(noteRoutes.remove, { params, signal }).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.status === 404)) throw error;
  });
  queryClient.removeQueries({ queryKey: keyOf(noteRoutes.get, { params }) });
  patchList(myNotes(courseId), noteId);
}

/** Refetches what a write has changed. The chat follows the socket instead. */
export function refreshAfter({ kind, courseId }: Queued): void {
  if (kind === 'thread' || kind === 'reply') void refreshTopic(courseId, 'board');
  if (kind === 'note' || kind === 'noteRemoval') void refreshTopic(courseId, 'notes');
}

/** Sends one write, and puts the server's answer where the screens read it. */
export async function deliver(write: Queued, signal: AbortSignal): Promise<void> {
  if (write.kind === 'message') await sendMessage(write, signal);
  if (write.kind === 'thread') await sendThread(write, signal);
  if (write.kind === 'reply') await sendReply(write, signal);
  if (write.kind === 'note') await sendNote(write, signal);
  if (write.kind === 'noteRemoval') await removeNote(write, signal);
  refreshAfter(write);
}
