import { authRoutes } from '@vlm/contract/auth';
import type { ReactElement } from 'react';
import { fields } from '../components/fields';
import { Button, Field, Notice, Text } from '../components/ui';
import { Welcome } from '../components/Welcome';
import { signInText as text } from '../constants/signIn';
import { useSchemaForm } from '../hooks/forms';
import { serverField, useSignIn } from '../hooks/signIn';
import { asksForServer, serverUrl } from '../lib/server';
import type { ScreenProps } from '../navigation/routes';

const schema = authRoutes.signIn.body.extend({ server: serverField });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { control, handleSubmit, setFocus } = useSchemaForm(schema, {
    server: serverUrl(),
    email: '',
    password: '',
  });
  const signIn = useSignIn(authRoutes.signIn);
  const submit = handleSubmit((values) => signIn.mutate(values));
  return (
    <Welcome
      heading={text.heading}
      footer={
        <Text variant="small" color="muted" center>
          {text.forgot}
        </Text>
      }
    >
      <Notice tone="danger" text={signIn.error?.message} />
      {asksForServer && <Field control={control} name="server" {...fields.server} />}
      <Field
        control={control}
        name="email"
        {...fields.email}
        autoComplete="username"
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={() => setFocus('password')}
      />
      <Field
        control={control}
        name="password"
        {...fields.password}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={text.signIn} loading={signIn.isPending} onPress={submit} />
      <Button kind="text" compact label={text.useCode} onPress={() => navigation.navigate('Invite')} />
    </Welcome>
  );
}
