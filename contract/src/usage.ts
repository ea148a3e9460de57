import { z } from 'zod';
import { id, pageOf, pageQuery } from './common';
import { defineRoutes } from './route';

/** The disk that holds the media. With a bucket, that of the data folder on the node that answers. */
export const diskUsage = z.object({
  mediaOn: z.enum(['disk', 's3']),
  usedBytes: z.number(),
  freeBytes: z.number(),
});
export type DiskUsage = z.output<typeof diskUsage>;

export const courseUsage = z.object({
  id,
  name: z.string(),
  deleted: z.boolean(),
  videoBytes: z.int(),
  fileBytes: z.int(),
});
export type CourseUsage = z.output<typeof courseUsage>;

/** Information only: nothing is limited by these figures. */
export const usageRoutes = defineRoutes({
  disk: {
    method: 'GET',
    path: '/storage',
    summary: "Used and free space on the server's disk",
    reply: diskUsage,
  },
  courses: {
    method: 'GET',
    path: '/storage/courses',
    summary: 'The storage that each course uses, by name',
    query: pageQuery,
    reply: pageOf(courseUsage),
  },
});
