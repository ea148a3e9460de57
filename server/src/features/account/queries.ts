import type { Db } from '../../db/tables';
import type { UserRow } from '../../db/tables/core';

export const updateUser = (db: Db, id: string, changes: Partial<UserRow>): Promise<UserRow | undefined> =>
  db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();

/** Up to two of the admins who can sign in. */
export async function someAdmins(db: Db, institutionId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('institutionId', '=', institutionId)
    .where('role', '=', 'admin')
    .where('passwordHash', 'is not', null)
    .limit(2)
    .execute();
  return rows.map((row) => row.id);
}

export async function deletePersonalRows(db: Db, userId: string): Promise<void> {
  for (const table of ['codes', 'enrolments', 'grades', 'notifications', 'watchProgress'] as const)
    await db.deleteFrom(table).where('userId', '=', userId).execute();
}
