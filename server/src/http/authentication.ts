import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { Caller } from '../features/access';
import { authenticate } from '../features/auth/service';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
  interface FastifyContextConfig {
    /** The route needs no access token. */
    open?: true;
  }
}

/** Every route needs a token unless it opts out. The check comes before the body is read. */
export function requireTokens(app: FastifyInstance, ctx: Context): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.open) return;
    request.caller = await authenticate(
      ctx,
      /^bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1],
    );
  });
}
