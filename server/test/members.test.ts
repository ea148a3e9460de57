import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@vlm/contract/account';
import { authRoutes } from '@vlm/contract/auth';
import { chatRoutes } from '@vlm/contract/chat';
import { courseRoutes } from '@vlm/contract/courses';
import { memberRoutes } from '@vlm/contract/members';
import { noteRoutes } from '@vlm/contract/notes';
import { attemptRoutes, quizRoutes } from '@vlm/contract/quizzes';
import { closeUnauthorized } from '@vlm/contract/socket';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { addInstitution, addUser } from '../src/features/auth/service';
import { resetAccess } from '../src/features/members/service';
import { Client, PASSWORD } from './support/client';
import { draftQuiz } from './support/quizzes';
import { type TestServer, testServer } from './support/server';

let server: TestServer;
let admin: Client;
beforeEach(async () => ({ admin } = server = await testServer()));
afterEach(() => server.close());

const invite = (displayName, email, role = 'student', more = {}) =>
  admin.call(memberRoutes.invite, { body: { displayName, email, role, ...more } });
const names = async (query) =>
  (await admin.call(memberRoutes.list, { query })).items.map((one) => one.displayName);
const setRole = (by, person, role) =>
  by.send(memberRoutes.update, { params: { id: person.user.id }, body: { role } });
const signIn = (email, password = PASSWORD) =>
  server.anonymous.send(authRoutes.signIn, { body: { email, password } });
const redeem = (code, password = PASSWORD) =>
  server.anonymous.send(authRoutes.redeem, { body: { code, password } });

test('search ignores case, accents and word order, takes wildcards as text, and stays in the institution', async () => {
  await invite('Émile Zola', 'e_zola@example.edu');
  await invite('Emma Bovary', 'ebovary@example.edu', 'instructor');
  const stranger = { email: 'emil@elsewhere.example', displayName: 'Emil', role: 'student' } as const;
  await addUser(server.ctx, await addInstitution(server.ctx, 'Elsewhere'), stranger);
  expect(await names({ q: 'EM' })).toEqual(['Émile Zola', 'Emma Bovary']);
  expect(await names({ q: 'zola, emile' })).toEqual(['Émile Zola']);
  expect(await names({ q: 'e_' })).toEqual(['Émile Zola']);
  expect(await names({ q: '%' })).toEqual([]);
  expect(await names({ role: 'instructor' })).toEqual(['Emma Bovary']);
});

test('enrolments are listed by course and by member, and follow grants and revocations', async () => {
  const { course, student } = await admin.addClass('Botany');
  const other = await admin.call(courseRoutes.create, {
    body: { name: 'Algebra', language: 'en', category: 'math' },
  });
  const { user, link, code, mailed } = await invite('Zed', 'zed@example.edu', 'instructor', {
    courseId: course.id,
  });
  expect({ link, mailed }).toEqual({ link: `${server.url}/app/invite?code=${code}`, mailed: false });
  await admin.call(courseRoutes.revoke, { params: { id: course.id, userId: student.user.id } });

  const { items } = await admin.call(memberRoutes.list, { query: { courseId: course.id, enrolled: true } });
  expect(items.map((one) => [one.courseRole, one.joined])).toEqual([
    ['student', true],
    ['instructor', true],
    ['instructor', false],
  ]);
  const courses = (query) => admin.call(memberRoutes.courses, { params: { id: user.id }, query });
  expect((await courses({})).items).toEqual([
    { id: other.id, name: 'Algebra', role: null },
    { id: course.id, name: 'Botany', role: 'instructor' },
  ]);
  expect((await courses({ enrolled: true })).items).toHaveLength(1);
  expect((await courses({ q: 'alg' })).items).toHaveLength(1);
});

test('a new role reaches an open socket and holds at once', async () => {
  const person = await admin.addPerson('student');
  const live = await person.connect();
  await setRole(admin, person, 'admin');
  await live.next('account');
  expect((await person.send(memberRoutes.list)).status).toBe(200);
  await setRole(admin, person, 'student');
  expect((await person.send(memberRoutes.list)).status).toBe(403);
});

test('the last admin who can sign in cannot be demoted or deleted', async () => {
  await invite('Never joined', 'pending@example.edu', 'admin');
  for (const refused of [
    await setRole(admin, admin, 'student'),
    await admin.send(memberRoutes.remove, { params: { id: admin.user.id } }),
    await admin.send(accountRoutes.remove, { body: { password: PASSWORD } }),
  ])
    expect(refused).toMatchObject({ status: 409, body: { code: 'last_admin' } });
});

test('of admins who all step down at once, one stays', async () => {
  const admins = [admin, ...(await Promise.all([1, 2, 3].map(() => admin.addPerson('admin'))))];
  const replies = await Promise.all(admins.map((one) => setRole(one, one, 'student')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409]);
});

test('a reissued code replaces the last, and using it ends the old password and sign-ins', async () => {
  const person = await admin.addPerson('student');
  const reissue = () => admin.call(memberRoutes.reissue, { params: { id: person.user.id } });
  const [first, second] = [await reissue(), await reissue()];
  expect((await signIn(person.user.email)).status).toBe(200);
  expect((await redeem(first.code)).status).toBe(400);
  expect((await redeem(second.code, 'a new password')).status).toBe(200);
  expect((await signIn(person.user.email)).status).toBe(401);
  expect((await person.send(authRoutes.me)).status).toBe(401);
});

test('the operator can let a locked-out admin back in', async () => {
  const { code } = await resetAccess(server.ctx, ' Admin@Example.edu', server.url);
  expect((await redeem(code, 'a new password')).body.user.role).toBe('admin');
  await expect(resetAccess(server.ctx, 'nobody@example.edu', server.url)).rejects.toThrow('No account has');
});

test('changing the password needs the current one, and ends the other sign-ins only', async () => {
  const person = await admin.addPerson('student');
  const elsewhere = new Client(server.url, (await signIn(person.user.email)).body);
  const live = await elsewhere.connect();
  const change = (currentPassword) =>
    person.send(accountRoutes.changePassword, { body: { currentPassword, password: 'a new password' } });
  expect((await change('a guess')).status).toBe(400);
  expect((await change(PASSWORD)).status).toBe(204);
  expect(await live.closed).toBe(closeUnauthorized);
  expect((await elsewhere.send(authRoutes.me)).status).toBe(401);
  expect((await person.send(authRoutes.me)).status).toBe(200);
  expect((await signIn(person.user.email, 'a new password')).status).toBe(200);
});

test('a deleted account loses its notes and attempts, signs its messages "Deleted user", and frees its address', async () => {
  const room = await admin.addClass();
  const { course, instructor, student, classmate } = room;
  const params = { id: course.id };
  const quiz = await draftQuiz(room);
  await instructor.call(quizRoutes.publish, { params: { id: quiz.id } });
  await student.call(attemptRoutes.start, { params: { id: quiz.id } });
  await student.call(chatRoutes.send, { params, body: { id: randomUUID(), text: 'Hello' } });
  const note = {
    courseId: course.id,
    title: 'Mine',
    body: 'Text',
    videoId: null,
    atSec: null,
    visibility: 'course',
  } as const;
  await student.call(noteRoutes.save, { params: { id: randomUUID() }, body: note });
  const { code } = await admin.call(memberRoutes.reissue, { params: { id: student.user.id } });

  expect((await student.send(accountRoutes.remove, { body: { password: 'a guess' } })).status).toBe(400);
  await student.call(accountRoutes.remove, { body: { password: PASSWORD } });

  expect((await classmate.call(chatRoutes.list, { params })).items).toMatchObject([
    { text: 'Hello', authorName: 'Deleted user' },
  ]);
  for (const table of ['notes', 'attempts'] as const)
    expect(await server.ctx.db.selectFrom(table).selectAll().execute()).toEqual([]);
  expect((await student.send(authRoutes.me)).status).toBe(401);
  expect((await signIn(student.user.email)).status).toBe(401);
  expect((await redeem(code)).status).toBe(400);
  expect(await names({})).not.toContain('Deleted user');
  expect((await invite('Again', student.user.email)).user.id).not.toBe(student.user.id);
});
