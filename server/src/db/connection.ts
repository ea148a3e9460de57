import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db } from './tables';

export const sqliteFileOf = (config: Config): string => join(config.DATA_DIR, 'vlm.db');

export const openDatabase = (config: Config, log: Logger): Db =>
  new Kysely({
    dialect: config.DATABASE_URL
      ? postgresDialect(config.DATABASE_URL, config.DATABASE_CONNECTIONS, log)
      : sqliteDialect(sqliteFileOf(config)),
  });
