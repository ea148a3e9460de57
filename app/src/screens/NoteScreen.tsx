import type { Note } from '@vlm/contract/notes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Refusal } from '../components/discussion/Delivery';
import { Markdown } from '../components/discussion/Markdown';
import { NoteByline } from '../components/discussion/NoteByline';
import { IconButton, QueryView, Row, Screen, Text } from '../components/ui';
import { noteText as text } from '../constants/discussion';
import { useSession } from '../contexts/session';
import { useCourse } from '../hooks/courses';
import { deleteNote, useNote } from '../hooks/notes';
import { draftActions } from '../hooks/outbox';
import { confirm, showError } from '../lib/feedback';
import { colors } from '../lib/tokens';
import type { ScreenProps } from '../navigation/routes';
import { PlayFromNote } from './parts/PlayFromNote';

export function NoteScreen({ route, navigation }: ScreenProps<'Note'>): ReactElement {
  const { courseId, noteId } = route.params;
  const { user } = useSession();
  const course = useCourse(courseId).data;
  const query = useNote(courseId, noteId);
  const own = query.data?.ownerId === user.id ? query.data : undefined;

  async function remove(note: Note): Promise<void> {
    if (await confirm(text.confirmRemoval)) await deleteNote(note).then(navigation.goBack, showError);
  }

  const actions = own && (
    <>
      <IconButton
        icon="create-outline"
        label={text.edit}
        onPress={() => navigation.navigate('NoteEditor', { courseId, noteId })}
      />
      <IconButton icon="trash-outline" label={text.remove} onPress={() => remove(own)} />
    </>
  );

  return (
    <Screen title={text.note} subtitle={course?.name} home={{ courseId, tab: 'Notes' }} actions={actions}>
      <QueryView query={query}>
        {(note) => (
          <View style={styles.paper}>
            <Markdown
              source={note.body}
              header={
                <>
                  <Refusal write={note.queued} actions={draftActions} />
                  <Text selectable variant="heading" heading={2}>
                    {note.title}
                  </Text>
                  <NoteByline note={note} marksShared={!!own && !!course?.settings.notesSharingEnabled} />
                  {note.videoId && (
                    <Row
                      inset
                      icon="videocam"
                      title={note.videoTitle ?? text.linkedVideo}
                      actions={<PlayFromNote note={note} />}
                    />
                  )}
                </>
              }
            />
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1, backgroundColor: colors.surface } });
