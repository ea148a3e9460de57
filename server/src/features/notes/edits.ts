import { createHash, randomUUID } from 'node:crypto';
import { limits } from '@vlm/contract/limits';
import { type NoteEdit, type NoteFields, noteFields } from '@vlm/contract/notes';
import type { NoteRow } from '../../db/tables/discussion';

const COPY_SUFFIX = ' (other version)';

const fieldNames = noteFields.keyof().options;

export const fieldsOf = ({ title, body, videoId, atSec, visibility }: NoteFields): NoteFields => ({
  title,
  body,
  videoId,
  atSec: videoId === null ? null : atSec,
  visibility,
});

export const sameFields = (a: NoteFields, b: NoteFields): boolean =>
  fieldNames.every((name) => fieldsOf(a)[name] === fieldsOf(b)[name]);

/** An edit without a name of its own is known by its base and its content, so that its resend is known too. */
export function versionOf(id: string, edit: NoteEdit): string {
  const base = edit.baseVersion ?? edit.baseUpdatedAt;
  if (edit.version || !base) return edit.version ?? randomUUID();
  return createHash('sha256')
    .update(JSON.stringify([id, base, fieldsOf(edit)]))
    .digest('base64url');
}

/** Whether the note has changed since the edit's author last saw it. */
export function isStale(note: NoteRow, { baseVersion, baseUpdatedAt }: NoteEdit): boolean {
  if (baseVersion) return baseVersion !== note.version;
  return !!baseUpdatedAt && Date.parse(baseUpdatedAt) !== note.updatedAt;
}

export const copyOf = (fields: NoteFields): NoteFields => ({
  ...fields,
  title: [...fields.title].slice(0, limits.title - COPY_SUFFIX.length).join('') + COPY_SUFFIX,
  visibility: 'private',
});
