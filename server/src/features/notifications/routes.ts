import { notificationRoutes } from '@vlm/contract/notifications';
import type { Routes } from '../../http/router';
import { listNotifications, markRead } from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(notificationRoutes.list, ({ caller, query }) => listNotifications(ctx, caller, query));
  on(notificationRoutes.markRead, ({ caller, body }) => markRead(ctx, caller, body));
};
