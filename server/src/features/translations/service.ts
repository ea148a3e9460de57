import { randomUUID } from 'node:crypto';
import { languageTag } from '@vlm/contract/common';
import { describeLanguage } from '@vlm/contract/languages';
import type { ReplyOf } from '@vlm/contract/route';
import {
  type Language,
  translationFailure,
  type TranslationJob,
  type translationRoutes,
} from '@vlm/contract/translations';
import { type Context, transact } from '../../context';
import type { TranslationJobRow } from '../../db/tables/translations';
import { conflict, invalid, notFound } from '../../errors';
import type { Caller } from '../access';
import { dropMachineTracks, findTrack, readCues } from '../subtitles/service';
import { requireVideo } from '../videos/service';
import * as queries from './queries';
import { isCurrent, TRANSLATE } from './worker';

const feature = 'translationEnabled';

const toJob = (row: TranslationJobRow): TranslationJob => ({
  videoId: row.videoId,
  targetLang: row.targetLang,
  state: row.state,
  progress: row.finishedCount / row.cueCount,
  modelProgress: row.modelProgress,
  error: row.state === 'failed' ? translationFailure : null,
});

const doneJob = (videoId: string, targetLang: string): TranslationJob => ({
  videoId,
  targetLang,
  state: 'done',
  progress: 1,
  modelProgress: null,
  error: null,
});

export const listLanguages = (ctx: Context, source: string): Language[] =>
  ctx.translator.routing
    .targets(source)
    .map((target) => ({ ...describeLanguage(target.code), ...target }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));

/** What the prefix engine wrote is no translation, so it goes as soon as a real engine is set. */
export async function dropStandInTracks(ctx: Context): Promise<void> {
  if (ctx.translator.engine !== 'prefix') await dropMachineTracks(ctx, 'prefix');
}

export async function requestTranslation(
  ctx: Context,
  caller: Caller,
  videoId: string,
  targetLang: string,
  fromMs = 0,
): Promise<TranslationJob> {
  const { sourceLang } = (await requireVideo(ctx, caller, videoId, { feature })).row;
  if (await findTrack(ctx, videoId, targetLang)) return doneJob(videoId, targetLang);
  const source = await findTrack(ctx, videoId, sourceLang);
  if (!source) throw conflict('no_subtitles', 'This video has no subtitles to translate.');
  if (!ctx.translator.routing.route(sourceLang, targetLang)) {
    const [from, to] = [sourceLang, targetLang].map((tag) => describeLanguage(tag).name);
    throw invalid(`This server cannot translate ${from} subtitles into ${to}.`);
  }

  return transact(ctx, async (tx) => {
    const id = randomUUID();
    const job = await queries.insertOrLockJob(tx.db, {
      id,
      videoId,
      targetLang,
      sourceRevision: source.revision,
      engine: tx.translator.engine,
      state: 'queued',
      requestedBy: caller.id,
      cueCount: source.cueCount,
      finishedCount: 0,
      modelProgress: null,
      createdAt: tx.clock.now(),
    });
    const retried = job.state === 'failed';
    if (retried) await queries.updateJob(tx.db, job.id, { state: 'queued' });
    await queries.setPlayhead(tx.db, {
      jobId: job.id,
      userId: caller.id,
      atMs: fromMs,
      askedAt: tx.clock.now(),
    });
    if (retried || job.id === id) tx.events.publish({ type: 'work', job: TRANSLATE });
    return toJob(retried ? { ...job, state: 'queued' } : job);
  });
}

export async function getTranslation(
  ctx: Context,
  caller: Caller,
  videoId: string,
  lang: string,
  after?: number,
): Promise<ReplyOf<typeof translationRoutes.job>> {
  const { sourceLang } = (await requireVideo(ctx, caller, videoId, { feature })).row;
  const targetLang = languageTag.safeParse(lang).data ?? lang;
  // The job is read first: it goes in the commit that adds the track, so one of the two is always seen.
  const job = await queries.findJob(ctx.db, videoId, targetLang);
  const track = await findTrack(ctx, videoId, targetLang);
  if (track) {
    const cues = after === undefined ? [] : await readCues(ctx, videoId, targetLang);
    return { ...doneJob(videoId, targetLang), cues, cursor: track.cueCount };
  }
  if (!job) throw notFound();
  if (job.state === 'failed' || !isCurrent(ctx, job, await findTrack(ctx, videoId, sourceLang))) {
    return { ...toJob({ ...job, finishedCount: 0 }), cues: [], cursor: 0 };
  }
  const cues = after === undefined ? [] : await queries.cuesAfter(ctx.db, job, after);
  return { ...toJob(job), cues, cursor: job.finishedCount };
}
