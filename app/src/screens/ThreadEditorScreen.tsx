import { threadDraft, type ThreadMarks } from '@vlm/contract/board';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Field, Screen, SwitchRow } from '../components/ui';
import { boardText as text } from '../constants/discussion';
import { useCourse } from '../hooks/courses';
import { useLeaveGuard, useSchemaForm } from '../hooks/forms';
import { useRescue } from '../hooks/outbox';
import { showError } from '../lib/feedback';
import { newId } from '../lib/ids';
import type { ScreenProps } from '../navigation/routes';
import { outbox } from '../services/outbox';

const threadForm = threadDraft.omit({ id: true });

export function ThreadEditorScreen({ route, navigation }: ScreenProps<'ThreadEditor'>): ReactElement {
  const { courseId } = route.params;
  const announce = Boolean(route.params.announce);
  const course = useCourse(courseId).data;
  const { control, handleSubmit, formState, getValues } = useSchemaForm(threadForm, {
    title: '',
    body: '',
    pinned: false,
    isAnnouncement: announce,
  });
  const leave = useLeaveGuard(formState.isDirty);
  useRescue(courseId, () => formState.isDirty && { ...getValues(), kind: 'thread', id: newId(), courseId });

  const post = handleSubmit((draft) =>
    outbox
      .add({ ...draft, kind: 'thread', id: newId(), courseId })
      .then(() => leave(navigation.goBack), showError),
  );

  const mark = (name: keyof ThreadMarks, label: string, hint?: string): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <SwitchRow label={label} hint={hint} value={!!field.value} onChange={field.onChange} />
      )}
    />
  );

  return (
    <Screen
      modal
      scroll
      title={announce ? text.newAnnouncement : text.newThread}
      subtitle={course?.name}
      home={{ courseId, tab: announce ? 'Videos' : 'Board' }}
      actions={<Button compact label={text.post} loading={formState.isSubmitting} onPress={post} />}
    >
      <Field autoFocus control={control} name="title" label={text.title} />
      <Field multiline control={control} name="body" label={text.body} style={styles.body} />
      {course?.myRole === 'instructor' && (
        <>
          {!announce && mark('isAnnouncement', text.announce, text.announceHint)}
          {course.settings.boardEnabled && mark('pinned', text.pin)}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180, maxHeight: 240 } });
