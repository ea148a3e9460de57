import { invitation, memberRoutes } from '@vlm/contract/members';
import type { ReactElement } from 'react';
import { fields } from '../../components/fields';
import { InviteLink } from '../../components/members/InviteLink';
import { RoleChoice } from '../../components/members/RoleChoice';
import { Button, Field, FormDialog, Notice } from '../../components/ui';
import { memberText as text } from '../../constants/members';
import { useRouteMutation } from '../../hooks/api';
import { useSchemaForm } from '../../hooks/forms';
import { memberQueries } from '../../hooks/members';

/** Invites one person, into a course if one is given, and then shows their link. */
export function InviteDialog({ courseId, onClose }: { courseId?: string; onClose(): void }): ReactElement {
  const { control, handleSubmit, watch, setValue, formState } = useSchemaForm(invitation, {
    displayName: '',
    email: '',
    role: 'student',
  });
  const invite = useRouteMutation(memberRoutes.invite, { refresh: memberQueries, quiet: true });
  const submit = handleSubmit((person) => invite.mutate({ body: { ...person, courseId } }));
  const issued = invite.data;
  return (
    <FormDialog
      title={issued ? text.codeTitle(issued.user.displayName) : text.inviteTitle}
      dirty={formState.isDirty && !issued}
      failure={invite.error?.message}
      actions={
        issued ? (
          <Button kind="secondary" label={text.done} onPress={onClose} />
        ) : (
          <Button label={text.createInvite} loading={invite.isPending} onPress={submit} />
        )
      }
      onClose={onClose}
    >
      {issued ? (
        <InviteLink issued={issued} />
      ) : (
        <>
          <Field
            autoFocus
            control={control}
            name="displayName"
            label={text.name}
            icon="person-outline"
            autoComplete="off"
          />
          <Field
            control={control}
            name="email"
            {...fields.email}
            autoComplete="off"
            onSubmitEditing={() => submit()}
          />
          <RoleChoice value={watch('role')} onChange={(role) => setValue('role', role)} />
          {!courseId && <Notice text={text.inviteNoCourse} />}
        </>
      )}
    </FormDialog>
  );
}
