import { type Kysely, sql } from 'kysely';
import { isPostgres } from './dialect';
import type { Db } from './tables';

export type Row = Record<string, string | number | null>;

/** Any table, by its name. */
const untyped = (db: Db): Kysely<Record<string, Row>> => db as unknown as Kysely<Record<string, Row>>;

/** Few, as one row may hold a whole subtitle track. */
const ROWS_A_FETCH = 100;
const VALUES_AN_INSERT = 5000;
const CHARACTERS_AN_INSERT = 4 * 2 ** 20;

/** Every table that a migration made, in the order they were made. SQLite's search index follows its table unasked. */
export async function tableNames(db: Db): Promise<string[]> {
  const query = isPostgres(db)
    ? sql<{ name: string }>`select relname as name from pg_class
        where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`
    : sql<{ name: string }>`select name from sqlite_master 
        where name in (select name from pragma_table_list where type = 'table') order by rowid`;
  return (await query.execute(db)).rows
    .map(({ name }) => name)
    .filter((name) => !/^(kysely|sqlite)_/.test(name));
}

/** Runs `work` on the database as it is at one moment, without holding up writers. */
export const inSnapshot = <T>(db: Db, work: (snapshot: Db) => Promise<T>): Promise<T> =>
  db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(work);

/** A table's rows, a few in memory at a time. Needs a transaction. */
export async function* rowsOf(tx: Db, table: string): AsyncIterable<Row> {
  const all = untyped(tx).selectFrom(table).selectAll();
  if (!isPostgres(tx)) return yield* all.stream();
  await sql`declare dump no scroll cursor for ${all}`.execute(tx);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_A_FETCH)} from dump`.execute(tx);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close dump`.execute(tx);
}

/** Inserts rows in statements that both databases accept, and returns how many there were. */
export async function insertAll(
  db: Db,
  table: string,
  rows: AsyncIterable<Row> | Iterable<Row>,
): Promise<number> {
  const batch: Row[] = [];
  let [count, characters] = [0, 0];
  async function flush(): Promise<void> {
    if (batch.length > 0) await untyped(db).insertInto(table).values(batch.splice(0)).execute();
    characters = 0;
  }
  for await (const row of rows) {
    count += 1;
    const values = Object.values(row);
    for (const value of values) if (typeof value === 'string') characters += value.length;
    if (batch.push(row) * values.length >= VALUES_AN_INSERT || characters >= CHARACTERS_AN_INSERT)
      await flush();
  }
  await flush();
  return count;
}

/** Statements that take something out of the schema, and put it back. */
interface Detour {
  drop: string;
  add: string;
}

const foreignKeysOnPostgres = sql<Detour>`select
    format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
  from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`;

/** An index is built from sorted rows much faster than it is kept up through inserts in random order. */
const indexesOnSqlite = sql<Detour>`select format('drop index "%w"', name) as "drop", sql as "add"
  from sqlite_master where type = 'index' and sql is not null order by rowid`;

/** Empties every table and lets `fill` insert rows in any order, in one transaction. References are checked at its end. */
export function replaceRows(db: Db, fill: (tx: Db) => Promise<void>): Promise<void> {
  return db.transaction().execute(async (tx) => {
    for (const table of await tableNames(tx)) await untyped(tx).deleteFrom(table).execute();
    if (!isPostgres(tx)) await sql`pragma defer_foreign_keys = on`.execute(tx);
    const { rows: detours } = await (isPostgres(tx) ? foreignKeysOnPostgres : indexesOnSqlite).execute(tx);
    for (const { drop } of detours) await sql.raw(drop).execute(tx);
    await fill(tx);
    for (const { add } of detours) await sql.raw(add).execute(tx);
    if (isPostgres(tx)) await sql`analyze`.execute(tx);
  });
}
