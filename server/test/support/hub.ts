import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

export const COMMIT = 'c0ffee'.padEnd(40, '0');

export const tinyModelFile = (model: string, name: string) =>
  fileURLToPath(new URL(`../fixtures/models/${model}/${name}`, import.meta.url));

/**
 * Serves the tiny models as `tiny/NAME` in the way of huggingface.co: weights behind a redirect that carries their
 * SHA-256, and small files behind a plain redirect, with their Git hash.
 */
export async function testHub() {
  const hub = {
    url: '',
    /** Each GET of a weights file, as the offset that it asked for. */
    offsets: [] as number[],
    paths: [] as string[],
    /** Answers a GET of a weights file in place of the hub, given the bytes that were asked for. */
    sendWeights: undefined as undefined | ((response, bytes: Buffer) => void),
    ignoreRanges: false,
    close: () => server.close().closeAllConnections(),
  };
  const server = createServer(async (request, response) => {
    hub.paths.push(request.url!);
    const [, stored, model, revision, name] =
      /^(\/stored)?\/tiny\/(.+)\/resolve\/(.+)\/(.+)$/.exec(request.url!) ?? [];
    const bytes = name && (await readFile(tinyModelFile(model, name)).catch(() => undefined));
    if (!bytes || !['main', COMMIT].includes(revision)) return response.writeHead(404).end();
    const large = /\.(bin|safetensors)$/.test(name);
    const digest = large ? createHash('sha256') : createHash('sha1').update(`blob ${bytes.length}\0`);
    const etag = `"${digest.update(bytes).digest('hex')}"`;
    if (!stored) {
      const linked = { 'x-repo-commit': COMMIT, 'x-linked-etag': etag, 'content-length': 2 };
      const location = `/stored${request.url}`;
      return response
        .writeHead(307, { location, ...linked, ...(large && { 'x-linked-size': bytes.length }) })
        .end('..');
    }
    const offset = hub.ignoreRanges ? 0 : Number(/\d+/.exec(request.headers.range ?? '0')![0]);
    response.writeHead(offset ? 206 : 200, {
      'content-length': bytes.length - offset,
      ...(!large && { 'x-repo-commit': COMMIT, etag }),
    });
    if (large) hub.offsets.push(offset);
    if (large && hub.sendWeights) hub.sendWeights(response, bytes.subarray(offset));
    else response.end(bytes.subarray(offset));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  hub.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return hub;
}

export type TestHub = Awaited<ReturnType<typeof testHub>>;
