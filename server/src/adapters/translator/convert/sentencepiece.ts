import protobuf from 'protobufjs';
import type { Family, VocabularyFile } from '../manifest';

// The part of SentencePiece's model format that cutting text depends on.
const modelType = protobuf
  .parse(
    `syntax = "proto2";
    message Model { repeated Piece pieces = 1; optional Trainer trainer = 2; optional Normalizer normalizer = 3; }
    message Piece { optional string text = 1; optional float score = 2; optional int32 kind = 3 [default = 1]; }
    message Trainer { optional int32 algorithm = 3 [default = 1]; }
    message Normalizer { optional bytes rules = 2; }`,
  )
  .root.lookupType('Model');

interface Piece {
  text: string;
  score: number;
  kind: number;
}

interface Model {
  pieces: Piece[];
  trainer: { algorithm: number };
  normalizer: { rules: Uint8Array };
}

const UNKNOWN = '<unk>';
const NORMAL_PIECE = 1;
const USER_PIECE = 4;
const BPE = 2;

/** M2M-100's language tokens are in none of its files. They follow its vocabulary, in this order. */
const m2mLanguages =
  `af am ar ast az ba be bg bn br bs ca ceb cs cy da de el en es et fa ff fi fr fy ga gd gl gu ha he
  hi hr ht hu hy id ig ilo is it ja jv ka kk km kn ko lb lg ln lo lt lv mg mk ml mn mr ms my ne nl no ns oc or pa pl ps
  pt ro ru sd si sk sl so sq sr ss su sv sw ta th tl tn tr uk ur uz vi wo xh yi yo zh zu`.split(/\s+/);

const readModel = (file: Buffer): Model => modelType.decode(file) as unknown as Model;

const unigramModel = (pieces: Piece[]): object => ({
  type: 'Unigram',
  unk_id: pieces.length,
  vocab: [...pieces.map(({ text, score }) => [text, score]), [UNKNOWN, 0]],
});

/** SentencePiece lists no merges: it joins the two neighbours that make the piece with the best score. */
function bpeModel(pieces: Piece[]): object {
  const texts = pieces.toSorted((a, b) => b.score - a.score).map((piece) => piece.text);
  const known = new Set(texts);
  const merges = texts.flatMap((text) =>
    Array.from({ length: text.length - 1 }, (_, at) => [text.slice(0, at + 1), text.slice(at + 1)]).filter(
      (pair) => pair.every((half) => known.has(half)),
    ),
  );
  const vocab = Object.fromEntries([...texts, UNKNOWN].map((text, id) => [text, id]));
  return { type: 'BPE', unk_token: UNKNOWN, fuse_unk: true, vocab, merges };
}

function piecesById(json: string): string[] {
  const pieces: string[] = [];
  for (const [piece, id] of Object.entries<number>(JSON.parse(json))) pieces[id] = piece;
  return Array.from(pieces, (piece) => piece ?? UNKNOWN);
}

export function buildVocabulary(family: Family, sentencePiece: Buffer, ids?: string): VocabularyFile {
  const { pieces, trainer, normalizer } = readModel(sentencePiece);
  // Without the control pieces, a cue that spells out `</s>` is text like any other.
  const ordinary = pieces.filter(({ kind }) => kind === NORMAL_PIECE || kind === USER_PIECE);
  const rules = Buffer.from(normalizer.rules).toString('base64');
  return {
    tokenizer: {
      added_tokens: [],
      normalizer: rules ? { type: 'Precompiled', precompiled_charsmap: rules } : null,
      pre_tokenizer: {
        type: 'Sequence',
        pretokenizers: [
          { type: 'WhitespaceSplit' },
          { type: 'Metaspace', replacement: '▁', prepend_scheme: 'always' },
        ],
      },
      model: trainer.algorithm === BPE ? bpeModel(ordinary) : unigramModel(ordinary),
      post_processor: null,
      decoder: null,
    },
    pieces: [
      ...(ids ? piecesById(ids) : pieces.map((piece) => piece.text)),
      ...(family === 'm2m_100' ? m2mLanguages.map((code) => `__${code}__`) : []),
    ],
  };
}

/**
 * The tokens that a Marian model may write. Its table joins the pieces of both sides, and it was never taught to write
 * those that only source text is cut into, some two in five. Nor did it have a padding token when it was trained.
 */
export function writableIds(pieces: string[], sourceModel: Buffer, targetModel: Buffer): number[] {
  const textsOf = (file: Buffer): Set<string> => new Set(readModel(file).pieces.map((piece) => piece.text));
  const [source, target] = [textsOf(sourceModel), textsOf(targetModel)];
  return pieces.flatMap((piece, id) =>
    piece === '<pad>' || (source.has(piece) && !target.has(piece)) ? [] : id,
  );
}
