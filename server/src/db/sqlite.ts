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
import { type WalSync, walSync } from './wal-sync';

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

/** How long a write waits for another program's. The driver's wait holds up the whole process. */
const PATIENCE_MS = 5000;

/** Runs writes. Once one has waited in vain, the next fail at once until the lock is gone, so that reads go on. */
function writer(database: InstanceType<typeof DatabaseSync>, wal: WalSync): <T>(work: () => T) => T {
  let patient = true;
  function setPatient(wanted: boolean): void {
    if (wanted !== patient) database.exec(`pragma busy_timeout = ${wanted ? PATIENCE_MS : 0}`);
    patient = wanted;
  }
  return (work) => {
    try {
      const result = guarded(work);
      setPatient(true);
      wal.noteWrite();
      return result;
    } catch (error) {
      if (isLocked(error as Error)) setPatient(false);
      throw error;
    }
  };
}

function open(path: string, wal: WalSync): SqliteDatabase {
  const database = new DatabaseSync(path);
  // NORMAL leaves out only the sync of the log after a commit, which `wal` does off the main thread.
  // The size limit shrinks the log again after a long backup has kept it from being reused.
  database.exec(`pragma busy_timeout = ${PATIENCE_MS}; pragma journal_mode = WAL; pragma synchronous = NORMAL;
    pragma journal_size_limit = ${64 * 2 ** 20}; pragma cache_size = -65536`);
  const write = writer(database, wal);
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    // Bulk inserts differ in length, and each holds a large compiled program.
    maxSize: 2 ** 20,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod(sql) {
      const statement = database.prepare(sql);
      const execute = /^\s*select\b/i.test(sql) ? guarded : write;
      return {
        reader: statement.columns().length > 0,
        all: (values) => execute(() => statement.all(...values)),
        run: (values) => execute(() => statement.run(...values)),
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
  constructor(
    database: SqliteDatabase,
    private readonly wal: WalSync,
  ) {
    super({ database });
  }

  /** Kysely waits for this before a query or transaction resolves. Others use the connection in the meantime. */
  override async releaseConnection(): Promise<void> {
    const durable = this.wal.settle();
    await super.releaseConnection();
    await durable;
  }

  override async destroy(): Promise<void> {
    await this.wal.close();
    await super.destroy();
  }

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
  const wal = walSync(`${path}-wal`);
  const database = guarded(() => open(path, wal));
  return {
    createDriver: () => new Driver(database, wal),
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
