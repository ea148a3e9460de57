import { MINUTE } from '../../adapters/clock';
import type { Job } from '../../jobs';
import { runTranslation, TRANSLATE, unfinishedTranslations } from './worker';

// Many at once, so that none waits for another to end: the engine shares its cores out among them.
export const jobs: Job[] = [
  { name: TRANSLATE, concurrency: 256, everyMs: MINUTE, due: unfinishedTranslations, run: runTranslation },
];
