import { randomUUID } from 'node:crypto';
import fastifyWebsocket from '@fastify/websocket';
import { type ClientFrame, clientFrame, closeUnauthorized, socketPath } from '@vlm/contract/socket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import { SECOND } from '../adapters/clock';
import type { Context } from '../context';
import { invalid } from '../errors';
import { sendMessage } from '../features/chat/service';
import { refusalOf } from './errors';
import { Hub } from './hub';
import { type Peer, send } from './peers';

const HEARTBEAT_MS = 30 * SECOND;
/** A client that is this many frames ahead of its answers is not read until they are given. */
const MOST_UNANSWERED = 32;

/** What an error frame repeats of the frame that it answers. */
const frameIds = z.object({ id: z.string().optional(), courseId: z.string().optional() }).catch({});

function parseJson(data: RawData): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    throw invalid('A frame must be JSON.');
  }
}

function onlyRoomOf({ rooms: [courseId, other] }: Peer): string {
  if (!courseId || other) throw invalid('Give the message a courseId, or join exactly one course first.');
  return courseId;
}

export async function serveSocket(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(fastifyWebsocket, {
    options: { maxPayload: 64 * 1024, handleProtocols: () => 'bearer' },
    // A client's fault, such as an oversized frame. The socket is already closing with the code for it.
    errorHandler: (err, socket) => {
      ctx.log.debug({ err }, 'a socket failed');
      if (socket.readyState === socket.OPEN) socket.terminate();
    },
  });
  const hub = new Hub(ctx);
  const unsubscribe = ctx.events.subscribe(hub.hear);

  const silent = new WeakSet<WebSocket>();
  const heartbeat = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, HEARTBEAT_MS);
  app.addHook('onClose', async () => {
    unsubscribe();
    clearInterval(heartbeat);
  });

  async function act(peer: Peer, frame: ClientFrame): Promise<void> {
    switch (frame.type) {
      case 'join':
        return hub.join(peer, frame.courseId);
      case 'leave':
        return hub.leave(peer, frame.courseId);
      case 'ping':
        return send([peer], { type: 'pong' });
      case 'message': {
        const { id = randomUUID(), courseId = onlyRoomOf(peer), text } = frame;
        const { message, repeated } = await sendMessage(ctx, peer.caller, courseId, { id, text });
        // The room's copy is the sender's receipt. Where it gets none, it has one of its own.
        if (repeated || !peer.rooms.has(courseId)) send([peer], { type: 'message', message });
      }
    }
  }

  async function answer(peer: Peer, data: RawData): Promise<void> {
    let json: unknown;
    try {
      json = parseJson(data);
      await act(peer, clientFrame.parse(json));
    } catch (err) {
      const { status, code, message } = refusalOf(err);
      if (status >= 500) ctx.log.error({ err }, 'a socket frame failed');
      send([peer], { type: 'error', code, message, ...frameIds.parse(json) });
    }
  }

  async function admit(socket: WebSocket, request: FastifyRequest): Promise<Peer | undefined> {
    try {
      const accessToken = request.headers['sec-websocket-protocol']?.split(',')[1]?.trim();
      return await hub.admit({ socket, wire: request.socket }, accessToken);
    } catch (error) {
      // A browser cannot read the status of a refused handshake, but it can read a close code.
      socket.close(refusalOf(error).status === 401 ? closeUnauthorized : 1013);
      return undefined;
    }
  }

  app.get(socketPath, { websocket: true, schema: { hide: true } }, (socket, request) => {
    const admitted = admit(socket, request);
    let unanswered = 0;
    let turn: Promise<unknown> = admitted;
    // Frames that came before the close are still acted on.
    socket.on('close', () => void turn.then(() => admitted).then((peer) => peer && hub.remove(peer)));
    socket.on('pong', () => silent.delete(socket));
    socket.on('message', (data) => {
      if (++unanswered > MOST_UNANSWERED) socket.pause();
      turn = turn.then(async () => {
        const peer = await admitted;
        // A sign-in that has ended says nothing more, even if its client ignores the close.
        if (peer && hub.has(peer)) await answer(peer, data);
        if (--unanswered === 0) socket.resume();
      });
    });
  });
}
