import type { Page, PageQuery } from '@vlm/contract/common';
import type { NoteScope } from '@vlm/contract/notes';
import { paginate } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { NoteEditRow, NoteRow } from '../../db/tables/discussion';

export type NamedNoteRow = NoteRow & { ownerName: string; videoTitle: string | null };
export type Notebook = Pick<NoteRow, 'courseId' | 'ownerId'>;

const named = (db: Db) =>
  db
    .selectFrom('notes')
    .innerJoin('users', 'users.id', 'notes.ownerId')
    .leftJoin('videos', 'videos.id', 'notes.videoId')
    .selectAll('notes')
    .select(['users.displayName as ownerName', 'videos.title as videoTitle']);

export const findNote = (db: Db, id: string): Promise<NamedNoteRow | undefined> =>
  named(db).where('notes.id', '=', id).executeTakeFirst();

export function pageNotes(
  db: Db,
  { courseId, ownerId }: Notebook,
  scope: NoteScope,
  page: PageQuery,
): Promise<Page<NamedNoteRow>> {
  const inCourse = named(db).where('notes.courseId', '=', courseId);
  const notes =
    scope === 'mine'
      ? inCourse.where('ownerId', '=', ownerId)
      : inCourse.where('visibility', '=', 'course').where('ownerId', '!=', ownerId);
  return paginate(notes, page, ['notes.updatedAt', 'notes.id'], 'desc');
}

export async function updateNote(db: Db, id: string, changes: Partial<NoteRow>): Promise<void> {
  await db.updateTable('notes').set(changes).where('id', '=', id).execute();
}

export async function deleteNote(db: Db, id: string): Promise<void> {
  await db.deleteFrom('notes').where('id', '=', id).execute();
}

/** The id of the note that an edit went into. */
export async function noteIdOf(db: Db, notebook: Notebook, version: string): Promise<string | undefined> {
  const edit = await db
    .selectFrom('noteEdits')
    .select('noteId')
    .where((eb) => eb.and({ ...notebook, version }))
    .executeTakeFirst();
  return edit?.noteId;
}

export async function insertEdit(db: Db, edit: NoteEditRow): Promise<void> {
  await db.insertInto('noteEdits').values(edit).execute();
}

/** Returns the courses in which some of them were shared. */
export async function deleteNotesOf(db: Db, ownerId: string): Promise<Set<string>> {
  await db.deleteFrom('noteEdits').where('ownerId', '=', ownerId).execute();
  const notes = await db
    .deleteFrom('notes')
    .where('ownerId', '=', ownerId)
    .returning(['courseId', 'visibility'])
    .execute();
  return new Set(notes.filter((note) => note.visibility === 'course').map((note) => note.courseId));
}
