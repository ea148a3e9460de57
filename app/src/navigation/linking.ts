import type { LinkingOptions } from '@react-navigation/native';
import { currentLink, linkPrefixes } from '../lib/links';
import type { StackParams } from './routes';

type Config = NonNullable<LinkingOptions<StackParams>['config']>;

const wholeNumber = (text: string): number => Math.max(0, Math.floor(Number(text))) || 0;

const signedOut: Config = {
  // Any other link shows Sign-in and stays in the address bar, to be followed afterwards.
  screens: { Invite: 'invite', Setup: 'setup', SignIn: '*' },
};

const signedIn: Config = {
  initialRouteName: 'MyCourses',
  screens: {
    // An empty path would give /app, which is outside the service worker's scope.
    MyCourses: { path: 'courses', alias: [''] },
    Invite: 'invite',
    CourseHome: {
      path: 'courses/:courseId',
      screens: {
        Videos: 'videos',
        Chat: 'chat',
        Board: 'board',
        Notes: 'notes',
        Quizzes: 'quizzes',
        Grades: 'grades',
        Files: 'files',
      },
    } as Config['screens']['CourseHome'],
    ChannelEditor: 'channel/:courseId?',
    DeletedChannels: 'deleted-channels',
    Notifications: 'notifications',
    Account: 'account',
    Members: 'members',
    Member: 'members/:userId',
    RosterImport: 'roster',
    Storage: 'storage',
    Player: { path: 'videos/:videoId', parse: { atMs: wholeNumber } },
    Subtitles: 'videos/:videoId/subtitles',
    Upload: 'courses/:courseId/upload',
    Thread: 'threads/:threadId',
    ThreadEditor: 'courses/:courseId/new-thread',
    Announcements: 'courses/:courseId/announcements',
    Unsent: 'unsent',
    Note: 'courses/:courseId/notes/:noteId',
    NoteEditor: { path: 'courses/:courseId/note-editor', parse: { atSec: wholeNumber } },
    Quiz: 'quizzes/:quizId',
    QuizEditor: 'courses/:courseId/quiz-editor',
    QuizTaking: 'attempts/:attemptId',
    QuizResult: 'attempts/:attemptId/result',
    Marking: 'quizzes/:quizId/marking',
  },
};

export const linkingFor = (isSignedIn: boolean): LinkingOptions<StackParams> => ({
  prefixes: linkPrefixes(),
  getInitialURL: currentLink,
  config: { path: 'app', ...(isSignedIn ? signedIn : signedOut) },
});
