import { fileRoutes } from '@vlm/contract/files';
import { notificationRoutes } from '@vlm/contract/notifications';
import contentDisposition from 'content-disposition';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { HOUR } from '../src/adapters/clock';
import { courseFolder } from '../src/adapters/storage/storage';
import { type TestServer, testServer } from './support/server';
import { storedKeys } from './support/storage';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

async function share(name, content = 'reading list') {
  const room = await server.admin.addClass();
  const id = await room.instructor.upload(room.course.id, 'file', name, Buffer.from(content));
  const file = await room.student.call(fileRoutes.get, { params: { id } });
  return { ...room, file, download: (init?) => fetch(server.url + file.downloadUrl, init) };
}

test.for(['講義 #1.pdf', '50% "final".txt', 'a%20b; c.txt', 'محاضرة.docx', "l'été 🌱", 'two\r\nlines.txt'])(
  'the name %j survives in the list and the download',
  async (name) => {
    const { course, student, download } = await share(name);
    const { items } = await student.call(fileRoutes.list, { params: course });
    expect(items).toMatchObject([{ name, sizeBytes: 12, uploaderName: 'Ines Okafor' }]);
    const response = await download();
    expect(contentDisposition.parse(response.headers.get('content-disposition')!).parameters.filename).toBe(
      name,
    );
    expect(await response.text()).toBe('reading list');
  },
);

test.for(['page.html', 'picture.svg', 'code.js'])('%s cannot run on our origin', async (name) => {
  const { headers } = await (await share(name, '<script>alert(1)</script>')).download();
  expect(headers.get('content-disposition')).toMatch(/^attachment/);
  expect(headers.get('content-security-policy')).toContain('sandbox');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-type')).not.toContain('script');
});

test('a download states its length, can resume, and may be empty', async () => {
  const { download } = await share('a.json');
  expect((await download()).headers.get('content-length')).toBe('12');
  expect(await (await download({ headers: { range: 'bytes=8-' } })).text()).toBe('list');
  const empty = await (await share('empty.txt', '')).download();
  expect([empty.status, await empty.text()]).toEqual([200, '']);
});

test('a link expires', async () => {
  const { download } = await share('a.txt');
  server.advance(HOUR + 1);
  expect(await (await download()).json()).toMatchObject({ code: 'link_expired' });
});

test('students hear of a new file, and deleting it removes its bytes', async () => {
  const { course, instructor, student, file, download } = await share('a.txt');
  expect((await student.call(notificationRoutes.list)).items).toMatchObject([
    { targetId: file.id, title: 'a.txt' },
  ]);
  await instructor.call(fileRoutes.remove, { params: file });
  expect((await download()).status).toBe(404);
  await expect.poll(() => storedKeys(server, courseFolder(course.id))).toEqual([]);
});
