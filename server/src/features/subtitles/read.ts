import { looksLikeTiming, readTiming, type Timing } from '@vlm/contract/cue-timing';
import { limits } from '@vlm/contract/limits';
import type { Cue, SubtitleFormat } from '@vlm/contract/subtitles';
import { decodeText } from '../../decode';
import { type Refusal, unusableFile } from '../../errors';
import { plainLines } from './markup';

interface Draft extends Timing {
  lines: string[];
}

const notSubtitles = (): Refusal =>
  unusableFile(
    'This is not a WebVTT or SRT subtitle file: it has no line like "00:01:02,500 --> 00:01:05,000".',
  );

const badLine = (index: number, fault: string): Refusal =>
  unusableFile(`The subtitle file has ${fault} on line ${index + 1}. Correct it and try again.`);

const brokenTiming = (index: number): Refusal => badLine(index, 'a broken or missing timestamp');
const isNumber = (line = ''): boolean => /^\s*\d+\s*$/.test(line);
const isBlank = (line = ''): boolean => line.trim() === '';
const hasArrowAndTime = (line: string): boolean => line.includes('-->') && /\d:\d/.test(line);

/** The blocks of lines from `from` up to `to`, each as its lines' indexes. The first may be empty. */
function blocksOf(lines: string[], from: number, to: number, format: SubtitleFormat): number[][] {
  const blocks: number[][] = [[]];
  for (let at = from; at < to; at++) {
    // YouTube opens a cue with a line of one space.
    if (isBlank(lines[at]) && !(format === 'vtt' && at === from && lines[at])) {
      if (blocks.length === 1 || blocks.at(-1)!.length > 0) blocks.push([]);
    } else if (looksLikeTiming(lines[at]!)) throw brokenTiming(at);
    else blocks.at(-1)!.push(at);
  }
  if (blocks.length > 1 && blocks.at(-1)!.length === 0) blocks.pop();
  return blocks;
}

/** The lines of text between one timing line and the next, which is at `to` unless the file ends there. */
function textBetween(lines: string[], from: number, to: number, format: SubtitleFormat): string[] {
  const blocks = blocksOf(lines, from, to, format);
  const last = blocks.at(-1)!;
  if (to < lines.length && last.length > 0) {
    const touchesNext = last.at(-1) === to - 1;
    const standsAlone = blocks.length > 1 && last.length === 1;
    const label = isNumber(lines[last.at(-1)!]) ? touchesNext || standsAlone : touchesNext && standsAlone;
    if (label && (format === 'vtt' || isNumber(lines[last.at(-1)!]))) last.pop();
  }

  const [text = [], ...loose] = blocks;
  for (const block of loose) {
    const [first, second] = block;
    if (first === undefined || /^\uFEFF?(NOTE|STYLE|REGION|WEBVTT)(\s|$)/.test(lines[first]!)) continue;
    const broken = block.find((at) => hasArrowAndTime(lines[at]!));
    if (broken !== undefined) throw brokenTiming(broken);
    if (isNumber(lines[first]) && text.length > 0) throw brokenTiming(second ?? first);
    // People leave blank lines inside SRT cues. WebVTT does not allow it, so there a timing line is missing.
    if (format === 'vtt' && text.length > 0) throw brokenTiming(first);
    for (const at of block) text.push(at);
  }
  return text.map((at) => lines[at]!);
}

/** Titles and headers above the first cue are ignored, but not a first cue whose timing is broken. */
function checkHeader(lines: string[], end: number): void {
  for (let at = 0; at < end; at++) {
    const line = lines[at]!;
    if (looksLikeTiming(line) || hasArrowAndTime(line)) throw brokenTiming(at);
    const firstCue = line.trim() === '1' && at + 1 < end && !isBlank(lines[at + 1]);
    if (firstCue && end < lines.length) throw brokenTiming(at + 1);
  }
}

/** YouTube's own captions show each line twice more: alone for 10 ms, then above the next line. */
function withoutRollingRepeats(drafts: Draft[]): Draft[] {
  const lastLine = ({ lines }: Draft): string | undefined => lines.findLast((line) => line !== '');
  const repeats = (draft: Draft, before?: Draft): boolean =>
    before?.endMs === draft.startMs && draft.lines[0] === lastLine(before);
  const rolls = drafts.some(
    (draft, at) => draft.endMs - draft.startMs === 10 && repeats(draft, drafts[at - 1]),
  );
  if (!rolls) return drafts;
  return drafts.map((draft, at) =>
    repeats(draft, drafts[at - 1]) ? { ...draft, lines: draft.lines.slice(1) } : draft,
  );
}

function parse(source: string): Cue[] {
  if (isBlank(source)) throw unusableFile('The subtitle file is empty.');
  if (/^\s*\[Script Info\]/i.test(source)) {
    throw unusableFile('This is an ASS or SSA subtitle file. Save it as WebVTT or SRT, and try again.');
  }
  const lines = source.split(/\r\n|[\r\n]/);
  const timed: (Timing & { at: number })[] = [];
  lines.forEach((line, at) => {
    const timing = readTiming(line);
    if (timing) timed.push({ ...timing, at });
  });
  const firstAt = timed[0]?.at ?? lines.length;
  checkHeader(lines, firstAt);
  const format = lines.slice(0, firstAt + 1).some((line) => /^\s*WEBVTT/.test(line)) ? 'vtt' : 'srt';
  if (timed.length === 0 && format === 'srt') throw notSubtitles();

  const drafts = timed.map(({ at, startMs, endMs }, position): Draft => {
    if (endMs < startMs) throw badLine(at, 'a cue that ends before it starts');
    const raw = textBetween(lines, at + 1, timed[position + 1]?.at ?? lines.length, format).join('\n');
    if (raw.length > limits.cueText) throw badLine(at, `a cue of more than ${limits.cueText} characters`);
    return { startMs, endMs, lines: plainLines(raw, format) };
  });
  const cues = withoutRollingRepeats(drafts)
    .map(({ startMs, endMs, lines }) => ({
      index: 0,
      startMs,
      endMs,
      text: lines.filter((line) => !isBlank(line)).join('\n'),
    }))
    .filter(({ text }) => text !== '')
    .sort((a, b) => a.startMs - b.startMs);
  if (cues.length === 0) throw unusableFile('The subtitle file is empty: it has no cue with text.');
  cues.forEach((cue, index) => (cue.index = index));
  return cues;
}

/** The cues of a WebVTT or SRT file in time order, or a refusal with the cause and line. None is dropped silently. */
export function readSubtitles(bytes: Buffer): Cue[] {
  const text = decodeText(bytes);
  if (text === undefined) throw notSubtitles();
  return parse(text);
}
