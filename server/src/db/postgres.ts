import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { Outage } from '../adapters/outages';

/** Keep-alive finds a connection whose other end vanished without closing it. */
export const connectionOptions = (connectionString: string): pg.ClientConfig => ({
  connectionString,
  application_name: 'vlm',
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

export function openPool(connectionString: string, log: Logger, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ ...connectionOptions(connectionString), ...options });
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  // The query that was running reports the loss; without a listener it would also end the process.
  pool.on('connect', (client) => client.setMaxListeners(0).on('error', () => {}));
  return pool;
}

const PART = 'The database at DATABASE_URL failed';
const DISK_FULL = '53100';
/** Connection errors, lack of resources, shutdown, and a primary that has become a read-only standby. */
const PASSING = /^(08|53|57P|25006)/;

/** An error that the database did not send itself comes from the connection. */
function explain(error: Error): Error {
  if (!(error instanceof pg.DatabaseError)) return new Outage('database_unavailable', PART, error);
  if (!PASSING.test(error.code ?? '')) return error;
  return new Outage(error.code === DISK_FULL ? 'storage_full' : 'database_unavailable', PART, error);
}

async function lend(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: Error) => {
    throw new Outage('database_unavailable', PART, error);
  });
  let broken = false;
  const query = (sql: string, values: unknown[]) =>
    client.query(sql, values).catch((cause: Error) => {
      const error = explain(cause);
      broken ||= error instanceof Outage;
      throw error;
    });
  return { query, release: () => client.release(broken) } as unknown as PostgresPoolClient;
}

export function postgresDialect(connectionString: string, connections: number, log: Logger): Dialect {
  // Times, counts and sums come back as text unless told otherwise; ours all fit in a double.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = openPool(connectionString, log, { max: connections });
  return new PostgresDialect({ pool: { connect: () => lend(pool), end: () => pool.end() } });
}
