import { watchOtherTabs } from '../../lib/browserTabs';
import { ApiError, isTransient, messageOf } from '../../lib/errors';
import type { Store, Unsubscribe } from '../../lib/listeners';
import { onlineStore } from '../../lib/online';
import { socket } from '../socket';
import { deliver, refreshAfter } from './deliver';
import { forgetWrite, isStored, readWrites, rowPrefix, storeWrite } from './storage';
import type { Queued, Write } from './writes';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;
/** A write that makes the server fail this often becomes a draft, so that it does not hold up the rest for ever. */
const MOST_FAULTS = 5;

const statusOf = (error: unknown): number | undefined =>
  error instanceof ApiError ? error.status : undefined;

/**
 * One user's unsent writes, oldest first. A write is stored before it is shown, and forgotten only once the server has
 * it. Browser tabs may each send the same write; every one of them keeps the order.
 */
export class Queue {
  private readonly stopped = new AbortController();
  private stops: Unsubscribe[] = [];
  private turn: Promise<unknown> = Promise.resolve();
  private sending = false;
  private failures = 0;
  private faults = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly userId: string,
    private readonly writes: Store<Queued[]>,
  ) {}

  start(): Promise<void> {
    this.stops = [
      onlineStore.subscribe(this.send),
      socket.onConnect(this.send),
      watchOtherTabs(rowPrefix(this.userId), () => void this.load()),
    ];
    return this.load();
  }

  stop(): void {
    this.stopped.abort();
    clearTimeout(this.timer);
    for (const stop of this.stops) stop();
    this.writes.set([]);
  }

  add(write: Write & Pick<Queued, 'refusal'>): Promise<void> {
    return this.change(async (writes) => {
      const queued = { ...write, queuedAt: Math.max(Date.now(), (writes.at(-1)?.queuedAt ?? 0) + 1) };
      await storeWrite(this.userId, queued);
      return [...writes.filter(({ id }) => id !== write.id), queued];
    });
  }

  remove(id: string): Promise<void> {
    return this.change(async (writes) => {
      await forgetWrite(this.userId, id);
      return writes.filter((write) => write.id !== id);
    });
  }

  /** Changes to the stored rows take turns, so that the list in memory follows them exactly. */
  private change(work: (writes: Queued[]) => Promise<Queued[]>): Promise<void> {
    const done = this.turn.then(async () => {
      const writes = await work(this.writes.get());
      if (this.stopped.signal.aborted) return;
      this.writes.set(writes);
      void this.send();
    });
    this.turn = done.catch(() => {});
    return done;
  }

  private load(): Promise<void> {
    return this.change(async (before) => {
      const writes = await readWrites(this.userId);
      const ids = new Set(writes.map(({ id }) => id));
      for (const write of before) if (!ids.has(write.id)) refreshAfter(write);
      return writes.sort((a, b) => a.queuedAt - b.queuedAt);
    });
  }

  private refuse(write: Queued, refusal: string): Promise<void> {
    return this.change(async (writes) => {
      // Another tab may have had it accepted meanwhile.
      if (!(await isStored(this.userId, write.id))) return writes.filter(({ id }) => id !== write.id);
      const draft = { ...write, refusal };
      // Unmarked for want of room, it is only sent and refused once more after a restart.
      await storeWrite(this.userId, draft).catch(() => {});
      return writes.map((other) => (other.id === write.id ? draft : other));
    });
  }

  private isFinal(error: unknown): boolean {
    const status = statusOf(error);
    if (status === 500) return ++this.faults >= MOST_FAULTS;
    return !isTransient(error) && status !== 401 && status !== 429;
  }

  /** Rejects when the write must be tried again later. */
  private async settle(write: Queued): Promise<void> {
    const { signal } = this.stopped;
    const refusal = await deliver(write, signal).catch((error: unknown) => {
      if (signal.aborted || !this.isFinal(error)) throw error;
      return messageOf(error);
    });
    await (refusal ? this.refuse(write, refusal) : this.remove(write.id));
    this.failures = this.faults = 0;
  }

  private next = (): Queued | undefined =>
    onlineStore.get() && !this.stopped.signal.aborted
      ? this.writes.get().find((write) => write.refusal === undefined)
      : undefined;

  private send = async (): Promise<void> => {
    if (this.sending) return;
    this.sending = true;
    clearTimeout(this.timer);
    try {
      for (let write = this.next(); write; write = this.next()) await this.settle(write);
    } catch {
      const waitMs = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** this.failures++);
      if (!this.stopped.signal.aborted) this.timer = setTimeout(this.send, waitMs);
    } finally {
      this.sending = false;
    }
  };
}
