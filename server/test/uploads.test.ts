import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { fileRoutes } from '@vlm/contract/files';
import { limits } from '@vlm/contract/limits';
import { uploadRoutes } from '@vlm/contract/uploads';
import { videoRoutes } from '@vlm/contract/videos';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { DAY } from '../src/adapters/clock';
import { courseFolder } from '../src/adapters/storage/storage';
import { holdingRemovals } from '../src/db/removal-hold';
import { fileKey } from '../src/features/files/service';
import { type TestServer, testServer } from './support/server';
import { storedKeys } from './support/storage';

let server: TestServer;
let course, instructor;
beforeAll(async () => void (server = await testServer({ env: { LOG_LEVEL: 'silent' } })));
beforeEach(async () => void ({ course, instructor } = await server.admin.addClass()));
afterAll(() => server.close());

const request = (sizeBytes, more = {}) => ({
  body: { courseId: course.id, kind: 'file', name: 'a.bin', sizeBytes, ...more },
});
const open = async (sizeBytes, more?) =>
  (await instructor.call(uploadRoutes.open, request(sizeBytes, more))).id;
const put = (id, offset, body) =>
  instructor.send(uploadRoutes.chunk, { params: { id }, query: { offset }, body });
const complete = (id) => instructor.send(uploadRoutes.complete, { params: { id } });
const stored = async (id) => buffer(await server.ctx.storage.read(fileKey(course.id, id)));
const videos = async () => (await instructor.call(videoRoutes.list, { params: course })).items;
const media = () => storedKeys(server, courseFolder(course.id));

test('the stored bytes equal the source, whatever chunks are repeated, raced or misplaced', async () => {
  const step = fc.record({
    size: fc.integer({ min: 1, max: 300 }),
    twin: fc.nat(300),
    shift: fc.constantFrom(0, 0, -7, 9),
  });
  const property = fc.asyncProperty(
    fc.uint8Array({ maxLength: 1000, size: 'max' }),
    fc.array(step),
    async (source, steps) => {
      const id = await open(source.length);
      const offsetNow = async () => (await instructor.call(uploadRoutes.get, { params: { id } })).offset;
      for (const { size, twin, shift } of steps) {
        const at = Math.max(0, (await offsetNow()) + shift);
        await Promise.all([size, twin].map((length) => put(id, at, source.subarray(at, at + length))));
      }
      const at = await offsetNow();
      await put(id, at, source.subarray(at));
      expect((await complete(id)).body).toEqual({ fileId: id });
      expect((await stored(id)).equals(source)).toBe(true);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 15 });
});

test('an upload resumes after a restart, and completing it twice makes one file', async () => {
  const source = randomBytes(limits.chunkBytes + 1000);
  const [head, tail] = [source.subarray(0, limits.chunkBytes), source.subarray(limits.chunkBytes)];
  const id = await open(source.length);
  await put(id, 0, head);
  await server.restart();
  for (const { status, body } of [await put(id, 0, head), await complete(id)]) {
    expect([status, body.offset]).toEqual([409, head.length]);
  }
  await put(id, head.length, tail);
  const replies = await Promise.all([complete(id), complete(id), complete(id)]);
  expect(replies.map((reply) => reply.body)).toEqual(Array(3).fill({ fileId: id }));
  expect((await stored(id)).equals(source)).toBe(true);
  expect((await instructor.call(fileRoutes.list, { params: course })).items).toHaveLength(1);
});

test('opening twice with one id makes one video, titled after its file', async () => {
  const more = { id: randomUUID(), kind: 'video', name: 'Week 1.2 Cells.MP4' };
  await Promise.all([open(10, more), open(10, more)]);
  expect(await videos()).toMatchObject([{ id: more.id, title: 'Week 1.2 Cells', state: 'uploading' }]);
  expect((await server.admin.send(uploadRoutes.open, request(10, more))).status).toBe(404);
});

test('what is past a limit is refused, and nothing of it is stored', async () => {
  const huge = await instructor.send(uploadRoutes.open, request(limits.fileBytes + 1, { kind: 'video' }));
  expect([huge.status, huge.body.message]).toEqual([413, expect.stringContaining('2 GB')]);
  expect(await videos()).toEqual([]);
  expect((await put(await open(limits.fileBytes), 0, Buffer.alloc(limits.chunkBytes + 1))).status).toBe(413);
  expect((await put(await open(3), 0, Buffer.alloc(4))).status).toBe(400);
  expect(await media()).toEqual([]);
});

test('a full disk is named, and the upload goes on afterwards', async () => {
  const id = await open(4);
  await put(id, 0, Buffer.from('ab'));
  vi.spyOn(server.ctx.storage, 'putChunk').mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'ENOSPC' }),
  );
  const refused = await put(id, 2, Buffer.from('cd'));
  expect([refused.status, refused.body.message]).toEqual([507, expect.stringContaining('full')]);
  await put(id, 2, Buffer.from('cd'));
  await complete(id);
  expect(String(await stored(id))).toBe('abcd');
});

test('cancelling removes the video and its bytes, but never a finished upload', async () => {
  const id = await open(10, { kind: 'video' });
  await put(id, 0, Buffer.alloc(5));
  await instructor.call(uploadRoutes.cancel, { params: { id } });
  expect(await videos()).toEqual([]);
  expect((await put(id, 5, Buffer.alloc(5))).status).toBe(404);
  await expect.poll(media).toEqual([]);
  const finished = await instructor.upload(course.id, 'file', 'a.txt', Buffer.from('a'));
  expect((await instructor.send(uploadRoutes.cancel, { params: { id: finished } })).status).toBe(409);
});

test.each(['file', 'video'])('the id of a cancelled %s is refused until its bytes are gone', async (kind) => {
  const id = await open(10, { kind });
  await holdingRemovals(server.ctx.db, async () => {
    await instructor.call(uploadRoutes.cancel, { params: { id } });
    expect((await instructor.send(uploadRoutes.open, request(10, { kind, id }))).body.code).toBe('id_taken');
  });
});

test('an upload is dropped a week after its last chunk', async () => {
  const [abandoned, slow] = [await open(10, { kind: 'video' }), await open(10, { kind: 'video' })];
  const finished = await instructor.upload(course.id, 'file', 'a.txt', Buffer.from('a'));
  await put(abandoned, 0, Buffer.alloc(5));
  server.advance(6 * DAY);
  await put(slow, 0, Buffer.alloc(5));
  server.advance(2 * DAY);
  await expect.poll(videos).toMatchObject([{ id: slow }]);
  await expect.poll(async () => (await media()).join()).not.toContain(abandoned);
  expect(String(await stored(finished))).toBe('a');
});
