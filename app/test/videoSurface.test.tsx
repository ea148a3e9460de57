import { act, render } from '@testing-library/react-native';
import { VideoSurface } from '../src/components/player/VideoSurface';
import { nativeVideo } from './support/av';

const source = { url: 'https://learn.example.edu/media/link/master.m3u8', startMs: 65_000 };
const onPlayingChange = jest.fn();
const surface = (playing: boolean) => (
  <VideoSurface {...{ source, playing, onPlayingChange }} speed={1.5} volume={1} onReading={() => {}} />
);
// Neither phone turns `shouldPlay` off by itself.
const report = (status = {}) =>
  act(async () => nativeVideo.props.onPlaybackStatusUpdate({ isLoaded: true, shouldPlay: true, ...status }));

beforeEach(() => onPlayingChange.mockClear());

test('it loads from the start position once, and keeps the pitch of a faster voice', async () => {
  const samePitch = { shouldCorrectPitch: true, pitchCorrectionQuality: 'TimeDomain' };
  render(surface(true));
  expect(nativeVideo.props.status).toEqual({ ...samePitch, positionMillis: 65_000 });
  await report();
  expect(nativeVideo.props.status).toEqual(samePitch);
});

test('a call or a pulled headset shows as a pause, and a wait for data does not', async () => {
  render(surface(true));
  for (const status of [{}, {}, { isPlaying: true }, { isBuffering: true }]) await report(status);
  expect(onPlayingChange).not.toHaveBeenCalled();
  await report({ isPlaying: false, isBuffering: false });
  expect(onPlayingChange.mock.calls).toEqual([[false]]);
});

test('a late report of a pause does not undo the play that followed it', async () => {
  const { rerender } = render(surface(true));
  for (const status of [{}, { isPlaying: true }]) await report(status);
  rerender(surface(false));
  rerender(surface(true));
  await report({ isPlaying: false, isBuffering: false, shouldPlay: false });
  expect(onPlayingChange).not.toHaveBeenCalled();
});
