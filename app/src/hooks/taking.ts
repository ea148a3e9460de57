import type { UseQueryResult } from '@tanstack/react-query';
import { type Attempt, attemptRoutes } from '@vlm/contract/quizzes';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { takingText } from '../constants/quizzes';
import { useOnline } from '../contexts/connection';
import { showSnack } from '../lib/feedback';
import { queryClient, refreshRoutes } from '../lib/queries';
import { type Answers, AnswerSaver } from '../services/answerSaver';
import { useRouteMutation } from './api';
import { attemptKey, cacheAttempt, quizReads } from './quizzes';

const TYPING_MS = 1000;
/** From here on every keystroke is sent at once. */
const LAST_SECONDS = 5;

/**
 * Counts down from what the server said was left, on a clock that the device's time setting does not move. That clock
 * may stand still while a phone sleeps; the attempt is fetched again when the app wakes.
 */
function useSecondsLeft({ deadline, serverTime }: Attempt, receivedAt: number): number {
  const endsAt = useMemo(
    () => performance.now() - (Date.now() - receivedAt) + Date.parse(deadline) - Date.parse(serverTime),
    [deadline, serverTime, receivedAt],
  );
  const [tick, setTick] = useState(0);
  const leftMs = Math.max(0, endsAt - performance.now());
  useEffect(() => {
    if (leftMs === 0) return;
    const timer = setTimeout(() => setTick(tick + 1), leftMs % 1000 || 1000);
    return () => clearTimeout(timer);
  }, [leftMs, tick]);
  return Math.ceil(leftMs / 1000);
}

export interface Taking extends Answers {
  secondsLeft: number;
  submitting: boolean;
  answer(questionId: string, value: string[], typed: boolean): void;
  submit(): Promise<void>;
}

/** One sitting of an attempt: its answers, its countdown and its end. */
export function useTaking(attempt: Attempt, query: UseQueryResult<Attempt>): Taking {
  const { id } = attempt;
  const { refetch, dataUpdatedAt } = query;
  const [saver] = useState(() => new AnswerSaver(attempt));
  const answers = useSyncExternalStore(saver.store.subscribe, saver.store.get);
  const secondsLeft = useSecondsLeft(attempt, dataUpdatedAt);
  const online = useOnline();
  const [submitting, setSubmitting] = useState(false);
  const submission = useRouteMutation(attemptRoutes.submit, { onSuccess: cacheAttempt });

  useEffect(() => saver.merge(attempt), [saver, attempt]);
  useEffect(() => (online ? saver.run() : undefined), [saver, online]);
  useEffect(() => {
    // A phone stops an app's timers in the background.
    const appState = AppState.addEventListener('change', () => saver.flush());
    return () => appState.remove();
  }, [saver]);
  // A later sitting must start from the server's answers, not from those that this one began with.
  useEffect(() => () => queryClient.removeQueries({ queryKey: attemptKey(id) }), [id]);

  const over = attempt.state !== 'inProgress' || answers.over || secondsLeft === 0;
  useEffect(() => {
    if (over) void refetch().then(() => refreshRoutes(...quizReads));
  }, [over, refetch]);

  async function submit(): Promise<void> {
    setSubmitting(true);
    if (await saver.flush())
      return submission.mutate({ params: { id } }, { onSettled: () => setSubmitting(false) });
    setSubmitting(false);
    if (!saver.store.get().over) showSnack(takingText.notSubmitted);
  }

  return {
    ...answers,
    over,
    secondsLeft,
    submitting,
    submit,
    answer: (questionId, value, typed) =>
      saver.change(questionId, value, typed && secondsLeft > LAST_SECONDS ? TYPING_MS : 0),
  };
}
