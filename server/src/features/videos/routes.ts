import { videoRoutes } from '@vlm/contract/videos';
import type { Routes } from '../../http/router';
import * as videos from './catalogue';

export const routes: Routes = ({ on, ctx }) => {
  on(videoRoutes.list, ({ caller, params, query }) => videos.listVideos(ctx, caller, params.id, query));
  on(videoRoutes.get, ({ caller, params }) => videos.getVideo(ctx, caller, params.id));
  on(videoRoutes.update, ({ caller, params, body }) => videos.updateVideo(ctx, caller, params.id, body));
  on(videoRoutes.remove, ({ caller, params }) => videos.deleteVideo(ctx, caller, params.id));
  on(videoRoutes.retry, ({ caller, params }) => videos.retryVideo(ctx, caller, params.id));
  on(videoRoutes.saveProgress, ({ caller, params, body }) =>
    videos.saveProgress(ctx, caller, params.id, body),
  );
};
