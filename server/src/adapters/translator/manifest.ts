export type Family = 'marian' | 'm2m_100' | 't5';
export type Precision = 'int8' | 'fp32';

/** Part of a prepared model's folder name. Raise it when the files change, so that old ones are not read. */
export const FORMAT = 3;

/** The files of a prepared model. */
export const files = {
  manifest: 'model.json',
  encoder: 'encoder.onnx',
  decoder: 'decoder.onnx',
  embeddings: 'embeddings.bin',
  vocabulary: 'vocabulary.json',
};

/** What the decoding loop has to know of a model. */
export interface Shape {
  family: Family;
  width: number;
  heads: number;
  headSize: number;
  decoderLayers: number;
  startId: number;
  endId: number;
}

/** Added to attention scores, for each head and each distance from `-reach` to `reach`. */
export interface DistanceBias {
  reach: number;
  byHead: number[][];
}

export interface Manifest extends Shape {
  model: string;
  commit: string;
  precision: Precision;
  /** T5 tells positions by these. The others add sine waves to their embeddings. */
  encoderBias?: DistanceBias;
  decoderBias?: DistanceBias;
}

export interface VocabularyFile {
  /** Cuts source text into pieces, in the format of `@huggingface/tokenizers`. */
  tokenizer: object;
  /** The model's pieces by id. */
  pieces: string[];
}
