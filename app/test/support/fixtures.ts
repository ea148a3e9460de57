import { randomUUID } from 'node:crypto';
import type { Session, User } from '@vlm/contract/auth';
import type { ListedCourse } from '@vlm/contract/courses';

const institutionId = randomUUID();

export const aUser = (fields: Partial<User> = {}): User => ({
  id: randomUUID(),
  institutionId,
  email: 'student@example.edu',
  displayName: 'Student One',
  role: 'student',
  ...fields,
});

export function aSession(user = aUser()): Session {
  const claims = Buffer.from(JSON.stringify({ sub: user.id, sid: randomUUID() })).toString('base64url');
  return { accessToken: `header.${claims}.signature`, refreshToken: randomUUID(), user };
}

export const aCourse = (fields: Partial<ListedCourse> = {}): ListedCourse => ({
  id: randomUUID(),
  institutionId,
  name: 'Biology 101',
  description: '',
  language: 'en',
  category: 'science',
  settings: {
    allowStudentBoardPosts: true,
    chatEnabled: true,
    boardEnabled: true,
    notesSharingEnabled: true,
    quizzesEnabled: true,
    filesEnabled: true,
    translationEnabled: true,
  },
  state: 'active',
  deletedAt: null,
  myRole: 'student',
  unreadCount: 0,
  videoCount: 0,
  ...fields,
});
