import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { Platform, StyleSheet } from 'react-native';
import { queryClient } from '../src/lib/queries';
import { signOut } from '../src/services/session';
import { loadCues } from '../src/services/transcripts';
import { press } from './support/input';
import { server, setOnline } from './support/render';
import { files } from './support/storage';
import { aTrack, cuesOf, overlay, watch } from './support/subtitles';

jest.mock('../src/lib/transcriptFiles', () => ({
  ...jest.requireActual('../src/lib/transcriptFiles'),
  TRANSCRIPT_ROOM: 1_000_000,
}));

const en = cuesOf('The Straße is long', 'and light becomes', 'sugar in the STRASSE.');
const fr = cuesOf('La rue est longue', 'et la lumière devient', 'du sucre.');
const matches = () => screen.queryAllByTestId('match').map(({ props }) => props.children);
const search = (text) => fireEvent.changeText(screen.getByLabelText('Search the transcript'), text);

test('the overlay and the current row follow the clock, which renders nothing above them', async () => {
  const { playTo, onRender } = await watch({ en });
  await waitFor(() => expect(overlay()).toEqual(['The Straße is long']));
  await setOnline(true);
  onRender.mockClear();
  playTo(1600);
  expect(overlay()).toEqual([]);
  playTo(2000);
  expect(overlay()).toEqual(['and light becomes']);
  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/00:02.*and light becomes/);
  expect(onRender).not.toHaveBeenCalled();
});

test('overlapping cues stack, and Off hides them but keeps the transcript', async () => {
  const { playTo } = await watch({ en: en.map((cue) => ({ ...cue, endMs: cue.startMs + 3000 })) });
  playTo(2500);
  await waitFor(() => expect(overlay()).toEqual(['The Straße is long', 'and light becomes']));
  await press('Subtitles');
  await press('Off', 'radio');
  expect(overlay()).toEqual([]);
  expect(screen.getByText(/and light becomes/)).toBeOnTheScreen();
});

test('a tap on a line seeks, and a drag offers the way back', async () => {
  const { clock } = await watch({ en });
  fireEvent(await screen.findByText(/sugar in/), 'scrollBeginDrag');
  await press('Back to current line');
  expect(screen.queryByRole('button', { name: 'Back to current line' })).toBeNull();
  await press(/sugar in/);
  expect(clock.now()).toBe(4000);
  expect(overlay()).toEqual(['sugar in the STRASSE.']);
});

test('the transcript search folds, steps round in both directions and finds a phrase across two cues', async () => {
  await watch({ en });
  await screen.findByText(/sugar in/);
  search('s');
  expect(matches()).toEqual([]);
  search('strasse');
  await screen.findByText('1 of 2');
  expect(matches()).toEqual(['Straße', 'STRASSE']);
  for (const [button, place] of [
    ['Next', 2],
    ['Next', 1],
    ['Previous', 2],
  ]) {
    await press(`${button} match`);
    expect(screen.getByText(`${place} of 2`)).toBeOnTheScreen();
  }
  search('becomes sugar');
  await screen.findByText('1 of 1');
  expect(matches()).toEqual(['becomes', 'sugar']);
  search('absent');
  await screen.findByText('No matches');
});

test('both languages show and are searched, and the size changes', async () => {
  await watch({ en, fr });
  await press('Subtitles');
  await press('French', 'radio');
  await waitFor(() => expect(overlay()).toEqual(['La rue est longue']));
  const size = () => StyleSheet.flatten(screen.getAllByTestId('subtitle')[0].props.style).fontSize;
  const usual = size();
  await press('Subtitles');
  await press('Show the original too', 'switch');
  await press('Largest', 'radio');
  expect(overlay()).toEqual(['La rue est longue', 'The Straße is long']);
  expect(size()).toBeGreaterThan(usual * 1.5);
  search('long');
  await screen.findByText('1 of 1');
  expect(matches()).toEqual(['long', 'long']);
  expect(screen.queryByText(/Machine-translated/)).toBeNull();
});

test('an Arabic cue that starts with a Latin word runs from right to left on every line', async () => {
  await watch({ en, ar: cuesOf('DNA هو الحمض النووي.\nRNA أيضا.') });
  await press('Subtitles');
  await press('Arabic', 'radio');
  await waitFor(() => expect(screen.getAllByText(/DNA/)).toHaveLength(2));
  const [shown, listed] = screen.getAllByText(/DNA/);
  expect(shown).toHaveStyle({ writingDirection: 'rtl' });
  expect(listed).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
  const mark = Platform.OS === 'android' ? '\u200f' : '';
  expect(shown.props.children.flat().join('')).toBe(`${mark}DNA هو الحمض النووي.\n${mark}RNA أيضا.`);
});

test('a replaced track shows at once, and a video without one says so', async () => {
  const { change } = await watch({ en });
  await screen.findByText(/sugar in/);
  server.on(subtitleRoutes.cues, { items: cuesOf('Corrected') });
  change({ tracks: [aTrack('en')] });
  await waitFor(() => expect(overlay()).toEqual(['Corrected']));
  change({ tracks: [] });
  await screen.findByText('No subtitles');
  expect(overlay()).toEqual([]);
});

describe('on the device', () => {
  test('an opened transcript is read and searched offline, and one never opened says why it is missing', async () => {
    await watch({ en, fr });
    await waitFor(() => expect(files.size).toBe(1));
    await setOnline(false);
    await act(() => queryClient.resetQueries({ queryKey: ['lines'] }));
    await screen.findByText(/sugar in/);
    search('sugar');
    await screen.findByText('1 of 1');
    await press('Subtitles');
    await press('French', 'radio');
    await screen.findByText(/cannot be reached/);
    expect(overlay()).toEqual(['The Straße is long']);
  });

  test.each([
    ['signing out', () => signOut()],
    [
      'losing the course',
      (courseId) => server.emit({ type: 'changed', courseId, topic: 'course', revoked: true }),
    ],
  ])('%s removes it', async (_, end) => {
    const { course } = await watch({ en });
    await waitFor(() => expect(files.size).toBe(1));
    server.reachable = false;
    await act(async () => end(course.id));
    await waitFor(() => expect(files.size).toBe(0));
  });

  test('the transcripts opened longest ago make room, and a damaged one is fetched again', async () => {
    const { video } = await watch({});
    const items = cuesOf('x'.repeat(400_000));
    server.on(subtitleRoutes.cues, { items });
    const [a, b, c] = [aTrack('en'), aTrack('fr'), aTrack('de')];
    const uriOf = ({ revision }) => `file:///documents/transcripts/${revision}`;
    for (const track of [a, b, a, c]) {
      await loadCues(video, track, new AbortController().signal);
      await new Promise(setImmediate);
    }
    expect([...files.keys()]).toEqual([uriOf(a), uriOf(c)]);
    expect(server.calls(subtitleRoutes.cues)).toHaveLength(3);
    files.set(uriOf(a), Buffer.from('[[0,15'));
    expect(await loadCues(video, a, new AbortController().signal)).toEqual(items);
  });
});
