import { videoRoutes } from '@vlm/contract/videos';
import type { default as Hls, HlsConfig, Loader, LoaderContext } from 'hls.js';
import { call } from './http';
import { serverUrl } from './server';

/** The playlists of the video that was opened last, by address. Each serves once. */
let ahead = Promise.resolve(new Map<string, string>());

/** Asks for a video's first playlists beside its details, and not one by one after them. */
export function prefetchPlaylists(id: string): void {
  ahead = call(videoRoutes.playlists, { params: { id } }).then(
    ({ items }) => new Map(items.map(({ url, text }) => [serverUrl(url), text])),
    // The player then asks for them itself, and reports what is wrong.
    () => new Map(),
  );
}

/** An hls.js loader that uses the network only for playlists that were not fetched ahead. */
export const playlistLoader = (Player: typeof Hls): HlsConfig['pLoader'] =>
  class extends Player.DefaultConfig.loader {
    private stopped = false;

    override load(...[context, config, callbacks]: Parameters<Loader<LoaderContext>['load']>): void {
      this.context = context;
      void ahead.then((texts) => {
        if (this.stopped) return;
        const data = texts.get(context.url);
        if (!texts.delete(context.url)) return super.load(context, config, callbacks);
        callbacks.onSuccess({ url: context.url, data }, this.stats, context, null);
      });
    }

    override abort(): void {
      this.stopped = true;
      super.abort();
    }

    override destroy(): void {
      this.stopped = true;
      super.destroy();
    }
  } as HlsConfig['pLoader'];
