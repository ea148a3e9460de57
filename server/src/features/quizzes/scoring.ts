import type { QuestionType } from '@vlm/contract/quizzes';

export interface Key {
  type: QuestionType;
  correct: string[];
  milli: number;
}

export interface Given {
  value: string[];
  markMilli: number | null;
}

/** What one answer earns. Null while it waits for an instructor; a blank short answer earns 0 without one. */
export function markOf({ type, correct, milli }: Key, given: Given | undefined): number | null {
  if (!given || given.value.length === 0) return 0;
  if (type === 'short') return given.markMilli;
  const exact =
    given.value.every((option) => correct.includes(option)) &&
    correct.every((option) => given.value.includes(option));
  return exact ? milli : 0;
}

/** The sum of an attempt's marks, or null while one of them waits. */
export const scoreOf = (marks: (number | null)[]): number | null =>
  marks.reduce<number | null>((sum, mark) => (sum === null || mark === null ? null : sum + mark), 0);
