import type { Page, PageQuery } from '@vlm/contract/common';
import type { CourseFile, LinkedFile } from '@vlm/contract/files';
import { lookup } from 'mime-types';
import { HOUR, iso } from '../../adapters/clock';
import { courseFolder } from '../../adapters/storage/storage';
import { type Context, transact } from '../../context';
import { mapPage } from '../../db/paging';
import type { FileRow, UploadRow } from '../../db/tables/core';
import { notFound, Refusal } from '../../errors';
import { type Caller, requireCourse, requireInCourse } from '../access';
import { callerOf } from '../auth/service';
import { notify, withdraw } from '../notifications/service';
import { readSigned, sign } from '../signing';
import { discard } from '../trash/service';
import * as queries from './queries';

const feature = 'filesEnabled';

export const fileKey = (courseId: string, id: string): string => `${courseFolder(courseId)}/files/${id}`;

const toFile = (row: queries.NamedFileRow): CourseFile => ({ ...row, createdAt: iso(row.createdAt) });

async function requireFile(
  ctx: Context,
  caller: Caller,
  id: string,
  teach = false,
): Promise<queries.NamedFileRow> {
  return (await requireInCourse(ctx, caller, await queries.findFile(ctx.db, id), { feature, teach })).row;
}

export async function addFile(
  tx: Context,
  { id, courseId, name, sizeBytes, storageKey, uploaderId }: UploadRow,
): Promise<void> {
  const mime = lookup(name) || 'application/octet-stream';
  await queries.insertFile(tx.db, {
    id,
    courseId,
    name,
    sizeBytes,
    storageKey,
    uploaderId,
    mime,
    createdAt: tx.clock.now(),
  });
  await notify(
    tx,
    { courseId, type: 'media', targetType: 'file', targetId: id, title: name },
    { authorId: uploaderId },
  );
  tx.events.publish({ type: 'changed', courseId, topic: 'files' });
}

export async function listFiles(
  ctx: Context,
  caller: Caller,
  courseId: string,
  query: PageQuery,
): Promise<Page<CourseFile>> {
  await requireCourse(ctx, caller, courseId, { feature });
  return mapPage(await queries.pageFiles(ctx.db, courseId, query), toFile);
}

export async function getFile(ctx: Context, caller: Caller, id: string): Promise<LinkedFile> {
  const row = await requireFile(ctx, caller, id);
  const token = sign(ctx, 'file', [id, caller.signInId, ctx.clock.now() + HOUR]);
  return { ...toFile(row), downloadUrl: `/downloads/${token}` };
}

/** The file behind a signed link, for as long as the person who was given the link may read it. */
export async function fileBehind(ctx: Context, token: string): Promise<FileRow> {
  const [id, signInId, expiresAt] = readSigned(ctx, 'file', token) ?? [];
  if (!id || !signInId) throw notFound();
  if (Number(expiresAt) <= ctx.clock.now()) {
    throw new Refusal(403, 'link_expired', 'This link is out of date. Open the file from the course again.');
  }
  return requireFile(ctx, await callerOf(ctx, signInId), id);
}

export async function deleteFile(ctx: Context, caller: Caller, id: string): Promise<void> {
  const { courseId, storageKey } = await requireFile(ctx, caller, id, true);
  await transact(ctx, async (tx) => {
    await queries.deleteFile(tx.db, id);
    await discard(tx, storageKey);
    await withdraw(tx, courseId, id);
    tx.events.publish({ type: 'changed', courseId, topic: 'files' });
  });
}
