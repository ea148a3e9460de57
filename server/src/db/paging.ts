import type { Page, PageQuery } from '@vlm/contract/common';
import { type SelectQueryBuilder, sql, type SqlBool, type StringReference } from 'kysely';
import { z } from 'zod';
import { invalid } from '../errors';

function readCursor(cursor: string, length: number): (string | number)[] {
  try {
    const values = z.array(z.union([z.string(), z.number()])).length(length);
    return values.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('That page cursor is not valid. Load the list from its start.');
  }
}

/**
 * One page of `query`, at a cost that does not grow with the page's depth. `columns` must be unique together, never
 * null, and selected under their own names.
 */
export async function paginate<DB, TB extends keyof DB, Row extends object>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { cursor, limit }: PageQuery,
  columns: StringReference<DB, TB>[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  for (const column of columns) query = query.orderBy(column, direction);
  if (cursor) {
    const key = sql.join(columns.map((column) => sql.ref(column)));
    const last = sql.join(readCursor(cursor, columns.length));
    query = query.where(sql<SqlBool>`(${key}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${last})`);
  }
  const rows = (await query.limit(limit + 1).execute()) as Row[];
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items };
  const last = items.at(-1) as Record<string, unknown>;
  const key = columns.map((column) => last[column.slice(column.indexOf('.') + 1)]);
  return { items, nextCursor: Buffer.from(JSON.stringify(key)).toString('base64url') };
}

export const mapPage = <From, To>(page: Page<From>, change: (item: From) => To): Page<To> => ({
  ...page,
  items: page.items.map(change),
});
