import { mkdir, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../config';
import { scratchDirOf } from '../data-folder';
import { diskStorage } from './disk';
import { COURSES, type Storage } from './storage';
import { folderIsAway, watched } from './watched';

const mediaDirOf = (config: Config): string => join(config.DATA_DIR, 'media');
const landmarkOf = (config: Config): string => join(mediaDirOf(config), COURSES);

export async function openStorage(config: Config): Promise<Storage> {
  if (config.S3_BUCKET) return (await import('./s3')).s3Storage(config, scratchDirOf(config));
  return watched(diskStorage(mediaDirOf(config), scratchDirOf(config)), landmarkOf(config));
}

/** Only for a store that holds nothing yet: it would make the empty mount point of a missing volume pass for the store. */
export async function makeEmptyStorage(config: Config): Promise<void> {
  // The server starts without its media too, and each use of it then names the fault.
  if (!config.S3_BUCKET) await mkdir(landmarkOf(config), { recursive: true }).catch(() => {});
}

/** The volume that fills up: the media's, or with a bucket the one for work in progress. */
export async function diskSpace(
  config: Config,
): Promise<{ folder: string; usedBytes: number; freeBytes: number }> {
  const folder = config.S3_BUCKET ? config.DATA_DIR : mediaDirOf(config);
  const { bsize, blocks, bfree, bavail } = await statfs(folder).catch(folderIsAway);
  return { folder, usedBytes: (blocks - bfree) * bsize, freeBytes: bavail * bsize };
}
