import { mediaTypes } from '@vlm/contract/subtitle-files';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import type { Routes } from '../../http/router';
import * as subtitles from './service';

export const routes: Routes = ({ on, ctx }) => {
  on(subtitleRoutes.put, ({ caller, params, body }) =>
    subtitles.putTrack(ctx, caller, params.id, params.lang, body),
  );
  on(subtitleRoutes.remove, ({ caller, params }) =>
    subtitles.removeTrack(ctx, caller, params.id, params.lang),
  );
  on(subtitleRoutes.download, async ({ caller, params, query: { format }, reply }) => {
    const file = await subtitles.trackFile(ctx, caller, params.id, params.lang, format);
    reply.type(`${mediaTypes[format]}; charset=utf-8`);
    return Buffer.from(file);
  });
  on(subtitleRoutes.cues, async ({ caller, params, query, reply }) => {
    const items = await subtitles.cuesJson(ctx, caller, params.id, query.lang);
    reply.type('application/json; charset=utf-8');
    return Buffer.from(`{"items":${items}}`);
  });
};
