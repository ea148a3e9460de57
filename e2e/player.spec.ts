import { videoRoutes } from '@vlm/contract/videos';
import { PASSWORD } from '../server/test/support/client';
import { addReadyVideo } from '../server/test/support/videos';
import { button, field, seen } from './support/discussion';
import { layoutFaults } from './support/layout';
import { overlayOf, playheadOf, setPlaying, setSpeed, vttOf } from './support/subtitles';
import { expect, review, test } from './support/test';

const property = (page, name) => page.locator('video').evaluate((video, name) => video[name], name);
const expectPast = (page, seconds) => expect.poll(() => playheadOf(page)).toBeGreaterThanOrEqual(seconds);

/** Presses Tab until `target` has the focus, which must then show. */
async function tabTo(page, target) {
  await target.waitFor();
  const focused = () => target.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 30 && !(await focused()); presses++) await page.keyboard.press('Tab');
  await expect(target).toBeFocused();
  // A text box shows it by its caret and its border.
  if (!(await target.evaluate((element) => element.matches('input'))))
    await expect(target).not.toHaveCSS('outline-style', 'none');
}

test('the core job works by keyboard alone, and survives Back, Forward and a reload', async ({
  room,
  open,
}) => {
  const { course, instructor, student } = room;
  const subtitles = vttOf([
    [0, 192_000, 'Welcome'],
    [192_000, 400_000, 'This is photosynthesis'],
    [400_000, 600_000, 'Goodbye'],
  ]);
  const { id } = await addReadyVideo(instructor, course.id, { seconds: 600, subtitles });
  const page = await open();
  const type = (target, text) => tabTo(page, target).then(() => page.keyboard.type(text));
  const press = (target, key = 'Enter') => tabTo(page, target).then(() => page.keyboard.press(key));
  const named = (name) => page.getByRole('button', { name });

  await type(field(page, 'E-mail address'), student.user.email);
  await type(page.getByLabel('Password', { exact: true }), `${PASSWORD}\n`);
  await press(named(course.name));
  await type(field(page, 'Search what is said in the videos'), 'photo');
  await press(named(/^03:12/));
  await expectPast(page, 192.2);
  await press(named(/^Subtitles/));
  await press(named('Translate…'));
  await type(field(page, 'Search languages'), 'hindi');
  await press(named(/^Hindi/));
  await expect(overlayOf(page)).toHaveText('[hi] This is photosynthesis');
  await press(named(/^06:40/));
  await expect(overlayOf(page)).toHaveText('[hi] Goodbye');
  await press(page.getByRole('slider', { name: 'Position' }), 'PageUp');
  await expectPast(page, 460);

  await page.goBack();
  await expect(field(page, 'Search what is said in the videos')).toHaveValue('photo');
  await page.goForward();
  await expectPast(page, 460);
  await page.reload();
  await expect(page).toHaveURL(new RegExp(`/videos/${id}$`));
  await expectPast(page, 460);
  await expect(overlayOf(page)).toHaveText('[hi] Goodbye');
});

test('the list, the hits and the player fit a small phone and a zoom of 200%', async ({ room, open }) => {
  const { course, instructor } = room;
  const title = 'Week_4_GMT20270105-091500_Recording التمثيل الضوئي في النباتات الخضراء';
  const subtitles = vttOf([[0, 60_000, 'This is called photosynthesis']]);
  await addReadyVideo(instructor, course.id, { seconds: 60, title, subtitles });
  await addReadyVideo(instructor, course.id, { title });
  const page = await open(instructor, `courses/${course.id}/videos`);
  async function expectFit(target) {
    await expect(target).toBeVisible();
    for (const [width, height] of [
      [640, 400],
      [320, 568],
      [195, 422],
    ]) {
      await page.setViewportSize({ width, height });
      await expect(page.getByRole('banner')).toBeVisible();
      await expect.poll(() => layoutFaults(page), `at ${width} px`).toEqual([]);
    }
  }
  await expectFit(page.getByRole('button', { name: /^Actions for/ }).first());
  await field(page, 'Search what is said in the videos').fill('photo');
  await expectFit(seen(page, '1 match'));
  await page.getByRole('button', { name: /^00:00/ }).click();
  await field(page, 'Search the transcript').fill('photo');
  await expectFit(seen(page, '1 of 1'));
  await page.getByRole('slider', { name: 'Position' }).press('End');
  await expectFit(button(page, 'Play next'));
});

test('a lecture has shortcuts, keeps subtitles in full screen, and resumes on another device', async ({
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
