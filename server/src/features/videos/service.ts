import { courseFolder } from '../../adapters/storage/storage';
import type { Context } from '../../context';
import type { CourseRow } from '../../db/tables/core';
import type { VideoRow } from '../../db/tables/videos';
import { notFound } from '../../errors';
import { type Access, type Caller, type Need, requireInCourse } from '../access';
import { lockCourse } from '../courses/service';
import { discard } from '../trash/service';

const videoFolder = (courseId: string, id: string): string => `${courseFolder(courseId)}/videos/${id}`;

export const originalKey = (courseId: string, id: string): string => `${videoFolder(courseId, id)}/original`;

/** Students see a video only once it is ready. */
export async function requireVideo(
  ctx: Context,
  caller: Caller,
  id: string,
  need?: Need,
): Promise<Access & { row: VideoRow }> {
  const row = await ctx.db.selectFrom('videos').selectAll().where('id', '=', id).executeTakeFirst();
  const access = await requireInCourse(ctx, caller, row, need);
  if (!access.teaches && access.row.state !== 'ready') throw notFound();
  return access;
}

/** Adds a video at the end of the course, as its upload opens. */
export async function addVideo(tx: Context, course: CourseRow, id: string, title: string): Promise<void> {
  await lockCourse(tx, course.id);
  const { count } = await tx.db
    .selectFrom('videos')
    .select(tx.db.fn.countAll<number>().as('count'))
    .where('courseId', '=', course.id)
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('videos')
    .values({
      id,
      courseId: course.id,
      title,
      position: count,
      state: 'uploading',
      sourceLang: course.language,
      createdAt: tx.clock.now(),
    })
    .execute();
  tx.events.publish({ type: 'changed', courseId: course.id, topic: 'videos' });
}

/** The original is stored whole, under `originalKey`. */
export async function markUploaded(tx: Context, id: string): Promise<void> {
  await tx.db.updateTable('videos').set({ state: 'processing' }).where('id', '=', id).execute();
}

/** Deletes a video, its upload and its media, with no check of its own. */
export async function dropVideo(tx: Context, courseId: string, id: string): Promise<void> {
  await tx.db.deleteFrom('videos').where('id', '=', id).execute();
  await discard(tx, videoFolder(courseId, id));
  tx.events.publish({ type: 'changed', courseId, topic: 'videos' });
}
