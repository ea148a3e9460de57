import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Spinner } from '../components/ui';
import { commonText } from '../constants/common';
import { courseText } from '../constants/courses';
import { useIsSignedIn, useSession } from '../contexts/session';
import { showSnack } from '../lib/feedback';
import { navigationTheme } from '../lib/themes';
import { InviteScreen } from '../screens/InviteScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { courseLost } from '../services/liveUpdates';
import { socket } from '../services/socket';
import { linkingFor } from './linking';
import { useSignedInScreens } from './loadScreens';
import type { StackParams } from './routes';
import { ScreenLayer } from './ScreenLayer';
import { presentedAs, Stack } from './Stack';

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Setup" component={SetupScreen} />
  </>
);

function Navigation({ isSignedIn, screens }: { isSignedIn: boolean; screens: ReactElement }): ReactElement {
  const linking = useMemo(() => linkingFor(isSignedIn), [isSignedIn]);
  const container = useNavigationContainerRef<StackParams>();

  useEffect(
    () =>
      courseLost.subscribe((courseId) => {
        if (!socket.wants(courseId)) return;
        container.reset({ routes: [{ name: 'MyCourses' }] });
        showSnack(courseText.lost);
      }),
    [container],
  );

  return (
    <NavigationContainer
      ref={container}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{
        formatter: (options) => [options?.title, commonText.appName].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...presentedAs('card') }}
        screenLayout={({ children }) => <ScreenLayer>{children}</ScreenLayer>}
      >
        {screens}
        <Stack.Screen name="Invite" component={InviteScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedIn(): ReactElement {
  const { role } = useSession().user;
  const { screens, retry } = useSignedInScreens();
  if (screens) return <Navigation isSignedIn screens={screens(role)} />;
  if (!retry)
    return (
      <View style={styles.starting}>
        <Spinner />
      </View>
    );
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={commonText.errorTitle}
      message={commonText.unreachable}
      action={{ label: commonText.retry, onPress: retry }}
    />
  );
}

export function RootStack(): ReactElement {
  return useIsSignedIn() ? <SignedIn /> : <Navigation isSignedIn={false} screens={signedOutScreens} />;
}

const styles = StyleSheet.create({ starting: { flex: 1, justifyContent: 'center' } });
