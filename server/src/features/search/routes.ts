import { subtitleRoutes } from '@vlm/contract/subtitles';
import type { Routes } from '../../http/router';
import { searchCourse } from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(subtitleRoutes.search, ({ caller, params, query }) => searchCourse(ctx, caller, params.id, query));
};
