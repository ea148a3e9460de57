import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { authRoutes } from '@vlm/contract/auth';
import { chatRoutes } from '@vlm/contract/chat';
import { courseRoutes } from '@vlm/contract/courses';
import { notificationRoutes } from '@vlm/contract/notifications';
import { uploadRoutes } from '@vlm/contract/uploads';
import { videoRoutes } from '@vlm/contract/videos';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findProgram } from '../../../scripts/programs';
import { download } from '../support/backup';
import { setUpInstitution } from '../support/client';
import { eventually, play, runCoreJob, translate } from '../support/core-job';
import { spawnServer } from '../support/process';
import { startPostgres, startSeaweed } from '../support/services';
import { runSql } from '../support/sql';
import { clip, waitForVideo } from '../support/videos';

const folder = await mkdtemp(join(tmpdir(), 'vlm-cluster-'));
const [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);

// The workers' ffprobe says in which worker's folder it runs, and waits while the gate is shut, so a test can act mid-job.
const [gate, caller] = [join(folder, 'gate'), join(folder, 'caller')];
const wait = `if [ -e ${gate} ]; then pwd > ${caller}; while [ -e ${gate} ]; do sleep 0.05; done; fi`;
for (const [name, before] of [
  ['ffmpeg', ''],
  ['ffprobe', wait],
])
  await writeFile(join(folder, name), `#!/bin/sh\n${before}\nexec ${findProgram(name)} "$@"\n`, {
    mode: 0o755,
  });

const shared = {
  ...(await postgres.newDatabase()),
  ...(await seaweed.newBucket()),
  PORT: '0',
  TRANSLATOR: 'prefix',
  JOB_LOCK_SECONDS: '4',
  FFMPEG_PATH: join(folder, 'ffmpeg'),
};
const processes = [];
async function startNode(command: 'serve' | 'worker') {
  const options = { args: [command], ...(command === 'worker' && { ready: /(waiting for jobs)/ }) };
  const name = randomUUID();
  const node = { name, ...(await spawnServer({ ...shared, DATA_DIR: join(folder, name) }, options)) };
  processes.push(node);
  return node;
}
afterAll(async () => {
  await Promise.all(processes.map((node) => node.stop('SIGKILL')));
  await Promise.all([postgres.remove(), seaweed.remove(), rm(folder, { recursive: true })]);
});

let a, b, admin, course, instructor, student, classmate, video;
beforeAll(async () => {
  // All four migrate the empty database at once.
  [a, b] = await Promise.all((['serve', 'serve', 'worker', 'worker'] as const).map(startNode));
  admin = await setUpInstitution(a.url, b.setupCode);
  ({ course, instructor, student, classmate, video } = await runCoreJob(admin));
});

/** Uploads a video, and returns once a worker is in the middle of it. */
async function startHeldVideo() {
  await expect
    .poll(() => runSql(shared.DATABASE_URL, `select id from videos where stage <> 'done'`))
    .toEqual([]);
  await rm(caller, { force: true });
  await writeFile(gate, '');
  const id = await instructor.upload(course.id, 'video', 'held.mp4', await readFile(await clip()));
  await expect.poll(() => readFile(caller, 'utf8')).toContain('scratch');
  const where = await readFile(caller, 'utf8');
  return { id, worker: processes.find(({ name }) => where.includes(name)) };
}

const renditionsOf = (id: string) =>
  runSql(
    shared.DATABASE_URL,
    `select count(*) from renditions join videos v on v.id = "videoId" where v.id = '${id}' and stage = 'done'`,
  );

async function expectProcessedOnce(id: string) {
  expect(await eventually(() => waitForVideo(instructor, id))).toMatchObject({ state: 'ready' });
  await expect.poll(() => renditionsOf(id)).toEqual(await renditionsOf(video.id));
  await play(student.at(b.url), id);
  const { items } = await student.call(notificationRoutes.list);
  expect(items.filter(({ targetId }) => targetId === id)).toHaveLength(1);
}

async function expectChatAcrossNodes() {
  const listener = await classmate.at(b.url).connect(course.id);
  const id = randomUUID();
  await student.call(chatRoutes.send, { params: course, body: { id, text: 'Hello from the other node' } });
  const frame = await Promise.race([listener.next('message'), listener.closed]);
  listener.socket.close();
  expect(frame).toMatchObject({ message: { id } });
}

test('what one node processed and translated, the other serves', async () => {
  expect(await play(student.at(b.url), video.id)).toBeGreaterThan(1000);
  const [viaA, viaB] = await Promise.all([
    translate(student, video.id, 'fr'),
    translate(classmate.at(b.url), video.id, 'fr'),
  ]);
  expect(viaA).toMatchObject([{ text: '[fr] Photosynthesis feeds the leaf.' }]);
  expect(viaB).toEqual(viaA);
});

test('the chunks of one upload may go to different nodes, and both may complete it', async () => {
  const bytes = randomBytes(18 * 2 ** 20);
  const nodes = [instructor, instructor.at(b.url)];
  const body = { courseId: course.id, kind: 'file', name: 'data.bin', sizeBytes: bytes.length } as const;
  const upload = await instructor.call(uploadRoutes.open, { body });
  for (let turn = 0, offset = 0; offset < bytes.length; turn++) {
    const chunk = bytes.subarray(offset, offset + upload.chunkBytes);
    ({ offset } = await nodes[turn % 2].call(uploadRoutes.chunk, {
      params: upload,
      query: { offset },
      body: chunk,
    }));
  }
  await Promise.all(nodes.map((node) => node.call(uploadRoutes.complete, { params: upload })));
  expect((await download(student.at(b.url), upload.id)).equals(bytes)).toBe(true);
});

test('messages and revocations cross nodes, for sockets and for media links', async () => {
  await expectChatAcrossNodes();
  const guest = (await admin.addPerson('student')).at(b.url);
  await admin.enrol(course.id, guest);
  const { playbackUrl } = await guest.call(videoRoutes.get, { params: video });
  const status = async () => (await fetch(b.url + playbackUrl)).status;
  expect(await status()).toBe(200);
  const { frames, socket } = await guest.connect(course.id);
  await admin.call(courseRoutes.revoke, { params: { id: course.id, userId: guest.user.id } });
  await expect
    .poll(() => frames)
    .toContainEqual(expect.objectContaining({ courseId: course.id, revoked: true }));
  expect(await status()).toBe(404);
  socket.close();
});

test('a worker killed in the middle of a video loses it to the other', async () => {
  const { id, worker } = await startHeldVideo();
  await worker.stop('SIGKILL');
  await rm(gate);
  await expectProcessedOnce(id);
  await startNode('worker');
});

test('a frozen worker that wakes after another has done its job changes nothing', async () => {
  const { id, worker } = await startHeldVideo();
  worker.child.kill('SIGSTOP');
  await rm(gate);
  await expectProcessedOnce(id);
  worker.child.kill('SIGCONT');
  await expect.poll(worker.output).toContain('the job queue failed');
  await worker.stop();
  await expectProcessedOnce(id);
  await startNode('worker');
});

test('while PostgreSQL is down the nodes say so, and after it they carry on by themselves', async () => {
  const { id } = await startHeldVideo();
  const { closed } = await classmate.at(b.url).connect(course.id);
  await postgres.stop('SIGQUIT');
  await rm(gate);
  for (const route of [authRoutes.health, courseRoutes.list])
    expect(await student.send(route)).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });

  await postgres.start();
  // The socket is told to reconnect, which makes its client fetch what it missed.
  expect(await closed).toBe(1012);
  await expectProcessedOnce(id);
  await eventually(expectChatAcrossNodes);
  await runCoreJob(admin.at(b.url));
});

test('while storage is down uploads say so and a video waits, and after it both go on', async () => {
  const { id } = await startHeldVideo();
  const upload = await instructor.call(uploadRoutes.open, {
    body: { courseId: course.id, kind: 'file', name: 'a', sizeBytes: 3 },
  });
  const chunk = { params: upload, query: { offset: 0 }, body: Buffer.from('abc') };
  await seaweed.stop();
  await rm(gate);
  expect(await instructor.send(uploadRoutes.chunk, chunk)).toMatchObject({
    status: 503,
    body: { code: 'storage_unavailable' },
  });
  expect(await waitForVideo(instructor, id, ({ error }) => !!error)).toMatchObject({
    state: 'processing',
    error: expect.stringContaining('media storage'),
  });

  await seaweed.start();
  await instructor.call(uploadRoutes.chunk, chunk);
  await eventually(() => instructor.call(uploadRoutes.complete, { params: upload }));
  expect(String(await download(student, upload.id))).toBe('abc');
  await expectProcessedOnce(id);
});

test('every node that is left shuts down cleanly, and none has logged the key to the store', async () => {
  const running = processes.filter(({ child }) => child.exitCode === null && child.signalCode === null);
  await Promise.all(running.map((node) => node.stop()));
  expect(running.map(({ child }) => child.exitCode)).toEqual([0, 0, 0, 0]);
  expect(processes.map((node) => node.output()).join('')).not.toContain(shared.S3_SECRET_ACCESS_KEY);
});
