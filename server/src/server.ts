import { type AddressInfo, isIPv6 } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { SECOND, systemClock } from './adapters/clock';
import { claimDataFolder, makeDataFolder, scratchDirOf } from './adapters/data-folder';
import { localEvents } from './adapters/events/local';
import { postgresEvents } from './adapters/events/postgres';
import { createFfmpeg } from './adapters/ffmpeg';
import { createMailer } from './adapters/mail';
import { makeEmptyStorage, openStorage } from './adapters/storage';
import { createTranslator } from './adapters/translator';
import { buildApp } from './app';
import type { Config } from './config';
import type { Context } from './context';
import { openDatabase } from './db/connection';
import { migrate } from './db/migrate';
import { loadSecret } from './db/secret';
import { allJobs } from './features';
import { hasStoredMedia } from './features/uploads/service';
import { startJobs } from './jobs';
import { createLog } from './log';

export interface Server {
  ctx: Context;
  /** Empty for a worker, which listens nowhere. */
  url: string;
  close(): Promise<void>;
}

export interface Roles {
  serve: boolean;
  work: boolean;
}

/** How long requests under way get to finish at shutdown. */
const DRAIN_MS = 10 * SECOND;

/** Opens the parts that the settings choose, and brings the database up to date. `parts` replaces some of them. */
export async function openContext(config: Config, parts: Partial<Context> = {}): Promise<Context> {
  await makeDataFolder(config);
  const log = parts.log ?? createLog(config);
  const db = openDatabase(config, log);
  try {
    await migrate(db);
    return {
      config,
      db,
      log,
      scratchDir: scratchDirOf(config),
      secret: await loadSecret(db),
      storage: await openStorage(config),
      ffmpeg: createFfmpeg(config),
      translator: createTranslator(config, log),
      mailer: createMailer(config),
      clock: systemClock,
      events: config.DATABASE_URL ? await postgresEvents(config.DATABASE_URL, log) : localEvents(),
      ...parts,
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function closeContext(ctx: Context): Promise<void> {
  await ctx.translator.close();
  await ctx.events.close();
  await ctx.db.destroy();
}

export const originOf = (host: string, port: number): string =>
  `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

async function listen(app: FastifyInstance, { HOST, PORT }: Config): Promise<string> {
  await app.listen({ host: HOST, port: PORT, backlog: 4096 }).catch((cause: NodeJS.ErrnoException) => {
    const noSuchHost = `HOST ${HOST} is not an address of this machine.`;
    const message = {
      EADDRINUSE: `PORT ${PORT} is in use. Stop what is using it, or set another PORT.`,
      EACCES: `PORT ${PORT} needs more rights than this user has. Set a PORT above 1023.`,
      EADDRNOTAVAIL: noSuchHost,
      ENOTFOUND: noSuchHost,
      EAI_AGAIN: noSuchHost,
    }[cause.code ?? ''];
    throw message ? new Error(message, { cause }) : cause;
  });
  return originOf(HOST, (app.server.address() as AddressInfo).port);
}

async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection that falls idle after the close began would hold it up for over a minute.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async (req, reply) =>
    req.log.debug({ req, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'answered'),
  );
}

/** Serves the API and runs the jobs, or one of the two. It holds the data folder until it closes. */
export async function startServer(
  config: Config,
  parts?: Partial<Context>,
  roles: Roles = { serve: true, work: true },
): Promise<Server> {
  const release = await claimDataFolder(config);
  let ctx: Context | undefined;
  let app: FastifyInstance | undefined;
  let stopJobs: (() => Promise<void>) | undefined;
  let closed: Promise<void> | undefined;

  async function close(): Promise<void> {
    await Promise.all([app && drain(app), stopJobs?.()]);
    if (ctx) await closeContext(ctx);
    release();
  }

  try {
    ctx = await openContext(config, parts);
    if (!(await hasStoredMedia(ctx))) await makeEmptyStorage(config);
    if (roles.serve) app = await buildApp(ctx);
    if (app && config.LOG_LEVEL === 'debug') logRequests(app);
    const url = app ? await listen(app, config) : '';
    if (roles.work) stopJobs = await startJobs(ctx, allJobs);
    return { ctx, url, close: () => (closed ??= close()) };
  } catch (error) {
    await close();
    throw error;
  }
}
