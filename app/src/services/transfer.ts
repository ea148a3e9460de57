import { type NewUpload, uploadRoutes } from '@vlm/contract/uploads';
import { uploadText } from '../constants/uploads';
import { ApiError } from '../lib/errors';
import { call } from '../lib/http';
import type { PickedFile } from '../lib/pickFiles';

/** Chunks are sized to take about this long, so that a slow link shows progress and a drop costs little. */
const CHUNK_SECONDS = 2;
const SMALLEST_CHUNK = 128 * 1024;

export interface Progress {
  sentBytes: number;
  bytesPerSec?: number;
}

export async function readPicked(file: PickedFile, offset: number, length: number): Promise<Uint8Array> {
  const wanted = Math.min(length, file.size - offset);
  const bytes = await file.read(offset, wanted).catch(() => undefined);
  if (bytes?.length !== wanted) throw new Error(uploadText.unreadable(file.name));
  return bytes;
}

export interface Transfer {
  request: NewUpload & { id: string };
  file: PickedFile;
  signal: AbortSignal;
  /** Runs once the upload exists on the server, before any of its bytes are sent. */
  onOpen(): Promise<void>;
  onProgress(progress: Progress): void;
}

/** Sends whatever the server still lacks of a file. After any failure, call it again with the same id. */
export async function transfer({ request, file, signal, onOpen, onProgress }: Transfer): Promise<void> {
  const params = { id: request.id };
  // Never aborted: a cancellation must follow the opening, or it would leave an empty video behind.
  const { chunkBytes, offset: stored } = await call(uploadRoutes.open, { body: request });
  await onOpen();
  let offset = stored;
  let bytesPerSec: number | undefined;
  onProgress({ sentBytes: offset });

  while (offset < file.size) {
    const length = Math.min(
      chunkBytes,
      Math.max(SMALLEST_CHUNK, Math.round((bytesPerSec ?? 0) * CHUNK_SECONDS)),
    );
    const began = Date.now();
    const body = await readPicked(file, offset, length);
    try {
      ({ offset } = await call(uploadRoutes.chunk, {
        params,
        query: { offset },
        body,
        signal,
        timeoutMs: 60_000,
      }));
    } catch (error) {
      // A chunk that was given up on arrived after all.
      if (!(error instanceof ApiError) || typeof error.body.offset !== 'number') throw error;
      offset = error.body.offset;
    }
    const latest = (body.length * 1000) / Math.max(1, Date.now() - began);
    bytesPerSec = bytesPerSec === undefined ? latest : 0.7 * bytesPerSec + 0.3 * latest;
    onProgress({ sentBytes: offset, bytesPerSec });
  }
  await call(uploadRoutes.complete, { params, signal, timeoutMs: 600_000 });
}
