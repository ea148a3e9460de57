import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { uploadRoutes } from '@vlm/contract/uploads';
import { addReadyVideo, clip, waitForVideo } from '../server/test/support/videos';
import { button, field, seen } from './support/discussion';
import {
  evenCues,
  openPicker,
  overlayOf,
  playheadOf,
  setPlaying,
  setSpeed,
  transcriptOf,
  translateInto,
  vttOf,
  watchOverlay,
} from './support/subtitles';
import { expect, review, test } from './support/test';

const courseSearch = (page: Page) => field(page, 'Search what is said in the videos');
const currentRow = (page: Page) => transcriptOf(page).locator('[aria-current=true]');

async function chooseFile(page: Page, opener: Locator, name: string, text: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('acceptance 4: a search for "photosynthesis" gives one hit, which plays from 03:12', async ({
  room,
  open,
}) => {
  const subtitles = vttOf([
    [1000, 4000, 'Today we look at how plants feed.'],
    [192_000, 230_000, 'This is called Photosynthesis.'],
  ]);
  await addReadyVideo(room.instructor, room.course.id, { title: 'Plants', seconds: 240, subtitles });
  await addReadyVideo(room.instructor, room.course.id, { title: 'Without subtitles' });
  const page = await open(room.student, `courses/${room.course.id}`);
  await courseSearch(page).fill('photosynthesis');
  await expect(seen(page, '1 match')).toBeVisible();
  await expect(page.getByTestId('match')).toHaveText('Photosynthesis');

  await page.getByRole('button', { name: '03:12' }).click();
  await expect(overlayOf(page)).toHaveText('This is called Photosynthesis.');
  await expect.poll(() => playheadOf(page)).toBeGreaterThan(192.2);
  const playedFrom = await page.locator('video').evaluate((video: HTMLVideoElement) => video.played.start(0));
  expect(playedFrom).toBeCloseTo(192, 0);
  await expect(currentRow(page)).toContainText('03:12');
});

test('a search survives a reload and the way back from a hit, and leaves the address when cleared', async ({
  room,
  open,
}) => {
  const text = 'C++ & 50% of café?';
  await addReadyVideo(room.instructor, room.course.id, { subtitles: vttOf([[0, 2000, text]]) });
  const page = await open(room.student, `courses/${room.course.id}/videos`);
  await courseSearch(page).fill(text);
  await expect(seen(page, '1 match')).toBeVisible();
  await page.reload();
  await expect(courseSearch(page)).toHaveValue(text);

  await page.getByRole('button', { name: /^00:00/ }).click();
  await expect(page).toHaveURL(/app\/videos\//);
  await page.goBack();
  await expect(seen(page, '1 match')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(page).toHaveURL(/videos$/);
});

test('hits are grouped by video, and a cut list says so', async ({ room, open }) => {
  const add = (title: string, count: number) =>
    addReadyVideo(room.instructor, room.course.id, {
      title,
      subtitles: vttOf(
        evenCues(count, 4000, (at) => `At step ${at}, the Große Straße leads <b>past</b> the old mill.`),
      ),
    });
  await add('Week 1: Maps', 2);
  await add('Week 2: Towns', 60);
  const page = await open(room.student, `courses/${room.course.id}`);
  await courseSearch(page).pressSequentially('grosse strasse');
  await expect(page.getByTestId('match').first()).toHaveText('Große Straße');
  await expect(page.getByText('Showing the first 50 matches')).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Week/ })).toHaveText(['Week 1: Maps', 'Week 2: Towns']);
  await review(page, 'search-results');
});

test('an Arabic cue that starts with a Latin word runs from the right in the hit, overlay and transcript', async ({
  room,
  open,
}) => {
  const subtitles = vttOf([[0, 60_000, 'DNA هو الحمض النووي.']]);
  await addReadyVideo(room.instructor, room.course.id, { seconds: 60, lang: 'ar', subtitles });
  async function expectFromTheRight(cue: Locator) {
    const lefts = await cue.evaluate((element) => {
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      const lefts = [];
      for (let node; (node = walker.nextNode());)
        for (let at = 0; at < node.textContent!.length; at++) {
          const range = new Range();
          range.setStart(node, at);
          range.setEnd(node, at + 1);
          lefts.push(range.getBoundingClientRect().left);
        }
      return lefts;
    });
    // The A of DNA is furthest right, and the full stop furthest left.
    expect([lefts[2], lefts.at(-1)]).toEqual([Math.max(...lefts), Math.min(...lefts)]);
  }
  const page = await open(room.student, `courses/${room.course.id}`);
  await courseSearch(page).fill('الحمض');
  await expectFromTheRight(page.getByText('DNA'));
  await page.getByText('DNA').click();
  await expectFromTheRight(overlayOf(page));
  await expectFromTheRight(transcriptOf(page).getByText('DNA'));
  await review(page, 'right-to-left');
});

test('at double speed, every cue of 300 ms is drawn, in order', async ({ room, open }) => {
  const cues = evenCues(40, 300);
  const { id } = await addReadyVideo(room.instructor, room.course.id, {
    seconds: 16,
    subtitles: vttOf(cues),
  });
  const page = await open(room.student, `videos/${id}`);
  await setPlaying(page, false);
  await setSpeed(page, 2);
  await transcriptOf(page).hover();
  await page.mouse.wheel(0, -5000);
  await page.getByRole('button', { name: /Line 0$/ }).click();
  await expect(overlayOf(page)).toHaveText('Line 0');
  const sightings = await watchOverlay(page);
  await setPlaying(page, true);
  await expect.poll(() => playheadOf(page)).toBeGreaterThan(13);
  expect((await sightings()).map(({ text }) => text)).toEqual(cues.map(([, , text]) => text));
});

test('a transcript of 10,000 cues follows, gives way to scrolling, seeks and is searched, also offline after a restart', async ({
  room,
  open,
}) => {
  const textOf = (at: number) =>
    `Line ${at}${at % 4000 === 17 ? ' is about the Café' : ''}${' and it goes on for a good while'.repeat(at % 3)}`;
  const subtitles = vttOf(evenCues(10_000, 360, textOf));
  const { id } = await addReadyVideo(room.instructor, room.course.id, { seconds: 3600, subtitles });
  const page = await open(room.student, `videos/${id}?atMs=1800000`);
  await expect(currentRow(page)).toContainText(/Line 5\d{3}/);
  await setPlaying(page, true);
  await expect.poll(() => playheadOf(page)).toBeGreaterThan(1805);
  await setPlaying(page, false);
  await expect(currentRow(page)).toBeInViewport();
  expect(await transcriptOf(page).getByRole('button').count()).toBeLessThan(100);

  await transcriptOf(page).hover();
  await page.mouse.wheel(0, 20_000);
  await expect(currentRow(page)).not.toBeInViewport();
  await button(page, 'Back to current line').click();
  await expect(currentRow(page)).toBeInViewport();

  const found = (at: number) => transcriptOf(page).getByRole('button', { name: `Line ${at} is about` });
  await field(page, 'Search the transcript').fill('cafe');
  await expect(found(17)).toBeInViewport();
  await button(page, 'Previous match').click();
  await expect(seen(page, '3 of 3')).toBeVisible();
  await expect(found(8017)).toBeInViewport();
  const inPageOrder = (await transcriptOf(page).getByRole('button').allTextContents()).map((row) =>
    Number(/Line (\d+)/.exec(row)![1]),
  );
  expect(inPageOrder).toEqual(inPageOrder.toSorted((a, b) => a - b));
  await review(page, 'transcript-search');
  await expect(found(8017)).toBeInViewport();
  await found(8017).click();
  await expect(overlayOf(page)).toContainText('Line 8017');
  await expect.poll(() => playheadOf(page)).toBeCloseTo(8017 * 0.36, 1);

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.waitForFunction(() => Object.values(localStorage).join().includes('playbackUrl'));
  await page.context().setOffline(true);
  await page.reload();
  await field(page, 'Search the transcript').fill('cafe');
  await field(page, 'Search the transcript').press('Enter');
  await expect(found(4017)).toBeInViewport();
});

test('a reader who has scrolled away keeps their place when the rows change height', async ({
  room,
  open,
}) => {
  const subtitles = vttOf(evenCues(900, 4000, (at) => `Line ${at} only just fits on one row`));
  const { id } = await addReadyVideo(room.instructor, room.course.id, { subtitles });
  const page = await open(room.student, `videos/${id}`);
  await field(page, 'Search the transcript').fill('line 600 ');
  const row = transcriptOf(page).getByRole('button', { name: 'Line 600 ' });
  await expect(row).toBeInViewport();
  await button(page, 'Clear search').click();
  await translateInto(page, 'Spanish');
  await expect(row).toContainText('[es]');
  await review(page, 'transcript-scrolled');
  await expect(row).toBeInViewport();
});

test('an instructor adds, downloads and removes a track, and a watching student follows', async ({
  room,
  open,
}) => {
  const subtitles = vttOf([[0, 60_000, 'Good morning.']]);
  const { id } = await addReadyVideo(room.instructor, room.course.id, { seconds: 60, subtitles });
  const student = await open(room.student, `videos/${id}`);
  const page = await open(room.instructor, `videos/${id}/subtitles`);

  await chooseFile(
    page,
    button(page, 'Add subtitles'),
    'week-1.fr.srt',
    '1\n00:00:00,000 --> soon\nBonjour.\n',
  );
  await button(page, 'Upload').click();
  await expect(page.getByRole('alert')).toContainText('line 2');
  await review(page, 'subtitles-refused');
  const french = '1\n00:00:00,000 --> 00:01:00,000\nBonjour à tous.\n';
  await chooseFile(page, button(page, 'Another file'), 'fixed.srt', french);
  await button(page, 'Upload').click();
  await expect(seen(page, 'Bonjour à tous.')).toBeVisible();
  await review(page, 'subtitles-saved');

  await openPicker(student);
  await student.getByRole('radio', { name: 'French' }).click();
  await expect(overlayOf(student)).toHaveText('Bonjour à tous.');

  await button(page, 'Actions for French').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Download as SRT').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Lecture.fr.srt');
  expect(await readFile(await download.path(), 'utf8')).toBe(`\uFEFF${french}`);

  await button(page, 'Actions for English').click();
  await page.getByText('Remove', { exact: true }).click();
  await button(page, 'Remove').click();
  await expect(page.getByText('English')).toHaveCount(0);
  await openPicker(student);
  await expect(student.getByRole('radio', { name: 'English' })).toContainText('Machine-translated');
});

test('a video that failed by its subtitle file becomes ready with another', async ({ room, open }) => {
  const { instructor, course } = room;
  const bytes = await readFile(await clip());
  const sent = { id: crypto.randomUUID(), courseId: course.id, kind: 'video', name: 'Cells.mp4' } as const;
  const { id } = await instructor.call(uploadRoutes.open, { body: { ...sent, sizeBytes: bytes.length } });
  const put = instructor.call(subtitleRoutes.put, {
    params: { id, lang: 'en' },
    body: Buffer.from('Prose.'),
  });
  await expect(put).rejects.toThrow();
  await instructor.call(uploadRoutes.chunk, { params: { id }, query: { offset: 0 }, body: bytes });
  await instructor.call(uploadRoutes.complete, { params: { id } });

  const page = await open(instructor, `videos/${id}/subtitles`);
  await expect(seen(page, 'The subtitle file could not be read')).toBeVisible();
  await review(page, 'subtitles-failed');
  await chooseFile(page, button(page, 'Choose another file'), 'cells.vtt', vttOf([[0, 2000, 'Hello.']]));
  await button(page, 'Upload').click();
  const video = await waitForVideo(instructor, id, ({ state }) => state === 'ready');
  expect(video.tracks).toMatchObject([{ lang: 'en', cueCount: 1 }]);
});
