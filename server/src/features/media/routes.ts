import { mediaRoute, videoRoutes } from '@vlm/contract/videos';
import type { Routes } from '../../http/router';
import { sendObject } from '../../http/send-object';
import { firstPlaylists, mediaBehind } from './service';

export const routes: Routes = ({ app, on, ctx }) => {
  on(videoRoutes.playlists, ({ caller, params }) => firstPlaylists(ctx, caller, params.id));
  app.route<{ Params: { token: string; name: string } }>({
    method: ['GET', 'HEAD'],
    url: mediaRoute.path,
    config: { open: true, inert: true },
    compress: false,
    schema: { summary: mediaRoute.summary, security: [] },
    async handler(request, reply) {
      const media = await mediaBehind(ctx, request.params.token, request.params.name);
      if ('key' in media) return sendObject(ctx.storage, request, reply, media);
      reply.headers({ ...media.headers, vary: 'accept-encoding' });
      if (!media.gzipped || !request.headers['accept-encoding']?.includes('gzip')) return media.text;
      return reply.header('content-encoding', 'gzip').send(media.gzipped);
    },
  });
};
