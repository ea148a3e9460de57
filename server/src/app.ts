import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifySwagger from '@fastify/swagger';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
  type RouteOptions,
} from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import type { Context } from './context';
import { notFound } from './errors';
import { allRoutes } from './features';
import { requireTokens } from './http/authentication';
import { sendError } from './http/errors';
import { createRouter } from './http/router';
import { sendSecurityHeaders } from './http/security';
import { serveSocket } from './http/socket';
import { serveWebApp } from './http/web';

/** Builds the HTTP server without listening. `onRoute` sees every route of the API. */
export async function buildApp(
  ctx: Context,
  onRoute?: (route: RouteOptions) => void,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: ctx.config.TRUST_PROXY,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(notFound()));
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );
  // Scripts often send the JSON content type with every request, also those that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  sendSecurityHeaders(app);
  // Requests carry a token and never a cookie, so another origin gains nothing from being allowed.
  await app.register(fastifyCors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: 4096,
    customTypes: /json|mpegurl/,
    globalDecompression: false,
  });
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Video Learning Management', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());

  await app.register((web) => serveWebApp(web, ctx.config.WEB_DIR));
  await serveSocket(app, ctx);
  await app.register(async (api) => {
    if (onRoute) api.addHook('onRoute', onRoute);
    requireTokens(api, ctx);
    const router = createRouter(api, ctx);
    for (const routes of allRoutes) routes(router);
  });
  return app;
}
