import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Unsubscribe } from './listeners';

let holds = 0;

/** Keeps the screen on, as a phone that locks stops the app. Browsers refuse on plain HTTP and in a hidden tab. */
export function keepAwake(): Unsubscribe {
  const tag = `hold-${++holds}`;
  const active = activateKeepAwakeAsync(tag);
  active.catch(() => {});
  return () => void active.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
