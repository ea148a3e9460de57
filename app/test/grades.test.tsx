import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { gradeRoutes } from '@vlm/contract/grades';
import { saveFile } from '../src/lib/saveFile';
import { GradesScreen } from '../src/screens/GradesScreen';
import { press } from './support/input';
import { aCourse, refusal, renderScreen, server } from './support/render';

jest.mock('../src/lib/saveFile');

const lab = {
  id: 'lab',
  title: 'Lab',
  maxPoints: 20,
  quizId: null,
  posted: false,
  postable: true,
};
const quiz = { ...lab, id: 'quiz', title: 'Quiz', quizId: 'q', postable: false };
const row = (displayName: string, scores = {}) => ({
  userId: displayName.slice(-1),
  displayName,
  email: 'a@example.edu',
  scores,
  total: null,
});

async function teach() {
  const course = aCourse({ myRole: 'instructor' });
  server.on(gradeRoutes.items, { items: [lab, quiz] });
  server.on(gradeRoutes.roster, ({ query }) =>
    query.cursor
      ? { items: [row('=Student B')] }
      : { items: [row('Student A', { lab: 12 })], nextCursor: 'next' },
  );
  await renderScreen(GradesScreen, { course, params: { courseId: course.id } });
}

test('a student sees a dash, and then the posted items and their total', async () => {
  const course = aCourse();
  server.on(gradeRoutes.mine, { items: [], total: null });
  await renderScreen(GradesScreen, { course, params: { courseId: course.id } });
  await screen.findByText('No grades yet');
  expect(screen.getByText('–')).toBeTruthy();

  server.on(gradeRoutes.mine, {
    items: [
      { ...lab, points: 18 },
      { ...quiz, points: null },
    ],
    total: 45,
  });
  act(() => server.emit({ type: 'changed', courseId: course.id, topic: 'grades' }));
  await screen.findByText('45.0%');
  expect(screen.getByText('18 / 20')).toBeTruthy();
  expect(screen.getByText('No score')).toBeTruthy();
});

test('a typed score survives a failed save and a stray close, and an empty one clears', async () => {
  await teach();
  server.on(gradeRoutes.enter, refusal(503, 'The database is down.'));
  await press('Student A, Lab: 12');
  fireEvent.changeText(screen.getByLabelText('Score (out of 20)'), '17,5');
  await press('Save');
  await screen.findByText('The database is down.');
  await press('Close');
  await press('Keep editing');

  server.on(gradeRoutes.enter, ({ params, body }) => ({
    gradeItemId: params.id,
    userId: params.userId,
    ...body,
  }));
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Score (out of 20)')).toBeNull());
  fireEvent.press(screen.getByLabelText(/^Student A, Lab/));
  fireEvent.changeText(screen.getByLabelText('Score (out of 20)'), '');
  await press('Save');
  await waitFor(() =>
    expect(server.calls(gradeRoutes.enter).map(({ body }) => body.points)).toEqual([17.5, 17.5, null]),
  );
});

test("posting warns of blanks, and a quiz's item waits for its release", async () => {
  await teach();
  server.on(gradeRoutes.item, { ...lab, blanks: 1 });
  server.on(gradeRoutes.updateItem, { ...lab, posted: true });
  await press('Actions for Lab');
  fireEvent.press(screen.getByText('Post to students'));
  await screen.findByText(/It has no score for 1 student, which counts as 0/);
  await press('Post');
  await waitFor(() =>
    expect(server.calls(gradeRoutes.updateItem)).toMatchObject([{ body: { posted: true } }]),
  );

  await press('Actions for Quiz');
  expect(screen.getByText('Release the quiz to post this')).toBeTruthy();
  expect(screen.queryByText('Post to students')).toBeNull();
});

test('the export has every page, and names stay text', async () => {
  await teach();
  await press('Export CSV');
  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  expect(jest.mocked(saveFile).mock.lastCall[0].text.trim().split('\r\n')).toEqual([
    '"Student","E-mail address","Lab (out of 20)","Quiz (out of 20)","Total (%)"',
    '"Student A","a@example.edu",12,,',
    '"\'=Student B","a@example.edu",,,',
  ]);
});
