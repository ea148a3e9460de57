import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { EventBus, LiveEvent } from './adapters/events/events';
import type { Ffmpeg } from './adapters/ffmpeg';
import type { Mailer } from './adapters/mail';
import type { Storage } from './adapters/storage/storage';
import type { Translator } from './adapters/translator';
import type { Config } from './config';
import type { Db } from './db/tables';

/** The parts that services work with. */
export interface Context {
  config: Config;
  db: Db;
  storage: Storage;
  events: EventBus;
  ffmpeg: Ffmpeg;
  translator: Translator;
  mailer: Mailer;
  clock: Clock;
  log: Logger;
  /** A local folder for work in progress. It is emptied at start. */
  scratchDir: string;
  /** Signs tokens and links. */
  secret: Buffer;
  /** Inside a transaction, the context that it was opened from. */
  outer?: Context;
}

/**
 * Runs `work` in one transaction, or in the one that is already open. Events published through `tx` follow the commit.
 * Use only `tx` inside: SQLite has one connection, so the outer `db` would wait for ever.
 */
export async function transact<T>(ctx: Context, work: (tx: Context) => Promise<T>): Promise<T> {
  if (ctx.outer) return work(ctx);
  const held: LiveEvent[] = [];
  const events: EventBus = { ...ctx.events, publish: (event) => void held.push(event) };
  const result = await ctx.db.transaction().execute((db) => work({ ...ctx, db, events, outer: ctx }));
  for (const event of held) ctx.events.publish(event);
  return result;
}

/** In-memory state, such as a cache, that is made on first use and kept once for each server. */
export function perServer<T extends object>(make: (ctx: Context) => T): (ctx: Context) => T {
  const made = new WeakMap<Context, T>();
  return (ctx) => {
    const root = ctx.outer ?? ctx;
    const value = made.get(root) ?? make(root);
    made.set(root, value);
    return value;
  };
}
