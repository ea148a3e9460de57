import { screen } from '@testing-library/react-native';
import { boardRoutes } from '@vlm/contract/board';
import { noteRoutes } from '@vlm/contract/notes';
import { boardText, noteText } from '../src/constants/discussion';
import { BoardScreen } from '../src/screens/BoardScreen';
import { ChannelEditorScreen } from '../src/screens/ChannelEditorScreen';
import { NoteEditorScreen } from '../src/screens/NoteEditorScreen';
import { NotesScreen } from '../src/screens/NotesScreen';
import { press } from './support/input';
import { aCourse, renderScreen, server } from './support/render';

function switchedOff(setting: string, fields = {}) {
  const course = aCourse({ ...fields, settings: { ...aCourse().settings, [setting]: false } });
  return { course, params: { courseId: course.id } };
}

test('with sharing off, Shared with me says so', async () => {
  server.on(noteRoutes.list, { items: [] });
  await renderScreen(NotesScreen, switchedOff('notesSharingEnabled'));
  await press('Shared with me', 'tab');
  expect(await screen.findByText(noteText.sharingOff)).toBeOnTheScreen();
});

test('with sharing off, a new note can only be private', async () => {
  await renderScreen(NoteEditorScreen, switchedOff('notesSharingEnabled'));
  await screen.findByText(noteText.sharingOffHint, { exact: false });
  expect(screen.queryByRole('radio')).toBeNull();
});

test.each([
  ['student', boardText.instructorsOnly, boardText.newThread],
  ['instructor', boardText.newThread, boardText.instructorsOnly],
])('with student posts off, the board of the %s shows "%s"', async (myRole, shown, hidden) => {
  server.on(boardRoutes.list, { items: [] });
  await renderScreen(BoardScreen, switchedOff('allowStudentBoardPosts', { myRole }));
  await screen.findByText(shown);
  expect(screen.queryByText(hidden)).toBeNull();
});

test('a student who follows a link to New course gets no form', async () => {
  await renderScreen(ChannelEditorScreen);
  await screen.findByText('Only instructors can create and edit channels');
  expect(screen.queryByLabelText('Name')).toBeNull();
});
