import { z } from 'zod';
import { id, languageTag } from './common';
import { defineRoutes } from './route';
import { cue, direction } from './subtitles';

export const translationFailure = 'Translation unavailable, try again';

export const quality = z.enum(['good', 'fair', 'rough']);
export type Quality = z.output<typeof quality>;

export const language = z.object({
  code: z.string(),
  name: z.string(),
  nativeName: z.string(),
  direction,
  quality,
});
export type Language = z.output<typeof language>;

export const translationJob = z.object({
  videoId: id,
  targetLang: z.string(),
  state: z.enum(['queued', 'running', 'done', 'failed']),
  /** The share of cues translated, from 0 to 1. */
  progress: z.number(),
  /** From 0 to 1 while the server fetches or prepares the model, otherwise null. */
  modelProgress: z.number().nullable(),
  error: z.string().nullable(),
});
export type TranslationJob = z.output<typeof translationJob>;

export const translationRoutes = defineRoutes({
  languages: {
    method: 'GET',
    path: '/languages',
    summary: 'The languages that subtitles in `source` can be translated into',
    query: z.object({ source: languageTag.default('en') }),
    reply: z.object({ items: z.array(language) }),
  },
  request: {
    method: 'POST',
    path: '/videos/:id/translations',
    summary: 'Start, join or retry a translation, working from `fromMs` first. `done` at once when cached',
    body: z.object({ targetLang: languageTag, fromMs: z.int().min(0).optional() }),
    reply: translationJob,
  },
  job: {
    method: 'GET',
    path: '/videos/:id/translations/:lang',
    summary:
      'A translation job. With `after` (0, then the last `cursor`), also the cues finished since, or all once done',
    query: z.object({ after: z.coerce.number().int().min(0).optional() }),
    reply: translationJob.extend({ cues: z.array(cue), cursor: z.int() }),
  },
});
