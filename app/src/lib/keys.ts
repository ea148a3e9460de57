import type { Unsubscribe } from './listeners';

/** Shortcuts are for the web. */
export const watchKeys =
  (_handle: (key: string) => boolean): Unsubscribe =>
  () =>
    undefined;
