import type { Page, PageQuery } from '@vlm/contract/common';
import { type Insertable, sql } from 'kysely';
import { paginate } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import type { RenditionRow, VideoRow, WatchRow } from '../../db/tables/videos';
import type { Rendition } from '../media/playlists';

export const findVideo = (db: Db, id: string): Promise<VideoRow | undefined> =>
  db.selectFrom('videos').selectAll().where('id', '=', id).executeTakeFirst();

const inCourse = (db: Db, courseId: string) => db.selectFrom('videos').where('courseId', '=', courseId);

const readyIn = (db: Db, courseId: string) => inCourse(db, courseId).where('state', '=', 'ready');

export const pageVideos = (
  db: Db,
  courseId: string,
  onlyReady: boolean,
  page: PageQuery,
): Promise<Page<VideoRow>> =>
  paginate((onlyReady ? readyIn : inCourse)(db, courseId).selectAll(), page, ['position', 'id']);

export const nextReady = (db: Db, video: VideoRow): Promise<Pick<VideoRow, 'id' | 'title'> | undefined> =>
  readyIn(db, video.courseId)
    .select(['id', 'title'])
    .where('position', '>', video.position)
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();

export async function countVideos(db: Db, courseId: string): Promise<number> {
  const count = db.fn.countAll<number>().as('count');
  return (await inCourse(db, courseId).select(count).executeTakeFirstOrThrow()).count;
}

export async function insertVideo(db: Db, video: Insertable<Tables['videos']>): Promise<void> {
  await db.insertInto('videos').values(video).execute();
}

/** The changed row, unless it is gone or no longer as `expected`. */
export const updateVideo = (
  db: Db,
  id: string,
  changes: Partial<VideoRow>,
  expected: Partial<Pick<VideoRow, 'state' | 'stage'>> = {},
): Promise<VideoRow | undefined> =>
  db
    .updateTable('videos')
    .set(changes)
    .where((eb) => eb.and({ id, ...expected }))
    .returningAll()
    .executeTakeFirst();

export const deleteVideo = (db: Db, id: string): Promise<VideoRow | undefined> =>
  db.deleteFrom('videos').where('id', '=', id).returningAll().executeTakeFirst();

/** Moves every video from this position on by one place. */
export async function shiftFrom(db: Db, courseId: string, position: number, by: 1 | -1): Promise<void> {
  await db
    .updateTable('videos')
    .set((eb) => ({ position: eb('position', '+', by) }))
    .where('courseId', '=', courseId)
    .where('position', '>=', position)
    .execute();
}

/** Oldest first. */
export async function videosAt(
  db: Db,
  stage: VideoRow['stage'],
  state: VideoRow['state'],
): Promise<string[]> {
  const due = db.selectFrom('videos').select('id').where('stage', '=', stage).where('state', '=', state);
  return (await due.orderBy('createdAt').limit(100).execute()).map((row) => row.id);
}

export const renditionsOf = (db: Db, videoId: string): Promise<Rendition[]> =>
  db
    .selectFrom('renditions')
    .select(['id', 'videoId', 'kind', 'storageKey', 'sizeBytes', 'codec', 'width', 'height', 'fps'])
    .select(['bitsPerSec', 'peakBitsPerSec', 'interim', 'retiredAt'])
    .where('videoId', '=', videoId)
    .execute();

export const findPlaylist = (db: Db, id: string): Promise<{ playlist: string } | undefined> =>
  db.selectFrom('renditions').select('playlist').where('id', '=', id).executeTakeFirst();

export async function insertRenditions(db: Db, renditions: RenditionRow[]): Promise<void> {
  if (renditions.length > 0) await db.insertInto('renditions').values(renditions).execute();
}

export async function retireRendition(db: Db, id: string, retiredAt: number): Promise<void> {
  await db.updateTable('renditions').set({ retiredAt }).where('id', '=', id).execute();
}

export async function retiredBy(db: Db, time: number): Promise<string[]> {
  const rows = await db
    .selectFrom('renditions')
    .select('id')
    .where('retiredAt', '<=', time)
    .limit(100)
    .execute();
  return rows.map((row) => row.id);
}

export const deleteRendition = (
  db: Db,
  id: string,
): Promise<Pick<RenditionRow, 'videoId' | 'storageKey'> | undefined> =>
  db.deleteFrom('renditions').where('id', '=', id).returning(['videoId', 'storageKey']).executeTakeFirst();

export const watchedAmong = async (db: Db, userId: string, videoIds: string[]): Promise<WatchRow[]> =>
  videoIds.length === 0
    ? []
    : db
        .selectFrom('watchProgress')
        .selectAll()
        .where('userId', '=', userId)
        .where('videoId', 'in', videoIds)
        .execute();

/** The video that the user most lately began and did not finish. */
export const lastUnfinished = (db: Db, userId: string, courseId: string): Promise<VideoRow | undefined> =>
  readyIn(db, courseId)
    .innerJoin('watchProgress', 'watchProgress.videoId', 'videos.id')
    .selectAll('videos')
    .where('userId', '=', userId)
    .where('completed', '=', 0)
    .where('positionSec', '>', 0)
    .orderBy('watchProgress.updatedAt', 'desc')
    .limit(1)
    .executeTakeFirst();

/** A video that was once completed stays so when it is watched again. */
export async function saveWatch(db: Db, watch: WatchRow): Promise<void> {
  const { positionSec, updatedAt } = watch;
  const completed = watch.completed || sql.ref<0 | 1>('watchProgress.completed');
  await db
    .insertInto('watchProgress')
    .values(watch)
    .onConflict((clash) =>
      clash.columns(['userId', 'videoId']).doUpdateSet({ positionSec, updatedAt, completed }),
    )
    .execute();
}
