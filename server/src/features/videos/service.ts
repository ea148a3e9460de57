import type { Context } from '../../context';
import type { VideoRow } from '../../db/tables/videos';
import { notFound } from '../../errors';
import { type Access, type Caller, type Need, requireInCourse } from '../access';
import type { Rendition } from '../media/playlists';
import * as queries from './queries';

export { addVideo, dropVideo, markUploaded, originalKey, rejectSubtitles, setSourceLang } from './lifecycle';

/** Students see a video only once it is ready. */
export async function requireVideo(
  ctx: Context,
  caller: Caller,
  id: string,
  need?: Need,
): Promise<Access & { row: VideoRow }> {
  const access = await requireInCourse(ctx, caller, await queries.findVideo(ctx.db, id), need);
  if (!access.teaches && access.row.state !== 'ready') throw notFound();
  return access;
}

/** Retired ones included. */
export const renditionsOf = ({ db }: Context, videoId: string): Promise<Rendition[]> =>
  queries.renditionsOf(db, videoId);

export async function playlistOf({ db }: Context, renditionId: string): Promise<string> {
  const row = await queries.findPlaylist(db, renditionId);
  if (!row) throw notFound();
  return row.playlist;
}
