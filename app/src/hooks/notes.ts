import { type Note, type NoteFields, noteRoutes, type NoteScope } from '@vlm/contract/notes';
import type { QueryState } from '../components/ui';
import { useSession } from '../contexts/session';
import { newId } from '../lib/ids';
import { outbox } from '../services/outbox';
import { usePagedQuery, useRouteQuery } from './api';
import { orListed } from './listed';
import { joined, type Shown, useOutbox } from './outbox';

const topic = 'notes';

/** What the unsent writes make of the notes that they touch, the last changed last. Null is a deleted note. */
function useUnsentNotes(courseId: string): Map<string, Shown<Note> | null> {
  const { user } = useSession();
  const notes = new Map<string, Shown<Note> | null>();
  for (const write of useOutbox()) {
    if (write.courseId !== courseId) continue;
    if (write.kind === 'noteRemoval' && !write.refusal) notes.set(write.noteId, null);
    if (write.kind !== 'note') continue;
    notes.delete(write.noteId);
    notes.set(write.noteId, {
      ...write,
      id: write.noteId,
      version: write.id,
      ownerId: user.id,
      ownerName: user.displayName,
      updatedAt: new Date(write.queuedAt).toISOString(),
      queued: write,
    });
  }
  return notes;
}

export function useNotes(
  courseId: string,
  scope: NoteScope,
): { query: QueryState; items: Shown<Note>[] | undefined } {
  const query = usePagedQuery(noteRoutes.list, { params: { id: courseId }, query: { scope }, topic });
  const unsent = useUnsentNotes(courseId);
  if (scope === 'shared') return { query, items: query.items };
  const changed = [...unsent.values()].filter((note) => note !== null).reverse();
  const untouched = query.items?.filter(({ id }) => !unsent.has(id));
  return { query, items: joined(changed, untouched) };
}

export function useNote(courseId: string, id: string): QueryState & { data: Shown<Note> | undefined } {
  const unsent = useUnsentNotes(courseId).get(id);
  const query = useRouteQuery(noteRoutes.get, { params: { id }, topic, enabled: unsent === undefined });
  return { ...query, data: unsent ?? orListed(query, id, noteRoutes.list) };
}

const draftsOf = (noteId: string) =>
  outbox
    .get()
    .flatMap((write) => (write.kind === 'note' && write.noteId === noteId && write.refusal ? [write] : []));

/** Queues an edit of `base`, which is the note as the editor opened it, or a new note. */
export async function saveNote(
  courseId: string,
  base: Note | undefined,
  fields: NoteFields & Pick<Note, 'videoTitle'>,
): Promise<void> {
  const noteId = base?.id ?? newId();
  // The server never saw a refused edit, so the one that follows it takes its place and its base.
  const replaced: string[] = [];
  let baseVersion = base?.version;
  for (const draft of draftsOf(noteId).reverse()) {
    if (draft.id !== baseVersion) continue;
    replaced.push(draft.id);
    baseVersion = draft.baseVersion;
  }
  await outbox.add({ ...fields, kind: 'note', id: newId(), courseId, noteId, baseVersion });
  for (const id of replaced) await outbox.discard(id);
}

export async function deleteNote({ id: noteId, courseId }: Note): Promise<void> {
  await outbox.add({ kind: 'noteRemoval', id: newId(), courseId, noteId });
  for (const { id } of draftsOf(noteId)) await outbox.discard(id);
}
