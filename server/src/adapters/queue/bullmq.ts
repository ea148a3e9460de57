import {
  type BackendFactory,
  DEFAULT_SCHEMA,
  type Job,
  PostgresConnection,
  type PostgresConnectionOptions,
  PostgresQueueBackend,
  Queue,
  runMigrations,
  Worker,
} from 'bullmq';
import PQueue from 'p-queue';
import type { Logger } from 'pino';
import { openPool } from '../../db/postgres';
import { SECOND } from '../clock';
import type { Queues } from './queue';

const QUIET_MS = 10 * SECOND;

/** BullMQ refuses an id that is a number, holds a colon or is one of its own words. */
const idOf = (key: string): string => `key-${encodeURIComponent(key)}`;
const keyOf = (id = ''): string => decodeURIComponent(id.slice('key-'.length));

type ListenClient = Awaited<ReturnType<PostgresConnection['getListenClient']>>;

/** One listening connection for all queues, where BullMQ would open one for each. Their statements take turns on it. */
class SharedConnection extends PostgresConnection {
  private readonly shared = new WeakSet<ListenClient>();

  override async getListenClient(): Promise<ListenClient> {
    const client = await super.getListenClient();
    if (this.shared.has(client)) return client;
    this.shared.add(client);
    const turns = new PQueue({ concurrency: 1 });
    const query = client.query.bind(client);
    client.query = (text, values) => turns.add(() => query(text, values));
    return client;
  }
}

/** Queues that every worker on one PostgreSQL shares. A worker that is silent for `lockMs` loses its jobs to the others. */
export async function bullQueues(connectionString: string, lockMs: number, log: Logger): Promise<Queues> {
  const pool = openPool(connectionString, log, { max: 3, options: `-c search_path=${DEFAULT_SCHEMA}` });
  try {
    const client = await pool.connect();
    await runMigrations(client).finally(() => client.release());
  } catch (error) {
    await pool.end();
    throw error;
  }

  const connection = new SharedConnection(pool).setMaxListeners(0);
  await connection.waitUntilReady();
  const backendFor: BackendFactory<PostgresQueueBackend, PostgresConnectionOptions> = (name, options) => {
    const backend = new PostgresQueueBackend(connection, name, options, false);
    // A backend that only borrows its connection is not told to listen anew.
    connection.on('listenerinvalidated', () => {
      void backend.disconnectBlocking();
      void backend.reconnectBlocking();
    });
    return backend;
  };

  // During an outage every queue reports every try.
  let quietUntil = 0;
  function report(err: Error): void {
    if (Date.now() < quietUntil) return;
    quietUntil = Date.now() + QUIET_MS;
    log.warn({ err }, 'the job queue failed and will try again');
  }

  return {
    open({ name, concurrency, run, onReleased, onLost }) {
      // A finished job that was kept would block its id. Whether to try again is for the rows to say.
      const defaultJobOptions = { removeOnComplete: true, removeOnFail: true };
      const queue = new Queue(name, { connection: pool, defaultJobOptions }, backendFor).on('error', report);
      const options = {
        connection: pool,
        concurrency,
        lockDuration: lockMs,
        stalledInterval: Math.round(lockMs / 4),
        maxStalledCount: 1_000_000,
        runRetryDelay: SECOND,
      };
      const worker = new Worker(name, (job: Job) => run(keyOf(job.id)), options, backendFor)
        .on('completed', onReleased)
        .on('failed', onReleased)
        .on('lockRenewalFailed', (ids) => ids.forEach((id) => onLost(keyOf(id))))
        .on('error', report);
      return {
        async add(keys) {
          // Every worker adds the same keys, so a statement for several could deadlock with another's.
          for (const key of keys) await queue.add(name, {}, { jobId: idOf(key) });
        },
        close: async () => void (await Promise.all([worker.close(), queue.close()])),
      };
    },
    async close() {
      await connection.close();
      await pool.end();
    },
  };
}
