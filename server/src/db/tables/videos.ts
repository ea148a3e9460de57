import type { Video } from '@vlm/contract/videos';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from '../columns';

interface VideoTable {
  id: string;
  courseId: string;
  title: string;
  position: number;
  state: Video['state'];
  /** The work that comes next. It outlasts a failure, so that Retry knows where to go on. */
  stage: Generated<'upload' | 'first' | 'ladder' | 'done'>;
  processingProgress: Generated<number>;
  durationSec: Generated<number>;
  error: string | null;
  errorSource: Video['errorSource'];
  posterKey: string | null;
  sourceLang: string;
  createdAt: number;
}
export type VideoRow = Selectable<VideoTable>;

/** One track of a video in one quality. Neither the row's playlist nor its object ever changes. */
export interface RenditionRow {
  id: string;
  videoId: string;
  kind: 'picture' | 'sound';
  storageKey: string;
  sizeBytes: number;
  codec: string;
  /** These three are 0 for sound. */
  width: number;
  height: number;
  fps: number;
  bitsPerSec: number;
  peakBitsPerSec: number;
  /** It was made to be quick, and the ladder is to replace it. */
  interim: Flag;
  playlist: string;
  /** When a better one took its place. It is kept for a while after, for those who are watching it. */
  retiredAt: number | null;
}

export interface WatchRow {
  userId: string;
  videoId: string;
  positionSec: number;
  completed: Flag;
  updatedAt: number;
}

export interface VideoTables {
  videos: VideoTable;
  renditions: RenditionRow;
  watchProgress: WatchRow;
}
