import { looksLikeTiming, readTiming, writeTime } from './cue-timing';
import type { Cue, SubtitleFormat } from './subtitles';

export const mediaTypes = { vtt: 'text/vtt', srt: 'application/x-subrip' };

const escapeFirst = (text: string): string => `&#${text.charCodeAt(0)};${text.slice(1)}`;

/** Text that the server's reader gives back as it is. Many SRT players decode nothing, so there only what must be is escaped. */
function escapeText(text: string, format: SubtitleFormat): string {
  const escaped =
    format === 'vtt'
      ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')
      : text.replace(/&(?=#?\w+;)/g, '&amp;').replace(/<(?=\/?(?:[bius]>|font[\s>]))/gi, '&lt;');
  return escaped.replace(/\{\\/g, escapeFirst);
}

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
