import type { Writable } from 'node:stream';
import type { ServerFrame } from '@vlm/contract/socket';
import type { WebSocket } from 'ws';
import type { Caller } from '../features/access';

export interface Peer {
  socket: WebSocket;
  /** The connection beneath the socket. */
  wire: Writable;
  caller: Caller;
  rooms: Set<string>;
}

/** A client this far behind is dropped; it catches up over HTTP when it reconnects. */
const MOST_BUFFERED_BYTES = 1024 * 1024;

/** Serialises the frames once, and gives each peer all of them in one write. */
export function send(peers: Iterable<Peer>, ...frames: ServerFrame[]): void {
  const payloads = frames.map((frame) => Buffer.from(JSON.stringify(frame)));
  for (const { socket, wire } of peers) {
    if (socket.bufferedAmount > MOST_BUFFERED_BYTES) {
      socket.terminate();
      continue;
    }
    wire.cork();
    for (const payload of payloads) socket.send(payload, { binary: false });
    wire.uncork();
  }
}

/** Peers by user or by course. */
export class Groups extends Map<string, Set<Peer>> {
  of = (key: string): Peer[] => [...(this.get(key) ?? [])];

  put(key: string, peer: Peer): void {
    this.set(key, (this.get(key) ?? new Set<Peer>()).add(peer));
  }

  take(key: string, peer: Peer): void {
    if (this.get(key)?.delete(peer) && this.get(key)?.size === 0) this.delete(key);
  }
}
