import type { Cue, SubtitleFormat } from '@vlm/contract/subtitles';
import { escapeFirst, escapeText } from './markup';
import { looksLikeTiming, readTiming, writeTime } from './timing';

export const mediaTypes = { vtt: 'text/vtt; charset=utf-8', srt: 'application/x-subrip; charset=utf-8' };

export function writeSubtitles(cues: Cue[], format: SubtitleFormat): string {
  const separator = format === 'vtt' ? '.' : ',';
  const blocks = cues.map(({ startMs, endMs, text }, index) => {
    const lines = escapeText(text, format)
      .split('\n')
      .map((line) => (looksLikeTiming(line) || readTiming(line) ? escapeFirst(line) : line));
    return [
      index + 1,
      `${writeTime(startMs, separator)} --> ${writeTime(endMs, separator)}`,
      ...lines,
      '',
    ].join('\n');
  });
  // SRT has no way to name its encoding but a byte-order mark.
  return (format === 'vtt' ? 'WEBVTT\n\n' : '\uFEFF') + blocks.join('\n');
}
