import type { Unsubscribe } from './listeners';

export function watchNetwork(listener: () => void): Unsubscribe {
  const events = ['online', 'offline'];
  for (const event of events) addEventListener(event, listener);
  return () => events.forEach((event) => removeEventListener(event, listener));
}
