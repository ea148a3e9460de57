import { mkdir, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { FastifyRequest } from 'fastify';
import { pino } from 'pino';
import { systemClock } from './adapters/clock';
import { localEvents } from './adapters/events/local';
import { createFfmpeg } from './adapters/ffmpeg';
import { createMailer } from './adapters/mail';
import { localQueue } from './adapters/queue/local';
import { diskStorage } from './adapters/storage/disk';
import { createTranslator } from './adapters/translator';
import { buildApp } from './app';
import type { Config } from './config';
import type { Context } from './context';
import { openDatabase } from './db/connection';
import { migrate } from './db/migrate';
import { loadSecret } from './db/secret';
import { allJobs } from './features';
import { startJobs } from './jobs';

export interface Server {
  ctx: Context;
  url: string;
  close(): Promise<void>;
}

/** Opens the parts that the settings choose. `parts` replaces some of them. */
export async function openContext(config: Config, parts: Partial<Context> = {}): Promise<Context> {
  const scratchDir = join(config.DATA_DIR, 'scratch');
  await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
  await rm(scratchDir, { recursive: true, force: true });
  await mkdir(scratchDir);
  const log =
    parts.log ??
    pino({
      level: config.LOG_LEVEL,
      // The route's pattern, as a real address may hold a signed link or a search.
      serializers: { req: (request: FastifyRequest) => `${request.method} ${request.routeOptions.url}` },
    });
  const db = openDatabase(config, log);
  await migrate(db);
  return {
    config,
    db,
    log,
    scratchDir,
    secret: await loadSecret(db),
    storage: diskStorage(join(config.DATA_DIR, 'media'), scratchDir),
    events: localEvents(),
    ffmpeg: createFfmpeg(config),
    translator: createTranslator(config, log),
    mailer: createMailer(config),
    clock: systemClock,
    ...parts,
  };
}

export async function closeContext(ctx: Context): Promise<void> {
  await ctx.translator.close();
  await ctx.events.close();
  await ctx.db.destroy();
}

/** Serves the API and runs the jobs. */
export async function startServer(config: Config, parts?: Partial<Context>): Promise<Server> {
  const ctx = await openContext(config, parts);
  const app = await buildApp(ctx);
  await app.listen({ host: config.HOST, port: config.PORT });
  const stopJobs = startJobs(ctx, allJobs, localQueue);
  return {
    ctx,
    url: `http://${config.HOST}:${(app.server.address() as AddressInfo).port}`,
    async close() {
      await Promise.all([app.close(), stopJobs()]);
      await closeContext(ctx);
    },
  };
}
