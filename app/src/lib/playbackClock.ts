import { createSignal, type Unsubscribe } from './listeners';

/** Where playback is. It lives outside React, so that a tick renders nothing by itself. */
export interface PlaybackClock {
  /** Milliseconds into the video, as of the last tick. */
  now(): number;
  /** Calls the listener 40 times a second during playback, and whenever the position changes otherwise. */
  subscribe(listener: () => void): Unsubscribe;
  /** Calls the listener with the new position when the viewer jumps. */
  onSeek(listener: (positionMs: number) => void): Unsubscribe;
}

/** The player's side of the clock. */
export interface DrivenClock extends PlaybackClock {
  /** `rate` is 0 while the picture stands still, be it paused or waiting for data. */
  report(reading: { positionMs: number; rate: number }): void;
  seek(positionMs: number): void;
}

const tickMs = 25;
/** Players report about four times a second. After this long without a report, playback has stalled. */
const trustedMs = 1000;
/** A report this little behind the clock came late. Stepping back for it would show a cue twice. */
const jitterMs = 120;

export function createPlaybackClock(startMs = 0): DrivenClock {
  const ticks = createSignal();
  const seeks = createSignal<number>();
  let last = { positionMs: startMs, rate: 0, at: 0, floorMs: 0 };
  let shownMs = startMs;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const age = (): number => performance.now() - last.at;

  function tick(): void {
    clearTimeout(timer);
    shownMs = Math.max(last.floorMs, last.positionMs + Math.min(age(), trustedMs) * last.rate);
    if (last.rate > 0 && age() < trustedMs) timer = setTimeout(tick, tickMs);
    ticks.emit();
  }

  return {
    now: () => shownMs,
    subscribe: ticks.subscribe,
    onSeek: seeks.subscribe,
    report({ positionMs, rate }) {
      const late = rate > 0 && shownMs - positionMs < jitterMs * rate;
      last = { positionMs, rate, at: performance.now(), floorMs: late ? shownMs : 0 };
      tick();
    },
    seek(positionMs) {
      last = { positionMs, rate: 0, at: 0, floorMs: 0 };
      tick();
      seeks.emit(positionMs);
    },
  };
}
