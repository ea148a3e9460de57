import { type ClientFrame, closeUnauthorized, type ServerFrame, socketPath } from '@vlm/contract/socket';
import { renewToken } from '../lib/http';
import { createSignal, type Unsubscribe } from '../lib/listeners';
import { onlineStore } from '../lib/online';
import { serverUrl } from '../lib/server';
import { sessionStore } from '../lib/session';
import { checkConnection, linkDisturbed } from './connection';

const PING_MS = 15_000;
/** How long a socket that may have been cut gets to answer. */
const PROBE_MS = 3000;
const LONGEST_WAIT_MS = 15_000;

const frames = createSignal<ServerFrame>();
const connections = createSignal();
/** How many screens want each course's room. */
const rooms = new Map<string, number>();

let wanted = false;
let current: WebSocket | undefined;
/** Whether the server has accepted our token. */
let admitted = false;
let failures = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let pingTimer: ReturnType<typeof setTimeout> | undefined;
/** Whether anything has come since the last ping. */
let heard = false;

/** Sends a frame if the socket is open, and says whether it did. */
function send(frame: ClientFrame): boolean {
  if (current?.readyState !== WebSocket.OPEN) return false;
  current.send(JSON.stringify(frame));
  return true;
}

function disconnect(): void {
  clearTimeout(retryTimer);
  clearTimeout(pingTimer);
  admitted = false;
  if (!current) return;
  current.onopen = current.onmessage = current.onclose = null;
  current.close();
  current = undefined;
}

function retryLater(): void {
  disconnect();
  // The jitter keeps a whole campus from returning at once after a restart.
  const waitMs = Math.min(LONGEST_WAIT_MS, 500 * 2 ** failures++) * (0.5 + Math.random() / 2);
  if (wanted) retryTimer = setTimeout(connect, waitMs);
}

function lost(): void {
  retryLater();
  if (onlineStore.get()) void checkConnection();
}

/** Pings, and gives up on a socket that stays silent: a dead link gives no close event for minutes. */
function probe(waitMs: number): void {
  clearTimeout(pingTimer);
  heard = false;
  send({ type: 'ping' });
  pingTimer = setTimeout(() => (heard ? probe(PING_MS) : lost()), waitMs);
}

function connect(): void {
  disconnect();
  const token = sessionStore.get()?.accessToken;
  if (!wanted || !token) return;
  const opened = (current = new WebSocket(serverUrl(socketPath).replace(/^http/, 'ws'), ['bearer', token]));
  probe(PING_MS);

  opened.onopen = () => {
    for (const courseId of rooms.keys()) send({ type: 'join', courseId });
    send({ type: 'ping' });
  };
  opened.onmessage = ({ data }) => {
    const frame = JSON.parse(data) as ServerFrame;
    heard = true;
    frames.emit(frame);
    // The server answers in order, so by its first pong we are in every room.
    if (frame.type !== 'pong' || admitted) return;
    admitted = true;
    failures = 0;
    connections.emit();
  };
  opened.onclose = ({ code }) => {
    if (code !== closeUnauthorized) return lost();
    disconnect();
    renewToken(token).then(retryLater, retryLater);
  };
}

onlineStore.subscribe((online) => online && wanted && connect());
linkDisturbed.subscribe(() => {
  if (admitted) probe(PROBE_MS);
  else if (wanted && !current) connect();
});

/** The signed-in user's one connection to the server. */
export const socket = {
  open(): void {
    wanted = true;
    failures = 0;
    connect();
  },

  close(): void {
    wanted = false;
    disconnect();
  },

  send,

  isConnected: (): boolean => admitted,

  /** Stays in a course's room, across reconnections, until every caller has left. */
  join(courseId: string): Unsubscribe {
    const before = rooms.get(courseId) ?? 0;
    rooms.set(courseId, before + 1);
    if (before === 0) send({ type: 'join', courseId });
    return () => {
      const left = (rooms.get(courseId) ?? 1) - 1;
      if (left > 0) return void rooms.set(courseId, left);
      rooms.delete(courseId);
      send({ type: 'leave', courseId });
    };
  },

  /** Whether some open screen belongs to this course. */
  wants: (courseId: string): boolean => rooms.has(courseId),

  on<T extends ServerFrame['type']>(
    type: T,
    listener: (frame: Extract<ServerFrame, { type: T }>) => void,
  ): Unsubscribe {
    return frames.subscribe(
      (frame) => frame.type === type && listener(frame as Extract<ServerFrame, { type: T }>),
    );
  },

  /** Fires on each connection, the first too, once every room is joined. Frames may have been missed before it. */
  onConnect: connections.subscribe,
};
