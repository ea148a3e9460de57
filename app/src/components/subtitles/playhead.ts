import { useEffect, useMemo } from 'react';
import { createStore, type Store } from '../../lib/listeners';
import type { PlaybackClock } from '../../lib/playbackClock';

/**
 * A value that follows the playhead, as a store that speaks only when the value changes. `read` is given the last
 * value, to return if nothing has, except after a seek. It must keep its identity between renders.
 */
export function usePlayhead<T>(clock: PlaybackClock, read: (ms: number, last?: T) => T): Store<T> {
  const store = useMemo(() => createStore(read(clock.now())), [clock, read]);
  useEffect(() => {
    const update = (): void => store.set(read(clock.now(), store.get()));
    update();
    const stops = [clock.subscribe(update), clock.onSeek((ms) => store.set(read(ms)))];
    return () => stops.forEach((stop) => stop());
  }, [clock, read, store]);
  return store;
}
