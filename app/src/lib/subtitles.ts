import { describeLanguage } from '@vlm/contract/languages';
import type { Track } from '@vlm/contract/subtitles';
import type { Language } from '@vlm/contract/translations';
import type { Preferences } from './preferences';
import type { Line } from './timeline';

/** Each size as a multiple of the usual one. */
export const subtitleScales = { small: 0.8, medium: 1, large: 1.3, largest: 1.7 } as const;

export type SubtitleChoices = Preferences['subtitles'];

export type TranslationState =
  | { state: 'preparing' | 'translating'; lang: string; progress: number }
  | { state: 'offline'; lang: string }
  | { state: 'failed'; message: string; retry?(): void };

interface Loading {
  error: Error | null;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

/** One video's subtitles as the student has set them. Nothing in it changes with the playhead. */
export interface Subtitles {
  available: boolean;
  visible: boolean;
  tracks: Track[];
  sourceLang: string;
  /** The language asked for. `lines` are in the original for as long as, and wherever, it is not there. */
  lang: string;
  machine: boolean;
  /** Undefined until `loading` has some. */
  lines: Line[] | undefined;
  loading: Loading;
  /** The original's lines, when they are shown beside another language's. */
  originals: Line[] | undefined;
  translation: TranslationState | undefined;
  /** What the video can be translated into, likeliest first. Undefined where the course has translation off. */
  targets: (Loading & { items: Language[] | undefined }) | undefined;
  choices: SubtitleChoices;
  change(choices: Partial<SubtitleChoices>): void;
  choose(lang: string): void;
  toggle(): void;
}

/** Without its region, which changes little for a reader. In Chinese it stands for the script. */
const writtenForm = (tag: string): string =>
  tag
    .replace(/^zh-(TW|HK|MO)$/, 'zh-Hant')
    .replace(/^zh-Hans/, 'zh')
    .replace(/-([A-Z]{2}|\d{3})$/, '');

/** The track for a reader of `lang`: `pt-BR` serves one who asks for `pt`. */
export const trackFor = (tracks: Track[], lang: string): Track | undefined =>
  tracks.find((track) => track.lang === lang) ??
  tracks.find((track) => writtenForm(track.lang) === writtenForm(lang));

/** Puts the `likely` languages first, in their order. */
export function likeliestFirst(languages: Language[], likely: string[]): Language[] {
  const named = (tag?: string): Language | undefined => languages.find(({ code }) => code === tag);
  const first = likely.flatMap((tag) => named(writtenForm(tag)) ?? named(tag.split('-')[0]) ?? []);
  return [...new Set([...first, ...languages])];
}

export const languageName = (tag: string): string => describeLanguage(tag).name;
