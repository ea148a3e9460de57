import { accountRoutes } from '@vlm/contract/account';
import { authRoutes } from '@vlm/contract/auth';
import { type ReactElement, useState } from 'react';
import { fields } from '../components/fields';
import { Button, Card, Dialog, Field, Notice, Row, Screen, Text } from '../components/ui';
import { accountText as text } from '../constants/account';
import { commonText } from '../constants/common';
import { roleNames } from '../constants/members';
import { useSession } from '../contexts/session';
import { useRouteMutation } from '../hooks/api';
import { useSchemaForm } from '../hooks/forms';
import { confirm, showSnack } from '../lib/feedback';
import { unsentWrites } from '../lib/userData';
import { signOut } from '../services/session';

function Profile(): ReactElement {
  const { user } = useSession();
  const { control, handleSubmit, reset, formState } = useSchemaForm(accountRoutes.rename.body, {
    displayName: user.displayName,
  });
  const rename = useRouteMutation(accountRoutes.rename, {
    refresh: [authRoutes.me],
    onSuccess({ displayName }) {
      reset({ displayName });
      showSnack(text.nameSaved);
    },
  });
  const submit = handleSubmit((body) => rename.mutate({ body }));
  return (
    <Card>
      <Row inset icon="person" title={roleNames[user.role]} subtitle={user.institutionName}>
        <Text selectable variant="small" color="subtle">
          {user.email}
        </Text>
      </Row>
      <Field
        control={control}
        name="displayName"
        label={text.name}
        autoComplete="name"
        onSubmitEditing={() => submit()}
      />
      {formState.isDirty && <Button label={text.saveName} loading={rename.isPending} onPress={submit} />}
    </Card>
  );
}

function Password(): ReactElement {
  const { control, handleSubmit, reset } = useSchemaForm(accountRoutes.changePassword.body, {
    currentPassword: '',
    password: '',
  });
  const change = useRouteMutation(accountRoutes.changePassword, {
    quiet: true,
    onSuccess() {
      reset();
      showSnack(text.passwordChanged);
    },
  });
  const submit = handleSubmit((body) => change.mutate({ body }));
  return (
    <Card title={text.password}>
      <Field control={control} name="currentPassword" {...fields.password} label={text.currentPassword} />
      <Field control={control} name="password" {...fields.newPassword} onSubmitEditing={() => submit()} />
      <Notice tone="danger" text={change.error?.message} />
      <Button kind="secondary" label={text.changePassword} loading={change.isPending} onPress={submit} />
    </Card>
  );
}

function Deletion({ onClose }: { onClose(): void }): ReactElement {
  const { user } = useSession();
  const { control, handleSubmit } = useSchemaForm(accountRoutes.remove.body, { password: '' });
  const remove = useRouteMutation(accountRoutes.remove, { quiet: true, onSuccess: () => signOut(user.id) });
  return (
    <Dialog
      visible
      title={text.removeTitle}
      onClose={onClose}
      actions={
        <>
          <Button kind="secondary" label={commonText.cancel} onPress={onClose} />
          <Button
            kind="danger"
            label={text.removeNow}
            loading={remove.isPending}
            onPress={handleSubmit((body) => remove.mutate({ body }))}
          />
        </>
      }
    >
      <Text color="subtle">{text.removeHint}</Text>
      <Field control={control} name="password" {...fields.password} />
      <Notice tone="danger" text={remove.error?.message} />
    </Dialog>
  );
}

export function ProfileScreen(): ReactElement {
  const { user } = useSession();
  const [deleting, setDeleting] = useState(false);

  async function leave(): Promise<void> {
    const unsent = unsentWrites();
    if (unsent === 0 || (await confirm(text.unsent(unsent)))) await signOut(user.id);
  }

  return (
    <Screen scroll title={text.title}>
      <Profile />
      <Password />
      <Button kind="secondary" icon="log-out-outline" label={text.signOut} onPress={leave} />
      <Button kind="text" compact label={text.remove} onPress={() => setDeleting(true)} />
      {deleting && <Deletion onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
