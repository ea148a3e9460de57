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
  await page.reload();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'My Courses' })).toBeVisible();
  await review(page, 'my-courses');
});
