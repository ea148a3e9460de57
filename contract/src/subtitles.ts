import { z } from 'zod';
import { id, languageTag } from './common';
import { limits } from './limits';
import { defineRoutes } from './route';

export const cue = z.object({ index: z.int(), startMs: z.int(), endMs: z.int(), text: z.string() });
export type Cue = z.output<typeof cue>;

export const direction = z.enum(['ltr', 'rtl']);
export type Direction = z.output<typeof direction>;

export const track = z.object({
  lang: z.string(),
  name: z.string(),
  nativeName: z.string(),
  direction,
  origin: z.enum(['person', 'machine']),
  cueCount: z.int(),
  /** Changes whenever the cues do. */
  revision: z.string(),
});
export type Track = z.output<typeof track>;

export const searchHit = z.object({
  videoId: id,
  videoTitle: z.string(),
  startMs: z.int(),
  text: z.string(),
  lang: z.string(),
  origin: track.shape.origin,
  /** The parts of `text` that matched, each a start and an end in UTF-16 units. */
  matches: z.array(z.tuple([z.int(), z.int()])),
});
export type SearchHit = z.output<typeof searchHit>;

export const subtitleFormat = z.enum(['vtt', 'srt'], 'The format must be vtt or srt.');
export type SubtitleFormat = z.output<typeof subtitleFormat>;

export const subtitleRoutes = defineRoutes({
  put: {
    method: 'PUT',
    path: '/videos/:id/subtitles/:lang',
    summary: "Add or replace a track from a WebVTT or SRT file. The first track sets the video's language",
    bytes: true,
    bodyLimit: limits.subtitleBytes,
    reply: z.object({ cueCount: z.int(), firstCues: z.array(cue) }),
  },
  download: {
    method: 'GET',
    path: '/videos/:id/subtitles/:lang',
    summary: 'A track as a WebVTT or SRT file',
    query: z.object({ format: subtitleFormat.default('vtt') }),
    reply: z.string(),
  },
  remove: {
    method: 'DELETE',
    path: '/videos/:id/subtitles/:lang',
    summary: 'Remove a track. The machine translations made from it go too',
  },
  cues: {
    method: 'GET',
    path: '/videos/:id/cues',
    summary: 'A whole track; without `lang`, the source track',
    query: z.object({ lang: languageTag.optional() }),
    reply: z.object({ items: z.array(cue) }),
  },
  search: {
    method: 'GET',
    path: '/courses/:id/search',
    summary: "Search a course's source tracks, and those in `lang` too if given",
    query: z.object({
      q: z.string('Type something to search for.').max(limits.searchMax, 'That search is too long.'),
      lang: languageTag.optional(),
    }),
    reply: z.object({ items: z.array(searchHit), truncated: z.boolean() }),
  },
});
