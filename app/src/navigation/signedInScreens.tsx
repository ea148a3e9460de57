import type { UserRole } from '@vlm/contract/auth';
import type { ReactElement } from 'react';
import { AnnouncementsScreen } from '../screens/AnnouncementsScreen';
import { ChannelEditorScreen } from '../screens/ChannelEditorScreen';
import { DeletedChannelsScreen } from '../screens/DeletedChannelsScreen';
import { MarkingScreen } from '../screens/MarkingScreen';
import { MemberScreen } from '../screens/MemberScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { MyCoursesScreen } from '../screens/MyCoursesScreen';
import { NoteEditorScreen } from '../screens/NoteEditorScreen';
import { NoteScreen } from '../screens/NoteScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { QuizEditorScreen } from '../screens/QuizEditorScreen';
import { QuizResultScreen } from '../screens/QuizResultScreen';
import { QuizScreen } from '../screens/QuizScreen';
import { QuizTakingScreen } from '../screens/QuizTakingScreen';
import { RosterImportScreen } from '../screens/RosterImportScreen';
import { StorageScreen } from '../screens/StorageScreen';
import { SubtitlesScreen } from '../screens/SubtitlesScreen';
import { ThreadEditorScreen } from '../screens/ThreadEditorScreen';
import { ThreadScreen } from '../screens/ThreadScreen';
import { UnsentScreen } from '../screens/UnsentScreen';
import { UploadScreen } from '../screens/UploadScreen';
import { CourseHome } from './CourseHome';
import { presentedAs, Stack } from './Stack';

const modal = presentedAs('fullScreenModal');

const adminScreens = (
  <>
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="DeletedChannels" component={DeletedChannelsScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen name="RosterImport" component={RosterImportScreen} options={modal} />
  </>
);

/** Only an admin has the admin's screens, so that a link to one leads anyone else to My Courses. */
export const signedInScreens = (role: UserRole): ReactElement => (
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
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Account" component={ProfileScreen} />
    <Stack.Group screenOptions={modal}>
      <Stack.Screen name="ThreadEditor" component={ThreadEditorScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="QuizEditor" component={QuizEditorScreen} />
      <Stack.Screen name="QuizTaking" component={QuizTakingScreen} />
      <Stack.Screen name="ChannelEditor" component={ChannelEditorScreen} />
    </Stack.Group>
    {role === 'admin' && adminScreens}
  </>
);
