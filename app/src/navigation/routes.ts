import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type CourseTab = 'Videos' | 'Chat' | 'Board' | 'Notes' | 'Quizzes' | 'Grades' | 'Files';
export type TabParams = Record<Exclude<CourseTab, 'Videos'>, undefined> & {
  /** `q` is the search of the course's subtitles. */
  Videos: { q?: string } | undefined;
};

export type StackParams = {
  SignIn: undefined;
  Invite: { code?: string; server?: string } | undefined;
  Setup: { code?: string } | undefined;

  MyCourses: undefined;
  CourseHome: { courseId: string } & Partial<NavigatorScreenParams<TabParams>>;
  /** Without a course it makes a new one. */
  ChannelEditor: { courseId?: string } | undefined;
  DeletedChannels: undefined;
  Notifications: undefined;
  Account: undefined;
  /** With a course it lists that course's people. */
  Members: { courseId?: string } | undefined;
  Member: { userId: string };
  RosterImport: { courseId?: string } | undefined;
  Storage: undefined;

  Player: { videoId: string; atMs?: number };
  Subtitles: { videoId: string };
  Upload: { courseId: string };

  Thread: { threadId: string };
  ThreadEditor: { courseId: string; announce?: boolean };
  Announcements: { courseId: string };
  Unsent: undefined;
  Note: { courseId: string; noteId: string };
  NoteEditor: { courseId: string; noteId?: string; videoId?: string; atSec?: number };

  Quiz: { quizId: string };
  QuizEditor: { courseId: string; quizId?: string };
  QuizTaking: { attemptId: string };
  QuizResult: { attemptId: string };
  Marking: { quizId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** What each tab of Course Home is given. */
export interface TabProps {
  courseId: string;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
