import type { ListedQuiz } from '@vlm/contract/quizzes';

export type Phase = 'draft' | 'upcoming' | 'open' | 'running' | 'submitted' | 'closed' | 'released';

/** Where a quiz stands for this user at the server's time `now`, which may be later than the reply. */
export function phaseOf(quiz: ListedQuiz, now: number): Phase {
  if (quiz.state !== 'published') return quiz.state;
  if (now >= Date.parse(quiz.closesAt)) return 'closed';
  if (quiz.runningUntil && now < Date.parse(quiz.runningUntil)) return 'running';
  if (now < Date.parse(quiz.opensAt)) return 'upcoming';
  return quiz.attemptsUsed < quiz.maxAttempts ? 'open' : 'submitted';
}
