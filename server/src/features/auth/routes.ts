import { authRoutes } from '@vlm/contract/auth';
import type { Routes } from '../../http/router';
import * as auth from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(authRoutes.health, () => auth.checkHealth(ctx));
  on(authRoutes.setup, ({ body }) => auth.setUp(ctx, body));
  on(authRoutes.signIn, ({ body, request }) => auth.signIn(ctx, body, request.ip));
  on(authRoutes.redeem, ({ body }) => auth.redeemCode(ctx, body));
  on(authRoutes.refresh, ({ body }) => auth.refreshSession(ctx, body.refreshToken));
  on(authRoutes.signOut, ({ body }) => auth.endSession(ctx, body.refreshToken));
  on(authRoutes.me, ({ caller }) => auth.describeCaller(ctx, caller));
};
