import type { Config } from '../config';
import { migrations } from '../db/migrations';
import { resetAccess } from '../features/members/service';
import { closeContext, openContext, originOf } from '../server';
import { withExistingDatabase } from './database';

/** A link with which this person sets a new password. It is for an admin who has nobody to ask for one. */
export async function resetLink(config: Config, email: string): Promise<string> {
  const applied = await withExistingDatabase(config, async (_, names) => names.length);
  if (applied < Object.keys(migrations).length)
    throw new Error(
      'This data is from an older version of vlm. Restart the server first, which upgrades it.',
    );
  const ctx = await openContext(config);
  const origin = config.PUBLIC_URL ?? originOf(config.HOST, config.PORT);
  return (await resetAccess(ctx, email, origin).finally(() => closeContext(ctx))).link;
}
