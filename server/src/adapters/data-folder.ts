import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import type { Config } from '../config';
import { isLocked } from '../db/sqlite';

export const scratchDirOf = (config: Config): string => join(config.DATA_DIR, 'scratch');

const lockFileOf = (config: Config): string => join(config.DATA_DIR, 'lock');

/** True until a server has used this folder. */
export const isNewDataFolder = (config: Config): boolean => !existsSync(lockFileOf(config));

export async function makeDataFolder(config: Config): Promise<void> {
  await mkdir(scratchDirOf(config), { recursive: true, mode: 0o700 }).catch((cause: Error) => {
    throw new Error(`DATA_DIR cannot be used: ${cause.message}`, { cause });
  });
}

/**
 * Takes the data folder for this process alone and empties its scratch folder. Returns the function that lets go.
 * The lock is a SQLite file lock, which the system drops when the process dies, so it is never stale.
 */
export async function claimDataFolder(config: Config): Promise<() => void> {
  await makeDataFolder(config);
  if (isNewDataFolder(config) && (await readdir(scratchDirOf(config))).length > 0)
    throw new Error(
      `${scratchDirOf(config)} holds files, and vlm would empty it at each start. Set DATA_DIR to a folder of its own.`,
    );
  let lock: InstanceType<typeof DatabaseSync> | undefined;
  try {
    lock = new DatabaseSync(lockFileOf(config));
    lock.exec('pragma journal_mode = memory; begin exclusive');
    await rm(scratchDirOf(config), { recursive: true, force: true, maxRetries: 5 });
    await makeDataFolder(config);
    return lock.close.bind(lock);
  } catch (cause) {
    lock?.close();
    throw new Error(
      isLocked(cause as Error)
        ? `Another vlm is using ${config.DATA_DIR}. Stop it, or give this one another DATA_DIR.`
        : `DATA_DIR cannot be used: ${(cause as Error).message}`,
      { cause },
    );
  }
}
