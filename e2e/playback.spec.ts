import { videoRoutes } from '@vlm/contract/videos';
import { setUpInstitution } from '../server/test/support/client';
import { addReadyVideo, cachedFile, clip } from '../server/test/support/videos';
import { button, seen } from './support/discussion';
import { overlayOf, playheadOf, setPlaying, vttOf } from './support/subtitles';
import { expect, review, startBuiltServer, test } from './support/test';

const lecture = { seconds: 600, title: 'Cells', subtitles: vttOf([[0, 600_000, 'Always here']]) };
const media = /\/media\//;
const offline = 'You are offline. The video goes on when the connection is back.';

const positionOf = (page) => page.getByRole('slider', { name: 'Position' });
const savedBy = async (person, video) =>
  (await person.call(videoRoutes.get, { params: video })).watched?.positionSec;

/** It plays on from `seconds`, and not from somewhere else. */
async function expectPlayingFrom(page, seconds) {
  await expect.poll(() => playheadOf(page)).toBeGreaterThan(seconds + 0.5);
  expect(await playheadOf(page)).toBeLessThan(seconds + 40);
}

test('a video that runs dry offline says so, and goes on from there by itself', async ({ room, open }) => {
  const { id } = await addReadyVideo(room.instructor, room.course.id, lecture);
  const page = await open(room.student, `videos/${id}?atMs=100000`);
  await expectPlayingFrom(page, 100);
  await page.context().setOffline(true);
  await page.locator('video').evaluate((video: HTMLVideoElement) => {
    video.currentTime = video.buffered.end(video.buffered.length - 1) - 1;
  });
  await expect(seen(page, offline)).toBeVisible();
  const stalledAt = await playheadOf(page);
  await page.context().setOffline(false);
  await expectPlayingFrom(page, stalledAt);
  await expect(seen(page, offline)).toHaveCount(0);
});

test('a reload while offline keeps the place, and never undoes later progress on another device', async ({
  room,
  open,
}) => {
  const { student } = room;
  const video = await addReadyVideo(room.instructor, room.course.id, lecture);
  const page = await open(student, `videos/${video.id}`);
  await setPlaying(page, false);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => Object.values(localStorage).some((text) => text.includes('playbackUrl')));
  await page.context().setOffline(true);
  await page.keyboard.press('5');
  await page.reload();
  await expect(positionOf(page)).toHaveAttribute('aria-valuenow', '300');

  await student.call(videoRoutes.saveProgress, { params: video, body: { positionSec: 420 } });
  await page.context().setOffline(false);
  await expectPlayingFrom(page, 420);
  expect(await savedBy(student, video)).toBeGreaterThanOrEqual(420);
});

test('a slow start offers data saver, and a failed one offers Retry', async ({ room, open }) => {
  const options = { kind: 'camera', height: 360, seconds: 20, ladder: true } as const;
  await addReadyVideo(room.instructor, room.course.id, options);
  const page = await open(room.student, `courses/${room.course.id}/videos`);
  let answer = (_route) => {};
  await page.route(media, (route) => answer(route));
  await page.getByRole('button', { name: /^Lecture/ }).click();
  await expect(seen(page, 'The connection is slow. Still loading…')).toBeVisible();

  answer = (route) => route.fulfill({ status: 404 });
  await button(page, 'Use data saver').click();
  await expect(seen(page, 'This video could not be played.')).toBeVisible();
  await review(page, 'player-failed');

  answer = (route) => route.continue();
  await button(page, 'Retry').click();
  await expectPlayingFrom(page, 0);
});

test('a browser that refuses to autoplay shows Play, and a seek before that is saved on closing', async ({
  room,
  open,
}) => {
  const { student } = room;
  const video = await addReadyVideo(room.instructor, room.course.id, lecture);
  const page = await open(student);
  // Playwright's every look at a page counts as a gesture, so the browser's own refusal never comes.
  await page.context().addInitScript(`{
    const { play } = HTMLMediaElement.prototype;
    let clicked = false;
    addEventListener('click', () => (clicked = true), true);
    HTMLMediaElement.prototype.play = function () {
      return clicked ? play.call(this) : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
  }`);
  const url = new URL(`/app/videos/${video.id}`, page.url()).href;
  const tab = await page.context().newPage();
  await tab.goto(url);
  await expect(button(tab, 'Start playing')).toBeVisible();
  await tab.keyboard.press('3');
  await tab.keyboard.press('5');
  await tab.close({ runBeforeUnload: true });
  await expect.poll(() => savedBy(student, video)).toBe(300);

  await page.goto(url);
  await button(page, 'Start playing').click();
  await expectPlayingFrom(page, 300);
});

test('a lecture with sound only plays with subtitles, to its end and again', async ({ room, open }) => {
  const path = await cachedFile('m4a', ['-i', await clip({ seconds: 60 }), '-vn', '-c', 'copy']);
  const { id } = await addReadyVideo(room.instructor, room.course.id, { ...lecture, path });
  await addReadyVideo(room.instructor, room.course.id, { title: 'Leaves' });
  const page = await open(room.student, `videos/${id}`);
  await expectPlayingFrom(page, 0);
  await expect(seen(page, 'This lecture has sound only')).toBeVisible();
  await expect(overlayOf(page)).toHaveText('Always here');
  await expect(button(page, 'Quality')).toHaveCount(0);
  await positionOf(page).press('End');
  await expect(button(page, 'Play next')).toBeVisible();
  await review(page, 'player-ended');
  await button(page, 'Watch again').click();
  await expect.poll(() => playheadOf(page)).toBeLessThan(30);
  await expectPlayingFrom(page, 0);
});

test('a phone on its side fills with the picture, whose controls fade while the subtitles stay', async ({
  room,
  open,
}) => {
  const { id } = await addReadyVideo(room.instructor, room.course.id, lecture);
  const page = await open(room.student, `videos/${id}?atMs=100000`);
  await expectPlayingFrom(page, 100);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(() => page.locator('video').boundingBox())
    .toEqual({ x: 0, y: 0, width: 844, height: 390 });
  await expect(page.getByTestId('controls')).toHaveCSS('opacity', '0');
  await expect(overlayOf(page)).toBeInViewport({ ratio: 1 });

  await page.keyboard.press('k');
  await expect(page.getByTestId('controls')).toHaveCSS('opacity', '1');
  const [cue, controls] = [
    await overlayOf(page).boundingBox(),
    await page.getByTestId('controls').boundingBox(),
  ];
  expect(cue.y + cue.height).toBeLessThanOrEqual(controls.y);
  await button(page, 'Exit full screen').click();
  await expect(page.getByRole('region', { name: 'Transcript' })).toBeVisible();
  expect(await playheadOf(page)).toBeGreaterThan(100);
});

test('a link that expired during a pause is renewed, and the place is kept', async ({ open }) => {
  const server = await startBuiltServer({ MEDIA_LINK_SECONDS: '4' });
  try {
    const room = await (await setUpInstitution(server.url, server.setupCode!)).addClass();
    const { id } = await addReadyVideo(room.instructor, room.course.id, lecture);
    const page = await open(room.student, `${server.url}/app/videos/${id}`);
    await setPlaying(page, false);
    // As on a sleeping laptop, no renewal gets through until the player has met the refusal.
    const refused = page.waitForResponse((reply) => media.test(reply.url()) && reply.status() === 403);
    await page.route(`${server.url}/videos/${id}`, (route) => refused.then(() => route.continue()));
    await page.waitForRequest(`${server.url}/videos/${id}`);
    const { playbackUrl } = await room.student.call(videoRoutes.get, { params: { id } });
    await expect.poll(async () => (await fetch(server.url + playbackUrl)).status).toBe(403);

    await page.keyboard.press('5');
    await page.keyboard.press('k');
    await refused;
    await expectPlayingFrom(page, 300);
    await expect(page.getByRole('alert')).toHaveCount(0);
  } finally {
    await server.close();
  }
});
