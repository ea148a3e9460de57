import { authRoutes } from '@vlm/contract/auth';
import { notificationRoutes } from '@vlm/contract/notifications';
import { closeUnauthorized } from '@vlm/contract/socket';
import { saveServerAddress } from '../src/lib/server';
import { saveSession } from '../src/lib/session';
import { linkDisturbed } from '../src/services/connection';
import { pushChannel } from '../src/services/push';
import { socket } from '../src/services/socket';
import { aSession } from './support/fixtures';
import { FakeSocket, server } from './support/server';

const session = aSession();
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

beforeEach(async () => {
  jest.useFakeTimers();
  await saveServerAddress('https://learn.example.edu');
  await saveSession(session);
  socket.open();
  await pass(0);
});
afterEach(() => socket.close());

test('a room is joined again after a drop, and left when its last screen closes', async () => {
  const leaves = [socket.join('course'), socket.join('course')];
  server.socket().onclose!({ code: 1006 });
  await pass(500);
  leaves[0]!();
  expect(server.socket()).toMatchObject({
    url: 'wss://learn.example.edu/socket',
    sent: [{ type: 'join', courseId: 'course' }, { type: 'ping' }],
  });
  leaves[1]!();
  expect(server.socket().sent.at(-1)).toEqual({ type: 'leave', courseId: 'course' });
});

test('a refused token is refreshed before the next try', async () => {
  const fresh = aSession(session.user);
  server.on(authRoutes.refresh, fresh);
  server.socket().onclose!({ code: closeUnauthorized });
  await pass(500);
  expect(server.socket().protocols).toEqual(['bearer', fresh.accessToken]);
});

test('a link that goes silent is replaced', async () => {
  server.socket().send = () => {};
  await pass(31_000);
  expect(FakeSocket.all).toHaveLength(2);
  expect(socket.isConnected()).toBe(true);
});

test('after a change of network, a live socket stays and a cut one is replaced within seconds', async () => {
  linkDisturbed.emit();
  await pass(4000);
  expect(FakeSocket.all).toHaveLength(1);
  server.socket().send = () => {};
  linkDisturbed.emit();
  await pass(4000);
  expect(FakeSocket.all).toHaveLength(2);
  expect(socket.isConnected()).toBe(true);
});

test('each new notification arrives once, by socket or by polling', async () => {
  const heard: string[] = [];
  const listed = (...ids) => server.on(notificationRoutes.list, () => ({ items: ids.map((id) => ({ id })) }));
  const stops = [pushChannel.register(), pushChannel.onNotification(({ id }) => heard.push(id))];
  listed('old');
  socket.open();
  await pass(0);
  server.emit({ type: 'notification', notification: { id: 'live' } });
  socket.close();
  listed('polled', 'live', 'old');
  await pass(60_000);
  expect(heard).toEqual(['live', 'polled']);
  for (const stop of stops) stop();
});
