import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredObject {
  key: string;
  sizeBytes: number;
}

/** Objects under keys such as `courses/ID/files/ID`. A write is whole and durable once it resolves, or not there at all. */
export interface Storage {
  put(key: string, body: Uint8Array | Readable): Promise<void>;
  /** Stores a finished local file, and takes it away. */
  putFile(key: string, path: string): Promise<void>;
  /**
   * Stores part of an object that stays invisible until `joinChunks`. A part may be written twice. It may reject with the
   * code ENOENT when the parts before it are gone, and never leaves zeros in their place.
   */
  putChunk(key: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Safe to repeat. Rejects with the code ENOENT when a part is gone. */
  joinChunks(key: string, sizeBytes: number): Promise<void>;
  /** The first `sizeBytes` of an object whose chunks are not joined yet. */
  readChunks(key: string, sizeBytes: number): Promise<Readable>;
  /** Undefined when there is no such object. */
  size(key: string): Promise<number | undefined>;
  /** Rejects with the code ENOENT when there is no such object. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Fills `into` from `position`. Only a store in which small reads are cheap has it. */
  readInto?: (key: string, position: number, into: Buffer) => Promise<void>;
  /** Lends the object as a local file, which `work` must not change. */
  withFile<T>(key: string, work: (path: string) => Promise<T>): Promise<T>;
  /** Every object below `folder`, unfinished chunks included; `''` is the whole store. */
  list(folder: string): AsyncIterable<StoredObject>;
  /** Removes the object with this key, its unfinished chunks, and every object below it. */
  remove(key: string): Promise<void>;
}

export const COURSES = 'courses';

export const courseFolder = (courseId: string): string => `${COURSES}/${courseId}`;

/** Where an object's unfinished chunks are kept. */
export const chunksKey = (key: string): string => `${key}.part`;
export const isChunk = (key: string): boolean => /\.part(\/|$)/.test(key);

export const missing = (what: string): Error =>
  Object.assign(new Error(`${what} is not in the store`), { code: 'ENOENT' });

export function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export function requireSize(key: string, stored: number | undefined, wanted: number): void {
  if (stored === undefined) throw missing(`A chunk of ${key}`);
  if (stored !== wanted) throw new Error(`${key} holds ${stored} bytes, not ${wanted}`);
}
