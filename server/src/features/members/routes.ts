import { memberRoutes } from '@vlm/contract/members';
import type { Routes } from '../../http/router';
import * as members from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(memberRoutes.invite, ({ caller, body }) => members.invite(ctx, caller, body));
};
