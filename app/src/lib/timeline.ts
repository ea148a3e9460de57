import { countLeading } from '@vlm/contract/search';
import type { Cue } from '@vlm/contract/subtitles';

/** A cue with its language, which differs within a track while that is being translated. */
export interface Line extends Cue {
  lang: string;
}

/** Makes up for the wait for the clock's next tick, and for a seek that lands a hair early. */
const LEAD_MS = 20;

/** The last of `lines`, which are in order of start, to have begun at `ms`; -1 before the first. */
export const lineAt = (lines: readonly Cue[], ms: number): number =>
  countLeading(lines.length, (index) => lines[index]!.startMs <= ms + LEAD_MS) - 1;

/** Gives the lines that are on screen at some moment from `fromMs` to `toMs`, in order of start. */
export function timelineOf<T extends Cue>(lines: readonly T[]): (fromMs: number, toMs?: number) => T[] {
  let latest = 0;
  const latestEnds = lines.map(({ endMs }) => (latest = Math.max(latest, endMs)));
  return (fromMs, toMs = fromMs) => {
    const over = countLeading(lines.length, (index) => latestEnds[index]! <= fromMs + LEAD_MS);
    return lines.slice(over, lineAt(lines, toMs) + 1).filter(({ endMs }) => endMs > fromMs + LEAD_MS);
  };
}

/** The longest step of the playhead that counts as a stall of the device. */
const STALL_MS = 2000;
const LATE_SHOW_MS = 200;

/**
 * Gives the lines to show, when asked at every tick of the clock. A line that began and ended while the device was
 * too busy to draw is shown late, where one that the viewer `jumped` over is not.
 */
export function readerOf<T extends Cue>(lines: readonly T[]): (ms: number, jumped: boolean) => T[] {
  const during = timelineOf(lines);
  let lastMs = -Infinity;
  let late = { lines: [] as T[], fromMs: 0 };
  return (ms, jumped) => {
    const current = during(ms);
    if (ms > lastMs && ms - lastMs < STALL_MS) {
      const seen = new Set([...during(lastMs), ...current]);
      const missed = during(lastMs, ms).filter((line) => !seen.has(line));
      if (missed.length > 0) late = { lines: missed, fromMs: ms };
    }
    if (jumped || ms < late.fromMs || ms >= late.fromMs + LATE_SHOW_MS) late.lines = [];
    lastMs = ms;
    return [...late.lines, ...current];
  };
}

/** For each of `originals`, the place in `lines` of the line that says the same. */
export function pairUp(lines: readonly Cue[], originals: readonly Cue[]): number[] {
  return originals.map(({ startMs, endMs }, index) =>
    lines[index]?.startMs === startMs && lines[index].endMs === endMs
      ? index
      : Math.max(0, lineAt(lines, (startMs + endMs) / 2)),
  );
}
