import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { attemptRoutes, quizRoutes } from '@vlm/contract/quizzes';
import { Platform } from 'react-native';
import { MarkingScreen } from '../src/screens/MarkingScreen';
import { QuizEditorScreen } from '../src/screens/QuizEditorScreen';
import { QuizScreen } from '../src/screens/QuizScreen';
import { press, type } from './support/input';
import { anAttempt, aQuiz, questions, taught } from './support/quizzes';
import { aCourse, refusal, renderScreen, server } from './support/render';

const course = aCourse({ myRole: 'instructor' });
const lastBody = (route) => server.calls(route).at(-1)?.body;

async function pickClosing(date: Date) {
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText('Closes'), 'change', { nativeEvent: { timestamp: +date } });
  const open = jest.mocked(DateTimePickerAndroid.open);
  await press(/^Closes: date/);
  act(() =>
    open.mock.lastCall[0].onChange({ type: 'set', nativeEvent: { timestamp: +date, utcOffset: 0 } }, date),
  );
}

test('an impossible quiz is refused beside its fields, and a failed save keeps what was typed', async () => {
  server.on(quizRoutes.create, refusal(503, 'The database is down.'));
  const { currentRoute } = await renderScreen(QuizEditorScreen, { course, params: { courseId: course.id } });
  expect(await screen.findAllByText(/\(GMT[+-]?[\d:]*\)$/)).toHaveLength(2);
  await type('Title', 'Leaves');
  await type('Question text', 'What colour?');
  await type('Option 1', 'Blue');
  await type('Option 2', 'Gren');
  await type('Points', '2,5');
  await pickClosing(new Date('2020-01-01T10:00:00Z'));
  await press('Save');
  await screen.findByText('The quiz must close after it opens.');
  expect(screen.getByText('Question 1 has no correct option.')).toBeTruthy();
  expect(server.calls(quizRoutes.create)).toEqual([]);

  await pickClosing(new Date('2091-01-01T10:00:45Z'));
  await press('Option 2 is correct', 'radio');
  await type('Option 2', 'Green ');
  await press('Save');
  await screen.findByText('The database is down.');
  await press('Cancel');
  await screen.findByText('Discard your changes?');
  await press('Cancel');

  server.on(quizRoutes.create, aQuiz(course.id, taught()));
  await press('Save');
  await waitFor(() => expect(currentRoute().name).toBe('Quiz'));
  expect(lastBody(quizRoutes.create)).toMatchObject({
    title: 'Leaves',
    timeLimitMin: 20,
    closesAt: '2091-01-01T10:00:00.000Z',
    questions: [{ type: 'single', options: ['Blue', 'Green'], correct: ['Green'], points: 2.5 }],
  });
});

test.each([
  ['sends its questions back unchanged', {}, questions.map(({ id, quizId, ...fields }) => fields)],
  ['leaves out the questions once it is started', { graded: 1 }, undefined],
])('editing a quiz %s', async (_, counts, expected) => {
  const quiz = aQuiz(course.id, taught(counts));
  server.on(quizRoutes.get, quiz);
  server.on(quizRoutes.update, quiz);
  const { currentRoute } = await renderScreen(QuizEditorScreen, {
    course,
    params: { courseId: course.id, quizId: quiz.id },
  });
  await type('Attempts allowed', '3');
  expect(screen.queryAllByLabelText('Question text')).toHaveLength(expected?.length ?? 0);
  await press('Save');
  await waitFor(() => expect(currentRoute().name).toBe('Quiz'));
  expect(lastBody(quizRoutes.update).maxAttempts).toBe(3);
  expect(lastBody(quizRoutes.update).questions).toEqual(expected);
});

test('a release says first what it will end, and leads on to the grades', async () => {
  let quiz = aQuiz(course.id, taught({ inProgress: 2, submitted: 1 }));
  server.on(quizRoutes.get, () => quiz);
  server.on(attemptRoutes.list, { items: [{ ...anAttempt(course.id), displayName: 'Student One' }] });
  server.on(quizRoutes.release, () => (quiz = { ...quiz, state: 'released' }));
  const { currentRoute } = await renderScreen(QuizScreen, { course, params: { quizId: quiz.id } });
  await screen.findByText('Student One');
  expect(screen.queryByText('Delete quiz')).toBeNull();
  await press('Release results');
  await screen.findByText(/This ends 2 attempts in progress.*1 attempt will have no score/);
  await press('Release');
  await screen.findByText('Released');
  await press('Open Grades');
  expect(currentRoute()).toMatchObject({ name: 'CourseHome', params: { screen: 'Grades' } });
});

test('marking goes from one answer to the next, and refuses more than the question is worth', async () => {
  const quiz = aQuiz(course.id, taught({ submitted: 2 }));
  let items = ['Pigment', 'Luck'].map((text) => ({
    attemptId: text,
    attemptNumber: 1,
    questionId: questions[2].id,
    displayName: `Author of ${text}`,
    text,
    points: null,
  }));
  server.on(quizRoutes.get, quiz);
  server.on(attemptRoutes.shortAnswers, () => ({ items }));
  server.on(attemptRoutes.mark, ({ params }) => {
    items = items.filter((item) => item.attemptId !== params.id);
    return anAttempt(course.id);
  });
  await renderScreen(MarkingScreen, { course, params: { quizId: quiz.id } });
  fireEvent.press(await screen.findByText('Pigment'));
  await type('Score (out of 5)', '6');
  await press('Save and next');
  await screen.findByText('Score can be at most 5.');
  await type('Score (out of 5)', '4,5');
  await press('Save and next');
  await screen.findByRole('heading', { name: 'Author of Luck' });
  await press('Save');
  await screen.findByText(/Score must be a number/);
  await type('Score (out of 5)', '0');
  await press('Save');
  await screen.findByText('Nothing to mark');
  expect(server.calls(attemptRoutes.mark).map(({ params, body }) => [params.id, body.points])).toEqual([
    ['Pigment', 4.5],
    ['Luck', 0],
  ]);
});
