import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { chatRoutes } from '@vlm/contract/chat';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../src/server';
import { changeSettings, messageCall, say } from './support/discussion';
import { type TestServer, testServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

async function chatRoom() {
  const room = await server.admin.addClass();
  const id = room.course.id;
  return {
    ...room,
    id,
    read: (query = {}) => room.classmate.call(chatRoutes.list, { params: { id }, query }),
    remove: (message) => room.instructor.call(chatRoutes.remove, { params: { id: message.id } }),
  };
}

const texts = ({ items }) => items.map(({ text }) => text);

test('a frame reaches the room, and only that room', async () => {
  const { id, student, classmate } = await chatRoom();
  const other = await chatRoom();
  const [sender, listener] = [await student.connect(id), await classmate.connect(id)];
  const outsider = await other.student.connect(other.id);
  const draft = { id: randomUUID(), text: '  Grüße, 你好 🌱\nsecond line ' };
  sender.send({ type: 'message', courseId: id, ...draft });

  const { message } = await listener.next('message');
  expect(message).toEqual({
    id: draft.id,
    courseId: id,
    authorId: student.user.id,
    authorName: 'Sam Lindqvist',
    text: draft.text.trim(),
    sentAt: expect.stringMatching(/Z$/),
    deleted: false,
    position: 1,
    revision: 1,
  });
  expect((await sender.next('message')).message).toEqual(message);
  await say(other.classmate, other.id, 'Elsewhere');
  expect((await outsider.next('message')).message.text).toBe('Elsewhere');
});

test('a frame with text alone is for the one room that its socket is in', async () => {
  const { id, student } = await chatRoom();
  const [inRoom, outside] = [await student.connect(id), await student.connect()];
  for (const live of [inRoom, outside]) live.send({ type: 'message', text: 'Hello' });
  expect((await inRoom.next('message')).message).toMatchObject({ courseId: id, text: 'Hello' });
  expect((await outside.next('error')).message).toContain('join exactly one course');
});

test('the limit is 2,000 characters, whatever their size', async () => {
  const { id, student } = await chatRoom();
  expect((await say(student, id, '🌱'.repeat(2000))).text).toHaveLength(4000);
  for (const [text, message] of [
    ['a'.repeat(2001), 'A message can have at most 2,000 characters.'],
    [' \n ', 'A message is required.'],
    ['a\0b', 'A message contains a NUL character, which cannot be stored.'],
  ]) {
    expect(await student.send(chatRoutes.send, messageCall(id, text))).toMatchObject({
      status: 400,
      body: { message },
    });
  }
});

test('history pages back from the latest, each page oldest first', async () => {
  const { id, student, read } = await chatRoom();
  for (const text of 'abcde') await say(student, id, text);
  const latest = await read({ limit: 2 });
  await say(student, id, 'f');
  const middle = await read({ limit: 2, cursor: latest.nextCursor });
  const first = await read({ limit: 2, cursor: middle.nextCursor });
  expect([first, middle, latest].map(texts)).toEqual([['a'], ['b', 'c'], ['d', 'e']]);
  expect([first.nextCursor, latest.revision]).toEqual([undefined, 5]);
});

test('catching up gives later messages and later deletions of earlier ones, without their text', async () => {
  const { id, student, classmate, read, remove } = await chatRoom();
  const secret = await say(student, id, 'my password');
  const last = await say(student, id, 'b');
  const listener = await classmate.connect(id);
  await say(student, id, 'c');
  await remove(secret);
  await remove(secret);
  await say(student, id, 'd');

  expect(await listener.next('deleted')).toEqual({
    type: 'deleted',
    id: secret.id,
    courseId: id,
    revision: 4,
  });
  const missed = await read({ after: last.id });
  expect(missed).toMatchObject({
    revision: 5,
    items: [{ id: secret.id, deleted: true, text: '' }, { text: 'c' }, { text: 'd' }],
  });
  expect(await read({ since: 2 })).toEqual(missed);
  expect(await read({ since: 5 })).toEqual({ items: [], revision: 5 });

  const part = await read({ after: last.id, limit: 2 });
  expect(part.revision).toBe(4);
  expect(texts(await read({ after: last.id, limit: 2, cursor: part.nextCursor }))).toEqual(['d']);

  const resent = await student.call(chatRoutes.send, messageCall(id, 'my password', secret.id));
  const stored = await server.ctx.db.selectFrom('messages').selectAll().execute();
  expect(JSON.stringify([await read(), resent, stored])).not.toContain('my password');
});

test('a resend changes nothing, and is still acknowledged once chat is off', async () => {
  const { id, student, classmate, instructor, read } = await chatRoom();
  const listener = await classmate.connect(id);
  const call = messageCall(id, 'once');
  const replies = await Promise.all([1, 2, 3].map(() => student.call(chatRoutes.send, call)));
  expect(replies).toEqual([replies[0], replies[0], replies[0]]);
  const sender = await student.connect(id);
  sender.send({ type: 'message', courseId: id, ...call.body, text: 'changed' });
  expect((await sender.next('message')).message).toEqual(replies[0]);

  await say(student, id, 'next');
  await listener.next('message');
  expect((await listener.next('message')).message).toMatchObject({ text: 'next', revision: 2 });
  expect(texts(await read())).toEqual(['once', 'next']);

  await changeSettings(instructor, id, { chatEnabled: false });
  expect(await student.call(chatRoutes.send, call)).toEqual(replies[0]);
});

test("an id of someone else's, or of another course, neither shows nor replaces its message", async () => {
  const { id, student, classmate, read } = await chatRoom();
  const other = await chatRoom();
  await server.admin.enrol(other.id, student);
  const original = await say(student, id, 'original');
  for (const [person, courseId] of [
    [classmate, id],
    [student, other.id],
    [other.student, other.id],
  ] as const) {
    const { status, text } = await person.send(chatRoutes.send, messageCall(courseId, 'mine', original.id));
    expect(status).toBe(409);
    expect(text).not.toContain('original');
  }
  expect((await read()).items).toEqual([original]);
  expect((await other.read()).items).toEqual([]);
});

test('concurrent senders make one order with no gap, for sockets and for readers alike', async () => {
  const { id, student, classmate, instructor, read } = await chatRoom();
  const listener = await classmate.connect(id);
  const count = 60;
  const people = [student, classmate, instructor];
  const sending = Promise.all(Array.from({ length: count }, (_, n) => say(people[n % 3], id, `m${n}`)));

  const polled = new Map();
  for (let since = 0; since < count;) {
    const page = await read({ since, limit: 7 });
    for (const message of page.items) polled.set(message.id, message);
    since = page.revision;
  }
  await sending;
  const heard = [];
  while (heard.length < count) heard.push((await listener.next('message')).message);
  expect(heard.map(({ position }) => position)).toEqual(Array.from({ length: count }, (_, n) => n + 1));
  expect([...polled.values()]).toEqual(heard);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'senders on two nodes make one order for the sockets of both',
  async () => {
    const { id, student, classmate, read } = await chatRoom();
    const second = await startServer({
      ...server.ctx.config,
      DATA_DIR: join(server.ctx.config.DATA_DIR, 'second'),
    });
    onTestFinished(() => second.close());
    const people = [student, classmate.at(second.url)];
    const sockets = await Promise.all(people.map((person) => person.connect(id)));
    const count = 80;
    await Promise.all(Array.from({ length: count }, (_, n) => say(people[n % 2], id, `m${n}`)));

    const { items } = await read({ limit: count });
    expect(items.map(({ position }) => position)).toEqual(Array.from({ length: count }, (_, n) => n + 1));
    for (const { next } of sockets)
      for (const message of items) expect((await next('message')).message).toEqual(message);
  },
);
