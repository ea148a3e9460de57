import { languageTag } from '@vlm/contract/common';
import { isKnownLanguage } from '@vlm/contract/languages';
import { stemOf } from '@vlm/contract/uploads';

interface Named {
  name: string;
}

export interface Lecture<F> {
  video: F;
  /** `lang` is set where the file's name gives one, as in `week-1.es.vtt`. */
  subtitles: { file: F; lang?: string }[];
}

const natural = new Intl.Collator('en', { numeric: true });

/** `Lecture 2` before `Lecture 10`, and `Week 1` before `Week 1 extras`. */
export const inNameOrder = <F extends Named>(files: F[]): F[] =>
  [...files].sort((a, b) => natural.compare(stemOf(a.name), stemOf(b.name)));

export const isSubtitles = ({ name }: Named): boolean => /\.(vtt|srt)$/i.test(name);
const plain = (name: string): string => name.normalize('NFC').toLowerCase();

/** The names of the video that a subtitle file may belong to, likeliest first. */
function ownersOf(name: string): { stem: string; lang?: string }[] {
  const stem = stemOf(name);
  const [, before, ending] = /^(.+)\.([^.]+)$/.exec(stem) ?? [];
  if (!before || !ending) return [{ stem }];
  const lang = languageTag.safeParse(ending).data;
  if (lang && isKnownLanguage(lang)) return [{ stem }, { stem: before, lang }];
  // Zoom adds these to the recording's name.
  return /^(cc|transcript)$/i.test(ending) ? [{ stem }, { stem: before }] : [{ stem }];
}

/** `es` for `week-1.es.vtt`. */
export const languageInName = (name: string): string | undefined => ownersOf(name).at(-1)?.lang;

/** Sorts picked files into lectures, each with the subtitle files of its name, one a language. */
export function pairFiles<F extends Named>(
  files: F[],
  defaultLang: string,
): { lectures: Lecture<F>[]; unpaired: F[] } {
  const sorted = inNameOrder(files);
  const lectures = sorted
    .filter((file) => !isSubtitles(file))
    .map((video): Lecture<F> => ({ video, subtitles: [] }));
  const subtitles = sorted.filter(isSubtitles);
  const named = (stem: string): Lecture<F>[] =>
    lectures.filter(({ video }) => [video.name, stemOf(video.name)].map(plain).includes(plain(stem)));

  const unpaired = subtitles.filter((file) => {
    const owners = ownersOf(file.name);
    const owner = owners.find(({ stem }) => named(stem).length > 0);
    // One video and one subtitle file belong together, whatever they are called.
    const candidates = owner ? named(owner.stem) : files.length === 2 ? lectures : [];
    const lang = (owner ?? owners.at(-1))?.lang;
    const lecture = candidates.find(({ subtitles }) =>
      subtitles.every((other) => (other.lang ?? defaultLang) !== (lang ?? defaultLang)),
    );
    // The first track to arrive becomes the video's own language.
    lecture?.subtitles[(lang ?? defaultLang) === defaultLang ? 'unshift' : 'push']({ file, lang });
    return !lecture;
  });
  return { lectures, unpaired };
}
