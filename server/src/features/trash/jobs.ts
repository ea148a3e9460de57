import { MINUTE } from '../../adapters/clock';
import type { Job } from '../../jobs';
import { discardedKeys, removeDiscarded, TRASH_JOB } from './service';

export const jobs: Job[] = [
  { name: TRASH_JOB, concurrency: 1, everyMs: MINUTE, due: discardedKeys, run: removeDiscarded },
];
