import { randomUUID } from 'node:crypto';
import { languageTag } from '@vlm/contract/common';
import { describeLanguage } from '@vlm/contract/languages';
import { writeSubtitles } from '@vlm/contract/subtitle-files';
import type { Cue, SubtitleFormat, Track } from '@vlm/contract/subtitles';
import { type Context, transact } from '../../context';
import { holdRow } from '../../db/locks';
import type { TrackRow } from '../../db/tables/subtitles';
import { notFound, Refusal } from '../../errors';
import { type Caller, requireFeature } from '../access';
import { rejectSubtitles, requireVideo, setSourceLang } from '../videos/service';
import { prepare, type Prepared } from './prepare';
import { prepareFile } from './prepare-file';
import * as queries from './queries';

export { readText, type SearchedTrack, searchedTracks } from './queries';

/** Readers are told only whether a person or the machine wrote a track. */
export const originOf = ({ origin }: Pick<TrackRow, 'origin'>): Track['origin'] =>
  origin === 'machine' ? 'machine' : 'person';

export const findTrack = (
  { db }: Context,
  videoId: string,
  lang: string,
): Promise<queries.TrackHead | undefined> => queries.findTrack(db, videoId, lang);

export async function readCues(ctx: Context, videoId: string, lang: string): Promise<Cue[]> {
  const track = await findTrack(ctx, videoId, lang);
  return JSON.parse((track && (await queries.readText(ctx.db, 'cues', track.revision))) ?? '[]') as Cue[];
}

export const tracksOf = async ({ db }: Context, videoId: string): Promise<Track[]> =>
  (await queries.visibleTracks(db, videoId)).map((row) => ({
    ...row,
    ...describeLanguage(row.lang),
    origin: originOf(row),
  }));

export const subtitledAmong = async ({ db }: Context, videoIds: string[]): Promise<Set<string>> =>
  new Set(videoIds.length > 0 ? (await queries.subtitledAmong(db, videoIds)).map((row) => row.videoId) : []);

interface Change {
  tx: Context;
  tracks: queries.TrackHead[];
  /** The track in the video's own language. */
  source: queries.TrackHead | undefined;
  add(track: Pick<TrackRow, 'lang' | 'origin' | 'engine'>, { content }: Prepared): Promise<void>;
  /** Removing the source track also removes the machine translations made from it. */
  drop(lang: string): Promise<void>;
}

/** Changes one video's tracks, with no other change between the look and the write. Does nothing once the video is gone. */
function changeTracks<T>(
  ctx: Context,
  videoId: string,
  work: (change: Change) => Promise<T>,
): Promise<T | undefined> {
  return transact(ctx, async (tx) => {
    const video = await holdRow(tx.db, 'videos', videoId);
    if (!video) return undefined;
    const tracks = await queries.visibleTracks(tx.db, videoId);
    const source = tracks.find(({ lang }) => lang === video.sourceLang);
    tx.events.publish({ type: 'changed', courseId: video.courseId, topic: 'videos' });

    async function drop(lang: string): Promise<void> {
      await queries.deleteTracks(tx.db, { videoId, lang });
      if (lang === source?.lang) await queries.deleteTracks(tx.db, { videoId, origin: 'machine' });
    }
    const add: Change['add'] = async (track, { content }) => {
      await drop(track.lang);
      await queries.insertTrack(tx.db, { ...track, ...content, videoId, revision: randomUUID() });
      if (!source) await setSourceLang(tx, videoId, track.lang);
    };
    return work({ tx, tracks, source, add, drop });
  });
}

export async function putTrack(
  ctx: Context,
  caller: Caller,
  videoId: string,
  tag: string,
  bytes: Buffer,
): Promise<{ cueCount: number; firstCues: Cue[] }> {
  await requireVideo(ctx, caller, videoId, { teach: true });
  const lang = languageTag.parse(tag);
  const prepared = await prepareFile(ctx, bytes).catch(async (error: unknown) => {
    if (error instanceof Refusal) await transact(ctx, (tx) => rejectSubtitles(tx, videoId, error.message));
    throw error;
  });
  await changeTracks(ctx, videoId, ({ add }) => add({ lang, origin: 'file', engine: null }, prepared));
  return { cueCount: prepared.content.cueCount, firstCues: prepared.firstCues };
}

/** A text track from inside the video's file, which is used only where no subtitle file was given. */
export async function importEmbedded(
  ctx: Context,
  videoId: string,
  lang: string,
  bytes: Buffer,
): Promise<void> {
  const prepared = await prepareFile(ctx, bytes);
  await changeTracks(ctx, videoId, async ({ tracks, add }) => {
    if (tracks.some((track) => track.origin === 'file' || track.lang === lang)) return;
    await add({ lang, origin: 'embedded', engine: null }, prepared);
  });
}

interface Translated {
  videoId: string;
  lang: string;
  engine: string;
  sourceRevision: string;
  cues: Cue[];
}

/** False when the source track has changed since, or a person's track has taken the language. */
export async function saveMachineTrack(
  ctx: Context,
  { videoId, lang, engine, sourceRevision, cues }: Translated,
): Promise<boolean> {
  const saved = await changeTracks(ctx, videoId, async ({ tracks, source, add }) => {
    if (source?.revision !== sourceRevision) return false;
    if (tracks.some((track) => track.lang === lang && track.origin !== 'machine')) return false;
    await add({ lang, origin: 'machine', engine }, prepare(cues));
    return true;
  });
  return saved ?? false;
}

export const dropMachineTracks = ({ db }: Context, engine: string): Promise<void> =>
  queries.deleteTracks(db, { engine });

/** When the source track goes, another track that a person made takes its place. */
export async function removeTrack(ctx: Context, caller: Caller, videoId: string, tag: string): Promise<void> {
  await requireVideo(ctx, caller, videoId, { teach: true });
  const lang = languageTag.parse(tag);
  await changeTracks(ctx, videoId, async ({ tx, tracks, source, drop }) => {
    await drop(lang);
    const heir = tracks.find((track) => track.lang !== lang && track.origin !== 'machine');
    if (lang === source?.lang && heir) await setSourceLang(tx, videoId, heir.lang);
  });
}

/** A track's cues as JSON. Without `tag` it is the source track, which has no cues if the video has no subtitles. */
export async function cuesJson(ctx: Context, caller: Caller, videoId: string, tag?: string): Promise<string> {
  const { row, course } = await requireVideo(ctx, caller, videoId);
  const track = await findTrack(ctx, videoId, tag === undefined ? row.sourceLang : languageTag.parse(tag));
  if (track?.origin === 'machine') requireFeature(course, 'translationEnabled');
  const json = track && (await queries.readText(ctx.db, 'cues', track.revision));
  if (json === undefined && tag !== undefined) throw notFound();
  return json ?? '[]';
}

export const trackFile = async (
  ctx: Context,
  caller: Caller,
  videoId: string,
  tag: string,
  format: SubtitleFormat,
): Promise<string> => writeSubtitles(JSON.parse(await cuesJson(ctx, caller, videoId, tag)) as Cue[], format);
