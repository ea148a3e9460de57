import { availableParallelism } from 'node:os';
import { HOUR, MINUTE } from '../../adapters/clock';
import type { Job } from '../../jobs';
import { FIRST_JOB, LADDER_JOB } from './lifecycle';
import { awaitingFirst, awaitingLadder, dropRendition, makeFirst, makeLadder, outlived } from './processing';

const cores = availableParallelism();

export const jobs: Job[] = [
  // Several at once, so that a file which needs only copying does not wait behind a long conversion.
  {
    name: FIRST_JOB,
    concurrency: Math.max(3, cores >> 2),
    everyMs: MINUTE,
    due: awaitingFirst,
    run: makeFirst,
  },
  {
    name: LADDER_JOB,
    concurrency: Math.max(1, cores >> 3),
    everyMs: MINUTE,
    due: awaitingLadder,
    run: makeLadder,
  },
  { name: 'drop-retired-rendition', concurrency: 1, everyMs: HOUR, due: outlived, run: dropRendition },
];
