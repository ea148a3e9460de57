import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { attemptRoutes, quizRoutes } from '@vlm/contract/quizzes';
import { QuizResultScreen } from '../src/screens/QuizResultScreen';
import { QuizScreen } from '../src/screens/QuizScreen';
import { QuizTakingScreen } from '../src/screens/QuizTakingScreen';
import { QuizzesScreen } from '../src/screens/QuizzesScreen';
import { press } from './support/input';
import { anAttempt, aQuiz, questions } from './support/quizzes';
import { aCourse, refusal, renderScreen, server, setOnline } from './support/render';
import { rows } from './support/storage';

const course = aCourse();
const [single, multi, short] = questions;
const changed = () => act(() => server.emit({ type: 'changed', courseId: course.id, topic: 'quizzes' }));

async function sit(fields = {}) {
  const attempt = anAttempt(course.id, fields);
  server.on(attemptRoutes.get, attempt);
  server.on(attemptRoutes.save, ({ body }) => body);
  const view = await renderScreen(QuizTakingScreen, { course, params: { attemptId: attempt.id } });
  return { attempt, ...view };
}

test("the list shows each quiz's state and due date, also offline", async () => {
  const later = new Date(Date.now() + 3_600_000).toISOString();
  const kinds = [
    {},
    { opensAt: later },
    { runningUntil: later },
    { attemptsUsed: 1 },
    { closesAt: '2020-03-04T12:00:00Z' },
  ];
  server.on(quizRoutes.list, {
    items: kinds.map((fields, at) => aQuiz(course.id, { id: String(at), ...fields })),
  });
  const { currentRoute } = await renderScreen(QuizzesScreen, { course, params: { courseId: course.id } });
  await screen.findByText(/Due \d Mar 2020/);
  await setOnline(false);
  for (const text of ['Open', 'Upcoming', 'In progress', 'Submitted', 'Closed', /Quizzes need a connection/])
    expect(screen.getByText(text)).toBeTruthy();
  await setOnline(true);
  expect(screen.queryByText('New quiz')).toBeNull();
  fireEvent.press(screen.getByText('Upcoming'));
  expect(currentRoute()).toMatchObject({ name: 'Quiz', params: { quizId: '1' } });
});

test('a start is blocked offline, shows a refusal, and otherwise opens the attempt', async () => {
  const [quiz, attempt] = [aQuiz(course.id), anAttempt(course.id)];
  server.on(quizRoutes.get, quiz);
  server.on(attemptRoutes.start, refusal(409, 'This quiz is closed.'));
  const { currentRoute } = await renderScreen(QuizScreen, { course, params: { quizId: quiz.id } });
  await press('Start quiz');
  await press('Start');
  await screen.findByText('This quiz is closed.');

  await setOnline(false);
  expect(screen.getByText(/Quizzes need a connection/)).toBeTruthy();
  expect(screen.queryByText('Start quiz')).toBeNull();
  await setOnline(true);
  server.on(attemptRoutes.start, attempt);
  await press('Start quiz');
  await press('Start');
  await waitFor(() =>
    expect(currentRoute()).toMatchObject({ name: 'QuizTaking', params: { attemptId: attempt.id } }),
  );
});

test('it resumes at the first blank question, saves each change, and submits after the last save', async () => {
  const { attempt } = await sit({ answers: { [single.id]: ['Nucleus'] }, revisions: { [single.id]: 1 } });
  await screen.findByText(multi.prompt);
  expect(screen.queryByText(single.prompt)).toBeNull();
  expect(screen.getByLabelText(/^Time left: (10:00|09:\d\d)$/)).toBeTruthy();
  for (const option of ['Oxygen', 'Starch', 'ATP', 'Starch']) await press(option, 'checkbox');
  await press('Next');
  await waitFor(() => expect([...rows.values()].join()).toContain(course.name));
  expect([...rows.values()].join()).not.toMatch(/Nucleus|leaves green|attempts/);
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'Pigment');

  let savedAtSubmission;
  server.on(attemptRoutes.submit, () => {
    const saves = server.calls(attemptRoutes.save);
    savedAtSubmission = Object.fromEntries(saves.map(({ params, body }) => [params.questionId, body.value]));
    return { ...attempt, state: 'submitted', submittedAt: attempt.startedAt };
  });
  await press('Submit');
  await screen.findByText('You cannot change them afterwards.');
  server.on(attemptRoutes.get, () => ({ ...attempt, state: 'submitted', submittedAt: attempt.startedAt }));
  await press('Submit');
  await screen.findByText('Quiz submitted');
  expect(savedAtSubmission).toEqual({ [multi.id]: ['ATP', 'Oxygen'], [short.id]: ['Pigment'] });
});

test('an unsaved answer stops a submission, is not left without a question, and is shown if the quiz ends', async () => {
  const { attempt } = await sit();
  server.on(attemptRoutes.save, refusal(503, 'The database is down.'));
  await press('Nucleus', 'radio');
  await screen.findByText('Not saved yet. Trying again…');
  await press('Submit');
  await screen.findByText(/You have not answered 2 questions/);
  await press('Submit');
  await screen.findByText(/so the quiz was not submitted/);
  expect(server.calls(attemptRoutes.submit)).toEqual([]);
  await press('Cancel');
  await screen.findByText('Discard your changes?');

  server.on(attemptRoutes.get, { ...attempt, state: 'submitted', submittedAt: attempt.startedAt });
  changed();
  await screen.findByText('Your last change to question 1 did not arrive in time');
  expect(screen.getByText('Nucleus')).toBeTruthy();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('the countdown ends the attempt without waiting for the server', async () => {
  await sit({ serverTime: '2020-01-01T10:09:59.000Z' });
  await screen.findByText('Photosynthesis');
  await setOnline(false);
  await screen.findByText('Time is up');
  expect(screen.queryByRole('radio')).toBeNull();
  await setOnline(true);
});

test('the result waits for its release, and then for the marking', async () => {
  const answers = { [single.id]: ['Nucleus'], [multi.id]: multi.correct, [short.id]: ['Pigment'] };
  const attempt = anAttempt(course.id, { state: 'submitted', answers });
  server.on(attemptRoutes.get, attempt);
  await renderScreen(QuizResultScreen, { course, params: { attemptId: attempt.id } });
  await screen.findByText('Not released yet');

  const marks = { [single.id]: 0, [multi.id]: 3, [short.id]: null };
  server.on(attemptRoutes.get, { ...attempt, questions, marks });
  changed();
  await screen.findByText(/^3 \/ 10 so far/);
  expect(screen.getByText('Correct, and not chosen')).toBeTruthy();

  server.on(attemptRoutes.get, {
    ...attempt,
    questions,
    state: 'graded',
    score: 7.5,
    marks: { ...marks, [short.id]: 4.5 },
  });
  changed();
  await screen.findByText('7.5 / 10');
  expect(screen.getByText('4.5 / 5')).toBeTruthy();
});
