import { attemptRoutes, quizRoutes } from '@vlm/contract/quizzes';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { HOUR, iso, MINUTE } from '../src/adapters/clock';
import { transact } from '../src/context';
import { findAttempt } from '../src/features/quizzes/attempt-queries';
import { endBatch } from '../src/features/quizzes/ending';
import { answerQuiz, publishedQuiz, single, takeQuiz } from './support/quizzes';
import { type TestServer, testServer } from './support/server';

let server: TestServer;
let room, instructor, student, classmate;
let time = Date.now();

// A clock that stands still, so that a test can stop a millisecond short of a deadline.
beforeAll(async () => void (server = await testServer({ parts: { clock: { now: () => time } } })));
beforeEach(async () => void ({ instructor, student, classmate } = room = await server.admin.addClass()));
afterAll(() => server.close());

const publish = (fields?) => publishedQuiz(room, fields, time);
const start = (quiz, who = student) => who.send(attemptRoutes.start, { params: quiz });
const read = (attempt, who = student) => who.call(attemptRoutes.get, { params: attempt });
const save = (attempt, position, value, revision = 1) =>
  student.send(attemptRoutes.save, {
    params: { id: attempt.id, questionId: attempt.questions[position].id },
    body: { value, revision },
  });
const stored = ({ id }) =>
  server.ctx.db.selectFrom('attempts').selectAll().where('id', '=', id).executeTakeFirst();

test('a quiz starts only between its opening and closing, which also ends the attempt', async () => {
  const closesAt = iso(time + 2 * HOUR);
  const quiz = await publish({ opensAt: iso(time + HOUR), closesAt, timeLimitMin: 90 });
  time += HOUR - 1;
  expect((await start(quiz)).body.code).toBe('quiz_not_open');
  time += 1;
  expect((await start(quiz)).body).toMatchObject({
    state: 'inProgress',
    deadline: closesAt,
    serverTime: iso(time),
  });
  expect((await start(quiz, instructor)).status).toBe(403);
  time += HOUR;
  expect((await start(quiz, classmate)).body.code).toBe('quiz_closed');
  expect(await student.call(quizRoutes.get, { params: quiz })).toMatchObject({
    state: 'closed',
    myAttempts: [{ state: 'submitted', submittedAt: closesAt }],
  });
});

test('twenty simultaneous starts make one attempt, each time, until none is left', async () => {
  const quiz = await publish({ maxAttempts: 2 });
  const rush = () => Promise.all(Array.from({ length: 20 }, () => start(quiz)));
  for (const number of [1, 2]) {
    const replies = await rush();
    expect(replies.map(({ body }) => [body.id, body.number])).toEqual(
      Array(20).fill([replies[0].body.id, number]),
    );
    await student.call(attemptRoutes.submit, { params: replies[0].body });
  }
  expect((await rush()).map(({ status, body }) => [status, body.code])).toEqual(
    Array(20).fill([409, 'no_attempts_left']),
  );
  expect((await instructor.call(attemptRoutes.list, { params: quiz })).items).toHaveLength(2);
});

test('the highest revision wins, in whatever order saves arrive, and a start resumes from it', async () => {
  const quiz = await publish();
  const { body: attempt } = await start(quiz);
  const revisions = [3, 17, 1, 20, 8, 19, 2, 11].map((step) => time + step);
  await Promise.all(revisions.map((revision) => save(attempt, 2, [`draft ${revision}`], revision)));
  const newest = { value: [`draft ${time + 20}`], revision: time + 20 };
  expect((await save(attempt, 2, ['stale'], 5)).body).toEqual(newest);
  const { id } = attempt.questions[2];
  expect((await start(quiz)).body).toMatchObject({
    id: attempt.id,
    answers: { [id]: newest.value },
    revisions: { [id]: newest.revision },
  });
});

test('an answer that does not fit its question is refused, and the saved one stays', async () => {
  const attempt = await answerQuiz(student, await publish(), [['Nucleus']]);
  for (const [position, value] of [
    [0, ['Nucleus', 'Chloroplasts']],
    [0, ['Ribosomes']],
    [2, ['one', 'two']],
    [2, ['x'.repeat(10_001)]],
    [2, ['\0']],
  ])
    expect((await save(attempt, position, value, 2)).status).toBe(400);
  expect(Object.values((await read(attempt)).answers)).toEqual([['Nucleus']]);
  expect((await classmate.send(attemptRoutes.get, { params: attempt })).status).toBe(404);
});

test('answers are taken up to the deadline, and the server then submits with no client present', async () => {
  const quiz = await publish({ timeLimitMin: 1 });
  const { body: attempt } = await start(quiz);
  time += MINUTE - 1;
  expect((await save(attempt, 0, single.correct)).status).toBe(200);
  time += 1;
  expect((await save(attempt, 0, ['Nucleus'], 2)).body.code).toBe('attempt_over');
  expect((await start(quiz)).body.code).toBe('no_attempts_left');
  await expect
    .poll(() => stored(attempt))
    .toMatchObject({ state: 'graded', submittedAt: time, scoreMilli: 2000 });
});

test('a deadline that passes while the server is down is met when it is back', async () => {
  const attempt = await answerQuiz(student, await publish(), [single.correct]);
  const restarted = server.restart();
  time += HOUR;
  await restarted;
  await expect
    .poll(() => stored(attempt))
    .toMatchObject({ state: 'graded', submittedAt: Date.parse(attempt.deadline), scoreMilli: 2000 });
  expect((await save(attempt, 0, ['Nucleus'], 2)).status).toBe(409);
});

test('a new time limit moves the running deadlines, and revives no attempt that ran out', async () => {
  const quiz = await publish();
  const { body: early } = await start(quiz);
  time += 5 * MINUTE;
  const { body: late } = await start(quiz, classmate);
  time += 5 * MINUTE;
  await instructor.call(quizRoutes.update, { params: quiz, body: { timeLimitMin: 30 } });
  expect(await read(early)).toMatchObject({ state: 'submitted', deadline: early.deadline });
  expect(await read(late, classmate)).toMatchObject({
    state: 'inProgress',
    deadline: iso(time + 25 * MINUTE),
  });
});

test('submitting again changes nothing', async () => {
  const first = await takeQuiz(student, await publish(), [single.correct]);
  time += MINUTE;
  expect(await student.call(attemptRoutes.submit, { params: first })).toEqual({
    ...first,
    serverTime: iso(time),
  });
});

function runOutOfTime() {
  time += HOUR;
  server.advance(0);
}

test.for([
  ['a submission', (attempt) => student.call(attemptRoutes.submit, { params: attempt })],
  ['a release', ({ quizId }) => instructor.call(quizRoutes.release, { params: { id: quizId } })],
  ['the deadline', runOutOfTime],
] as const)('when saves race with %s, exactly the acknowledged ones count', async ([, end]) => {
  const quiz = await publish({ questions: Array(30).fill({ ...single, points: 1 }) });
  const { body: attempt } = await start(quiz);
  const saves = attempt.questions.map((_, position) => save(attempt, position, single.correct));
  await Promise.race(saves);
  await end(attempt);
  const statuses = (await Promise.all(saves)).map((reply) => reply.status);
  const taken = statuses.filter((status) => status === 200).length;
  expect(statuses.filter((status) => status === 409)).toHaveLength(30 - taken);
  await expect.poll(async () => (await read(attempt, instructor)).score).toBe(taken);
  expect(Object.keys((await read(attempt)).answers)).toHaveLength(taken);
});

test('no attempt outlives a release that its start raced with', async () => {
  for (let round = 0; round < 8; round++) {
    const quiz = await publish();
    const release = () => instructor.call(quizRoutes.release, { params: quiz });
    const [first, , second] = await Promise.all([start(quiz), release(), start(quiz, classmate)]);
    const graded = [first, second].filter((reply) => reply.status === 200).length;
    expect((await instructor.call(quizRoutes.get, { params: quiz })).counts).toEqual({
      inProgress: 0,
      submitted: 0,
      graded,
    });
  }
});

// SQLite runs one transaction at a time, so only PostgreSQL can be caught in between.
test.runIf(process.env.TEST_DATABASE_URL)(
  'a save waits for a submission that is scored but not yet committed',
  async () => {
    const { body: attempt } = await start(await publish());
    const { quiz } = await findAttempt(server.ctx.db, attempt.id);
    const blocked = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`;
    let saving;
    await transact(server.ctx, async (tx) => {
      await endBatch(tx, quiz, { id: attempt.id });
      saving = save(attempt, 0, single.correct);
      await expect.poll(async () => (await blocked.execute(server.ctx.db)).rows).not.toEqual([]);
    });
    expect((await saving).body.code).toBe('attempt_over');
    expect(await read(attempt, instructor)).toMatchObject({ score: 0, revisions: {} });
  },
);
