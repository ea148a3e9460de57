import { focusManager } from '@tanstack/react-query';
import { authRoutes } from '@vlm/contract/auth';
import { AppState } from 'react-native';
import { UnreachableError } from '../lib/errors';
import { call, unanswered } from '../lib/http';
import { createSignal, together, type Unsubscribe } from '../lib/listeners';
import { watchNetwork } from '../lib/network';
import { onlineStore } from '../lib/online';
import { serverUrl } from '../lib/server';

const RETRY_MS = 3000;

/** Fires when the app comes to the front or the network changes, either of which may have cut a connection. */
export const linkDisturbed = createSignal();

let latest = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Asks the server whether it is there, and keeps asking while it is not. */
export async function checkConnection(): Promise<void> {
  if (!serverUrl()) return;
  const turn = ++latest;
  clearTimeout(timer);
  const online = await call(authRoutes.health, { timeoutMs: 10_000 }).then(
    () => true,
    (error: unknown) => !(error instanceof UnreachableError),
  );
  if (turn !== latest) return;
  onlineStore.set(online);
  if (!online) timer = setTimeout(checkConnection, RETRY_MS);
}

/**
 * Keeps `onlineStore` true to whether the server answers. What the device says of its network is only a reason to
 * ask: a campus network may lack internet, and a connected phone may still not reach the server.
 */
export function watchConnection(): Unsubscribe {
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') linkDisturbed.emit();
  });
  return together(
    linkDisturbed.subscribe(checkConnection),
    watchNetwork(linkDisturbed.emit),
    unanswered.subscribe((route) => route !== authRoutes.health && onlineStore.get() && checkConnection()),
    () => appState.remove(),
    () => {
      latest++;
      clearTimeout(timer);
    },
  );
}
