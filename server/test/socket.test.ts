import { randomUUID } from 'node:crypto';
import { authRoutes } from '@vlm/contract/auth';
import { chatRoutes } from '@vlm/contract/chat';
import { courseRoutes } from '@vlm/contract/courses';
import { closeUnauthorized } from '@vlm/contract/socket';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import * as authQueries from '../src/features/auth/queries';
import { sendMessage } from '../src/features/chat/service';
import { Client, PASSWORD } from './support/client';
import { changeSettings, say, startThread } from './support/discussion';
import { type TestServer, testServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const frameTo = (courseId: string, text = 'Hello') => ({ type: 'message', id: randomUUID(), courseId, text });

/** The types of the frames that a socket has had by now. */
async function heardBy(connection) {
  connection.send({ type: 'ping' });
  await connection.next('pong');
  return connection.frames.map(({ type }) => type).filter((type) => type !== 'pong');
}

test('a bad token closes the socket with a code that a browser can read', async () => {
  const stranger = new Client(server.url, { ...server.admin.session!, accessToken: 'nonsense' });
  expect(await (await stranger.connect()).closed).toBe(closeUnauthorized);
});

test('someone who is not enrolled can neither join nor send', async () => {
  const { course, student } = await server.admin.addClass();
  const stranger = await (await server.admin.addPerson('instructor')).connect();
  const member = await student.connect(course.id);
  stranger.send({ type: 'join', courseId: course.id });
  expect(await stranger.next('error')).toMatchObject({ code: 'not_found', courseId: course.id });
  const frame = frameTo(course.id);
  stranger.send(frame);
  expect(await stranger.next('error')).toMatchObject({ code: 'not_found', id: frame.id });

  await say(student, course.id, 'Members only');
  expect((await member.next('message')).message.text).toBe('Members only');
  expect(await heardBy(stranger)).toEqual(['error', 'error']);
});

test('revocation takes the user out of the room at once, and nobody else', async () => {
  const { course, student, classmate } = await server.admin.addClass();
  const [revoked, staying] = [await student.connect(course.id), await classmate.connect(course.id)];
  await server.admin.call(courseRoutes.revoke, { params: { id: course.id, userId: student.user.id } });
  await say(classmate, course.id);
  await staying.next('message');
  expect(await revoked.next('changed')).toEqual({
    type: 'changed',
    courseId: course.id,
    topic: 'course',
    revoked: true,
  });
  revoked.send(frameTo(course.id));
  expect(await heardBy(revoked)).toEqual(['joined', 'changed', 'error']);
  expect(await heardBy(staying)).toEqual(['joined', 'message']);
});

test('a join that races a revocation never stays in the room', async () => {
  const { course, student, classmate } = await server.admin.addClass();
  const staying = await classmate.connect(course.id);
  for (let round = 0; round < 10; round++) {
    await server.admin.enrol(course.id, student);
    const racer = await student.connect();
    const revoking = server.admin.call(courseRoutes.revoke, {
      params: { id: course.id, userId: student.user.id },
    });
    for (let join = 0; join < 20; join++) racer.send({ type: 'join', courseId: course.id });
    await revoking;
    await heardBy(racer);
    await say(classmate, course.id);
    await staying.next('message');
    expect(await heardBy(racer)).not.toContain('message');
    racer.socket.close();
  }
});

test('deleting a channel tells every member, in its room or not', async () => {
  const { course, student, classmate, instructor } = await server.admin.addClass();
  const sockets = [await student.connect(course.id), await classmate.connect(), await server.admin.connect()];
  await instructor.call(courseRoutes.remove, { params: { id: course.id }, query: { confirm: course.name } });
  for (const { next } of sockets)
    expect(await next('changed')).toMatchObject({ courseId: course.id, revoked: true });
});

test('a toggle is announced, and holds for a socket that is already in the room', async () => {
  const { course, student, instructor } = await server.admin.addClass();
  const { send, next } = await student.connect(course.id);
  await changeSettings(instructor, course.id, { chatEnabled: false });
  expect(await next('changed')).toEqual({ type: 'changed', courseId: course.id, topic: 'course' });
  send(frameTo(course.id));
  expect(await next('error')).toMatchObject({
    code: 'feature_off',
    message: 'Chat is switched off in this course.',
  });
  await changeSettings(instructor, course.id, { chatEnabled: true });
  send(frameTo(course.id, 'Back on'));
  expect((await next('message')).message.text).toBe('Back on');
});

test("signing out closes that sign-in's sockets, and not the user's others", async () => {
  const { course, student } = await server.admin.addClass();
  const body = { email: student.user.email, password: PASSWORD };
  const laptop = new Client(server.url, await server.anonymous.call(authRoutes.signIn, { body }));
  const [ended, kept] = [await student.connect(course.id), await laptop.connect(course.id)];
  await server.anonymous.call(authRoutes.signOut, { body: { refreshToken: student.session!.refreshToken } });
  expect(await ended.closed).toBe(closeUnauthorized);
  await say(laptop, course.id);
  expect((await kept.next('message')).message.text).toBe('Hello');
});

test('a sign-out that passes a socket while it is being let in still closes it', async () => {
  const student = await server.admin.addPerson('student');
  const { findCaller } = authQueries;
  vi.spyOn(authQueries, 'findCaller').mockImplementationOnce(async (db, signInId) => {
    const caller = await findCaller(db, signInId);
    await student.call(authRoutes.signOut, { body: { refreshToken: student.session!.refreshToken } });
    return caller;
  });
  expect(await (await student.connect()).closed).toBe(closeUnauthorized);
});

test('a notification reaches its user without a room; changes reach only the room', async () => {
  const { course, student, classmate, instructor } = await server.admin.addClass();
  const [outside, inside] = [await student.connect(), await classmate.connect(course.id)];
  const { id } = await startThread(instructor, course.id, { isAnnouncement: true });
  expect((await outside.next('notification')).notification).toMatchObject({
    userId: student.user.id,
    targetId: id,
  });
  expect(await inside.next('changed')).toEqual({ type: 'changed', courseId: course.id, topic: 'board' });
  expect(await heardBy(outside)).toEqual(['notification']);
});

test('a bad frame gets an error, and the socket goes on', async () => {
  const { course, student } = await server.admin.addClass();
  const { socket, send, next, closed } = await student.connect(course.id);
  for (const frame of [
    '{',
    '',
    'null',
    '[]',
    '7',
    '{"type":"shout"}',
    '{"type":"join","courseId":1}',
    Buffer.from([255]),
  ]) {
    socket.send(frame);
    expect(await next('error')).toEqual({ type: 'error', code: 'invalid', message: expect.any(String) });
  }
  const long = frameTo(course.id, 'a'.repeat(2001));
  send(long);
  expect(await next('error')).toMatchObject({
    id: long.id,
    message: 'A message can have at most 2,000 characters.',
  });
  socket.send('a'.repeat(100_000));
  expect(await closed).toBe(1009);
});

test('a burst of frames is taken in order, also when the socket closes right after it', async () => {
  const { course, student, classmate } = await server.admin.addClass();
  const [sender, listener] = [await student.connect(), await classmate.connect(course.id)];
  const texts = Array.from({ length: 100 }, (_, n) => `m${n}`);
  for (const text of texts) sender.send(frameTo(course.id, text));
  sender.socket.close();
  for (const text of texts) expect((await listener.next('message')).message.text).toBe(text);
});

test('chat events that arrive out of order, as from other nodes, are delivered in order and once', async () => {
  const { course, student } = await server.admin.addClass();
  const listener = await student.connect(course.id);
  const held = [];
  const otherNode = {
    ...server.ctx,
    events: { ...server.ctx.events, publish: (event) => void held.push(event) },
  };
  for (const text of 'abc')
    await sendMessage(otherNode, { ...student.user, signInId: '' }, course.id, { id: randomUUID(), text });

  server.ctx.events.publish(held[1]);
  await listener.next('message');
  for (const event of [held[0], held[2], held[1]]) server.ctx.events.publish(event);
  await say(student, course.id, 'd');
  for (let more = 0; more < 3; more++) await listener.next('message');
  const { items } = await student.call(chatRoutes.list, { params: { id: course.id } });
  expect(listener.frames.flatMap((frame) => frame.message ?? [])).toEqual(items);
});

test('when events may have been lost, clients are made to reconnect', async () => {
  const { course, student } = await server.admin.addClass();
  const { closed } = await student.connect(course.id);
  server.ctx.events.publish({ type: 'missed' });
  expect(await closed).toBe(1012);
});
