import { courseFolder } from '../../adapters/storage/storage';
import type { Context } from '../../context';
import type { CourseRow } from '../../db/tables/core';
import type { VideoRow } from '../../db/tables/videos';
import { lockCourse } from '../courses/service';
import { notify, withdraw } from '../notifications/service';
import { discard } from '../trash/service';
import * as queries from './queries';

// The steps of a video's life. Each runs inside a transaction, and none checks access.

export const FIRST_JOB = 'make-first-rendition';
export const LADDER_JOB = 'make-ladder';

export const videoFolder = (courseId: string, id: string): string => `${courseFolder(courseId)}/videos/${id}`;

export const originalKey = (courseId: string, id: string): string => `${videoFolder(courseId, id)}/original`;

export const announce = ({ events }: Context, courseId: string): void =>
  events.publish({ type: 'changed', courseId, topic: 'videos' });

/** Changes a video that is still as `expected`, and tells its course. */
export async function changeVideo(
  tx: Context,
  id: string,
  ...change: [changes: Partial<VideoRow>, expected?: Partial<Pick<VideoRow, 'state' | 'stage'>>]
): Promise<VideoRow | undefined> {
  const row = await queries.updateVideo(tx.db, id, ...change);
  if (row) announce(tx, row.courseId);
  return row;
}

/** Gives a video that has not failed the state that goes with its stage, and starts that stage's work. */
export async function proceed(tx: Context, { id, courseId, title, stage }: VideoRow): Promise<void> {
  const state = stage === 'upload' ? 'uploading' : stage === 'first' ? 'processing' : 'ready';
  const processingProgress = state === 'ready' ? 1 : 0;
  await changeVideo(tx, id, { state, processingProgress, error: null, errorSource: null });
  if (state === 'ready')
    await notify(tx, { courseId, type: 'media', targetType: 'video', targetId: id, title });
  if (stage !== 'upload')
    tx.events.publish({ type: 'work', job: stage === 'first' ? FIRST_JOB : LADDER_JOB });
}

/** Adds a video at the end of the course, as its upload opens. */
export async function addVideo(tx: Context, course: CourseRow, id: string, title: string): Promise<void> {
  await lockCourse(tx, course.id);
  await queries.insertVideo(tx.db, {
    id,
    courseId: course.id,
    title,
    position: await queries.countVideos(tx.db, course.id),
    state: 'uploading',
    stage: 'upload',
    sourceLang: course.language,
    createdAt: tx.clock.now(),
  });
  announce(tx, course.id);
}

/** The original is stored whole, under `originalKey`. */
export async function markUploaded(tx: Context, id: string): Promise<void> {
  const row = await queries.updateVideo(tx.db, id, { stage: 'first' }, { stage: 'upload' });
  if (row && row.state !== 'failed') await proceed(tx, row);
}

export async function setSourceLang(tx: Context, id: string, sourceLang: string): Promise<void> {
  await changeVideo(tx, id, { sourceLang });
}

/** A bad subtitle file fails a video that is not yet ready. Its upload may go on, and Retry continues from there. */
export async function rejectSubtitles(tx: Context, id: string, error: string): Promise<void> {
  // An update that changes nothing holds the row, so that the video cannot become ready meanwhile.
  const row = await queries.updateVideo(tx.db, id, { id });
  if (!row || row.state === 'ready' || row.errorSource === 'video') return;
  await changeVideo(tx, id, { state: 'failed', error, errorSource: 'subtitles' });
}

/** Deletes a video, its upload and its media. */
export async function dropVideo(tx: Context, courseId: string, id: string): Promise<void> {
  await lockCourse(tx, courseId);
  const row = await queries.deleteVideo(tx.db, id);
  if (row) await queries.shiftFrom(tx.db, courseId, row.position, -1);
  await discard(tx, videoFolder(courseId, id));
  await withdraw(tx, courseId, id);
  announce(tx, courseId);
}
