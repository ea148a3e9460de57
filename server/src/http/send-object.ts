import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import type { ByteRange, Storage } from '../adapters/storage/storage';
import { Refusal } from '../errors';

export interface ServedObject {
  /** What is stored under it must never change. */
  key: string;
  sizeBytes: number;
  /** The content type, and any others. */
  headers: Record<string, string>;
}

/** A slow viewer holds one piece at a time. */
const PIECE_BYTES = 256 * 1024;
const MAX_SPARE_PIECES = 64;

/** Making and collecting a buffer for each read, as a stream does, costs more than the read. */
const spare: Buffer[] = [];

/** Whether the socket has taken the bytes. If not, it may still hold on to them. */
const write = (response: ServerResponse, bytes: Buffer): Promise<boolean> =>
  new Promise((resolve) => {
    const closed = (): void => resolve(false);
    response.once('close', closed).write(bytes, (error) => {
      response.off('close', closed);
      resolve(!error);
    });
  });

/** `begin` follows the first read, so that an object which cannot be read still gets an ordinary error reply. */
async function sendPieces(
  readInto: (position: number, into: Buffer) => Promise<void>,
  { start, end }: ByteRange,
  begin: () => ServerResponse,
): Promise<void> {
  const buffer = spare.pop() ?? Buffer.allocUnsafeSlow(PIECE_BYTES);
  let response: ServerResponse | undefined;
  for (let position = start; position <= end; position += PIECE_BYTES) {
    const piece = buffer.subarray(0, Math.min(PIECE_BYTES, end + 1 - position));
    await readInto(position, piece);
    response ??= begin();
    if (response.destroyed || !(await write(response, piece))) return;
  }
  response?.end();
  if (spare.length < MAX_SPARE_PIECES) spare.push(buffer);
}

/** The one range that is asked for. A request for several gets the whole object, as HTTP allows. */
function rangeOf(request: FastifyRequest, reply: FastifyReply, sizeBytes: number): ByteRange | undefined {
  const { range } = request.headers;
  const ranges = range?.startsWith('bytes=') ? parseRange(sizeBytes, range) : undefined;
  if (ranges !== -1) return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  reply.header('content-range', `bytes */${sizeBytes}`);
  throw new Refusal(416, 'bad_range', 'That range lies outside the file.');
}

/** Answers GET or HEAD for a stored object, or for one range of it. */
export async function sendObject(
  storage: Storage,
  request: FastifyRequest,
  reply: FastifyReply,
  { key, sizeBytes, headers }: ServedObject,
): Promise<FastifyReply> {
  const range = rangeOf(request, reply, sizeBytes);
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
  const head = (): FastifyReply => {
    if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
    return reply
      .headers(headers)
      .header('accept-ranges', 'bytes')
      .header('content-length', end + 1 - start);
  };
  if (request.method === 'HEAD' || sizeBytes === 0) return head().send();
  const { readInto } = storage;
  if (!readInto) {
    const stream = await storage.read(key, range);
    return head().send(stream);
  }
  const begin = () =>
    head()
      .hijack()
      .raw.writeHead(reply.statusCode, reply.getHeaders() as OutgoingHttpHeaders);
  try {
    await sendPieces((position, into) => readInto(key, position, into), { start, end }, begin);
  } catch (err) {
    if (!reply.raw.headersSent) throw err;
    request.log.warn({ err }, 'an object could not be read to its end');
    reply.raw.destroy();
  }
  return reply;
}
