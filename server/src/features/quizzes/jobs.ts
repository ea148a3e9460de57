import { SECOND } from '../../adapters/clock';
import type { Job } from '../../jobs';
import { endOverdue, quizzesWithOverdue } from './ending';

export const jobs: Job[] = [
  { name: 'submit-overdue', concurrency: 1, everyMs: SECOND, due: quizzesWithOverdue, run: endOverdue },
];
