import type { SubtitleFormat } from '@vlm/contract/subtitles';
import { decodeHTMLStrict } from 'entities/decode';

/** Only tags that the formats define are markup, so that `x < 5` and `List<String>` stay text. */
const markup = {
  srt: /<\/?(?:[bius]|font(?:\s[^<>]*)?)>|\{\\[^{}]*\}/gi,
  vtt: /<\/?(?:(?:[biusc]|ruby|rt)(?:\.[^\s<>]*)?|(?:v|lang|font)(?:[.\s][^<>]*)?|\d+:[\d:]+\.\d+)>|\{\\[^{}]*\}/gi,
};
const voice = /<v(?:\.[^\s<>]*)?\s([^<>]+)>/g;
/** Such as the NULs and the Ctrl-Z with which old programs end a file. */
const controls = /[^\P{Cc}\t\r\n]/gu;
const rubyText = /<rt>[^<]*/g;

/** A cue's lines as plain text. A voice becomes "Name: ". */
export function plainLines(raw: string, format: SubtitleFormat): string[] {
  if (raw.includes('<') && format === 'vtt') {
    raw = raw.replace(voice, (_, name: string) => `${name.trim()}: `).replace(rubyText, '');
  }
  return decodeHTMLStrict(raw.replace(markup[format], ''))
    .replace(controls, '')
    .split(/[\r\n]/)
    .map((line) => line.replace(/^[ \t]+|(?<![ \t])[ \t]+$/g, ''));
}
