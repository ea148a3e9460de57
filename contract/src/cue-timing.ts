const time = String.raw`(?:(\d{1,3}):)?([0-5]?\d):([0-5]?\d)(?:[.,](\d{1,3}))?`;
const timing = new RegExp(String.raw`^\s*${time}\s*-->\s*${time}(?:\s|$)`);

/** Two times with something like an arrow between them, the first of them to a fraction of a second. */
const nearTiming = /^\s*\w{1,4}:[\w:]{2,8}[.,:]\w{1,9}[\s>→–—=-]+\w{1,4}:/;

const msOf = ([hours = '0', minutes, seconds, fraction = '']: (string | undefined)[]): number =>
  ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000 + Number(fraction.padEnd(3, '0'));

export interface Timing {
  startMs: number;
  endMs: number;
}

export function readTiming(line: string): Timing | undefined {
  const parts = line.includes('-->') ? timing.exec(line) : null;
  // "10:30 --> 11:00" has neither hours nor a fraction: it is something that a person said.
  if (!parts || (parts[1] ?? parts[4]) === undefined) return undefined;
  return { startMs: msOf(parts.slice(1, 5)), endMs: msOf(parts.slice(5, 9)) };
}

/** Whether a line was meant as a cue's times, readable or not. */
export const looksLikeTiming = (line: string): boolean => nearTiming.test(line) && /\d:|:\d/.test(line);

export function writeTime(ms: number, separator: string): string {
  const two = (value: number): string => String(Math.floor(value)).padStart(2, '0');
  const fraction = String(ms % 1000).padStart(3, '0');
  return `${two(ms / 3_600_000)}:${two((ms / 60_000) % 60)}:${two((ms / 1000) % 60)}${separator}${fraction}`;
}
