import { courseRoutes } from '@vlm/contract/courses';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildApp } from '../src/app';
import { addInstitution, addUser, openSession } from '../src/features/auth/service';
import type { Rule } from './support/access';
import { Client } from './support/client';
import { type TestServer, testServer } from './support/server';

const rules = Object.values(
  import.meta.glob<Rule[]>('./access/*.ts', { eager: true, import: 'rules' }),
).flat();
const nameOf = ({ method, path }) => `${method} ${path}`;

let server: TestServer;
let other, foreignAdmin, unenrolled, revoked;

beforeAll(async () => {
  server = await testServer();
  other = await server.admin.addClass('Another course');
  [unenrolled, revoked] = [
    await server.admin.addPerson('student'),
    await server.admin.addPerson('instructor'),
  ];
  const person = { email: 'admin@elsewhere.example', displayName: 'Other admin', role: 'admin' } as const;
  const user = await addUser(server.ctx, await addInstitution(server.ctx, 'Elsewhere'), person);
  foreignAdmin = new Client(server.url, await openSession(server.ctx, user));
});
afterAll(() => server.close());

test('the table has every route of the server', async () => {
  const served = new Set<string>();
  const app = await buildApp(server.ctx, ({ method, url }) => {
    for (const one of [method].flat()) if (one !== 'HEAD') served.add(nameOf({ method: one, path: url }));
  });
  await app.close();
  expect([...new Set(rules.map((rule) => nameOf(rule.route)))].sort()).toEqual([...served].sort());
});

test.for(rules.map((rule) => [nameOf(rule.route), rule.allow, rule] as const))(
  '%s is for: %s',
  async ([, allow, rule]) => {
    const { admin, anonymous } = server;
    const world = { server, admin, other, ...(await admin.addClass()) };
    const { course, instructor, student, classmate } = world;
    const params = { id: course.id };
    const call = (await rule.call?.(world)) ?? {};
    const allowed = {
      anyone: anonymous,
      link: anonymous,
      user: student,
      member: student,
      owner: student,
      staff: instructor,
      teacher: instructor,
      admin,
      courseAdmin: admin,
    }[allow];

    async function refuses(who: string, client: Client, statuses: number[], sent = call) {
      const { status, body } = await client.send(rule.route, sent);
      expect(status, who).toBeOneOf(statuses);
      expect(body, who).toEqual({ code: expect.any(String), message: expect.any(String) });
    }

    if (allowed !== anonymous) await refuses('no token', anonymous, [401]);
    if (['staff', 'admin', 'teacher', 'courseAdmin'].includes(allow))
      await refuses('a student', student, [403, 404]);
    if (['admin', 'courseAdmin'].includes(allow)) await refuses('an instructor', instructor, [403]);
    if (allow === 'admin' && call.params)
      await refuses('an admin of another institution', foreignAdmin, [404]);
    if (allow === 'owner') {
      await refuses('a classmate', classmate, [403, 404]);
      await refuses('the instructor', instructor, [403, 404]);
      await refuses('the admin', admin, [403, 404]);
    }
    if (['member', 'teacher', 'courseAdmin', 'owner'].includes(allow)) {
      await admin.enrol(course.id, revoked, 'instructor');
      await admin.call(courseRoutes.revoke, { params: { ...params, userId: revoked.user.id } });
      await refuses('not enrolled', unenrolled, [404]);
      await refuses('revoked', revoked, [404]);
      await refuses('an instructor of another course', other.instructor, [404]);
      await refuses('an admin of another institution', foreignAdmin, [404]);
    }
    if (allow === 'link') {
      await admin.call(courseRoutes.revoke, { params: { ...params, userId: student.user.id } });
      await refuses('the link of a revoked student', anonymous, [403, 404]);
      await admin.enrol(course.id, student);
    }
    if (['member', 'teacher', 'courseAdmin', 'owner', 'link'].includes(allow)) {
      await admin.call(courseRoutes.remove, { params, query: { confirm: course.name } });
      await refuses('a deleted channel', allowed, [404]);
      await admin.call(courseRoutes.restore, { params });
    }
    if (rule.feature) {
      await admin.call(courseRoutes.update, { params, body: { settings: { [rule.feature]: false } } });
      await refuses('the feature switched off', allowed, [403, 404]);
      await admin.call(courseRoutes.update, { params, body: { settings: { [rule.feature]: true } } });
    }
    if (rule.crossed)
      await refuses('an id from another course', allowed, [400, 404], await rule.crossed(world, call));

    const { status, text } = await allowed.send(rule.route, call);
    expect(status, text).toBeLessThan(300);
  },
);
