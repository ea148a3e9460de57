import { join } from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Db } from './tables';

/** Kysely assumes that SQLite cannot roll a schema change back, and would half-apply a failed migration. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class EmbeddedDialect extends SqliteDialect {
  constructor(path: string) {
    const database = new DatabaseSync(path);
    database.exec('pragma busy_timeout = 5000; pragma journal_mode = WAL; pragma synchronous = FULL');
    const statements = new LRUCache<string, SqliteStatement>({
      max: 500,
      memoMethod(sql) {
        const statement = database.prepare(sql);
        return {
          reader: statement.columns().length > 0,
          all: (values) => statement.all(...values),
          run: (values) => statement.run(...values),
          iterate: (values) => statement.iterate(...values),
        };
      },
    });
    super({
      database: {
        prepare: (sql) => statements.memo(sql),
        close: () => database.close(),
        get inTransaction() {
          return database.isTransaction;
        },
      },
    });
  }

  override createAdapter(): SqliteAdapter {
    return new TransactionalSqliteAdapter();
  }
}

function postgresDialect(connectionString: string, log: Logger): PostgresDialect {
  // Times, counts and sums come back as text unless told otherwise; ours all fit in a double.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  // The query that was running reports the loss; without a listener it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

export function openDatabase({ DATABASE_URL, DATA_DIR }: Config, log: Logger): Db {
  return new Kysely({
    dialect: DATABASE_URL
      ? postgresDialect(DATABASE_URL, log)
      : new EmbeddedDialect(join(DATA_DIR, 'vlm.db')),
  });
}
