// Tracks are stored with their folded text, so a change to these rules needs a migration that folds them again.

/** Letters that are accented or joined forms but have no Unicode decomposition, and look-alikes that keyboards swap. */
const plainForms: Record<string, string> = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ŧ: 't', ı: 'i' },
  ...{ ς: 'σ', ё: 'е', ѐ: 'е', ѝ: 'и', ٱ: 'ا', ی: 'ي', ى: 'ي', ک: 'ك' },
  ...{ '‘': "'", '’': "'", ʼ: "'", ʻ: "'", '“': '"', '”': '"', '„': '"', '«': '"', '»': '"' },
  ...{ '‐': '-', '–': '-', '—': '-', '−': '-' },
};

const invisible = /[\p{Cf}\p{Variation_Selector}\u0640¿¡]/gu;
/** Latin, Greek, Hebrew and Arabic, whose marks are accents or optional vowels. Elsewhere marks tell words apart. */
const marksAreOptional = /^[a-z\u00c0-\u024f\u0370-\u03ff\u0590-\u06ff]/;
/** Chinese, Japanese, Thai, Lao, Khmer and Burmese, where a space or a line break does not part words. */
const unspaced = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3001-\u30ff\u3400-\u9fff\uf900-\ufaff]/;

/** A run of plain letters; a run of spaces and sentence punctuation; or one character with its marks. */
const unit = /([a-zA-Z\d]+)(?!\p{M})|([\s.,;:!?…،؛؟।]+)|[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

function foldCharacter(character: string): string {
  if ('，、。！？；：'.includes(character)) return '。';
  const apart = character.replace(invisible, '').normalize('NFKD').toLowerCase().trim();
  const bare = marksAreOptional.test(apart) ? apart.replace(/\p{M}/gu, '') : apart.normalize('NFC');
  // What did not compose into a letter of its own, such as a Russian stress mark, is an accent.
  return bare.replace(/[\u0300-\u036f]/g, '').replace(/[^]/gu, (letter) => plainForms[letter] ?? letter);
}

/** Single characters only, which keeps it bounded. */
const known = new Map<string, string>();

function foldUnit(character: string): string {
  if (character.length > 1) return foldCharacter(character);
  if (!known.has(character)) known.set(character, foldCharacter(character));
  return known.get(character)!;
}

/** What stands between two folded texts that follow each other. */
export const jointOf = (before: string, after: string): string =>
  before && after && !unspaced.test(before.slice(-1) + after.charAt(0)) ? ' ' : '';

/** Calls `emit` with each piece of the folded text, and the part of the original that it came from. */
function scan(text: string, emit: (piece: string, start: number, end: number) => void): void {
  let previous = '';
  let gap = false;
  unit.lastIndex = 0;
  for (let match; (match = unit.exec(text));) {
    const [whole, letters, spacing] = match;
    const end = unit.lastIndex;
    let start = match.index;
    let piece: string;
    if (spacing) {
      if (end === text.length) return;
      // Punctuation counts only where a word follows at once, as in 3.14 and .csv.
      const kept = spacing === ' ' ? '' : spacing.replace(/^[^]*\s/, '');
      gap ||= kept !== spacing;
      start = end - kept.length;
      piece = kept;
    } else piece = letters ? letters.toLowerCase() : foldUnit(whole);
    if (!piece) continue;
    if (gap && jointOf(previous, piece)) emit(' ', start, start);
    emit(piece, start, end);
    previous = piece;
    gap = false;
  }
}

/** Text as search compares it: without case, accents, sentence punctuation or differences in spacing. */
export function fold(text: string): string {
  const pieces: string[] = [];
  scan(text, (piece) => pieces.push(piece));
  return pieces.join('');
}

/** A start and an end, in UTF-16 units. */
export type Range = [start: number, end: number];

/** Carries ranges of `fold(text)` back to `text`. */
export function unfold(text: string, ranges: Range[]): Range[] {
  const origins: Range[] = [];
  scan(text, (piece, start, end) => {
    const letterForLetter = piece.length === end - start && /^[ -~]+$/.test(text.slice(start, end));
    for (let at = 0; at < piece.length; at++)
      origins.push(letterForLetter ? [start + at, start + at + 1] : [start, end]);
  });
  return ranges.map(([start, end]) => [origins[start]?.[0] ?? 0, origins[end - 1]?.[1] ?? 0]);
}
