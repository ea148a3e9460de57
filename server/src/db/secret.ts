import { randomBytes } from 'node:crypto';
import type { Db } from './tables';

/** The signing secret lives in the database, so that every node and every backup has the same one. */
export async function loadSecret(db: Db): Promise<Buffer> {
  const stored = db.selectFrom('meta').select('value').where('key', '=', 'secret');
  if (!(await stored.executeTakeFirst())) {
    await db
      .insertInto('meta')
      .values({ key: 'secret', value: randomBytes(32).toString('hex') })
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  return Buffer.from((await stored.executeTakeFirstOrThrow()).value, 'hex');
}
