import { authRoutes } from '@vlm/contract/auth';
import { invitation, type Member, memberRoutes } from '@vlm/contract/members';
import type { ReactElement } from 'react';
import { Button, Field, FormDialog } from '../../components/ui';
import { commonText } from '../../constants/common';
import { memberText as text } from '../../constants/members';
import { useRouteMutation } from '../../hooks/api';
import { useSchemaForm } from '../../hooks/forms';
import { memberQueries } from '../../hooks/members';

const schema = invitation.pick({ displayName: true });

export function RenameDialog({ member, onClose }: { member: Member; onClose(): void }): ReactElement {
  const { control, handleSubmit, formState } = useSchemaForm(schema, { displayName: member.displayName });
  const rename = useRouteMutation(memberRoutes.update, {
    refresh: [...memberQueries, authRoutes.me],
    quiet: true,
    onSuccess: onClose,
  });
  const save = handleSubmit((body) => rename.mutate({ params: { id: member.id }, body }));
  return (
    <FormDialog
      title={text.rename}
      dirty={formState.isDirty}
      failure={rename.error?.message}
      actions={<Button label={commonText.save} loading={rename.isPending} onPress={save} />}
      onClose={onClose}
    >
      <Field
        autoFocus
        control={control}
        name="displayName"
        label={text.name}
        autoComplete="off"
        onSubmitEditing={() => save()}
      />
    </FormDialog>
  );
}
