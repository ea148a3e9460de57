import { attemptRoutes, quizRoutes } from '@vlm/contract/quizzes';
import { multi, publishedQuiz, short, single, takeQuiz } from '../server/test/support/quizzes';
import { expect, review, test } from './support/test';

const press = (scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true }).click();
const agree = (page, name: string) => press(page.getByRole('dialog'), name);

async function start(page) {
  await press(page, 'Start quiz');
  await agree(page, 'Start');
  await expect(page.getByRole('timer')).toBeVisible();
}

test('acceptance 8: an attempt submits itself after its minute, and a second start is refused', async ({
  room,
  open,
}) => {
  const quiz = await publishedQuiz(room, { timeLimitMin: 1, maxAttempts: 1, questions: [single, multi] });
  const page = await open(room.student, `courses/${room.course.id}/quizzes`);
  await press(page, /Photosynthesis/);
  await start(page);
  await page.getByRole('radio', { name: 'Chloroplasts' }).click();
  await expect(page.getByText('All answers saved')).toBeVisible();

  await expect(page.getByText('Time is up')).toBeVisible({ timeout: 90_000 });
  const attempts = async () => (await room.instructor.call(attemptRoutes.list, { params: quiz })).items;
  await expect.poll(attempts).toMatchObject([{ state: 'graded', score: 2 }]);
  const [{ startedAt, submittedAt }] = await attempts();
  expect(Date.parse(submittedAt) - Date.parse(startedAt)).toBe(60_000);
  await review(page, 'quiz-time-up');

  await press(page, 'Done');
  await expect(page.getByText(/You have used all your attempts/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start quiz' })).toHaveCount(0);
  expect((await room.student.send(attemptRoutes.start, { params: quiz })).body.code).toBe('no_attempts_left');
});

test('an attempt survives a wrong clock, failed saves, a lost connection and a reload', async ({
  room,
  open,
}) => {
  const quiz = await publishedQuiz(room);
  const page = await open(room.student, `quizzes/${quiz.id}`);
  await page.clock.setSystemTime(Date.now() + 30 * 86_400_000);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Start quiz' })).toBeVisible();
  await review(page, 'quiz-student');
  await start(page);
  await page.clock.setSystemTime(Date.now() - 86_400_000);
  await expect(page.getByRole('timer')).toHaveAccessibleName(/Time left: 0[7-9]:/);

  await page.getByRole('radio', { name: 'Nucleus' }).click();
  await press(page, 'Next');
  await page.route('**/answers/*', (route) => route.abort());
  for (const name of multi.correct) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByText('Not saved yet. Trying again…')).toBeVisible();
  await page.unroute('**/answers/*');
  await expect(page.getByText('All answers saved')).toBeVisible();
  await review(page, 'quiz-taking');

  await page.context().setOffline(true);
  await expect(page.getByText(/You cannot answer while offline/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Starch' })).toBeDisabled();
  await page.context().setOffline(false);
  await expect(page.getByRole('checkbox', { name: 'Starch' })).toBeEnabled();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Nucleus|light reactions|attempts\//,
  );

  await page.reload();
  await expect(page.getByText('Question 3 of 3')).toBeVisible();
  await page.getByLabel('Your answer').pressSequentially(' They reflect it');
  await press(page, 'Submit');
  await agree(page, 'Submit');
  await expect(page.getByText('Quiz submitted')).toBeVisible();
  await press(page, 'Done');
  await press(page, /Attempt 1/);
  await expect(page.getByText('Not released yet')).toBeVisible();

  const [{ attemptId, questionId, text }] = (
    await room.instructor.call(attemptRoutes.shortAnswers, { params: quiz })
  ).items;
  expect(text).toBe(' They reflect it');
  await room.instructor.call(attemptRoutes.mark, {
    params: { id: attemptId, questionId },
    body: { points: 4 },
  });
  await room.instructor.call(quizRoutes.release, { params: quiz });
  await expect(page.getByText('7 / 10').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Correct, and not chosen')).toBeVisible();
  await review(page, 'quiz-result');
});

test('an instructor writes, publishes, marks and releases a quiz', async ({ room, open }) => {
  const page = await open(room.instructor, `courses/${room.course.id}/quizzes`);
  const question = (position) => page.getByRole('group', { name: `Question ${position}` });
  const option = (position) => question(1).getByLabel(`Option ${position}`, { exact: true });
  await press(page, 'New quiz');
  await page.getByLabel('Title').fill('Leaves');
  await page.getByLabel('Closes').fill('2020-01-01T09:30');
  await question(1).getByLabel('Question text').fill(single.prompt);
  for (let added = 0; added < 2; added++) await press(page, 'Add option');
  for (const [at, text] of ['Vacuole', ...single.options].entries()) await option(at + 1).fill(text);
  await question(1).getByLabel('Points').fill('1,5');
  await press(page, 'Add question');
  await question(2).getByRole('radio', { name: 'Short answer' }).click();
  await question(2).getByLabel('Question text').fill(short.prompt);
  await question(2).getByLabel('Points').fill('5');
  await press(page, 'Save');
  await expect(page.getByText('The quiz must close after it opens.')).toBeVisible();
  await expect(page.getByText('Question 1 has no correct option.')).toBeVisible();
  await page.getByLabel('Title').scrollIntoViewIfNeeded();
  await review(page, 'quiz-editor');

  await page.getByLabel('Closes').fill('2091-06-01T09:30');
  await page.getByRole('radio', { name: 'Option 3 is correct' }).click();
  await press(page, 'Remove option 1');
  await agree(page, 'Remove');
  await expect(option(1)).toHaveValue('Mitochondria');
  await expect(page.getByText(/The quiz is not saved/)).toHaveCount(0);
  await review(page, 'quiz-editor-options');
  await press(page, 'Move question 2 up');
  await press(page, 'Save');
  await expect(page.getByText('1 Jun 2091, 09:30', { exact: true })).toBeVisible();
  await press(page, 'Publish');
  await agree(page, 'Publish');
  await expect(page.getByRole('button', { name: 'Close quiz' })).toBeVisible();

  const [listed] = (await room.student.call(quizRoutes.list, { params: room.course })).items;
  const quiz = await room.instructor.call(quizRoutes.get, { params: listed });
  expect(quiz.questions).toMatchObject([
    { ...short, correct: [] },
    { ...single, points: 1.5 },
  ]);
  const attempt = await takeQuiz(room.student, quiz, [['Chlorophyll reflects green'], single.correct]);
  await takeQuiz(room.classmate, quiz, [['They are plants'], ['Nucleus']]);
  await expect(page.getByText('0 in progress · 2 to mark · 0 graded')).toBeVisible();
  await expect(page.getByRole('button', { name: /Sam Lindqvist/ })).toBeVisible();
  await review(page, 'quiz-instructor');

  await press(page, 'Mark short answers');
  await press(page, /They are plants/);
  await page.getByLabel('Score (out of 5)').fill('0');
  await review(page, 'marking');
  await press(page, 'Save and next');
  await expect(page.getByRole('dialog')).toContainText('Chlorophyll reflects green');
  await expect(page.getByLabel('Score (out of 5)')).toBeFocused();
  await page.keyboard.type('4,5\n');
  await expect(page.getByText('Nothing to mark')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Release results');
  await agree(page, 'Release');
  await expect(page.getByText(/while it is posted under Grades/)).toBeVisible();
  expect((await room.student.call(attemptRoutes.get, { params: attempt })).score).toBe(6);
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /Leaves.*Released/ })).toBeVisible();
  await review(page, 'quizzes');
});
