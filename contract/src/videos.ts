import { z } from 'zod';
import { id, pageOf, pageQuery, text, timestamp } from './common';
import { limits } from './limits';
import { defineRoutes, type Route } from './route';
import { track } from './subtitles';

export const videoTitle = text('Title', limits.title);

const watchProgress = z.object({ positionSec: z.int().min(0), completed: z.boolean() });

export const video = z.object({
  id,
  courseId: id,
  title: z.string(),
  position: z.int(),
  durationSec: z.int(),
  state: z.enum(['uploading', 'processing', 'ready', 'failed']),
  /** How far processing is, from 0 to 1. */
  processingProgress: z.number(),
  /** Why it failed or, while it is processing, what it is waiting for. */
  error: z.string().nullable(),
  /** Whether the video or its subtitle file made it fail. */
  errorSource: z.enum(['video', 'subtitles']).nullable(),
  sourceLang: z.string(),
  hasSubtitles: z.boolean(),
  /** A signed path on the server. */
  posterUrl: z.string().nullable(),
  watched: watchProgress.extend({ updatedAt: timestamp }).nullable(),
  createdAt: timestamp,
});
export type Video = z.output<typeof video>;

export const videoDetail = video.extend({
  tracks: z.array(track),
  /** The signed path of the HLS master playlist, once the video is ready. */
  playbackUrl: z.string().nullable(),
  playbackExpiresAt: timestamp.nullable(),
  /** Lowest first; empty for sound alone. Each `url` is a master playlist with that rendition only. */
  qualities: z.array(z.object({ width: z.int(), height: z.int(), bitsPerSec: z.int(), url: z.string() })),
  next: z.object({ id, title: z.string() }).nullable(),
});
export type VideoDetail = z.output<typeof videoDetail>;

export const videoRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/courses/:id/videos',
    summary: "A course's videos in order, and the one to continue with. Students see only ready ones",
    query: pageQuery,
    reply: pageOf(video).extend({ resume: video.nullable() }),
  },
  get: { method: 'GET', path: '/videos/:id', summary: 'One video, with its links', reply: videoDetail },
  playlists: {
    method: 'GET',
    path: '/videos/:id/playlists',
    summary: 'The playlists that a player reads first, in one reply, each with its signed path',
    reply: z.object({ items: z.array(z.object({ url: z.string(), text: z.string() })) }),
  },
  update: {
    method: 'PATCH',
    path: '/videos/:id',
    summary: 'Rename a video, or move it to another position (the first is 0)',
    body: z.object({ title: videoTitle, position: z.int().min(0) }).partial(),
    reply: videoDetail,
  },
  remove: { method: 'DELETE', path: '/videos/:id', summary: 'Delete a video and its media' },
  retry: {
    method: 'POST',
    path: '/videos/:id/retry',
    summary: 'Try a failed video again',
    reply: videoDetail,
  },
  saveProgress: {
    method: 'PUT',
    path: '/videos/:id/progress',
    summary: 'Save where the caller stopped watching',
    body: watchProgress.partial({ completed: true }),
  },
});

/** Players fetch this themselves, by the links in a video. A link that is out of date gets 403 `link_expired`. */
export const mediaRoute = {
  method: 'GET',
  path: '/media/:token/:name',
  summary: "A video's playlists, renditions and poster, behind a signed link",
  open: true,
} as const satisfies Route;
