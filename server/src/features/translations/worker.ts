import type { Track } from '@vlm/contract/subtitles';
import { outageOf } from '../../adapters/outages';
import { type Context, transact } from '../../context';
import type { TranslationJobRow } from '../../db/tables/translations';
import { findTrack, readCues, saveMachineTrack } from '../subtitles/service';
import * as queries from './queries';

export const TRANSLATE = 'translate';

type Job = TranslationJobRow & { sourceLang: string };
type Source = Pick<Track, 'revision' | 'cueCount'>;

export const unfinishedTranslations = (ctx: Context): Promise<string[]> => queries.unfinishedJobIds(ctx.db);

/** Whether the job's cues so far come from today's source track and engine. */
export const isCurrent = (ctx: Context, job: TranslationJobRow, source: Source | undefined): boolean =>
  job.sourceRevision === source?.revision && job.engine === ctx.translator.engine;

/** The track to translate, unless it is gone or someone has added the target language meanwhile. */
const sourceOf = async (ctx: Context, job: Job): Promise<Source | undefined> =>
  (await findTrack(ctx, job.videoId, job.targetLang))
    ? undefined
    : findTrack(ctx, job.videoId, job.sourceLang);

/** Where each student asked from, and where they are by now if the video has played on. */
async function playheadsOf(ctx: Context, jobId: string): Promise<number[]> {
  const rows = await queries.latestPlayheads(ctx.db, jobId);
  return rows.flatMap(({ atMs, askedAt }) => [atMs, atMs + ctx.clock.now() - askedAt]);
}

async function startOver(ctx: Context, job: Job, source: Source): Promise<void> {
  await transact(ctx, async ({ db }) => {
    await queries.updateJob(db, job.id, {
      sourceRevision: source.revision,
      engine: ctx.translator.engine,
      cueCount: source.cueCount,
      finishedCount: 0,
    });
    await queries.deleteCues(db, job.id);
  });
}

/** Stores cues as they finish, then the track. Returns early, with the job still due, if its footing changes. */
async function translate(ctx: Context, job: Job, signal: AbortSignal): Promise<void> {
  const { id, videoId, targetLang, sourceRevision, engine } = job;
  const cues = await queries.cuesAfter(ctx.db, job, 0);
  await queries.updateJob(ctx.db, id, { state: 'running', modelProgress: null });
  const batches = ctx.translator.translate({
    source: job.sourceLang,
    target: targetLang,
    cues: await readCues(ctx, videoId, job.sourceLang),
    finished: new Set(cues.map((cue) => cue.index)),
    playheads: () => playheadsOf(ctx, id),
    onModelProgress: (share) => queries.updateJob(ctx.db, id, { modelProgress: share < 1 ? share : null }),
    signal,
  });
  for await (const batch of batches) {
    if (!isCurrent(ctx, job, await sourceOf(ctx, job))) return;
    const standing = { ...job, finishedCount: cues.length };
    if (!(await transact(ctx, (tx) => queries.appendCues(tx.db, standing, batch)))) return;
    for (const cue of batch) cues.push(cue);
  }
  if (cues.length !== job.cueCount) throw new Error(`${cues.length} of ${job.cueCount} cues came back.`);
  cues.sort((a, b) => a.index - b.index);
  await transact(ctx, async (tx) => {
    const saved = await saveMachineTrack(tx, { videoId, lang: targetLang, engine, sourceRevision, cues });
    if (saved) await queries.deleteJob(tx.db, id);
  });
}

export async function runTranslation(ctx: Context, id: string, signal: AbortSignal): Promise<void> {
  const job = await queries.findUnfinishedJob(ctx.db, id);
  if (!job) return;
  const source = await sourceOf(ctx, job);
  if (!source) return queries.deleteJob(ctx.db, id);
  if (!isCurrent(ctx, job, source)) return startOver(ctx, job, source);
  try {
    await translate(ctx, job, signal);
  } catch (err) {
    if (signal.aborted || outageOf(err)) throw err;
    ctx.log.error({ err, videoId: job.videoId, targetLang: job.targetLang }, 'a translation failed');
    await queries.updateJob(ctx.db, id, { state: 'failed', modelProgress: null });
  }
}
