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

/** What a video can be translated into. */
interface Targets extends Loading {
  /** Likeliest first. */
  items: Language[] | undefined;
  /** The device's language, if it is among them. */
  suggested: string | undefined;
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
  /** Undefined where the course has translation off. */
  targets: Targets | undefined;
  choices: SubtitleChoices;
  change(choices: Partial<SubtitleChoices>): void;
  /** Fetches a track that is likely to be chosen. It starts no translation. */
  prepare(lang: string): void;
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

/** Those of `languages` that serve readers of `tags`, in the order of the tags. */
export function languagesFor(languages: Language[], tags: string[]): Language[] {
  const named = (tag?: string): Language | undefined => languages.find(({ code }) => code === tag);
  return tags.flatMap((tag) => named(writtenForm(tag)) ?? named(tag.split('-')[0]) ?? []);
}

export const languageName = (tag: string): string => describeLanguage(tag).name;
