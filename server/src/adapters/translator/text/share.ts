import { joinText, type Part, type Sentence, UNSPACED } from './sentences';

const segmenter = new Intl.Segmenter('und', { granularity: 'word' });
const unspaced = new RegExp(`[${UNSPACED}]`, 'u');
const CLOSES = /^[\p{Pe}\p{Pf},.;:!?…%，、。；：！？]+\s*$/u;
const OPENS = /^[\p{Ps}«¿¡]+\s*$/u;
const PAUSE = /[,;:.!?…–—،，、；：。！？]['"”’»)」』]*\s*$/;

/** How many characters from its share of the length a cut may move to fall at punctuation. */
const REACH_FOR_PAUSE = 8;
/** The same, where the source cue ends at punctuation too. */
const REACH_FOR_MATCHING_PAUSE = 24;

/** The pieces between which a cue may end, each with the space after it. Punctuation stays with its word. */
function wordsOf(text: string): string[] {
  const words: string[] = [];
  for (const chunk of text.match(/[^ ]+ */g) ?? []) {
    const pieces = unspaced.test(chunk)
      ? Array.from(segmenter.segment(chunk), (each) => each.segment)
      : [chunk];
    for (const [at, piece] of pieces.entries()) {
      const last = words.at(-1) ?? '';
      const inWord = at > 0 && (piece === ' ' || !unspaced.test(last.slice(-1) + piece.charAt(0)));
      if (last && (inWord || CLOSES.test(piece) || OPENS.test(last))) words[words.length - 1] += piece;
      else words.push(piece);
    }
  }
  return words;
}

/**
 * Shares a translation out over the parts of its sentence, by their lengths and punctuation. Each gets at least one
 * word; if there are too few, a word stays on show through several cues.
 */
export function share(sentence: Sentence, translation: string): string[] {
  if (sentence.length === 1) return [translation];
  const words = wordsOf(translation);
  if (words.length < sentence.length) {
    return sentence.map((_, at) => words[Math.floor((at * words.length) / sentence.length)]?.trim() ?? '');
  }
  let length = 0;
  const ends = words.map((word) => (length += word.length));
  let sourceLeft = sentence.reduce((sum, part) => sum + part.text.length + 1, 0);
  let from = 0;
  return sentence.map((part, at) => {
    const partsLeft = sentence.length - at - 1;
    const start = ends[from - 1] ?? 0;
    const ideal = start + ((length - start) * (part.text.length + 1)) / sourceLeft;
    const reach = PAUSE.test(part.text) ? REACH_FOR_MATCHING_PAUSE : REACH_FOR_PAUSE;
    const cost = (last: number): number =>
      Math.abs(ends[last]! - ideal) - (PAUSE.test(words[last]!) ? reach : 0);
    let best = partsLeft === 0 ? words.length - 1 : from;
    for (let last = best + 1; last < words.length - partsLeft; last++)
      if (cost(last) < cost(best)) best = last;
    sourceLeft -= part.text.length + 1;
    return words
      .slice(from, (from = best + 1))
      .join('')
      .trim();
  });
}

/** A cue's text from its parts, in order, with the labels and brackets that were kept from the model. */
export const cueText = (parts: Part[]): string =>
  parts.reduce((text, part) => {
    const whole = (part.before + part.text + part.after).trim();
    return text && part.ownLine ? `${text}\n${whole}` : joinText(text, whole);
  }, '');
