import { languageNames } from './language-names';
import type { Direction } from './subtitles';

export interface LanguageName {
  name: string;
  nativeName: string;
  direction: Direction;
}

const names = new Map(Object.entries(languageNames));
const rightToLeftScripts = ['Arab', 'Hebr', 'Syrc', 'Thaa', 'Nkoo', 'Adlm', 'Rohg'];

/** The longest start of the tag that has a name: `pt` for `pt-BR`. */
function namedPart(tag: string): string | undefined {
  if (names.has(tag)) return tag;
  return tag.includes('-') ? namedPart(tag.slice(0, tag.lastIndexOf('-'))) : undefined;
}

export const isKnownLanguage = (tag: string): boolean => namedPart(tag) !== undefined;

/** `pt-BR` is "Portuguese (BR)", and a tag with no name stands for itself. */
export function describeLanguage(tag: string): LanguageName {
  const part = namedPart(tag) ?? tag;
  const [name, nativeName, usual = 'ltr'] = names.get(part) ?? [tag, tag];
  const detail = part === tag ? '' : ` (${tag.slice(part.length + 1)})`;
  const script = /-([A-Z][a-z]{3})(-|$)/.exec(tag)?.[1];
  const direction = script ? (rightToLeftScripts.includes(script) ? 'rtl' : 'ltr') : usual;
  return { name: name + detail, nativeName: nativeName + detail, direction };
}

/** Every language with a name, in the order of the English ones. */
export const allLanguages: (LanguageName & { code: string })[] = [...names.keys()]
  .map((code) => ({ code, ...describeLanguage(code) }))
  .sort((a, b) => (a.name < b.name ? -1 : 1));
