import type { Topic } from '@vlm/contract/socket';

/** Events carry ids only, as NOTIFY takes at most 8,000 bytes. Listeners read the rest from the database. */
export type LiveEvent =
  /** The named job has new work. */
  | { type: 'work'; job: string }
  /** A course, or one user's enrolment in it, changed. */
  | { type: 'access'; courseId: string; userId?: string }
  /** A user's name or role changed, or some of their sign-ins ended. */
  | { type: 'account'; userId: string }
  | { type: 'changed'; courseId: string; topic: Exclude<Topic, 'course'> }
  | { type: 'notified'; noticeId: string }
  /** A chat message was sent or deleted. */
  | { type: 'chat'; courseId: string; revision: number }
  /** Events may have been lost: forget whatever they would have invalidated. */
  | { type: 'missed' };

export interface EventBus {
  /** Reaches this process's listeners before it returns, and other processes soon after. */
  publish: (event: LiveEvent) => void;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (event: LiveEvent) => void) => () => void;
  close: () => Promise<void>;
}
