import { authRoutes, type Session } from '@vlm/contract/auth';
import { keepCache } from '../lib/cache';
import { call } from '../lib/http';
import { forgetLink } from '../lib/links';
import type { Unsubscribe } from '../lib/listeners';
import { onlineStore } from '../lib/online';
import { loadServerAddress } from '../lib/server';
import { loadSession, saveSession, sessionStore } from '../lib/session';
import { registerUserService, stopUserServices, wipeUserData } from '../lib/userData';
import { followChanges } from './liveUpdates';
import { pushChannel } from './push';
import { socket } from './socket';

let stops: Unsubscribe[] = [];

registerUserService({
  start(userId) {
    const cache = keepCache(userId);
    stops = [socket.close, followChanges(), pushChannel.register(), cache.stop];
    socket.open();
    return cache.restored;
  },
  stop() {
    for (const stop of stops.splice(0)) stop();
  },
});

/** Takes up the sign-in that the app had when it last closed. */
export async function resumeSession(): Promise<void> {
  // The keychain of iOS outlives the app, so after a reinstall it holds tokens for a server that is forgotten.
  await ((await loadServerAddress()) ? loadSession() : saveSession(null));
}

export async function enterSession(session: Session): Promise<void> {
  onlineStore.set(true);
  await saveSession(session);
}

/** Signs out on this device, whether or not the server can be told, and removes the user's data from it. */
export async function signOut(userId: string): Promise<void> {
  // Deleting an account may have ended the sign-in already.
  const refreshToken = sessionStore.get()?.refreshToken;
  if (refreshToken) call(authRoutes.signOut, { body: { refreshToken } }).catch(() => {});
  stopUserServices();
  forgetLink();
  await saveSession(null).finally(() => wipeUserData(userId));
}
