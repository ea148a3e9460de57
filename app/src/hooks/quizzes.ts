import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { gradeRoutes } from '@vlm/contract/grades';
import { type Attempt, attemptRoutes, type Quiz, quizRoutes } from '@vlm/contract/quizzes';
import { useEffect, useState } from 'react';
import { serverNow } from '../lib/http';
import { keyOf, queryClient } from '../lib/queries';
import { type PagedQuery, usePagedQuery, useRouteQuery } from './api';

/** Questions, answers and attempts stay out of the device's storage. */
const inMemory = { topic: 'quizzes', persist: false } as const;

/** What a change to a quiz, an attempt or a mark outdates. */
export const quizReads = [
  quizRoutes.list,
  quizRoutes.get,
  attemptRoutes.list,
  attemptRoutes.shortAnswers,
  gradeRoutes.items,
  gradeRoutes.roster,
];

export const useQuizzes = (courseId: string): PagedQuery<typeof quizRoutes.list> =>
  usePagedQuery(quizRoutes.list, { params: { id: courseId }, topic: 'quizzes' });

/** Students' starts and submissions are not broadcast, so an instructor's counts are polled while they can change. */
export const useQuiz = (id: string | undefined): UseQueryResult<Quiz> =>
  useRouteQuery(quizRoutes.get, {
    ...inMemory,
    params: { id: id ?? '' },
    enabled: !!id,
    poll: (quiz) => !!quiz?.counts && (quiz.state === 'published' || quiz.counts.inProgress > 0) && 10_000,
  });

export const cacheQuiz = (quiz: Quiz): unknown =>
  queryClient.setQueryData(keyOf(quizRoutes.get, { params: { id: quiz.id } }), quiz);

export const attemptKey = (id: string): QueryKey => keyOf(attemptRoutes.get, { params: { id } });

export const cacheAttempt = (attempt: Attempt): unknown =>
  queryClient.setQueryData(attemptKey(attempt.id), attempt);

/** Fresh for a moment, so that a whole class does not fetch again what its starts have just returned. */
export const useAttempt = (id: string): UseQueryResult<Attempt> =>
  useRouteQuery(attemptRoutes.get, { ...inMemory, params: { id }, staleTime: 2000 });

/** Refetches a list whenever the quiz's counts show that attempts have started or ended. */
function useFollowCounts({ counts }: Quiz, { refetch }: { refetch(options: object): unknown }): void {
  const tally = JSON.stringify(counts);
  useEffect(() => void refetch({ cancelRefetch: false }), [tally, refetch]);
}

export function useAttempts(quiz: Quiz): PagedQuery<typeof attemptRoutes.list> {
  const list = usePagedQuery(attemptRoutes.list, {
    ...inMemory,
    params: { id: quiz.id },
    courseId: quiz.courseId,
  });
  useFollowCounts(quiz, list);
  return list;
}

export function useShortAnswers(
  quiz: Quiz,
  state: 'unmarked' | 'marked',
): PagedQuery<typeof attemptRoutes.shortAnswers> {
  const scope = { ...inMemory, params: { id: quiz.id }, courseId: quiz.courseId };
  const list = usePagedQuery(attemptRoutes.shortAnswers, { ...scope, query: { state } });
  useFollowCounts(quiz, list);
  return list;
}

/** The server's time. The caller renders again every `everyMs`. */
export function useServerTime(everyMs: number): number {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNow();
}
