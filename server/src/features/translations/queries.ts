import type { Cue } from '@vlm/contract/subtitles';
import type { Db } from '../../db/tables';
import type { PlayheadRow, TranslationJobRow } from '../../db/tables/translations';

const ROWS_PER_INSERT = 1000;
const PLAYHEADS_HEEDED = 8;

export const findJob = (
  db: Db,
  videoId: string,
  targetLang: string,
): Promise<TranslationJobRow | undefined> =>
  db
    .selectFrom('translationJobs')
    .selectAll()
    .where('videoId', '=', videoId)
    .where('targetLang', '=', targetLang)
    .executeTakeFirst();

export const findUnfinishedJob = (
  db: Db,
  id: string,
): Promise<(TranslationJobRow & { sourceLang: string }) | undefined> =>
  db
    .selectFrom('translationJobs')
    .innerJoin('videos', 'videos.id', 'translationJobs.videoId')
    .selectAll('translationJobs')
    .select('videos.sourceLang')
    .where('translationJobs.id', '=', id)
    .where('translationJobs.state', '!=', 'failed')
    .executeTakeFirst();

export async function unfinishedJobIds(db: Db): Promise<string[]> {
  const query = db.selectFrom('translationJobs').select('id').where('state', '!=', 'failed');
  return (await query.orderBy('createdAt').execute()).map((row) => row.id);
}

/** Adds the job, or returns the one that is there, which stays locked until the transaction ends. */
export const insertOrLockJob = (db: Db, row: TranslationJobRow): Promise<TranslationJobRow> =>
  db
    .insertInto('translationJobs')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['videoId', 'targetLang']).doUpdateSet({ targetLang: row.targetLang }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

export async function updateJob(db: Db, id: string, changes: Partial<TranslationJobRow>): Promise<void> {
  await db.updateTable('translationJobs').set(changes).where('id', '=', id).execute();
}

export async function deleteJob(db: Db, id: string): Promise<void> {
  await db.deleteFrom('translationJobs').where('id', '=', id).execute();
}

export async function deleteCues(db: Db, jobId: string): Promise<void> {
  await db.deleteFrom('translatedCues').where('jobId', '=', jobId).execute();
}

/** Adds cues to a job that stands as given. False if it is gone, or if another run has moved it on. */
export async function appendCues(db: Db, job: TranslationJobRow, cues: Cue[]): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('translationJobs')
    .set({ finishedCount: job.finishedCount + cues.length, modelProgress: null })
    .where('id', '=', job.id)
    .where('sourceRevision', '=', job.sourceRevision)
    .where('engine', '=', job.engine)
    .where('finishedCount', '=', job.finishedCount)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;
  const rows = cues.map((cue, at) => ({ ...cue, jobId: job.id, sequence: job.finishedCount + at + 1 }));
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await db
      .insertInto('translatedCues')
      .values(rows.slice(from, from + ROWS_PER_INSERT))
      .execute();
  }
  return true;
}

/** A job's cues in the order of finishing, less the first `after`. */
export const cuesAfter = (db: Db, job: TranslationJobRow, after: number): Promise<Cue[]> =>
  db
    .selectFrom('translatedCues')
    .select(['index', 'startMs', 'endMs', 'text'])
    .where('jobId', '=', job.id)
    .where('sequence', '>', after)
    .where('sequence', '<=', job.finishedCount)
    .orderBy('sequence')
    .execute();

export async function setPlayhead(db: Db, row: PlayheadRow): Promise<void> {
  await db
    .insertInto('translationPlayheads')
    .values(row)
    .onConflict((conflict) => conflict.columns(['jobId', 'userId']).doUpdateSet(row))
    .execute();
}

export const latestPlayheads = (db: Db, jobId: string): Promise<PlayheadRow[]> =>
  db
    .selectFrom('translationPlayheads')
    .selectAll()
    .where('jobId', '=', jobId)
    .orderBy('askedAt', 'desc')
    .limit(PLAYHEADS_HEEDED)
    .execute();
