import type { User } from '@vlm/contract/auth';
import type { Db, Tables } from '../../db/tables';
import type { UserRow } from '../../db/tables/core';
import type { Caller } from '../access';

export const toUser = (row: UserRow): User => ({
  id: row.id,
  institutionId: row.institutionId,
  email: row.email ?? '',
  displayName: row.displayName,
  role: row.role,
});

export const findUser = (db: Db, by: 'id' | 'email', value: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where(by, '=', value).where('deletedAt', 'is', null).executeTakeFirst();

/** Returns the users that were new: an address that is taken is left as it is. */
export const insertUsers = (db: Db, users: UserRow[]): Promise<UserRow[]> =>
  db
    .insertInto('users')
    .values(users)
    .onConflict((clash) => clash.column('email').doNothing())
    .returningAll()
    .execute();

export const savePassword = (db: Db, id: string, passwordHash: string): Promise<UserRow> =>
  db.updateTable('users').set({ passwordHash }).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

export const findInstitution = (db: Db, id: string): Promise<Tables['institutions']> =>
  db.selectFrom('institutions').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export async function insertInstitution(db: Db, institution: Tables['institutions']): Promise<void> {
  await db.insertInto('institutions').values(institution).execute();
}

export const isSetUp = async (db: Db): Promise<boolean> =>
  (await db.selectFrom('meta').select('key').where('key', '=', 'setUp').execute()).length > 0;

/** True for one caller only, however many race. */
export async function claimSetup(db: Db): Promise<boolean> {
  const claimed = await db
    .insertInto('meta')
    .values({ key: 'setUp', value: 'yes' })
    .onConflict((clash) => clash.doNothing())
    .returning('key')
    .execute();
  return claimed.length > 0;
}

export async function saveCodes(db: Db, codes: Tables['codes'][]): Promise<void> {
  await db
    .insertInto('codes')
    .values(codes)
    .onConflict((clash) =>
      clash.column('userId').doUpdateSet((eb) => ({
        hash: eb.ref('excluded.hash'),
        expiresAt: eb.ref('excluded.expiresAt'),
        mailDueAt: eb.ref('excluded.mailDueAt'),
        mailOrigin: eb.ref('excluded.mailOrigin'),
        mailedHash: null,
        mailError: null,
      })),
    )
    .execute();
}

export async function saveMailedHash(db: Db, hash: string, mailedHash: string): Promise<void> {
  await db.updateTable('codes').set({ mailedHash }).where('hash', '=', hash).execute();
}

/** The row that a code's hash belongs to, whether the code was shown or mailed. */
export const findCode = (db: Db, hash: string, now: number): Promise<{ hash: string } | undefined> =>
  db
    .selectFrom('codes')
    .select('hash')
    .where((eb) => eb('hash', '=', hash).or('mailedHash', '=', hash))
    .where('expiresAt', '>', now)
    .executeTakeFirst();

export const takeCode = (
  db: Db,
  by: 'hash' | 'userId',
  value: string,
): Promise<{ userId: string } | undefined> =>
  db.deleteFrom('codes').where(by, '=', value).returning('userId').executeTakeFirst();

export async function insertSignIn(db: Db, signIn: Tables['signIns']): Promise<void> {
  await db.insertInto('signIns').values(signIn).execute();
}

export async function advanceSignIn(
  db: Db,
  id: string,
  generation: number,
  { now, expiresAt }: { now: number; expiresAt: number },
): Promise<Tables['signIns'] | undefined> {
  return db
    .updateTable('signIns')
    .set({ generation: generation + 1, expiresAt })
    .where('id', '=', id)
    .where('generation', 'in', [generation, generation + 1])
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

export const findCaller = (db: Db, signInId: string): Promise<Caller | undefined> =>
  db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select(['users.id', 'institutionId', 'role', 'displayName', 'signIns.id as signInId'])
    .where('signIns.id', '=', signInId)
    .executeTakeFirst();

export const deleteSignIn = (db: Db, id: string): Promise<{ userId: string } | undefined> =>
  db.deleteFrom('signIns').where('id', '=', id).returning('userId').executeTakeFirst();

export async function deleteSignInsOf(db: Db, userId: string, exceptId = ''): Promise<void> {
  await db.deleteFrom('signIns').where('userId', '=', userId).where('id', '!=', exceptId).execute();
}

export async function countTry(
  db: Db,
  key: string,
  now: number,
  expiresAt: number,
): Promise<Tables['signInTries']> {
  await db.deleteFrom('signInTries').where('key', '=', key).where('expiresAt', '<=', now).execute();
  return db
    .insertInto('signInTries')
    .values({ key, tries: 1, expiresAt })
    .onConflict((clash) =>
      clash.column('key').doUpdateSet((eb) => ({ tries: eb('signInTries.tries', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function clearTries(db: Db, key: string): Promise<void> {
  await db.deleteFrom('signInTries').where('key', '=', key).execute();
}

export async function deleteExpired(db: Db, now: number): Promise<void> {
  for (const table of ['codes', 'signIns', 'signInTries'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}

export async function hasExpired(db: Db, now: number): Promise<boolean> {
  for (const table of ['codes', 'signIns', 'signInTries'] as const) {
    if (
      await db.selectFrom(table).select('expiresAt').where('expiresAt', '<=', now).limit(1).executeTakeFirst()
    ) {
      return true;
    }
  }
  return false;
}
