import { type GradeItem, gradeItemFields, gradeRoutes } from '@vlm/contract/grades';
import type { ReactElement } from 'react';
import { Button, Field, FormDialog } from '../../components/ui';
import { commonText } from '../../constants/common';
import { gradeText as text } from '../../constants/grades';
import { useRouteMutation } from '../../hooks/api';
import { useSchemaForm } from '../../hooks/forms';
import { gradeReads } from '../../hooks/grades';

interface Props {
  courseId: string;
  /** Without one it adds a new item. */
  item?: GradeItem;
  onSaved(item: GradeItem): void;
  onClose(): void;
}

export function GradeItemDialog({ courseId, item, onSaved, onClose }: Props): ReactElement {
  const { control, handleSubmit, formState } = useSchemaForm(gradeItemFields, {
    title: item?.title ?? '',
    maxPoints: String(item?.maxPoints ?? ''),
  });
  const write = useRouteMutation(item ? gradeRoutes.updateItem : gradeRoutes.addItem, {
    refresh: gradeReads,
    quiet: true,
    onSuccess: onSaved,
  });
  const save = handleSubmit(
    (body) => write.isPending || write.mutate({ params: { id: item?.id ?? courseId }, body }),
  );
  return (
    <FormDialog
      title={item ? text.editItem : text.addItem}
      dirty={formState.isDirty}
      failure={write.error?.message}
      actions={<Button label={commonText.save} loading={write.isPending} onPress={save} />}
      onClose={onClose}
    >
      <Field autoFocus control={control} name="title" label={text.title} />
      <Field
        control={control}
        name="maxPoints"
        label={text.maxPoints}
        inputMode="decimal"
        onSubmitEditing={() => save()}
      />
    </FormDialog>
  );
}
