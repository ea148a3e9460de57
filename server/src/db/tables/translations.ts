import type { Cue } from '@vlm/contract/subtitles';

/** A translation that is not finished. A finished one is a subtitle track, and has no row here. */
export interface TranslationJobRow {
  id: string;
  videoId: string;
  targetLang: string;
  /** What the cues so far were made from and by. They are dropped when either changes. */
  sourceRevision: string;
  engine: string;
  state: 'queued' | 'running' | 'failed';
  requestedBy: string | null;
  cueCount: number;
  finishedCount: number;
  modelProgress: number | null;
  createdAt: number;
}

export interface TranslatedCueRow extends Cue {
  jobId: string;
  /** Counts from 1 in the order of finishing. */
  sequence: number;
}

export interface PlayheadRow {
  jobId: string;
  userId: string;
  atMs: number;
  askedAt: number;
}

export interface TranslationTables {
  translationJobs: TranslationJobRow;
  translatedCues: TranslatedCueRow;
  translationPlayheads: PlayheadRow;
}
