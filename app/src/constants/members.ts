import type { UserRole } from '@vlm/contract/auth';
import type { RosterRow } from '@vlm/contract/members';
import type { Question } from '../lib/feedback';
import { embed, formatCount } from '../lib/format';

export const roleNames: Record<UserRole, string> = {
  student: 'Student',
  instructor: 'Instructor',
  admin: 'Admin',
};

export const memberText = {
  members: 'Members',
  member: 'Member',
  search: 'Search by name or e-mail',
  everyone: 'Everyone',
  inCourse: 'In this course',
  roleTabs: { student: 'Students', instructor: 'Instructors', admin: 'Admins' },
  nobody: 'Nobody here yet',
  nobodyHint: 'Invite people one by one, or import a roster.',
  nobodyInCourseHint: 'Enrol people under Everyone, invite someone new, or import a roster.',
  invited: 'Invited',
  mailFailed: 'Mail not delivered',

  invite: 'Invite',
  inviteTitle: 'Invite a person',
  inviteNoCourse: 'To enrol them in the same step, invite them from the people page of a course.',
  createInvite: 'Create invitation',
  name: 'Name',
  role: 'Role',
  roleHint: 'Instructors can create courses. Admins manage members and every course.',
  codeTitle: (name: string): string => `Link for ${embed(name)}`,
  mailed: (email: string): string => `A mail is on its way to ${email}. You can also pass on this link.`,
  notMailed:
    'This server sends no mail, so pass on this link yourself. It works once, and is not shown again.',
  link: 'Link',
  code: (code: string): string => `Invite code: ${code}`,
  copyLink: 'Copy link',
  copied: 'Copied',
  done: 'Done',

  enrolledTab: 'Enrolled',
  allCourses: 'All courses',
  searchCourses: 'Search courses',
  noEnrolments: 'Not enrolled in any course',
  noCourses: 'There are no courses yet',
  chooseCourses: 'Choose courses',
  enrol: 'Enrol',
  enrolWhom: (what: string): string => `Enrol: ${what}`,
  changeEnrolment: (what: string): string => `Change enrolment: ${what}`,
  makeInstructor: 'Make instructor of this course',
  makeStudent: 'Make student of this course',
  revoke: 'Revoke enrolment',
  revoked: 'Enrolment revoked.',
  undo: 'Undo',

  rename: 'Rename',
  newInvite: 'New invitation',
  resetPassword: 'Reset password',
  remove: 'Delete account',
  confirmRemove: (name: string): Question => ({
    title: `Delete the account of ${embed(name)}?`,
    message:
      'Their notes and quiz attempts are erased, and their messages show "Deleted user". This cannot be undone.',
    action: 'Delete account',
    danger: true,
  }),
  confirmAdmin: (name: string): Question => ({
    title: `Make ${embed(name)} an admin?`,
    message: 'They will be able to manage every member and every course.',
    action: 'Make admin',
  }),
  confirmStepDown: {
    title: 'Give up your admin role?',
    message: 'Only another admin can give it back.',
    action: 'Give it up',
    danger: true,
  },
} as const;

type Outcomes = Record<RosterRow['outcome'], string>;

export const rosterText = {
  title: 'Import roster',
  intro:
    'One person on each row, with an e-mail address and, if you like, a name and a role (student or instructor).',
  chooseFile: 'Choose CSV file',
  paste: 'Or paste rows from a spreadsheet',
  example: 'name, email, role',
  tooLarge: 'That file is larger than 10 MB. Split the roster.',
  intoCourse: (name: string): string => `Everyone listed is enrolled in ${embed(name)}.`,
  noCourse: 'To enrol them too, start the import from the people page of a course.',
  reinvite: 'Invite again',
  reinviteHint: 'People listed who have not joined yet get a new link.',
  preview: 'Preview',
  change: 'Change',
  run: (count: number): string =>
    count > 0 ? `Import ${formatCount(count, 'person', 'people')}` : 'Nothing to import',
  leftOut: (count: number): string =>
    `${formatCount(count, 'row has a problem and is', 'rows have a problem and are')} left out.`,
  mailed: 'Imported. The invitations are being mailed.',
  notMailed: 'Imported. This server sends no mail: save the links now, and pass them on.',
  imported: 'Imported.',
  saveCodes: 'Save links as CSV',
  fileName: 'invitations.csv',
  columns: ['Name', 'Email', 'Role', 'Code', 'Link'],
  row: (row: number): string => `Row ${row}`,
  unsavedLinks: {
    title: 'Leave without the links?',
    message: 'They are not shown again. To get new ones, import the roster with "Invite again".',
    action: 'Leave',
    danger: true,
  },
  outcomes: {
    invite: 'New',
    reinvite: 'New link',
    enrol: 'Enrolment',
    unchanged: 'No change',
    duplicate: 'Repeated',
    invalid: 'Problem',
  } satisfies Outcomes,
} as const;
