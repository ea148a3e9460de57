import { HOUR } from '../../adapters/clock';
import type { Job } from '../../jobs';
import { forgetExpired, hasExpired } from './service';

export const jobs: Job[] = [
  {
    name: 'forget-expired',
    concurrency: 1,
    everyMs: HOUR,
    due: async (ctx) => ((await hasExpired(ctx)) ? ['all'] : []),
    run: forgetExpired,
  },
];
