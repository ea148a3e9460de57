import { courseRoutes } from '@vlm/contract/courses';
import { gradeRoutes } from '@vlm/contract/grades';
import { notificationRoutes } from '@vlm/contract/notifications';
import { quizRoutes } from '@vlm/contract/quizzes';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addItem, multi, publishedQuiz, single, takeQuiz } from './support/quizzes';
import { type TestServer, testServer } from './support/server';

let server: TestServer;
let room, course, instructor, student, classmate;
beforeAll(async () => void (server = await testServer()));
beforeEach(
  async () => void ({ course, instructor, student, classmate } = room = await server.admin.addClass()),
);
afterAll(() => server.close());

const enter = (item, points, who = student) =>
  instructor.send(gradeRoutes.enter, { params: { id: item.id, userId: who.user.id }, body: { points } });
const change = (item, body) => instructor.send(gradeRoutes.updateItem, { params: item, body });
const post = (item) => change(item, { posted: true });
const mine = (who = student, query = {}) => who.call(gradeRoutes.mine, { params: course, query });
const items = async () => (await instructor.call(gradeRoutes.items, { params: course })).items;
const blanks = async (item) => (await instructor.call(gradeRoutes.item, { params: item })).blanks;
const roster = (query = {}) => instructor.call(gradeRoutes.roster, { params: course, query });

test('a grade shows, and counts, only while it is posted; posting notifies once', async () => {
  const item = await addItem(room);
  await enter(item, 17.5);
  expect(await mine()).toEqual({ items: [], total: null });
  expect((await student.call(notificationRoutes.list)).items).toEqual([]);
  expect(await items()).toMatchObject([{ postable: true }]);
  expect(await blanks(item)).toBe(1);

  await post(item);
  await post(item);
  expect(await mine()).toEqual({ items: [{ ...item, posted: true, points: 17.5 }], total: 87.5 });
  expect(await mine(classmate)).toMatchObject({ items: [{ points: null }], total: 0 });
  expect((await student.call(notificationRoutes.list)).items).toMatchObject([
    { type: 'grade', targetId: item.id },
  ]);

  await change(item, { posted: false });
  expect(await mine()).toEqual({ items: [], total: null });
});

test('the total covers every page, and an exact half rounds up', async () => {
  for (const [points, maxPoints] of [
    [0.1, 30],
    ['22,9', 50],
  ]) {
    const item = await addItem(room, 'Part', maxPoints);
    await enter(item, points);
    await post(item);
  }
  await enter(await addItem(room, 'Not posted'), 20);
  const first = await mine(student, { limit: 1 });
  const second = await mine(student, { limit: 1, cursor: first.nextCursor });
  expect([first.total, second.total, second.nextCursor]).toEqual([28.8, 28.8, undefined]);
  expect((await roster()).items.map((row) => row.total)).toEqual([0, 28.8]);
});

test('a score stays between 0 and the maximum, from either side', async () => {
  const item = await addItem(room);
  await enter(item, 20);
  expect((await enter(item, 20.5)).body.message).toBe('Score can be at most 20.');
  expect((await enter(item, -1)).body.message).toBe('Score cannot be negative.');
  expect((await enter(item, 5, instructor)).status).toBe(404);
  const refusal = async () => (await change(item, { maxPoints: 10 })).body.message;
  expect(await refusal()).toMatch(/^Sam Lindqvist has a score of 20.*Lower that score first/);
  await server.admin.call(courseRoutes.revoke, { params: { id: course.id, userId: student.user.id } });
  expect(await refusal()).toContain('no longer a student');
  await server.admin.enrol(course.id, student);
  expect((await roster({ q: 'sam' })).items[0].scores).toEqual({ [item.id]: 20 });

  expect((await enter(item, null)).body.points).toBeNull();
  expect((await change(item, { maxPoints: 10, title: 'Lab 1' })).body).toMatchObject({
    maxPoints: 10,
    title: 'Lab 1',
  });
  await instructor.call(gradeRoutes.removeItem, { params: item });
  expect(await items()).toEqual([]);
});

test("a quiz's item holds the best attempt, can be overridden, and is posted only after release", async () => {
  const quiz = await publishedQuiz(room, { maxAttempts: 3, questions: [single, multi] });
  for (const values of [[single.correct], [[], multi.correct], []]) await takeQuiz(student, quiz, values);
  const [item] = await items();
  expect(item).toMatchObject({ maxPoints: 5, postable: false });
  expect(await blanks(item)).toBe(1);
  expect((await post(item)).body.code).toBe('quiz_not_released');
  expect((await change(item, { maxPoints: 50 })).body.code).toBe('quiz_item');
  expect((await instructor.send(gradeRoutes.removeItem, { params: item })).body.code).toBe('quiz_item');

  await instructor.call(quizRoutes.release, { params: quiz });
  expect(await mine()).toEqual({ items: [], total: null });
  await post(item);
  expect(await mine()).toMatchObject({ items: [{ quizId: quiz.id, points: 3 }], total: 60 });
  await enter(item, 0);
  expect((await mine()).total).toBe(0);
  expect((await enter(item, null)).body.points).toBe(3);
});

test('the roster has the active students by name, in pages, and can be searched', async () => {
  const [accented, revoked] = [
    await server.admin.addPerson('student', 'Émile Roux'),
    await server.admin.addPerson('student'),
  ];
  for (const person of [accented, revoked]) await server.admin.enrol(course.id, person);
  await server.admin.call(courseRoutes.revoke, { params: { id: course.id, userId: revoked.user.id } });
  const names = (page) => page.items.map((row) => row.displayName);

  const first = await roster({ limit: 2 });
  expect(names(first)).toEqual(['Chen Yue', 'Émile Roux']);
  expect(names(await roster({ cursor: first.nextCursor }))).toEqual(['Sam Lindqvist']);
  expect(names(await roster({ q: 'roux EMI' }))).toEqual(['Émile Roux']);
  expect(names(await roster({ q: student.user.email }))).toEqual(['Sam Lindqvist']);
  expect(names(await roster({ q: '%' }))).toEqual([]);
});
