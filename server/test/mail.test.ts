import { text } from 'node:stream/consumers';
import { authRoutes } from '@vlm/contract/auth';
import { memberRoutes } from '@vlm/contract/members';
import { SMTPServer } from 'smtp-server';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE } from '../src/adapters/clock';
import { PASSWORD } from './support/client';
import { type TestServer, testServer } from './support/server';

let smtp: SMTPServer;
let server: TestServer;
let inbox: { to: string; raw: string }[];
let refuse: (step: string) => number | undefined;

const answer = (step, done) =>
  done(refuse(step) && Object.assign(new Error('Not now'), { responseCode: refuse(step) }));

beforeEach(async () => {
  inbox = [];
  refuse = () => undefined;
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect: (_, done) => answer('connect', done),
    onRcptTo: ({ address }, _, done) => answer(address, done),
    async onData(stream, { envelope }, done) {
      const raw = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      inbox.push({ to: envelope.rcptTo[0].address, raw });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  server = await testServer({ env: { SMTP_URL, PUBLIC_URL: 'https://learn.example.edu' } });
});
afterEach(async () => {
  await server.close();
  await new Promise((resolve) => smtp.close(resolve));
});

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });
const invite = (email, displayName = 'New Student') =>
  server.admin.call(memberRoutes.invite, { body: { email, displayName, role: 'student' } });
const redeem = (code) => server.anonymous.send(authRoutes.redeem, { body: { code, password: PASSWORD } });
const mailErrorOf = async ({ user }) =>
  (await server.admin.call(memberRoutes.get, { params: { id: user.id } })).mailError;

test('the mailed link works once, ends the shown code, and neither is stored', async () => {
  const shown = await invite('new@example.edu', 'New\r\nBcc: spy@example.edu');
  expect(shown.mailed).toBe(true);
  await eventually(() => expect(inbox).toHaveLength(1));
  const [{ to, raw }] = inbox;
  expect(to).toBe('new@example.edu');
  expect(raw.split('\r\n\r\n')[0]).not.toContain('spy');
  expect(raw).toMatch(/^From: .* <no-reply@learn\.example\.edu>/m);
  const [, code] = /https:\/\/learn\.example\.edu\/app\/invite\?code=([\w-]+)/.exec(raw)!;
  const stored = JSON.stringify(await server.ctx.db.selectFrom('codes').selectAll().execute());
  for (const secret of [code, shown.code]) expect(stored).not.toContain(secret);
  expect([
    (await redeem(code)).status,
    (await redeem(code)).status,
    (await redeem(shown.code)).status,
  ]).toEqual([200, 400, 400]);

  await server.admin.call(memberRoutes.reissue, { params: { id: shown.user.id } });
  await eventually(() => expect(inbox[1]?.raw).toContain('Subject: Reset your password'));
});

test('mail waits out an SMTP outage and a restart, while the import goes through', async () => {
  refuse = (step) => (step === 'connect' ? 421 : undefined);
  const emails = Array.from({ length: 9 }, (_, n) => `s${n}@example.edu`);
  await server.admin.call(memberRoutes.importRoster, { body: Buffer.from(emails.join('\n')) });
  await eventually(async () => {
    const { items } = await server.admin.call(memberRoutes.list);
    expect(items.filter((one) => one.mailError)).toHaveLength(9);
  });
  await server.restart();
  refuse = () => undefined;
  server.advance(6 * MINUTE);
  await eventually(() => expect(inbox.map(({ to }) => to).sort()).toEqual(emails));
});

test('a refused address is shown to the admin and not tried again, and a deferred one is', async () => {
  refuse = (step) => ({ 'gone@example.edu': 550, 'busy@example.edu': 451 })[step];
  const [gone, busy] = [await invite('gone@example.edu'), await invite('busy@example.edu')];
  await eventually(async () => expect(await mailErrorOf(gone)).toContain('550'));
  await eventually(async () => expect(await mailErrorOf(busy)).toContain('451'));
  refuse = () => undefined;
  server.advance(6 * MINUTE);
  await eventually(async () => expect(await mailErrorOf(busy)).toBeNull());
  expect(inbox.map(({ to }) => to)).toEqual(['busy@example.edu']);
  expect((await redeem(gone.code)).status).toBe(200);
});
