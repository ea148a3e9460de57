import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { notificationRoutes } from '@vlm/contract/notifications';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { videoRoutes } from '@vlm/contract/videos';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpInstitution } from './support/client';
import { fetchStream, ladderIsDone, stageOf } from './support/playback';
import { spawnServer } from './support/process';
import { testServer } from './support/server';
import { emptySettings } from './support/settings';
import { storedKeys } from './support/storage';
import { addReadyVideo, cachedFile, ffmpeg, waitForVideo } from './support/videos';

/** The real ffmpeg, whose conversions can be made to crawl, or to write to a full disk. */
async function hamperedFfmpeg() {
  const folder = await mkdtemp(join(tmpdir(), 'vlm-ffmpeg-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const script = (name: string, text: string) =>
    writeFile(join(folder, name), `#!/bin/bash\n${text}`, { mode: 0o755 });
  await script('ffprobe', `exec ${ffmpeg.path.replace(/ffmpeg$/, 'ffprobe')} "$@"`);
  await script(
    'ffmpeg',
    `if [[ "$*" == *libx264* ]]; then
      [ -e ${folder}/full ] && exec ${ffmpeg.path} "\${@:1:$#-1}" /dev/full
      [ -e ${folder}/slow ] && echo $$ >>${folder}/pids && exec ${ffmpeg.path} -readrate "$(<${folder}/slow)" "$@"
    fi
    exec ${ffmpeg.path} "$@"`,
  );
  return {
    env: { FFMPEG_PATH: join(folder, 'ffmpeg'), LOG_LEVEL: 'silent' },
    start: (fault: 'slow' | 'full', speed = 0.01) => writeFile(join(folder, fault), `${speed}`),
    end: (fault: 'slow' | 'full') => rm(join(folder, fault)),
    /** Waits for the slow conversion of this number, and returns its process id. */
    running: (number = 0) =>
      vi.waitUntil(
        async () =>
          Number((await readFile(join(folder, 'pids'), 'utf8').catch(() => '')).split('\n')[number]),
        { timeout: 60_000 },
      ),
  };
}

function isRunning(pid: number) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Uploads a file that must be converted before it plays. */
async function upload({ instructor, course }) {
  const path = await cachedFile('avi', ['-f', 'lavfi', '-i', 'testsrc2=160x90:d=60', '-c:v', 'mpeg4']);
  return instructor.upload(course.id, 'video', 'a.avi', await readFile(path));
}

async function setUp() {
  const tool = await hamperedFfmpeg();
  const server = await testServer({ env: tool.env });
  onTestFinished(() => server.close());
  return { tool, server, room: await server.admin.addClass() };
}

test('after kill -9 in mid-conversion no ffmpeg is left, and the video finishes by itself, with one notice', async () => {
  const [tool, settings] = [await hamperedFfmpeg(), await emptySettings()];
  const env = { ...settings.env, ...tool.env };
  let server = await spawnServer(env);
  onTestFinished(() => server.stop().then(settings.remove));
  const room = await (await setUpInstitution(server.url, server.setupCode!)).addClass();
  await tool.start('slow');
  const id = await upload(room);
  const pid = await tool.running();
  await server.stop('SIGKILL');
  await expect.poll(() => isRunning(pid)).toBe(false);
  await tool.end('slow');
  server = await spawnServer(env);

  const video = await waitForVideo(room.instructor.at(server.url), id);
  expect((await fetchStream(server, video.playbackUrl!)).pictures[0].seconds).toBeCloseTo(60, 0);
  expect((await room.student.at(server.url).call(notificationRoutes.list)).items).toMatchObject([
    { targetId: id },
  ]);
});

test('progress rises while a video is converted, and deleting it stops ffmpeg and leaves nothing', async () => {
  const { tool, server, room } = await setUp();
  await tool.start('slow', 0.5);
  const id = await upload(room);
  const pid = await tool.running();
  const early = await waitForVideo(room.instructor, id, (video) => video.processingProgress > 0);
  const later = await waitForVideo(
    room.instructor,
    id,
    (video) => video.processingProgress > early.processingProgress,
  );
  expect(later).toMatchObject({ state: 'processing', playbackUrl: null });

  await room.instructor.call(videoRoutes.remove, { params: { id } });
  await expect.poll(() => isRunning(pid)).toBe(false);
  await expect.poll(() => readdir(server.ctx.scratchDir)).toEqual([]);
  await expect.poll(() => storedKeys(server, '')).toEqual([]);
  expect((await room.student.call(notificationRoutes.list)).items).toEqual([]);
});

test('a ladder holds up no other video, and is finished after a restart', async () => {
  const { tool, server, room } = await setUp();
  await tool.start('slow');
  const { id } = await addReadyVideo(room.instructor, room.course.id);
  const pid = await tool.running();
  await addReadyVideo(room.instructor, room.course.id);
  expect(await stageOf(server, id)).toBe('ladder');
  await tool.end('slow');
  await server.restart();
  expect(isRunning(pid)).toBe(false);
  await ladderIsDone(server, id);
});

test.skipIf(!existsSync('/dev/full'))(
  'a full disk is named and waited out, and leaves nothing behind',
  async () => {
    const { tool, server, room } = await setUp();
    await tool.start('full');
    const id = await upload(room);
    expect(await waitForVideo(room.instructor, id, ({ error }) => error !== null)).toMatchObject({
      state: 'processing',
      error: expect.stringContaining('storage is full'),
    });
    await tool.end('full');
    expect(await waitForVideo(room.instructor, id)).toMatchObject({ state: 'ready', error: null });
    await ladderIsDone(server, id);
    const posters = async () => (await storedKeys(server, '')).filter((key) => key.endsWith('.jpg'));
    await expect.poll(posters).toHaveLength(1);
  },
);

test('a conversion that is killed again and again fails with a cause, and Retry starts it afresh', async () => {
  const { tool, room } = await setUp();
  await tool.start('slow');
  const id = await upload(room);
  for (const conversion of [0, 1, 2]) process.kill(await tool.running(conversion), 'SIGKILL');
  expect(await waitForVideo(room.instructor, id)).toMatchObject({ error: expect.stringContaining('memory') });
  await tool.end('slow');
  await room.instructor.call(videoRoutes.retry, { params: { id } });
  expect((await waitForVideo(room.instructor, id)).state).toBe('ready');
});

test('a bad subtitle file in mid-conversion holds the video back until Retry, which converts nothing', async () => {
  const { server, room } = await setUp();
  const { putFile } = server.ctx.storage;
  vi.spyOn(server.ctx.storage, 'putFile').mockImplementationOnce(async (key, path) => {
    await room.instructor.send(subtitleRoutes.put, {
      params: { id, lang: 'en' },
      body: Buffer.from('Notes'),
    });
    return putFile(key, path);
  });
  const id = await upload(room);
  await expect.poll(() => stageOf(server, id)).toBe('ladder');
  expect(await waitForVideo(room.instructor, id)).toMatchObject({
    state: 'failed',
    errorSource: 'subtitles',
  });
  expect((await room.student.call(notificationRoutes.list)).items).toEqual([]);
  expect((await room.instructor.call(videoRoutes.retry, { params: { id } })).state).toBe('ready');
  expect((await room.student.call(notificationRoutes.list)).items).toHaveLength(1);
});
