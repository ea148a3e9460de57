import type { Ffmpeg } from '.';
import { guardedInput } from './run';

/** Where a stream's packets really lie, in seconds on the file's own clock. */
export interface Extent {
  start: number;
  /** When the last packet begins. */
  last: number;
  end: number;
  /** How much an edit list hides before the start or after the end. */
  hiddenSec: number;
}

/** In formats whose clock may jump, ffmpeg closes up a step back, or one forward that is longer than this. */
const JUMP_SEC = 10;

/** Reads packets without decoding them: those of the given `-read_intervals`, or else all. By stream index. */
export async function measureStreams(
  ffmpeg: Ffmpeg,
  path: string,
  { intervals, jumps }: { intervals?: string; jumps?: boolean },
): Promise<Map<number, Extent>> {
  const streams = new Map<number, Extent & { clock: number; shift: number }>();
  function onLine(line: string): void {
    const [index, pts, dts, length, flags = ''] = line.split(',');
    const [shown, decoded, duration] = [Number(pts), Number(dts), Number(length) || 0];
    const clock = Number.isNaN(decoded) ? shown : decoded;
    if (Number.isNaN(clock)) return;
    const stream = streams.get(Number(index)) ?? {
      ...{ start: Infinity, last: -Infinity, end: -Infinity },
      ...{ hiddenSec: 0, clock, shift: 0 },
    };
    streams.set(Number(index), stream);
    const step = clock - stream.clock;
    if (jumps && (step < -0.1 || step > JUMP_SEC)) stream.shift += duration - step;
    stream.clock = clock;
    if (flags.includes('D')) {
      stream.hiddenSec += duration || 1;
      return;
    }
    const at = (Number.isNaN(shown) ? decoded : shown) + stream.shift;
    stream.start = Math.min(stream.start, at);
    stream.last = Math.max(stream.last, at);
    // Durations may go with the order of decoding, so only the last one says anything about the end.
    stream.end = stream.last + duration;
  }
  await ffmpeg.probe(
    [
      ...['-show_entries', 'packet=stream_index,pts_time,dts_time,duration_time,flags', '-of', 'csv=p=0'],
      ...(intervals ? ['-read_intervals', intervals] : []),
      ...guardedInput(path),
    ],
    { onLine },
  );
  return new Map([...streams].filter(([, { start }]) => Number.isFinite(start)));
}
