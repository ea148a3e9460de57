import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { translationFailure, translationRoutes } from '@vlm/contract/translations';
import { preferences } from '../src/lib/preferences';
import { press } from './support/input';
import { aCourse, refusal, server, setOnline } from './support/render';
import { aTrack, cuesOf, overlay, watch } from './support/subtitles';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-CH' }] }));

const en = cuesOf('One', 'Two', 'Three');
const es = cuesOf('Uno', 'Dos', 'Tres');
let job;
let finished;

beforeEach(() => {
  job = { state: 'running', progress: 0, modelProgress: null };
  finished = [];
  server.on(translationRoutes.request, () => job);
  server.on(translationRoutes.job, ({ query }) => ({
    ...job,
    cues: finished.slice(Number(query.after)),
    cursor: finished.length,
  }));
});

async function openList() {
  await press('Subtitles');
  await press('Translate…');
}

async function translate() {
  await openList();
  await press(/^Spanish/);
}

const requests = () => server.calls(translationRoutes.request).map(({ body }) => body);
const listed = () =>
  screen.getAllByText(/^(Amharic|Arabic|French|German|Spanish)$/).map(({ props }) => props.children);

test('work starts at the playhead, and cues show as they finish with the original in between', async () => {
  const { clock, change, video } = await watch({ en });
  act(() => clock.seek(4000));
  job.modelProgress = 0.42;
  await translate();
  await screen.findByText('42%');
  expect(screen.getByText('Getting Spanish ready on the server')).toBeOnTheScreen();
  expect(overlay()).toEqual(['Three']);

  job = { ...job, modelProgress: null, progress: 1 / 3 };
  finished.push(es[2]);
  await waitFor(() => expect(overlay()).toEqual(['Tres']));
  expect(screen.getByText('Spanish · Machine-translated')).toBeOnTheScreen();
  expect(screen.getByText('33%')).toBeOnTheScreen();

  act(() => clock.seek(0));
  expect(overlay()).toEqual(['One']);
  await waitFor(() => expect(requests().map(({ fromMs }) => fromMs)).toEqual([4000, 0]));
  finished.push(es[0]);
  await waitFor(() => expect(overlay()).toEqual(['Uno']));
  expect(screen.getByText(/Tres/)).toBeOnTheScreen();

  server.on(subtitleRoutes.cues, { items: es });
  change({ tracks: [...video.tracks, aTrack('es', 'machine')] });
  await screen.findByText(/Dos/);
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.getByText('Spanish · Machine-translated')).toBeOnTheScreen();
});

test.each([
  ['the job fails', () => (job = { ...job, state: 'failed' })],
  ['the server fails', () => server.on(translationRoutes.job, refusal(500, 'Internal error.'))],
])('when %s, the original stays, nothing restarts by itself, and Retry works', async (_, fail) => {
  await watch({ en });
  finished = [es[0]];
  await translate();
  await waitFor(() => expect(overlay()).toEqual(['Uno']));
  fail();
  await screen.findByText(translationFailure);
  expect(overlay()).toEqual(['One']);
  expect(screen.queryByText(/Machine-translated/)).toBeNull();
  expect(requests()).toHaveLength(1);

  server.on(translationRoutes.job, { state: 'done', cues: es, cursor: 3 });
  await press('Retry');
  await waitFor(() => expect(overlay()).toEqual(['Uno']));
  expect(requests()).toHaveLength(2);
  expect(screen.queryByText(translationFailure)).toBeNull();
});

test('a language that the server cannot reach from this one is refused in its words', async () => {
  await watch({ en });
  server.on(translationRoutes.request, refusal(400, 'This server cannot translate that.'));
  await translate();
  await screen.findByText('This server cannot translate that.');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('offline, a translation waits and then goes on', async () => {
  await watch({ en });
  await openList();
  await screen.findByText('Spanish');
  await setOnline(false);
  await press(/^Spanish/);
  await screen.findByText(/Spanish .* when you are back online/);
  finished = es;
  await setOnline(true);
  await waitFor(() => expect(overlay()).toEqual(['Uno']));
});

test('the list starts with the device’s, recent and translated languages, marks weak ones and is searched by native name', async () => {
  const { change, video } = await watch({ en });
  act(() => preferences.update({ subtitles: { ...preferences.get().subtitles, recent: ['es'] } }));
  change({ tracks: [...video.tracks, aTrack('fr', 'machine')] });
  await openList();
  await waitFor(() => expect(screen.getByRole('button', { name: 'French' })).toHaveTextContent(/Ready/));
  expect(listed()).toEqual(['German', 'Spanish', 'French', 'Amharic', 'Arabic']);
  expect(screen.getByRole('button', { name: 'Amharic' })).toHaveTextContent(/Rough quality/);
  fireEvent.changeText(screen.getByLabelText('Search languages'), 'espanol');
  expect(listed()).toEqual(['Spanish']);
});

test('the device’s language is one tap away, and no translation starts before that tap', async () => {
  await watch({ en });
  await press('Subtitles');
  await screen.findByRole('radio', { name: 'German' });
  expect(requests()).toEqual([]);
  await press('German', 'radio');
  await waitFor(() => expect(requests()).toMatchObject([{ targetLang: 'de' }]));
});

test('the choice carries to the next video after a restart, unless its course has translation off', async () => {
  finished = es;
  const first = await watch({ en });
  await translate();
  await waitFor(() => expect(overlay()).toEqual(['Uno']));
  first.unmount();

  const second = await watch({ en }, { user: first.user });
  await waitFor(() => expect(overlay()).toEqual(['Uno']));
  expect(server.calls(translationRoutes.request).at(-1).params.id).toBe(second.video.id);
  second.unmount();

  const course = aCourse({ settings: { ...aCourse().settings, translationEnabled: false } });
  await watch({ en }, { user: first.user, course });
  await waitFor(() => expect(overlay()).toEqual(['One']));
  await press('Subtitles');
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  expect(screen.queryByRole('button', { name: 'Translate…' })).toBeNull();
  expect(requests()).toHaveLength(2);
});
