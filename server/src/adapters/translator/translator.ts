import type { Cue } from '@vlm/contract/subtitles';
import type { Config } from '../../config';
import type { Routing } from './routing';

export interface Task {
  source: string;
  target: string;
  /** The whole track, since a cue's neighbours are its context. */
  cues: Cue[];
  /** The indexes of the cues that an earlier run finished. */
  finished: ReadonlySet<number>;
  /** Where students are watching, in milliseconds, the latest to ask first. Read again as the work goes on. */
  playheads: () => Promise<number[]>;
  /** From 0 to 1 while a model is fetched and prepared. */
  onModelProgress: (share: number) => Promise<void>;
  signal: AbortSignal;
}

export interface Translator {
  engine: Config['TRANSLATOR'];
  routing: Routing;
  /** Yields each unfinished cue once, with its own timing and text that is never empty, those at the playheads first. */
  translate(task: Task): AsyncIterable<Cue[]>;
  close(): Promise<void>;
}
