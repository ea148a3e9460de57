import { fold } from '@vlm/contract/fold';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { isPostgres } from './dialect';
import type { Db } from './tables';

/** The value of a `sortName` column: Émile sorts beside Emma, and Course 2 before Course 10. */
export const sortNameOf = (name: string): string =>
  fold(name).replace(/\d+/g, (digits) => digits.padStart(6, '0'));

/** The sort names of those who still have an account, to copy into other rows. No rename passes `tx`. */
export async function holdSortNames(tx: Db, userIds: string[]): Promise<Map<string, string>> {
  const rows = await tx
    .selectFrom('users')
    .select(['id', 'sortName'])
    .where('id', 'in', userIds)
    .where('deletedAt', 'is', null)
    .$if(isPostgres(tx), (users) => users.forShare())
    .execute();
  return new Map(rows.map(({ id, sortName }) => [id, sortName]));
}

/** Brings every copy up to date, after the user's own row has changed in `tx`. */
export async function copySortName(tx: Db, userId: string, sortName: string): Promise<void> {
  for (const table of ['enrolments', 'attempts'] as const)
    await tx.updateTable(table).set({ sortName }).where('userId', '=', userId).execute();
  const attempts = tx.selectFrom('attempts').select('id').where('userId', '=', userId);
  await tx.updateTable('shortAnswers').set({ sortName }).where('attemptId', 'in', attempts).execute();
}

const eb = expressionBuilder();

/** Each word of a search, as it would stand in a sort name and in an address. */
const wordsOf = (search: string): { name: string; address: string }[] =>
  search
    .split(/[\s,]+/)
    .filter(Boolean)
    .map((word) => ({ name: sortNameOf(word) || word, address: word.toLowerCase() }));

const contains = (column: string, text: string): Expression<SqlBool> =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** Holds for the courses that have every word of the search in their name. */
export const matchCourses = (search: string): Expression<SqlBool> =>
  eb.and(wordsOf(search).map(({ name }) => contains('courses.sortName', name)));

/** With more people than this to choose from, going through everyone by name fills a page sooner. */
const MOST_CANDIDATES = 500;

/** Everyone who may match, if SQLite's trigram index can narrow them down. PostgreSQL uses its own unasked. */
async function candidatesFor(db: Db, search: string): Promise<string[] | undefined> {
  const phrases = wordsOf(search)
    .map(({ name, address }) => [...new Set([name, address])])
    .filter((forms) => forms.every((form) => [...form].length >= 3))
    .map((forms) => `(${forms.map((form) => `"${form.replaceAll('"', '""')}"`).join(' OR ')})`);
  if (isPostgres(db) || phrases.length === 0) return undefined;
  const { rows } = await sql<{ ids: string; count: number }>`
    select json_group_array(id) as ids, count(*) as count
    from (select id from "userTrigrams" (${phrases.join(' AND ')}) limit ${MOST_CANDIDATES + 1})`.execute(db);
  return rows[0]!.count > MOST_CANDIDATES ? undefined : JSON.parse(rows[0]!.ids);
}

/** Holds for the users who have every word of the search in their name or address. */
export async function matchUsers(db: Db, search: string): Promise<Expression<SqlBool>> {
  const conditions: Expression<SqlBool>[] = wordsOf(search).map(({ name, address }) =>
    eb.or([contains('users.sortName', name), contains('users.email', address)]),
  );
  const ids = await candidatesFor(db, search);
  if (ids) conditions.push(sql`users.id in (select value from json_each(${JSON.stringify(ids)}))`);
  return eb.and(conditions);
}
