import { Tokenizer } from '@huggingface/tokenizers';
import { LRUCache } from 'lru-cache';
import type { Manifest, VocabularyFile } from '../manifest';
import type { Prompt } from './messages';

const CONTROL_PIECE = /^(<(unk|pad|\/?s)>|>>\w+<<|__\w+__)$/;

/** What stands in for punctuation that a vocabulary lacks. */
function plainMark(mark: string): string {
  if (/\p{Pd}/u.test(mark)) return '-';
  if (/[‘’‚‛]/u.test(mark)) return "'";
  if (/\p{Quotation_Mark}/u.test(mark)) return '"';
  return /\p{Cf}/u.test(mark) ? '' : ' ';
}

/** Text to token ids and back. */
export class Vocabulary {
  private readonly tokenizer: Tokenizer;
  private readonly pieces: string[];
  private readonly ids: Map<string, number>;
  /** A sentence is looked over and then encoded, and a prefix comes before every one. */
  private readonly recent = new LRUCache<string, string[]>({
    max: 4,
    memoMethod: (text) => this.tokenizer.tokenize(text),
  });

  constructor(
    private readonly manifest: Manifest,
    { tokenizer, pieces }: VocabularyFile,
  ) {
    this.tokenizer = new Tokenizer(tokenizer, {});
    this.pieces = pieces;
    this.ids = new Map(pieces.map((piece, id) => [piece, id]));
  }

  private idOf(token: string | undefined): number {
    const id = this.ids.get(token ?? '');
    if (id === undefined) throw new Error(`${this.manifest.model} has no language token ${token}.`);
    return id;
  }

  private knows(text: string): boolean {
    return this.recent.memo(text).every((piece) => piece !== '<unk>' && this.ids.has(piece));
  }

  /** The text with plain punctuation for any that the model lacks, and the other characters that it lacks, in NFC. */
  legible(given: string): { text: string; unknown?: string } {
    if (this.knows(given)) return { text: given };
    const unknown = new Set<string>();
    const text = given.normalize().replace(/\S/gu, (character) => {
      if (this.knows(character)) return character;
      if (/(?![%‰§&@])[\p{P}\p{Cf}]/u.test(character)) return plainMark(character);
      unknown.add(character);
      return character;
    });
    return { text, unknown: [...unknown].join('') };
  }

  /** What the encoder reads, and the tokens that the decoder is given before it chooses its own. */
  encode(text: string, { token, sourceToken, prefix = '' }: Prompt): { source: number[]; forced: number[] } {
    const { family, startId, endId } = this.manifest;
    const unknown = this.ids.get('<unk>')!;
    const cut = /\S$/.test(prefix)
      ? this.recent.memo(prefix + text)
      : [prefix, text].flatMap((part) => this.recent.memo(part));
    const body = cut.map((piece) => this.ids.get(piece) ?? unknown);
    return family === 'm2m_100'
      ? { source: [this.idOf(sourceToken), ...body, endId], forced: [startId, this.idOf(token)] }
      : { source: [...(token ? [this.idOf(token)] : []), ...body, endId], forced: [startId] };
  }

  decode(ids: number[]): string {
    const pieces = ids.map((id) => this.pieces[id] ?? '').filter((piece) => !CONTROL_PIECE.test(piece));
    return pieces.join('').replace(/▁+/g, ' ').trim();
  }
}
