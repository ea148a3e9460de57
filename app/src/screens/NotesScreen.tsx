import { useNavigation } from '@react-navigation/native';
import { type NoteScope, noteScope } from '@vlm/contract/notes';
import { type ReactElement, useState } from 'react';
import { NoteByline } from '../components/discussion/NoteByline';
import { Button, Inline, List, Row, Tabs } from '../components/ui';
import { noteText as text } from '../constants/discussion';
import { useCourse } from '../hooks/courses';
import { useNotes } from '../hooks/notes';
import type { TabProps } from '../navigation/routes';
import { PlayFromNote } from './parts/PlayFromNote';

const scopes = noteScope.options.map((value) => ({ value, label: text.scopes[value] }));

export function NotesScreen({ courseId }: TabProps): ReactElement {
  const navigation = useNavigation();
  const sharing = useCourse(courseId).data?.settings.notesSharingEnabled ?? true;
  const [scope, setScope] = useState<NoteScope>('mine');
  const { query, items } = useNotes(courseId, scope);
  const closed = scope === 'shared' && !sharing;

  return (
    <List
      query={query}
      items={closed ? [] : items}
      header={
        <>
          <Tabs<NoteScope> options={scopes} value={scope} onChange={setScope} />
          {scope === 'mine' && (
            <Inline>
              <Button
                compact
                icon="add"
                label={text.newNote}
                onPress={() => navigation.navigate('NoteEditor', { courseId })}
              />
            </Inline>
          )}
        </>
      }
      empty={{ icon: 'document-text-outline', ...(closed ? { title: text.sharingOff } : text.empty[scope]) }}
      renderItem={(note) => (
        <Row
          title={note.title}
          subtitle={note.videoTitle ?? undefined}
          onPress={() => navigation.navigate('Note', { courseId, noteId: note.id })}
          actions={<PlayFromNote note={note} />}
        >
          <NoteByline note={note} marksShared={sharing && scope === 'mine'} />
        </Row>
      )}
    />
  );
}
