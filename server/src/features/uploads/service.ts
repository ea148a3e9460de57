import { randomUUID } from 'node:crypto';
import { limits } from '@vlm/contract/limits';
import {
  fileTooLarge,
  type NewUpload,
  stemOf,
  type Upload,
  type UploadKind,
  type UploadResult,
} from '@vlm/contract/uploads';
import { DAY } from '../../adapters/clock';
import { ignoreMissing } from '../../adapters/storage/storage';
import { type Context, transact } from '../../context';
import type { UploadRow } from '../../db/tables/core';
import { conflict, invalid, notFound, tooLarge } from '../../errors';
import { type Caller, type Need, requireCourse, requireInCourse } from '../access';
import { addFile, fileKey } from '../files/service';
import { idTaken } from '../resends';
import { discard, isDiscarded } from '../trash/service';
import { addVideo, dropVideo, markUploaded, originalKey, requireVideo } from '../videos/service';
import * as queries from './queries';

const ABANDONED_AFTER_MS = 7 * DAY;

const needOf = (kind?: UploadKind): Need => ({
  teach: true,
  feature: kind === 'file' ? 'filesEnabled' : undefined,
});

const toUpload = (row: UploadRow): Upload => ({
  ...row,
  offset: row.storedBytes,
  chunkBytes: limits.chunkBytes,
  completed: row.completed === 1,
  videoId: row.kind === 'video' ? row.id : undefined,
});

const wrongOffset = ({ storedBytes, sizeBytes }: UploadRow) =>
  conflict('wrong_offset', `The server has ${storedBytes} of ${sizeBytes} bytes. Continue from there.`, {
    offset: storedBytes,
  });

/** An upload belongs to the instructor who opened it, and ends when its video is deleted. */
async function requireUpload(ctx: Context, caller: Caller, id: string): Promise<UploadRow> {
  const found = await queries.findUpload(ctx.db, id);
  const { row } = await requireInCourse(ctx, caller, found, needOf(found?.kind));
  if (row.uploaderId !== caller.id) throw notFound();
  if (row.kind === 'video') await requireVideo(ctx, caller, id);
  return row;
}

export const getUpload = async (ctx: Context, caller: Caller, id: string): Promise<Upload> =>
  toUpload(await requireUpload(ctx, caller, id));

export async function openUpload(ctx: Context, caller: Caller, request: NewUpload): Promise<Upload> {
  const { id = randomUUID(), title, ...fields } = request;
  const { course } = await requireCourse(ctx, caller, fields.courseId, needOf(fields.kind));
  if (fields.sizeBytes > limits.fileBytes) throw tooLarge(fileTooLarge);
  const row: UploadRow = {
    ...fields,
    id,
    uploaderId: caller.id,
    storageKey: (fields.kind === 'video' ? originalKey : fileKey)(course.id, id),
    storedBytes: 0,
    completed: 0,
    touchedAt: ctx.clock.now(),
  };
  return transact(ctx, async (tx) => {
    if (!(await queries.insertUpload(tx.db, row))) return getUpload(tx, caller, id);
    if (await isDiscarded(tx, row.storageKey)) throw idTaken();
    const named = title ?? [...stemOf(row.name)].slice(0, limits.title).join('');
    if (row.kind === 'video') await addVideo(tx, course, id, named);
    return toUpload(row);
  });
}

/** The bytes are durable before the offset moves, so an acknowledged chunk survives a crash. */
export async function storeChunk(
  ctx: Context,
  caller: Caller,
  id: string,
  offset: number,
  bytes: Buffer,
): Promise<{ offset: number }> {
  const row = await requireUpload(ctx, caller, id);
  if (offset !== row.storedBytes) throw wrongOffset(row);
  const end = offset + bytes.length;
  if (end > row.sizeBytes) throw invalid(`That chunk runs past the file's size of ${row.sizeBytes} bytes.`);
  if (bytes.length === 0) return { offset };
  // With the earlier chunks gone from the store, the upload starts over.
  const storedBytes =
    (await ctx.storage.putChunk(row.storageKey, offset, bytes).then(() => end, ignoreMissing)) ?? 0;
  if (
    !(await queries.advance(ctx.db, row, { storedBytes, touchedAt: ctx.clock.now() })) ||
    storedBytes < end
  ) {
    // Cancelled while the chunk was on its way: it must not be left behind.
    if (!(await queries.findUpload(ctx.db, id))) await discard(ctx, row.storageKey);
    throw wrongOffset(await requireUpload(ctx, caller, id));
  }
  return { offset: end };
}

async function joinOrStartOver({ db, storage, clock }: Context, row: UploadRow): Promise<void> {
  if (await storage.joinChunks(row.storageKey, row.sizeBytes).then(() => true, ignoreMissing)) return;
  await queries.advance(db, row, { storedBytes: 0, touchedAt: clock.now() });
  throw wrongOffset({ ...row, storedBytes: 0 });
}

export async function completeUpload(ctx: Context, caller: Caller, id: string): Promise<UploadResult> {
  const row = await requireUpload(ctx, caller, id);
  if (row.storedBytes < row.sizeBytes) throw wrongOffset(row);
  if (!row.completed) {
    if (row.sizeBytes === 0) await ctx.storage.put(row.storageKey, new Uint8Array());
    else await joinOrStartOver(ctx, row);
    await transact(ctx, async (tx) => {
      if (!(await queries.advance(tx.db, row, { completed: 1 }))) await requireUpload(tx, caller, id);
      else if (row.kind === 'video') await markUploaded(tx, id);
      else await addFile(tx, row);
    });
  }
  return row.kind === 'video' ? { videoId: id } : { fileId: id };
}

function dropUnfinished(ctx: Context, id: string, touchedBy?: number): Promise<boolean> {
  return transact(ctx, async (tx) => {
    const row = await queries.deleteUnfinished(tx.db, id, touchedBy);
    if (row?.kind === 'video') await dropVideo(tx, row.courseId, id);
    else if (row) await discard(tx, row.storageKey);
    return row !== undefined;
  });
}

export async function cancelUpload(ctx: Context, caller: Caller, id: string): Promise<void> {
  await requireUpload(ctx, caller, id);
  if (!(await dropUnfinished(ctx, id)))
    throw conflict('completed', 'That upload has finished. Delete it from the course instead.');
}

/** Whether the store has been given anything. Every object begins as an upload, whose row lasts as long as its course. */
export const hasStoredMedia = ({ db }: Context): Promise<boolean> => queries.anyStored(db);

export const abandonedUploads = ({ db, clock }: Context): Promise<string[]> =>
  queries.untouchedSince(db, clock.now() - ABANDONED_AFTER_MS);

export async function dropAbandoned(ctx: Context, id: string): Promise<void> {
  await dropUnfinished(ctx, id, ctx.clock.now() - ABANDONED_AFTER_MS);
}
