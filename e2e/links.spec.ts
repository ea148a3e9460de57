import { courseRoutes } from '@vlm/contract/courses';
import { addReadyVideo } from '../server/test/support/videos';
import { playheadOf, setPlaying } from './support/subtitles';
import { expect, signIn, test } from './support/test';

test.use({ settings: { MEDIA_LINK_SECONDS: '12' } });

test('an expired link renews during a pause, and a revocation ends playback', async ({
  admin,
  room,
  open,
}) => {
  const { course, instructor, student } = room;
  const { id } = await addReadyVideo(instructor, course.id, { seconds: 900 });
  const page = await open(undefined, `videos/${id}`);
  const firstLink = page.waitForRequest(/\/media\/.+\.mp4$/);
  await signIn(page, student);
  const link = (await firstLink).url();
  await setPlaying(page, false);
  await expect.poll(async () => (await fetch(link)).status).toBe(403);

  await page.keyboard.press('8');
  await page.keyboard.press('k');
  await expect.poll(() => playheadOf(page)).toBeGreaterThan(721);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await admin.call(courseRoutes.revoke, { params: { id: course.id, userId: student.user.id } });
  await expect(page.locator('video')).toHaveCount(0);
  await expect(page.getByText(/No courses yet/)).toBeVisible();
});
