import type { UserRole } from '@vlm/contract/auth';
import type { Category, CourseRole, CourseSettings } from '@vlm/contract/courses';
import type { Notification } from '@vlm/contract/notifications';
import type { UploadKind } from '@vlm/contract/uploads';
import type { Flag } from '../columns';

export interface UserRow {
  id: string;
  institutionId: string;
  /** Null once the account is deleted. The row stays, as the author of what the person wrote. */
  email: string | null;
  displayName: string;
  /** The name as it is sorted and searched. `db/names.ts` makes it, and keeps its copies in other tables. */
  sortName: string;
  role: UserRole;
  /** Null until the invite is redeemed. */
  passwordHash: string | null;
  createdAt: number;
  deletedAt: number | null;
}

export interface CourseRow extends Record<keyof CourseSettings, Flag> {
  id: string;
  institutionId: string;
  name: string;
  sortName: string;
  description: string;
  language: string;
  category: Category;
  createdAt: number;
  deletedAt: number | null;
}

export interface EnrolmentRow {
  courseId: string;
  userId: string;
  role: CourseRole;
  state: 'active' | 'revoked';
  grantedBy: string;
  grantedAt: number;
  sortName: string;
}

/** An event that people are told of. Each of them gets a row in `notifications`. */
export interface NoticeRow extends Pick<
  Notification,
  'id' | 'courseId' | 'type' | 'targetType' | 'targetId' | 'title'
> {
  eventKey: string;
}

export interface UploadRow {
  /** Also the id of the video or file that it becomes. */
  id: string;
  courseId: string;
  uploaderId: string;
  kind: UploadKind;
  name: string;
  storageKey: string;
  sizeBytes: number;
  storedBytes: number;
  completed: Flag;
  touchedAt: number;
}

export interface FileRow {
  id: string;
  courseId: string;
  name: string;
  sizeBytes: number;
  mime: string;
  storageKey: string;
  uploaderId: string;
  createdAt: number;
}

export interface CodeRow {
  userId: string;
  hash: string;
  expiresAt: number;
  /** A mail carries a second code, made as it is sent, so that no code is ever stored. Using either ends both. */
  mailedHash: string | null;
  /** Null when no mail is waiting. */
  mailDueAt: number | null;
  /** The server's address, for the link in the mail. */
  mailOrigin: string | null;
  mailError: string | null;
}

export interface CoreTables {
  meta: { key: string; value: string };
  institutions: { id: string; name: string; createdAt: number };
  users: UserRow;
  /** At most one invite or reset code a user. */
  codes: CodeRow;
  signIns: { id: string; userId: string; generation: number; expiresAt: number };
  signInTries: { key: string; tries: number; expiresAt: number };
  courses: CourseRow;
  enrolments: EnrolmentRow;
  notices: NoticeRow;
  notifications: { userId: string; noticeId: string; courseId: string; read: Flag; createdAt: number };
  uploads: UploadRow;
  files: FileRow;
  /** Stored objects whose rows are gone, until a job has removed them. */
  trash: { storageKey: string };
}
