import type { Db } from '../../db/tables';
import type { TrackRow } from '../../db/tables/subtitles';

export type TrackHead = Omit<TrackRow, 'folded' | 'cues'>;

const head = ['revision', 'videoId', 'lang', 'tracks.origin', 'engine', 'cueCount'] as const;

export const findTrack = (db: Db, videoId: string, lang: string): Promise<TrackHead | undefined> =>
  db
    .selectFrom('tracks')
    .select(head)
    .where('videoId', '=', videoId)
    .where('lang', '=', lang)
    .executeTakeFirst();

/** Machine translations are hidden while the course has translation switched off. */
const visible = (db: Db) =>
  db
    .selectFrom('videos')
    .innerJoin('tracks', 'tracks.videoId', 'videos.id')
    .innerJoin('courses', 'courses.id', 'videos.courseId')
    .where((eb) => eb.or([eb('tracks.origin', '!=', 'machine'), eb('translationEnabled', '=', 1)]));

export const visibleTracks = (db: Db, videoId: string): Promise<TrackHead[]> =>
  visible(db).select(head).where('videos.id', '=', videoId).orderBy('lang').execute();

export interface SearchedTrack extends Pick<TrackRow, 'revision' | 'videoId' | 'lang' | 'origin'> {
  videoTitle: string;
}

export const searchedTracks = (db: Db, courseId: string, lang = ''): Promise<SearchedTrack[]> =>
  visible(db)
    .select(['revision', 'videoId', 'lang', 'tracks.origin', 'videos.title as videoTitle'])
    .where('videos.courseId', '=', courseId)
    .where('videos.state', '=', 'ready')
    .where((eb) => eb.or([eb('lang', '=', eb.ref('sourceLang')), eb('lang', '=', lang)]))
    .orderBy('videos.position')
    .execute();

export async function readText(
  db: Db,
  column: 'folded' | 'cues',
  revision: string,
): Promise<string | undefined> {
  return (await db.selectFrom('tracks').select(column).where('revision', '=', revision).executeTakeFirst())?.[
    column
  ];
}

export const subtitledAmong = (db: Db, videoIds: string[]): Promise<{ videoId: string }[]> =>
  db.selectFrom('tracks').select('videoId').distinct().where('videoId', 'in', videoIds).execute();

export async function insertTrack(db: Db, track: TrackRow): Promise<void> {
  await db.insertInto('tracks').values(track).execute();
}

export async function deleteTracks(db: Db, which: Partial<TrackHead>): Promise<void> {
  await db
    .deleteFrom('tracks')
    .where((eb) => eb.and(which))
    .execute();
}
