import { errorBody } from '@vlm/contract/common';
import { limits } from '@vlm/contract/limits';
import type { Params, ReplyOf, Route } from '@vlm/contract/route';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { invalid } from '../errors';
import type { Caller } from '../features/access';

interface Call<R extends Route> {
  caller: R extends { open: true } ? undefined : Caller;
  params: Params<R>;
  query: R extends { query: z.ZodType } ? z.output<R['query']> : undefined;
  body: R extends { body: z.ZodType } ? z.output<R['body']> : R extends { bytes: true } ? Buffer : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A Buffer is sent as it is: for JSON that is already serialised, or a download. Set its type on `reply`. */
type Handler<R extends Route> = (call: Call<R>) => Promise<ReplyOf<R> | Buffer>;

export interface Router {
  ctx: Context;
  /** Serves one route of the contract, validating what comes in and stripping what the reply does not declare. */
  on: <R extends Route>(route: R, handler: Handler<R>) => void;
  /** For the few routes that stream. They too need a token unless their config says `open`. */
  app: FastifyInstance;
}

export type Routes = (router: Router) => void;

const pathPart = z.string().regex(/^[^\0]*$/, 'That address is not valid.');

function schemaOf(route: Route) {
  const names = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, pathPart]);
  return {
    summary: route.summary,
    security: route.open ? [] : [{ bearer: [] }],
    params: z.object(Object.fromEntries(names)),
    response: { ...(route.reply ? { 200: route.reply } : { 204: z.undefined() }), default: errorBody },
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.bytes && { consumes: ['application/octet-stream'] }),
  };
}

export function createRouter(app: FastifyInstance, ctx: Context): Router {
  function on<R extends Route>(route: R, handler: Handler<R>): void {
    app.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.bodyLimit ?? limits.jsonBytes,
      config: { open: route.open },
      schema: schemaOf(route),
      async handler(request, reply) {
        const { caller, params, query } = request;
        const body = route.bytes ? (request.body ?? Buffer.alloc(0)) : request.body;
        if (route.bytes && !Buffer.isBuffer(body))
          throw invalid('Send the bytes as application/octet-stream.');
        reply.header('cache-control', 'no-store');
        const result = await handler({ caller, params, query, body, request, reply } as unknown as Call<R>);
        return result === undefined ? reply.code(204).send() : result;
      },
    });
  }
  return { app, ctx, on };
}
