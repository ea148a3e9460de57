import type { Job } from '../../jobs';

export const jobs: Job[] = [];
