import { randomUUID } from 'node:crypto';
import { MINUTE } from '../adapters/clock';
import type { Db } from './tables';

export const HOLD_PREFIX = 'hold:';
/** A backup that was killed holds the trash back for no longer than this. */
const HOLD_MS = 10 * MINUTE;

/** Whether a backup needs every stored object to stay where it is. */
export async function removalsAreHeld(db: Db): Promise<boolean> {
  const holds = await db.selectFrom('meta').select('value').where('key', 'like', `${HOLD_PREFIX}%`).execute();
  return holds.some(({ value }) => Number(value) > Date.now());
}

/** Runs `work` while no discarded object is removed, in any process. Rejects if the hold ran out on the way. */
export async function holdingRemovals<T>(db: Db, work: () => Promise<T>): Promise<T> {
  const key = HOLD_PREFIX + randomUUID();
  let until = Infinity;
  let lapsed = false;
  async function renew(): Promise<void> {
    const next = Date.now() + HOLD_MS;
    await db
      .insertInto('meta')
      .values({ key, value: String(next) })
      .onConflict((clash) => clash.column('key').doUpdateSet({ value: String(next) }))
      .execute();
    lapsed ||= Date.now() > until;
    until = next;
  }

  await renew();
  let renewing: Promise<void> | undefined;
  const timer = setInterval(() => (renewing = renew().catch(() => {})), MINUTE);
  try {
    const result = await work();
    await renew();
    if (lapsed)
      throw new Error('The database was out of reach for too long, so media may be missing. Try again.');
    return result;
  } finally {
    clearInterval(timer);
    await renewing;
    await db.deleteFrom('meta').where('key', '=', key).execute();
  }
}
