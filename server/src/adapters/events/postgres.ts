import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionOptions } from '../../db/postgres';
import { SECOND } from '../clock';
import type { EventBus, LiveEvent } from './events';
import { localEvents } from './local';

const CHANNEL = 'vlm';
const HEARTBEAT_MS = 10 * SECOND;
const RECONNECT_MS = SECOND / 2;

/** Events for every process on one database, over one connection that both listens and notifies. */
export async function postgresEvents(connectionString: string, log: Logger): Promise<EventBus> {
  const local = localEvents();
  const closing = new AbortController();
  let client: pg.Client | undefined;
  let outbox: LiveEvent[] = [];
  let sending: Promise<void> | undefined;
  /** Something published here never reached the others. */
  let dropped = false;

  async function connect(): Promise<pg.Client> {
    const next = new pg.Client({ ...connectionOptions(connectionString), query_timeout: HEARTBEAT_MS });
    next.on('error', (err) => log.warn({ err }, 'lost the connection for live events'));
    try {
      await next.connect();
      const { rows } = await next.query<{ pid: number }>('select pg_backend_pid() as pid');
      next.on('notification', ({ processId, payload }) => {
        if (processId === rows[0]?.pid) return;
        try {
          local.publish(JSON.parse(payload ?? '') as LiveEvent);
        } catch (err) {
          log.error({ err }, 'could not handle a live event');
        }
      });
      await next.query(`listen ${CHANNEL}`);
      return next;
    } catch (error) {
      void next.end();
      throw error;
    }
  }

  /** What is published during one round trip goes in the next, in order. An empty batch is the heartbeat. */
  async function send(over: pg.Client): Promise<void> {
    do {
      const payloads = outbox.map((event) => JSON.stringify(event));
      outbox = [];
      await over.query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads]).catch(() => {
        dropped ||= payloads.length > 0;
        void over.end();
      });
    } while (outbox.length > 0);
    sending = undefined;
  }

  function tellOthers(...events: LiveEvent[]): void {
    if (!client) return void (dropped ||= events.length > 0);
    outbox.push(...events);
    sending ??= send(client);
  }

  async function stayConnected(): Promise<void> {
    const { signal } = closing;
    while (!signal.aborted) {
      if (client) {
        await once(client, 'end', { signal }).catch(() => {});
        const lost = client;
        if (!signal.aborted) client = undefined;
        await sending;
        await lost.end();
      }
      client = await sleep(RECONNECT_MS, undefined, { signal })
        .then(connect)
        .catch(() => undefined);
      if (signal.aborted) await client?.end();
      else if (client) catchUp();
    }
  }

  function catchUp(): void {
    log.info('live events are connected again');
    if (dropped) tellOthers({ type: 'missed' });
    dropped = false;
    local.publish({ type: 'missed' });
  }

  client = await connect();
  const connected = stayConnected();
  const heartbeat = setInterval(tellOthers, HEARTBEAT_MS);
  return {
    subscribe: local.subscribe,
    publish(event) {
      tellOthers(event);
      local.publish(event);
    },
    async close() {
      clearInterval(heartbeat);
      closing.abort();
      await Promise.all([connected, local.close()]);
    },
  };
}
