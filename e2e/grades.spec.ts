import { readFile } from 'node:fs/promises';
import { courseRoutes } from '@vlm/contract/courses';
import { gradeRoutes } from '@vlm/contract/grades';
import { memberRoutes } from '@vlm/contract/members';
import { addItem, publishedQuiz } from '../server/test/support/quizzes';
import { expect, review, test } from './support/test';

const press = (scope, name: string) => scope.getByRole('button', { name, exact: true }).click();

test('acceptance 9: a grade stays hidden until it is posted, and then changes the total', async ({
  room,
  open,
}) => {
  const { course, instructor, student } = room;
  const essay = await addItem(room, 'Essay on the Calvin cycle', 10);
  await instructor.call(gradeRoutes.enter, {
    params: { id: essay.id, userId: student.user.id },
    body: { points: 5 },
  });
  await instructor.call(gradeRoutes.updateItem, { params: essay, body: { posted: true } });
  await publishedQuiz(room);

  const teaching = await open(instructor, `courses/${course.id}/grades`);
  await press(teaching, 'Add item');
  await teaching.getByLabel('Title').fill('Lab report');
  await teaching.getByLabel('Maximum points').fill('20');
  await press(teaching, 'Save');
  await press(teaching, 'Sam Lindqvist, Lab report: no score');
  await expect(teaching.getByLabel('Score (out of 20)')).toBeFocused();
  await teaching.keyboard.type('17,5');
  await review(teaching, 'grade-entry');
  await press(teaching, 'Save');
  await expect(teaching.getByRole('button', { name: 'Sam Lindqvist, Lab report: 17.5' })).toBeVisible();

  const learning = await open(student, `courses/${course.id}/grades`);
  await expect(learning.getByText('50.0%')).toBeVisible();
  await expect(learning.getByText('Lab report')).toHaveCount(0);

  await press(teaching, 'Actions for Lab report');
  await teaching.getByRole('button', { name: 'Post to students' }).click();
  await expect(teaching.getByText(/It has no score for 1 student/)).toBeVisible();
  await press(teaching, 'Post');
  await expect(learning.getByText('17.5 / 20')).toBeVisible();
  await expect(learning.getByText('75.0%')).toBeVisible();
  await expect(teaching.getByText('Total 75.0%')).toBeVisible();
  await review(learning, 'grades-student');
  await press(teaching, 'Earlier items');
  await review(teaching, 'grades-grid');
});

test('the grid of 1,000 students scrolls, searches and exports whole', async ({ admin, room, open }) => {
  for (let number = 1; number <= 998; number++) {
    const body = {
      email: `${number}@example.edu`,
      displayName: `Student ${number}`,
      role: 'student',
    } as const;
    const { user } = await admin.call(memberRoutes.invite, { body });
    await admin.call(courseRoutes.grant, { params: { id: room.course.id, userId: user.id }, body });
  }
  await addItem(room, '=HYPERLINK("x")', 10);
  const page = await open(room.instructor, `courses/${room.course.id}/grades`);
  const cells = page.getByRole('button', { name: /no score$/ });
  await cells.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('Student 998', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass();
  expect(await cells.count()).toBeLessThan(100);
  await review(page, 'grades-large');

  await page.getByLabel('Search students').fill('student 777');
  await expect(cells).toHaveCount(1);
  await cells.click();
  await page.getByLabel('Score (out of 10)').fill('9.25');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  const lines = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(lines).toHaveLength(1001);
  expect(lines[0]).toBe('"Student","E-mail address","\'=HYPERLINK(""x"") (out of 10)","Total (%)"');
  expect(lines.find((line) => line.startsWith('"Student 777"'))).toMatch(/,9\.25,$/);
});
