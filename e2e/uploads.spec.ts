import { randomBytes } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import { fileRoutes } from '@vlm/contract/files';
import { limits } from '@vlm/contract/limits';
import { videoRoutes } from '@vlm/contract/videos';
import { clip } from '../server/test/support/videos';
import { expect, review, test } from './support/test';

const vtt = (text) => `WEBVTT\n\n00:00.500 --> 00:02.000\n${text}\n`;

/** Files on disk, as a browser needs for their size and date. */
function onDisk(files: Record<string, string | Buffer>) {
  const write = async ([name, content]) => {
    const path = test.info().outputPath(name);
    await writeFile(path, content);
    return path;
  };
  return Promise.all(Object.entries(files).map(write));
}

async function choose(page, button, paths) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (await chooser).setFiles(paths);
}

test('acceptance 3: an uploaded video with a VTT file becomes ready, and students are notified', async ({
  room,
  open,
}) => {
  const student = await open(room.student);
  const page = await open(room.instructor, `courses/${room.course.id}/videos`);
  await page
    .getByRole('button', { name: /^Upload/ })
    .first()
    .click();
  await review(page, 'upload-empty');
  const video = await readFile(await clip());
  const files = {
    'Week 10.mp4': video,
    'Week 2.mp4': video,
    'week 2.vtt': vtt('Café au lait'),
    'stray.srt': '',
    'Slides.pdf': '',
  };
  await choose(page, 'Choose files', await onDisk(files));
  await expect(page.getByText('No video goes with this file')).toBeVisible();
  await expect(page.getByText('Slides.pdf is not a video or subtitle file')).toBeVisible();
  await review(page, 'upload-plan');
  await page.getByRole('button', { name: 'Upload 2 lectures' }).click();
  await expect(page.getByText('Ready. Students have been notified.')).toHaveCount(2);
  await expect(page.getByText('Café au lait')).toBeVisible();
  await review(page, 'upload-done');

  expect((await room.student.call(videoRoutes.list, { params: room.course })).items).toMatchObject([
    { title: 'Week 2', state: 'ready', hasSubtitles: true },
    { title: 'Week 10', state: 'ready', hasSubtitles: false },
  ]);
  await expect(student.getByText('2 unread', { exact: true })).toBeVisible();
  await student.getByRole('button', { name: /^Notifications/ }).click();
  await expect(student.getByRole('button', { name: /Week 2/ }).first()).toBeVisible();
});

test('a bad subtitle file and a broken video each fail with their cause, and an oversized file is never sent', async ({
  room,
  open,
}) => {
  const page = await open(room.instructor, `courses/${room.course.id}/upload`);
  const paths = await onDisk({
    'a.mp4': await readFile(await clip()),
    'a.vtt': vtt('Hello').replace('-->', '->'),
    'b.mp4': 'These are notes, not a video.',
    'huge.mp4': '',
  });
  await truncate(paths[3], limits.fileBytes + 1);
  await choose(page, 'Choose files', paths);
  await expect(page.getByText('huge.mp4 is larger than the limit of 2 GB')).toBeVisible();
  await page.getByRole('button', { name: 'Upload 2 lectures' }).click();
  await expect(page.getByText(/timestamp on line 3/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(2);
  await expect(page.getByText('2 failed')).toBeVisible();
  await review(page, 'upload-failed');

  await page.getByRole('button', { name: 'Back' }).click();
  const retried = page.waitForResponse(/\/retry$/);
  await page.getByRole('button', { name: 'Retry b', exact: true }).click();
  expect((await retried).ok()).toBe(true);
  await expect(page.getByText('The video is being processed again.')).toBeVisible();
  await expect(page.getByText(/cannot be read as video or sound/)).toBeVisible();
});

test('a file survives a lost reply, a refused token and a reload, and a student downloads the same bytes', async ({
  room,
  open,
}) => {
  const name = '講義 #1 (50%).pdf';
  const source = randomBytes(3 * limits.chunkBytes);
  const paths = await onDisk({ [name]: source });
  const page = await open(room.instructor, `courses/${room.course.id}/files`);
  await expect(page.getByText('No files yet')).toBeVisible();

  const faults = [
    (route) => route.fetch().then(() => route.abort()),
    (route) =>
      route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Please sign in again.' } }),
    (route) => route.continue(),
    (route) =>
      route.fulfill({ status: 507, json: { code: 'storage_full', message: "The server's disk is full." } }),
  ];
  const offsets = [];
  await page.route(/\/uploads\/.*offset=/, (route) => {
    offsets.push(Number(new URL(route.request().url()).searchParams.get('offset')));
    return faults.shift()?.(route) ?? route.continue();
  });
  await choose(page, 'Upload', paths);
  await expect(page.getByText("The server's disk is full.")).toBeVisible();
  await page.reload();
  await expect(page.getByText(`Choose ${name} again to continue.`)).toBeVisible();
  await review(page, 'files-paused');
  await choose(page, 'Continue', paths);
  await expect(page.getByText(/^12 MB · Ines Okafor/)).toBeVisible();
  expect(offsets.filter((offset) => offset === 0)).toHaveLength(1);
  await review(page, 'files');

  const student = await open(room.student, `courses/${room.course.id}/files`);
  const downloading = student.waitForEvent('download');
  await student.getByText(name).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(name);
  expect((await readFile(await download.path())).equals(source)).toBe(true);

  await page.getByRole('button', { name: `Delete ${name}` }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(student.getByText('No files yet')).toBeVisible();
  expect((await room.student.call(fileRoutes.list, { params: room.course })).items).toEqual([]);
});
