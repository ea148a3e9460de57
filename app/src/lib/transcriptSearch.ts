import { fold, type Range } from '@vlm/contract/fold';
import { findCues, haystackOf, matchesIn } from '@vlm/contract/search';
import type { Line } from './timeline';

/** A translation in progress changes a few lines at a time, and the rest need no second folding. */
const folded = new WeakMap<Line, string>();

function foldLine(line: Line): string {
  if (!folded.has(line)) folded.set(line, fold(line.text));
  return folded.get(line)!;
}

export interface Finds {
  /** The lines in which a match begins. */
  indexes: number[];
  rangesIn(line: Line): Range[];
}

/** Searches one track by the rules of the course search. `needle` comes from `needleOf`. */
export function findInLines(lines: Line[], needle: string): Finds {
  const haystack = haystackOf(lines.map(foldLine));
  return { indexes: findCues(haystack, needle), rangesIn: (line) => matchesIn(haystack, needle, line) };
}
