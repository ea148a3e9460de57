import { authRoutes } from '@vlm/contract/auth';
import { courseRoutes } from '@vlm/contract/courses';
import { limits } from '@vlm/contract/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type TestServer, testServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

async function post(path, body, type = 'application/json') {
  const headers = { 'content-type': type, authorization: `Bearer ${server.admin.session!.accessToken}` };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  return [response.status, await response.json()];
}

test.for([
  ['broken JSON', '/courses', '{"name":', 400],
  ['no body', '/courses', '', 400],
  ['a list for an object', '/courses', '[]', 400],
  ['a body over the limit', '/courses', JSON.stringify('x'.repeat(limits.jsonBytes)), 413],
  ['a NUL in the path', '/courses/%00/restore', '', 400],
  ['a broken escape in the path', '/courses/%E0%A4%A/restore', '', 400],
  ['an id that is no id', "/courses/1' or '1'='1/restore", '', 404],
  ['an unknown route', '/nowhere', '', 404],
] as const)('%s gets an error in the usual shape', async ([, path, body, status]) => {
  expect(await post(path, body)).toEqual([status, { code: expect.any(String), message: expect.any(String) }]);
});

test('a reply holds only what the contract declares', async () => {
  const body = { name: 'Algebra', language: 'en', category: 'math' } as const;
  const course = await server.admin.call(courseRoutes.create, { body });
  expect(Object.keys(course).sort()).toEqual(Object.keys(courseRoutes.create.reply.shape).sort());
});

test('the OpenAPI document describes the routes', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const signIn = paths[authRoutes.signIn.path].post;
  expect(signIn.requestBody.content['application/json'].schema.required).toEqual(['email', 'password']);
  expect([signIn.security, paths['/courses/{id}'].get.security]).toEqual([[], [{ bearer: [] }]]);
});

// Scripts depend on these. Other tests take their paths from the contract, and would follow a renaming unawares.
const fixedRoutes = `
  GET /health; POST /setup; POST /auth/login; POST /auth/invite/redeem; POST /auth/refresh; POST /invites;
  GET POST /courses; GET PATCH DELETE /courses/{id}; PUT DELETE /courses/{id}/enrolments/{userId};
  POST /uploads; GET PUT /uploads/{id}; POST /uploads/{id}/complete; GET /courses/{id}/files; GET /files/{id};
  GET /courses/{id}/videos; GET /videos/{id}; POST /videos/{id}/retry; PUT /videos/{id}/subtitles/{lang};
  GET /videos/{id}/cues; GET /courses/{id}/search; GET /languages; POST /videos/{id}/translations;
  GET /videos/{id}/translations/{lang}; GET /notifications; GET /courses/{id}/messages;
  GET POST /courses/{id}/threads; GET POST /threads/{id}/replies; PUT /notes/{id}; GET /courses/{id}/notes;
  GET POST /courses/{id}/quizzes; GET /quizzes/{id}; POST /quizzes/{id}/publish; POST /quizzes/{id}/close;
  POST /quizzes/{id}/release; POST /quizzes/{id}/attempts; GET /attempts/{id}; POST /attempts/{id}/submit;
  PUT /attempts/{id}/answers/{questionId}; POST /courses/{id}/grade-items; PATCH /grade-items/{id};
  PUT /grade-items/{id}/grades/{userId}; GET /courses/{id}/grades`;

test('the routes that scripts depend on keep their names', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const line of fixedRoutes.split(';')) {
    const [path, ...methods] = line.trim().split(' ').reverse();
    for (const method of methods) expect(paths[path], line).toHaveProperty(method.toLowerCase());
  }
});

test('every list that can grow comes in pages', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const unpaged = Object.keys(paths).filter((path) => {
    const { parameters = [], responses } = paths[path].get ?? {};
    const fields = responses?.[200]?.content?.['application/json'].schema.properties ?? {};
    const limit = parameters.find(({ name }) => name === 'limit');
    return fields.items && !(fields.nextCursor && limit?.schema.maximum === limits.pageSizeMax);
  });
  expect(unpaged.sort()).toEqual([
    '/courses/{id}/search',
    '/languages',
    '/videos/{id}/cues',
    '/videos/{id}/playlists',
  ]);
});

test('the root leads to the web app', async () => {
  const response = await fetch(server.url, { redirect: 'manual' });
  expect([response.status, response.headers.get('location')]).toEqual([302, '/app/']);
});
