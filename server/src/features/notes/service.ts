import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@vlm/contract/common';
import type { Note, NoteEdit, NoteFields, NoteScope } from '@vlm/contract/notes';
import { iso } from '../../adapters/clock';
import { type Context, transact } from '../../context';
import { mapPage } from '../../db/paging';
import type { CourseRow } from '../../db/tables/core';
import type { NoteRow } from '../../db/tables/discussion';
import { forbidden, invalid, notFound, unlessRefused } from '../../errors';
import { type Caller, requireCourse, requireFeature, requireInCourse } from '../access';
import { lockCourse } from '../courses/service';
import { insertSent } from '../resends';
import { requireVideo } from '../videos/service';
import { copyOf, fieldsOf, isStale, sameFields, versionOf } from './edits';
import * as queries from './queries';

const toNote = (row: queries.NamedNoteRow): Note => ({
  ...row,
  ...fieldsOf(row),
  updatedAt: iso(row.updatedAt),
});

/** No role opens a private note. */
async function requireReadable<Row extends NoteRow>(
  ctx: Context,
  caller: Caller,
  note: Row | undefined,
): Promise<Row> {
  const { course, row } = await requireInCourse(ctx, caller, note);
  const shared = row.visibility === 'course' && course.notesSharingEnabled;
  if (row.ownerId !== caller.id && !shared) throw notFound();
  return row;
}

async function requireOwn(ctx: Context, caller: Caller, note: NoteRow | undefined): Promise<NoteRow> {
  const row = await requireReadable(ctx, caller, note);
  if (row.ownerId !== caller.id) throw forbidden('Only its owner can change a note.');
  return row;
}

async function requireVideoOf(ctx: Context, caller: Caller, courseId: string, id: string): Promise<void> {
  const video = await requireVideo(ctx, caller, id).catch(unlessRefused);
  if (video?.row.courseId !== courseId)
    throw invalid('The linked video is not in this course. Choose another, or remove the link.');
}

/** Others hear only of notes that they can see, or could until now. */
function tellReaders(ctx: Context, courseId: string, ...states: (NoteFields | undefined)[]): void {
  if (states.some((note) => note?.visibility === 'course'))
    ctx.events.publish({ type: 'changed', courseId, topic: 'notes' });
}

export async function listNotes(
  ctx: Context,
  caller: Caller,
  courseId: string,
  { scope, ...query }: PageQuery & { scope: NoteScope },
): Promise<Page<Note>> {
  const { course } = await requireCourse(ctx, caller, courseId);
  if (scope === 'shared' && !course.notesSharingEnabled) return { items: [] };
  return mapPage(await queries.pageNotes(ctx.db, { courseId, ownerId: caller.id }, scope, query), toNote);
}

export const getNote = async (ctx: Context, caller: Caller, id: string): Promise<Note> =>
  toNote(await requireReadable(ctx, caller, await queries.findNote(ctx.db, id)));

/** Stores an edit that was not seen before, and returns the id of the note that holds it. */
async function applyEdit(
  tx: Context,
  caller: Caller,
  course: CourseRow,
  id: string,
  edit: NoteEdit & { version: string },
): Promise<string> {
  const found = await queries.findNote(tx.db, id);
  const note = found && (await requireOwn(tx, caller, found));
  if (note && note.courseId !== course.id) throw invalid('A note cannot move to another course.');

  const fields = fieldsOf(edit);
  const stale = note !== undefined && isStale(note, edit);
  // Of two edits that did not see each other, the one that keeps the note private wins.
  if (stale && note.visibility === 'private') fields.visibility = 'private';
  if (fields.visibility === 'course' && note?.visibility !== 'course')
    requireFeature(course, 'notesSharingEnabled');
  if (fields.videoId && fields.videoId !== note?.videoId)
    await requireVideoOf(tx, caller, course.id, fields.videoId);
  tellReaders(tx, course.id, note, fields);

  const stamp = { version: edit.version, updatedAt: Math.max(tx.clock.now(), (note?.updatedAt ?? 0) + 1) };
  const add = async (id: string, content: NoteFields): Promise<string> => {
    await insertSent(tx.db, 'notes', { ...content, ...stamp, id, courseId: course.id, ownerId: caller.id });
    return id;
  };
  if (!note) return add(id, fields);
  if (stale && (note.title !== fields.title || note.body !== fields.body)) {
    await queries.updateNote(tx.db, id, { visibility: fields.visibility });
    return add(randomUUID(), copyOf(fields));
  }
  const changes = sameFields(note, fields) ? { version: edit.version } : { ...fields, ...stamp };
  await queries.updateNote(tx.db, id, changes);
  return id;
}

export async function saveNote(ctx: Context, caller: Caller, id: string, edit: NoteEdit): Promise<Note> {
  const { course } = await requireCourse(ctx, caller, edit.courseId);
  const notebook = { courseId: course.id, ownerId: caller.id };
  const version = versionOf(id, edit);
  return transact(ctx, async (tx) => {
    await lockCourse(tx, course.id);
    let noteId = await queries.noteIdOf(tx.db, notebook, version);
    if (!noteId) {
      // An edit of an edit that became a copy follows it there.
      const target = (edit.baseVersion && (await queries.noteIdOf(tx.db, notebook, edit.baseVersion))) ?? id;
      const content = target === id ? edit : copyOf(edit);
      noteId = await applyEdit(tx, caller, course, target, { ...edit, ...content, version });
      await queries.insertEdit(tx.db, { ...notebook, version, noteId });
    }
    return getNote(tx, caller, noteId);
  });
}

export async function deleteNote(ctx: Context, caller: Caller, id: string): Promise<void> {
  const note = await requireOwn(ctx, caller, await queries.findNote(ctx.db, id));
  await queries.deleteNote(ctx.db, id);
  tellReaders(ctx, note.courseId, note);
}

/** Erases the notes of an account that is being deleted. */
export async function eraseUser(tx: Context, userId: string): Promise<void> {
  for (const courseId of await queries.deleteNotesOf(tx.db, userId))
    tx.events.publish({ type: 'changed', courseId, topic: 'notes' });
}
