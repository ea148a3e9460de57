import { createHash } from 'node:crypto';
import { pipeline, Readable } from 'node:stream';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { diskStorage } from '../adapters/storage/disk';
import type { Storage } from '../adapters/storage/storage';

/*
 * A backup is a folder:
 *   backup.json              written last, so a folder without it is not a backup
 *   rows/TABLE.jsonl.gz      one row a line
 *   objects.jsonl.gz         one stored object a line, with its checksum
 *   media/KEY                its bytes
 *   unfinished/KEY           the acknowledged bytes of an upload that was under way
 */
export const MANIFEST = 'backup.json';
export const OBJECTS = 'objects.jsonl.gz';
export const rowsFile = (table: string): string => `rows/${table}.jsonl.gz`;

export const manifestSchema = z.object({
  version: z.string(),
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  rows: z.record(z.string().regex(/^\w+$/), z.int()),
  objects: z.int(),
  bytes: z.int(),
});
export type Manifest = z.output<typeof manifestSchema>;

export const objectSchema = z.object({
  folder: z.enum(['media', 'unfinished']),
  key: z.string().refine((key) => key.split(/[/\\]/).every((part) => part !== '' && part !== '..')),
  sizeBytes: z.int(),
  sha256: z.string(),
});
export type SavedObject = z.output<typeof objectSchema>;

/** The folder as a store, for its durable writes. */
export const openArchive = (folder: string): Storage => diskStorage(folder, folder);

export const summaryOf = ({ rows, objects, bytes }: Manifest): string =>
  `${Object.values(rows).reduce((sum, count) => sum + count, 0)} rows and ${objects} media objects (${(bytes / 1e6).toFixed(1)} MB)`;

/** An error anywhere in a pipeline also fails its last stream, whose reader reports it. */
const reportedByReader = (): void => {};

/** Returns how many it wrote. */
export async function writeLines(
  archive: Storage,
  name: string,
  values: AsyncIterable<object>,
): Promise<number> {
  let count = 0;
  async function* text(): AsyncIterable<string> {
    let block = '';
    for await (const value of values) {
      count += 1;
      block += `${JSON.stringify(value)}\n`;
      if (block.length < 2 ** 16) continue;
      yield block;
      block = '';
    }
    yield block;
  }
  await archive.put(name, pipeline(text(), createGzip({ level: 3 }), reportedByReader));
  return count;
}

export async function* readLines<T>(archive: Storage, name: string): AsyncIterable<T> {
  const text = pipeline(await archive.read(name), createGunzip(), reportedByReader).setEncoding('utf8');
  // Not readline: it reads on while the consumer is busy, and splits at separators that JSON leaves in strings.
  let rest = '';
  for await (const block of text as AsyncIterable<string>) {
    const lines = block.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? '';
    for (const line of lines) yield JSON.parse(line) as T;
  }
}

type Fingerprint = Pick<SavedObject, 'sizeBytes' | 'sha256'>;

/** Hands `source` to `consume`, and measures what went by. */
export async function fingerprint(
  source: Readable,
  consume: (bytes: Readable) => Promise<void>,
): Promise<Fingerprint> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  async function* measured(): AsyncIterable<Buffer> {
    for await (const bytes of source as AsyncIterable<Buffer>) {
      hash.update(bytes);
      sizeBytes += bytes.length;
      yield bytes;
    }
  }
  await consume(Readable.from(measured(), { objectMode: false })).finally(() => source.destroy());
  return { sizeBytes, sha256: hash.digest('hex') };
}

const COPIES_AT_ONCE = 4;

/** `work` on a few items at a time, with the results in order. */
export const fewAtATime = <From, To>(
  items: AsyncIterable<From>,
  work: (item: From) => Promise<To>,
): AsyncIterable<To> => Readable.from(items).map(work, { concurrency: COPIES_AT_ONCE });
