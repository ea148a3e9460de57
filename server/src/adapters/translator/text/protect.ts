import { UNSPACED } from './sentences';

/** A stretch of a sentence. A `kept` one must come through translation as it is. */
export interface Span {
  text: string;
  kept: boolean;
}

const CODE = /`[^`]+`|\$(?=[^$]*[\\^_=])[^$\s][^$]*\$(?!\d)/;
const TOKEN = `${CODE.source}|[^\\s${UNSPACED}]+`;
const SIGN = /^([=+*^<>|&!\p{Sm}]*[=+*^<>|\p{Sm}][=+*^<>|&!\p{Sm}]*|->)$/u;
const WEAK_SIGN = /^[-/·]$/;
const OPERAND =
  /^\p{L}$|\d|^\p{Lu}\p{Ll}?\p{Lu}|^(?!a[mnst]|b[ey]|[dgnst]o|i[fnst]|o[fnr]|[hmw]e|u[ps])[a-z]{2}$/u;
const PLACEHOLDER = /[XХΧ] ?(\p{Nd}+)/giu;
const NUMBER = /\p{Nd}+(?:[.,:٫٬'’]\p{Nd}+|[ \u00a0\u202f]\p{Nd}{3}(?!\p{Nd}))*/gu;
const GROUPING = /\P{Nd}(?=(?:\p{Nd}{2},)*\p{Nd}{3}(?!\p{Nd}))/gu;
const AFTERNOON_HOUR = /(?<![\d:.])\d\d?(?=(?:[:.]\d\d)? ?p\.?m\b)/gi;

const TECHNICAL = [
  /^`|^\$.*\$$/, // marked as code or TeX
  /:\/\/|^www\.|\w@\w|^\.{0,2}\/\w/, // addresses and paths
  /\w\w\.[a-z]{2}|\w\.[a-z]{3}/, // file and host names
  /\w_|_\w|^--?[a-z]|\p{Ll}{2}\p{Lu}\p{Ll}|\w[([](?!s\))|::/u, // identifiers, options and calls
  /[\\^{}*#\p{Sm}\p{Extended_Pictographic}♪♫²³¹\u2070-\u209f]/u, // formulas and symbols, which vocabularies lack
  /^(?:[A-Z][a-z]?\d*)*[A-Z][a-z]?\d+(?:[A-Z][a-z]?\d*)*$/, // chemical formulas
  /[XxХхΧχ]\d/, // whatever could be taken for a placeholder
];

interface Token {
  start: number;
  end: number;
  text: string;
}

/** A token without the sentence's own punctuation around it. Brackets that it opens itself stay closed. */
function trimmed({ index, 0: whole }: RegExpExecArray): Token {
  let text = whole.replace(/^["'“‘«¿¡]+/, '');
  if (/^\([^)]*$|^\(.*\)[.,;:!?]*$/.test(text)) text = text.slice(1);
  const start = index + whole.length - text.length;
  const unbalanced = (): boolean => text.endsWith(')') && text.split(')').length > text.split('(').length;
  while (/[.,;:!?…"'”’»]$/.test(text) || unbalanced()) text = text.slice(0, -1);
  return { start, end: start + text.length, text };
}

/** Which tokens are URLs, code or formulas. A sign takes the operands beside it along. */
function technicalTokens(tokens: Token[], isGreek: boolean): boolean[] {
  const kept = tokens.map(
    ({ text }) => TECHNICAL.some((pattern) => pattern.test(text)) || (!isGreek && /\p{sc=Greek}/u.test(text)),
  );
  const isOperand = (at: number): boolean => kept[at] || OPERAND.test(tokens[at]?.text ?? '');
  tokens.forEach(({ text }, at) => {
    const joinsOperands = WEAK_SIGN.test(text) && isOperand(at - 1) && isOperand(at + 1);
    if (!SIGN.test(text) && !joinsOperands) return;
    for (const near of [at - 1, at, at + 1]) if (near === at || isOperand(near)) kept[near] = true;
  });
  return kept;
}

/**
 * Cuts a sentence into what the model may translate and what it may not. Words with an `unknown` character are kept
 * too, and with `numbers`, so are those.
 */
export function spansOf(text: string, { numbers = false, unknown = '' } = {}): Span[] {
  const escaped = [...unknown].map((character) => `\\u{${character.codePointAt(0)!.toString(16)}}`).join('');
  const alsoKept = new RegExp(`[${escaped}${numbers ? '\\p{Nd}' : ''}]`, 'u');
  const tokens = [...text.matchAll(new RegExp(`${TOKEN}|[${escaped}]+`, 'gu'))].map(trimmed);
  const kept = technicalTokens(tokens, /\p{sc=Greek}{4}/u.test(text));
  const spans: Span[] = [];
  let done = 0;
  tokens.forEach((token, at) => {
    if (!kept[at] && !alsoKept.test(token.text)) return;
    const between = text.slice(done, token.start);
    const last = spans.at(-1);
    if (last && !/[\p{L}\p{N}]/u.test(between)) last.text += between + token.text;
    else spans.push({ text: between, kept: false }, { text: token.text, kept: true });
    done = token.end;
  });
  return [...spans, { text: text.slice(done), kept: false }].filter((span) => span.text);
}

/** The sentence with X1, X2 and so on for what is kept. Models take those for names, and copy them. */
export function mask(spans: Span[]): string {
  let count = 0;
  return spans.map((span) => (span.kept ? `X${++count}` : span.text)).join('');
}

/** Digits of any script as 0 to 9. Each script's digits are ten code points in a row, from one that ends in 0 or 6. */
const plainDigits = (text: string): string =>
  [...text.replace(/\P{Nd}/gu, '')]
    .map((digit) => digit.codePointAt(0)!)
    .map((code) => (code >= 0x966 && code <= 0xdef ? code - 6 : code) % 16)
    .join('');

/** Puts what was kept back. Undefined unless the model copied each placeholder exactly once. */
export function unmask(translation: string, spans: Span[]): string | undefined {
  const kept = spans.filter((span) => span.kept);
  const seen: number[] = [];
  const restored = translation.replace(PLACEHOLDER, (found, digits: string, at: number) => {
    const number = Number(plainDigits(digits));
    const endsWord = /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]/u.test(translation.charAt(at - 1));
    if (endsWord || !kept[number - 1]) return found;
    seen.push(number);
    return kept[number - 1]!.text;
  });
  return seen.length === kept.length && new Set(seen).size === kept.length ? restored : undefined;
}

const piecesOf = (number: string): string[] => number.split(/\P{Nd}/u);

/** Whether each number is still there, in whichever digits, separators and clock the language uses. */
export function keepsNumbers(source: string, translation: string): boolean {
  // These count in ten thousands: three million is 300万.
  const rescaled = /[万萬亿億만억]/.test(source + translation);
  const digitsOf = (number: string): string =>
    rescaled
      ? plainDigits(number).replace(/^0+|0+$/g, '')
      : piecesOf(number.replace(GROUPING, '')).map(plainDigits).join('.').replace(/^0+/, '');
  const numbersIn = (text: string): string[] => text.match(NUMBER) ?? [];
  const found = new Set(
    numbersIn(translation).flatMap((number) => [number, ...piecesOf(number)].map(digitsOf)),
  );
  const has = (number: string): boolean => found.has(digitsOf(number));
  const hasAll = (text: string): boolean =>
    numbersIn(text).every((number) => has(number) || piecesOf(number).every(has));
  return hasAll(source) || hasAll(source.replace(AFTERNOON_HOUR, (hour) => String((Number(hour) % 12) + 12)));
}
