import type { Route } from '@vlm/contract/route';
import type { ServerFrame } from '@vlm/contract/socket';

export interface Received {
  route: Route;
  params: Record<string, string>;
  query: Record<string, string>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  token?: string;
}

class Refusal {
  constructor(
    readonly status: number,
    readonly body: object,
  ) {}
}

/** A scripted reply that is an error. */
export const refusal = (status: number, message: string, more = {}) =>
  new Refusal(status, { code: 'refused', message, ...more });

/** A scripted reply whose body never ends. */
export const cutOff = {};

let scripts: { route: Route; reply: unknown }[] = [];
let received: Received[] = [];

export class FakeSocket {
  static OPEN = 1;
  static all: FakeSocket[] = [];
  readyState = 0;
  sent: object[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeSocket.all.push(this);
    void Promise.resolve().then(() => {
      if (!server.reachable) return this.onclose?.({ code: 1006 });
      this.readyState = 1;
      this.onopen?.();
    });
  }

  hear = (frame: object) => this.onmessage?.({ data: JSON.stringify(frame) });

  send(data: string) {
    const frame = JSON.parse(data);
    this.sent.push(frame);
    void Promise.resolve().then(() => {
      if (frame.type === 'ping') this.hear({ type: 'pong' });
      if (frame.type === 'join') this.hear({ ...frame, type: 'joined' });
    });
  }

  close() {
    this.readyState = 3;
  }
}

/** A scripted stand-in for the API. A route without a script answers 404. */
export const server = {
  reachable: true,

  /** `reply` is a body, a `refusal`, or a function of the request that gives one. Throwing loses the reply. */
  on(route: Route, reply?: object | ((request: Received) => unknown)) {
    scripts.unshift({ route, reply });
  },

  calls: (route: Route) => received.filter((request) => request.route === route),

  socket: () => FakeSocket.all.at(-1)!,

  emit: (frame: ServerFrame) => server.socket().hear(frame),

  reset() {
    scripts = [];
    received = [];
    FakeSocket.all = [];
    server.reachable = true;
  },
};

const respond = (status: number, body: unknown) => ({
  status,
  ok: status < 400,
  headers: new Map([['content-type', 'application/json']]),
  text: async () => (body === cutOff ? new Promise(() => {}) : JSON.stringify(body)),
});

export async function fetch(
  address: string,
  init: { method: string; headers: Record<string, string>; body?: unknown },
) {
  if (!server.reachable) throw new TypeError('Network request failed');
  const url = new URL(address);
  for (const { route, reply } of scripts) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url.pathname);
    if (!match || route.method !== init.method) continue;
    const request = {
      route,
      params: { ...match.groups },
      query: Object.fromEntries(url.searchParams),
      body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
      token: init.headers.authorization?.slice('Bearer '.length),
    };
    received.push(request);
    const result = await (typeof reply === 'function' ? reply(request) : reply);
    if (result instanceof Refusal) return respond(result.status, result.body);
    return respond(result === undefined ? 204 : 200, result);
  }
  return respond(404, { code: 'notFound', message: 'That was not found.' });
}
