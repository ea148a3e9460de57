import { MINUTE } from '../../adapters/clock';
import type { Job } from '../../jobs';
import { deliverDueMail, hasDueMail, MAIL_JOB } from './invitations';

export const jobs: Job[] = [
  {
    name: MAIL_JOB,
    concurrency: 1,
    everyMs: MINUTE,
    due: async (ctx) => ((await hasDueMail(ctx)) ? ['due'] : []),
    run: (ctx, _key, signal) => deliverDueMail(ctx, signal),
  },
];
