import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { translationFailure } from '@vlm/contract/translations';
import { setUpInstitution } from '../server/test/support/client';
import { changeSettings } from '../server/test/support/discussion';
import { addReadyVideo } from '../server/test/support/videos';
import { button, field, seen } from './support/discussion';
import { openPicker, overlayOf, type Timed, transcriptOf, translateInto, vttOf } from './support/subtitles';
import { expect, review, startBuiltServer, test } from './support/test';

const cues: Timed[] = [
  [0, 200_000, 'Plants make their own food from light, water and air.'],
  [200_000, 215_500, 'This is called photosynthesis.'],
  [216_250, 230_000, 'It happens in the leaves.'],
];
const lecture = { seconds: 240, subtitles: vttOf(cues) };
const first = cues[0]![2];

function translationRequests(page: Page) {
  const urls: string[] = [];
  page.on('request', (request) => request.url().includes('/translations') && urls.push(request.url()));
  return urls;
}

test('acceptance 5: Translate gives Spanish with the same timings, and a second student gets it from the cache', async ({
  room,
  open,
}) => {
  const { id } = await addReadyVideo(room.instructor, room.course.id, lecture);
  const page = await open(room.student, `videos/${id}`);
  const asked = translationRequests(page);
  await expect(overlayOf(page)).toHaveText(first);
  await translateInto(page, 'español');
  await expect(overlayOf(page)).toHaveText(`[es] ${first}`);
  await expect(seen(page, 'Spanish · Machine-translated')).toBeVisible();
  await expect(transcriptOf(page).getByRole('button')).toHaveText([
    /^00:00\[es]/,
    /^03:20\[es]/,
    /^03:36\[es]/,
  ]);
  const { items } = await room.student.call(subtitleRoutes.cues, { params: { id }, query: { lang: 'es' } });
  expect(items.map(({ startMs, endMs, text }) => [startMs, endMs, text])).toEqual(
    cues.map(([start, end, text]) => [start, end, `[es] ${text}`]),
  );
  expect(asked).not.toEqual([]);

  const second = await open(room.classmate, `videos/${id}`);
  const askedAgain = translationRequests(second);
  await translateInto(second, 'Spanish');
  await expect(overlayOf(second)).toHaveText(`[es] ${first}`);
  expect(askedAgain).toEqual([]);
});

test('the choice shows beside the original, carries on, is searched, and ends when translation is turned off', async ({
  room,
  open,
}) => {
  const { id } = await addReadyVideo(room.instructor, room.course.id, lecture);
  const subtitles = vttOf([[0, 200_000, 'Roots take up water.']]);
  await addReadyVideo(room.instructor, room.course.id, { ...lecture, title: 'Roots', subtitles });
  const page = await open(room.student, `videos/${id}`);
  await translateInto(page, 'French');
  await openPicker(page);
  await page.getByRole('switch', { name: 'Show the original too' }).click();
  await review(page, 'subtitle-picker');
  await button(page, 'Translate…').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'French' })).toBeVisible();
  await review(page, 'translate-list');
  await button(page, 'Close').click();
  await expect(overlayOf(page)).toHaveText([`[fr] ${first}`, first]);
  await review(page, 'both-languages');

  await button(page, 'Next: Roots').click();
  await expect(overlayOf(page)).toHaveText(['[fr] Roots take up water.', 'Roots take up water.']);
  await button(page, 'Back').click();
  await field(page, 'Search what is said in the videos').fill('[fr] roots');
  await page.getByRole('button', { name: '[fr] Roots take up water. French · Machine-translated' }).click();
  await expect(overlayOf(page)).toHaveCount(2);

  await changeSettings(room.instructor, room.course.id, { translationEnabled: false });
  await expect(overlayOf(page)).toHaveText(['Roots take up water.']);
  await openPicker(page);
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  await expect(button(page, 'Translate…')).toHaveCount(0);
});

test('when the model cannot be fetched, the original stays and the student can try again', async ({
  open,
}) => {
  // The real engine, with a source of models that keeps it waiting until told to refuse.
  const waiting: ServerResponse[] = [];
  let refusing = false;
  const source = createServer((_, response) =>
    refusing ? response.writeHead(404).end() : waiting.push(response),
  );
  await once(source.listen(0, '127.0.0.1'), 'listening');
  const MODELS_URL = `http://127.0.0.1:${(source.address() as AddressInfo).port}`;
  const server = await startBuiltServer({ TRANSLATOR: 'neural', MODELS_URL, LOG_LEVEL: 'silent' });
  try {
    const room = await (await setUpInstitution(server.url, server.setupCode!)).addClass();
    const { id } = await addReadyVideo(room.instructor, room.course.id, lecture);
    const page = await open(room.student, `${server.url}/app/videos/${id}`);
    await translateInto(page, 'Spanish');
    await expect(page.getByRole('progressbar', { name: /Spanish/ })).toBeVisible();
    await expect.poll(() => waiting.length).toBeGreaterThan(0);
    await review(page, 'translation-waiting');

    refusing = true;
    for (const response of waiting.splice(0)) response.writeHead(404).end();
    await expect(seen(page, translationFailure)).toBeVisible();
    await expect(overlayOf(page)).toHaveText(first);
    await review(page, 'translation-failed');

    refusing = false;
    await button(page, 'Retry').click();
    await expect(seen(page, translationFailure)).toHaveCount(0);
    await expect.poll(() => waiting.length).toBeGreaterThan(0);
  } finally {
    source.close().closeAllConnections();
    await server.close();
  }
});
