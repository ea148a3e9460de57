import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { HOUR, SECOND } from '../../adapters/clock';
import type { OnProgress } from '../../adapters/ffmpeg/convert';
import type { Picture, Sound } from '../../adapters/ffmpeg/probe';
import { BadMedia, Killed } from '../../adapters/ffmpeg/run';
import { footageOf, makePoster } from '../../adapters/ffmpeg/stills';
import { outageOf } from '../../adapters/outages';
import { type Context, perServer, transact } from '../../context';
import type { RenditionRow, VideoRow } from '../../db/tables/videos';
import { linkLifeMs } from '../media/links';
import { offered } from '../media/playlists';
import { discard } from '../trash/service';
import { importTexts } from './embedded';
import { draftOf, ladderOf } from './ladders';
import { announce, changeVideo, proceed } from './lifecycle';
import * as queries from './queries';
import { makePictures, makeSound, tryCopy } from './renditions';
import { type Attempt, attempt } from './workshop';

/** The API outranks a first rendition, which outranks every ladder. */
const FIRST_NICENESS = 3;
const LADDER_NICENESS = 15;
const PROGRESS_EVERY_MS = 2 * SECOND;
const MAX_KILLS = 3;

const killsOf = perServer(() => new LRUCache<string, number>({ max: 1000 }));

/** Why another attempt would be of no use. Undefined for a fault of the machine, which will pass. */
function lastingCause(ctx: Context, id: string, error: unknown): string | undefined {
  if (error instanceof BadMedia) return error.message;
  if (!(error instanceof Killed)) return undefined;
  const kills = (killsOf(ctx).get(id) ?? 0) + 1;
  killsOf(ctx).set(id, kills % MAX_KILLS);
  return kills < MAX_KILLS
    ? undefined
    : 'The server ran out of memory for this file. Try a smaller version of it.';
}

/** Returns a listener for each of the tasks that run side by side. The slowest is the video's progress. */
function progressOf(ctx: Context, id: string, tasks: number): OnProgress[] {
  const shares = Array<number>(tasks).fill(0);
  let saved = { share: 0, at: performance.now() - PROGRESS_EVERY_MS / 2 };
  return shares.map((_, task) => (done) => {
    shares[task] = done;
    const share = Math.min(0.99, ...shares);
    if (share < saved.share + 0.01 || performance.now() < saved.at + PROGRESS_EVERY_MS) return;
    saved = { share, at: performance.now() };
    changeVideo(ctx, id, { processingProgress: share, error: null }, { state: 'processing' }).catch(
      (err: unknown) => ctx.log.warn({ err, videoId: id }, 'could not save the progress of a video'),
    );
  });
}

async function firstTrack(shop: Attempt, stream: Picture | Sound, onProgress?: OnProgress) {
  const copy = await tryCopy(shop, stream, onProgress);
  if (copy) return shop.store(copy);
  if ('channels' in stream) return shop.store(await makeSound(shop, stream, onProgress));
  const encoding = draftOf(stream, await footageOf(shop.ffmpeg, shop.source, 3));
  const [draft] = await makePictures(shop, stream, encoding, onProgress);
  return shop.store(draft!);
}

async function storePoster(ctx: Context, { ffmpeg, source, storageFolder }: Attempt): Promise<string | null> {
  const jpeg = await makePoster(ffmpeg, source);
  if (!jpeg) return null;
  const key = `${storageFolder}/${randomUUID()}.jpg`;
  await ctx.storage.put(key, jpeg);
  return key;
}

async function buildFirst(ctx: Context, video: VideoRow, shop: Attempt): Promise<void> {
  const streams = [shop.source.picture, shop.source.sound].filter((stream) => stream !== undefined);
  const listeners = progressOf(ctx, video.id, streams.length);
  const [renditions, posterKey] = await shop.all([
    shop.all(streams.map((stream, task) => firstTrack(shop, stream, listeners[task]))),
    storePoster(ctx, shop),
    importTexts(ctx, shop, video),
  ]);
  const durationSec = Math.max(1, Math.round(shop.source.durationSec));
  await transact(ctx, async (tx) => {
    const row = await changeVideo(
      tx,
      video.id,
      { stage: 'ladder', durationSec, posterKey },
      { stage: 'first' },
    );
    if (!row) return;
    await queries.insertRenditions(tx.db, renditions);
    if (row.errorSource !== 'subtitles') await proceed(tx, row);
  });
}

export const awaitingFirst = ({ db }: Context): Promise<string[]> =>
  queries.videosAt(db, 'first', 'processing');

/** Makes a video playable by the quickest way that there is, and marks it ready. */
export async function makeFirst(ctx: Context, id: string, signal: AbortSignal): Promise<void> {
  const video = await queries.findVideo(ctx.db, id);
  if (video?.stage !== 'first' || video.state !== 'processing') return;
  try {
    await attempt(ctx, video, { niceness: FIRST_NICENESS, signal }, (shop) => buildFirst(ctx, video, shop));
  } catch (err) {
    if (signal.aborted) throw err;
    const error = lastingCause(ctx, id, err);
    if (!error) {
      const waitingFor =
        outageOf(err)?.message ?? 'The server could not process this video, and keeps trying.';
      if (waitingFor !== video.error)
        await changeVideo(ctx, id, { error: waitingFor }, { state: 'processing' });
      throw err;
    }
    ctx.log.warn({ err, videoId: id }, 'a video cannot be used');
    await changeVideo(ctx, id, { state: 'failed', error, errorSource: 'video' }, { stage: 'first' });
  }
}

async function buildLadder(ctx: Context, id: string, shop: Attempt): Promise<void> {
  const { picture, sound } = shop.source;
  const before = offered(await queries.renditionsOf(ctx.db, id));
  const [first] = before.pictures;
  const added: RenditionRow[] = [];
  const retired: string[] = [];
  if (picture && first) {
    const footage = await footageOf(shop.ffmpeg, shop.source, 5);
    const encoding = ladderOf(picture, footage, first.interim ? undefined : first);
    for (const made of await makePictures(shop, picture, encoding)) added.push(await shop.store(made));
    if (encoding.keyframes !== 'source') retired.push(first.id);
  }
  if (sound && before.sound?.interim) {
    added.push(await shop.store(await makeSound(shop, sound)));
    retired.push(before.sound.id);
  }
  await transact(ctx, async (tx) => {
    if (!(await changeVideo(tx, id, { stage: 'done' }, { stage: 'ladder' }))) return;
    await queries.insertRenditions(tx.db, added);
    for (const renditionId of retired) await queries.retireRendition(tx.db, renditionId, tx.clock.now());
  });
}

export const awaitingLadder = ({ db }: Context): Promise<string[]> => queries.videosAt(db, 'ladder', 'ready');

/** Makes the other qualities of a ready video, and offers them all in one step. */
export async function makeLadder(ctx: Context, id: string, signal: AbortSignal): Promise<void> {
  const video = await queries.findVideo(ctx.db, id);
  if (video?.stage !== 'ladder') return;
  try {
    await attempt(ctx, video, { niceness: LADDER_NICENESS, signal }, (shop) => buildLadder(ctx, id, shop));
  } catch (err) {
    if (signal.aborted || !lastingCause(ctx, id, err)) throw err;
    ctx.log.error({ err, videoId: id }, 'a video keeps only its first rendition');
    await queries.updateVideo(ctx.db, id, { stage: 'done' }, { stage: 'ladder' });
  }
}

/** Renditions that were replaced so long ago that every link from before is out of date. */
export const outlived = (ctx: Context): Promise<string[]> =>
  queries.retiredBy(ctx.db, ctx.clock.now() - linkLifeMs(ctx) - HOUR);

export function dropRendition(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await queries.deleteRendition(tx.db, id);
    const video = row && (await queries.findVideo(tx.db, row.videoId));
    if (!row || !video) return;
    await discard(tx, row.storageKey);
    announce(tx, video.courseId);
  });
}
