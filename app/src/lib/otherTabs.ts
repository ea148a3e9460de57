import type { Unsubscribe } from './listeners';

/** Reports that another browser tab changed a stored key that starts with `prefix`. A phone has no such tabs. */
export const watchOtherTabs =
  (_prefix: string, _listener: () => void): Unsubscribe =>
  () => {};
