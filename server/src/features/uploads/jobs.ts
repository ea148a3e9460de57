import { HOUR } from '../../adapters/clock';
import type { Job } from '../../jobs';
import { abandonedUploads, dropAbandoned } from './service';

export const jobs: Job[] = [
  { name: 'drop-abandoned-upload', concurrency: 1, everyMs: HOUR, due: abandonedUploads, run: dropAbandoned },
];
