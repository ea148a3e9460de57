import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { SearchBox } from '../src/components/ui';
import { useCourseSearch } from '../src/hooks/courseSearch';
import { preferences } from '../src/lib/preferences';
import { SearchResults } from '../src/screens/parts/SearchResults';
import { press } from './support/input';
import { aCourse, renderScreen, server, setOnline } from './support/render';

const course = aCourse();
const hit = (videoId, startMs, text) => ({
  ...{ videoId, startMs, text, lang: 'en' },
  videoTitle: `Week ${videoId}`,
  matches: [[0, 5]],
});
const type = (text) => fireEvent.changeText(screen.getByLabelText('Search'), text);

function Searching() {
  const { typed, setTyped, q } = useCourseSearch();
  return (
    <>
      <SearchBox label="Search" value={typed} onChangeText={setTyped} />
      <SearchResults courseId={course.id} typed={typed} q={q} />
    </>
  );
}

test('hits are grouped by video and highlighted, and one opens the player at its time', async () => {
  const items = [hit('1', 0, 'Light one'), hit('1', 192_000, 'Light two'), hit('2', 0, 'Light three')];
  server.on(subtitleRoutes.search, { items, truncated: true });
  const { currentRoute } = await renderScreen(Searching, { course });
  act(() => preferences.update({ subtitles: { ...preferences.get().subtitles, lang: 'es' } }));
  type('light');
  await screen.findByText(/Showing the first 50/);
  expect(server.calls(subtitleRoutes.search).map(({ query }) => query)).toEqual([{ q: 'light', lang: 'es' }]);
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual(['Week 1', 'Week 2']);
  expect(screen.getAllByTestId('match').map(({ props }) => props.children)).toEqual(Array(3).fill('Light'));
  await press(/03:12/);
  expect(currentRoute()).toMatchObject({ name: 'Player', params: { videoId: '1', atMs: 192_000 } });
});

test('a slow reply never replaces a newer one, and old hits do not stand in for an offline search', async () => {
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  server.on(subtitleRoutes.search, ({ query }) =>
    query.q === 'slow' ? slow : { items: [hit('1', 0, 'Quick')] },
  );
  await renderScreen(Searching, { course });
  type('slow');
  await waitFor(() => expect(server.calls(subtitleRoutes.search)).toHaveLength(1));
  type('quick');
  await screen.findByText('Quick');
  await act(async () => answer({ items: [hit('1', 0, 'Stale')] }));
  expect(screen.queryByText('Stale')).toBeNull();
  await setOnline(false);
  type('other');
  await screen.findByText('Not available offline');
});

test('length is counted after folding, and no hits say what to try', async () => {
  server.on(subtitleRoutes.search, { items: [], truncated: false });
  await renderScreen(Searching, { course });
  type('e\u0301 ');
  expect(screen.getByText('Type at least 2 characters')).toBeOnTheScreen();
  type('x'.repeat(501));
  expect(screen.getByText(/up to 500 characters/)).toBeOnTheScreen();
  type('光合');
  await screen.findByText('No matches');
  expect(server.calls(subtitleRoutes.search).map(({ query }) => query.q)).toEqual(['光合']);
  act(() => preferences.update({ subtitles: { ...preferences.get().subtitles, lang: 'de' } }));
  await screen.findByText(/German is searched only in videos that already have it/);
});
