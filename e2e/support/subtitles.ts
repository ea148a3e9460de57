import type { Page } from '@playwright/test';
import { button, field } from './discussion';

export type Timed = [startMs: number, endMs: number, text: string];

const stamp = (ms: number) => new Date(ms).toISOString().slice(11, 23);

export const vttOf = (cues: Timed[]) =>
  `WEBVTT\n\n${cues.map(([start, end, text]) => `${stamp(start)} --> ${stamp(end)}\n${text}\n`).join('\n')}`;

/** `count` cues with no gap between them. */
export const evenCues = (count: number, lengthMs: number, textOf = (index: number) => `Line ${index}`) =>
  Array.from({ length: count }, (_, index): Timed => [
    index * lengthMs,
    (index + 1) * lengthMs,
    textOf(index),
  ]);

export const overlayOf = (page: Page) => page.getByTestId('subtitle');
export const transcriptOf = (page: Page) => page.getByRole('region', { name: 'Transcript' });

export interface Sighting {
  text: string;
  /** The video's own time in the first frame that had the cue. */
  atMs: number;
}

/** Notes each cue in the frame that first draws it. The function that it returns gives those so far. */
export async function watchOverlay(page: Page) {
  const seen = await page.evaluateHandle<Sighting[]>(`(() => {
    const seen = [];
    let before = [];
    (function look() {
      const texts = [...document.querySelectorAll('[data-testid=subtitle]')].map((cue) => cue.textContent);
      const atMs = document.querySelector('video').currentTime * 1000;
      for (const text of texts) if (!before.includes(text)) seen.push({ text, atMs });
      before = texts;
      requestAnimationFrame(look);
    })();
    return seen;
  })()`);
  return () => seen.jsonValue();
}

export const playheadOf = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

export async function setSpeed(page: Page, speed: number) {
  await page.getByRole('button', { name: /^Speed/ }).click();
  await page.getByRole('radio', { name: `${speed}×`, exact: true }).click();
}

/** Makes the video play or stand, whichever it does now. */
export async function setPlaying(page: Page, playing: boolean) {
  const named = (plays: boolean) => button(page, plays ? 'Pause' : 'Play');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  if (await named(!playing).isVisible()) await named(!playing).click();
  await named(playing).waitFor();
}

export const openPicker = (page: Page) => page.getByRole('button', { name: /^Subtitles/ }).click();

export async function translateInto(page: Page, typed: string) {
  await openPicker(page);
  await button(page, 'Translate…').click();
  await field(page, 'Search languages').fill(typed);
  await page.getByRole('dialog').getByRole('button', { name: typed }).click();
}
