import type { CourseUsage } from '@vlm/contract/usage';
import { formatBytes } from '../lib/format';

export const storageText = {
  title: 'Storage',
  disk: 'Server disk',
  free: (bytes: number): string => `${formatBytes(bytes)} free`,
  usedOf: (used: number, total: number): string => `${formatBytes(used)} of ${formatBytes(total)} used`,
  about: {
    disk: 'Videos and files are kept on this disk. There are no quotas: its size is the only limit.',
    s3: 'Videos and files are kept in object storage, so this disk holds only work in progress. There are no quotas.',
  },
  nearlyFull: 'The disk is nearly full. Uploads stop when it runs out of space.',
  byCourse: 'By course',
  parts: ({ videoBytes, fileBytes }: CourseUsage): string =>
    `Videos ${formatBytes(videoBytes)} · Files ${formatBytes(fileBytes)}`,
  deleted: 'Deleted, not yet purged',
  noCourses: 'No courses yet',
  noCoursesHint: 'Once there is a course, this shows the space that its videos and files take.',
} as const;
