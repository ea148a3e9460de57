import { setImmediate as afterInput } from 'node:timers/promises';
import type { ChatMessage } from '@vlm/contract/chat';
import { closeUnauthorized, type ServerFrame } from '@vlm/contract/socket';
import type { LiveEvent } from '../adapters/events/events';
import type { Context } from '../context';
import { unlessRefused } from '../errors';
import { isActive, membersOf, requireCourse } from '../features/access';
import { authenticate, callerOf } from '../features/auth/service';
import { changesBetween, latestRevision } from '../features/chat/service';
import { notificationsOf } from '../features/notifications/service';
import { Groups, type Peer, send } from './peers';

type ChatEvent = Extract<LiveEvent, { type: 'chat' }>;

function frameOf(message: ChatMessage): ServerFrame {
  const { id, courseId, revision } = message;
  return message.deleted ? { type: 'deleted', id, courseId, revision } : { type: 'message', message };
}

/** This node's open sockets, and which live events reach which of them. */
export class Hub {
  private readonly users = new Groups();
  private readonly rooms = new Groups();
  /** How far each room has been told of its chat. */
  private readonly revisions = new Map<string, number>();
  /** Chat events that wait for their turn. A later one of the same course joins the one that waits. */
  private readonly waiting = new Map<string, ChatEvent>();
  /** Counts the changes of access that are dealt with. */
  private accessChanges = 0;
  /** Counts the events after which a sign-in may have ended. */
  private accountEvents = 0;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(private readonly ctx: Context) {}

  /** Events and joins take turns, so that nobody slips into a room while their access is being withdrawn. */
  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.turn.then(work);
    this.turn = done.catch(() => {});
    return done;
  }

  /** Adds a socket under the token's user, unless it has closed meanwhile. */
  async admit(link: Pick<Peer, 'socket' | 'wire'>, accessToken?: string): Promise<Peer | undefined> {
    const checkedAt = this.accountEvents;
    const peer = { ...link, caller: await authenticate(this.ctx, accessToken), rooms: new Set<string>() };
    if (peer.socket.readyState !== peer.socket.OPEN) return undefined;
    this.users.put(peer.caller.id, peer);
    // An event that came during the check could not find this socket.
    if (this.accountEvents !== checkedAt)
      peer.caller = await callerOf(this.ctx, peer.caller.signInId).catch((error: unknown) => {
        this.remove(peer);
        throw error;
      });
    return peer;
  }

  has = (peer: Peer): boolean => this.users.get(peer.caller.id)?.has(peer) ?? false;

  remove(peer: Peer): void {
    for (const courseId of peer.rooms) this.leave(peer, courseId);
    this.users.take(peer.caller.id, peer);
  }

  async join(peer: Peer, courseId: string): Promise<void> {
    // Checked out of turn, so that a crowd that reconnects does not hold up delivery.
    const checkedAt = this.accessChanges;
    await requireCourse(this.ctx, peer.caller, courseId);
    return this.inTurn(async () => {
      if (this.accessChanges !== checkedAt) await requireCourse(this.ctx, peer.caller, courseId);
      const revision = this.revisions.get(courseId) ?? (await latestRevision(this.ctx, courseId));
      if (peer.socket.readyState !== peer.socket.OPEN) return;
      this.revisions.set(courseId, revision);
      peer.rooms.add(courseId);
      this.rooms.put(courseId, peer);
      send([peer], { type: 'joined', courseId });
    });
  }

  leave(peer: Peer, courseId: string): void {
    peer.rooms.delete(courseId);
    this.rooms.take(courseId, peer);
    if (!this.rooms.has(courseId)) this.revisions.delete(courseId);
  }

  hear = (heard: LiveEvent): void => {
    if (heard.type === 'account' || heard.type === 'missed') this.accountEvents++;
    if (this.users.size === 0 || heard.type === 'work') return;
    const event = { ...heard };
    if (event.type === 'chat') {
      const earlier = this.waiting.get(event.courseId);
      if (earlier) return void (earlier.revision = Math.max(earlier.revision, event.revision));
      this.waiting.set(event.courseId, event);
    } else if (event.type === 'access' || event.type === 'account') {
      // What is said from now on must not overtake this.
      this.waiting.clear();
    }
    this.inTurn(() => this.deliver(event)).catch((err: unknown) => {
      this.ctx.log.error({ err, event }, 'could not deliver a live event');
      this.restartAll();
    });
  };

  /** Clients refetch when they reconnect, which makes up for any lost event. */
  private restartAll(): void {
    for (const peers of this.users.values()) for (const peer of peers) this.close(peer, 1012);
  }

  private close(peer: Peer, code: number): void {
    this.remove(peer);
    peer.socket.close(code);
  }

  private async deliver(event: LiveEvent): Promise<void> {
    switch (event.type) {
      case 'chat':
        return this.chatChanged(event);
      case 'changed':
        return send(this.rooms.of(event.courseId), event);
      case 'notified':
        for (const notification of await notificationsOf(this.ctx, event.noticeId)) {
          const peers = this.users.get(notification.userId);
          if (peers) send(peers, { type: 'notification', notification });
        }
        return;
      case 'access':
        await this.accessChanged(event.courseId, event.userId);
        return void this.accessChanges++;
      case 'account':
        await this.accountChanged(event.userId);
        return void this.accessChanges++;
      case 'missed':
        return this.restartAll();
    }
  }

  /** Events of different nodes can arrive out of order, so this sends whatever the room lacks up to the event. */
  private async chatChanged(event: ChatEvent): Promise<void> {
    // Messages that came in during the last delivery join this one, and each socket gets them in one write.
    await afterInput();
    const { courseId, revision } = event;
    if (this.waiting.get(courseId) === event) this.waiting.delete(courseId);
    const told = this.revisions.get(courseId);
    if (told === undefined || told >= revision) return;
    this.revisions.set(courseId, revision);
    const messages = await changesBetween(this.ctx, courseId, told, revision);
    send(this.rooms.of(courseId), ...messages.map(frameOf));
  }

  private courseChanged(peers: Peer[], courseId: string, allowed: boolean): void {
    if (!allowed) for (const peer of peers) this.leave(peer, courseId);
    send(peers, { type: 'changed', courseId, topic: 'course', revoked: allowed ? undefined : true });
  }

  private async recheck(peer: Peer, courseId: string): Promise<void> {
    const access = await requireCourse(this.ctx, peer.caller, courseId).catch(unlessRefused);
    this.courseChanged([peer], courseId, access !== undefined);
  }

  private async accessChanged(courseId: string, userId?: string): Promise<void> {
    if (userId) {
      for (const peer of this.users.of(userId)) await this.recheck(peer, courseId);
      return;
    }
    const members = new Set(await membersOf(this.ctx, courseId));
    const active = await isActive(this.ctx, courseId);
    const strangers = this.rooms.of(courseId).filter((peer) => !members.has(peer.caller.id));
    this.courseChanged(strangers, courseId, false);
    this.courseChanged([...members].flatMap(this.users.of), courseId, active);
  }

  private async accountChanged(userId: string): Promise<void> {
    for (const peer of this.users.of(userId)) {
      const caller = await callerOf(this.ctx, peer.caller.signInId).catch(unlessRefused);
      if (!caller) {
        this.close(peer, closeUnauthorized);
        continue;
      }
      peer.caller = caller;
      send([peer], { type: 'account' });
      for (const courseId of peer.rooms) await this.recheck(peer, courseId);
    }
  }
}
