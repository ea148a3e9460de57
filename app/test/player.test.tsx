import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { videoRoutes } from '@vlm/contract/videos';
import { lockAsync } from 'expo-screen-orientation';
import { userKey } from '../src/lib/userData';
import { PlayerScreen } from '../src/screens/PlayerScreen';
import { VideosScreen } from '../src/screens/VideosScreen';
import { Audio, nativeVideo } from './support/av';
import { aCourse, refusal, renderScreen, server } from './support/render';
import { aTrack, overlay } from './support/subtitles';

const course = aCourse();
const video = {
  id: 'v1',
  courseId: course.id,
  title: 'Cells',
  position: 0,
  durationSec: 600,
  state: 'ready',
  sourceLang: 'en',
  hasSubtitles: false,
  posterUrl: null,
  watched: { positionSec: 65, completed: false, updatedAt: '2027-01-05T12:00:00Z' },
  createdAt: '2027-01-05T12:00:00Z',
  tracks: [],
  qualities: [],
  playbackUrl: '/media/first/master.m3u8',
  next: null,
};
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const report = (status) =>
  act(async () => nativeVideo.props.onPlaybackStatusUpdate({ isLoaded: true, shouldPlay: true, ...status }));
const expectSeek = (positionMillis) =>
  expect(nativeVideo.setStatusAsync).toHaveBeenLastCalledWith({
    positionMillis,
    seekMillisToleranceBefore: 0,
    seekMillisToleranceAfter: 0,
  });

async function watch(params = {}, fields = {}) {
  nativeVideo.props = undefined;
  server.on(videoRoutes.get, { ...video, ...fields });
  server.on(videoRoutes.saveProgress);
  const view = await renderScreen(PlayerScreen, { params: { videoId: video.id, ...params }, course });
  await waitFor(() => expect(nativeVideo.props).toBeDefined());
  await report({ positionMillis: 0 });
  return view;
}

test('it resumes exactly where the student stopped, with sound in silent mode, and saves on a pause', async () => {
  await watch();
  expect(nativeVideo.props.source.uri).toBe('https://learn.example.edu/media/first/master.m3u8');
  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentModeIOS: true });
  expectSeek(65_000);
  await report({ positionMillis: 70_000, isPlaying: true });
  await report({ positionMillis: 90_000, isPlaying: false, isBuffering: true });
  press('Pause');
  expect(nativeVideo.props.shouldPlay).toBe(false);
  await waitFor(() =>
    expect(server.calls(videoRoutes.saveProgress).at(-1)?.body).toEqual({ positionSec: 90 }),
  );
});

test("a search hit's time wins, and a note takes the time that is playing", async () => {
  const { currentRoute } = await watch({ atMs: 192_000 });
  expectSeek(192_000);
  await act(async () => press('Forward 10 seconds'));
  expectSeek(202_000);
  press('Add note at this time');
  expect(currentRoute()).toMatchObject({ name: 'NoteEditor', params: { videoId: video.id, atSec: 202 } });
});

test('after a fault it takes a new link and keeps the position', async () => {
  await watch();
  await report({ positionMillis: 90_000, isPlaying: false, isBuffering: true });
  server.on(videoRoutes.get, { ...video, playbackUrl: '/media/second/master.m3u8' });
  act(() => nativeVideo.props.onError('403'));
  await waitFor(() => expect(nativeVideo.props.source.uri).toContain('/second/'));
  await report({ positionMillis: 0 });
  expectSeek(90_000);
});

test('subtitles give way to words on the picture', async () => {
  server.on(subtitleRoutes.cues, { items: [{ index: 0, startMs: 0, endMs: 601_000, text: 'Always here' }] });
  await watch({}, { tracks: [aTrack('en')] });
  await waitFor(() => expect(overlay()).toEqual(['Always here']));
  await report({ positionMillis: 65_000, isPlaying: true });
  await report({ positionMillis: 600_000, didJustFinish: true });
  await screen.findByText('Watch again');
  expect(overlay()).toEqual([]);
});

test('a saved copy never starts playback, so a failed request cannot overwrite the place', async () => {
  server.on(videoRoutes.get, { ...video, watched: null });
  server.on(videoRoutes.saveProgress);
  const first = await renderScreen(PlayerScreen, { params: { videoId: video.id }, course });
  await screen.findByRole('button', { name: 'Pause' });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(userKey(first.user.id, 'cache'))).toMatch(/playbackUrl/),
  );
  const cache = await AsyncStorage.getItem(userKey(first.user.id, 'cache'));
  first.unmount();

  await AsyncStorage.setItem(userKey(first.user.id, 'cache'), cache);
  nativeVideo.props = undefined;
  server.on(videoRoutes.get, refusal(429, 'Too many requests.'));
  await renderScreen(PlayerScreen, { params: { videoId: video.id }, course, user: first.user });
  await screen.findByText('This video could not be played.');
  expect(nativeVideo.props).toBeUndefined();

  server.on(videoRoutes.get, video);
  press('Retry');
  await waitFor(() => expect(nativeVideo.props).toBeDefined());
  await report({ positionMillis: 0 });
  expectSeek(65_000);
  expect(server.calls(videoRoutes.saveProgress)).toEqual([]);
});

test('a place that could not be saved is sent after a restart', async () => {
  const { unmount, user } = await watch();
  server.on(videoRoutes.saveProgress, refusal(503, 'Away.'));
  await act(async () => press('Forward 10 seconds'));
  await act(async () => unmount());

  let saved;
  server.on(videoRoutes.saveProgress, ({ body }) => void (saved = body));
  server.on(videoRoutes.list, { items: [] });
  await renderScreen(VideosScreen, { params: { courseId: course.id }, course, user });
  await waitFor(() => expect(saved).toEqual({ positionSec: 75 }));
});

test('full screen is our own view, locked to landscape', async () => {
  await watch();
  await act(async () => press('Full screen'));
  expect(lockAsync).toHaveBeenCalledWith('landscape');
  expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeTruthy();
});

test('the list offers to continue, and marks a video without subtitles', async () => {
  server.on(videoRoutes.list, { items: [video], resume: video });
  const { currentRoute } = await renderScreen(VideosScreen, { params: { courseId: course.id }, course });
  await screen.findByText('No subtitles');
  press(/^Continue watching Cells/);
  expect(currentRoute()).toMatchObject({ name: 'Player', params: { videoId: video.id } });
});
