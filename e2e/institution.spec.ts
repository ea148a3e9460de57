import { readFile } from 'node:fs/promises';
import { authRoutes } from '@vlm/contract/auth';
import { PASSWORD } from '../server/test/support/client';
import { say } from '../server/test/support/discussion';
import { expect, review, signIn, startBuiltServer, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('an admin goes from the setup link to an enrolled student', async ({ open }) => {
  const server = await startBuiltServer();
  try {
    const page = await open(undefined, `${server.url}/app/setup?code=${server.setupCode}`);
    await button(page, 'Create institution').click();
    await expect(page.getByText('Institution name is required.')).toBeVisible();
    await page.getByLabel('Institution name').fill('Example College');
    await page.getByLabel('Your name').fill('First Admin');
    await page.getByLabel('E-mail address').fill('admin@example.edu');
    await page.getByLabel('New password').fill(PASSWORD);
    await review(page, 'setup');
    await button(page, 'Create institution').click();
    await expect(page.getByText('Example College')).toBeVisible();
    await review(page, 'admin-home');

    await button(page, 'New course').click();
    await page.getByLabel('Name', { exact: true }).fill('Spanish for Beginners');
    await page.getByRole('button', { name: /^Language:/ }).click();
    await page.getByLabel('Search', { exact: true }).fill('espanol');
    await review(page, 'language-picker');
    await page
      .getByRole('button', { name: /^Spanish/ })
      .first()
      .click();
    await page.getByRole('radio', { name: 'Languages' }).click();
    await button(page, 'Create').click();
    await expect(page.getByRole('heading', { name: 'Spanish for Beginners' })).toBeVisible();
    await button(page, 'Back').click();

    await button(page, 'Members').click();
    await button(page, 'Invite').click();
    await page.getByLabel('Name', { exact: true }).fill('New Student');
    await page.getByLabel('E-mail address').fill('student@example.edu');
    await review(page, 'invite');
    await button(page, 'Create invitation').click();
    const link = await page.getByLabel('Link', { exact: true }).inputValue();
    await review(page, 'invite-link');
    await button(page, 'Done').click();
    await review(page, 'members');
    await page.getByRole('button', { name: /New Student/ }).click();
    await button(page, 'Choose courses').click();
    await button(page, 'Enrol: Spanish for Beginners').click();
    await expect(button(page, 'Change enrolment: Spanish for Beginners')).toBeVisible();
    await review(page, 'member');

    const student = await open(undefined, link);
    await student.getByLabel('New password').fill(PASSWORD);
    await review(student, 'redeem');
    await button(student, 'Set password and sign in').click();
    await expect(student.getByRole('button', { name: /Spanish for Beginners/ })).toBeVisible();
    await expect(student).not.toHaveURL(/code=/);
  } finally {
    await server.close();
  }
});

test('a roster is previewed, imported into a course, and its links are saved', async ({
  admin,
  room,
  open,
}) => {
  const page = await open(admin, `members?courseId=${room.course.id}`);
  await button(page, 'Import roster').click();
  await review(page, 'roster');
  const many = Array.from({ length: 120 }, (_, n) => `Zz ${n};zz${n}@example.edu`).join('\r\n');
  const csv = `\uFEFFAutumn term\r\nNAME;E-Mail\r\n=Zoë;zoe@example.edu\r\nTwice;ZOE@example.edu\r\nTypo;typo.example.edu\r\n${many}`;
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose CSV file').click();
  await (await chooser).setFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await expect(page.getByText('Row 5 · typo.example.edu')).toBeVisible();
  await review(page, 'roster-preview');
  await button(page, 'Import 121 people').click();

  await button(page, 'Done').click();
  await page
    .getByRole('dialog', { name: 'Leave without the links?' })
    .getByRole('button', { name: 'Cancel' })
    .click();
  await review(page, 'roster-done');
  expect(await page.evaluate(() => dispatchEvent(new Event('beforeunload', { cancelable: true })))).toBe(
    false,
  );
  const download = page.waitForEvent('download');
  await button(page, 'Save links as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `"'=Zoë","zoe@example.edu","student"`,
  );
  await button(page, 'Done').click();

  await expect(button(page, 'Change enrolment: =Zoë')).toBeVisible();
  await review(page, 'course-people');
  await page.mouse.move(195, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('zz119@example.edu')).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('an account is renamed, its password changed, and it is deleted', async ({ room, open }) => {
  await say(room.student, room.course.id);
  const elsewhere = await open(room.student);
  const page = await open(room.student, 'account');
  await page.getByLabel('Your name').fill('Another Name');
  await review(page, 'account');
  await button(page, 'Save name').click();
  await expect(elsewhere.getByText('Hello, Another Name')).toBeVisible();

  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill('a new password');
  await button(page, 'Change password').click();
  await expect(button(elsewhere, 'Sign in')).toBeVisible();

  await button(page, 'Delete account').click();
  await page.getByRole('dialog').getByLabel('Password', { exact: true }).fill('a new password');
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  const body = { email: room.student.user.email, password: 'a new password' };
  expect((await room.student.send(authRoutes.signIn, { body })).status).toBe(401);

  await page.goto(`${room.student.url}/app/courses/${room.course.id}/chat`);
  await signIn(page, room.classmate);
  await expect(page.getByText('Deleted user')).toBeVisible();
});

test('two tabs share one sign-in through refreshes, a sign-out and the next person', async ({
  room,
  open,
}) => {
  const first = await open(room.student);
  const second = await first.context().newPage();
  await second.goto(first.url());
  for (const page of [first, second, first, second]) {
    await page.route(
      '**/courses?*',
      (route) => route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Expired.' } }),
      { times: 1 },
    );
    const refreshed = page.waitForResponse('**/auth/refresh');
    await page.reload();
    expect((await refreshed).status()).toBe(200);
    await expect(page.getByRole('button', { name: /Plant Biology/ })).toBeVisible();
  }
  await button(first, 'Account').click();
  await button(first, 'Sign out').click();
  await expect(button(second, 'Sign in')).toBeVisible();
  await signIn(first, room.classmate);
  for (const page of [first, second])
    await expect(page.getByText(`Hello, ${room.classmate.user.displayName}`)).toBeVisible();
});
