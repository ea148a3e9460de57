import { networkInterfaces } from 'node:os';
import type { Config } from '../config';
import type { Context } from '../context';
import { setupCode } from '../features/auth/service';
import { createLog } from '../log';
import { type Server, startServer } from '../server';
import { fillDemo } from './demo';
import { checkFfmpeg, checkWebApp } from './doctor';

export type Mode = 'all' | 'demo' | 'serve' | 'worker';

/** Longer than requests get to finish. Ending then is safe: unfinished work is in the database. */
const SHUTDOWN_MS = 25_000;

/** The first signal shuts down gracefully; a later one ends the process at once. */
function closeOnSignal(server: Server): void {
  let since: number | undefined;
  function onSignal(signal: string): void {
    // npm passes on the Ctrl-C that the terminal has already sent to both.
    if (since !== undefined) return Date.now() - since > 1000 ? process.exit(1) : undefined;
    since = Date.now();
    server.ctx.log.info({ signal }, 'shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_MS);
    void server.close().then(() => process.exit(0));
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, onSignal);
}

/** Where a phone can find a server that listens on every address. */
function networkUrls({ HOST }: Config, url: string): string[] {
  if (!['0.0.0.0', '::'].includes(HOST)) return [];
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${new URL(url).port || 80}`);
}

async function addDemo(ctx: Context, say: (line: string) => void): Promise<void> {
  if (!(await setupCode(ctx))) return say('This server already has an institution, so --demo adds nothing.');
  say('Making the sample course…');
  const signIns = await fillDemo(ctx);
  say('Sign in as one of these. The passwords are not shown again.');
  for (const { role, email, password } of signIns) say(`  ${role.padEnd(12)}${email.padEnd(28)}${password}`);
}

export async function start(config: Config, mode: Mode, say: (line: string) => void): Promise<void> {
  const shared = config.DATABASE_URL !== undefined && config.S3_BUCKET !== undefined;
  if (mode === 'worker' && !shared)
    throw new Error(
      'A separate worker needs DATABASE_URL and S3_BUCKET. Without them, vlm runs the jobs itself.',
    );
  // With data on this machine alone, no other process could do the work.
  const roles = { serve: mode !== 'worker', work: mode !== 'serve' || !shared };
  if (roles.work) await checkFfmpeg(config);

  const log = createLog(config);
  // Node's own listener would put lines of plain text in the log.
  process.removeAllListeners('warning').on('warning', ({ message }) => log.warn(message));

  const server = await startServer(config, { log }, roles);
  closeOnSignal(server);
  if (!roles.serve) return say('Ready: waiting for jobs.');
  await checkWebApp(config).catch(({ message }: Error) => log.warn(message));
  if (mode === 'demo') await addDemo(server.ctx, say);

  const code = await setupCode(server.ctx);
  const base = config.PUBLIC_URL ?? server.url;
  say(code ? `Set up your institution: ${base}/app/setup?code=${code}` : `Ready: ${base}/app/`);
  for (const url of networkUrls(config, server.url)) say(`On this network: ${url}`);
}
