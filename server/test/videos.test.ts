import { readFile } from 'node:fs/promises';
import { notificationRoutes } from '@vlm/contract/notifications';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { uploadRoutes } from '@vlm/contract/uploads';
import { videoRoutes } from '@vlm/contract/videos';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { type TestServer, testServer } from './support/server';
import { addReadyVideo, clip, waitForVideo } from './support/videos';

let server: TestServer;
let course, instructor, student, classmate;

beforeAll(async () => void (server = await testServer()));
beforeEach(async () => void ({ course, instructor, student, classmate } = await server.admin.addClass()));
afterAll(() => server.close());

const list = (who, query = {}) => who.call(videoRoutes.list, { params: { id: course.id }, query });
const open = async (title: string, sizeBytes = 1) =>
  (
    await instructor.call(uploadRoutes.open, {
      body: { courseId: course.id, kind: 'video', name: 'a.mp4', title, sizeBytes },
    })
  ).id;

test('students see a video, and hear of it, only once it is ready', async () => {
  const unfinished = await open('Unfinished');
  const { id } = await addReadyVideo(instructor, course.id, { title: 'Leaves' });
  expect((await list(instructor)).items).toMatchObject([{ state: 'uploading' }, { state: 'ready' }]);
  expect((await list(student)).items).toMatchObject([{ id, durationSec: 4, hasSubtitles: false }]);
  expect((await student.send(videoRoutes.get, { params: { id: unfinished } })).status).toBe(404);
  expect((await student.call(notificationRoutes.list)).items).toMatchObject([
    { targetId: id, title: 'Leaves' },
  ]);
  expect((await instructor.send(videoRoutes.retry, { params: { id } })).status).toBe(409);
});

test('moving, deleting and adding keep the positions in one unbroken row', async () => {
  const ids = {};
  for (const title of 'ABCD') ids[title] = await open(title);
  const move = (title, position) =>
    instructor.call(videoRoutes.update, { params: { id: ids[title] }, body: { position } });
  async function order() {
    const first = await list(instructor, { limit: 2 });
    const items = [...first.items, ...(await list(instructor, { cursor: first.nextCursor })).items];
    expect(items.map(({ position }) => position)).toEqual([...items.keys()]);
    return items.map(({ title }) => title).join('');
  }
  await move('D', 0);
  expect(await order()).toBe('DABC');
  await move('A', 2);
  expect(await order()).toBe('DBAC');
  await move('D', 2 ** 40);
  expect(await order()).toBe('BACD');
  await instructor.call(videoRoutes.remove, { params: { id: ids.A } });
  await open('E');
  await instructor.call(videoRoutes.update, { params: { id: ids.C }, body: { title: ' Z ' } });
  expect(await order()).toBe('BZDE');
  await Promise.all([move('B', 3), move('D', 0), move('C', 1), open('F')]);
  expect([...(await order())].sort().join('')).toBe('BDEFZ');
  const blank = await instructor.send(videoRoutes.update, { params: { id: ids.B }, body: { title: ' ' } });
  expect(blank).toMatchObject({ status: 400, body: { message: 'Title is required.' } });
});

test('each student resumes the video that they last left unfinished', async () => {
  const first = await addReadyVideo(instructor, course.id, { seconds: 40 });
  await open('Unfinished');
  const second = await addReadyVideo(instructor, course.id, { seconds: 40, title: 'Second' });
  async function watch({ id }, positionSec) {
    server.advance(1000);
    await student.call(videoRoutes.saveProgress, { params: { id }, body: { positionSec } });
    return student.call(videoRoutes.get, { params: { id } });
  }
  expect((await watch(second, 5)).next).toBeNull();
  expect((await watch(first, 12)).next).toEqual({ id: second.id, title: 'Second' });
  expect((await list(student)).resume).toMatchObject({ id: first.id, watched: { positionSec: 12 } });
  expect(await list(classmate)).toMatchObject({
    resume: null,
    items: [{ watched: null }, { watched: null }],
  });

  expect((await watch(first, 2 ** 40)).watched).toMatchObject({ positionSec: 40, completed: true });
  expect((await watch(first, 3)).watched).toMatchObject({ positionSec: 3, completed: true });
  expect((await list(student)).resume.id).toBe(second.id);
});

test.for(['before', 'after'])(
  'a bad subtitle file fails an upload, and Retry %s its end goes on without a new one',
  async (when) => {
    const bytes = await readFile(await clip());
    const params = { id: await open('Lecture', bytes.length) };
    const body = Buffer.from('1\n00:00:01,000 --> soon\nHello\n');
    const refused = await instructor.send(subtitleRoutes.put, { params: { ...params, lang: 'en' }, body });
    const failed = { state: 'failed', errorSource: 'subtitles', error: refused.body.message };
    expect(await instructor.call(videoRoutes.get, { params })).toMatchObject(failed);

    if (when === 'before')
      expect((await instructor.call(videoRoutes.retry, { params })).state).toBe('uploading');
    await instructor.call(uploadRoutes.chunk, { params, query: { offset: 0 }, body: bytes });
    await instructor.call(uploadRoutes.complete, { params });
    if (when === 'after') {
      expect(await instructor.call(videoRoutes.get, { params })).toMatchObject(failed);
      await instructor.call(videoRoutes.retry, { params });
    }
    expect(await waitForVideo(instructor, params.id)).toMatchObject({ state: 'ready', error: null });
  },
);
