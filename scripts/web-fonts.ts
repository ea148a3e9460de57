import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { root } from './programs';

const fromApp = createRequire(join(root, 'app/package.json'));
const subsetFont = createRequire(import.meta.url)('subset-font') as (
  font: Buffer,
  letters: string,
  options: { targetFormat: 'woff2'; keepFeatures: string[]; noHinting: boolean },
) => Promise<Buffer>;

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Latin with its accents, Vietnamese, punctuation and currencies. Other scripts are drawn in the device's own font. */
const LATIN = [
  [0x20, 0x24f],
  [0x259, 0x259],
  [0x2bb, 0x2bc],
  [0x300, 0x323],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x203a],
  [0x20a0, 0x20bf],
  [0x2212, 0x2212],
].flatMap(([first, last]) => Array.from({ length: last! - first! + 1 }, (_, at) => first! + at));

/** Every icon whose name is quoted in `code`, and its outlined twin. */
function iconsIn(code: string): number[] {
  const quoted = new Set(code.match(/(?<=['"])[a-z-]+(?=['"])/g));
  return Object.entries<number>(fromApp(`${ICONS}/glyphmaps/Ionicons.json`))
    .filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')))
    .map(([, point]) => point);
}

/**
 * Writes the app's fonts into `folder` with only the glyphs that a page needs, at a sixth of their size.
 * Metro takes them in place of the whole ones.
 */
export async function cutWebFonts(folder: string, code: string): Promise<void> {
  async function cut(font: string, points: number[]): Promise<void> {
    const bytes = await subsetFont(await readFile(fromApp.resolve(font)), String.fromCodePoint(...points), {
      targetFormat: 'woff2',
      keepFeatures: ['ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
      noHinting: true,
    });
    await writeFile(join(folder, `${basename(font, '.ttf')}.woff2`), bytes);
  }

  await mkdir(folder, { recursive: true });
  await cut(`${ICONS}/Fonts/Ionicons.ttf`, iconsIn(code));
  for (const [weight] of code.matchAll(/(?<=@expo-google-fonts\/inter\/)\w+/g))
    await cut(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, LATIN);
}
