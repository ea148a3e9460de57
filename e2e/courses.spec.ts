import { boardRoutes } from '@vlm/contract/board';
import { expect, review, signIn, test } from './support/test';

test('acceptance 1: a user with no enrolment sees the empty state', async ({ admin, open }) => {
  const page = await open();
  await review(page, 'sign-in');
  await signIn(page, await admin.addPerson('student'));
  await expect(page.getByText('No courses yet — your institution must grant access.')).toBeVisible();
  await review(page, 'my-courses-empty');
});

test('a link survives sign-in and reload, and the back arrow still works', async ({ room, open }) => {
  const page = await open(room.instructor, `courses/${room.course.id}/notes`);
  await expect(page.getByRole('tab', { name: 'Notes', exact: true })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await page.getByRole('tab', { name: 'Files' }).click();
  await expect(page).toHaveURL(new RegExp(`/app/courses/${room.course.id}/files$`));
  await review(page, 'course-home');
  await page.setViewportSize({ width: 320, height: 640 });
  const label = page.getByRole('tab', { name: 'Quizzes' }).getByText('Quizzes');
  await expect.poll(() => label.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
  await page.reload();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'My Courses' })).toBeVisible();
  await review(page, 'my-courses');
});

test('acceptance 2: a granted course appears without signing out, and a revoked one closes', async ({
  admin,
  open,
}) => {
  const { course } = await admin.addClass('Organic Chemistry');
  const person = await admin.addPerson('student', 'Noor Haddad');
  const student = await open(person);
  await expect(student.getByText('must grant access')).toBeVisible();

  const page = await open(admin, `courses/${course.id}/videos`);
  await page.getByRole('button', { name: 'People in this course' }).click();
  await page.getByRole('tab', { name: 'Everyone' }).click();
  await page.getByLabel('Search by name or e-mail').fill('haddad');
  await expect(page.getByRole('button', { name: /^Change enrolment/ })).toHaveCount(0);
  await page.getByRole('button', { name: 'Enrol: Noor Haddad' }).click();

  await student.getByRole('button', { name: /Organic Chemistry/ }).click();
  await expect(student.getByRole('tab', { name: 'Videos' })).toBeVisible();
  const stored = () => student.evaluate(() => Object.values(localStorage).join());
  await expect.poll(stored).toContain('Organic Chemistry');

  await page.getByRole('button', { name: 'Change enrolment: Noor Haddad' }).click();
  await review(page, 'enrolment-menu');
  await page.getByRole('button', { name: 'Revoke enrolment' }).click();
  await expect(student.getByText('That course was removed, or you are not enrolled in it.')).toBeVisible();
  await expect(student.getByText('must grant access')).toBeVisible();
  await expect.poll(stored).not.toContain(course.id);
});

test('acceptance 10: switching chat off removes the Chat tab for students', async ({ room, open }) => {
  const student = await open(room.student, `courses/${room.course.id}/chat`);
  await expect(student.getByRole('tab', { name: 'Chat' })).toBeVisible();

  const page = await open(room.instructor, `courses/${room.course.id}/videos`);
  await page.getByRole('button', { name: 'Edit channel' }).click();
  await review(page, 'channel-editor');
  await page.getByRole('switch', { name: 'Chat' }).press('Space');
  await page.getByRole('button', { name: 'Delete channel' }).scrollIntoViewIfNeeded();
  await review(page, 'channel-editor-end');
  await page.goBack();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(student.getByRole('tab', { name: 'Chat' })).toHaveCount(0);
  await expect(student.getByRole('tab', { name: 'Videos' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('tab', { name: 'Board' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chat' })).toHaveCount(0);
});

test('acceptance 11: a channel deleted by name vanishes for all, until an admin restores it', async ({
  admin,
  open,
}) => {
  const room = await admin.addClass('Art History');
  const card = (page) => page.getByRole('button', { name: /Art History/ });
  const student = await open(room.student);
  await expect(card(student)).toBeVisible();

  const page = await open(room.instructor, `channel/${room.course.id}`);
  await page.getByLabel('Description').fill('An edit that is never saved');
  await page.getByRole('button', { name: 'Delete channel' }).click();
  const confirm = page.getByRole('button', { name: 'Delete', exact: true });
  await page.getByLabel("Type the channel's name to confirm").fill('Art');
  await expect(confirm).toBeDisabled();
  await page.getByLabel("Type the channel's name to confirm").fill('Art History');
  await review(page, 'channel-deletion');
  await confirm.click();
  for (const member of [page, student]) await expect(member.getByText('must grant access')).toBeVisible();

  const office = await open(admin);
  await office.getByRole('button', { name: 'Administration' }).click();
  await office.getByRole('button', { name: 'Deleted channels' }).click();
  await review(office, 'deleted-channels');
  await office.getByRole('button', { name: 'Restore Art History' }).click();
  await expect(card(student)).toBeVisible();
});

test('a notification shows as a banner, a badge and a row, and opens its target', async ({ room, open }) => {
  const page = await open(room.student);
  await expect(page.getByRole('button', { name: /Plant Biology/ })).toBeVisible();
  const announce = (title) =>
    room.instructor.call(boardRoutes.create, {
      params: { id: room.course.id },
      body: { id: crypto.randomUUID(), title, body: `About ${title}`, isAnnouncement: true },
    });
  await announce('the field trip');
  await expect(page.getByText('1 unread')).toBeVisible();
  const removed = await announce('a mistake');
  await page
    .getByRole('status')
    .getByRole('button', { name: /a mistake/ })
    .waitFor();
  await review(page, 'banner');
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  await review(page, 'notifications');

  await page.getByRole('button', { name: /the field trip/ }).click();
  await expect(page.getByText('About the field trip')).toBeVisible();
  await page.goBack();
  await room.instructor.call(boardRoutes.remove, { params: { id: removed.id } });
  await page.getByRole('button', { name: /a mistake/ }).click();
  await expect(page.getByText('It was removed')).toBeVisible();
  await page.goBack();
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
