import type { Page } from '@playwright/test';
import { startThread } from '../server/test/support/discussion';
import { addItem } from '../server/test/support/quizzes';
import { button, field, seen } from './support/discussion';
import { expect, signIn, test } from './support/test';

async function tabTo(page: Page, name: string | RegExp, role: 'button' | 'tab' = 'button') {
  const target = page.getByRole(role, { name }).first();
  await target.waitFor();
  for (let presses = 0; presses < 30; presses++) {
    await page.keyboard.press('Tab');
    if (await target.evaluate((node) => node === document.activeElement)) break;
  }
  await expect(target).toBeFocused();
  await expect(target).not.toHaveCSS('outline-style', 'none');
  return target;
}

test('the keyboard keeps its place through screens and dialogs', async ({ room, open }) => {
  await addItem(room);
  await startThread(room.student, room.course.id);
  const page = await open(room.instructor);
  const { keyboard } = page;
  await tabTo(page, /Plant Biology/);
  await keyboard.press('Enter');
  await expect(page.getByRole('heading', { level: 1, name: 'Plant Biology' })).toBeFocused();

  await tabTo(page, 'Board', 'tab');
  await keyboard.press('Enter');
  const thread = await tabTo(page, /Lab partners/);
  await keyboard.press('Enter');
  const menu = await tabTo(page, 'Thread actions');
  await keyboard.press('Enter');
  await tabTo(page, 'Remove thread');
  await keyboard.press('Enter');
  await tabTo(page, 'Cancel');
  await keyboard.press('Escape');
  await expect(menu).toBeFocused();
  await page.goBack();
  await expect(thread).toBeFocused();

  await tabTo(page, 'Grades', 'tab');
  await keyboard.press('Enter');
  const cell = await tabTo(page, /no score$/);
  await keyboard.press('Enter');
  await expect(field(page, 'Score (out of 20)')).toBeFocused();
  for (let presses = 0; presses < 6; presses++) {
    await keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await keyboard.press('Escape');
  await expect(cell).toBeFocused();
});

test("a link to what is gone, or is not the user's, leads somewhere and says why", async ({
  admin,
  room,
  open,
}) => {
  const page = await open(room.student, `courses/${crypto.randomUUID()}/chat`);
  const myCourses = page.getByRole('heading', { name: 'My Courses' });
  await expect(seen(page, 'That course was removed, or you are not enrolled in it.')).toBeVisible();
  await expect(myCourses).toBeVisible();
  // With the list of courses on the device, two requests race to find that the course is gone.
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('Plant Biology');
  for (const path of [`courses/${crypto.randomUUID()}/new-thread`, 'members', 'no/such/page']) {
    await page.goto(`${admin.url}/app/${path}`);
    await expect(myCourses).toBeVisible();
  }
  await expect(page).toHaveURL(/\/app\/courses$/);
  await page.goto(`${admin.url}/app/courses/${room.course.id}/quiz-editor`);
  await expect(seen(page, "Only the course's instructors can write quizzes")).toBeVisible();
  await page.goto(`${admin.url}/app/quizzes/${crypto.randomUUID()}`);
  await expect(seen(page, 'This is not available')).toBeVisible();
  await button(page, 'Back').click();
  await expect(myCourses).toBeVisible();
});

test('a download of the app that breaks off can be retried', async ({ admin, browser }) => {
  const context = await browser.newContext({ serviceWorkers: 'block' });
  await context.route(/signedInScreens/, (route) => route.abort(), { times: 1 });
  const page = await context.newPage();
  await page.goto(`${admin.url}/app/`);
  await signIn(page, admin);
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'My Courses' })).toBeVisible();
  await context.close();
});

test('a list beneath another screen fetches and draws no more, and keeps its place', async ({
  room,
  open,
}) => {
  for (let count = 0; count < 160; count++)
    await startThread(room.student, room.course.id, { title: `Topic ${count}` });
  const page = await open(room.student, `courses/${room.course.id}/board`);
  const laterPages: string[] = [];
  page.on('request', (request) => request.url().includes('cursor=') && laterPages.push(request.url()));
  const rows = page.getByText(/^Topic \d+$/);
  await rows.first().hover();
  await page.mouse.wheel(0, 900);
  const row = page.getByText('Topic 147', { exact: true });
  await row.hover();
  const place = await row.boundingBox();

  await row.click();
  await expect(page).toHaveURL(/threads/);
  await page.waitForTimeout(2000);
  expect(laterPages).toEqual([]);
  expect(await rows.count()).toBeLessThan(40);

  await page.goBack();
  await expect.poll(() => row.boundingBox()).toEqual(place);
});
