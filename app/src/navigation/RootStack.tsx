import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo } from 'react';
import { commonText } from '../constants/common';
import { courseText } from '../constants/courses';
import { useIsSignedIn } from '../contexts/session';
import { showSnack } from '../lib/feedback';
import { navigationTheme } from '../lib/themes';
import { ProfileScreen } from '../screens/ProfileScreen';
import { AnnouncementsScreen } from '../screens/AnnouncementsScreen';
import { ChannelEditorScreen } from '../screens/ChannelEditorScreen';
import { DeletedChannelsScreen } from '../screens/DeletedChannelsScreen';
import { InviteScreen } from '../screens/InviteScreen';
import { MarkingScreen } from '../screens/MarkingScreen';
import { MemberScreen } from '../screens/MemberScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { MyCoursesScreen } from '../screens/MyCoursesScreen';
import { NoteScreen } from '../screens/NoteScreen';
import { NoteEditorScreen } from '../screens/NoteEditorScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { QuizScreen } from '../screens/QuizScreen';
import { QuizEditorScreen } from '../screens/QuizEditorScreen';
import { QuizResultScreen } from '../screens/QuizResultScreen';
import { QuizTakingScreen } from '../screens/QuizTakingScreen';
import { RosterImportScreen } from '../screens/RosterImportScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StorageScreen } from '../screens/StorageScreen';
import { SubtitlesScreen } from '../screens/SubtitlesScreen';
import { ThreadScreen } from '../screens/ThreadScreen';
import { ThreadEditorScreen } from '../screens/ThreadEditorScreen';
import { UnsentScreen } from '../screens/UnsentScreen';
import { UploadScreen } from '../screens/UploadScreen';
import { courseLost } from '../services/liveUpdates';
import { socket } from '../services/socket';
import { CourseHome } from './CourseHome';
import { linkingFor } from './linking';
import type { StackParams } from './routes';
import { ScreenLayer } from './ScreenLayer';

const Stack = createNativeStackNavigator<StackParams>();

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Setup" component={SetupScreen} />
  </>
);

const signedInScreens = (
  <>
    <Stack.Screen name="MyCourses" component={MyCoursesScreen} />
    <Stack.Screen name="CourseHome" component={CourseHome} getId={({ params }) => params.courseId} />
    <Stack.Screen name="Player" component={PlayerScreen} />
    <Stack.Screen name="Subtitles" component={SubtitlesScreen} />
    <Stack.Screen name="Upload" component={UploadScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
    <Stack.Screen name="Unsent" component={UnsentScreen} />
    <Stack.Screen name="Note" component={NoteScreen} />
    <Stack.Screen name="Quiz" component={QuizScreen} />
    <Stack.Screen name="QuizResult" component={QuizResultScreen} />
    <Stack.Screen name="Marking" component={MarkingScreen} />
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="DeletedChannels" component={DeletedChannelsScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Account" component={ProfileScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
      <Stack.Screen name="ThreadEditor" component={ThreadEditorScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="QuizEditor" component={QuizEditorScreen} />
      <Stack.Screen name="QuizTaking" component={QuizTakingScreen} />
      <Stack.Screen name="ChannelEditor" component={ChannelEditorScreen} />
      <Stack.Screen name="RosterImport" component={RosterImportScreen} />
    </Stack.Group>
  </>
);

export function RootStack(): ReactElement {
  const isSignedIn = useIsSignedIn();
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
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenLayer>{children}</ScreenLayer>}
      >
        {isSignedIn ? signedInScreens : signedOutScreens}
        <Stack.Screen name="Invite" component={InviteScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
