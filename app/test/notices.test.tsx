import { act, screen } from '@testing-library/react-native';
import type { Notification } from '@vlm/contract/notifications';
import { Snackbar } from 'react-native-paper';
import { firstOfBurst } from '../src/lib/bursts';
import { showSnack } from '../src/lib/feedback';
import { ProfileScreen } from '../src/screens/ProfileScreen';
import { press } from './support/input';
import { renderScreen, server } from './support/render';

const lecture = (second: number, change: Partial<Notification> = {}): Notification => ({
  ...{ id: `n${second}`, userId: 'u', courseId: 'c', courseName: 'Botany', read: false },
  ...{ type: 'media', targetType: 'video', targetId: `v${second}`, title: `Lecture ${second}` },
  createdAt: new Date(second * 1000).toISOString(),
  ...change,
});
const arrive = (notification: Notification) => act(() => server.emit({ type: 'notification', notification }));

afterEach(() => jest.restoreAllMocks());

test('a burst lasts until two minutes pass with no upload to that course', () => {
  const isFirst = firstOfBurst();
  const passed = [0, 100, 200, 319, 439].map((second) => isFirst(lecture(second)));
  expect(passed).toEqual([true, false, false, false, true]);
  expect(isFirst(lecture(440, { courseId: 'other' }))).toBe(true);
  expect(isFirst(lecture(440, { targetType: 'file' }))).toBe(true);
  const announcement = lecture(440, { type: 'announcement', targetType: 'thread' });
  expect([isFirst(announcement), isFirst(announcement)]).toEqual([true, true]);
});

test('a batch of lectures shows one banner, and none covers the player', async () => {
  const { currentRoute } = await renderScreen(ProfileScreen);
  arrive(lecture(1));
  arrive(lecture(2));
  expect(screen.queryByText('Lecture 2')).toBeNull();
  await press(/Lecture 1/);
  expect(currentRoute()!.name).toBe('Player');
  arrive(lecture(3, { type: 'announcement', targetType: 'thread' }));
  expect(screen.queryByText('Lecture 3')).toBeNull();
});

test('a short message keeps its time across screens, and starts afresh when it is repeated', async () => {
  await renderScreen(ProfileScreen);
  const start = Date.now();
  const now = jest.spyOn(Date, 'now').mockReturnValue(start);
  const shown = () => screen.UNSAFE_getByType(Snackbar);
  act(() => showSnack('Saved.'));
  now.mockReturnValue(start + 4000);
  await press('Back');
  const first = shown();
  expect(first.props.duration).toBe(2000);
  act(() => showSnack('Saved.'));
  expect(shown() === first).toBe(false);
  expect(shown().props.duration).toBe(6000);
});
