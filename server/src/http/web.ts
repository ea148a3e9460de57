import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the exported web app under /app/. Any path there that is not a file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  const options = { schema: { hide: true }, compress: false } as const;
  app.get('/', options, (_, reply) => reply.redirect('/app/'));
  app.get('/app', options, (_, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
    const path = request.params['*'];
    // The export puts a hash of the content in the name of everything in these folders.
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(['favicon.ico', 'service-worker.js'].includes(path) ? path : 'index.html');
  });
}
