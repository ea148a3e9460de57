import type { Unsubscribe } from './listeners';

/** Offers each key that is not meant for something else. A capital letter means Shift. `handle` says whether it took the key. */
export function watchKeys(handle: (key: string) => boolean): Unsubscribe {
  function onKeyDown(event: KeyboardEvent): void {
    const { key, shiftKey } = event;
    const within = (selector: string): boolean => !!(event.target as Element).closest?.(selector);
    if (event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) return;
    if (within('input, textarea') || document.querySelector('[aria-modal]')) return;
    if (key === ' ' && within('button, [role=button]')) return;
    const cased = shiftKey ? key.toUpperCase() : key.toLowerCase();
    if (handle(key.length === 1 ? cased : key)) event.preventDefault();
  }
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}
