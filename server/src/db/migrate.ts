import { Migrator } from 'kysely';
import { migrations } from './migrations';
import type { Db } from './tables';

/** Applies every missing migration, all in one transaction. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}
