import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ChatMessage } from '@vlm/contract/chat';
import { limits } from '@vlm/contract/limits';
import { useEffect, useMemo } from 'react';
import { useSession } from '../contexts/session';
import type { ChatLog } from '../lib/chatLog';
import { isGone } from '../lib/errors';
import { showError } from '../lib/feedback';
import { queryClient } from '../lib/queries';
import { fetchEarlier, fetchLog, followChat, logKey, savedKey } from '../services/chatLog';
import { socket } from '../services/socket';
import { joined, notIn, type Shown, useQueued } from './outbox';

/** How often to ask where no socket gets through, as behind some proxies. */
const POLL_MS = 5000;

export type ShownMessage = Shown<Omit<ChatMessage, 'position' | 'revision'>>;

interface Chat {
  query: UseQueryResult<ChatLog>;
  /** Oldest first, then the user's unsent ones. */
  messages: ShownMessage[] | undefined;
  earlier: UseMutationResult<void, Error, void>;
}

export function useChat(courseId: string): Chat {
  const { user } = useSession();
  useEffect(() => followChat(courseId), [courseId]);
  const query = useQuery({
    queryKey: logKey(courseId),
    queryFn: ({ signal }) => fetchLog(courseId, signal),
    meta: { persist: false },
    // Each opening starts from the latest page, so names are fresh and the log stays small.
    gcTime: 0,
    structuralSharing: false,
  });
  const { data: log, refetch } = query;

  useEffect(() => {
    const timer = setInterval(() => socket.isConnected() || refetch({ cancelRefetch: false }), POLL_MS);
    return () => clearInterval(timer);
  }, [refetch]);
  useEffect(() => {
    if (log) queryClient.setQueryData(savedKey(courseId), log.messages.slice(-limits.pageSize));
  }, [courseId, log]);

  const saved = isGone(query.error) ? undefined : queryClient.getQueryData<ChatMessage[]>(savedKey(courseId));
  const sent = log?.messages ?? saved;
  const queued = useQueued('message', courseId);
  const messages = useMemo(() => {
    const unsent = queued.map((write): ShownMessage => ({
      ...write,
      authorId: user.id,
      authorName: user.displayName,
      sentAt: new Date(write.queuedAt).toISOString(),
      deleted: false,
      queued: write,
    }));
    return joined<ShownMessage>(sent, notIn<ShownMessage>(sent, unsent));
  }, [sent, queued, user]);

  const earlier = useMutation<void, Error>({ mutationFn: () => fetchEarlier(courseId), onError: showError });
  return { query, messages, earlier };
}
