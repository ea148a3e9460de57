import { attemptRoutes } from '@vlm/contract/quizzes';
import { addAwkwardClass } from './support/awkward';
import { layoutFaults } from './support/layout';
import { expect, test } from './support/test';

// A phone, and the same phone zoomed to 200%.
const sizes = [
  { width: 390, height: 844 },
  { width: 195, height: 422 },
];

test('long, unbroken and right-to-left text fits, at 100% and 200%', async ({ admin, open }) => {
  const { course, student, thread, note, quiz, result } = await addAwkwardClass(admin);
  const attempt = await student.call(attemptRoutes.start, { params: quiz });
  const home = `courses/${course.id}`;
  // Each stop has a path, text that shows once it has loaded, and perhaps a button that opens a dialog.
  const tours = [
    [
      student,
      ['', 'unread'],
      ['notifications', 'Grade posted'],
      [`${home}/chat`, 'NADPH'],
      [`threads/${thread.id}`, 'library.example.edu'],
      [`${home}/notes/${note.id}`, 'library.example.edu'],
      [`${home}/quizzes`, 'Released'],
      [`quizzes/${quiz.id}`, 'Resume quiz'],
      [`attempts/${attempt.id}`, 'library.example.edu'],
      [`attempts/${result.id}/result`, 'Question 1'],
      [`${home}/grades`, '987.25'],
    ],
    [
      admin,
      [`${home}/grades`, 'Total'],
      [`${home}/quiz-editor`, 'Question 1'],
      [`channel/${course.id}`, 'Details', 'Delete channel'],
      [`members?courseId=${course.id}`, '@postgraduate'],
      [`members/${student.user.id}`, 'Part 2', 'Reset password'],
    ],
  ] as const;

  for (const [person, ...stops] of tours) {
    const page = await open(person);
    for (const [path, loaded, opener] of stops) {
      await page.goto(`${admin.url}/app/${path}`);
      await page.getByText(loaded).filter({ visible: true }).first().waitFor();
      for (const step of opener ? ['screen', 'dialog'] : ['screen']) {
        if (step === 'dialog') {
          await page.getByRole('button', { name: opener }).click();
          await page.getByRole('dialog').waitFor();
        }
        for (const size of sizes) {
          await page.setViewportSize(size);
          await expect.poll(() => layoutFaults(page), `${step} of /${path} at ${size.width} px`).toEqual([]);
        }
      }
      await page.setViewportSize(sizes[0]!);
    }
  }
});
