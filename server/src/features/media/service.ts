import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { SECOND } from '../../adapters/clock';
import { type Context, perServer } from '../../context';
import { notFound } from '../../errors';
import type { ServedObject } from '../../http/send-object';
import type { Caller } from '../access';
import { playlistOf, renditionsOf, requireVideo } from '../videos/service';
import { type Grant, requireGrant } from './grants';
import { mediaLink } from './links';
import { masterPlaylist, offered } from './playlists';

export interface Playlist {
  text: string;
  gzipped?: Buffer;
  headers: Record<string, string>;
}

const PLAYLIST_TYPE = 'application/vnd.apple.mpegurl';

/** An hour's playlist is 60 KB of text and a tenth of that compressed, and a player needs two before it can start. */
const playlistsOf = perServer(
  (ctx) =>
    new LRUCache<string, Omit<Playlist, 'headers'>>({
      maxSize: 16 * 2 ** 20,
      sizeCalculation: ({ text }) => text.length,
      ignoreFetchAbort: true,
      async fetchMethod(id) {
        const text = await playlistOf(ctx, id);
        return { text, gzipped: await promisify(gzip)(text) };
      },
    }),
);

const lastingHeaders = ({ clock }: Context, grant: Grant, type: string): Record<string, string> => ({
  'content-type': type,
  'cache-control': `private, max-age=${Math.floor((grant.expiresAt - clock.now()) / SECOND)}, immutable`,
});

/** `master` offers every quality, and `master-ID` only that rendition. */
function masterOf(grant: Grant, onlyId?: string): Playlist | undefined {
  const { pictures, sound } = offered(grant.renditions);
  if (pictures.length === 0 && !sound) return undefined;
  const only = grant.renditions.find(({ id, kind }) => id === onlyId && kind === 'picture');
  if (onlyId && !only) return undefined;
  return {
    text: masterPlaylist({ pictures: only ? [only] : pictures, sound }),
    headers: { 'content-type': PLAYLIST_TYPE, 'cache-control': 'no-store' },
  };
}

async function find(ctx: Context, grant: Grant, name: string): Promise<Playlist | ServedObject | undefined> {
  const master = /^master(?:-(\w+))?\.m3u8$/.exec(name);
  if (master) return masterOf(grant, master[1]);
  if (name === 'poster.jpg' && grant.posterKey) {
    const sizeBytes = await ctx.storage.size(grant.posterKey);
    const headers = lastingHeaders(ctx, grant, 'image/jpeg');
    return sizeBytes ? { key: grant.posterKey, sizeBytes, headers } : undefined;
  }
  for (const { id, kind, storageKey, sizeBytes } of grant.renditions) {
    if (name === `${id}.m3u8`)
      return {
        ...(await playlistsOf(ctx).forceFetch(id)),
        headers: lastingHeaders(ctx, grant, PLAYLIST_TYPE),
      };
    if (name === `${id}.mp4`) {
      const type = kind === 'picture' ? 'video/mp4' : 'audio/mp4';
      return { key: storageKey, sizeBytes, headers: lastingHeaders(ctx, grant, type) };
    }
  }
  return undefined;
}

/** The playlist or stored object of this name, behind a signed link. */
export async function mediaBehind(
  ctx: Context,
  token: string,
  name: string,
): Promise<Playlist | ServedObject> {
  const found =
    (await find(ctx, await requireGrant(ctx, token), name)) ??
    // Another node may have offered a rendition that this one has not yet heard of.
    (await find(ctx, await requireGrant(ctx, token, true), name));
  if (!found) throw notFound();
  return found;
}

/** The master playlist, with those of the lowest picture and the sound. Asking for them in turn takes three trips. */
export async function firstPlaylists(
  ctx: Context,
  caller: Caller,
  videoId: string,
): Promise<{ items: { url: string; text: string }[] }> {
  const { row } = await requireVideo(ctx, caller, videoId);
  if (row.state !== 'ready') return { items: [] };
  const { path } = mediaLink(ctx, caller, videoId);
  const { pictures, sound } = offered(await renditionsOf(ctx, videoId));
  const items = [{ url: `${path}/master.m3u8`, text: masterPlaylist({ pictures, sound }) }];
  for (const { id } of [pictures[0], sound].filter((rendition) => rendition !== undefined))
    items.push({ url: `${path}/${id}.m3u8`, text: (await playlistsOf(ctx).forceFetch(id)).text });
  return { items };
}
