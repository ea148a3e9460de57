import { authRoutes } from '@vlm/contract/auth';
import { courseRoutes } from '@vlm/contract/courses';
import { ApiError, UnreachableError } from '../src/lib/errors';
import { call } from '../src/lib/http';
import { parseServerAddress, saveServerAddress } from '../src/lib/server';
import { loadSession, saveSession, sessionStore } from '../src/lib/session';
import { aSession, aUser } from './support/fixtures';
import { cutOff, refusal, server } from './support/server';
import { secrets, secureStore } from './support/storage';

const user = aUser();
const [expired, fresh] = [aSession(user), aSession(user)];

beforeEach(async () => {
  await saveServerAddress('https://learn.example.edu');
  await saveSession(expired);
  server.on(courseRoutes.list, ({ token }) =>
    token === expired.accessToken ? refusal(401, 'Expired.') : { items: [] },
  );
});

test('five parallel requests with an expired token cause one refresh', async () => {
  server.on(authRoutes.refresh, fresh);
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => call(courseRoutes.list)));
  expect(replies).toEqual(Array(5).fill({ items: [] }));
  expect(server.calls(authRoutes.refresh)).toHaveLength(1);
  expect(secrets.get('vlm.session')).toContain(fresh.refreshToken);
});

test.each([
  ['lost', () => Promise.reject(new TypeError('Connection reset')), UnreachableError],
  ['failed', () => refusal(503, 'The database is down.'), ApiError],
])('a %s refresh signs nobody out, and the same token is tried again', async (_, reply, kind) => {
  server.on(authRoutes.refresh, reply);
  await expect(call(courseRoutes.list)).rejects.toBeInstanceOf(kind);
  expect(sessionStore.get()).toEqual(expired);
  server.on(authRoutes.refresh, fresh);
  await call(courseRoutes.list);
  expect(server.calls(authRoutes.refresh).map(({ body }) => body.refreshToken)).toEqual([
    expired.refreshToken,
    expired.refreshToken,
  ]);
});

test('a refused refresh signs out', async () => {
  server.on(authRoutes.refresh, refusal(401, 'Please sign in again.'));
  await expect(call(courseRoutes.list)).rejects.toMatchObject({ status: 401 });
  expect(sessionStore.get()).toBeNull();
  expect(secrets.size).toBe(0);
});

test('a refresh that lands after another person signed in is dropped, with its request', async () => {
  const next = aSession();
  server.on(authRoutes.refresh, () => saveSession(next).then(() => fresh));
  await expect(call(courseRoutes.list)).rejects.toMatchObject({ status: 401 });
  expect(sessionStore.get()).toEqual(next);
  expect(server.calls(courseRoutes.list)).toHaveLength(1);
});

test('a reply that comes after another person signed in is not theirs to see', async () => {
  await saveSession(fresh);
  server.on(courseRoutes.list, () => saveSession(aSession()).then(() => ({ items: ['private'] })));
  await expect(call(courseRoutes.list)).rejects.toMatchObject({ status: 401 });
});

test('a read of the keychain that a sign-out overtakes signs nobody back in', async () => {
  await Promise.all([loadSession(), saveSession(null)]);
  expect(sessionStore.get()).toBeNull();
});

test('a keychain that refuses neither stops a refresh nor brings the old tokens back', async () => {
  secureStore.getItemAsync.mockRejectedValueOnce(new Error('Locked'));
  secureStore.setItemAsync.mockRejectedValueOnce(new Error('Locked'));
  server.on(authRoutes.refresh, fresh);
  await expect(call(courseRoutes.list)).resolves.toEqual({ items: [] });
  expect(secrets.get('vlm.session')).toContain(expired.refreshToken);
  expect(await loadSession()).toEqual(fresh);
});

test("a refusal carries the server's message and fields, and a proxy's page counts as no answer", async () => {
  server.on(courseRoutes.list, refusal(409, 'Wrong offset.', { offset: 7 }));
  await expect(call(courseRoutes.list)).rejects.toMatchObject({
    status: 409,
    message: 'Wrong offset.',
    body: { offset: 7 },
  });
  server.on(courseRoutes.list, refusal(502, 'Bad Gateway', { code: undefined }));
  await expect(call(courseRoutes.list)).rejects.toBeInstanceOf(UnreachableError);
});

test('a reply that stops half-way times out', async () => {
  server.on(courseRoutes.list, cutOff);
  await expect(call(courseRoutes.list, { timeoutMs: 1 })).rejects.toBeInstanceOf(UnreachableError);
});

test('a POST with nothing to send still has a JSON body', async () => {
  server.on(courseRoutes.restore, {});
  await call(courseRoutes.restore, { params: { id: 'course' } });
  expect(server.calls(courseRoutes.restore)[0]!.body).toEqual({});
});

test.each([
  [' Learn.Example.edu ', 'https://learn.example.edu'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['http://lab-server:4000/app/invite?code=ABCD', 'http://lab-server:4000'],
  ['someone@example.edu', undefined],
  ['', undefined],
])('the server address %j is %s', (typed, address) => expect(parseServerAddress(typed)).toBe(address));
