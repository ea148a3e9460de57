import { z } from 'zod';
import { id, text } from './common';
import { limits } from './limits';
import { defineRoutes } from './route';
import { videoTitle } from './videos';

export const fileTooLarge = 'That file is larger than the 2 GB limit for one file.';

export const uploadKind = z.enum(['video', 'file'], 'The kind must be video or file.');
export type UploadKind = z.output<typeof uploadKind>;

export const newUpload = z.object({
  id: id.optional(),
  courseId: id,
  kind: uploadKind,
  name: text('File name', limits.fileName),
  sizeBytes: z.int('Give the size in bytes.').min(0, 'A size cannot be negative.'),
  title: videoTitle.optional(),
});
export type NewUpload = z.output<typeof newUpload>;

export const upload = z.object({
  id,
  courseId: id,
  kind: uploadKind,
  name: z.string(),
  sizeBytes: z.int(),
  /** The bytes stored so far. */
  offset: z.int(),
  chunkBytes: z.int(),
  completed: z.boolean(),
  videoId: id.optional(),
});
export type Upload = z.output<typeof upload>;

export const uploadResult = z.object({ videoId: id.optional(), fileId: id.optional() });
export type UploadResult = z.output<typeof uploadResult>;

/** A file's name without its extension: the default title of a video. */
export const stemOf = (name: string): string => name.replace(/(?<=.)\.[^.\s]{1,5}$/, '');

export const uploadRoutes = defineRoutes({
  open: {
    method: 'POST',
    path: '/uploads',
    summary: 'Open a resumable upload',
    body: newUpload,
    reply: upload,
  },
  get: { method: 'GET', path: '/uploads/:id', summary: 'An upload, with its offset', reply: upload },
  chunk: {
    method: 'PUT',
    path: '/uploads/:id',
    summary: 'Store up to `chunkBytes` at `offset`. A wrong offset gets 409 with the right one',
    query: z.object({ offset: z.coerce.number('Give the offset in bytes.').int().min(0) }),
    bytes: true,
    bodyLimit: limits.chunkBytes,
    reply: z.object({ offset: z.int() }),
  },
  complete: {
    method: 'POST',
    path: '/uploads/:id/complete',
    summary: 'Finish an upload. Safe to repeat',
    reply: uploadResult,
  },
  cancel: { method: 'DELETE', path: '/uploads/:id', summary: 'Cancel an unfinished upload' },
});
