import { expect, review, test } from './support/test';

test('an admin sees free disk space and what a course stores', async ({ admin, open }) => {
  const { course } = await admin.addClass('Acoustics');
  await admin.upload(course.id, 'file', 'scores.pdf', Buffer.alloc(12 * 2 ** 20));
  const page = await open(admin, 'storage');
  await expect(page.getByRole('progressbar', { name: /free$/ })).toBeVisible();
  await expect(page.getByText('Videos 0 B · Files 12 MB')).toBeVisible();
  await review(page, 'storage');
});
