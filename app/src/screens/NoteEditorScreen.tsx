import { type Note, noteFields, noteVisibility } from '@vlm/contract/notes';
import { type VideoDetail, videoRoutes } from '@vlm/contract/videos';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  Button,
  ChoiceGroup,
  Field,
  Locked,
  Notice,
  PickerField,
  QueryStatus,
  Screen,
} from '../components/ui';
import { commonText } from '../constants/common';
import { noteText as text } from '../constants/discussion';
import { useOnline } from '../contexts/connection';
import { useSession } from '../contexts/session';
import { useCourse } from '../hooks/courses';
import { useLeaveGuard, useSchemaForm } from '../hooks/forms';
import { saveNote, useNote } from '../hooks/notes';
import { useRescue } from '../hooks/outbox';
import { useVideos } from '../hooks/videos';
import { parseClock } from '../lib/clockTime';
import { showError, showSnack } from '../lib/feedback';
import { formatClock } from '../lib/format';
import { newId } from '../lib/ids';
import { keyOf, queryClient } from '../lib/queries';
import type { ScreenProps } from '../navigation/routes';

type Props = ScreenProps<'NoteEditor'>;

const NO_VIDEO = '';

const noteForm = noteFields.extend({
  videoId: z.string().transform((id) => (id === NO_VIDEO ? null : id)),
  atSec: z
    .string()
    .refine((typed) => typed.trim() === '' || parseClock(typed) !== undefined, text.badTime)
    .transform((typed) => parseClock(typed) ?? null)
    .pipe(noteFields.shape.atSec.unwrap()),
});

const visibilities = noteVisibility.options.map((value) => ({ value, ...text.visibility[value] }));

/** `note` is the one that was opened. It stays the base of this edit, whatever the server has by the time of saving. */
function NoteForm({ route, navigation, note }: Props & { note?: Note }): ReactElement {
  const { courseId } = route.params;
  const course = useCourse(courseId).data;
  const online = useOnline();
  const { videoId: linkedId, atSec } = note ?? route.params;
  const { control, handleSubmit, formState, setValue, getValues } = useSchemaForm(noteForm, {
    title: note?.title ?? '',
    body: note?.body ?? '',
    videoId: linkedId ?? NO_VIDEO,
    atSec: atSec == null ? '' : formatClock(atSec),
    visibility: note?.visibility ?? 'private',
  });
  const leave = useLeaveGuard(formState.isDirty);
  useRescue(courseId, () => {
    const { title, body } = getValues();
    const plain = { videoId: null, videoTitle: null, atSec: null, visibility: 'private' } as const;
    return (
      formState.isDirty && { ...plain, kind: 'note', id: newId(), noteId: newId(), courseId, title, body }
    );
  });
  const video = useController({ control, name: 'videoId' }).field;
  const visibility = useController({ control, name: 'visibility' }).field;

  const videos = useVideos(courseId);
  const titles = new Map<string, string>();
  if (linkedId) {
    const playing = queryClient.getQueryData<VideoDetail>(
      keyOf(videoRoutes.get, { params: { id: linkedId } }),
    );
    titles.set(linkedId, note?.videoTitle ?? playing?.title ?? text.linkedVideo);
  }
  for (const { id, title, state } of videos.items ?? []) if (state === 'ready') titles.set(id, title);
  const options = [[NO_VIDEO, text.noVideo] as const, ...titles].map(([value, label]) => ({ value, label }));

  function chooseVideo(id: string): void {
    if (id !== video.value) setValue('atSec', '');
    video.onChange(id);
  }

  const save = handleSubmit((fields) =>
    saveNote(courseId, note, { ...fields, videoTitle: titles.get(video.value) ?? null }).then(() => {
      if (!online) showSnack(text.queued);
      // The player, which this returns to, shows no notes.
      else if (route.params.videoId) showSnack(text.added);
      leave(navigation.goBack);
    }, showError),
  );

  const sharing = course?.settings.notesSharingEnabled ?? true;
  return (
    <Screen
      modal
      scroll
      title={note ? text.edit : text.newNote}
      subtitle={course?.name}
      home={{ courseId, tab: 'Notes' }}
      actions={<Button compact label={commonText.save} loading={formState.isSubmitting} onPress={save} />}
    >
      <Field autoFocus={!note} control={control} name="title" label={text.title} />
      <Field
        multiline
        control={control}
        name="body"
        label={text.body}
        hint={text.bodyHint}
        style={styles.body}
      />
      <PickerField
        label={text.video}
        query={videos}
        options={options}
        value={video.value}
        onChange={chooseVideo}
      />
      {video.value !== NO_VIDEO && (
        <Field
          control={control}
          name="atSec"
          label={text.time}
          icon="time-outline"
          placeholder={text.timePlaceholder}
          keyboardType="numbers-and-punctuation"
        />
      )}
      {(sharing || formState.defaultValues?.visibility === 'course' || visibility.value === 'course') && (
        <ChoiceGroup
          label={text.sharing}
          options={visibilities}
          value={visibility.value}
          onChange={visibility.onChange}
        />
      )}
      {!sharing && <Notice text={`${text.sharingOff} ${text.sharingOffHint}`} />}
    </Screen>
  );
}

function ExistingNote({ noteId, ...props }: Props & { noteId: string }): ReactElement {
  const { courseId } = props.route.params;
  const { user } = useSession();
  const query = useNote(courseId, noteId);
  const [opened, setOpened] = useState(query.data);
  if (!opened && query.data) setOpened(query.data);
  if (opened?.ownerId === user.id) return <NoteForm {...props} note={opened} />;
  return (
    <Screen modal title={text.edit} home={{ courseId, tab: 'Notes' }}>
      {opened ? <Locked reason={text.notYours} /> : <QueryStatus query={query} />}
    </Screen>
  );
}

export function NoteEditorScreen(props: Props): ReactElement {
  const { noteId } = props.route.params;
  return noteId ? <ExistingNote {...props} noteId={noteId} /> : <NoteForm {...props} />;
}

const styles = StyleSheet.create({ body: { minHeight: 200, maxHeight: 240 } });
