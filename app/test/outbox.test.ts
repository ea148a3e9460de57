import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { boardRoutes } from '@vlm/contract/board';
import { chatRoutes } from '@vlm/contract/chat';
import { noteRoutes } from '@vlm/contract/notes';
import { CACHE_BYTES } from '../src/lib/cache';
import { onlineStore } from '../src/lib/online';
import { saveServerAddress } from '../src/lib/server';
import { saveSession } from '../src/lib/session';
import {
  startUserServices,
  stopUserServices,
  unsentWrites,
  userKey,
  wipeUserData,
} from '../src/lib/userData';
import { outbox } from '../src/services/outbox';
import type { Write } from '../src/services/outbox/writes';
import { aSession, aUser } from './support/fixtures';
import { refusal, server } from './support/server';
import { rows } from './support/storage';

const user = aUser();
const courseId = randomUUID();

const message = (text: string): Write => ({ kind: 'message', id: randomUUID(), courseId, text });
const reply = (body: string): Write => ({
  kind: 'reply',
  id: randomUUID(),
  courseId,
  threadId: courseId,
  body,
});
const note = (body: string): Write => ({
  kind: 'note',
  id: randomUUID(),
  noteId: randomUUID(),
  courseId,
  title: 'Note',
  body,
  videoId: null,
  videoTitle: null,
  atSec: null,
  visibility: 'private',
});

/** What the server has stored, by the write's id, and every text in the order that it was sent. */
let stored: Map<string, string>;
let sent: string[];
/** Runs after the server has stored a write. It may throw to lose the reply. */
let afterCommit: (text: string) => unknown;

async function commit({ body, params }) {
  const text = body.text ?? body.body;
  sent.push(text);
  stored.set(body.id ?? body.version, text);
  await afterCommit(text);
  return { id: params.id, courseId, ...body };
}

const usersRows = () => [...rows.keys()].filter((key) => key.includes(user.id));

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function signIn(person = user) {
  await saveSession(aSession(person));
  await startUserServices(person.id);
}

async function restart() {
  stopUserServices();
  await signIn();
}

beforeEach(async () => {
  jest.useFakeTimers();
  [stored, sent, afterCommit] = [new Map(), [], () => {}];
  for (const route of [chatRoutes.send, boardRoutes.reply, noteRoutes.save]) server.on(route, commit);
  onlineStore.set(false);
  await saveServerAddress('https://learn.example.edu');
  await signIn();
});

afterEach(() => {
  stopUserServices();
  jest.useRealTimers();
});

test('writes of every kind survive a restart and go out once, in order, even if the clock goes back', async () => {
  const writes = Array.from({ length: 12 }, (_, n) => [message, reply, note][n % 3](`w${n}`));
  await Promise.all(writes.slice(0, 6).map(outbox.add));
  jest.setSystemTime(Date.now() - 3_600_000);
  await restart();
  await Promise.all(writes.slice(6).map(outbox.add));
  await restart();
  expect([unsentWrites(), sent]).toEqual([12, []]);

  onlineStore.set(true);
  await pass();
  expect(sent).toEqual(writes.map((_, n) => `w${n}`));
  expect([unsentWrites(), usersRows()]).toEqual([0, []]);
});

test('a write whose reply was lost is sent again under its id, and nothing overtakes it', async () => {
  afterCommit = () => {
    if (sent.length <= 2) throw new TypeError('Network request failed');
  };
  for (const write of [note('first'), reply('second')]) await outbox.add(write);
  onlineStore.set(true);
  await pass();
  expect(sent).toEqual(['first']);
  await restart();
  await pass(60_000);
  expect(sent).toEqual(['first', 'first', 'first', 'second']);
  expect([...stored.values()]).toEqual(['first', 'second']);
  expect(outbox.get()).toEqual([]);
});

test('a refused write stays as a draft with its reason, and holds up nothing', async () => {
  server.on(boardRoutes.reply, refusal(403, 'The board is switched off in this course.'));
  for (const write of [reply('refused'), message('taken')]) await outbox.add(write);
  onlineStore.set(true);
  await pass();
  await restart();
  await pass(60_000);
  expect(outbox.get()).toMatchObject([
    { body: 'refused', refusal: 'The board is switched off in this course.' },
  ]);
  expect([server.calls(boardRoutes.reply).length, sent]).toEqual([1, ['taken']]);

  server.on(boardRoutes.reply, commit);
  await outbox.retry(outbox.get()[0]);
  await pass();
  expect([outbox.get(), sent]).toEqual([[], ['taken', 'refused']]);
});

test('an outage is waited out, but a write that always breaks the server becomes a draft', async () => {
  server.on(boardRoutes.reply, refusal(503, 'The database is down.'));
  for (const write of [reply('stuck'), message('behind')]) await outbox.add(write);
  onlineStore.set(true);
  await pass(600_000);
  expect([outbox.get().map((write) => write.refusal), sent]).toEqual([[undefined, undefined], []]);

  server.on(boardRoutes.reply, refusal(500, 'Something went wrong.'));
  await pass(600_000);
  expect(outbox.get()).toMatchObject([{ body: 'stuck', refusal: 'Something went wrong.' }]);
  expect(sent).toEqual(['behind']);
});

test("with Android's limits a write pushes the cache out, and a full device refuses clearly", async () => {
  const cacheKey = userKey(user.id, 'cache');
  await AsyncStorage.setItem(cacheKey, 'c'.repeat(CACHE_BYTES));
  const large = '葉'.repeat(100_000);
  for (let count = 0; count < 20; count++) await outbox.add(note(large));
  expect(rows.has(cacheKey)).toBe(false);
  await expect(outbox.add(note(large))).rejects.toThrow('This device has no room left');

  await restart();
  expect(outbox.get()).toHaveLength(20);
  onlineStore.set(true);
  await pass();
  expect(stored.size).toBe(20);
});

test("one user's queue is never sent in another's name, and waits for them unless they sign out", async () => {
  let release!: () => void;
  afterCommit = () => new Promise<void>((resolve) => (release = resolve));
  for (const write of [reply('one'), reply('two')]) await outbox.add(write);
  onlineStore.set(true);
  await pass();
  stopUserServices();
  await signIn(aUser());
  release();
  await pass(60_000);
  expect([outbox.get(), sent]).toEqual([[], ['one']]);

  onlineStore.set(false);
  await restart();
  // The write that was under way has no receipt, so it waits too.
  expect(outbox.get()).toMatchObject([{ body: 'one' }, { body: 'two' }]);
  stopUserServices();
  await wipeUserData(user.id);
  expect(usersRows()).toEqual([]);
});
