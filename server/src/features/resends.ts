import type { Db, Tables } from '../db/tables';
import { conflict, type Refusal } from '../errors';

export const idTaken = (): Refusal =>
  conflict('id_taken', 'That id is already in use. Send it with a new one.');

/** The row that a client-made id already names, if any. It must be the sender's own, and in the same place. */
export function sentBefore<Row extends object>(row: Row | undefined, own: Partial<Row>): Row | undefined {
  if (row && Object.entries(own).some(([column, value]) => row[column as keyof Row] !== value))
    throw idTaken();
  return row;
}

/** Inserts a row under a client-made id, which someone in another course may be taking at this moment. */
export async function insertSent<Table extends 'messages' | 'threads' | 'replies' | 'notes'>(
  db: Db,
  table: Table,
  row: Tables[Table],
): Promise<void> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto(table)
    .values(row as never)
    .onConflict((clash) => clash.column('id').doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) throw idTaken();
}
