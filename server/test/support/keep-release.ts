// npx tsx server/test/support/keep-release.ts
// Fills a server through its API, and keeps its data folder and its replies under fixtures/releases/VERSION.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { authRoutes } from '@vlm/contract/auth';
import { boardRoutes } from '@vlm/contract/board';
import { chatRoutes } from '@vlm/contract/chat';
import { courseRoutes } from '@vlm/contract/courses';
import { fileRoutes } from '@vlm/contract/files';
import { gradeRoutes } from '@vlm/contract/grades';
import { memberRoutes } from '@vlm/contract/members';
import { noteRoutes } from '@vlm/contract/notes';
import { notificationRoutes } from '@vlm/contract/notifications';
import { attemptRoutes, quizRoutes } from '@vlm/contract/quizzes';
import { urlOf } from '@vlm/contract/route';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { translationRoutes } from '@vlm/contract/translations';
import { uploadRoutes } from '@vlm/contract/uploads';
import { usageRoutes } from '@vlm/contract/usage';
import { videoRoutes } from '@vlm/contract/videos';
import { version } from '../../../package.json';
import { readConfig } from '../../src/config';
import { tableNames } from '../../src/db/bulk';
import { setupCode } from '../../src/features/auth/service';
import { startServer } from '../../src/server';
import { type Client, setUpInstitution } from './client';
import { eventually, play, translate } from './core-job';
import { addItem, answerQuiz, multi, publishedQuiz, single, takeQuiz } from './quizzes';
import { FILE, HALF, lasting, RELEASES } from './releases';
import { addReadyVideo, clip, waitForVideo } from './videos';

const folder = join(RELEASES, version);
if (existsSync(folder)) throw new Error(`${folder} exists. A released folder never changes.`);
const DATA_DIR = join(folder, 'data');
const config = readConfig({ PORT: '0', DATA_DIR, TRANSLATOR: 'prefix', LOG_LEVEL: 'error' });
const text = 'Ünïcödé 🌿 "quotes" \\ and\nlines';
const cues = (...lines: string[]) =>
  `WEBVTT\n\n${lines.map((line, at) => `00:0${at}.000 --> 00:0${at}.900\n${line}\n`).join('\n')}`;

let server = await startServer(config);
const admin = await setUpInstitution(server.url, (await setupCode(server.ctx))!);
const room = await admin.addClass();
const { course, instructor, student, classmate } = room;

// A lecture with a ladder, two tracks by people, one by the machine, and a translation that has got halfway.
const video = await addReadyVideo(instructor, course.id, {
  path: await clip({ seconds: 2, height: 720 }),
  subtitles: cues('Photosynthesis feeds the leaf.', 'Light becomes sugar.'),
  ladder: true,
});
await instructor.call(subtitleRoutes.put, {
  params: { id: video.id, lang: 'ar' },
  body: Buffer.from(cues('التمثيل الضوئي', 'الضوء')),
});
await translate(student, video.id, 'es');
server.ctx.translator.translate = async function* ({ cues: [first], signal }) {
  yield [{ ...first, text: `[fr] ${first.text}` }];
  await once(signal, 'abort');
  signal.throwIfAborted();
};
const french = { id: video.id, lang: 'fr' };
await student.call(translationRoutes.request, { params: video, body: { targetLang: 'fr' } });
await eventually(async () =>
  assert.ok((await student.call(translationRoutes.job, { params: french })).progress),
);
await student.call(videoRoutes.saveProgress, { params: video, body: { positionSec: 1 } });
await waitForVideo(instructor, await instructor.upload(course.id, 'video', 'broken.mp4', FILE));

const say = (who: Client) => who.call(chatRoutes.send, { params: course, body: { id: randomUUID(), text } });
await say(student);
await instructor.call(chatRoutes.remove, { params: await say(classmate) });
const thread = await instructor.call(boardRoutes.create, {
  params: course,
  body: { id: randomUUID(), title: 'Welcome', body: text, isAnnouncement: true, pinned: true },
});
await student.call(boardRoutes.reply, { params: thread, body: { id: randomUUID(), body: text } });
await student.call(notificationRoutes.markRead, { body: { targetId: thread.id } });
for (const visibility of ['private', 'course'] as const)
  await student.call(noteRoutes.save, {
    params: { id: randomUUID() },
    body: { courseId: course.id, title: 'Leaves', body: text, videoId: video.id, atSec: 1, visibility },
  });

// A released quiz with one marked and one unmarked attempt, and an open quiz with an attempt under way.
const quiz = await publishedQuiz(room);
const attempt = await takeQuiz(student, quiz, [single.correct, ['ATP'], [text]]);
await takeQuiz(classmate, quiz, [[], multi.correct, ['Chlorophyll']]);
const marked = { id: attempt.id, questionId: attempt.questions[2].id };
await instructor.call(attemptRoutes.mark, { params: marked, body: { points: 4.5 } });
await instructor.call(quizRoutes.release, { params: quiz });
const running = await answerQuiz(student, await publishedQuiz(room, { title: 'Open' }), [single.correct]);
const item = await addItem(room);
await instructor.call(gradeRoutes.enter, {
  params: { id: item.id, userId: student.user.id },
  body: { points: 17.5 },
});
for (const params of (await instructor.call(gradeRoutes.items, { params: course })).items)
  if (params.postable) await instructor.call(gradeRoutes.updateItem, { params, body: { posted: true } });

const fileId = await instructor.upload(course.id, 'file', 'Lehrplan ü.txt', FILE);
const discarded = await instructor.upload(course.id, 'file', 'old.txt', FILE);
const upload = await instructor.call(uploadRoutes.open, {
  body: { courseId: course.id, kind: 'file', name: 'half.txt', sizeBytes: FILE.length },
});
await instructor.call(uploadRoutes.chunk, {
  params: upload,
  query: { offset: 0 },
  body: FILE.subarray(0, HALF),
});

const invited = { email: 'invited@example.edu', displayName: 'Émile Roux', role: 'student' } as const;
const { code } = await admin.call(memberRoutes.invite, { body: { ...invited, courseId: course.id } });
await admin.send(authRoutes.signIn, { body: { email: invited.email, password: 'a guess' } });
const gone = await admin.call(courseRoutes.create, {
  body: { name: 'Gone', language: 'de', category: 'arts' },
});
await admin.call(courseRoutes.remove, { params: gone, query: { confirm: gone.name } });

// From here on no job runs and the clock stands, so the replies are those of the folder as it is kept.
await server.close();
const now = Date.now();
server = await startServer(
  { ...config, PORT: Number(new URL(server.url).port) },
  { clock: { now: () => now } },
  { serve: true, work: false },
);
await instructor.call(fileRoutes.remove, { params: { id: discarded } });

const reads = {
  student: [
    [authRoutes.me],
    [courseRoutes.list],
    [notificationRoutes.list],
    [videoRoutes.list, course],
    [videoRoutes.get, video],
    ...['en', 'ar', 'es'].map((lang) => [subtitleRoutes.cues, video, { lang }]),
    [subtitleRoutes.search, course, { q: 'SUGAR', lang: 'es' }],
    [translationRoutes.job, french, { after: 0 }],
    [chatRoutes.list, course],
    [boardRoutes.list, course],
    [boardRoutes.announcements, course],
    [boardRoutes.replies, thread],
    [noteRoutes.list, course, { scope: 'mine' }],
    [quizRoutes.list, course],
    [attemptRoutes.get, attempt],
    [attemptRoutes.get, running],
    [gradeRoutes.mine, course],
    [fileRoutes.list, course],
  ],
  instructor: [
    [videoRoutes.list, course],
    [noteRoutes.list, course, { scope: 'shared' }],
    [quizRoutes.get, quiz],
    [attemptRoutes.list, quiz],
    ...['marked', 'unmarked'].map((state) => [attemptRoutes.shortAnswers, quiz, { state }]),
    ...(await instructor.call(gradeRoutes.items, { params: course })).items.map((one) => [
      gradeRoutes.item,
      one,
    ]),
    [gradeRoutes.roster, course],
    [uploadRoutes.get, upload],
  ],
  admin: [
    [courseRoutes.list, {}, { state: 'deleted' }],
    [memberRoutes.list, {}, { courseId: course.id }],
    [memberRoutes.list, {}, { q: 'emile' }],
    [usageRoutes.courses],
  ],
};
const people = {};
for (const [name, client] of Object.entries({ student, instructor, admin })) {
  const replies = {};
  for (const [route, params, query] of reads[name])
    replies[urlOf(route, params, query)] = lasting(await client.call(route, { params, query }));
  people[name] = { email: client.user.email, refreshToken: client.session!.refreshToken, replies };
}
const ids = { videoId: video.id, fileId, uploadId: upload.id, discarded, running: running.id };
const record = { now, ...ids, code, mediaBytes: await play(student, video.id), people };
for (const table of await tableNames(server.ctx.db))
  assert.ok(await server.ctx.db.selectFrom(table).selectAll().executeTakeFirst(), `${table} has no row`);

await server.close();
for (const name of ['lock', 'scratch']) await rm(join(DATA_DIR, name), { recursive: true });
await writeFile(join(folder, 'record.json'), `${JSON.stringify(record, null, 1)}\n`);
