import { act, screen, waitFor } from '@testing-library/react-native';
import { authRoutes } from '@vlm/contract/auth';
import { courseRoutes } from '@vlm/contract/courses';
import { getLinkingURL } from 'expo-linking';
import { confirm } from '../src/lib/feedback';
import { serverUrl } from '../src/lib/server';
import { saveSession } from '../src/lib/session';
import { registerUserService, userKey } from '../src/lib/userData';
import { RootStack } from '../src/navigation/RootStack';
import { press, type } from './support/input';
import { aCourse, aSession, refusal, renderInApp, server } from './support/render';
import { rows, secrets } from './support/storage';

async function openApp(link: string | null, options) {
  jest.mocked(getLinkingURL).mockReturnValue(link);
  server.on(courseRoutes.list, { items: [] });
  return renderInApp(<RootStack />, options);
}

test("sign-in shows the server's refusal, and then follows the link that opened the app", async () => {
  const course = aCourse();
  await openApp(`vlm://app/courses/${course.id}/notes`, { user: null, course });
  await press('Sign in');
  await screen.findByText('Enter a valid e-mail address.');

  server.on(authRoutes.signIn, refusal(401, 'That e-mail address and password do not match.'));
  await type('Server address', 'Campus.example.edu/app/');
  await type('E-mail address', 'Student@example.edu');
  await type('Password', 'a guess');
  await press('Sign in');
  await screen.findByText('That e-mail address and password do not match.');
  expect(serverUrl()).toBe('https://campus.example.edu');

  server.on(authRoutes.signIn, aSession());
  await press('Sign in');
  expect(await screen.findByLabelText('Notes')).toBeSelected();
});

test.each([
  ['opens the app', 'vlm://app/invite?code=ABCD-1234&server=https%3A%2F%2Fcampus.example.edu'],
  ['is pasted', null],
])('an invite link that %s fills the code and the server', async (_, link) => {
  await openApp(link, { user: null });
  server.on(authRoutes.redeem, aSession());
  if (!link) {
    await press('I have an invite code');
    await type('Invite code', 'https://campus.example.edu/app/invite?code=ABCD-1234');
  }
  await type('New password', 'long enough');
  await press('Set password and sign in');
  await screen.findByText(/must grant access/);
  expect(server.calls(authRoutes.redeem)[0]!.body).toEqual({ code: 'ABCD-1234', password: 'long enough' });
  expect(serverUrl()).toBe('https://campus.example.edu');
});

test('after a reinstall, tokens left in the keychain are dropped and sent nowhere', async () => {
  rows.clear();
  await openApp(null, {});
  await screen.findByText('Sign in to your courses');
  expect(secrets.size).toBe(0);
  expect(server.calls(authRoutes.me)).toEqual([]);
});

test('a question that is open when the sign-in ends is answered with no', async () => {
  await openApp(null, {});
  let answer;
  act(() => void (answer = confirm({ title: 'Delete it?', action: 'Delete' })));
  await screen.findByText('Delete it?');
  await act(() => saveSession(null));
  expect(await answer).toBe(false);
  expect(screen.queryByText('Delete it?')).toBeNull();
});

test('setup offers Sign-in, and sends the code of its link', async () => {
  await openApp('vlm://app/setup?code=secret', { user: null });
  server.on(authRoutes.setup, aSession());
  await screen.findByText('I already have a password');
  await type('Institution name', 'Example College');
  await type('Your name', 'First Admin');
  await type('E-mail address', 'admin@example.edu');
  await type('New password', 'long enough');
  await press('Create institution');
  await screen.findByText('My Courses');
  expect(server.calls(authRoutes.setup)[0]!.body).toMatchObject({
    code: 'secret',
    institutionName: 'Example College',
  });
});

test('Course Home follows a toggle, and closes when access ends', async () => {
  const course = aCourse();
  await openApp(`vlm://app/courses/${course.id}/grades`, { course });
  await screen.findByLabelText('Chat');
  server.on(courseRoutes.get, { ...course, settings: { ...course.settings, chatEnabled: false } });
  act(() => server.emit({ type: 'changed', courseId: course.id, topic: 'course' }));
  await waitFor(() => expect(screen.queryByLabelText('Chat')).toBeNull());
  await waitFor(() => expect([...rows.values()].join()).toContain(course.id));

  act(() => server.emit({ type: 'changed', courseId: course.id, topic: 'course', revoked: true }));
  await screen.findByText('That course was removed, or you are not enrolled in it.');
  await waitFor(() => expect([...rows.values()].join()).not.toContain(course.id));
});

test("signing out warns of unsent writes, then removes that user's data and nobody else's", async () => {
  registerUserService({ unsent: () => 2 });
  const { user } = await openApp('vlm://app/account', {});
  rows.set(userKey(user.id, 'drafts'), '[]').set(userKey('another', 'drafts'), '[]');
  await press('Sign out');
  await screen.findByText(/2 items have not reached the server/);
  await press('Sign out');
  await screen.findByText('Sign in to your courses');
  await waitFor(() => expect([...rows.keys()].sort()).toEqual(['vlm.another.drafts', 'vlm.server']));
  expect(secrets.size).toBe(0);
});
