import { authRoutes } from '@vlm/contract/auth';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { fields } from '../components/fields';
import { Button, Field, Notice } from '../components/ui';
import { Welcome } from '../components/Welcome';
import { signInText as text } from '../constants/signIn';
import { useIsSignedIn, useSession } from '../contexts/session';
import { useSchemaForm } from '../hooks/forms';
import { serverField, useSignIn } from '../hooks/signIn';
import { asksForServer, parseServerAddress, serverUrl } from '../lib/server';
import type { ScreenProps } from '../navigation/routes';

const schema = authRoutes.redeem.body.extend({ server: serverField });

function Redeem({ navigation, route }: ScreenProps<'Invite'>): ReactElement {
  const { code = '', server = serverUrl() } = route.params ?? {};
  const { control, handleSubmit, setValue } = useSchemaForm(schema, { server, code, password: '' });
  const redeem = useSignIn(authRoutes.redeem);
  const submit = handleSubmit((values) => redeem.mutate(values));

  /** A pasted link names the server too. */
  function enterCode(typed: string): void {
    const linked = /[?&]code=([\w-]+)/.exec(typed)?.[1];
    if (linked) setValue('server', parseServerAddress(typed) ?? server);
    setValue('code', linked ?? typed, { shouldValidate: true });
  }

  const appLink = `vlm://app/invite?code=${encodeURIComponent(code)}&server=${encodeURIComponent(server)}`;
  const onPhoneBrowser = !asksForServer && /Android|iPhone|iPad/.test(navigator.userAgent);
  return (
    <Welcome
      heading={text.inviteHeading}
      footer={
        onPhoneBrowser && (
          <Button kind="text" compact label={text.openInApp} onPress={() => Linking.openURL(appLink)} />
        )
      }
    >
      <Notice tone="danger" text={redeem.error?.message} />
      <Field
        control={control}
        name="code"
        {...fields.code}
        label={text.code}
        hint={code ? undefined : text.codeHint}
        onChangeText={enterCode}
      />
      {asksForServer && <Field control={control} name="server" {...fields.server} />}
      <Field
        control={control}
        name="password"
        {...fields.newPassword}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={text.redeem} loading={redeem.isPending} onPress={submit} />
      <Button kind="text" compact label={text.usePassword} onPress={() => navigation.popTo('SignIn')} />
    </Welcome>
  );
}

function AlreadySignedIn({ navigation }: ScreenProps<'Invite'>): ReactElement {
  const { user } = useSession();
  return (
    <Welcome heading={text.signedInHeading}>
      <Notice text={text.alreadySignedIn(user.email)} />
      <Button label={text.toCourses} onPress={() => navigation.popTo('MyCourses')} />
    </Welcome>
  );
}

export function InviteScreen(props: ScreenProps<'Invite'>): ReactElement {
  return useIsSignedIn() ? (
    <AlreadySignedIn {...props} />
  ) : (
    <Redeem key={props.route.params?.code} {...props} />
  );
}
