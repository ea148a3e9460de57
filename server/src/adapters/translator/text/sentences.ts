import type { Cue } from '@vlm/contract/subtitles';

/** The share of a sentence that one cue holds. */
export interface Part {
  /** The cue's place in the list that was given. */
  cue: number;
  text: string;
  /** What comes before it and is not for the model: a dash, a speaker's name, an opening bracket. */
  before: string;
  /** A closing bracket. */
  after: string;
  /** It begins a speaker's turn or a sound's description, which takes a line of its own. */
  ownLine: boolean;
}

export type Sentence = Part[];

/** Scripts that put no spaces between words. */
export const UNSPACED =
  '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}ー\\u3001-\\u303f\\uff00-\\uff65';
const unspacedEdge = new RegExp(`[${UNSPACED}]$`, 'u');

const LONGEST_GAP_MS = 1000;
/** About 60 words, in any script. */
const LONGEST_BYTES = 400;

const TURN_MARK = /^(?:>>+\s*|[-–—](?:\s+|(?=\p{L})))/u;
const NAME = /^(\p{Lu}[\p{L}.'’-]{0,24}(?: [\p{Lu}\d][\p{L}\d.'’-]{0,24}){0,3}):(?:\s+|$)/u;
const SOUND = /^(\[)([^[\]]+)(\])$|^(\()([^()]+)(\))$|^([♪♫]+\s*)([^♪♫]+?)(\s*[♪♫]+)$/;
const STOP = /[.!?…؟।۔]['"”’»)\]]*(?=\s|$)|[。！？][」』”’）]*/g;
const ABBREVIATION =
  /(?:^|[\s(.])(?:\p{Lu}|(?<=\p{L}\.)\p{L}|Mrs?|Ms|Dr|Prof|St|Mt|Jr|Sr|Sra|Mme|Sen|Rep|Gov|Gen|Lt|Sgt|[Ff]ig|[Ee]q|Ch|Nr|vs|cf|al|approx|bzw|ca)\.$/u;
const CLAUSE_END = /[,;:–—،](?=\s)|[，、；：]/g;

/** Joins two stretches of text, with a space where their scripts use one. */
export const joinText = (a: string, b: string): string =>
  !a || !b || (unspacedEdge.test(a.slice(-2)) && unspacedEdge.test(b[0]!)) ? a + b : `${a} ${b}`;

export const textOf = (sentence: Sentence): string => sentence.map((part) => part.text).reduce(joinText, '');

/** "Maria: Hello" names a speaker, and "Remember: the test is on Monday" does not. */
function labelOf(line: string, speakers: Set<string>): string {
  const mark = TURN_MARK.exec(line)?.[0] ?? '';
  const [label, name] = NAME.exec(line.slice(mark.length)) ?? [];
  if (!label || !name) return mark;
  const next = line.charAt(mark.length + label.length);
  if (mark || /^\P{Ll}+$|\s/u.test(name) || /\p{Lu}/u.test(next)) speakers.add(name);
  return speakers.has(name) ? mark + label : mark;
}

/** A cue's lines, joined but for where a speaker's turn or a sound begins. */
function turnsOf({ text }: Cue, cue: number, speakers: Set<string>): Part[] {
  const turns: Part[] = [];
  for (const line of text.split('\n').map((each) => each.replace(/\s+/g, ' ').trim())) {
    const label = labelOf(line, speakers);
    const rest = line.slice(label.length);
    const [open = '', inside = rest, after = ''] = SOUND.exec(rest)?.slice(1).filter(Boolean) ?? [];
    const last = turns.at(-1);
    const ownLine = Boolean(label || open || last?.after);
    if (last && !ownLine) last.text = joinText(last.text, rest);
    else turns.push({ cue, text: inside, before: label + open, after, ownLine });
  }
  return turns;
}

function cut(part: Part, at: number): [Part, Part] {
  return [
    { ...part, text: part.text.slice(0, at).trim(), after: '' },
    { ...part, text: part.text.slice(at).trim(), before: '', ownLine: false },
  ];
}

function isFullStop(before: string, after: string, numbersOrdinals: boolean): boolean {
  const tail = before.slice(-12);
  if (/^\s*\p{Ll}/u.test(after) && /(?:\.\.|…|etc\.|['"”’»)\]])$/.test(tail)) return false;
  return !ABBREVIATION.test(tail) && !(numbersOrdinals && /(?:^|\s)\d\d?\.$/.test(tail));
}

/** Where text is best cut in two: at the end of a clause, or else between words, as near its middle as can be. */
export function middleOf(text: string, words = true): number | undefined {
  for (const pattern of words ? [CLAUSE_END, /\s/g, /\P{M}\p{M}*/gu] : [CLAUSE_END]) {
    const distance = (at: number): number => Math.abs(at / text.length - 0.5);
    const places = [...text.matchAll(pattern)].map((match) => match.index + match[0].length);
    const best = places.reduce((a, b) => (distance(b) < distance(a) ? b : a), 0);
    if (distance(best) < (pattern === CLAUSE_END ? 0.35 : 0.49)) return best;
  }
  return undefined;
}

/** Cuts a sentence that has grown too long: at a clause's end, or between cues, or between words. */
function halve(sentence: Sentence): [Sentence, Sentence] {
  const joined = sentence.map((part) => part.text).join(' ');
  let at = middleOf(joined, sentence.length === 1);
  if (at === undefined && sentence.length > 1) {
    return [sentence.slice(0, sentence.length >> 1), sentence.slice(sentence.length >> 1)];
  }
  at ??= joined.length >> 1;
  let place = 0;
  while (at > sentence[place]!.text.length) at -= sentence[place++]!.text.length + 1;
  const [left, right] = cut(sentence[place]!, at);
  const [earlier, later] = [sentence.slice(0, place), sentence.slice(place + 1)];
  return right.text
    ? [
        [...earlier, left],
        [right, ...later],
      ]
    : [[...earlier, sentence[place]!], later];
}

function* shortened(sentence: Sentence): Generator<Sentence> {
  if (sentence.length === 0) return;
  if (Buffer.byteLength(textOf(sentence)) <= LONGEST_BYTES) yield sentence;
  else for (const half of halve(sentence)) yield* shortened(half);
}

/**
 * Regroups cues into the sentences that they spell, never across a change of speaker or a pause. Every cue is in at
 * least one sentence, and no text is lost.
 */
export function* sentencesOf(cues: Cue[], lang: string): Generator<Sentence> {
  const numbersOrdinals = /^(de|cs|da|fi|hu|nb|no|pl|sk|tr)\b/.test(lang);
  const speakers = new Set<string>();
  let open: Sentence = [];
  function* close(): Generator<Sentence> {
    yield* shortened(open);
    open = [];
  }

  for (const [at, cue] of cues.entries()) {
    const next = cues[at + 1];
    for (const turn of turnsOf(cue, at, speakers)) {
      const alone = turn.after !== '' || !/[\p{L}\p{N}]/u.test(turn.text);
      if (turn.ownLine || alone) yield* close();
      let rest = turn;
      let stopped = false;
      for (const { index, 0: stop } of turn.text.matchAll(STOP)) {
        const end = index + stop.length;
        const after = turn.text.slice(end, end + 2) || (next?.text ?? '');
        if (!isFullStop(turn.text.slice(0, end), after, numbersOrdinals)) continue;
        stopped = end === turn.text.length;
        if (stopped) break;
        const [left, right] = cut(rest, end - (turn.text.length - rest.text.length));
        open.push(left);
        rest = right;
        yield* close();
      }
      open.push(rest);
      if (stopped || alone || open.length >= LONGEST_BYTES) yield* close();
    }
    if (!next || next.startMs - cue.endMs > LONGEST_GAP_MS) yield* close();
  }
}
