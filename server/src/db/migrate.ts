import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator, sql } from 'kysely';
import { migrations } from './migrations';
import type { Db } from './tables';

/** The migrations that this database has had, oldest first. Changes nothing. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  return rows.map(({ name }) => name).sort();
}

/** `what` is the holder of the `applied` migrations, as the subject of a sentence. */
export function refuseNewer(
  what: string,
  applied: string[],
  known: Record<string, Migration> = migrations,
): void {
  const unknown = applied.find((name) => !Object.hasOwn(known, name));
  if (unknown)
    throw new Error(`${what} was written by a newer version of vlm (migration ${unknown}). Upgrade vlm.`);
}

/** Applies every missing migration, all in one transaction. */
export async function migrate(db: Db, known: Record<string, Migration> = migrations): Promise<void> {
  const applied = await appliedMigrations(db);
  refuseNewer('This database', applied, known);
  // Writing nothing lets a server start on a full disk.
  if (applied.length === Object.keys(known).length) return;
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => known },
  }).migrateToLatest();
  if (error) throw error;
}
