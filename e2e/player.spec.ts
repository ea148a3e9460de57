import { videoRoutes } from '@vlm/contract/videos';
import { addReadyVideo } from '../server/test/support/videos';
import { button, field } from './support/discussion';
import { overlayOf, playheadOf, setPlaying, setSpeed, vttOf } from './support/subtitles';
import { expect, review, test } from './support/test';

const property = (page, name) => page.locator('video').evaluate((video, name) => video[name], name);
const expectPast = (page, seconds) => expect.poll(() => playheadOf(page)).toBeGreaterThanOrEqual(seconds);

test('a lecture works by keyboard, keeps subtitles in full screen, and resumes on another device', async ({
  room,
  open,
}) => {
  const { course, instructor, student } = room;
  const subtitles = vttOf([[0, 600_000, 'Always here']]);
  const video = await addReadyVideo(instructor, course.id, { seconds: 600, title: 'Cells', subtitles });
  await addReadyVideo(instructor, course.id, { seconds: 600, title: 'Leaves' });
  const page = await open(student, `videos/${video.id}`);
  await setPlaying(page, true);
  await page.keyboard.press('k');
  await expect.poll(() => property(page, 'paused')).toBe(true);
  for (const key of ['5', 'l', 'l', 'j']) await page.keyboard.press(key);
  await expect.poll(() => playheadOf(page)).toBeCloseTo(310, 0);
  await review(page, 'player');

  await page.keyboard.press('f');
  await expect.poll(() => page.evaluate(() => !!document.fullscreenElement)).toBe(true);
  await expect(overlayOf(page)).toHaveText('Always here');
  await expect(overlayOf(page)).toHaveCSS('font-size', '14px');
  await page.keyboard.press('f');
  await setSpeed(page, 0.5);
  await setPlaying(page, true);
  await expectPast(page, 310.5);
  await page.getByRole('button', { name: 'Next: Leaves' }).click();
  await expect(page.getByRole('heading', { name: 'Leaves' })).toBeVisible();
  await expect.poll(() => property(page, 'playbackRate')).toBe(0.5);
  await expect
    .poll(async () => (await student.call(videoRoutes.get, { params: video })).watched?.positionSec)
    .toBeGreaterThanOrEqual(310);
  await page.close();

  const other = await open(student, `courses/${course.id}/videos`);
  await expect(other.getByText('Continue watching')).toBeVisible();
  await review(other, 'videos');
  await other.getByRole('button', { name: /^Cells/ }).click();
  await expectPast(other, 310);
});

test('data saver plays the smallest picture from the same place', async ({ room, open }) => {
  const options = { kind: 'camera', height: 360, seconds: 20, ladder: true } as const;
  const { id, qualities } = await addReadyVideo(room.instructor, room.course.id, options);
  const page = await open(room.student, `videos/${id}`);
  await setPlaying(page, false);
  await page.keyboard.press('5');
  for (const [name, { height }] of [
    [/^360p/, qualities.at(-1)],
    [/^Data saver/, qualities[0]],
  ]) {
    await page.getByRole('button', { name: /^Quality/ }).click();
    await page.getByRole('radio', { name }).click();
    await expect.poll(() => property(page, 'videoHeight')).toBe(height);
    await expect.poll(() => playheadOf(page)).toBeCloseTo(10, 0);
  }
});

test('an instructor renames, moves and deletes videos', async ({ room, open }) => {
  const { course, instructor, student } = room;
  for (const title of ['One', 'Two']) await addReadyVideo(instructor, course.id, { title });
  const titles = async () =>
    (await student.call(videoRoutes.list, { params: course })).items.map(({ title }) => title);
  const page = await open(instructor, `courses/${course.id}/videos`);
  await button(page, 'Actions for Two').click();
  await button(page, 'Rename or move').click();
  await field(page, 'Title').fill('Welcome');
  await field(page, 'Position in the course').fill('1');
  await button(page, 'Save').click();
  await expect.poll(titles).toEqual(['Welcome', 'One']);
  await review(page, 'videos-instructor');
  await button(page, 'Actions for One').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete video').click();
  await expect.poll(titles).toEqual(['Welcome']);
});
