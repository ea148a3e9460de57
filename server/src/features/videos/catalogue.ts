import type { Page, PageQuery } from '@vlm/contract/common';
import type { Video, VideoDetail } from '@vlm/contract/videos';
import { iso } from '../../adapters/clock';
import { type Context, transact } from '../../context';
import { flag } from '../../db/columns';
import type { VideoRow } from '../../db/tables/videos';
import { conflict, notFound } from '../../errors';
import { type Caller, requireCourse } from '../access';
import { lockCourse } from '../courses/service';
import { mediaLink } from '../media/links';
import { offered } from '../media/playlists';
import { subtitledAmong, tracksOf } from '../subtitles/service';
import { changeVideo, dropVideo, proceed } from './lifecycle';
import * as queries from './queries';
import { renditionsOf, requireVideo } from './service';

/** Few people sit through the closing words. */
const COMPLETED_SHARE = 0.95;

/** Reads what the caller sees of these videos in one go, and returns the function that shows one of them. */
async function presenter(ctx: Context, caller: Caller, rows: VideoRow[]): Promise<(row: VideoRow) => Video> {
  const ids = rows.map((row) => row.id);
  const subtitled = await subtitledAmong(ctx, ids);
  const watches = await queries.watchedAmong(ctx.db, caller.id, ids);
  const watched = new Map(
    watches.map(({ videoId, positionSec, completed, updatedAt }) => [
      videoId,
      { positionSec, completed: completed === 1, updatedAt: iso(updatedAt) },
    ]),
  );
  return (row) => ({
    ...row,
    hasSubtitles: subtitled.has(row.id),
    posterUrl: row.posterKey && `${mediaLink(ctx, caller, row.id).path}/poster.jpg`,
    watched: watched.get(row.id) ?? null,
    createdAt: iso(row.createdAt),
  });
}

export async function listVideos(
  ctx: Context,
  caller: Caller,
  courseId: string,
  query: PageQuery,
): Promise<Page<Video> & { resume: Video | null }> {
  const { teaches } = await requireCourse(ctx, caller, courseId);
  const page = await queries.pageVideos(ctx.db, courseId, !teaches, query);
  const resume = await queries.lastUnfinished(ctx.db, caller.id, courseId);
  const toVideo = await presenter(ctx, caller, resume ? [...page.items, resume] : page.items);
  return { ...page, items: page.items.map(toVideo), resume: resume ? toVideo(resume) : null };
}

export async function getVideo(ctx: Context, caller: Caller, id: string): Promise<VideoDetail> {
  const { row } = await requireVideo(ctx, caller, id);
  const { path, expiresAt } = mediaLink(ctx, caller, id);
  const ready = row.state === 'ready';
  const { pictures, sound } = offered(ready ? await renditionsOf(ctx, id) : []);
  return {
    ...(await presenter(ctx, caller, [row]))(row),
    tracks: await tracksOf(ctx, id),
    playbackUrl: ready ? `${path}/master.m3u8` : null,
    playbackExpiresAt: ready ? iso(expiresAt) : null,
    qualities: pictures.map(({ id: renditionId, width, height, bitsPerSec }) => ({
      width,
      height,
      bitsPerSec: bitsPerSec + (sound?.bitsPerSec ?? 0),
      url: `${path}/master-${renditionId}.m3u8`,
    })),
    next: (await queries.nextReady(ctx.db, row)) ?? null,
  };
}

async function moveVideo(tx: Context, courseId: string, id: string, wanted: number): Promise<void> {
  await lockCourse(tx, courseId);
  const row = await queries.findVideo(tx.db, id);
  if (!row) throw notFound();
  const position = Math.min(wanted, (await queries.countVideos(tx.db, courseId)) - 1);
  await queries.shiftFrom(tx.db, courseId, row.position, -1);
  await queries.shiftFrom(tx.db, courseId, position, 1);
  await changeVideo(tx, id, { position });
}

export async function updateVideo(
  ctx: Context,
  caller: Caller,
  id: string,
  { title, position }: { title?: string; position?: number },
): Promise<VideoDetail> {
  const { course } = await requireVideo(ctx, caller, id, { teach: true });
  await transact(ctx, async (tx) => {
    if (position !== undefined) await moveVideo(tx, course.id, id, position);
    if (title !== undefined) await changeVideo(tx, id, { title });
  });
  return getVideo(ctx, caller, id);
}

export async function deleteVideo(ctx: Context, caller: Caller, id: string): Promise<void> {
  const { course } = await requireVideo(ctx, caller, id, { teach: true });
  await transact(ctx, (tx) => dropVideo(tx, course.id, id));
}

/** Goes on from where the video failed. For one that is already on its way, it changes nothing. */
export async function retryVideo(ctx: Context, caller: Caller, id: string): Promise<VideoDetail> {
  const { row } = await requireVideo(ctx, caller, id, { teach: true });
  if (row.state === 'ready')
    throw conflict('not_failed', 'This video is ready, so there is nothing to retry.');
  await transact(ctx, async (tx) => {
    const failed = await queries.updateVideo(tx.db, id, { error: null }, { state: 'failed' });
    if (failed) await proceed(tx, failed);
  });
  return getVideo(ctx, caller, id);
}

export async function saveProgress(
  ctx: Context,
  caller: Caller,
  id: string,
  { positionSec, completed }: { positionSec: number; completed?: boolean },
): Promise<void> {
  const { state, durationSec } = (await requireVideo(ctx, caller, id)).row;
  if (state !== 'ready') throw conflict('not_ready', 'This video is not ready to watch.');
  await queries.saveWatch(ctx.db, {
    userId: caller.id,
    videoId: id,
    positionSec: Math.min(positionSec, durationSec),
    completed: flag(completed ?? positionSec >= durationSec * COMPLETED_SHARE),
    updatedAt: ctx.clock.now(),
  });
}
