import { randomBytes } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, symlink, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { courseRoutes } from '@vlm/contract/courses';
import { fileRoutes } from '@vlm/contract/files';
import { uploadRoutes } from '@vlm/contract/uploads';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { MINUTE } from '../src/adapters/clock';
import { chunksKey } from '../src/adapters/storage/storage';
import { backUp } from '../src/commands/backup';
import { doctor } from '../src/commands/doctor';
import { fileKey } from '../src/features/files/service';
import { download, tempFolder } from './support/backup';
import { play } from './support/core-job';
import { type TestServer, testServer } from './support/server';
import { clip, waitForVideo } from './support/videos';

let server: TestServer;
let course, instructor, media: string;
beforeEach(async () => {
  server = await testServer({ env: { LOG_LEVEL: 'silent' } });
  ({ course, instructor } = await server.admin.addClass());
  media = join(server.ctx.config.DATA_DIR, 'media');
});
afterEach(() => server.close());

/** Takes the media folder away and leaves something else there. Returns the function that brings it back. */
async function takeAway(leave: (path: string) => Promise<unknown>) {
  await rename(media, `${media}-away`);
  await leave(media);
  return async () => {
    await rm(media, { recursive: true, force: true });
    await rename(`${media}-away`, media);
  };
}

async function openUpload(kind: string, bytes: Buffer) {
  const body = { courseId: course.id, kind, name: 'a.mp4', sizeBytes: bytes.length };
  const params = await instructor.call(uploadRoutes.open, { body });
  return {
    id: params.id,
    send: (offset: number, end?: number) =>
      instructor.send(uploadRoutes.chunk, { params, query: { offset }, body: bytes.subarray(offset, end) }),
    complete: () => instructor.send(uploadRoutes.complete, { params }),
  };
}

const unavailable = { status: 503, body: { code: 'storage_unavailable' } };

test.each([
  ['nothing', async () => {}],
  ['a broken link', (path) => symlink(`${path}-nowhere`, path)],
  ['a file', (path) => writeFile(path, '')],
  ['an empty mount point', (path) => mkdir(path)],
])('with %s for a media folder, uploads and downloads say so, and then go on', async (_, leave) => {
  const bytes = randomBytes(3000);
  const stored = await instructor.upload(course.id, 'file', 'stored.bin', bytes);
  const [half, whole, fresh] = await Promise.all([1, 2, 3].map(() => openUpload('file', bytes)));
  await half.send(0, 1000);
  await whole.send(0);

  const bringBack = await takeAway(leave);
  const { downloadUrl } = await instructor.call(fileRoutes.get, { params: { id: stored } });
  expect((await fetch(server.url + downloadUrl)).status).toBe(503);
  expect(await half.send(1000, 2000)).toMatchObject(unavailable);
  expect(await whole.complete()).toMatchObject(unavailable);
  expect(await fresh.send(0)).toMatchObject(unavailable);
  expect((await instructor.send(courseRoutes.list)).status).toBe(200);

  await bringBack();
  await half.send(1000);
  await fresh.send(0);
  for (const { id, complete } of [half, whole, fresh]) {
    await complete();
    expect(await download(instructor, id)).toEqual(bytes);
  }
  expect(await download(instructor, stored)).toEqual(bytes);
});

test('neither a backup, the doctor nor a restart takes an empty mount point for the media', async () => {
  const bytes = randomBytes(3000);
  const stored = await instructor.upload(course.id, 'file', 'stored.bin', bytes);
  const fresh = await openUpload('file', bytes);
  const bringBack = await takeAway((path) => mkdir(path));

  await expect(backUp(server.ctx.config, await tempFolder())).rejects.toThrow('The media folder in DATA_DIR');
  const report: string[] = [];
  await doctor(server.ctx.config, (line) => report.push(line));
  expect(report).toContainEqual(expect.stringMatching(/^FAIL +storage +The media folder in DATA_DIR/));
  await server.restart();
  expect(await fresh.send(0)).toMatchObject(unavailable);
  expect(await readdir(media)).toEqual([]);

  await bringBack();
  expect((await fresh.send(0)).status).toBe(200);
  expect(await download(instructor, stored)).toEqual(bytes);
});

test.each([
  ['gone', (path) => rm(path)],
  ['cut short', (path) => truncate(path, 500)],
])('an upload whose stored bytes are %s starts over', async (_, spoil) => {
  const bytes = randomBytes(3000);
  const { id, send, complete } = await openUpload('file', bytes);
  const chunks = join(media, chunksKey(fileKey(course.id, id)));
  await send(0, 1000);
  for (const next of [() => send(1000), complete]) {
    await spoil(chunks);
    expect(await next()).toMatchObject({ status: 409, body: { offset: 0 } });
    await send(0);
  }
  await complete();
  expect(await download(instructor, id)).toEqual(bytes);
});

test('a video whose original is out of reach waits, says why, and finishes by itself', async () => {
  const upload = await openUpload('video', await readFile(await clip({ seconds: 2 })));
  await upload.send(0);
  const { storage } = server.ctx;
  const { joinChunks } = storage;
  let bringBack;
  storage.joinChunks = async (...call) => {
    await joinChunks(...call);
    bringBack = await takeAway((path) => mkdir(path));
  };
  await upload.complete();
  expect(await waitForVideo(instructor, upload.id, ({ error }) => error !== null)).toMatchObject({
    state: 'processing',
    error: expect.stringContaining('media storage'),
  });
  await bringBack();
  server.advance(MINUTE);
  expect((await waitForVideo(instructor, upload.id)).state).toBe('ready');
  await play(instructor, upload.id);
});
