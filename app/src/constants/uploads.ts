import { formatBytes, formatCount } from '../lib/format';

function timeLeft(seconds: number): string {
  if (seconds < 60) return `${Math.max(1, Math.round(seconds))} s left`;
  return seconds < 5400 ? `${Math.round(seconds / 60)} min left` : `${(seconds / 3600).toFixed(1)} h left`;
}

export const uploadText = {
  title: 'Upload media',
  introTitle: 'Add lectures',
  intro:
    'Choose videos or sound recordings of up to 2\u00a0GB each. Choose their WebVTT or SRT subtitle files with them: each goes with the video of the same name.',
  instructorsOnly: "Only the course's instructors can upload",
  choose: 'Choose files',
  chooseMore: 'Add more files',
  offline: 'Uploads need a connection. You can upload when you are back online.',
  language: 'Language of the subtitles',
  languageHint: 'A name such as week-1.es.vtt sets the language of that file.',
  start: (count: number): string => `Upload ${formatCount(count, 'lecture')}`,
  noSubtitles: 'No subtitle file',
  remove: (name: string): string => `Remove ${name}`,
  unpaired: 'No video goes with this file, so it will not be uploaded.',
  tooLarge: (name: string, limit: number): string =>
    `${name} is larger than the limit of ${formatBytes(limit)}, so it was left out.`,
  notLectures: (name: string, others: number): string =>
    others === 0
      ? `${name} is not a video or subtitle file, so it was left out.`
      : `${name} and ${formatCount(others, 'other')} are not video or subtitle files, so they were left out.`,
  unreadable: (name: string): string =>
    `${name} can no longer be read. It may have been moved or changed. Cancel, and choose it again.`,
  sending: 'Uploading',
  progress: (sent: number, size: number, bytesPerSec?: number): string =>
    `${formatBytes(sent)} of ${formatBytes(size)}${bytesPerSec ? ` · ${timeLeft((size - sent) / bytesPerSec)}` : ''}`,
  waiting: 'Waiting',
  reconnecting: 'Reconnecting',
  needsFiles: 'Paused',
  chooseAgain: (names: string[]): string => `Choose ${names.join(' and ')} again to continue.`,
  continue: 'Continue',
  failed: 'Failed',
  processing: 'Processing',
  ready: 'Ready. Students have been notified.',
  readyOf: (ready: number, count: number): string => `${ready} of ${count} ready`,
  failures: (count: number): string => `${count} failed`,
  watch: 'Watch',
  cancel: (name: string): string => `Cancel the upload of ${name}`,
  dismiss: (name: string): string => `Dismiss ${name}`,
  confirmCancel: (name: string) =>
    ({
      title: 'Cancel this upload?',
      message: `What was sent of ${name} is deleted.`,
      action: 'Cancel upload',
      danger: true,
    }) as const,
  track: (name: string, count: number): string => `${name}: ${formatCount(count, 'cue')}, beginning with`,
} as const;

export const fileText = {
  upload: 'Upload',
  empty: 'No files yet',
  emptyHint: 'Files that your instructors share appear here.',
  emptyHintTeaching: 'Upload slides, readings or anything else that your students need.',
  downloading: 'Downloading',
  delete: (name: string): string => `Delete ${name}`,
  confirmDelete: (name: string) =>
    ({
      title: 'Delete this file?',
      message: `${name} is deleted for everyone.`,
      action: 'Delete',
      danger: true,
    }) as const,
} as const;
