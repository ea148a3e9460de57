import { closeUnauthorized, type ServerFrame } from '@vlm/contract/socket';
import type { WebSocket } from 'ws';
import type { LiveEvent } from '../adapters/events/events';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { type Caller, membersOf, requireCourse } from '../features/access';
import { callerOf } from '../features/auth/service';
import { notificationsOf } from '../features/notifications/service';

export interface Peer {
  socket: WebSocket;
  caller: Caller;
  rooms: Set<string>;
}

/** A client this far behind is dropped; it catches up over HTTP when it reconnects. */
const MOST_BUFFERED_BYTES = 1024 * 1024;

export function send(peers: Iterable<Peer>, frame: ServerFrame): void {
  const data = Buffer.from(JSON.stringify(frame));
  for (const { socket } of peers) {
    if (socket.bufferedAmount > MOST_BUFFERED_BYTES) socket.terminate();
    else socket.send(data, { binary: false });
  }
}

class Groups extends Map<string, Set<Peer>> {
  of = (key: string): Peer[] => [...(this.get(key) ?? [])];

  put(key: string, peer: Peer): void {
    this.set(key, (this.get(key) ?? new Set<Peer>()).add(peer));
  }

  take(key: string, peer: Peer): void {
    if (this.get(key)?.delete(peer) && this.get(key)?.size === 0) this.delete(key);
  }
}

const unlessRefused = (error: unknown): undefined => {
  if (!(error instanceof Refusal)) throw error;
};

/** This node's open sockets, and which live events reach which of them. */
export class Hub {
  private readonly users = new Groups();
  private readonly rooms = new Groups();
  private turn: Promise<unknown> = Promise.resolve();

  constructor(private readonly ctx: Context) {}

  /** Events and joins take turns, so that nobody slips into a room while their access is being withdrawn. */
  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.turn.then(work);
    this.turn = done.catch(() => {});
    return done;
  }

  add(peer: Peer): void {
    this.users.put(peer.caller.id, peer);
  }

  remove(peer: Peer): void {
    for (const courseId of peer.rooms) this.leave(peer, courseId);
    this.users.take(peer.caller.id, peer);
  }

  join(peer: Peer, courseId: string): Promise<void> {
    return this.inTurn(async () => {
      await requireCourse(this.ctx, peer.caller, courseId);
      if (peer.socket.readyState !== peer.socket.OPEN) return;
      peer.rooms.add(courseId);
      this.rooms.put(courseId, peer);
      send([peer], { type: 'joined', courseId });
    });
  }

  leave(peer: Peer, courseId: string): void {
    peer.rooms.delete(courseId);
    this.rooms.take(courseId, peer);
  }

  hear = (event: LiveEvent): void => {
    if (this.users.size === 0) return;
    this.inTurn(() => this.deliver(event)).catch((err: unknown) => {
      this.ctx.log.error({ err, event }, 'could not deliver a live event');
      this.restartAll();
    });
  };

  /** Clients refetch when they reconnect, which makes up for any lost event. */
  private restartAll(): void {
    for (const peers of this.users.values()) for (const { socket } of peers) socket.close(1012);
  }

  private async deliver(event: LiveEvent): Promise<void> {
    switch (event.type) {
      case 'changed':
        return send(this.rooms.of(event.courseId), event);
      case 'notified':
        for (const notification of await notificationsOf(this.ctx, event.noticeId)) {
          const peers = this.users.get(notification.userId);
          if (peers) send(peers, { type: 'notification', notification });
        }
        return;
      case 'access':
        return this.accessChanged(event.courseId, event.userId);
      case 'account':
        return this.accountChanged(event.userId);
      case 'missed':
        return this.restartAll();
    }
  }

  /** Tells peers who have the same access that the course changed, and takes them out of its room if it is gone. */
  private async recheck(peers: Peer[], courseId: string): Promise<void> {
    if (!peers[0]) return;
    const allowed = await requireCourse(this.ctx, peers[0].caller, courseId).catch(unlessRefused);
    if (!allowed) for (const peer of peers) this.leave(peer, courseId);
    send(peers, { type: 'changed', courseId, topic: 'course', revoked: allowed ? undefined : true });
  }

  private async accessChanged(courseId: string, userId?: string): Promise<void> {
    const userIds = userId ? [userId] : await membersOf(this.ctx, courseId);
    await this.recheck(userIds.flatMap(this.users.of), courseId);
  }

  private async accountChanged(userId: string): Promise<void> {
    for (const peer of this.users.of(userId)) {
      const caller = await callerOf(this.ctx, peer.caller.signInId).catch(unlessRefused);
      if (!caller) {
        this.remove(peer);
        peer.socket.close(closeUnauthorized);
        continue;
      }
      peer.caller = caller;
      send([peer], { type: 'account' });
      for (const courseId of peer.rooms) await this.recheck([peer], courseId);
    }
  }
}
