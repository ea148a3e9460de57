import { type Expression, PostgresAdapter, type QueryExecutorProvider, sql, type SqlBool } from 'kysely';

export const isPostgres = (db: QueryExecutorProvider): boolean =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/** `column = value`, where that leaves many rows. SQLite keeps no statistics here, and would guess ten. */
export function widely(db: QueryExecutorProvider, column: string, value: string): Expression<SqlBool> {
  const equal = sql<SqlBool>`${sql.ref(column)} = ${value}`;
  return isPostgres(db) ? equal : sql`likely(${equal})`;
}
