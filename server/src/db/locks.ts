import type { Selectable } from 'kysely';
import { isPostgres } from './dialect';
import type { Db, Tables } from './tables';

type Lockable = 'institutions' | 'users' | 'courses' | 'videos' | 'quizzes' | 'attempts' | 'gradeItems';

/**
 * A row, held until the transaction ends: `alone`, or `shared` with others who only need it to stay as it is. Rows that
 * refer to it can still be added. SQLite has no row locks, and needs none: it runs one transaction at a time.
 */
export function holdRow<Table extends Lockable>(
  tx: Db,
  table: Table,
  id: string,
  how: 'alone' | 'shared' = 'alone',
): Promise<Selectable<Tables[Table]> | undefined> {
  return tx
    .selectFrom(table as Lockable)
    .selectAll()
    .where('id', '=', id)
    .$if(isPostgres(tx), (row) => (how === 'shared' ? row.forShare() : row.forNoKeyUpdate()))
    .executeTakeFirst() as Promise<Selectable<Tables[Table]> | undefined>;
}
