import { gradeRoutes } from '@vlm/contract/grades';
import { attemptRoutes, quizRoutes } from '@vlm/contract/quizzes';
import type { Route } from '@vlm/contract/route';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addItem, multi, publishedQuiz, short, single } from './support/quizzes';
import { type TestServer, testServer } from './support/server';

let server: TestServer;
let readable: Route[];
const time = Date.now();

beforeAll(async () => {
  server = await testServer({ parts: { clock: { now: () => time } } });
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  readable = Object.keys(paths)
    .filter((path) => paths[path].get)
    .map((path) => ({ method: 'GET', path: path.replace(/\{(\w+)\}/g, ':$1'), summary: '' }));
});
afterAll(() => server.close());

const given = [['Chloroplasts'], ['ATP', 'Oxygen'], ['They absorb red light']];

/**
 * Plays one student's way through a quiz, and records all that reaches them at each stage: the reply of every GET route
 * of the server for every id that they could know, the replies to their writes, and their socket's frames.
 */
async function record(questions, { mark, entered }) {
  const room = await server.admin.addClass();
  const { course, instructor, student } = room;
  const socket = await student.connect(course.id);
  const posted = await addItem(room);
  await instructor.call(gradeRoutes.updateItem, { params: posted, body: { posted: true } });
  const quiz = await publishedQuiz(room, { questions }, time);
  const { items } = await instructor.call(gradeRoutes.items, { params: course });
  const item = items.find((item) => item.quizId);
  const ids = [course.id, quiz.id, item.id, quiz.questions[0].id];

  let heard: string[] = [];
  async function send(route, params, body?) {
    const place = heard.length++;
    const { status, text, body: reply } = await student.send(route, { params, body });
    heard[place] = `${route.method} ${route.path} ${status} ${text}`;
    return reply;
  }
  async function stage() {
    for (const id of ids) {
      const params = new Proxy({}, { get: () => id });
      await Promise.all(readable.map((route) => send(route, params)));
    }
    // A join is answered after the events before it have been delivered.
    socket.send({ type: 'join', courseId: course.id });
    await socket.next('joined');
    const frames = socket.frames
      .filter((frame) => frame.type !== 'joined')
      .map((frame) => JSON.stringify(frame));
    const all = [...heard, ...frames].map((line) =>
      line.replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|-[\da-f]{8}@/g, 'ID'),
    );
    heard = [];
    return all;
  }

  const unstarted = await stage();
  const attempt = await send(attemptRoutes.start, quiz);
  ids.push(attempt.id);
  const answer = (at) => ({ id: attempt.id, questionId: attempt.questions[at].id });
  for (const [at, value] of given.entries()) {
    for (const [revision, tried] of [['Nucleus'], ['ATP'], ['ATP', 'Starch'], value].entries())
      await send(attemptRoutes.save, answer(at), { value: tried, revision });
  }
  const running = await stage();

  await send(attemptRoutes.submit, attempt);
  await send(attemptRoutes.start, quiz);
  await send(attemptRoutes.save, answer(0), { value: ['Nucleus'], revision: 9 });
  await send(attemptRoutes.mark, answer(2), { points: 5 });
  if (mark) await instructor.call(attemptRoutes.mark, { params: answer(2), body: { points: mark } });
  const submitted = await stage();

  const cell = { id: item.id, userId: student.user.id };
  if (entered) await instructor.call(gradeRoutes.enter, { params: cell, body: { points: entered } });
  expect(
    (await instructor.send(gradeRoutes.updateItem, { params: item, body: { posted: true } })).status,
  ).toBe(409);
  await instructor.call(quizRoutes.close, { params: quiz });
  for (const route of [quizRoutes.release, quizRoutes.close, quizRoutes.publish]) await send(route, quiz);
  await send(quizRoutes.update, quiz, {});
  await send(gradeRoutes.updateItem, item, {});
  await send(gradeRoutes.enter, cell, { points: null });
  const closed = await stage();

  await instructor.call(quizRoutes.release, { params: quiz });
  return { unstarted, secret: [...unstarted, ...running, ...submitted, ...closed], released: await stage() };
}

/** Lists are ordered by id where their times tie, and ids are random. */
const inAnyOrder = (line = '') =>
  line
    .split(/[{}[\],]/)
    .sort()
    .join();

const differences = (one: string[], other: string[]) =>
  Array.from({ length: Math.max(one.length, other.length) }, (_, at) => [one[at], other[at]]).filter(
    ([left, right]) => inAnyOrder(left) !== inAnyOrder(right),
  );

test('before release, nothing that a student can get depends on the key, the marks or the score', async () => {
  const right = await record([single, multi, short], { mark: 4.125, entered: 9.875 });
  const wrong = await record(
    [
      { ...single, correct: ['Nucleus'] },
      { ...multi, correct: ['Starch'] },
      { ...short, correct: [] },
    ],
    { mark: undefined, entered: undefined },
  );
  expect(differences(right.secret, wrong.secret)).toEqual([]);

  const leaks = (lines, pattern) => lines.filter((line) => pattern.test(line));
  expect(leaks(right.unstarted, /take place|light reactions|leaves green|Chloroplasts|Oxygen/)).toEqual([]);
  const results = /"correct"|"marks"|"graded"|"score":\d|reflects green|[49]\.125|9\.875/;
  expect(leaks(right.secret, results)).toEqual([]);

  // The same sweep does find them once they may be known.
  expect(leaks(right.released, /reflects green.*4\.125/)).toHaveLength(1);
  expect(differences(right.released, wrong.released)).not.toEqual([]);
});

test('a student who never started gets no questions, even after release', async () => {
  const room = await server.admin.addClass();
  const quiz = await publishedQuiz(room);
  await room.instructor.call(quizRoutes.release, { params: quiz });
  expect(await room.student.call(quizRoutes.get, { params: quiz })).not.toHaveProperty('questions');
  expect((await room.student.send(attemptRoutes.start, { params: quiz })).status).toBe(409);
});
