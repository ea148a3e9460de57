import { randomUUID } from 'node:crypto';
import { noteRoutes } from '@vlm/contract/notes';
import { videoRoutes } from '@vlm/contract/videos';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { transact } from '../src/context';
import { eraseUser } from '../src/features/notes/service';
import { changeSettings, noteCall, writeNote } from './support/discussion';
import { type TestServer, testServer } from './support/server';
import { addReadyVideo } from './support/videos';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const of = ({ id }) => ({ params: { id } });
const listed = async (person, course, scope = 'mine') =>
  (await person.call(noteRoutes.list, { ...of(course), query: { scope, limit: 200 } })).items;

test('a shared note is listed for the others, and with sharing off for its owner only', async () => {
  const { course, student, classmate, instructor } = await server.admin.addClass();
  const hidden = await writeNote(student, course.id, { title: 'Private' });
  server.advance(1000);
  const shared = await writeNote(student, course.id, { visibility: 'course' });
  expect(await listed(student, course)).toEqual([shared, hidden]);
  expect(await listed(student, course, 'shared')).toEqual([]);
  for (const reader of [classmate, instructor, server.admin]) {
    expect(await listed(reader, course, 'shared')).toEqual([shared]);
    expect(await listed(reader, course)).toEqual([]);
  }

  await changeSettings(instructor, course.id, { notesSharingEnabled: false });
  expect(await listed(instructor, course, 'shared')).toEqual([]);
  const edited = await writeNote(student, course.id, { body: 'Edited', visibility: 'course' }, shared.id);
  await changeSettings(instructor, course.id, { notesSharingEnabled: true });
  expect(await listed(classmate, course, 'shared')).toEqual([edited]);
});

test('the room hears of a note only while others can see it', async () => {
  const { course, student, classmate } = await server.admin.addClass();
  const { frames, send, next } = await classmate.connect(course.id);
  const { id } = await writeNote(student, course.id);
  for (const visibility of ['course', 'private', 'private'])
    await writeNote(student, course.id, { visibility }, id);
  send({ type: 'join', courseId: course.id });
  await next('joined');
  expect(frames.filter(({ topic }) => topic === 'notes')).toHaveLength(2);
});

test('a body keeps its indentation, and one past the limit is refused', async () => {
  const { course, student } = await server.admin.addClass();
  const body = '    code\n\ntwo spaces  \n';
  expect((await writeNote(student, course.id, { body })).body).toBe(body);
  expect(
    await student.send(noteRoutes.save, noteCall(course.id, { body: ' '.repeat(100_001) })),
  ).toMatchObject({
    status: 400,
    body: { message: 'A note can have at most 100,000 characters.' },
  });
  expect((await student.send(noteRoutes.save, noteCall(course.id, {}, 'not-an-id'))).status).toBe(400);
});

test("a note's video is of its course, and the note outlives it", async () => {
  const { course, student, instructor } = await server.admin.addClass();
  const other = await server.admin.addClass();
  await server.admin.enrol(other.course.id, student);
  const video = await addReadyVideo(instructor, course.id, { seconds: 2, title: 'Leaves' });
  const link = { videoId: video.id, atSec: 1 };
  expect((await student.send(noteRoutes.save, noteCall(other.course.id, link))).status).toBe(400);
  const note = await writeNote(student, course.id, link);
  expect(note).toMatchObject({ ...link, videoTitle: 'Leaves' });

  await instructor.call(videoRoutes.remove, of(video));
  expect(await listed(student, course)).toEqual([{ ...note, videoId: null, videoTitle: null, atSec: null }]);
});

test("someone else's id, or one of another course, neither shows nor replaces its note", async () => {
  const { course, student } = await server.admin.addClass();
  const other = await server.admin.addClass();
  await server.admin.enrol(other.course.id, student);
  const note = await writeNote(student, course.id, { body: 'original' });
  for (const [person, courseId, expected] of [
    [server.admin, course.id, 404],
    [other.student, other.course.id, 404],
    [student, other.course.id, 400],
  ] as const) {
    const edit = { version: note.version, baseVersion: note.version };
    const { status, text } = await person.send(noteRoutes.save, noteCall(courseId, edit, note.id));
    expect(status).toBe(expected);
    expect(text).not.toContain('original');
  }
  expect(await listed(student, course)).toEqual([note]);
});

test('two edits from one base keep both texts, and resending either changes nothing', async () => {
  const { course, student } = await server.admin.addClass();
  const { id, updatedAt } = await writeNote(student, course.id, { visibility: 'course' });
  const edit = (body) =>
    writeNote(student, course.id, { body, visibility: 'course', baseUpdatedAt: updatedAt }, id);
  const [phone, laptop] = [await edit('phone'), await edit('laptop')];
  expect(phone).toMatchObject({ id, body: 'phone', visibility: 'course' });
  expect(laptop).toMatchObject({ title: 'Stomata (other version)', body: 'laptop', visibility: 'private' });

  const later = await writeNote(student, course.id, { body: 'later', baseUpdatedAt: phone.updatedAt }, id);
  expect([await edit('phone'), await edit('laptop')]).toEqual([later, laptop]);
  expect(await listed(student, course)).toHaveLength(2);
});

test('a stale edit never shares what the other made private, nor the other way round', async () => {
  const { course, student, classmate } = await server.admin.addClass();
  for (const order of [
    ['private', 'course'],
    ['course', 'private'],
  ]) {
    const { id, version } = await writeNote(student, course.id, { visibility: 'course' });
    for (const visibility of order)
      await writeNote(student, course.id, { body: visibility, visibility, baseVersion: version }, id);
  }
  expect(await listed(classmate, course, 'shared')).toEqual([]);
});

test('a resend does not bring a deleted note back, but a new edit does', async () => {
  const { course, student } = await server.admin.addClass();
  const call = noteCall(course.id, { version: randomUUID() });
  const note = await student.call(noteRoutes.save, call);
  await student.call(noteRoutes.remove, of(note));
  expect((await student.send(noteRoutes.save, call)).status).toBe(404);
  await writeNote(student, course.id, { body: 'Written offline', baseVersion: note.version }, note.id);
  expect(await listed(student, course)).toMatchObject([{ id: note.id, body: 'Written offline' }]);
});

test("however devices' queues interleave and repeat, each one's last text is kept, once", async () => {
  const { course, student } = await server.admin.addClass();
  const steps = fc.array(fc.record({ device: fc.nat(2), replyLost: fc.boolean() }), {
    minLength: 1,
    maxLength: 10,
  });
  const property = fc.asyncProperty(steps, async (steps) => {
    const start = await writeNote(student, course.id);
    const devices = new Map();
    for (const { device, replyLost } of steps) {
      const last = devices.get(device);
      const version = randomUUID();
      const edit = last?.replyLost
        ? last.edit
        : { body: version, version, baseVersion: last?.edit.version ?? start.version };
      await writeNote(student, course.id, edit, start.id);
      devices.set(device, { edit, replyLost });
    }
    const notes = await listed(student, course);
    expect(notes.map(({ body }) => body).sort()).toEqual(
      [...devices.values()].map(({ edit }) => edit.body).sort(),
    );
    for (const note of notes) await student.call(noteRoutes.remove, of(note));
  });
  await fc.assert(property, { seed: 8, numRuns: 20 });
});

test("erasing a user takes all their notes and nobody else's", async () => {
  const { course, student, classmate } = await server.admin.addClass();
  for (const visibility of ['private', 'course']) await writeNote(student, course.id, { visibility });
  const kept = await writeNote(classmate, course.id);
  await transact(server.ctx, (tx) => eraseUser(tx, student.user.id));
  expect([await listed(student, course), await listed(classmate, course)]).toEqual([[], [kept]]);
});
