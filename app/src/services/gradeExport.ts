import type { Page } from '@vlm/contract/common';
import { toCsv } from '@vlm/contract/csv';
import { gradeRoutes } from '@vlm/contract/grades';
import { limits } from '@vlm/contract/limits';
import { gradeText as text } from '../constants/grades';
import { call } from '../lib/http';
import { saveFile } from '../lib/saveFile';

async function everyPage<T>(
  read: (query: { cursor?: string; limit: number }) => Promise<Page<T>>,
): Promise<T[]> {
  const all: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit: limits.pageSizeMax });
    all.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return all;
}

/** Saves the whole gradebook, fresh from the server, whatever part of it is on screen. */
export async function exportGrades({ id, name }: { id: string; name: string }): Promise<void> {
  const items = await everyPage((query) => call(gradeRoutes.items, { params: { id }, query }));
  const rows = await everyPage((query) => call(gradeRoutes.roster, { params: { id }, query }));
  const csv = toCsv([
    [
      text.student,
      text.email,
      ...items.map((item) => text.column(item.title, item.maxPoints)),
      text.totalColumn,
    ],
    ...rows.map((row) => [
      row.displayName,
      row.email,
      ...items.map((item) => row.scores[item.id]),
      row.total,
    ]),
  ]);
  await saveFile({ name: text.fileName(name), mime: 'text/csv', text: csv });
}
