import { randomBytes } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fileRoutes } from '@vlm/contract/files';
import { limits } from '@vlm/contract/limits';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { uploadRoutes } from '@vlm/contract/uploads';
import { videoRoutes } from '@vlm/contract/videos';
import { copyAsync } from 'expo-file-system/legacy';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { snackStore } from '../src/lib/feedback';
import { FilesScreen } from '../src/screens/FilesScreen';
import { UploadScreen } from '../src/screens/UploadScreen';
import { aCourse, refusal, renderScreen, server, setOnline } from './support/render';
import { download, files, offerFiles } from './support/storage';

const course = aCourse({ myRole: 'instructor' });
const params = { courseId: course.id };
const CHUNK = 50_000;
const lecture = randomBytes(4 * CHUNK + 1);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

let stored: Buffer;
let beforeReply: (offset: number) => unknown;

beforeEach(() => {
  stored = Buffer.alloc(0);
  beforeReply = () => undefined;
  server.on(uploadRoutes.open, () => ({ offset: stored.length, chunkBytes: CHUNK }));
  server.on(uploadRoutes.chunk, async ({ query, body }) => {
    if (Number(query.offset) !== stored.length)
      return refusal(409, 'Wrong offset.', { offset: stored.length });
    stored = Buffer.concat([stored, body]);
    return (await beforeReply(stored.length)) ?? { offset: stored.length };
  });
  server.on(uploadRoutes.complete, {});
  server.on(uploadRoutes.cancel);
  server.on(subtitleRoutes.put, {
    cueCount: 1,
    firstCues: [{ index: 0, startMs: 0, endMs: 9, text: 'Café' }],
  });
  becomes({ state: 'ready' });
});

function becomes(video) {
  server.on(videoRoutes.list, () => ({
    items: server.calls(uploadRoutes.complete).map(({ params }) => ({ ...params, title: 'cells', ...video })),
  }));
}

async function choose(button, chosen: Record<string, Buffer>) {
  offerFiles(chosen);
  await screen.findByRole('button', { name: button });
  await act(async () => press(button));
}

async function upload(chosen = { 'cells.mp4': lecture }) {
  const view = await renderScreen(UploadScreen, { params, course });
  await choose('Choose files', chosen);
  press('Upload 1 lecture');
  return view;
}

async function expectWhole() {
  await screen.findByText(/^Ready/);
  expect(stored.equals(lecture)).toBe(true);
  expect(new Set(server.calls(uploadRoutes.open).map(({ body }) => body.id)).size).toBe(1);
}

const stallAt = (at) => (offset) => (offset === at ? refusal(507, "The server's disk is full.") : undefined);

test('a lecture goes in chunks with its subtitles, and the copies on the phone are removed', async () => {
  await upload({ 'cells.mp4': lecture, 'cells.vtt': Buffer.from('WEBVTT') });
  await expectWhole();
  expect(server.calls(uploadRoutes.chunk)).toHaveLength(5);
  expect(server.calls(subtitleRoutes.put)).toMatchObject([{ params: { lang: 'en' } }]);
  expect(screen.getByText(/Café/)).toBeTruthy();
  expect(files.size).toBe(0);
});

test('the phone stays awake for as long as it sends', async () => {
  const held = () => activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length;
  const during = new Set();
  beforeReply = () => void during.add(held());
  await upload();
  await expectWhole();
  expect([...during, held()]).toEqual([1, 0]);
});

if (Platform.OS === 'android')
  test('a file that cannot be copied is named, and no copy stays behind', async () => {
    await renderScreen(UploadScreen, { params, course });
    copyAsync.mockImplementationOnce(copyAsync.getMockImplementation()).mockRejectedValueOnce('ENOSPC');
    await choose('Choose files', { 'one.mp4': lecture, 'two.mp4': lecture });
    await screen.findByText(/^two.mp4 could not be read/);
    expect(files.size).toBe(0);
  });

test('a lost reply sends nothing twice', async () => {
  beforeReply = (offset) => (offset === 2 * CHUNK ? Promise.reject(new TypeError('lost')) : undefined);
  await upload();
  await expectWhole();
  expect(server.calls(uploadRoutes.chunk)).toHaveLength(5);
});

test('a refusal shows its cause, and Retry goes on from there', async () => {
  beforeReply = stallAt(2 * CHUNK);
  await upload();
  await screen.findByText("The server's disk is full.");
  press('Retry');
  await expectWhole();
});

test('an upload goes on by itself after the app restarts', async () => {
  beforeReply = stallAt(2 * CHUNK);
  const { unmount, user } = await upload();
  await screen.findByRole('button', { name: 'Retry' });
  unmount();
  await renderScreen(UploadScreen, { params, course, user });
  await expectWhole();
});

test('a bad subtitle file does not stop the video, and Retry leads to another file', async () => {
  const error = 'Line 4 has a broken timestamp.';
  server.on(subtitleRoutes.put, refusal(422, error));
  becomes({ state: 'failed', error, errorSource: 'subtitles' });
  const { currentRoute } = await upload({ 'cells.mp4': lecture, 'cells.srt': Buffer.from('?') });
  await screen.findByText(error);
  expect(stored.equals(lecture)).toBe(true);
  press('Retry cells');
  expect(currentRoute()?.name).toBe('Subtitles');
});

test('cancelling asks, then tells the server', async () => {
  beforeReply = stallAt(2 * CHUNK);
  await upload();
  await screen.findByRole('button', { name: 'Retry' });
  press('Cancel the upload of cells.mp4');
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel upload' }));
  await waitFor(() => expect(server.calls(uploadRoutes.cancel)).toHaveLength(1));
  expect(screen.queryByText('cells.mp4')).toBeNull();
});

test('the slides of a whole folder are left out in one sentence', async () => {
  await renderScreen(UploadScreen, { params, course });
  const slides = Buffer.from('%PDF');
  await choose('Choose files', { 'a.pdf': slides, 'b.pdf': slides, 'c.pptx': slides, 'cells.mp4': lecture });
  await screen.findByText('a.pdf and 2 others are not video or subtitle files, so they were left out.');
  expect(screen.getByRole('button', { name: 'Upload 1 lecture' })).toBeOnTheScreen();
});

test('a file over the limit is refused before any request, and uploads are blocked offline', async () => {
  await renderScreen(UploadScreen, { params, course });
  await choose('Choose files', { 'huge.mp4': { length: limits.fileBytes + 1 } });
  await screen.findByText(/huge.mp4 is larger than the limit of 2 GB/);
  expect(server.calls(uploadRoutes.open)).toEqual([]);
  await setOnline(false);
  expect(screen.getByText(/Uploads need a connection/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Choose files' })).toBeDisabled();
  await setOnline(true);
});

describe('Files', () => {
  const file = {
    id: 'f',
    name: '講義 #1 50%.pdf',
    sizeBytes: 2048,
    mime: 'application/pdf',
    uploaderName: 'Ines',
    createdAt: '2027-01-05T12:00:00Z',
  };

  test('a download opens once it is whole, and not when it was cut off', async () => {
    server.on(fileRoutes.list, { items: [file] });
    server.on(fileRoutes.get, { ...file, downloadUrl: '/downloads/token' });
    await renderScreen(FilesScreen, { params, course: { ...course, myRole: 'student' } });
    await screen.findByText('2 KB · Ines · 5 Jan 2027');
    expect(screen.queryByText('Upload')).toBeNull();
    for (const reply of [{ bytes: Buffer.alloc(1000) }, { status: 404, bytes: Buffer.alloc(2048) }]) {
      download.mockResolvedValueOnce(reply);
      await act(async () => fireEvent.press(screen.getByText(file.name)));
      await screen.findByText(/The download did not finish/);
      await waitFor(() => expect(screen.queryByText(/^Downloading/)).toBeNull());
      act(() => snackStore.set(null));
    }
    expect(shareAsync).not.toHaveBeenCalled();

    download.mockResolvedValueOnce({ bytes: Buffer.alloc(2048) });
    // iOS, when the user backs out of the app that they chose.
    shareAsync.mockReturnValueOnce(new Promise(() => {}));
    fireEvent.press(screen.getByText(file.name));
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        expect.stringContaining(encodeURIComponent(file.name)),
        expect.anything(),
      ),
    );
    await waitFor(() => expect(screen.queryByText(/^Downloading/)).toBeNull());
  });

  test('an instructor uploads through the same uploader', async () => {
    server.on(fileRoutes.list, () => ({ items: server.calls(uploadRoutes.complete).map(() => file) }));
    await renderScreen(FilesScreen, { params, course });
    await screen.findByText('No files yet');
    await choose('Upload', { [file.name]: lecture });
    await screen.findByText('2 KB · Ines · 5 Jan 2027');
    expect(stored.equals(lecture)).toBe(true);
  });
});
