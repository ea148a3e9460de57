import { SECOND } from './adapters/clock';
import { localQueues } from './adapters/queue/local';
import type { Queues } from './adapters/queue/queue';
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
   * due runs again at once, or after a pause if this threw. `signal` aborts at shutdown, and when another worker takes over.
   */
  run(ctx: Context, key: string, signal: AbortSignal): Promise<void>;
}

const RETRY_PAUSE_MS = 5 * SECOND;

function reconcile(ctx: Context, job: Job, queues: Queues): () => Promise<void> {
  const running = new Map<string, { stop: AbortController; done: Promise<void> }>();
  const resting = new Set<string>();
  let scanning: Promise<void> | undefined;
  let rescan: NodeJS.Timeout | undefined;
  let stale = false;
  let stopped = false;

  async function attempt(key: string, signal: AbortSignal, earlier?: Promise<void>): Promise<void> {
    await earlier;
    try {
      if (!stopped) await job.run(ctx, key, signal);
    } catch (err) {
      if (signal.aborted) return;
      ctx.log.error({ err, job: job.name, key }, 'a job failed and will run again');
      resting.add(key);
      setTimeout(() => resting.delete(key) && wake(), RETRY_PAUSE_MS).unref();
    } finally {
      if (running.get(key)?.stop.signal === signal) running.delete(key);
    }
  }

  /** After a database outage a key can come back to the worker that is still running it. */
  function run(key: string): Promise<void> {
    const stop = new AbortController();
    const earlier = running.get(key);
    earlier?.stop.abort();
    const done = attempt(key, stop.signal, earlier?.done);
    running.set(key, { stop, done });
    return done;
  }

  const queue = queues.open({
    name: job.name,
    concurrency: job.concurrency,
    run,
    onReleased: wake,
    onLost: (key) => running.get(key)?.stop.abort(),
  });

  async function scan(): Promise<void> {
    while (stale && !stopped) {
      // Lets requests in between, and folds a burst of wake-ups into one look at the database.
      await new Promise(setImmediate);
      stale = false;
      try {
        await queue.add((await job.due(ctx)).filter((key) => !resting.has(key) && !running.has(key)));
      } catch (err) {
        ctx.log.error({ err, job: job.name }, 'could not look for unfinished work');
        clearTimeout(rescan);
        rescan = setTimeout(wake, RETRY_PAUSE_MS).unref();
      }
    }
    scanning = undefined;
  }

  function wake(): void {
    stale = true;
    if (!stopped) scanning ??= scan();
  }

  const timer = setInterval(wake, job.everyMs);
  const unsubscribe = ctx.events.subscribe((event) => {
    if (event.type === 'missed' || (event.type === 'work' && event.job === job.name)) wake();
  });
  wake();

  return async () => {
    stopped = true;
    clearInterval(timer);
    unsubscribe();
    for (const { stop } of running.values()) stop.abort();
    await scanning;
    await queue.close();
  };
}

async function openQueues({ config, log }: Context): Promise<Queues> {
  if (!config.DATABASE_URL) return localQueues;
  const { bullQueues } = await import('./adapters/queue/bullmq');
  return bullQueues(config.DATABASE_URL, config.JOB_LOCK_SECONDS * SECOND, log);
}

/** Keeps handing unfinished work to the queues. Returns the function that stops it. */
export async function startJobs(ctx: Context, jobs: Job[]): Promise<() => Promise<void>> {
  const queues = await openQueues(ctx);
  const stops = jobs.map((job) => reconcile(ctx, job, queues));
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
    await queues.close();
  };
}
