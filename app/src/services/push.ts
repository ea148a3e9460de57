import { type Notification, notificationRoutes } from '@vlm/contract/notifications';
import { call } from '../lib/http';
import { createSignal, together, type Unsubscribe } from '../lib/listeners';
import { onlineStore } from '../lib/online';
import { socket } from './socket';

/** How notifications reach this device. */
export interface PushChannel {
  /** Starts delivery for the signed-in user, until the returned function is called. */
  register(): Unsubscribe;
  /** Reports each new notification once. */
  onNotification(listener: (notification: Notification) => void): Unsubscribe;
}

const POLL_MS = 30_000;

const arrivals = createSignal<Notification>();

/** Socket events, and polling while the socket is down. It needs no permission, and cannot wake a closed app. */
export const pushChannel: PushChannel = {
  onNotification: arrivals.subscribe,

  register() {
    const seen = new Set<string>();
    const stopped = new AbortController();
    let polledBefore = false;

    function arrive(notification: Notification, announce: boolean): void {
      if (seen.has(notification.id)) return;
      seen.add(notification.id);
      if (announce && !notification.read) arrivals.emit(notification);
    }

    async function poll(): Promise<void> {
      const page = await call(notificationRoutes.list, {
        query: { limit: 20 },
        signal: stopped.signal,
      }).catch(() => undefined);
      if (!page) return;
      // What was already there at the start is no news.
      for (const notification of page.items.reverse()) arrive(notification, polledBefore);
      polledBefore = true;
    }

    const timer = setInterval(() => onlineStore.get() && !socket.isConnected() && poll(), POLL_MS);
    return together(
      socket.on('notification', ({ notification }) => arrive(notification, true)),
      socket.onConnect(poll),
      () => stopped.abort(),
      () => clearInterval(timer),
    );
  },
};
