import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { authRoutes } from '@vlm/contract/auth';
import { attemptRoutes } from '@vlm/contract/quizzes';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { uploadRoutes } from '@vlm/contract/uploads';
import { videoRoutes } from '@vlm/contract/videos';
import { describe, expect, onTestFinished, test } from 'vitest';
import { version } from '../../package.json';
import { backUp } from '../src/commands/backup';
import { restore } from '../src/commands/restore';
import { startServer } from '../src/server';
import { download, emptyConfig, tempFolder } from './support/backup';
import { Client, PASSWORD } from './support/client';
import { play } from './support/core-job';
import { FILE, HALF, RELEASES } from './support/releases';
import { storedKeys } from './support/storage';

const releases = readdirSync(RELEASES);

test('this version has a kept data folder', () => expect(releases).toContain(version));

describe.each(releases)('the data folder of release %s', (release) => {
  const record = JSON.parse(readFileSync(join(RELEASES, release, 'record.json'), 'utf8'));

  async function copy() {
    const config = await emptyConfig({ DATABASE_URL: '' });
    await cp(join(RELEASES, release, 'data'), config.DATA_DIR, { recursive: true });
    return config;
  }

  /** With TEST_DATABASE_URL, this moves it to PostgreSQL. */
  async function restoredCopy() {
    const [backup, config] = [await tempFolder(), await emptyConfig()];
    await backUp(await copy(), backup);
    await restore(config, backup);
    return config;
  }

  /** At the moment when it was kept, so that nothing in it has expired. */
  async function serve(config, work: boolean) {
    const server = await startServer(config, { clock: { now: () => record.now } }, { serve: true, work });
    onTestFinished(server.close);
    const anonymous = new Client(server.url);
    const as = async (name: string) =>
      new Client(server.url, await anonymous.call(authRoutes.refresh, { body: record.people[name] }));
    return { server, anonymous, as };
  }

  test.each([
    ['opened', copy],
    ['backed up and restored', restoredCopy],
  ])('%s, gives every reply and all the media that it gave then', async (_, prepare) => {
    const { server, anonymous, as } = await serve(await prepare(), false);
    for (const [name, { email, replies }] of Object.entries<typeof record>(record.people)) {
      await anonymous.call(authRoutes.signIn, { body: { email, password: PASSWORD } });
      const person = await as(name);
      for (const [path, reply] of Object.entries<object>(replies))
        expect((await person.send({ method: 'GET', path, summary: '' })).body, path).toMatchObject(reply);
    }
    const student = await as('student');
    expect(await play(student, record.videoId)).toBe(record.mediaBytes);
    const { posterUrl } = await student.call(videoRoutes.get, { params: { id: record.videoId } });
    expect((await fetch(server.url + posterUrl)).headers.get('content-type')).toBe('image/jpeg');
    expect(await download(student, record.fileId)).toEqual(FILE);
  });

  test('goes on with what was under way', async () => {
    const { server, anonymous, as } = await serve(await copy(), true);
    const [student, instructor] = [await as('student'), await as('instructor')];
    await anonymous.call(authRoutes.redeem, { body: { code: record.code, password: PASSWORD } });

    const params = { id: record.uploadId };
    await instructor.call(uploadRoutes.chunk, { params, query: { offset: HALF }, body: FILE.subarray(HALF) });
    await instructor.call(uploadRoutes.complete, { params });
    expect(await download(student, record.uploadId)).toEqual(FILE);

    await student.call(attemptRoutes.submit, { params: { id: record.running } });
    expect((await instructor.call(attemptRoutes.get, { params: { id: record.running } })).score).toBe(2);

    const french = () =>
      student.call(subtitleRoutes.cues, { params: { id: record.videoId }, query: { lang: 'fr' } });
    await expect
      .poll(async () => (await french()).items.map(({ text }) => text))
      .toEqual(['[fr] Photosynthesis feeds the leaf.', '[fr] Light becomes sugar.']);
    await expect.poll(async () => (await storedKeys(server, '')).join()).not.toContain(record.discarded);
  });
});
