import { z } from 'zod';
import { id, pageOf, pageQuery, timestamp } from './common';
import { defineRoutes } from './route';

export const courseFile = z.object({
  id,
  courseId: id,
  name: z.string(),
  sizeBytes: z.int(),
  mime: z.string(),
  uploaderId: id,
  uploaderName: z.string(),
  createdAt: timestamp,
});
export type CourseFile = z.output<typeof courseFile>;

export const linkedFile = courseFile.extend({ downloadUrl: z.string() });
export type LinkedFile = z.output<typeof linkedFile>;

export const fileRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/courses/:id/files',
    summary: "A course's files, newest first",
    query: pageQuery,
    reply: pageOf(courseFile),
  },
  get: { method: 'GET', path: '/files/:id', summary: 'One file, with a signed link', reply: linkedFile },
  remove: { method: 'DELETE', path: '/files/:id', summary: 'Delete a file' },
});
