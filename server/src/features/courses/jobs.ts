import { HOUR } from '../../adapters/clock';
import type { Job } from '../../jobs';
import { coursesToPurge, purgeCourse } from './service';

export const jobs: Job[] = [
  { name: 'purge-course', concurrency: 1, everyMs: HOUR, due: coursesToPurge, run: purgeCourse },
];
