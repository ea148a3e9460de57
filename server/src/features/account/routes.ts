import { accountRoutes } from '@vlm/contract/account';
import type { Routes } from '../../http/router';
import * as account from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(accountRoutes.rename, ({ caller, body }) => account.changeUser(ctx, caller, body));
  on(accountRoutes.changePassword, ({ caller, body, request }) =>
    account.changePassword(ctx, caller, body, request.ip),
  );
  on(accountRoutes.remove, ({ caller, body, request }) =>
    account.deleteOwnAccount(ctx, caller, body.password, request.ip),
  );
};
