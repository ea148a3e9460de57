import { courseRoutes } from '@vlm/contract/courses';
import { uploadRoutes } from '@vlm/contract/uploads';
import { usageRoutes } from '@vlm/contract/usage';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from './support/server';

test('an admin sees what each course stores, deleted courses and unfinished uploads included', async () => {
  const server = await testServer();
  onTestFinished(server.close);
  const { admin } = server;
  const create = (name) =>
    admin.call(courseRoutes.create, { body: { name, language: 'en', category: 'arts' } });
  const [art, botany] = [await create('Art'), await create('Botany'), await create('Chemistry')];
  await admin.upload(art.id, 'file', 'a.pdf', Buffer.alloc(1000));
  await admin.upload(art.id, 'file', 'b.pdf', Buffer.alloc(234));
  await admin.upload(botany.id, 'file', 'c.pdf', Buffer.alloc(7));
  const body = { courseId: art.id, kind: 'video', name: 'a.mp4', sizeBytes: 9000 } as const;
  const { id } = await admin.call(uploadRoutes.open, { body });
  await admin.call(uploadRoutes.chunk, { params: { id }, query: { offset: 0 }, body: Buffer.alloc(500) });
  await admin.call(courseRoutes.remove, { params: { id: botany.id }, query: { confirm: 'Botany' } });

  const first = await admin.call(usageRoutes.courses, { query: { limit: 2 } });
  expect(first.items).toMatchObject([
    { name: 'Art', deleted: false, fileBytes: 1234, videoBytes: 500 },
    { name: 'Botany', deleted: true, fileBytes: 7, videoBytes: 0 },
  ]);
  expect(await admin.call(usageRoutes.courses, { query: { cursor: first.nextCursor } })).toMatchObject({
    items: [{ name: 'Chemistry', fileBytes: 0, videoBytes: 0 }],
  });
  const disk = await admin.call(usageRoutes.disk);
  expect(disk.mediaOn).toBe('disk');
  expect(disk.freeBytes).toBeGreaterThan(0);
});
