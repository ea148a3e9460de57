import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { type VideoDetail, videoRoutes } from '@vlm/contract/videos';
import { createFfmpeg } from '../../src/adapters/ffmpeg';
import type { Client } from './client';

export const ffmpeg = createFfmpeg({ FFMPEG_PATH: process.env.FFMPEG_PATH || 'ffmpeg' });
export const clipFolder = fileURLToPath(new URL('../../../.cache/clips', import.meta.url));

/** The path of what ffmpeg makes from these arguments. It is made once, and kept between runs. */
export async function cachedFile(extension: string, args: string[]) {
  const path = join(clipFolder, `${createHash('sha1').update(args.join('\n')).digest('hex')}.${extension}`);
  if (existsSync(path)) return path;
  await mkdir(clipFolder, { recursive: true });
  const draft = join(clipFolder, `${randomUUID()}.${extension}`);
  await ffmpeg
    .run([...args, draft])
    .catch((error) => Promise.reject(new Error(error.cause ?? error.message)));
  await rename(draft, path);
  return path;
}

/** Repeats a file, without encoding, until it is this long. */
export const looped = (path: string, seconds: number) =>
  cachedFile(path.split('.').at(-1)!, ['-stream_loop', '-1', '-i', path, '-t', `${seconds}`, '-c', 'copy']);

export interface Clip {
  seconds?: number;
  kind?: 'slides' | 'camera';
  /** The width follows, at 16:9. */
  height?: number;
}

/** The path of an H.264 MP4 with a tone. Even an hour takes only seconds to make. */
export async function clip({ seconds = 4, kind = 'slides', height = 180 }: Clip = {}) {
  const size = `s=${(height * 16) / 9}x${height}`;
  const picture =
    kind === 'slides' ? `testsrc=${size}:r=1,fps=5` : `testsrc2=${size}:r=25,noise=alls=12:allf=t`;
  const unit = await cachedFile('mp4', [
    ...[
      '-f',
      'lavfi',
      '-i',
      picture,
      '-f',
      'lavfi',
      '-i',
      'sine=440:r=48000',
      '-t',
      `${Math.min(seconds, 8)}`,
    ],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p', '-bf', '0'],
    ...['-force_key_frames', 'expr:gte(t,n_forced*2)', '-c:a', 'aac', '-b:a', '32k'],
  ]);
  return seconds <= 8 ? unit : looped(unit, seconds);
}

/** Asks for a video until `isDone` holds: by default, until it is ready or has failed. */
export async function waitForVideo(
  teacher: Client,
  id: string,
  isDone = (video: VideoDetail) => video.state === 'ready' || video.state === 'failed',
  timeoutMs = 110_000,
  everyMs = 25,
) {
  for (const deadline = Date.now() + timeoutMs; ; await setTimeout(everyMs)) {
    const video = await teacher.call(videoRoutes.get, { params: { id } });
    if (isDone(video)) return video;
    if (Date.now() > deadline) throw new Error(`The video is still ${video.state}: ${video.error}`);
  }
}

export interface NewVideo extends Clip {
  title?: string;
  /** A file to upload, in place of a generated clip. */
  path?: string;
  /** The text of a WebVTT or SRT file. */
  subtitles?: string;
  lang?: string;
  /** Also waits until it has several qualities. */
  ladder?: boolean;
}

/** Uploads a clip through the API, and returns the video once it is ready. */
export async function addReadyVideo(instructor: Client, courseId: string, options: NewVideo = {}) {
  const { title = 'Lecture', path, subtitles, lang = 'en', ladder } = options;
  const bytes = await readFile(path ?? (await clip(options)));
  const id = await instructor.upload(courseId, 'video', `${title}.mp4`, bytes);
  if (subtitles)
    await instructor.call(subtitleRoutes.put, { params: { id, lang }, body: Buffer.from(subtitles) });
  const video = await waitForVideo(instructor, id);
  if (video.state === 'failed') throw new Error(video.error!);
  return ladder ? waitForVideo(instructor, id, ({ qualities }) => qualities.length > 1, 900_000) : video;
}
