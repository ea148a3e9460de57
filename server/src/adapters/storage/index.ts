import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../config';
import { scratchDirOf } from '../data-folder';
import { diskStorage } from './disk';
import { COURSES, type Storage } from './storage';
import { watched } from './watched';

export async function openStorage(config: Config): Promise<Storage> {
  if (config.S3_BUCKET) return (await import('./s3')).s3Storage(config, scratchDirOf(config));
  const root = join(config.DATA_DIR, 'media');
  // The server starts without its media too, and each use of it then names the fault.
  await mkdir(join(root, COURSES), { recursive: true }).catch(() => {});
  return watched(diskStorage(root, scratchDirOf(config)), join(root, COURSES));
}
