import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { boardRoutes } from '@vlm/contract/board';
import { courseRoutes } from '@vlm/contract/courses';
import { noteRoutes } from '@vlm/contract/notes';
import { getLinkingURL } from 'expo-linking';
import { linkingFor } from '../src/navigation/linking';
import { RootStack } from '../src/navigation/RootStack';
import { aCourse, aUser, renderInApp, server, setOnline } from './support/render';

const course = aCourse({ myRole: 'instructor' });
const admin = aUser({ role: 'admin' });

/** The path of every screen that a link can open, the tabs of Course Home included. */
const pathsOf = (screens: object, prefix = ''): string[] =>
  Object.values(screens).flatMap((entry) =>
    entry.screens ? pathsOf(entry.screens, `${entry.path}/`) : [prefix + (entry.path ?? entry)],
  );

function open(path: string, user = admin) {
  const filled = path.replace(/:courseId\??/, course.id).replace(/:\w+/g, randomUUID());
  jest.mocked(getLinkingURL).mockReturnValue(`vlm://app/${filled}`);
  server.on(courseRoutes.list, { items: [course] });
  return renderInApp(<RootStack />, { user, course });
}

const expectOwnHeading = () =>
  waitFor(() => expect(screen.getAllByRole('heading')[0]).not.toHaveTextContent('My Courses'));

// Whatever is not scripted answers 404. Each feature's own tests show its screens with data.
test.each(pathsOf(linkingFor(true).config!.screens).filter((path) => path !== 'courses'))(
  '%s opens by its link, and survives a subject that is gone and a lost network',
  async (path) => {
    await open(path);
    await expectOwnHeading();
    await setOnline(false);
    await expectOwnHeading();
  },
);

const post = { id: randomUUID(), courseId: course.id, title: 'Lab moved', body: 'To room **4**.' };
const now = new Date().toISOString();

test.each([
  ['courses/:courseId/board', boardRoutes.list],
  ['courses/:courseId/announcements', boardRoutes.announcements],
])('%s lists its threads', async (path, route) => {
  server.on(route, { items: [{ ...post, authorName: 'Chen Yue', createdAt: now, replyCount: 2 }] });
  await open(path);
  expect(await screen.findByText(post.title)).toBeOnTheScreen();
});

test("a classmate's note is shown as Markdown, with no way to edit it", async () => {
  const shared = { ownerId: randomUUID(), ownerName: 'Chen Yue', visibility: 'course', updatedAt: now };
  server.on(noteRoutes.get, { ...post, ...shared, videoId: null, atSec: null });
  await open('courses/:courseId/notes/:noteId', aUser());
  expect(await screen.findByText('To room 4.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
});
