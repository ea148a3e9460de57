import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { withOptions } from '../../adapters/ffmpeg';
import { prepareFilters } from '../../adapters/ffmpeg/filters';
import { probe } from '../../adapters/ffmpeg/probe';
import type { Context } from '../../context';
import type { RenditionRow, VideoRow } from '../../db/tables/videos';
import { discard } from '../trash/service';
import { originalKey, videoFolder } from './lifecycle';
import * as queries from './queries';
import type { Made, Workshop } from './renditions';

export interface Attempt extends Workshop {
  /** Where this stage's objects go. */
  storageFolder: string;
  store(made: Made): Promise<RenditionRow>;
  /** Like `Promise.all`, but a failure stops the other programs, and waits until they have let go of the folder. */
  all: typeof Promise.all;
}

/** Removes what this attempt, or one that crashed, stored and no row names. */
async function sweep(ctx: Context, { id, stage }: VideoRow, folder: string): Promise<void> {
  const video = await queries.findVideo(ctx.db, id);
  if (!video) return discard(ctx, folder);
  // Another worker may still be at this stage, with objects that it has yet to name.
  if (video.stage === stage) return;
  const named = [video.posterKey, ...(await queries.renditionsOf(ctx.db, id)).map((row) => row.storageKey)];
  for await (const { key } of ctx.storage.list(folder)) if (!named.includes(key)) await discard(ctx, key);
}

/** Lends `work` the video's original and a folder. Its programs stop at shutdown, or when the video is deleted. */
export async function attempt(
  ctx: Context,
  video: VideoRow,
  { niceness, signal }: { niceness: number; signal: AbortSignal },
  work: (attempt: Attempt) => Promise<void>,
): Promise<void> {
  const { id, courseId, stage } = video;
  const storageFolder = `${videoFolder(courseId, id)}/${stage}`;
  const folder = await mkdtemp(join(ctx.scratchDir, 'video-'));
  const stopping = new AbortController();
  const stop = (): void => stopping.abort(signal.reason);
  signal.addEventListener('abort', stop);
  const unsubscribe = ctx.events.subscribe((event) => {
    if (event.type !== 'changed' || event.topic !== 'videos' || event.courseId !== courseId) return;
    // If the database is away, the next event or the end of the work will tell.
    queries.findVideo(ctx.db, id).then((row) => row ?? stop(), Boolean);
  });

  async function store({ path, ...fields }: Made): Promise<RenditionRow> {
    const storageKey = `${storageFolder}/${fields.id}.mp4`;
    await ctx.storage.putFile(storageKey, path);
    return { ...fields, videoId: id, storageKey, retiredAt: null };
  }

  // The tasks that are stopped fail too, and must not hide the failure that stopped them.
  let cause: unknown;
  const all = ((tasks: unknown[]) =>
    Promise.all(tasks).catch(async (error: unknown) => {
      cause ??= error;
      stop();
      await Promise.allSettled(tasks);
      throw cause;
    })) as typeof Promise.all;

  try {
    signal.throwIfAborted();
    await ctx.storage.withFile(originalKey(courseId, id), async (path) => {
      const ffmpeg = withOptions(ctx.ffmpeg, { cwd: folder, niceness, signal: stopping.signal });
      const source = await probe(ffmpeg, path);
      await prepareFilters(folder, source.picture);
      await work({ ffmpeg, source, folder, storageFolder, store, all });
    });
  } catch (error) {
    if (await queries.findVideo(ctx.db, id)) throw error;
  } finally {
    unsubscribe();
    signal.removeEventListener('abort', stop);
    await rm(folder, { recursive: true, force: true });
    await sweep(ctx, video, storageFolder);
  }
}
