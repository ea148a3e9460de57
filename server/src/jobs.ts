import type { OpenQueue } from './adapters/queue/queue';
import type { Context } from './context';

/** Background work. The rows' own state is the durable record of what is unfinished. */
export interface Job {
  name: string;
  concurrency: number;
  /** How often `due` is asked when no `work` event names this job. */
  everyMs: number;
  /** The keys of unfinished work, most urgent first. */
  due(ctx: Context): Promise<string[]>;
  /**
   * Must be idempotent: it runs again after a crash, and may get a key that is already finished. A key that is still
   * due runs again at once, or after a pause if this threw. `signal` aborts at shutdown.
   */
  run(ctx: Context, key: string, signal: AbortSignal): Promise<void>;
}

const RETRY_PAUSE_MS = 5000;

function reconcile(ctx: Context, job: Job, openQueue: OpenQueue, signal: AbortSignal): () => Promise<void> {
  const resting = new Set<string>();
  let scanning: Promise<void> | undefined;
  let stale = false;

  const queue = openQueue({
    name: job.name,
    concurrency: job.concurrency,
    run: (key) =>
      job.run(ctx, key, signal).catch((err: unknown) => {
        if (signal.aborted) return;
        ctx.log.error({ err, job: job.name, key }, 'a job failed and will run again');
        resting.add(key);
        setTimeout(() => resting.delete(key) && wake(), RETRY_PAUSE_MS).unref();
      }),
    onReleased: () => wake(),
  });

  async function scan(): Promise<void> {
    while (stale && !signal.aborted) {
      // Lets requests in between, and folds a burst of wake-ups into one look at the database.
      await new Promise(setImmediate);
      stale = false;
      try {
        for (const key of await job.due(ctx)) if (!resting.has(key)) await queue.add(key);
      } catch (err) {
        ctx.log.error({ err, job: job.name }, 'could not look for unfinished work');
      }
    }
    scanning = undefined;
  }

  function wake(): void {
    stale = true;
    if (!signal.aborted) scanning ??= scan();
  }

  const timer = setInterval(wake, job.everyMs);
  const unsubscribe = ctx.events.subscribe((event) => {
    if (event.type === 'missed' || (event.type === 'work' && event.job === job.name)) wake();
  });
  wake();

  return async () => {
    clearInterval(timer);
    unsubscribe();
    await scanning;
    await queue.close();
  };
}

/** Keeps handing unfinished work to the queues. Returns the function that stops it. */
export function startJobs(ctx: Context, jobs: Job[], openQueue: OpenQueue): () => Promise<void> {
  const stopping = new AbortController();
  const stops = jobs.map((job) => reconcile(ctx, job, openQueue, stopping.signal));
  return async () => {
    stopping.abort();
    await Promise.all(stops.map((stop) => stop()));
  };
}
