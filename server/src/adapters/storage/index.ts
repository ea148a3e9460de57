import { join } from 'node:path';
import type { Config } from '../../config';
import { scratchDirOf } from '../data-folder';
import { diskStorage } from './disk';
import type { Storage } from './storage';

export async function openStorage(config: Config): Promise<Storage> {
  if (!config.S3_BUCKET) return diskStorage(join(config.DATA_DIR, 'media'), scratchDirOf(config));
  const { s3Storage } = await import('./s3');
  return s3Storage(config, scratchDirOf(config));
}
