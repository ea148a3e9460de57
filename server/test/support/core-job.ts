import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { boardRoutes } from '@vlm/contract/board';
import { chatRoutes } from '@vlm/contract/chat';
import { noteRoutes } from '@vlm/contract/notes';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { translationRoutes } from '@vlm/contract/translations';
import { videoRoutes } from '@vlm/contract/videos';
import type { Client } from './client';
import { publishedQuiz, takeQuiz } from './quizzes';
import { addReadyVideo } from './videos';

export const SUBTITLES = 'WEBVTT\n\n00:01.000 --> 00:03.000\nPhotosynthesis feeds the leaf.\n';

/** Tries `work` until it stops throwing. */
export async function eventually<T>(work: () => Promise<T>, timeoutMs = 120_000): Promise<T> {
  for (const deadline = Date.now() + timeoutMs; ; await sleep(100)) {
    try {
      return await work();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

/** Fetches every playlist and media file of a video, as a player would. Returns the number of media bytes. */
export async function play(viewer: Client, id: string) {
  async function load(url: URL): Promise<number> {
    const response = await fetch(url);
    assert.equal(response.status, 200);
    if (!url.pathname.endsWith('.m3u8')) return (await response.arrayBuffer()).byteLength;
    const links = (await response.text()).matchAll(/^[^#\s]\S*|(?<=URI=")[^"]+/gm);
    const sizes = await Promise.all([...new Set([...links].flat())].map((link) => load(new URL(link, url))));
    return sizes.reduce((sum, size) => sum + size, 0);
  }
  const { playbackUrl } = await viewer.call(videoRoutes.get, { params: { id } });
  const bytes = await load(new URL(playbackUrl!, viewer.url));
  assert.ok(bytes > 1000);
  return bytes;
}

/** Asks for a translation and returns its cues once it is done. */
export async function translate(viewer: Client, id: string, lang: string) {
  await viewer.call(translationRoutes.request, { params: { id }, body: { targetLang: lang } });
  await eventually(async () =>
    assert.equal((await viewer.call(translationRoutes.job, { params: { id, lang } })).state, 'done'),
  );
  return (await viewer.call(subtitleRoutes.cues, { params: { id }, query: { lang } })).items;
}

/** Upload, process, play, search and translate, in a new course of a server with the prefix translator. */
export async function runCoreJob(admin: Client) {
  const room = await admin.addClass();
  const { course, instructor, student } = room;
  const video = await addReadyVideo(instructor, course.id, { subtitles: SUBTITLES });
  await play(student, video.id);
  const hits = await student.call(subtitleRoutes.search, { params: course, query: { q: 'photosynthesis' } });
  assert.deepEqual(
    hits.items.map(({ startMs }) => startMs),
    [1000],
  );
  assert.equal((await translate(student, video.id, 'es'))[0].text, '[es] Photosynthesis feeds the leaf.');
  return { ...room, video };
}

/** The core job, and then something in each of the course's other tabs. */
export async function useEverything(admin: Client) {
  const room = await runCoreJob(admin);
  const { course, instructor, student, video } = room;
  const awkward = 'Ünïcödé 🌿 \u2028 "quotes" \\ and\nlines';
  await student.call(videoRoutes.saveProgress, { params: video, body: { positionSec: 2 } });
  await student.call(chatRoutes.send, { params: course, body: { id: randomUUID(), text: awkward } });
  const thread = await instructor.call(boardRoutes.create, {
    params: course,
    body: { id: randomUUID(), title: 'Welcome', body: awkward, isAnnouncement: true },
  });
  await student.call(boardRoutes.reply, { params: thread, body: { id: randomUUID(), body: 'Thanks' } });
  await student.call(noteRoutes.save, {
    params: { id: randomUUID() },
    body: {
      courseId: course.id,
      title: 'Leaves',
      body: awkward.repeat(3000),
      videoId: video.id,
      atSec: 1,
      visibility: 'course',
    },
  });
  await takeQuiz(student, await publishedQuiz(room), [['Chloroplasts'], [], [awkward]]);
  const fileId = await instructor.upload(course.id, 'file', 'syllabus.txt', Buffer.from(awkward));
  return { ...room, fileId };
}
