import { randomBytes } from 'node:crypto';
import { authRoutes } from '@vlm/contract/auth';
import { courseRoutes } from '@vlm/contract/courses';
import { fileRoutes } from '@vlm/contract/files';
import { videoRoutes } from '@vlm/contract/videos';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, HOUR } from '../src/adapters/clock';
import { segmentsOf } from '../src/features/media/playlists';
import { fetchStream, fetchTrack, ladderIsDone, streamOf } from './support/playback';
import { type TestServer, testServer } from './support/server';
import { storedKeys } from './support/storage';
import { addReadyVideo } from './support/videos';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const statusOf = async (url: string | URL) =>
  (await fetch(new URL(url, server.url), { method: 'HEAD' })).status;

async function watching(clip = {}) {
  const room = await server.admin.addClass();
  const { id } = await addReadyVideo(room.instructor, room.course.id, clip);
  await ladderIsDone(server, id);
  const get = (who = room.student) => who.call(videoRoutes.get, { params: { id } });
  const video = await get();
  const { pictures } = await fetchStream(server, video.playbackUrl!);
  const urls = [video.playbackUrl!, video.posterUrl!, pictures[0].url.href];
  urls.push(urls[2].replace('.m3u8', '.mp4'));
  return { ...room, video, get, pictures, statuses: () => Promise.all(urls.map(statusOf)) };
}

const endings = {
  revocation: [
    404,
    ({ course, student }) =>
      server.admin.call(courseRoutes.revoke, { params: { id: course.id, userId: student.user.id } }),
  ],
  'signing out': [
    401,
    ({ student }) =>
      student.call(authRoutes.signOut, { body: { refreshToken: student.session.refreshToken } }),
  ],
  'deleting the video': [
    404,
    ({ instructor, video }) => instructor.call(videoRoutes.remove, { params: video }),
  ],
  'deleting the channel': [
    404,
    ({ instructor, course }) =>
      instructor.call(courseRoutes.remove, { params: course, query: { confirm: course.name } }),
  ],
} as const;

test.for(Object.entries(endings))('%s ends links that are in use, at once', async ([, [status, end]]) => {
  const world = await watching();
  expect(await world.statuses()).toEqual([200, 200, 200, 200]);
  await end(world);
  expect(await world.statuses()).toEqual(Array(4).fill(status));
});

test('a link stays the same for a while, then expires with a code of its own', async () => {
  const { video, get, statuses } = await watching();
  server.advance(Date.parse(video.playbackExpiresAt!) - server.ctx.clock.now() + 1);
  expect(await statuses()).toEqual([403, 403, 403, 403]);
  expect(await (await fetch(server.url + video.playbackUrl)).json()).toMatchObject({ code: 'link_expired' });
  const { playbackUrl, posterUrl } = await get();
  server.advance(HOUR);
  expect(await get()).toMatchObject({ playbackUrl, posterUrl });
  expect(await statusOf(playbackUrl!)).toBe(200);
});

test('a link opens its own video and nothing else', async () => {
  const [{ video }, other] = [await watching(), await watching()];
  const named = (name: string) => video.playbackUrl!.replace('master.m3u8', name);
  const wrong = [
    video.playbackUrl!.replace(video.id, other.video.id),
    video.playbackUrl!.replace(/~\d{13}~/, '~9999999999999~'),
    named(other.pictures[0].url.pathname.split('/').at(-1)!),
    named('original'),
    named('..%2Foriginal'),
  ];
  expect(await Promise.all(wrong.map(statusOf))).toEqual([404, 404, 404, 404, 404]);
});

test('camera footage keeps its copy as the best quality, and every quality switches at the same frames', async () => {
  const { video, pictures } = await watching({ kind: 'camera', height: 360, seconds: 8 });
  expect(video.qualities.map(({ height }) => height)).toEqual([240, 360]);
  const [low, high] = pictures.map(({ segments }) => segments.map(({ start }) => start));
  expect([low, high]).toEqual([
    [0, 4],
    [0, 4],
  ]);
  for (const { bytes } of pictures[0].segments)
    expect(await streamOf(Buffer.concat([pictures[0].init, bytes]))).toMatchObject({ height: 240 });
  const only = await fetchStream(server, video.qualities[1].url);
  expect(only.pictures.map(({ url }) => url)).toEqual([pictures[1].url]);
  expect(only.sound).toBeDefined();
});

test('two qualities of one size each have their own link, the leaner first', async () => {
  const { qualities } = (await watching()).video;
  expect(qualities.map(({ height }) => height)).toEqual([180, 180]);
  const [lean, rich] = await Promise.all(qualities.map(({ url }) => fetchStream(server, url)));
  expect(lean.pictures[0].bytes.length).toBeLessThan(rich.pictures[0].bytes.length);
});

test('a rendition that the ladder replaces goes on playing, and is removed once no link can reach it', async () => {
  const { video, course, pictures, get } = await watching();
  const { id, storageKey } = await server.ctx.db
    .selectFrom('renditions')
    .selectAll()
    .where('videoId', '=', video.id)
    .where('retiredAt', 'is not', null)
    .executeTakeFirstOrThrow();
  const oldUrl = ({ playbackUrl }) => new URL(`${id}.m3u8`, server.url + playbackUrl);
  expect(pictures.map(({ url }) => url)).not.toContainEqual(oldUrl(video));
  expect((await fetchTrack(oldUrl(video))).seconds).toBeCloseTo(4, 0);
  server.advance(DAY);
  await expect.poll(() => storedKeys(server, `courses/${course.id}`)).not.toContain(storageKey);
  expect(await statusOf(oldUrl(await get()))).toBe(404);
  expect((await fetchStream(server, (await get()).playbackUrl!)).pictures).toHaveLength(pictures.length);
});

test('any range of an object is served exactly, also while other readers give up', async () => {
  const { course, instructor } = await server.admin.addClass();
  const bytes = randomBytes(3_000_000);
  const id = await instructor.upload(course.id, 'file', 'a.bin', bytes);
  const url = server.url + (await instructor.call(fileRoutes.get, { params: { id } })).downloadUrl;
  async function check(range: string, status: number, expected: Buffer) {
    await (await fetch(url)).body!.cancel();
    const response = await fetch(url, { headers: { range } });
    expect([response.status, Buffer.from(await response.arrayBuffer()).equals(expected)]).toEqual([
      status,
      true,
    ]);
  }
  const ranges = fc.sample(fc.tuple(fc.nat(bytes.length - 1), fc.nat(900_000)), { seed: 1, numRuns: 30 });
  await Promise.all(
    ranges.map(([at, more]) => check(`bytes=${at}-${at + more}`, 206, bytes.subarray(at, at + more + 1))),
  );
  await check('bytes=-5', 206, bytes.subarray(-5));
  await check('bytes=0-1,5-6', 200, bytes);
  await check('pages=1-2', 200, bytes);
  const beyond = await fetch(url, { headers: { range: 'bytes=3000000-' } });
  expect([beyond.status, beyond.headers.get('content-range')]).toEqual([416, 'bytes */3000000']);
  const head = await fetch(url, { method: 'HEAD' });
  expect(Object.fromEntries(head.headers)).toMatchObject({
    'content-length': '3000000',
    'accept-ranges': 'bytes',
  });
});

test('segments cover every byte and every moment of their fragments, once', () => {
  const parts = fc.array(fc.tuple(fc.integer({ min: 1, max: 1e6 }), fc.integer({ min: 10, max: 12_000 })), {
    minLength: 1,
  });
  const property = fc.property(parts, (sizes) => {
    let [offset, end] = [700, 0];
    const fragments = sizes.map(([bytes, ms]) => {
      const fragment = { offset, start: end, end: end + ms / 1000, longestSample: 0, closed: true };
      [offset, end] = [offset + bytes, fragment.end];
      return fragment;
    });
    const segments = segmentsOf({ fragments, sizeBytes: offset, codec: '' }, 'picture');
    const ends = segments.map((segment) => segment.offset + segment.bytes);
    expect([700, ...ends]).toEqual([...segments.map((segment) => segment.offset), offset]);
    expect(segments.reduce((sum, { seconds }) => sum + seconds, 0)).toBeCloseTo(end);
    expect(segments.slice(0, -1).every(({ seconds }) => seconds > 3)).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

test('the first playlists come in one reply, each as its own link serves it', async () => {
  const { student, video, pictures } = await watching();
  const { items } = await student.call(videoRoutes.playlists, { params: video });
  expect(items.map(({ url }) => url)).toEqual([
    video.playbackUrl,
    pictures[0].url.pathname,
    expect.stringMatching(/\.m3u8$/),
  ]);
  for (const { url, text } of items) expect(await (await fetch(server.url + url)).text()).toBe(text);
});

test('media is never sniffed for a page, and everything else carries the page policy too', async () => {
  const { video } = await watching();
  const headersOf = async (path) => Object.fromEntries((await fetch(server.url + path)).headers);
  const nosniff = { 'x-content-type-options': 'nosniff' };
  for (const path of [video.playbackUrl, video.posterUrl])
    expect(await headersOf(path)).toMatchObject(nosniff);
  for (const path of ['/health', '/absent', '/downloads/absent'])
    expect(await headersOf(path)).toMatchObject({
      ...nosniff,
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
});
