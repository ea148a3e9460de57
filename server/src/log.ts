import type { FastifyRequest } from 'fastify';
import { type Logger, pino } from 'pino';
import type { Config } from './config';

/** Only these fields: drivers hang rows, requests and whole connections on their errors. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  return { type: name, message, code, stack, cause: cause === undefined ? undefined : describeError(cause) };
}

/** JSON lines on standard error. Standard output is for what a command tells the operator, such as the setup link. */
export const createLog = (config: Config): Logger =>
  pino(
    {
      level: config.LOG_LEVEL,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: {
        err: describeError,
        // The route's pattern, as a real address may hold a signed link or a search.
        req: (request: FastifyRequest) => `${request.method} ${request.routeOptions.url ?? '(no route)'}`,
      },
    },
    process.stderr,
  );
