import { gradeRoutes } from '@vlm/contract/grades';
import { notificationRoutes } from '@vlm/contract/notifications';
import { attemptRoutes, quizRoutes } from '@vlm/contract/quizzes';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { transact } from '../src/context';
import { eraseUser } from '../src/features/quizzes/service';
import {
  answerQuiz,
  draftQuiz,
  multi,
  publishedQuiz,
  quizBody,
  short,
  single,
  takeQuiz,
} from './support/quizzes';
import { type TestServer, testServer } from './support/server';

let server: TestServer;
let room, course, instructor, student, classmate;
beforeAll(async () => void (server = await testServer()));
beforeEach(
  async () => void ({ course, instructor, student, classmate } = room = await server.admin.addClass()),
);
afterAll(() => server.close());

const refusal = async (client, route, params, body?) => {
  const reply = await client.send(route, { params, body });
  return [reply.status, reply.body.code];
};
const only = (question) => ({ questions: [question] });

test.for([
  [{ closesAt: '2001-01-01T00:00:00Z' }, 'The quiz must close after it opens.'],
  [{ opensAt: '0000-01-01T00:00:00+14:00' }, 'Enter a year from 1970 to 2999.'],
  [{ opensAt: 'tomorrow' }, 'Enter a valid date and time.'],
  [{ title: ' ' }, 'Title is required.'],
  [{ timeLimitMin: 0 }, 'Time limit must be a whole number from 1 to 10,080.'],
  [{ maxAttempts: 1.5 }, 'Attempts must be a whole number from 1 to 100.'],
  [{ questions: [] }, 'A quiz needs at least one question.'],
  [{ questions: [single, { ...multi, correct: [] }] }, 'Question 2 has no correct option.'],
  [
    only({ ...single, correct: ['Ribosomes'] }),
    'Question 1 has a correct answer that is not one of its options.',
  ],
  [only({ ...multi, type: 'single' }), 'Question 1 is single choice, so only one option can be correct.'],
  [only({ ...single, options: ['Chloroplasts'] }), 'Question 1 needs at least two options.'],
  [only({ ...single, options: ['Chloroplasts', 'Chloroplasts '] }), 'Question 1 has the same option twice.'],
  [only({ ...short, options: ['Yes'] }), 'Question 1 is a short answer, so has no options.'],
  [only({ ...single, points: 0 }), 'Points must be more than 0.'],
  [only({ ...single, points: 'many' }), 'Points must be a number, such as 7 or 7.5.'],
  [
    { questions: [single, { ...multi, points: 99_999 }] },
    'A quiz can be worth at most 100000 points in all.',
  ],
] as const)('an impossible quiz is refused, new or edited: %j', async ([fields, message]) => {
  const created = await instructor.send(quizRoutes.create, {
    params: course,
    body: { ...quizBody(), ...fields },
  });
  const edited = await instructor.send(quizRoutes.update, { params: await draftQuiz(room), body: fields });
  for (const { status, body } of [created, edited]) expect([status, body.message]).toEqual([400, message]);
});

test('a draft is hidden until it is published, which notifies each student once', async () => {
  const quiz = await draftQuiz(room);
  expect(quiz).toMatchObject({ state: 'draft', maxPoints: 10, questions: [single, multi, short] });
  expect((await student.call(quizRoutes.list, { params: course })).items).toEqual([]);
  expect(await refusal(student, attemptRoutes.start, quiz)).toEqual([404, 'not_found']);
  expect(await refusal(instructor, quizRoutes.release, quiz)).toEqual([409, 'quiz_draft']);

  await Promise.all([1, 2, 3].map(() => instructor.call(quizRoutes.publish, { params: quiz })));
  expect((await student.call(quizRoutes.list, { params: course })).items).toMatchObject([
    { state: 'published' },
  ]);
  expect((await student.call(notificationRoutes.list)).items).toMatchObject([
    { type: 'quiz', targetId: quiz.id },
  ]);
  expect((await instructor.call(notificationRoutes.list)).items).toEqual([]);
  expect((await instructor.call(gradeRoutes.items, { params: course })).items).toMatchObject([
    { quizId: quiz.id, title: quiz.title, maxPoints: 10, posted: false, postable: false },
  ]);
});

test('the list is paged, the latest due first', async () => {
  for (const year of [2091, 2093, 2092])
    await publishedQuiz(room, { title: String(year), closesAt: `${year}-01-01T00:00:00+02:00` });
  const first = await student.call(quizRoutes.list, { params: course, query: { limit: 2 } });
  const second = await student.call(quizRoutes.list, { params: course, query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map((quiz) => quiz.title)).toEqual(['2093', '2092', '2091']);
  expect(first.items[0].closesAt).toBe('2092-12-31T22:00:00.000Z');
});

test('questions can change until the first attempt, and the other fields after it', async () => {
  const quiz = await publishedQuiz(room);
  const questions = [
    { ...single, points: 0.1 },
    { ...multi, points: 0.2 },
  ];
  await instructor.call(quizRoutes.update, { params: quiz, body: { questions } });
  const attempt = await answerQuiz(student, quiz, [['Nucleus']]);
  expect(attempt.maxPoints).toBe(0.3);

  expect(await refusal(instructor, quizRoutes.update, quiz, only(single))).toEqual([409, 'questions_frozen']);
  expect(await refusal(instructor, quizRoutes.remove, quiz)).toEqual([409, 'quiz_started']);
  await instructor.call(quizRoutes.update, { params: quiz, body: { title: 'Leaves', questions } });
  expect(await student.call(attemptRoutes.get, { params: attempt })).toMatchObject({
    quizTitle: 'Leaves',
    answers: { [attempt.questions[0].id]: ['Nucleus'] },
  });
  expect((await instructor.call(gradeRoutes.items, { params: course })).items).toMatchObject([
    { title: 'Leaves', maxPoints: 0.3 },
  ]);
});

test('deleting a quiz removes its grade item', async () => {
  await instructor.call(quizRoutes.remove, { params: await publishedQuiz(room) });
  expect((await instructor.call(gradeRoutes.items, { params: course })).items).toEqual([]);
});

test('closing submits the running attempts; a closed quiz reopens, and a released one does not', async () => {
  const quiz = await publishedQuiz(room, only(single));
  const first = await answerQuiz(student, quiz, [single.correct]);
  expect(await instructor.call(quizRoutes.close, { params: quiz })).toMatchObject({
    state: 'closed',
    counts: { inProgress: 0, graded: 1 },
  });
  expect(await refusal(classmate, attemptRoutes.start, quiz)).toEqual([409, 'quiz_closed']);

  await instructor.call(quizRoutes.publish, { params: quiz });
  const second = await answerQuiz(classmate, quiz, [['Nucleus']]);
  await instructor.call(quizRoutes.release, { params: quiz });
  const late = { id: second.id, questionId: second.questions[0].id };
  expect(await refusal(classmate, attemptRoutes.save, late, { value: single.correct, revision: 9 })).toEqual([
    409,
    'attempt_over',
  ]);
  expect(await student.call(attemptRoutes.get, { params: first })).toMatchObject({
    state: 'graded',
    score: 2,
  });
  expect(await classmate.call(attemptRoutes.get, { params: second })).toMatchObject({
    score: 0,
    questions: [single],
  });
  expect(await refusal(instructor, quizRoutes.publish, quiz)).toEqual([409, 'quiz_released']);
  expect((await instructor.call(quizRoutes.close, { params: quiz })).state).toBe('released');
});

test('a short answer waits for its mark, and a blank one does not', async () => {
  const quiz = await publishedQuiz(room);
  const attempt = await answerQuiz(student, quiz, [
    single.correct,
    ['Oxygen', 'ATP'],
    ['Because of chlorophyll'],
  ]);
  const blank = await takeQuiz(classmate, quiz, [single.correct, ['ATP'], [' \n']]);
  const at = (position, { id } = attempt) => ({ id, questionId: attempt.questions[position].id });
  const waiting = async (state?) =>
    (await instructor.call(attemptRoutes.shortAnswers, { params: quiz, query: { state } })).items;

  expect(await waiting()).toEqual([]);
  expect(await refusal(instructor, attemptRoutes.mark, at(2), { points: 1 })).toEqual([
    409,
    'attempt_running',
  ]);
  await student.call(attemptRoutes.submit, { params: attempt });
  expect(await waiting()).toMatchObject([
    { attemptId: attempt.id, text: 'Because of chlorophyll', points: null },
  ]);
  expect((await instructor.call(attemptRoutes.list, { params: quiz })).items).toMatchObject([
    { id: blank.id, state: 'graded', score: 2 },
    { id: attempt.id, state: 'submitted', score: null },
  ]);

  expect(await refusal(instructor, attemptRoutes.mark, at(2), { points: 5.5 })).toEqual([400, 'invalid']);
  expect(await refusal(instructor, attemptRoutes.mark, at(0), { points: 1 })).toEqual([400, 'invalid']);
  expect(await refusal(instructor, attemptRoutes.mark, at(2, blank), { points: 1 })).toEqual([
    409,
    'answer_blank',
  ]);
  for (const [points, score] of [
    [4, 9],
    ['2,5', 7.5],
  ])
    expect(await instructor.call(attemptRoutes.mark, { params: at(2), body: { points } })).toMatchObject({
      state: 'graded',
      score,
    });
  expect(await waiting()).toEqual([]);
  expect(await waiting('marked')).toMatchObject([{ points: 2.5 }]);
});

test('marks given at the same moment all count', async () => {
  const quiz = await publishedQuiz(room, { questions: Array(8).fill(short) });
  const attempt = await takeQuiz(student, quiz, Array(8).fill(['Pigment']));
  await Promise.all(
    attempt.questions.map(({ id }) =>
      instructor.call(attemptRoutes.mark, {
        params: { id: attempt.id, questionId: id },
        body: { points: 0.1 },
      }),
    ),
  );
  expect((await instructor.call(attemptRoutes.get, { params: attempt })).score).toBe(0.8);
});

test("erasing a user removes their attempts and answers, and nobody else's", async () => {
  const quiz = await publishedQuiz(room);
  const erased = await takeQuiz(student, quiz, [single.correct]);
  const kept = await takeQuiz(classmate, quiz, [single.correct]);
  await transact(server.ctx, (tx) => eraseUser(tx, student.user.id));
  expect((await instructor.call(attemptRoutes.list, { params: quiz })).items).toMatchObject([
    { id: kept.id },
  ]);
  expect(
    await server.ctx.db.selectFrom('answers').selectAll().where('attemptId', '=', erased.id).execute(),
  ).toEqual([]);
});

test('questions that change once their only attempt is erased are served as changed', async () => {
  const quiz = await publishedQuiz(room, only(single));
  await takeQuiz(student, quiz, [single.correct]);
  await transact(server.ctx, (tx) => eraseUser(tx, student.user.id));
  await instructor.call(quizRoutes.update, { params: quiz, body: only(multi) });
  const attempt = await takeQuiz(classmate, quiz, [multi.correct]);
  expect(await instructor.call(attemptRoutes.get, { params: attempt })).toMatchObject({
    questions: [multi],
    score: 3,
  });
});
