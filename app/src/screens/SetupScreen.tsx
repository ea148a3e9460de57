import { authRoutes } from '@vlm/contract/auth';
import type { ReactElement } from 'react';
import { fields } from '../components/fields';
import { Button, Field, Notice } from '../components/ui';
import { Welcome } from '../components/Welcome';
import { signInText as text } from '../constants/signIn';
import { useSchemaForm } from '../hooks/forms';
import { serverField, useSignIn } from '../hooks/signIn';
import { asksForServer, serverUrl } from '../lib/server';
import type { ScreenProps } from '../navigation/routes';

const schema = authRoutes.setup.body.extend({ server: serverField });

export function SetupScreen({ navigation, route }: ScreenProps<'Setup'>): ReactElement {
  const code = route.params?.code ?? '';
  const blank = { institutionName: '', displayName: '', email: '', password: '' };
  const { control, handleSubmit } = useSchemaForm(schema, { ...blank, server: serverUrl(), code });
  const setup = useSignIn(authRoutes.setup);
  const submit = handleSubmit((values) => setup.mutate(values));
  return (
    <Welcome heading={text.setupHeading}>
      {asksForServer && <Field control={control} name="server" {...fields.server} />}
      {!code && (
        <Field
          control={control}
          name="code"
          {...fields.code}
          label={text.setupCode}
          hint={text.setupCodeHint}
        />
      )}
      <Field control={control} name="institutionName" label={text.institution} icon="school-outline" />
      <Field
        control={control}
        name="displayName"
        label={text.yourName}
        icon="person-outline"
        autoComplete="name"
      />
      <Field control={control} name="email" {...fields.email} autoComplete="username" />
      <Field
        control={control}
        name="password"
        {...fields.newPassword}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Notice tone="danger" text={setup.error?.message} />
      <Button label={text.create} loading={setup.isPending} onPress={submit} />
      <Button kind="text" compact label={text.usePassword} onPress={() => navigation.popTo('SignIn')} />
    </Welcome>
  );
}
