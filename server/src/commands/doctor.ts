import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { isNewDataFolder, makeDataFolder } from '../adapters/data-folder';
import { createFfmpeg } from '../adapters/ffmpeg';
import { diskSpace, makeEmptyStorage, openStorage } from '../adapters/storage';
import { describeModels } from '../adapters/translator';
import type { Config } from '../config';
import { migrations } from '../db/migrations';
import { NoDataError, withExistingDatabase } from './database';

const gigabytes = (bytes: number): string => `${(bytes / 1e9).toFixed(1)} GB`;

/** Throws, with what to do about it, unless ffmpeg can do what video processing needs. */
export async function checkFfmpeg({ FFMPEG_PATH }: Config): Promise<string> {
  const { stdout, stderr } = await promisify(execFile)(FFMPEG_PATH, ['-encoders']).catch((cause: unknown) => {
    throw new Error(
      `Cannot run ${FFMPEG_PATH}. Install ffmpeg (apt install ffmpeg, brew install ffmpeg), or set FFMPEG_PATH.`,
      { cause },
    );
  });
  const lacking = ['libx264', 'aac'].find((encoder) => !stdout.includes(` ${encoder} `));
  if (lacking)
    throw new Error(`${FFMPEG_PATH} has no ${lacking} encoder. Set FFMPEG_PATH to an ffmpeg that has.`);
  await createFfmpeg({ FFMPEG_PATH })
    .probe(['-version'])
    .catch((cause: unknown) => {
      throw new Error(
        `Cannot run the ffprobe beside ${FFMPEG_PATH}. Set FFMPEG_PATH to an ffmpeg that has one.`,
        { cause },
      );
    });
  return /version \S+/.exec(stderr)?.[0] ?? FFMPEG_PATH;
}

async function checkDatabase(config: Config): Promise<string> {
  const kind = config.DATABASE_URL ? 'PostgreSQL' : 'SQLite';
  return withExistingDatabase(config, async (_, applied) => {
    const pending = Object.keys(migrations).length - applied.length;
    return `${kind}, ${pending > 0 ? `${pending} migrations to run at the next start` : 'up to date'}`;
  }).catch((error: unknown) => {
    if (error instanceof NoDataError) return `${kind}, empty until the first start`;
    throw error;
  });
}

async function checkStorage(config: Config): Promise<string> {
  await makeDataFolder(config);
  if (isNewDataFolder(config)) await makeEmptyStorage(config);
  const storage = await openStorage(config);
  const key = `doctor-${randomUUID()}`;
  await storage.put(key, Buffer.from(key));
  const read = await text(await storage.read(key)).finally(() => storage.remove(key));
  if (read !== key) throw new Error('A test object came back changed.');
  const { folder, freeBytes } = await diskSpace(config);
  const where = config.S3_BUCKET ? `bucket ${config.S3_BUCKET}` : 'disk';
  return `${where}, written and read back; ${gigabytes(freeBytes)} free in ${folder}`;
}

export async function checkWebApp({ WEB_DIR }: Config): Promise<string> {
  if (existsSync(join(WEB_DIR, 'index.html'))) return WEB_DIR;
  throw new Error(`${WEB_DIR} holds no web app. Check WEB_DIR; in a checkout, run npm run build.`);
}

const checks = {
  ffmpeg: checkFfmpeg,
  database: checkDatabase,
  storage: checkStorage,
  models: describeModels,
  'web app': checkWebApp,
};

/** Says how each part is, and returns whether all are well. */
export async function doctor(config: Config, say: (line: string) => void): Promise<boolean> {
  let well = true;
  for (const [name, check] of Object.entries(checks)) {
    try {
      say(`ok    ${name.padEnd(9)} ${await check(config)}`);
    } catch (error) {
      well = false;
      say(`FAIL  ${name.padEnd(9)} ${(error as Error).message}`);
    }
  }
  return well;
}
