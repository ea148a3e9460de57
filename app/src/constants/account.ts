import type { Question } from '../lib/feedback';
import { formatCount } from '../lib/format';

export const accountText = {
  title: 'Account',
  name: 'Your name',
  saveName: 'Save name',
  nameSaved: 'Name saved.',
  password: 'Password',
  currentPassword: 'Current password',
  changePassword: 'Change password',
  passwordChanged: 'Password changed. Your other devices are signed out.',
  signOut: 'Sign out',
  unsent: (count: number): Question => ({
    title: 'Sign out and lose unsent work?',
    message: `${formatCount(count, 'item has', 'items have')} not reached the server. Signing out removes your data from this device.`,
    action: 'Sign out',
    danger: true,
  }),
  remove: 'Delete account',
  removeTitle: 'Delete your account?',
  removeHint:
    'Your notes and quiz attempts are erased, and your messages show "Deleted user". This cannot be undone.',
  removeNow: 'Delete for good',
} as const;
