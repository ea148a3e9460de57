import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { stat, symlink, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { authRoutes } from '@vlm/contract/auth';
import { courseRoutes } from '@vlm/contract/courses';
import { fileRoutes } from '@vlm/contract/files';
import { uploadRoutes } from '@vlm/contract/uploads';
import { videoRoutes } from '@vlm/contract/videos';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { findProgram } from '../../scripts/programs';
import { tempFolder } from './support/backup';
import { runCli } from './support/cli';
import { Client, PASSWORD, setUpInstitution } from './support/client';
import { play, useEverything } from './support/core-job';
import { sourceCli, spawnServer } from './support/process';
import { emptySettings } from './support/settings';

const settings = await emptySettings();
const env = { ...settings.env, LOG_LEVEL: 'debug', WEB_DIR: join(settings.env.DATA_DIR, 'web') };
const watcher = ['--import', new URL('support/watch-network.mjs', import.meta.url).href];
const server = await spawnServer(env, { cli: [...watcher, ...sourceCli] });
afterAll(async () => {
  await server.stop('SIGKILL');
  await settings.remove();
});
let admin, room, course, instructor, student;
beforeAll(async () => {
  admin = await setUpInstitution(server.url, server.setupCode!);
  ({ course, instructor, student } = room = await useEverything(admin));
});

test('in normal use the server connects to no other host', () => {
  const hosts = [...server.output().matchAll(/^network: (\S+)/gm)].map(([, host]) => host);
  const database = env.DATABASE_URL ? [new URL(env.DATABASE_URL).hostname] : [];
  expect([...new Set(hosts)].sort()).toEqual([...new Set(['127.0.0.1', ...database])].sort());
  expect(server.output()).toContain('network: 127.0.0.1 self-check');
});

test('the log is JSON lines with no password, token, code, signed link or search', async () => {
  const { downloadUrl } = await student.call(fileRoutes.get, { params: { id: room.fileId } });
  const { playbackUrl } = await student.call(videoRoutes.get, { params: room.video });
  for (const path of [
    downloadUrl,
    playbackUrl,
    `/nowhere${downloadUrl}`,
    `/app/setup?code=${server.setupCode}`,
  ])
    await (await fetch(server.url + path)).text();
  (await student.connect(course.id)).socket.close();
  const { email } = student.user;
  await student.send(authRoutes.signIn, { body: { email, password: 'not the password' } });
  await student.call(authRoutes.refresh, { body: { refreshToken: student.session!.refreshToken } });
  await expect.poll(server.output).toContain('POST /auth/refresh');

  const lines = server
    .output()
    .split('\n')
    .filter((line) => line && !/^(Set up your|network:)/.test(line));
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ req: 'POST /auth/login', status: 401 }),
  );
  const { accessToken, refreshToken } = student.session!;
  const links = [downloadUrl, playbackUrl!].map((path) => path.split('/')[2]);
  for (const secret of [
    PASSWORD,
    'not the password',
    accessToken,
    refreshToken,
    server.setupCode,
    'photosynthesis',
    ...links,
  ])
    expect(lines.join('\n')).not.toContain(secret);
});

test('a second server on the data folder or on the port is refused in one line', async () => {
  const other = { ...env, LOG_LEVEL: 'error', DATA_DIR: await tempFolder(), PORT: new URL(server.url).port };
  expect(await Promise.all([runCli(env), runCli(other, 'serve')])).toEqual([
    {
      status: 1,
      stdout: '',
      stderr: `vlm: Another vlm is using ${env.DATA_DIR}. Stop it, or give this one another DATA_DIR.\n`,
    },
    {
      status: 1,
      stdout: '',
      stderr: `vlm: PORT ${other.PORT} is in use. Stop what is using it, or set another PORT.\n`,
    },
  ]);
});

test.each([
  [{ PORT: 'eighty' }, [], /^vlm: PORT must be a whole number.*\n$/],
  [{ FFMPEG_PATH: '/nowhere/ffmpeg' }, [], /^vlm: Cannot run \/nowhere\/ffmpeg\. .*FFMPEG_PATH.*\n$/],
  [{}, ['worker'], /^vlm: A separate worker needs DATABASE_URL and S3_BUCKET.*\n$/],
  [{}, ['serve', '--demo'], /^error: --demo does not go with 'serve'/],
  [{}, ['bakup'], /^error: unknown command 'bakup'/],
])('%j %j is refused with its cause', async (more, args, message) => {
  expect(await runCli({ ...env, ...more }, ...args)).toEqual({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});

test('an ffmpeg without its ffprobe is refused before anyone uploads', async () => {
  const FFMPEG_PATH = join(await tempFolder(), 'ffmpeg');
  await symlink(findProgram('ffmpeg')!, FFMPEG_PATH);
  expect(await runCli({ ...env, FFMPEG_PATH })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^vlm: Cannot run the ffprobe beside .*FFMPEG_PATH/),
  });
});

test("Node's warnings are log lines too, and the S3 client adds none", async () => {
  const empty = await emptySettings();
  onTestFinished(empty.remove);
  const bucket = {
    S3_ENDPOINT: server.url,
    S3_BUCKET: 'a',
    S3_ACCESS_KEY_ID: 'a',
    S3_SECRET_ACCESS_KEY: 'a',
  };
  const warner = [
    '--import',
    'data:text/javascript,process.on("SIGHUP",()=>process.emitWarning("Mind this"))',
  ];
  const node = await spawnServer(
    { ...empty.env, ...bucket, LOG_LEVEL: 'warn' },
    { cli: [...warner, ...sourceCli] },
  );
  onTestFinished(() => node.stop());
  node.child.kill('SIGHUP');
  await expect.poll(node.output).toContain('"msg":"Mind this"');
  expect(node.output()).not.toMatch(/Warning:|AWS/);
});

test('doctor and backup run beside the server, and leave its work in progress alone', async () => {
  const draft = join(env.DATA_DIR, 'scratch', 'draft');
  await writeFile(draft, '');
  const folder = await tempFolder();
  const [doctor, backup] = await Promise.all([runCli(env, 'doctor'), runCli(env, 'backup', folder)]);
  expect(doctor.stdout).toMatch(
    /^ok +ffmpeg +version .*\nok +database .*up to date\nok +storage .*\n[^]*FAIL +web app/,
  );
  expect(doctor.status).toBe(1);
  expect(backup).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^Saved \d+ rows and \d+ media objects/),
  });
  expect(existsSync(draft)).toBe(true);
  for (const path of [join(env.DATA_DIR, env.DATABASE_URL ? 'media' : 'vlm.db'), join(folder, 'rows')])
    expect((await stat(path)).mode & 0o077, `${path} is closed to other users`).toBe(0);

  const target = await emptySettings();
  onTestFinished(target.remove);
  expect((await runCli(target.env, 'restore', folder)).stdout).toMatch(/^Restored \d+ rows/);
});

test('a locked-out admin gets a link that sets a new password', async () => {
  const { stdout } = await runCli(
    { ...env, PUBLIC_URL: 'https://learn.example.edu' },
    'reset-password',
    admin.user.email,
  );
  const [, code] = /https:\/\/learn\.example\.edu\/app\/invite\?code=(\S+)/.exec(stdout)!;
  const { user } = await admin.call(authRoutes.redeem, { body: { code, password: 'a new password' } });
  expect(user.id).toBe(admin.user.id);
});

test('--demo prints sign-ins that work, and a course that plays', async () => {
  const empty = await emptySettings();
  onTestFinished(empty.remove);
  const demo = await spawnServer(empty.env, { args: ['--demo'] });
  onTestFinished(() => demo.stop());
  const [, email, password] = /^ +student +(\S+) +(\S+)$/m.exec(demo.output())!;
  const visitor = new Client(demo.url);
  visitor.session = await visitor.call(authRoutes.signIn, { body: { email, password } });
  const [sample] = (await visitor.call(courseRoutes.list)).items;
  const lectures = async () => (await visitor.call(videoRoutes.list, { params: sample })).items;
  await expect.poll(lectures).not.toEqual([]);
  const [lecture] = await lectures();
  expect(await play(visitor, lecture.id)).toBeGreaterThan(0);
});

test('the help names every command and the settings', async () => {
  const { stdout } = await runCli({}, '--help');
  for (const word of [
    'serve',
    'worker',
    'backup',
    'restore',
    'doctor',
    'reset-password',
    'models',
    '--demo',
    'DATABASE_URL',
  ])
    expect(stdout).toContain(`  ${word} `);
});

test('at shutdown a request under way is finished', async () => {
  const { id } = await instructor.call(uploadRoutes.open, {
    body: { courseId: course.id, kind: 'file', name: 'a', sizeBytes: 4 },
  });
  const chunk = request(`${server.url}/uploads/${id}?offset=0`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${instructor.session!.accessToken}`,
      'content-type': 'application/octet-stream',
      'content-length': 4,
      expect: '100-continue',
    },
  });
  await once(chunk, 'continue');
  const stopped = server.stop();
  await expect.poll(server.output).toContain('shutting down');
  const [response] = await once(chunk.end('abcd'), 'response');
  expect(await json(response)).toEqual({ offset: 4 });
  await stopped;
  expect(server.child.exitCode).toBe(0);
});
