import { authRoutes } from '@vlm/contract/auth';
import { courseRoutes } from '@vlm/contract/courses';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { videoRoutes } from '@vlm/contract/videos';
import { expect, onTestFinished, test } from 'vitest';
import { fillDemo } from '../src/commands/demo';
import { Client } from './support/client';
import { testServer } from './support/server';

test('everyone in the demo can sign in, and find the lecture by its subtitles', async () => {
  const server = await testServer({ empty: true });
  onTestFinished(() => server.close());
  const signIns = await fillDemo(server.ctx);
  expect(signIns.map(({ role }) => role)).toEqual(['admin', 'instructor', 'student', 'student']);
  expect(new Set(signIns.map(({ password }) => password)).size).toBe(4);
  for (const { email, password } of signIns) {
    const session = await server.anonymous.call(authRoutes.signIn, { body: { email, password } });
    const person = new Client(server.url, session);
    const params = { id: (await person.call(courseRoutes.list)).items[0].id };
    await expect
      .poll(async () => (await person.call(videoRoutes.list, { params })).items)
      .toMatchObject([{ title: 'Photosynthesis', state: 'ready', durationSec: 240, hasSubtitles: true }]);
    const { items } = await person.call(subtitleRoutes.search, { params, query: { q: 'rubisco' } });
    expect(items).toMatchObject([{ startMs: 155_000 }]);
  }
  await expect(fillDemo(server.ctx)).rejects.toThrow('already set up');
});
