import { boardRoutes } from '@vlm/contract/board';
import { chatRoutes } from '@vlm/contract/chat';
import { noteRoutes } from '@vlm/contract/notes';
import {
  changeSettings,
  noteCall,
  replyTo,
  say,
  startThread,
  writeNote,
} from '../server/test/support/discussion';
import { addReadyVideo } from '../server/test/support/videos';
import { button, field, seen, tab } from './support/discussion';
import { expect, review, test } from './support/test';

test('acceptance 6: a chat message sent on one device appears on the other', async ({ room, open }) => {
  const path = `courses/${room.course.id}/chat`;
  const student = await open(room.student, path);
  const instructor = await open(room.instructor, path);
  await expect(seen(instructor, 'No messages yet')).toBeVisible();
  await review(student, 'chat-empty');
  // With HTTP cut, it can only have gone by the socket both ways.
  for (const page of [student, instructor]) await page.route('**/messages*', () => {});

  await field(student, 'Message').fill('Is <b>light</b> a reactant? 🌱');
  await field(student, 'Message').press('Enter');
  await expect(seen(instructor, 'Is <b>light</b> a reactant? 🌱')).toBeVisible();
  await expect(field(student, 'Message')).toHaveValue('');
  await field(instructor, 'Message').fill('It is the source of energy.\nWe come back to it on Thursday.');
  await button(instructor, 'Send').click();
  await expect(student.getByText('We come back to it on Thursday.')).toBeVisible();
  await review(instructor, 'chat');

  await expect(student.getByRole('button', { name: /^Delete/ })).toHaveCount(0);
  await button(instructor, 'Delete the message from Sam Lindqvist').click();
  await button(instructor, 'Delete').click();
  await expect(seen(student, 'This message was deleted.')).toBeVisible();
  await expect(student.getByText('a reactant')).toHaveCount(0);
});

test('a long chat opens at its end, pages back, and keeps text that is too long', async ({ room, open }) => {
  for (let count = 1; count <= 70; count++) await say(room.classmate, room.course.id, `Line ${count}`);
  const page = await open(room.student, `courses/${room.course.id}/chat`);
  await expect(seen(page, 'Line 70')).toBeInViewport();
  await say(room.classmate, room.course.id, 'Line 71');
  await expect(seen(page, 'Line 71')).toBeInViewport();

  const scrollUpTo = (target) =>
    expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, -5000);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
  await scrollUpTo(button(page, 'Show earlier messages'));
  await button(page, 'Show earlier messages').click();
  await expect(button(page, 'Show earlier messages')).toHaveCount(0);
  await expect(seen(page, 'Line 21')).toBeInViewport();
  await scrollUpTo(seen(page, 'Line 1'));
  // A screen reader follows the order in the page, which recycled rows must keep.
  const lines = await page.getByText(/^Line \d+$/).allTextContents();
  expect(lines.slice(0, 8)).toEqual([1, 2, 3, 4, 5, 6, 7, 8].map((count) => `Line ${count}`));
  await field(page, 'Message').fill('Mine');
  await field(page, 'Message').press('Enter');
  await expect(seen(page, 'Mine')).toBeInViewport();

  const long = 'word '.repeat(400) + '!';
  await field(page, 'Message').fill(long);
  await field(page, 'Message').press('Enter');
  await expect(page.getByRole('alert')).toHaveText('A message can have at most 2,000 characters.');
  await review(page, 'chat-long');
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue(long);
  const { items } = await room.student.call(chatRoutes.list, { params: { id: room.course.id } });
  expect(items.at(-1)!.text).toBe('Mine');
});

test('an instructor announces, pins and removes; announcements outlast the board', async ({ room, open }) => {
  const { course } = room;
  const question = await startThread(room.classmate, course.id);
  await replyTo(room.student, question.id, 'I am free after two.');
  await replyTo(room.classmate, question.id, 'Buy cheap essays here');
  const student = await open(room.student, `courses/${course.id}/board`);
  const instructor = await open(room.instructor, `courses/${course.id}/board`);

  await button(instructor, 'New thread').click();
  await button(instructor, 'Post').click();
  await expect(seen(instructor, 'Title is required.')).toBeVisible();
  await field(instructor, 'Title').fill('The exam moves to Friday');
  await field(instructor, 'Body').fill('Same room, at nine. Bring a calculator.');
  await instructor.getByRole('switch', { name: 'Mark as announcement' }).click();
  await review(instructor, 'thread-editor');
  await button(instructor, 'Post').click();
  await expect(button(student, 'Announcement: The exam moves to Friday')).toBeVisible();

  await seen(instructor, 'Lab partners').click();
  await button(instructor, 'Thread actions').click();
  await button(instructor, 'Pin to the top').click();
  await expect(seen(student, 'Pinned')).toBeVisible();
  await review(instructor, 'thread');
  await button(instructor, 'Remove the reply from Chen Yue').click();
  await button(instructor, 'Remove').click();
  await expect(seen(student, '1 reply')).toBeVisible();
  await review(student, 'board');
  await button(instructor, 'Thread actions').click();
  await button(instructor, 'Remove thread').click();
  await button(instructor, 'Remove').click();
  await expect(button(instructor, 'New thread')).toBeVisible();
  await expect(student.getByText('Lab partners')).toHaveCount(0);

  await changeSettings(room.instructor, course.id, { boardEnabled: false });
  await expect(tab(student, 'Board')).toHaveCount(0);
  await button(student, 'Announcement: The exam moves to Friday').click();
  await expect(seen(student, 'Same room, at nine. Bring a calculator.')).toBeVisible();
  await expect(field(student, 'Reply')).toHaveCount(0);

  await button(instructor, 'All announcements').click();
  await button(instructor, 'New announcement').click();
  await field(instructor, 'Title').fill('No lecture next week');
  await field(instructor, 'Body').fill('Read chapter four.');
  await button(instructor, 'Post').click();
  await expect
    .poll(
      async () => (await room.student.call(boardRoutes.announcements, { params: { id: course.id } })).items,
    )
    .toMatchObject([{ title: 'No lecture next week' }, { title: 'The exam moves to Friday' }]);
  await review(instructor, 'announcements');
});

test('acceptance 7: a note made at 01:05 and shared is read-only for a classmate', async ({ room, open }) => {
  const video = await addReadyVideo(room.instructor, room.course.id, { seconds: 90, title: 'Leaves' });
  const student = await open(room.student, `videos/${video.id}?atMs=65000`);
  await expect
    .poll(() => student.evaluate(() => document.querySelector('video')?.currentTime))
    .toBeGreaterThanOrEqual(65);
  await student.locator('video').evaluate(async (element: HTMLVideoElement) => {
    element.pause();
    element.currentTime = 65.2;
    await new Promise((resolve) => element.addEventListener('seeked', resolve));
  });
  await expect(student.getByText(/^01:05/).first()).toBeAttached();
  await button(student, 'Add note at this time').last().click();
  await expect(field(student, 'Time in the video')).toHaveValue('01:05');
  await field(student, 'Title').fill('Why leaves are green');
  await field(student, 'Body').fill('**Chlorophyll** reflects green light.');
  await student.getByRole('radio', { name: 'Course' }).click();
  await review(student, 'note-editor');
  await button(student, 'Save').click();

  const classmate = await open(room.classmate, `courses/${room.course.id}/notes`);
  await expect(seen(classmate, 'No notes yet')).toBeVisible();
  await tab(classmate, 'Shared with me').click();
  await expect(button(classmate, 'Play from 01:05')).toBeVisible();
  await review(classmate, 'notes');
  await seen(classmate, 'Why leaves are green').click();
  await expect(seen(classmate, 'Chlorophyll')).toBeVisible();
  await expect(classmate.getByRole('button', { name: /Edit note|Delete note/ })).toHaveCount(0);
  const noteId = classmate.url().split('/').at(-1);
  expect((await room.classmate.send(noteRoutes.save, noteCall(room.course.id, {}, noteId))).status).toBe(403);

  await button(classmate, 'Play from 01:05').click();
  await expect
    .poll(() => classmate.evaluate(() => document.querySelector('video')?.currentTime))
    .toBeGreaterThanOrEqual(65);
});

test('a note renders Markdown, and loads and runs nothing of its author', async ({ room, open }) => {
  const body = [
    '# The light reactions',
    'They need **light**, *water* and `NADP+`. See [the reading](https://example.org/reading).',
    '- Photosystem II\n- Photosystem I\n  1. absorbs\n  2. passes on',
    '> Energy is not made, only changed.',
    '| In | Out |\n|---|---|\n| H2O | O2 |',
    '```\n6 CO2 + 6 H2O -> C6H12O6 + 6 O2\n```',
    '![leaf](https://example.org/leaf.png) [click](javascript:alert(1)) <img src="https://example.org/a.png">',
  ].join('\n\n');
  const { id } = await writeNote(room.student, room.course.id, { title: 'Week 3', body });
  const page = await open(room.student, `courses/${room.course.id}/notes/${id}`);
  await expect(page.getByRole('heading', { name: 'The light reactions' })).toBeVisible();
  expect(
    await page
      .getByRole('main')
      .getByRole('link')
      .evaluateAll((all) => all.map((a) => a.getAttribute('href'))),
  ).toEqual(['https://example.org/reading', 'https://example.org/leaf.png', 'https://example.org/a.png']);
  await expect(page.getByRole('main').locator('img')).toHaveCount(0);
  await review(page, 'note');

  await button(page, 'Edit note').click();
  await field(page, 'Body').fill('Shorter.');
  const [question] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
  await question.dismiss();
  await button(page, 'Cancel').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await button(page, 'Save').click();
  await expect(seen(page, 'Shorter.')).toBeVisible();
  await button(page, 'Delete note').click();
  await button(page, 'Delete').click();
  await expect
    .poll(async () => (await room.student.send(noteRoutes.get, { params: { id } })).status)
    .toBe(404);
});
