import { type Answer, type Attempt, attemptRoutes } from '@vlm/contract/quizzes';
import { ApiError, isTransient, messageOf } from '../lib/errors';
import { call, serverNow } from '../lib/http';
import { createStore } from '../lib/listeners';

const RETRY_MS = 2000;
const TIMEOUT_MS = 10_000;

export interface Answers {
  values: Record<string, string[]>;
  /** The questions whose latest change the server has not acknowledged. */
  unsaved: string[];
  /** A save has failed and will be tried again. `reason` is the server's, where it refused. */
  failure?: { reason?: string };
  /** The server takes no more answers. */
  over: boolean;
}

interface Entry extends Answer {
  saved: boolean;
  failure?: Answers['failure'];
  /** The request under way, and the one that waits for it. */
  sending?: Promise<void>;
  queued?: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

/**
 * Saves one attempt's answers as they change, and keeps trying until each is acknowledged. It holds them in memory only.
 * Revisions follow the server's clock, so the later change wins also between two devices.
 */
export class AnswerSaver {
  readonly store = createStore<Answers>({ values: {}, unsaved: [], over: false });
  private readonly entries = new Map<string, Entry>();
  private over = false;
  private paused = false;

  constructor(private readonly attempt: Attempt) {
    this.merge(attempt);
  }

  /** Takes over whatever the server has that is at least as new as what is here. */
  merge({ answers, revisions }: Attempt): void {
    for (const [questionId, revision] of Object.entries(revisions))
      this.settle(questionId, { value: answers[questionId] ?? [], revision });
    this.publish();
  }

  /** `waitMs` lets further keystrokes join this save. They never put it off. */
  change(questionId: string, value: string[], waitMs = 0): void {
    const entry = this.entryOf(questionId);
    const revision = Math.max(entry.revision + 1, Math.round(serverNow()));
    Object.assign(entry, { value, revision, saved: false });
    this.publish();
    if (waitMs > 0) this.sendLater(questionId, waitMs);
    else void this.send(questionId);
  }

  /** Sends all that is unsaved at once, and says whether all is saved now. */
  async flush(): Promise<boolean> {
    await Promise.all([...this.entries.keys()].map((questionId) => this.send(questionId)));
    return this.store.get().unsaved.length === 0;
  }

  /** Returns the function that stops it. What was typed just before then still gets its one try. */
  run(): () => void {
    this.paused = false;
    void this.flush();
    return () => {
      this.paused = true;
      for (const [questionId, entry] of this.entries) {
        if (entry.failure) this.cancelTimer(entry);
        else void this.send(questionId);
      }
    };
  }

  private entryOf(questionId: string): Entry {
    const entry = this.entries.get(questionId) ?? { value: [], revision: -1, saved: true };
    this.entries.set(questionId, entry);
    return entry;
  }

  private settle(questionId: string, stored: Answer): void {
    const entry = this.entryOf(questionId);
    if (stored.revision < entry.revision) return;
    // The server stores a blank answer as none, which must not wipe a space that was just typed.
    const isOwnBlank = stored.revision === entry.revision && stored.value.length === 0;
    Object.assign(entry, isOwnBlank ? {} : stored, { saved: true, failure: undefined });
  }

  private cancelTimer(entry: Entry): void {
    clearTimeout(entry.timer);
    entry.timer = undefined;
  }

  private sendLater(questionId: string, waitMs: number): void {
    if (!this.paused) this.entryOf(questionId).timer ??= setTimeout(() => this.send(questionId), waitMs);
  }

  /** One request at a time for each question, so a slow link carries only the latest change. */
  private send(questionId: string): Promise<void> {
    const entry = this.entryOf(questionId);
    this.cancelTimer(entry);
    if (entry.sending && entry.queued) return entry.sending;
    entry.queued = true;
    return (entry.sending = Promise.resolve(entry.sending).then(() => {
      entry.queued = false;
      return this.request(questionId, entry);
    }));
  }

  private async request(questionId: string, entry: Entry): Promise<void> {
    if (entry.saved || this.over) return;
    const params = { id: this.attempt.id, questionId };
    const body = { value: entry.value, revision: entry.revision };
    try {
      this.settle(questionId, await call(attemptRoutes.save, { params, body, timeoutMs: TIMEOUT_MS }));
      entry.failure = undefined;
    } catch (error) {
      this.over ||= error instanceof ApiError && error.code === 'attempt_over';
      if (!entry.saved) entry.failure = { reason: isTransient(error) ? undefined : messageOf(error) };
      if (!this.over) this.sendLater(questionId, RETRY_MS);
    }
    this.publish();
  }

  private publish(): void {
    const entries = [...this.entries];
    this.store.set({
      values: Object.fromEntries(entries.map(([id, entry]) => [id, entry.value])),
      unsaved: entries.filter(([, entry]) => !entry.saved).map(([id]) => id),
      failure: entries.find(([, entry]) => entry.failure)?.[1].failure,
      over: this.over,
    });
  }
}
