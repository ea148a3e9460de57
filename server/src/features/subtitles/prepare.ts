import { fold } from '@vlm/contract/fold';
import type { Cue } from '@vlm/contract/subtitles';
import type { TrackRow } from '../../db/tables/subtitles';

export interface Prepared {
  content: Pick<TrackRow, 'cueCount' | 'folded' | 'cues'>;
  firstCues: Cue[];
}

/** Cues in the form that they are stored in. */
export const prepare = (cues: Cue[]): Prepared => ({
  content: {
    cueCount: cues.length,
    folded: cues.map(({ text }) => fold(text)).join('\n'),
    cues: JSON.stringify(cues.map(({ index, startMs, endMs, text }) => ({ index, startMs, endMs, text }))),
  },
  firstCues: cues.slice(0, 3),
});
