import { DatabaseSync } from '@photostructure/sqlite';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { Outage } from '../adapters/outages';

// The driver gives no result code for a statement that returns rows, so these go by SQLite's fixed wording.
export const isLocked = (error: Error): boolean => error.message.includes('database is locked');
const isFull = (error: Error): boolean => error.message.includes('disk is full');
const isUnreadable = (error: Error): boolean =>
  /disk I\/O error|unable to open|readonly database|not a database/.test(error.message);

function guarded<T>(work: () => T): T {
  try {
    return work();
  } catch (cause) {
    const error = cause as Error;
    if (![isLocked, isFull, isUnreadable].some((is) => is(error))) throw error;
    throw new Outage(
      isFull(error) ? 'storage_full' : 'database_unavailable',
      'The database in DATA_DIR failed',
      error,
    );
  }
}

function open(path: string): SqliteDatabase {
  const database = new DatabaseSync(path);
  // The size limit shrinks the log again after a long backup has kept it from being reused.
  database.exec(`pragma busy_timeout = 5000; pragma journal_mode = WAL; pragma synchronous = FULL;
    pragma journal_size_limit = ${64 * 2 ** 20}; pragma cache_size = -65536`);
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    // Bulk inserts differ in length, and each holds a large compiled program.
    maxSize: 2 ** 20,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod(sql) {
      const statement = database.prepare(sql);
      return {
        reader: statement.columns().length > 0,
        all: (values) => guarded(() => statement.all(...values)),
        run: (values) => guarded(() => statement.run(...values)),
        iterate: (values) => statement.iterate(...values),
      };
    },
  });
  return {
    prepare: (sql) => statements.memo(sql),
    close: () => database.close(),
    get inTransaction() {
      return database.isTransaction;
    },
  };
}

class Driver extends SqliteDriver {
  /** A transaction that took the write lock late would fail at once if a command such as `vlm backup` wrote first. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

/** Kysely assumes that SQLite cannot roll a schema change back, and would half-apply a failed migration. */
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(path: string): Dialect {
  const database = guarded(() => open(path));
  return {
    createDriver: () => new Driver({ database }),
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
