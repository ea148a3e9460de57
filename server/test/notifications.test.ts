import { randomUUID } from 'node:crypto';
import { boardRoutes } from '@vlm/contract/board';
import { courseRoutes } from '@vlm/contract/courses';
import { fileRoutes } from '@vlm/contract/files';
import { gradeRoutes } from '@vlm/contract/grades';
import { notificationRoutes } from '@vlm/contract/notifications';
import { quizRoutes } from '@vlm/contract/quizzes';
import { videoRoutes } from '@vlm/contract/videos';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { transact } from '../src/context';
import { notify } from '../src/features/notifications/service';
import { addItem, publishedQuiz } from './support/quizzes';
import { type TestServer, testServer } from './support/server';
import { addReadyVideo } from './support/videos';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const noticeFor = (course, title = 'Lecture 1') =>
  ({ courseId: course.id, type: 'media', targetType: 'video', targetId: randomUUID(), title }) as const;
const listOf = (client, query = {}) => client.call(notificationRoutes.list, { query });

test('every active enrolment hears of an event once, in the list and on the socket', async () => {
  const { course, student, classmate } = await server.admin.addClass();
  await server.admin.call(courseRoutes.revoke, { params: { id: course.id, userId: classmate.user.id } });
  const live = await student.connect();
  live.send({ type: 'ping' });
  await live.next('pong');
  const notice = noticeFor(course);
  await Promise.all([1, 2, 3].map(() => notify(server.ctx, notice)));

  const { items, unreadCount } = await listOf(student);
  expect(items).toEqual([
    expect.objectContaining({ ...notice, userId: student.user.id, courseName: course.name, read: false }),
  ]);
  expect(unreadCount).toBe(1);
  expect((await live.next('notification')).notification).toEqual(items[0]);
  await server.admin.enrol(course.id, classmate);
  expect((await listOf(classmate)).items).toEqual([]);
});

test('an event that is rolled back reaches nobody', async () => {
  const { course, student } = await server.admin.addClass();
  const heard = [];
  const unsubscribe = server.ctx.events.subscribe((event) => heard.push(event.type));
  const failing = transact(server.ctx, async (tx) => {
    await notify(tx, noticeFor(course));
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  unsubscribe();
  expect(heard).not.toContain('notified');
  expect((await listOf(student)).items).toEqual([]);
});

test("the newest come first, and marking as read changes only the caller's badge", async () => {
  const { course, student, classmate } = await server.admin.addClass();
  const notices = ['one', 'two', 'three', 'four'].map((title) => noticeFor(course, title));
  for (const notice of notices) {
    await notify(server.ctx, notice);
    server.advance(10);
  }
  const first = await listOf(student, { limit: 3 });
  const second = await listOf(student, { cursor: first.nextCursor });
  expect([...first.items, ...second.items].map((item) => item.title)).toEqual([
    'four',
    'three',
    'two',
    'one',
  ]);

  const badgeOf = async (client) => (await client.call(courseRoutes.list)).items[0].unreadCount;
  const badgeAfter = (body) =>
    student.call(notificationRoutes.markRead, { body }).then(() => badgeOf(student));
  expect(await badgeAfter({ id: first.items[0].id })).toBe(3);
  expect(await badgeAfter({ targetId: notices[0].targetId })).toBe(2);
  expect(await badgeAfter({ courseId: randomUUID() })).toBe(2);
  expect(await badgeAfter({})).toBe(0);
  expect(await badgeOf(classmate)).toBe(4);
});

test('a revocation or a deletion hides them', async () => {
  const { course, student, classmate } = await server.admin.addClass();
  await notify(server.ctx, noticeFor(course));
  await server.admin.call(courseRoutes.revoke, { params: { id: course.id, userId: student.user.id } });
  expect(await listOf(student)).toEqual({ items: [], unreadCount: 0 });
  await server.admin.call(courseRoutes.remove, { params: course, query: { confirm: course.name } });
  expect(await listOf(classmate)).toEqual({ items: [], unreadCount: 0 });
});

test("the author's own notification arrives as read", async () => {
  const { course, instructor, student } = await server.admin.addClass();
  const sockets = await Promise.all([instructor, student].map((one) => one.connect(course.id)));
  await notify(server.ctx, noticeFor(course), { authorId: instructor.user.id });
  const frames = await Promise.all(sockets.map((live) => live.next('notification')));
  expect(frames.map(({ notification }) => notification.read)).toEqual([true, false]);
});

test('what is deleted takes its notifications with it', async () => {
  const room = await server.admin.addClass();
  const { course, instructor, student } = room;
  const body = { id: randomUUID(), title: 'Wrong room', body: 'Sorry', isAnnouncement: true };
  const thread = await instructor.call(boardRoutes.create, { params: course, body });
  const file = { id: await instructor.upload(course.id, 'file', 'answers.txt', Buffer.from('42')) };
  const video = await addReadyVideo(instructor, course.id, { seconds: 2 });
  const item = await addItem(room);
  const quiz = await instructor.call(quizRoutes.release, { params: await publishedQuiz(room) });
  for (const params of (await instructor.call(gradeRoutes.items, { params: course })).items)
    await instructor.call(gradeRoutes.updateItem, { params, body: { posted: true } });
  const left = [(await listOf(student)).unreadCount];
  for (const [route, params] of [
    [boardRoutes.remove, thread],
    [fileRoutes.remove, file],
    [videoRoutes.remove, video],
    [gradeRoutes.removeItem, item],
    [quizRoutes.remove, quiz],
  ] as const) {
    await instructor.call(route, { params });
    left.push((await listOf(student)).unreadCount);
  }
  expect(left).toEqual([7, 6, 5, 4, 3, 0]);
});
