import { usageRoutes } from '@vlm/contract/usage';
import type { Routes } from '../../http/router';
import { describeDisk, listCourseUsage } from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(usageRoutes.disk, ({ caller }) => describeDisk(ctx, caller));
  on(usageRoutes.courses, ({ caller, query }) => listCourseUsage(ctx, caller, query));
};
