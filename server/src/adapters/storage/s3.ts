import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import {
  paginateListObjectsV2,
  S3,
  type S3Client,
  type S3ClientConfig,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { Config } from '../../config';
import { SECOND } from '../clock';
import { Outage } from '../outages';
import {
  type ByteRange,
  chunksKey,
  ignoreMissing,
  missing,
  requireSize,
  type Storage,
  type StoredObject,
} from './storage';

// On Node 20 the SDK warns that its later releases need Node 22. Ours is pinned to one that does not.
// eslint-disable-next-line no-restricted-properties -- The SDK has no other switch for it.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

const PART_BYTES = 16 * 2 ** 20;
const REMOVALS_AT_ONCE = 16;

function explain(error: Error, key: string): Error {
  if (['NoSuchKey', 'NotFound'].includes(error.name)) return missing(key);
  const full =
    error instanceof S3ServiceException &&
    (error.$metadata.httpStatusCode === 507 || /Quota/.test(error.name));
  return new Outage(full ? 'storage_full' : 'storage_unavailable', 'The bucket S3_BUCKET failed', error);
}

const failing =
  (key: string) =>
  (error: Error): never => {
    throw explain(error, key);
  };

const clientOptions = (config: Config): S3ClientConfig => ({
  endpoint: config.S3_ENDPOINT,
  region: config.S3_REGION,
  forcePathStyle: config.S3_FORCE_PATH_STYLE ?? config.S3_ENDPOINT !== undefined,
  // Given outright, so that the SDK never looks for a cloud's metadata service.
  credentials: {
    accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? '',
  },
  // Many S3-compatible stores refuse the checksums that the SDK would add.
  requestChecksumCalculation: 'WHEN_REQUIRED',
  responseChecksumValidation: 'WHEN_REQUIRED',
  // Each viewer's download holds a socket for as long as their network needs, so the SDK's limit of 50 would stall the rest.
  requestHandler: {
    connectionTimeout: 5 * SECOND,
    socketTimeout: 60 * SECOND,
    httpAgent: { maxSockets: Infinity },
    httpsAgent: { maxSockets: Infinity },
  },
});

export function s3Storage(config: Config, scratch: string): Storage {
  const s3 = new S3(clientOptions(config));
  const Bucket = config.S3_BUCKET;

  async function put(Key: string, Body: Uint8Array | Readable): Promise<void> {
    let sourceError: Error | undefined;
    if (Body instanceof Readable) Body.on('error', (error) => (sourceError = error));
    const upload = new Upload({
      client: s3,
      params: { Bucket, Key, Body },
      partSize: PART_BYTES,
      queueSize: 2,
    });
    await upload.done().catch((error: Error) => {
      const failure = error === sourceError ? error : explain(error, Key);
      if (Body instanceof Readable) Body.destroy();
      throw failure;
    });
  }

  async function read(Key: string, range?: ByteRange): Promise<Readable> {
    const Range = range && `bytes=${range.start}-${range.end}`;
    const body = (await s3.getObject({ Bucket, Key, Range }).catch(failing(Key))).Body as Readable;
    async function* pieces(): AsyncIterable<Buffer> {
      try {
        yield* body;
      } catch (error) {
        throw explain(error as Error, Key);
      }
    }
    // The body may break before anyone reads it; reading it reports that.
    body.on('error', () => {});
    const stream = Readable.from(pieces(), { objectMode: false });
    return stream.on('close', () => body.destroy());
  }

  const size = async (Key: string): Promise<number | undefined> =>
    (await s3.headObject({ Bucket, Key }).catch(failing(Key)).catch(ignoreMissing))?.ContentLength;

  async function* list(folder: string): AsyncIterable<StoredObject> {
    try {
      const pages = paginateListObjectsV2(
        { client: s3 as S3Client },
        { Bucket, Prefix: folder && `${folder}/` },
      );
      for await (const { Contents = [] } of pages)
        for (const { Key = '', Size = 0 } of Contents)
          if (!Key.endsWith('/')) yield { key: Key, sizeBytes: Size };
    } catch (error) {
      throw explain(error as Error, folder);
    }
  }

  const removeOne = (Key: string): Promise<unknown> =>
    s3.deleteObject({ Bucket, Key }).catch(failing(Key)).catch(ignoreMissing);

  /** One by one, because stores disagree on the checksum that a batch delete needs. */
  async function removeBelow(folder: string): Promise<void> {
    const keys: string[] = [];
    for await (const { key } of list(folder))
      if (keys.push(key) === REMOVALS_AT_ONCE) await Promise.all(keys.splice(0).map(removeOne));
    await Promise.all(keys.map(removeOne));
  }

  /** Chunks may overlap, where a client sent the same bytes again in pieces of another size. */
  async function* chunkBytes(key: string, sizeBytes: number): AsyncIterable<Buffer> {
    let position = 0;
    for await (const chunk of list(chunksKey(key))) {
      const offset = parseInt(chunk.key.slice(chunksKey(key).length + 1), 10);
      const end = Math.min(offset + chunk.sizeBytes, sizeBytes);
      if (offset > position || end <= position) continue;
      yield* await read(chunk.key, { start: position - offset, end: end - offset - 1 });
      position = end;
    }
    if (position < sizeBytes) throw missing(`Byte ${position} of ${key}`);
  }

  const readChunks = async (key: string, sizeBytes: number): Promise<Readable> =>
    Readable.from(chunkBytes(key, sizeBytes), { objectMode: false });

  return {
    put,
    read,
    size,
    list,
    readChunks,
    async putFile(key, path) {
      await put(key, createReadStream(path));
      await rm(path);
    },
    // Each chunk is an object, as a multipart upload takes no part under 5 MiB. The padding lists them in order.
    putChunk: (key, offset, bytes) =>
      put(`${chunksKey(key)}/${String(offset).padStart(12, '0')}-${bytes.length}`, bytes),
    async joinChunks(key, sizeBytes) {
      // Chunks go missing when another node has just joined them.
      if ((await size(key)) === undefined)
        await put(key, await readChunks(key, sizeBytes)).catch(ignoreMissing);
      requireSize(key, await size(key), sizeBytes);
      await removeBelow(chunksKey(key));
    },
    async withFile(key, work) {
      const path = join(scratch, randomUUID());
      try {
        await writeFile(path, await read(key));
        return await work(path);
      } finally {
        await rm(path, { force: true });
      }
    },
    async remove(key) {
      await removeBelow(chunksKey(key));
      await removeBelow(key);
      await removeOne(key);
    },
  };
}
