import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { authRoutes, type User } from '@vlm/contract/auth';
import { type Course, courseRoutes } from '@vlm/contract/courses';
import { notificationRoutes } from '@vlm/contract/notifications';
import type { ComponentType, ReactElement } from 'react';
import { questionStore, snackStore } from '../../src/lib/feedback';
import { onlineStore } from '../../src/lib/online';
import { queryClient } from '../../src/lib/queries';
import { saveServerAddress } from '../../src/lib/server';
import { saveSession } from '../../src/lib/session';
import { linkingFor } from '../../src/navigation/linking';
import { Providers } from '../../src/navigation/Providers';
import { ScreenLayer } from '../../src/navigation/ScreenLayer';
import { checkConnection } from '../../src/services/connection';
import { aSession, aUser } from './fixtures';
import { server } from './server';

export * from './fixtures';
export { refusal, server } from './server';

configure({ asyncUtilTimeout: 15_000 });
// A pending timer would keep Jest running.
queryClient.setDefaultOptions({
  queries: { gcTime: Infinity, retry: false },
  mutations: { gcTime: Infinity, networkMode: 'always' },
});
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(async () => {
  onlineStore.set(true);
  snackStore.set(null);
  questionStore.set(null);
  server.on(authRoutes.health, { status: 'ok' });
  server.on(notificationRoutes.list, { items: [], unreadCount: 0 });
  await saveServerAddress('https://learn.example.edu');
});

export const setOnline = (online: boolean) =>
  act(async () => {
    server.reachable = online;
    await checkConnection();
  });

interface Options {
  /** `null` is signed out. The default is a student. */
  user?: User | null;
  /** Scripts the reply for this course. */
  course?: Course;
}

/** Renders inside every provider but navigation. */
export async function renderInApp(element: ReactElement, { user = aUser(), course }: Options = {}) {
  if (user) server.on(authRoutes.me, { ...user, institutionName: 'Example University' });
  if (course) server.on(courseRoutes.get, course);
  await saveSession(user && aSession(user));
  const view = render(<Providers>{element}</Providers>);
  await act(() => new Promise(setImmediate));
  return { ...view, user: user! };
}

const Stack = createNativeStackNavigator();
const Blank = () => null;

/**
 * Renders one screen above My Courses. `params` are its route's, or a tab's props. Every other screen is blank,
 * and `currentRoute()` says where the user went.
 */
export async function renderScreen(
  Screen: ComponentType<never>,
  { params, ...options }: Options & { params?: object } = {},
) {
  const container = createNavigationContainerRef();
  const others = ['SignIn', ...Object.keys(linkingFor(true).config!.screens)];
  const view = await renderInApp(
    <NavigationContainer
      ref={container}
      initialState={{ routes: [{ name: 'MyCourses' }, { name: 'Tested', params }] }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenLayer>{children}</ScreenLayer>}
      >
        {others.map((name) => (
          <Stack.Screen key={name} name={name} component={Blank} />
        ))}
        <Stack.Screen name="Tested">{(props) => <Screen {...params} {...props} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { ...view, currentRoute: () => container.getCurrentRoute() };
}
