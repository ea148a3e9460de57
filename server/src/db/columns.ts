import type { ColumnDefinitionBuilder as Column } from 'kysely';

// Both databases store a boolean as 0 or 1, a time as epoch milliseconds in a bigint, and JSON as text.

export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export const primary = (column: Column): Column => column.notNull().primaryKey();
export const required = (column: Column): Column => column.notNull();

/** A required reference to `table`'s id. The row goes when its owner does. */
export const ownedBy =
  (table: string) =>
  (column: Column): Column =>
    column.notNull().references(`${table}.id`).onDelete('cascade');
