import type { User } from '@vlm/contract/auth';
import type { Invitation } from '@vlm/contract/members';
import { type Context, transact } from '../../context';
import { type Caller, requireAdmin } from '../access';
import { addUser, issueCodes, toUser } from '../auth/service';

export function invite(
  ctx: Context,
  caller: Caller,
  person: Invitation,
): Promise<{ user: User; code: string }> {
  requireAdmin(caller);
  return transact(ctx, async (tx) => {
    const user = await addUser(tx, caller.institutionId, person);
    const [code = ''] = await issueCodes(tx, [user.id]);
    return { user: toUser(user), code };
  });
}
