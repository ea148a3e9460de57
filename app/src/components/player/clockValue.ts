import { useSyncExternalStore } from 'react';
import type { PlaybackClock } from '../../lib/playbackClock';

/** Something worked out from the playback position. The component renders again only when that changes. */
export function useClockValue<T extends string | number | boolean | undefined>(
  clock: PlaybackClock,
  select: (positionMs: number) => T,
): T {
  return useSyncExternalStore(clock.subscribe, () => select(clock.now()));
}
