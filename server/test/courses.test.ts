import { courseRoutes } from '@vlm/contract/courses';
import { memberRoutes } from '@vlm/contract/members';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY } from '../src/adapters/clock';
import { courseFolder } from '../src/adapters/storage/storage';
import { type TestServer, testServer } from './support/server';
import { storedKeys } from './support/storage';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const fields = { name: 'Algebra', language: 'en', category: 'math' } as const;
const namesFor = async (client, query = {}) =>
  (await client.call(courseRoutes.list, { query })).items.map((course) => course.name);

test('an instructor who creates a course teaches it, with every feature on', async () => {
  const instructor = await server.admin.addPerson('instructor');
  const course = await instructor.call(courseRoutes.create, { body: { ...fields, language: 'PT_br' } });
  expect(course).toMatchObject({ myRole: 'instructor', language: 'pt-BR', description: '', state: 'active' });
  expect(Object.values(course.settings)).toEqual(Array(7).fill(true));
  expect(await namesFor(instructor)).toEqual(['Algebra']);
});

test.for([
  [{ name: ' ' }, 'Name is required.'],
  [{ name: 'x'.repeat(81) }, 'Name can have at most 80 characters.'],
  [{ name: 'a\0b' }, 'Name contains a NUL character, which cannot be stored.'],
  [{ description: 'x'.repeat(2001) }, 'Description can have at most 2,000 characters.'],
  [{ language: 'English' }, 'Use a language code such as en or pt-BR.'],
  [{ category: 'cookery' }, 'Choose a category.'],
] as const)('bad input %# is refused with its reason, and stores nothing', async ([change, message]) => {
  const instructor = await server.admin.addPerson('instructor');
  const reply = await instructor.send(courseRoutes.create, { body: { ...fields, ...change } });
  expect([reply.status, reply.body]).toEqual([400, { code: 'invalid', message }]);
  expect(await namesFor(instructor)).toEqual([]);
});

test('a change touches only what it names', async () => {
  const { course, instructor } = await server.admin.addClass();
  const change = (body) => instructor.call(courseRoutes.update, { params: course, body });
  await change({ description: 'Leaves', settings: { chatEnabled: false } });
  await change({ name: '🌱'.repeat(80), settings: { filesEnabled: false } });
  expect(await change({})).toEqual({
    ...course,
    name: '🌱'.repeat(80),
    description: 'Leaves',
    settings: { ...course.settings, chatEnabled: false, filesEnabled: false },
  });
  const misspelt = await instructor.send(courseRoutes.update, {
    params: course,
    body: { settings: { chat: false } },
  });
  expect(misspelt.status).toBe(400);
});

test('courses come in pages, in the order that people sort names', async () => {
  const instructor = await server.admin.addPerson('instructor');
  const names = ['art', 'Course 2', 'Course 2', 'course 10', 'Écologie', 'Zoology'];
  for (const name of names.toReversed())
    await instructor.call(courseRoutes.create, { body: { ...fields, name } });
  const seen = [];
  for (let cursor; ;) {
    const page = await instructor.call(courseRoutes.list, { query: { limit: 2, cursor } });
    seen.push(...page.items.map((course) => course.name));
    if (!(cursor = page.nextCursor)) break;
  }
  expect(seen).toEqual(names);
  expect((await instructor.send(courseRoutes.list, { query: { cursor: 'nonsense' } })).status).toBe(400);
});

test('the role in the course governs, and takes effect without a new token', async () => {
  const { course, instructor, student } = await server.admin.addClass();
  await server.admin.enrol(course.id, instructor, 'student');
  await server.admin.enrol(course.id, student, 'instructor');
  const rename = (client) => client.send(courseRoutes.update, { params: course, body: { name: 'Botany' } });
  expect([(await rename(instructor)).status, (await rename(student)).status]).toEqual([403, 200]);
  await server.admin.call(courseRoutes.revoke, { params: { id: course.id, userId: student.user.id } });
  expect(await namesFor(student)).toEqual([]);
});

test('an enrolment reads "invited" until the person has set a password', async () => {
  const { course, student } = await server.admin.addClass();
  const body = { email: 'new@example.edu', displayName: 'New', role: 'student' } as const;
  const { user } = await server.admin.call(memberRoutes.invite, { body });
  const params = { id: course.id, userId: user.id };
  expect(await server.admin.call(courseRoutes.grant, { params, body })).toMatchObject({ state: 'invited' });
  expect(await server.admin.enrol(course.id, student)).toMatchObject({
    state: 'active',
    grantedBy: server.admin.user.id,
  });
});

test('deleting needs the name, hides the course at once, and can be undone for 30 days', async () => {
  const { course, instructor, student } = await server.admin.addClass("Newton's laws");
  const remove = (confirm) => instructor.send(courseRoutes.remove, { params: course, query: { confirm } });
  expect([(await remove(undefined)).status, (await remove('Newton')).status]).toEqual([400, 400]);
  expect((await remove('Newton’s laws ')).status).toBe(204);
  expect(await namesFor(student)).toEqual([]);
  server.advance(29 * DAY);
  expect(await namesFor(server.admin, { state: 'deleted' })).toEqual(["Newton's laws"]);
  await server.admin.call(courseRoutes.restore, { params: course });
  expect(await namesFor(student)).toEqual(["Newton's laws"]);
});

test("the purge removes a deleted course's rows and media, and no other's", async () => {
  const [gone, kept] = [await server.admin.addClass(), await server.admin.addClass()];
  for (const { course, instructor } of [gone, kept])
    await instructor.upload(course.id, 'file', 'a.txt', Buffer.from('a'));
  await server.admin.call(courseRoutes.remove, { params: gone.course, query: { confirm: gone.course.name } });
  server.advance(30 * DAY);
  expect((await server.admin.send(courseRoutes.restore, { params: gone.course })).status).toBe(404);
  await expect.poll(() => storedKeys(server, courseFolder(gone.course.id))).toEqual([]);
  expect(await storedKeys(server, courseFolder(kept.course.id))).toHaveLength(1);
  for (const table of ['files', 'uploads', 'enrolments', 'notices', 'notifications'] as const) {
    const courseIds = (await server.ctx.db.selectFrom(table).select('courseId').execute()).map(
      (row) => row.courseId,
    );
    expect(courseIds).toContain(kept.course.id);
    expect(courseIds).not.toContain(gone.course.id);
  }
});
