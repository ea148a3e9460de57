import { useEffect } from 'react';
import { Platform } from 'react-native';

const REMEMBERED = 50;
const isWeb = Platform.OS === 'web';

/** The controls that had the focus, the latest last. Not text fields, whose focus would raise a phone's keyboard. */
let trail: HTMLElement[] = [];

if (isWeb)
  document.addEventListener('focusin', ({ target }) => {
    const control = target as HTMLElement;
    if (control.closest('input, textarea, [aria-modal]')) return;
    trail = [...trail.filter((other) => other !== control && other.isConnected), control].slice(-REMEMBERED);
  });

const isShown = (element: Element): boolean =>
  element.getClientRects().length > 0 && getComputedStyle(element).visibility === 'visible';

function recover(): void {
  const { activeElement, body } = document;
  if (trail.length === 0 || (activeElement && activeElement !== body && isShown(activeElement))) return;
  const heading = Array.from(document.querySelectorAll('h1')).find(isShown);
  if (heading) Object.assign(heading, { tabIndex: -1 }).style.outline = 'none';
  ([...trail].reverse().find(isShown) ?? heading)?.focus({ preventScroll: true });
}

/**
 * A browser drops the focus when its holder leaves the page. When something that was `shown` goes, this gives it to the
 * last control used on the screen in front, or else to that screen's title.
 */
export function useFocusRecovery(shown: boolean): void {
  useEffect(() => (isWeb && shown ? () => void requestAnimationFrame(recover) : undefined), [shown]);
}
