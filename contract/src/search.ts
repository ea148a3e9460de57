import { fold, jointOf, type Range, unfold } from './fold';
import { limits } from './limits';

/** A track's folded cues as one text, so that a phrase is found across two of them. */
export interface Haystack {
  text: string;
  /** Where each cue starts in `text`. */
  starts: Uint32Array;
}

export function haystackOf(foldedCues: string[]): Haystack {
  const starts = new Uint32Array(foldedCues.length);
  const parts: string[] = [];
  let length = 0;
  let previous = '';
  foldedCues.forEach((folded, index) => {
    const joint = jointOf(previous, folded);
    starts[index] = length + joint.length;
    parts.push(joint, folded);
    length += joint.length + folded.length;
    previous = folded || previous;
  });
  return { text: parts.join(''), starts };
}

/** What to look for, or undefined while the query is too short. */
export function needleOf(query: string): string | undefined {
  const needle = fold(query);
  return [...needle].length >= limits.searchMin ? needle : undefined;
}

/** How many of `count` items pass `test`, given that those that do come first. */
export function countLeading(count: number, test: (index: number) => boolean): number {
  let [low, high] = [0, count];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (test(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The indexes of the cues in which a match begins, each once. */
export function findCues({ text, starts }: Haystack, needle: string, most = Infinity): number[] {
  const found: number[] = [];
  for (let at = text.indexOf(needle); at >= 0 && found.length < most;) {
    const next = countLeading(starts.length, (index) => starts[index]! <= at);
    found.push(next - 1);
    at = text.indexOf(needle, starts[next] ?? text.length);
  }
  return found;
}

/** The parts of one cue's own text that matches cover, those that run over from or into its neighbours included. */
export function matchesIn(haystack: Haystack, needle: string, cue: { index: number; text: string }): Range[] {
  const start = haystack.starts[cue.index] ?? 0;
  const length = fold(cue.text).length;
  const from = Math.max(0, start - needle.length + 1);
  const near = haystack.text.slice(from, start + length + needle.length - 1);
  const ranges: Range[] = [];
  for (let at = near.indexOf(needle); at >= 0 && length > 0; at = near.indexOf(needle, at + 1)) {
    const offset = from + at - start;
    const range: Range = [Math.max(0, offset), Math.min(length, offset + needle.length)];
    const last = ranges.at(-1);
    if (last && last[1] >= range[0]) last[1] = range[1];
    else ranges.push(range);
  }
  return unfold(cue.text, ranges);
}
