import { screen, waitFor } from '@testing-library/react-native';
import { limits } from '@vlm/contract/limits';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { videoRoutes } from '@vlm/contract/videos';
import { shareAsync } from 'expo-sharing';
import { SubtitlesScreen } from '../src/screens/SubtitlesScreen';
import { press } from './support/input';
import { aCourse, refusal, renderScreen, server, setOnline } from './support/render';
import { files, offerFiles } from './support/storage';
import { aLecture, aTrack, cuesOf } from './support/subtitles';

async function open(tracks, fields = {}, myRole = 'instructor') {
  const course = aCourse({ myRole });
  const video = aLecture(course.id, tracks, fields);
  server.on(videoRoutes.get, video);
  server.on(videoRoutes.retry, video);
  server.on(subtitleRoutes.put, { cueCount: 900, firstCues: cuesOf('Café') });
  await renderScreen(SubtitlesScreen, { params: { videoId: video.id }, course });
}

async function choose(button, name, bytes = Buffer.from('WEBVTT')) {
  offerFiles({ [name]: bytes });
  await press(button);
}

const sent = () => server.calls(subtitleRoutes.put).map(({ params }) => params.lang);

test('a file takes its language from its name, and its first cues show', async () => {
  await open([aTrack('en')]);
  await choose('Add subtitles', 'week-1.fr.vtt');
  await press('Upload');
  await screen.findByText('French subtitles saved: 900 cues');
  expect(screen.getByText(/Café/)).toBeOnTheScreen();
  expect(sent()).toEqual(['fr']);
  expect(files.size).toBe(0);
});

test('a file of unknown language replaces nothing by a guess', async () => {
  await open([aTrack('en')]);
  await choose('Add subtitles', 'week-1.vtt');
  await press('Upload');
  await screen.findByText('Choose the language that the file is in.');
  expect(sent()).toEqual([]);
});

test('replacing the original warns of its translations, and a refusal shows its cause', async () => {
  await open([aTrack('en'), aTrack('es', 'machine')]);
  server.on(subtitleRoutes.put, refusal(422, 'The time on line 7 cannot be read.'));
  await press('Actions for English');
  await choose('Replace with a file', 'new.srt');
  expect(screen.getByText(/replaces the English subtitles. The machine translations/)).toBeOnTheScreen();
  await press('Upload');
  await screen.findByText(/line 7/);
  expect(sent()).toEqual(['en']);
});

test('a file over the limit is not sent', async () => {
  await open([]);
  await choose('Add subtitles', 'huge.srt', Buffer.alloc(limits.subtitleBytes + 1));
  await screen.findByText(/huge.srt is larger than the limit of 20 MB/);
  expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
});

test('a track is shared as a file, and removed after a question', async () => {
  await open([aTrack('en')]);
  server.on(subtitleRoutes.cues, { items: [{ index: 0, startMs: 0, endMs: 1500, text: 'Café' }] });
  server.on(subtitleRoutes.remove);
  await press('Actions for English');
  await press('Download as SRT');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Cells.en.srt$/), expect.anything()),
  );
  expect(files.get(shareAsync.mock.calls[0][0]).toString()).toBe(
    '\uFEFF1\n00:00:00,000 --> 00:00:01,500\nCafé\n',
  );
  await press('Actions for English');
  await press('Remove');
  await screen.findByText('Remove the English subtitles?');
  expect(server.calls(subtitleRoutes.remove)).toEqual([]);
  await press('Remove');
  await waitFor(() => expect(server.calls(subtitleRoutes.remove)).toHaveLength(1));
});

test.each([
  ['another file', () => choose('Choose another file', 'good.srt').then(() => press('Upload')), ['en']],
  ['none', () => press('Retry without this file'), []],
])('a video that failed by its subtitles is retried with %s', async (_, fix, langs) => {
  await open([], { state: 'failed', errorSource: 'subtitles', error: 'The time on line 7 cannot be read.' });
  await screen.findByText(/line 7/);
  await fix();
  await waitFor(() => expect(server.calls(videoRoutes.retry)).toHaveLength(1));
  expect(sent()).toEqual(langs);
});

test('offline, nothing can be added', async () => {
  await open([]);
  await screen.findByText('No subtitles');
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Add subtitles' })).toBeDisabled();
});

test('a student is told that it is not theirs', async () => {
  await open([aTrack('en')], {}, 'student');
  await screen.findByText(/Only the course's instructors/);
});
