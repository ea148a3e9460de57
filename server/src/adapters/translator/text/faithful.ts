import type { Output } from '../engine/messages';
import { keepsNumbers, mask, type Span, spansOf, unmask } from './protect';
import { joinText, middleOf } from './sentences';

export type RunModel = (text: string) => Promise<Output>;

/** Text shorter than this is not cut again when the model loops on it. */
const SHORTEST_TO_HALVE = 24;

const hasWords = (text: string): boolean => /\p{L}/u.test(text);

/** Plain text. Where the model loops or says nothing, it gets the two halves instead, and at last the text stands. */
async function translatePlain(text: string, run: RunModel): Promise<string> {
  if (!hasWords(text)) return text;
  const output = await run(text);
  const spoke = /[\p{L}\p{N}]/u.test(output.text);
  if (spoke && !output.cutShort) return output.text;
  const middle = text.length < SHORTEST_TO_HALVE ? undefined : middleOf(text);
  if (middle === undefined) return spoke && output.text.length <= 4 * text.length ? output.text : text;
  const halves = [text.slice(0, middle), text.slice(middle)].map((half) => translatePlain(half.trim(), run));
  return (await Promise.all(halves)).reduce(joinText);
}

/** Translates what lies between the kept spans, each stretch by itself. It reads less well, but can lose nothing. */
async function translateAround(spans: Span[], run: RunModel): Promise<string> {
  const texts = spans.map(async ({ text, kept }) => {
    if (kept) return text;
    const [, lead = '', words = '', space = ''] = /^([^\p{L}\p{N}]*)(.*?)(\s*)$/su.exec(text)!;
    const translation = await translatePlain(words, run);
    // Models end whatever they are given with a full stop.
    return lead + (/[.。]$/.test(words) ? translation : translation.replace(/(?<=\p{L})[.。]$/u, '')) + space;
  });
  return (await Promise.all(texts)).join('');
}

async function translateKeeping(text: string, run: RunModel, unknown?: string): Promise<string> {
  const attempts = [spansOf(text, { unknown }), spansOf(text, { unknown, numbers: true })];
  const tried = new Set<string>();
  for (const spans of attempts) {
    const open = spans.map((span) => (span.kept ? ' ' : span.text)).join('');
    if (!hasWords(open)) return text;
    const masked = mask(spans);
    if (tried.has(masked)) continue;
    tried.add(masked);
    const translation = unmask(await translatePlain(masked, run), spans);
    if (translation && keepsNumbers(open, translation)) return translation;
  }
  return translateAround(attempts[1]!, run);
}

/**
 * Translates one sentence so that its URLs, code, formulas and numbers survive, as does whatever the model cannot spell,
 * such as a currency sign or a word in another script. Something always comes back.
 */
export async function translateFaithfully(text: string, run: RunModel): Promise<string> {
  let unknown = '';
  const translation = await translateKeeping(text, async (part) => {
    const output = await run(part);
    unknown += output.unknown ?? '';
    return output;
  });
  return unknown ? translateKeeping(text.normalize(), run, unknown) : translation;
}
