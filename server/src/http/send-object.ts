import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import type { Storage } from '../adapters/storage/storage';
import { Refusal } from '../errors';

export interface ServedObject {
  /** What is stored under it must never change. */
  key: string;
  sizeBytes: number;
  /** The content type, and any others. */
  headers: Record<string, string>;
}

/** Answers GET or HEAD for a stored object, or for one range of it. */
export async function sendObject(
  storage: Storage,
  request: FastifyRequest,
  reply: FastifyReply,
  { key, sizeBytes, headers }: ServedObject,
): Promise<FastifyReply> {
  const ranges = request.headers.range ? parseRange(sizeBytes, request.headers.range) : undefined;
  if (ranges === -1) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new Refusal(416, 'bad_range', 'That range lies outside the file.');
  }
  const range =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const length = range ? range.end - range.start + 1 : sizeBytes;
  const body = request.method === 'HEAD' || length === 0 ? undefined : await storage.read(key, range);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  return reply.headers({ ...headers, 'accept-ranges': 'bytes', 'content-length': length }).send(body);
}
