import { accountRoutes } from '@vlm/contract/account';
import { courseRoutes } from '@vlm/contract/courses';
import { gradeRoutes } from '@vlm/contract/grades';
import { memberRoutes } from '@vlm/contract/members';
import { attemptRoutes } from '@vlm/contract/quizzes';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sortNameOf } from '../src/db/names';
import { addUsers } from '../src/features/auth/service';
import type { Client } from './support/client';
import { addItem, publishedQuiz, short, single, takeQuiz } from './support/quizzes';
import { type TestServer, testServer } from './support/server';

// These lists and counts are read from copies and indexes, which must follow every change.

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

async function everyPage(client: Client, route, params, query) {
  const items = [];
  let cursor;
  do {
    const page = await client.call(route, { params, query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

test('a new name moves a student in every list of the class, and is what search finds', async () => {
  const room = await server.admin.addClass();
  const { course, instructor, student, classmate } = room;
  const quiz = await publishedQuiz(room, { questions: [short, short] });
  for (const who of [student, classmate]) await takeQuiz(who, quiz, [['Light'], ['Water']]);
  const names = async (route, params, query = {}) =>
    (await everyPage(server.admin, route, params, { ...query, limit: 1 })).map((row) => row.displayName);

  await student.call(accountRoutes.rename, { body: { displayName: "Åsa O'Brien" } });
  const order = ["Åsa O'Brien", 'Chen Yue'];
  expect(await names(gradeRoutes.roster, course)).toEqual(order);
  expect(await names(attemptRoutes.list, quiz)).toEqual(order);
  expect(await names(attemptRoutes.shortAnswers, quiz)).toEqual([...order, ...order]);
  expect(await names(memberRoutes.list, {}, { courseId: course.id, enrolled: true })).toEqual([
    ...order,
    instructor.user.displayName,
  ]);
  expect(await names(gradeRoutes.roster, course, { q: 'o’brien, asa' })).toEqual([order[0]]);
  expect(await names(gradeRoutes.roster, course, { q: 'lindqvist' })).toEqual([]);
});

test('search finds what a look at every user finds, for words short and long, rare and common', async () => {
  const given = ['Maria', 'Łukasz', '陈悦', 'Jo "JJ"', 'Student 7'];
  const people = Array.from({ length: 700 }, (_, at) => ({
    displayName: `${given[at % 5]} ${(at * 7919).toString(36)}`,
    email: `p_${at}@school.example`,
    role: 'student' as const,
  }));
  await addUsers(server.ctx, server.admin.user.institutionId, people);
  const everyone = await everyPage(server.admin, memberRoutes.list, {}, { limit: 200 });
  const word = fc
    .tuple(fc.constantFrom(...people.flatMap((one) => [one.displayName, one.email])), fc.nat(6), fc.nat(7))
    .map(([text, from, length]) => text.slice(from, from + length + 1));
  const examples = ['school', 'lukasz', '陈悦', '"jj"', 'a OR b', 'p_1*', '-', 'student 7'].map((q) => [[q]]);
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 2 }), async (words) => {
      const q = words.join(' ');
      const has = ({ displayName, email }, part) =>
        sortNameOf(displayName).includes(sortNameOf(part) || part) || email.includes(part.toLowerCase());
      expect(await everyPage(server.admin, memberRoutes.list, {}, { q, limit: 200 })).toEqual(
        everyone.filter((one) => q.split(' ').every((part) => has(one, part))),
      );
    }),
    { seed: 1, numRuns: 40, examples },
  );
});

test('the blanks of an item are the empty cells of its column, whoever comes and goes', async () => {
  const { admin } = server;
  const room = await admin.addClass();
  const { course, instructor, student, classmate } = room;
  const quiz = await publishedQuiz(room, { maxAttempts: 3, questions: [single, short] });
  await addItem(room);
  const { items } = await instructor.call(gradeRoutes.items, { params: course });
  const [quizItem, plain] = [items.find((item) => item.quizId), items.find((item) => !item.quizId)];
  const enter = (item, who, points) =>
    instructor.call(gradeRoutes.enter, { params: { id: item.id, userId: who.user.id }, body: { points } });
  let waiting;
  const steps = [
    [() => enter(plain, student, 20), 2, 1],
    [async () => (waiting = await takeQuiz(classmate, quiz, [[], ['Light']])), 2, 1],
    [() => takeQuiz(student, quiz, []), 1, 1],
    [() => takeQuiz(student, quiz, [single.correct]), 1, 1],
    [() => enter(quizItem, student, 1), 1, 1],
    [() => enter(quizItem, classmate, 1), 0, 1],
    [() => enter(quizItem, classmate, null), 1, 1],
    [() => admin.call(courseRoutes.revoke, { params: { id: course.id, userId: student.user.id } }), 1, 1],
    [() => admin.enrol(course.id, student, 'instructor'), 1, 1],
    [() => admin.enrol(course.id, student), 1, 1],
    [() => admin.call(memberRoutes.remove, { params: student.user }), 1, 1],
    [
      () =>
        instructor.call(attemptRoutes.mark, {
          params: { id: waiting.id, questionId: waiting.questions[1].id },
          body: { points: 1 },
        }),
      0,
      1,
    ],
  ] as const;
  for (const [step, ...expected] of steps) {
    await step();
    const details = await Promise.all(
      [quizItem, plain].map((params) => instructor.call(gradeRoutes.item, { params })),
    );
    expect(
      details.map(({ blanks }) => blanks),
      String(step),
    ).toEqual(expected);
  }
  // The deleted student's 20 points are gone, and hold the maximum up no longer.
  await instructor.call(gradeRoutes.updateItem, { params: plain, body: { maxPoints: 5 } });
});
