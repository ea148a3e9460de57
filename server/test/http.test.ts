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

test('the root leads to the web app', async () => {
  const response = await fetch(server.url, { redirect: 'manual' });
  expect([response.status, response.headers.get('location')]).toEqual([302, '/app/']);
});
