import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

type Moment = string | number | Date;

/** `03:12`, or from an hour on `1:03:12`. */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const two = (value: number): string => String(value % 60).padStart(2, '0');
  const short = `${two(Math.floor(whole / 60))}:${two(whole)}`;
  return whole < 3600 ? short : `${Math.floor(whole / 3600)}:${short}`;
}

/** `1.5 MB`, in units of 1,024. */
export function formatBytes(bytes: number): string {
  const units = ['B', 'KB', 'MB', 'GB', 'TB'];
  const power = Math.min(units.length - 1, Math.floor(Math.log2(Math.max(1, bytes)) / 10));
  const value = bytes / 1024 ** power;
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${units[power]}`;
}

/** `1 video`, `1,200 videos`. */
export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

const rightToLeft = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A user's words inside a sentence of ours. Unmarked, right-to-left ones would take its numbers and punctuation along. */
export const embed = (words: string): string => (rightToLeft.test(words) ? `\u2068${words}\u2069` : words);

export const formatDate = (moment: Moment): string => format(moment, 'd MMM yyyy');
export const formatTime = (moment: Moment): string => format(moment, 'HH:mm');
export const formatDateTime = (moment: Moment): string => format(moment, 'd MMM yyyy, HH:mm');

/** `just now`, `5 minutes ago`, or after a week the date. */
export function formatAgo(moment: Moment, now = Date.now()): string {
  const elapsed = now - new Date(moment).getTime();
  if (elapsed < 60_000) return 'just now';
  return elapsed < 7 * 86_400_000
    ? formatDistanceStrict(moment, now, { addSuffix: true })
    : formatDate(moment);
}
