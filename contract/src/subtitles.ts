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
});
export type SearchHit = z.output<typeof searchHit>;

export const subtitleRoutes = defineRoutes({
  put: {
    method: 'PUT',
    path: '/videos/:id/subtitles/:lang',
    summary: "Add or replace a track from a WebVTT or SRT file. The first track sets the video's language",
    bytes: true,
    bodyLimit: limits.subtitleBytes,
    reply: z.object({ cueCount: z.int(), firstCues: z.array(cue) }),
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
    query: z.object({ q: z.string(), lang: languageTag.optional() }),
    reply: z.object({ items: z.array(searchHit), truncated: z.boolean() }),
  },
});
