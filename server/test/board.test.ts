import { boardRoutes } from '@vlm/contract/board';
import { notificationRoutes } from '@vlm/contract/notifications';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { changeSettings, replyCall, replyTo, startThread, threadCall } from './support/discussion';
import { type TestServer, testServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const of = ({ id }) => ({ params: { id } });

async function readAll(person, route, owner, field: string) {
  const values = [];
  let cursor;
  do {
    const page = await person.call(route, { ...of(owner), query: { limit: 2, cursor } });
    values.push(...page.items.map((item) => item[field]));
    cursor = page.nextCursor;
  } while (cursor);
  return values;
}

test('pinned threads come first, then the newest; replies keep their order when a clock goes back', async () => {
  const { course, student, instructor } = await server.admin.addClass();
  const threads = [];
  for (const title of 'abcde') {
    server.advance(1000);
    threads.push(await startThread(student, course.id, { title }));
  }
  await instructor.call(boardRoutes.mark, { ...of(threads[1]), body: { pinned: true } });
  expect(await readAll(student, boardRoutes.list, course, 'title')).toEqual([...'bedca']);

  for (const body of 'vwxyz') {
    server.advance(-1000);
    await replyTo(student, threads[0].id, body);
  }
  expect(await readAll(student, boardRoutes.replies, threads[0], 'body')).toEqual([...'vwxyz']);
  expect(await student.call(boardRoutes.get, of(threads[0]))).toEqual({ ...threads[0], replyCount: 5 });
});

test('an announcement notifies once, however often it is sent or marked', async () => {
  const { course, student, instructor } = await server.admin.addClass();
  const call = threadCall(course.id, { title: 'Exam', isAnnouncement: true });
  const [exam] = await Promise.all([1, 2].map(() => instructor.call(boardRoutes.create, call)));
  const question = await startThread(student, course.id, { title: 'Good question' });
  server.advance(1000);
  for (const [thread, isAnnouncement] of [
    [exam, false],
    [exam, true],
    [question, true],
    [question, true],
  ] as const) {
    server.advance(1000);
    await instructor.call(boardRoutes.mark, { ...of(thread), body: { isAnnouncement } });
  }
  expect((await student.call(notificationRoutes.list)).items).toMatchObject([
    { type: 'announcement', targetType: 'thread', targetId: question.id, title: 'Good question' },
    { type: 'announcement', targetId: exam.id },
  ]);
  expect(await instructor.call(notificationRoutes.list)).toMatchObject({
    items: [{ read: true }, { read: true }],
    unreadCount: 0,
  });
  expect(await readAll(student, boardRoutes.announcements, course, 'title')).toEqual([
    'Good question',
    'Exam',
  ]);
});

test('with the board off, announcements are still posted, listed, opened and removed', async () => {
  const { course, student, instructor } = await server.admin.addClass();
  await changeSettings(instructor, course.id, { boardEnabled: false });
  const exam = await startThread(instructor, course.id, { isAnnouncement: true });
  expect((await student.call(boardRoutes.announcements, of(course))).items).toEqual([exam]);
  expect(await student.call(boardRoutes.get, of(exam))).toEqual(exam);
  expect((await student.send(boardRoutes.reply, replyCall(exam.id))).status).toBe(403);
  expect((await instructor.send(boardRoutes.create, threadCall(course.id))).status).toBe(403);
  await instructor.call(boardRoutes.remove, of(exam));
  expect((await student.call(boardRoutes.announcements, of(course))).items).toEqual([]);
});

test('students can be kept from posting, yet a post that was taken is still acknowledged', async () => {
  const { course, student, instructor } = await server.admin.addClass();
  expect((await student.send(boardRoutes.create, threadCall(course.id, { pinned: true }))).status).toBe(403);
  const started = threadCall(course.id);
  const thread = await student.call(boardRoutes.create, started);
  const answered = replyCall(thread.id);
  const reply = await student.call(boardRoutes.reply, answered);

  await changeSettings(instructor, course.id, { allowStudentBoardPosts: false });
  const refusal = { status: 403, body: { message: "Only instructors can post on this course's board." } };
  expect(await student.send(boardRoutes.create, threadCall(course.id))).toMatchObject(refusal);
  expect(await student.send(boardRoutes.reply, replyCall(thread.id))).toMatchObject(refusal);
  expect((await student.call(boardRoutes.create, started)).id).toBe(thread.id);
  expect(await student.call(boardRoutes.reply, answered)).toEqual(reply);
  await replyTo(instructor, thread.id, 'Closed.');
  expect(await readAll(student, boardRoutes.replies, thread, 'body')).toEqual(['I am.', 'Closed.']);
});

test('what was removed is erased, and a resend does not bring it back', async () => {
  const { course, student, instructor } = await server.admin.addClass();
  const started = threadCall(course.id, { title: 'rude title', body: 'rude body' });
  const thread = await student.call(boardRoutes.create, started);
  const answered = replyCall(thread.id, 'rude reply');
  await instructor.call(boardRoutes.removeReply, of(await student.call(boardRoutes.reply, answered)));
  expect((await student.send(boardRoutes.reply, answered)).status).toBe(404);
  expect((await student.call(boardRoutes.get, of(thread))).replyCount).toBe(0);

  await replyTo(student, thread.id, 'rude again');
  await instructor.call(boardRoutes.remove, of(thread));
  expect((await student.send(boardRoutes.create, started)).status).toBe(404);
  expect((await student.send(boardRoutes.reply, replyCall(thread.id))).status).toBe(404);
  expect((await student.call(boardRoutes.list, of(course))).items).toEqual([]);
  for (const table of ['threads', 'replies'] as const)
    expect(JSON.stringify(await server.ctx.db.selectFrom(table).selectAll().execute())).not.toContain('rude');
});

test("an id of someone else's, or from another place, neither shows nor replaces its post", async () => {
  const { course, student, classmate } = await server.admin.addClass();
  const other = await server.admin.addClass();
  const thread = await startThread(student, course.id, { body: 'original' });
  const reply = await replyTo(student, thread.id, 'original');
  const second = await startThread(student, course.id);
  for (const { status, text } of [
    await classmate.send(boardRoutes.create, threadCall(course.id, { id: thread.id })),
    await other.student.send(boardRoutes.create, threadCall(other.course.id, { id: thread.id })),
    await classmate.send(boardRoutes.reply, replyCall(thread.id, 'mine', reply.id)),
    await student.send(boardRoutes.reply, replyCall(second.id, 'mine', reply.id)),
  ]) {
    expect(status).toBe(409);
    expect(text).not.toContain('original');
  }
  expect((await student.call(boardRoutes.get, of(thread))).body).toBe('original');
  expect((await student.call(boardRoutes.replies, of(thread))).items).toEqual([reply]);
});
