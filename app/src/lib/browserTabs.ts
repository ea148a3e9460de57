import type { Unsubscribe } from './listeners';

// A phone has no browser tabs, so these do nothing there.

const nothing: Unsubscribe = () => {};

/** Reports that another tab changed a stored key that starts with `prefix`. */
export const watchOtherTabs = (_prefix: string, _listener: () => void): Unsubscribe => nothing;

/** Has the browser ask before it closes or reloads this tab while something would be lost. */
export const askBeforeClosing = (_wouldLose: () => boolean): Unsubscribe => nothing;
