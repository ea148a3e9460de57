import type { CourseSettings } from '@vlm/contract/courses';
import { limits } from '@vlm/contract/limits';
import { embed } from '../lib/format';

type Switches = Partial<Record<keyof CourseSettings, { label: string; hint?: string }>>;

export const channelText = {
  details: 'Details',
  name: 'Name',
  description: 'Description',
  language: 'Language',
  languageHint: 'The language that the course is taught in.',
  category: 'Category',
  create: 'Create',
  saved: 'Channel saved.',
  general: 'General settings',
  generalSwitches: {
    allowStudentBoardPosts: { label: 'Students can post on the board' },
  } satisfies Switches,
  features: 'Features',
  featuresHint: 'Switching a feature off hides it, and deletes nothing.',
  featureSwitches: {
    chatEnabled: { label: 'Chat' },
    boardEnabled: { label: 'Board', hint: 'Announcements show either way.' },
    notesSharingEnabled: { label: 'Shared notes', hint: 'When off, each note shows to its owner only.' },
    quizzesEnabled: { label: 'Quizzes' },
    filesEnabled: { label: 'Files' },
    translationEnabled: { label: 'Subtitle translation' },
  } satisfies Switches,
  notAllowed: 'Only instructors can create and edit channels',
  remove: 'Delete channel',
  removeHint: `The channel disappears for everyone at once. An admin can restore it for ${limits.restoreDays} days; then it is erased with its videos and files.`,
  removeTitle: (name: string): string => `Delete ${embed(name)}?`,
  typeName: "Type the channel's name to confirm",
  removeNow: 'Delete',
  removed: 'Channel deleted.',

  noneDeleted: 'No deleted channels',
  noneDeletedHint: `A deleted channel can be restored here for ${limits.restoreDays} days.`,
  erasedOn: (date: string): string => `Will be erased on ${date}`,
  restore: 'Restore',
  restored: (name: string): string => `${embed(name)} is back.`,
} as const;
