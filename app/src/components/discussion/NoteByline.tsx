import type { Note } from '@vlm/contract/notes';
import type { ReactElement } from 'react';
import { noteText as text } from '../../constants/discussion';
import type { Queued } from '../../services/outbox/writes';
import { Badge } from '../ui';
import { Byline } from './Byline';

interface Props {
  note: Note & { queued?: Queued };
  /** The user's own note, in a course where sharing is on, says whether it is shared. */
  marksShared: boolean;
}

export function NoteByline({ note, marksShared }: Props): ReactElement {
  return (
    <Byline name={note.ownerName} at={note.updatedAt} queued={note.queued}>
      {marksShared && note.visibility === 'course' && <Badge tone="info" icon="people" label={text.shared} />}
    </Byline>
  );
}
