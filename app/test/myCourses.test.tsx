import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { courseRoutes } from '@vlm/contract/courses';
import { fileRoutes } from '@vlm/contract/files';
import { keyOf, queryClient } from '../src/lib/queries';
import { MyCoursesScreen } from '../src/screens/MyCoursesScreen';
import { aCourse, aUser, refusal, renderScreen, server, setOnline } from './support/render';
import { rows } from './support/storage';

test('a user with no enrolment sees the empty state, and a grant fills the list', async () => {
  server.on(courseRoutes.list, { items: [] });
  const { currentRoute } = await renderScreen(MyCoursesScreen);
  await screen.findByText('No courses yet — your institution must grant access.');
  expect(screen.queryByText('New course')).toBeNull();

  const course = aCourse({ unreadCount: 2, category: 'other' });
  server.on(courseRoutes.list, { items: [course] });
  act(() => server.emit({ type: 'changed', courseId: course.id, topic: 'course' }));
  await screen.findByText('2 unread');
  expect(screen.queryByText('Other')).toBeNull();
  fireEvent.press(screen.getByText(course.name));
  expect(currentRoute()).toMatchObject({ name: 'CourseHome', params: { courseId: course.id } });
});

test('a failure says why and can be retried, and the list stays while offline', async () => {
  server.on(courseRoutes.list, refusal(500, 'The database is down.'));
  await renderScreen(MyCoursesScreen, { user: aUser({ role: 'instructor' }) });
  await screen.findByText('The database is down.');
  server.on(courseRoutes.list, { items: [aCourse()] });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await screen.findByText('Biology 101');
  expect(screen.getByRole('button', { name: 'New course' })).toBeTruthy();

  await setOnline(false);
  expect(screen.getByText(/You are offline/)).toBeTruthy();
  expect(screen.getByText('Biology 101')).toBeTruthy();
});

test('the cache outlives the app, but for a course that was revoked meanwhile', async () => {
  const [kept, revoked] = [aCourse(), aCourse()];
  const keys = [kept, revoked].map(({ id }) => keyOf(fileRoutes.list, { params: { id } }));
  server.on(courseRoutes.list, { items: [kept, revoked] });
  const { user, unmount } = await renderScreen(MyCoursesScreen);
  for (const key of keys) queryClient.setQueryData(key, 'saved earlier');
  await waitFor(() => expect([...rows.values()].join()).toContain('saved earlier'));
  // As Android does when the app is swiped away.
  unmount();
  server.on(courseRoutes.list, { items: [kept] });
  await renderScreen(MyCoursesScreen, { user });
  await waitFor(() =>
    expect(keys.map((key) => queryClient.getQueryData(key))).toEqual(['saved earlier', undefined]),
  );
});
