import { act, screen, waitFor } from '@testing-library/react-native';
import { accountRoutes } from '@vlm/contract/account';
import { courseRoutes } from '@vlm/contract/courses';
import { memberRoutes } from '@vlm/contract/members';
import { notificationRoutes } from '@vlm/contract/notifications';
import { shareAsync } from 'expo-sharing';
import { ProfileScreen } from '../src/screens/ProfileScreen';
import { ChannelEditorScreen } from '../src/screens/ChannelEditorScreen';
import { DeletedChannelsScreen } from '../src/screens/DeletedChannelsScreen';
import { MemberScreen } from '../src/screens/MemberScreen';
import { MembersScreen } from '../src/screens/MembersScreen';
import { NotificationsScreen } from '../src/screens/NotificationsScreen';
import { RosterImportScreen } from '../src/screens/RosterImportScreen';
import { press, type } from './support/input';
import { aCourse, aUser, refusal, renderScreen, server } from './support/render';
import { files, offerFiles } from './support/storage';

const user = aUser({ role: 'admin' });
const course = aCourse({ myRole: 'instructor' });
const member = { ...aUser(), joined: false, courseRole: 'student', mailError: null };
const inCourse = { user, course, params: { courseId: course.id } };

const sent = (route) => waitFor(() => server.calls(route).at(-1) ?? Promise.reject(new Error('Not called')));

test('Members revokes an enrolment with an undo, and invites into the course', async () => {
  server.on(memberRoutes.list, { items: [member] });
  server.on(courseRoutes.revoke);
  server.on(courseRoutes.grant, {});
  server.on(memberRoutes.invite, { user: member, code: 'ABCD', link: 'https://link', mailed: false });
  await renderScreen(MembersScreen, inCourse);
  await press('Change enrolment: Student One');
  await press('Revoke enrolment');
  await press('Undo');
  expect(await sent(courseRoutes.grant)).toMatchObject({
    params: { id: course.id, userId: member.id },
    body: { role: 'student' },
  });

  await press('Invite');
  await type('Name', 'New Student');
  await type('E-mail address', 'new@example.edu');
  await press('Create invitation');
  await screen.findByDisplayValue('https://link');
  expect((await sent(memberRoutes.invite)).body).toMatchObject({ courseId: course.id, role: 'student' });
});

test('a member shows a failed mail, and becomes an admin only after a question', async () => {
  server.on(memberRoutes.get, { ...member, mailError: '550 No such user' });
  server.on(memberRoutes.courses, { items: [] });
  server.on(memberRoutes.update, member);
  await renderScreen(MemberScreen, { user, params: { userId: member.id } });
  await screen.findByText('550 No such user');
  await press('Admin', 'radio');
  expect(server.calls(memberRoutes.update)).toEqual([]);
  await press('Make admin');
  expect((await sent(memberRoutes.update)).body).toEqual({ role: 'admin' });
});

test('an admin renames a member, and a refused name stays in its field', async () => {
  server.on(memberRoutes.get, member);
  server.on(memberRoutes.courses, { items: [] });
  server.on(memberRoutes.update, refusal(500, 'The disk is full.'));
  await renderScreen(MemberScreen, { user, params: { userId: member.id } });
  await press('Rename');
  await type('Name', 'Noor Haddad');
  await press('Save');
  await screen.findByText('The disk is full.');

  server.on(memberRoutes.update, member);
  server.on(memberRoutes.get, { ...member, displayName: 'Noor Haddad' });
  await press('Save');
  await screen.findByRole('heading', { name: 'Noor Haddad' });
  expect((await sent(memberRoutes.update)).body).toEqual({ displayName: 'Noor Haddad' });
});

test('a roster file is previewed and imported, and its links are shared', async () => {
  const good = { row: 1, email: 'a@example.edu', displayName: 'A', role: 'student', outcome: 'invite' };
  const bad = { ...good, row: 2, email: 'typo', outcome: 'invalid', problem: 'Not an address.' };
  server.on(memberRoutes.previewRoster, { items: [good, bad], mailed: false });
  server.on(memberRoutes.importRoster, {
    items: [{ ...good, code: 'ABCD', link: 'https://link' }, bad],
    mailed: false,
  });
  offerFiles({ 'picked.csv': Buffer.from('a@example.edu\ntypo') });
  await renderScreen(RosterImportScreen, inCourse);
  await press('Choose CSV file');
  await screen.findByText('Not an address.');
  await press('Import 1 person');
  await press('Save links as CSV');
  expect(Buffer.from((await sent(memberRoutes.importRoster)).body).toString()).toBe('a@example.edu\ntypo');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(files.get(jest.mocked(shareAsync).mock.calls[0]![0])!.toString()).toContain('"ABCD","https://link"');
});

test('the Channel editor keeps its input after a refusal, and sends only what changed', async () => {
  server.on(courseRoutes.update, refusal(503, 'The database is down.'));
  const { currentRoute } = await renderScreen(ChannelEditorScreen, inCourse);
  await press('Chat', 'switch');
  await type('Name', 'Biology 102');
  await press('Cancel');
  await screen.findByText('Discard your changes?');
  await press('Cancel');
  await press('Save');
  await screen.findByText('The database is down.');
  server.on(courseRoutes.update, course);
  await press('Save');
  await waitFor(() => expect(currentRoute()!.name).toBe('MyCourses'));
  expect((await sent(courseRoutes.update)).body).toEqual({
    name: 'Biology 102',
    settings: { chatEnabled: false },
  });
});

test('a deleted channel shows when it is erased, and can be restored', async () => {
  server.on(courseRoutes.list, { items: [{ ...course, deletedAt: '2030-03-01T12:00:00Z' }] });
  server.on(courseRoutes.restore, course);
  await renderScreen(DeletedChannelsScreen, { user });
  await screen.findByText(/Will be erased on (31 Mar|1 Apr) 2030/);
  await press('Restore Biology 101');
  await screen.findByText('Biology 101 is back.');
});

const notice = (targetType, title) => ({
  id: title,
  courseId: course.id,
  courseName: course.name,
  type: 'media',
  targetType,
  targetId: `${targetType}-id`,
  title,
  read: false,
  createdAt: new Date().toISOString(),
});

test('a notification opens its target, or says that it is gone', async () => {
  server.on(notificationRoutes.list, {
    items: [notice('video', 'Lecture 1'), notice('file', 'Slides')],
    unreadCount: 2,
  });
  server.on(notificationRoutes.markRead);
  const { currentRoute } = await renderScreen(NotificationsScreen);
  await press(/Slides/);
  await screen.findByText('That is no longer available.');
  await press(/Lecture 1/);
  expect(currentRoute()).toMatchObject({ name: 'Player', params: { videoId: 'video-id' } });
  await waitFor(() =>
    expect(server.calls(notificationRoutes.markRead).map(({ body }) => body.id)).toContain('Lecture 1'),
  );
});

test('Account shows a wrong password beside the form, and a banner leads away from it', async () => {
  server.on(accountRoutes.changePassword, refusal(400, 'That is not your current password.'));
  const { currentRoute } = await renderScreen(ProfileScreen);
  await type('Current password', 'a guess');
  await type('New password', 'long enough');
  await press('Change password');
  await screen.findByText('That is not your current password.');
  act(() => server.emit({ type: 'notification', notification: notice('video', 'Lecture 2') }));
  await press(/Lecture 2/);
  expect(currentRoute()!.name).toBe('Player');
});
