import { existsSync } from 'node:fs';
import type { Config } from '../config';
import { openDatabase, sqliteFileOf } from '../db/connection';
import { appliedMigrations, refuseNewer } from '../db/migrate';
import type { Db } from '../db/tables';
import { createLog } from '../log';

export class NoDataError extends Error {
  constructor(config: Config) {
    super(
      `There is no data in ${config.DATABASE_URL ? 'DATABASE_URL' : config.DATA_DIR}. Use the server's own settings.`,
    );
  }
}

/** Opens a server's database as it is. It creates and migrates nothing, as an older server may be using it. */
export async function withExistingDatabase<T>(
  config: Config,
  work: (db: Db, applied: string[]) => Promise<T>,
): Promise<T> {
  if (!config.DATABASE_URL && !existsSync(sqliteFileOf(config))) throw new NoDataError(config);
  const db = openDatabase(config, createLog(config));
  try {
    const applied = await appliedMigrations(db);
    if (applied.length === 0) throw new NoDataError(config);
    refuseNewer('This database', applied);
    return await work(db, applied);
  } finally {
    await db.destroy();
  }
}
