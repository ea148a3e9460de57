import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { boardRoutes } from '@vlm/contract/board';
import { type ChatMessage, chatRoutes } from '@vlm/contract/chat';
import { noteRoutes } from '@vlm/contract/notes';
import fc from 'fast-check';
import { Image, Linking } from 'react-native';
import { Markdown } from '../src/components/discussion/Markdown';
import { saveSession } from '../src/lib/session';
import { ChatScreen } from '../src/screens/ChatScreen';
import { NoteEditorScreen } from '../src/screens/NoteEditorScreen';
import { NotesScreen } from '../src/screens/NotesScreen';
import { ThreadEditorScreen } from '../src/screens/ThreadEditorScreen';
import { ThreadScreen } from '../src/screens/ThreadScreen';
import { UnsentScreen } from '../src/screens/UnsentScreen';
import { outbox } from '../src/services/outbox';
import { aCourse, aUser, refusal, renderScreen, server, setOnline } from './support/render';

const course = aCourse();
const courseId = course.id;
const user = aUser();
const now = new Date().toISOString();
const author = { courseId, authorId: randomUUID(), authorName: 'Chen Yue' };

const aMessage = (position: number, fields = {}): ChatMessage => ({
  ...author,
  id: randomUUID(),
  text: `Line ${position}`,
  sentAt: now,
  deleted: false,
  position,
  revision: position,
  ...fields,
});

const thread = { ...author, id: randomUUID(), title: 'Lab', body: 'Who?', createdAt: now, replyCount: 0 };

const note = {
  id: randomUUID(),
  courseId,
  ownerId: user.id,
  ownerName: user.displayName,
  title: 'Stomata',
  body: 'They close.',
  videoId: randomUUID(),
  videoTitle: 'Leaves',
  atSec: 65,
  visibility: 'private',
  version: 'v1',
  updatedAt: now,
};

const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

afterEach(() => jest.restoreAllMocks());

async function openChat(...items: ChatMessage[]) {
  server.on(chatRoutes.list, { items, revision: items.length });
  await renderScreen(ChatScreen, { params: { courseId }, course, user });
  await screen.findByText(items[0]?.text ?? 'No messages yet');
}

test('a message goes by the socket, and is pending until the room repeats it', async () => {
  await openChat();
  type('Message', ' Hello ');
  await press('Send');
  await screen.findByText('Pending');
  const frame = server.socket().sent.at(-1) as { id: string };
  expect(frame).toEqual({ type: 'message', id: expect.any(String), courseId, text: 'Hello' });

  await act(async () =>
    server.emit({ type: 'message', message: aMessage(1, { id: frame.id, text: 'Hello' }) }),
  );
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(server.calls(chatRoutes.send)).toEqual([]);
});

test('a gap in the frames is filled from the last revision before it', async () => {
  await openChat(aMessage(1));
  const [missed, heard] = [aMessage(2), aMessage(3)];
  server.on(chatRoutes.list, ({ query }) => ({
    items: query.since === '1' ? [missed, heard] : [],
    revision: 3,
  }));
  await act(async () => server.emit({ type: 'message', message: heard }));
  await screen.findByText('Line 2');
  expect(screen.getAllByText(/^Line/)).toHaveLength(3);
});

test('text that is too long, or that the device cannot keep, stays in the composer with the reason', async () => {
  await openChat();
  type('Message', 'a'.repeat(2001));
  await press('Send');
  expect(screen.getByText('A message can have at most 2,000 characters.')).toBeTruthy();
  expect(screen.getByLabelText('Message').props.value).toHaveLength(2001);

  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
  type('Message', 'Short');
  await press('Send');
  await screen.findByText(/no room left/);
  expect([screen.getByLabelText('Message').props.value, outbox.get()]).toEqual(['Short', []]);
});

test('an offline reply is pending; refused, it shows why and can be retried', async () => {
  server.on(boardRoutes.get, thread);
  server.on(boardRoutes.replies, { items: [] });
  server.on(boardRoutes.reply, refusal(403, 'Only instructors can post.'));
  await renderScreen(ThreadScreen, { params: { threadId: thread.id }, course, user });
  await screen.findByText('No replies yet');
  await setOnline(false);
  type('Reply', 'Me.');
  await press('Post reply');
  await screen.findByText('Pending');
  await setOnline(true);
  await screen.findByText('Only instructors can post.');

  server.on(boardRoutes.reply, ({ body }) => {
    const reply = { ...thread, ...body };
    server.on(boardRoutes.replies, { items: [reply] });
    return reply;
  });
  await press('Retry');
  await waitFor(() => expect(screen.queryByText(/Not sent|Pending/)).toBeNull());
  expect(screen.getAllByText('Me.')).toHaveLength(1);
});

test('what is typed in an editor is kept as a draft when its course is lost', async () => {
  await renderScreen(ThreadEditorScreen, { params: { courseId }, course, user });
  type('Body', 'Half a thought');
  await act(async () => server.emit({ type: 'changed', courseId, topic: 'course', revoked: true }));
  expect(outbox.get()).toMatchObject([
    { kind: 'thread', body: 'Half a thought', refusal: expect.any(String) },
  ]);
});

test('what is typed in an editor is there to be sent after a sign-in has ended', async () => {
  await renderScreen(NoteEditorScreen, { params: { courseId }, course, user });
  type('Body', 'Half a thought');
  await act(async () => {
    const ended = saveSession(null);
    screen.unmount();
    await ended;
  });
  await renderScreen(UnsentScreen, { user });
  await screen.findByText(/Half a thought/);
  expect(screen.getByText('Your sign-in ended while you were writing this.')).toBeTruthy();
});

test("a note from the player has its time filled in, and a time that isn't one is named", async () => {
  server.on(noteRoutes.save, ({ params, body }) => ({ ...note, ...body, id: params.id }));
  await renderScreen(NoteEditorScreen, {
    params: { courseId, videoId: note.videoId, atSec: 65 },
    course,
    user,
  });
  expect(screen.getByLabelText('Time in the video').props.value).toBe('01:05');
  type('Title', 'Green');
  type('Time in the video', '1.10');
  await press('Save');
  await screen.findByText('Enter a time such as 01:05 or 1:03:12.');

  type('Time in the video', '1:10');
  fireEvent.press(screen.getByRole('radio', { name: 'Course' }));
  await press('Save');
  await screen.findByText('Added to your notes.');
  await waitFor(() => expect(server.calls(noteRoutes.save)).toHaveLength(1));
  expect(server.calls(noteRoutes.save)[0].body).toEqual({
    courseId,
    title: 'Green',
    body: '',
    videoId: note.videoId,
    atSec: 70,
    visibility: 'course',
    version: expect.any(String),
  });
});

test('an edit keeps the base that it was opened on, though the note changes meanwhile', async () => {
  server.on(noteRoutes.get, note);
  server.on(noteRoutes.save, { ...note, id: randomUUID(), title: 'Stomata (other version)' });
  await renderScreen(NoteEditorScreen, { params: { courseId, noteId: note.id }, course, user });
  await screen.findByDisplayValue('They close.');
  type('Body', 'Mine');
  server.on(noteRoutes.get, { ...note, body: 'Theirs', version: 'v2' });
  await act(async () => server.emit({ type: 'changed', courseId, topic: 'notes' }));
  await press('Save');
  await screen.findByText(/kept as “Stomata \(other version\)”/);
  expect(server.calls(noteRoutes.save)[0].body).toMatchObject({ body: 'Mine', baseVersion: 'v1' });
});

test("someone else's note does not open in the editor", async () => {
  server.on(noteRoutes.get, note);
  await renderScreen(NoteEditorScreen, { params: { courseId, noteId: note.id }, course });
  await screen.findByText('Only its owner can edit a note');
});

test("a tap on a note's time plays from there", async () => {
  server.on(noteRoutes.list, { items: [note] });
  const { currentRoute } = await renderScreen(NotesScreen, { params: { courseId }, course, user });
  await screen.findByText('Stomata');
  await press('Play from 01:05');
  expect(currentRoute()).toMatchObject({ name: 'Player', params: { videoId: note.videoId, atMs: 65_000 } });
});

test('Markdown shows no image, and opens only web and mail links', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const addresses = [
    'https://a.example/',
    'mailto:a@a.example',
    'javascript:alert(1)',
    'vlm://invite',
    'tel:1',
    '/app',
    '',
  ];
  const links = addresses.map((address) => `[link](${address})`).join(' ');
  render(<Markdown source={`${links} ![picture](https://a.example/p.png) <img src=x> <tel:2>`} />);
  for (const link of screen.getAllByRole('link')) fireEvent.press(link);
  expect(openURL.mock.calls.flat()).toEqual([...addresses.slice(0, 2), 'https://a.example/p.png']);
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  expect(screen.getByText(/<img src=x>/)).toBeTruthy();
});

test('Markdown keeps the numbers of a list inside a bulleted one, and renders whatever it is given', () => {
  render(<Markdown source={'- outer\n  1. first\n  2. second'} />);
  expect(screen.getByText('2.')).toBeTruthy();
  const parts = [
    '\n',
    '  \n',
    '\n\n',
    '- ',
    '1. ',
    '> ',
    '# ',
    '*',
    '**',
    '~~',
    '`',
    '```',
    '[',
    '](https://a.example)',
    '![',
    '|a|b|\n|:-|-:|\n',
    '|',
    '    ',
    '\\',
    '&amp;',
    'word',
  ];
  const sources = fc.array(fc.constantFrom(...parts), { maxLength: 25, size: 'max' });
  for (const source of fc.sample(sources, { seed: 8, numRuns: 150 }))
    expect(() => render(<Markdown source={source.join('')} />).unmount()).not.toThrow();
});
