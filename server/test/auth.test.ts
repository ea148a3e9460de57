import { accountRoutes } from '@vlm/contract/account';
import { authRoutes } from '@vlm/contract/auth';
import { memberRoutes } from '@vlm/contract/members';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { DAY, MINUTE } from '../src/adapters/clock';
import { setupCode } from '../src/features/auth/service';
import { Client, PASSWORD } from './support/client';
import { type TestServer, testServer } from './support/server';

async function ownServer(options) {
  const own = await testServer(options);
  onTestFinished(own.close);
  return own;
}

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const signIn = (email, password = PASSWORD) =>
  server.anonymous.send(authRoutes.signIn, { body: { email, password } });
const refresh = (refreshToken) => server.anonymous.send(authRoutes.refresh, { body: { refreshToken } });
const redeem = (code, password = PASSWORD) =>
  server.anonymous.send(authRoutes.redeem, { body: { code, password } });
const invite = (email) =>
  server.admin.call(memberRoutes.invite, { body: { email, displayName: 'New', role: 'student' } });

describe('setup', () => {
  const admin = { institutionName: 'Northfield', displayName: 'Ada', password: PASSWORD };

  test('needs the printed code, which outlasts a restart and works once however many race', async () => {
    const empty = await ownServer({ empty: true });
    const code = await setupCode(empty.ctx);
    await empty.restart();
    const setUp = (code, n) =>
      empty.anonymous.send(authRoutes.setup, { body: { ...admin, code, email: `a${n}@example.edu` } });

    expect((await setUp('guess', 0)).status).toBe(403);
    const replies = await Promise.all([1, 2, 3, 4].map((n) => setUp(code, n)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409, 409, 409]);
    expect(await empty.ctx.db.selectFrom('institutions').select('name').execute()).toEqual([
      { name: 'Northfield' },
    ]);
    expect(await setupCode(empty.ctx)).toBeUndefined();
  });
});

describe('signing in', () => {
  test('gives a token with the user id, role and expiry, whatever the case and spacing of the address', async () => {
    const { body } = await signIn('  Admin@Example.EDU ');
    expect(body.user).toEqual(server.admin.user);
    expect(decodeJwt(body.accessToken)).toMatchObject({
      sub: body.user.id,
      role: 'admin',
      exp: expect.any(Number),
    });
  });

  test('refuses a wrong password, an unknown address and an unredeemed invite alike', async () => {
    await invite('waiting@example.edu');
    const replies = [
      await signIn('admin@example.edu', 'wrong'),
      await signIn('nobody@example.edu'),
      await signIn('waiting@example.edu'),
    ];
    expect(replies.map((reply) => reply.status)).toEqual([401, 401, 401]);
    expect(new Set(replies.map((reply) => reply.text)).size).toBe(1);
  });

  test('is throttled for one account, known or not, and not for others at the same address', async () => {
    const { user } = await server.admin.addPerson('student');
    for (const email of [user.email, 'unknown@example.edu']) {
      const replies = await Promise.all(Array.from({ length: 12 }, () => signIn(email, 'wrong')));
      expect(replies.filter((reply) => reply.status === 429)).toHaveLength(2);
    }
    expect((await signIn(user.email)).status).toBe(429);
    expect((await signIn('admin@example.edu')).status).toBe(200);
    server.advance(16 * MINUTE);
    expect((await signIn(user.email)).status).toBe(200);
  });

  test('accepts a password however the keyboard composed its accents', async () => {
    await redeem((await invite('zoe@example.edu')).code, 'crème brûlée'.normalize('NFC'));
    expect((await signIn('zoe@example.edu', 'crème brûlée'.normalize('NFD'))).status).toBe(200);
  });
});

describe('an invite code', () => {
  test('works as people type it, once, and is not stored', async () => {
    const { code, user } = await invite('typist@example.edu');
    expect(JSON.stringify(await server.ctx.db.selectFrom('codes').selectAll().execute())).not.toContain(code);
    expect((await redeem(code, 'short')).body.message).toBe('Use at least 8 characters.');
    const typed = ` ${code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')} `;
    const replies = await Promise.all([redeem(typed), redeem(typed)]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
    expect(replies.find((reply) => reply.status === 200)!.body.user).toEqual(user);
  });

  test('expires', async () => {
    const { code } = await invite('late@example.edu');
    server.advance(15 * DAY);
    expect((await redeem(code)).status).toBe(400);
  });
});

describe('tokens', () => {
  test('an access token expires, and a refresh gives a working one', async () => {
    const own = await ownServer({ env: { ACCESS_TOKEN_SECONDS: '900' } });
    await own.admin.call(authRoutes.me);
    own.advance(16 * MINUTE);
    expect((await own.admin.send(authRoutes.me)).status).toBe(401);
    own.admin.session = await own.anonymous.call(authRoutes.refresh, { body: own.admin.session! });
    expect(await own.admin.call(authRoutes.me)).toMatchObject({ institutionName: 'Northfield University' });
  });

  test('a refresh token survives lost replies, and ends once its successor is used', async () => {
    const first = (await server.admin.addPerson('student')).session!.refreshToken;
    const replies = await Promise.all([refresh(first), refresh(first), refresh(first)]);
    const [second, ...others] = replies.map((reply) => reply.body.refreshToken);
    expect(second).not.toBe(first);
    expect(others).toEqual([second, second]);
    const third = (await refresh(second)).body.refreshToken;
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(200);
  });

  test('signing out ends both tokens, and only on that device', async () => {
    const person = await server.admin.addPerson('student');
    const elsewhere = new Client(server.url, (await signIn(person.user.email)).body);
    await server.anonymous.call(authRoutes.signOut, { body: person.session! });
    expect((await person.send(authRoutes.me)).status).toBe(401);
    expect((await refresh(person.session!.refreshToken)).status).toBe(401);
    expect((await elsewhere.send(authRoutes.me)).status).toBe(200);
  });

  test('an unsigned or altered token is refused', async () => {
    const { accessToken, refreshToken } = server.admin.session!;
    for (const token of [
      new UnsecuredJWT(decodeJwt(accessToken)).encode(),
      `${accessToken}x`,
      refreshToken,
    ]) {
      const client = new Client(server.url, { ...server.admin.session!, accessToken: token });
      expect((await client.send(authRoutes.me)).status).toBe(401);
    }
    expect((await refresh(refreshToken.replace('~0~', '~1~'))).status).toBe(401);
  });

  test('a sign-in that is unused for 90 days ends', async () => {
    const own = await ownServer({});
    own.advance(91 * DAY);
    expect((await own.anonymous.send(authRoutes.refresh, { body: own.admin.session })).status).toBe(401);
    await expect.poll(() => own.ctx.db.selectFrom('signIns').selectAll().execute()).toEqual([]);
  });
});

describe('a request that is checking the old password', () => {
  const signInsOf = ({ id }) =>
    server.ctx.db.selectFrom('signIns').select('id').where('userId', '=', id).execute();

  /** Keeps a few sign-ins under way for as long as `change` takes. */
  async function whileSigningIn<T>({ email }, change: () => Promise<T>) {
    let busy = true;
    const loops = [1, 2, 3].map(async () => {
      while (busy) await signIn(email);
    });
    await signIn(email);
    const result = await change().finally(() => (busy = false));
    await Promise.all(loops);
    return result;
  }

  test('gets no sign-in that outlasts a reset', { repeats: 4 }, async () => {
    const { user } = await server.admin.addPerson('student');
    const { code } = await server.admin.call(memberRoutes.reissue, { params: user });
    const { body } = await whileSigningIn(user, () => redeem(code, 'a new password'));
    expect(await signInsOf(user)).toEqual([{ id: decodeJwt(body.accessToken).sid }]);
  });

  test('gets no sign-in that outlasts the account', { repeats: 4 }, async () => {
    const { user } = await server.admin.addPerson('student');
    await whileSigningIn(user, () => server.admin.call(memberRoutes.remove, { params: user }));
    expect(await signInsOf(user)).toEqual([]);
  });

  test('cannot replace a password that another device has just set', async () => {
    const phone = await server.admin.addPerson('student');
    const laptop = new Client(server.url, (await signIn(phone.user.email)).body);
    const passwords = ['from the phone', 'from the laptop'];
    const replies = await Promise.all(
      [phone, laptop].map((device, at) =>
        device.send(accountRoutes.changePassword, {
          body: { currentPassword: PASSWORD, password: passwords[at] },
        }),
      ),
    );
    const accepted = passwords.filter((_, at) => replies[at].status === 204);
    expect(accepted).toHaveLength(1);
    expect((await signIn(phone.user.email, accepted[0])).status).toBe(200);
  });
});
