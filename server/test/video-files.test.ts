import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { afterAll, beforeAll, expect, test } from 'vitest';
import expected from './fixtures/videos/videos-expected.json';
import { coloursOf, fetchStream, heardIn, ladderIsDone, streamOf } from './support/playback';
import { type TestServer, testServer } from './support/server';
import { waitForVideo } from './support/videos';

const { tolerance } = expected;
const files = Object.entries<Record<string, never>>(expected.files as never);

let server: TestServer;
let folder: string;
let room;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'vlm-videos-'));
  await promisify(execFile)('bash', [join(import.meta.dirname, 'fixtures/videos/make-videos.sh'), folder]);
  server = await testServer();
  room = await server.admin.addClass();
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

async function processed(name: string) {
  const id = await room.instructor.upload(room.course.id, 'video', name, await readFile(join(folder, name)));
  return waitForVideo(room.instructor, id);
}

async function checkPicture(track, want) {
  const stream = await streamOf(track.bytes);
  expect(stream).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p', field_order: 'progressive' });
  expect(stream.sample_aspect_ratio ?? '1:1').toBe('1:1');
  expect(stream.color_transfer ?? 'bt709').toBe('bt709');
  expect(stream.side_data_list).toBeUndefined();
  // ffprobe adds the delay of reordered frames, which players do not.
  expect(Math.abs(stream.start_time)).toBeLessThan(tolerance.durationSec);
  expect(stream.width).toBeLessThanOrEqual(want.displayWidth);
  expect(stream.height).toBeLessThanOrEqual(want.displayHeight);
  const stretch = stream.width / stream.height / (want.displayWidth / want.displayHeight);
  expect(Math.abs(stretch - 1)).toBeLessThan(tolerance.aspectRatio);
  const [red, green, blue] = (await coloursOf(track.bytes))(0.5, 0.1, 0.1);
  expect(red).toBeGreaterThan(170);
  expect(Math.max(green, blue)).toBeLessThan(70);
}

test.concurrent.for(files.filter(([, want]) => want.state === 'ready'))('%s plays', async ([name, want]) => {
  const video = await processed(name);
  expect(video).toMatchObject({ state: 'ready', durationSec: want.durationSec, error: null });
  const first = await fetchStream(server, video.playbackUrl!);
  await ladderIsDone(server, video.id);
  const { pictures, sound } = await fetchStream(server, video.playbackUrl!);
  expect([pictures.length > 0, sound !== undefined]).toEqual([want.hasVideo, want.hasAudio]);

  const all = new Map([...first.pictures, ...pictures].map((track) => [track.url.href, track]));
  for (const track of all.values()) await checkPicture(track, want);
  for (const track of [...all.values(), ...(sound ? [sound] : [])])
    expect(Math.abs(track.seconds - want.durationSec)).toBeLessThan(tolerance.durationSec);
  if (sound) {
    const stream = await streamOf(sound.bytes);
    expect([stream.codec_name, stream.channels <= 2]).toEqual(['aac', true]);
    const heard = await heardIn(sound.bytes);
    const start = want.audioStartSec ?? 0;
    expect([start > 0 && heard(start - 0.15), heard(start + 0.1), heard(2.7)]).toEqual([false, true, true]);
  }
  const poster = await fetch(server.url + video.posterUrl);
  expect(await streamOf(Buffer.from(await poster.arrayBuffer()))).toMatchObject({ codec_name: 'mjpeg' });
});

test.for(files.filter(([, want]) => want.cues))('the subtitles inside %s are used', async ([name, want]) => {
  const { id, tracks } = await processed(name);
  expect(tracks).toMatchObject([{ lang: 'en' }]);
  const near = (ms: number) => expect.toSatisfy((found) => Math.abs(found - ms) <= tolerance.cueMs);
  expect((await room.student.call(subtitleRoutes.cues, { params: { id } })).items).toMatchObject(
    (want.cues as []).map(({ startMs, endMs, text }) => ({
      startMs: near(startMs),
      endMs: near(endMs),
      text,
    })),
  );
});

test.for(files.filter(([, want]) => want.state === 'failed'))(
  '%s fails with its cause and what to do',
  async ([name, want]) => {
    const causes = { unreadable: /cannot be read/, empty: /is empty/, truncated: /cut short.*0:03.*0:0[12]/ };
    const video = await processed(name);
    expect(video.error).toMatch(/export it again, and upload that\.$/);
    expect(video).toMatchObject({
      state: 'failed',
      errorSource: 'video',
      error: expect.stringMatching(causes[String(want.reason).split(':')[0]]),
      playbackUrl: null,
    });
  },
);
