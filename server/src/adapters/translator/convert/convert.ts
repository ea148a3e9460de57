import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { files, type Manifest, type Precision } from '../manifest';
import { type Architecture, architectureOf, type VocabularyFiles } from './architecture';
import { type Checkpoint, openCheckpoint, type Tensor } from './checkpoint';
import { buildDecoder, buildEncoder } from './graphs';
import { Layers } from './layers';
import { Graph } from './onnx';
import { quantize } from './quantize';
import { buildVocabulary, writableIds } from './sentencepiece';

export interface Conversion extends Pick<Manifest, 'model' | 'commit' | 'precision'> {
  /** The paths of the published files. */
  from: { config: string; weights: string } & VocabularyFiles;
  /** An empty folder. */
  to: string;
}

/**
 * One table serves input and output, and a file may keep it under any of its names. Some OPUS-MT files also hold an
 * `lm_head.weight` that was never trained, so that name comes last.
 */
function embeddingsOf(weights: Checkpoint): Tensor {
  const names = ['shared.weight', 'encoder.embed_tokens.weight', 'decoder.embed_tokens.weight'];
  return weights.get(names.find(weights.has) ?? 'lm_head.weight');
}

/** Each row's scale as a float, then the rows. */
function embeddingsFile(embeddings: Tensor, model: Architecture, precision: Precision): Buffer {
  const { values, scales } =
    precision === 'int8'
      ? quantize(embeddings)
      : { values: embeddings.values, scales: new Float32Array(embeddings.shape[0]!).fill(1) };
  const parts = [scales.map((scale) => scale * model.embeddingScale), values];
  return Buffer.concat(parts.map((part) => new Uint8Array(part.buffer)));
}

/** Turns a model as its makers publish it into the files that the engine runs. */
export async function convert({ from, to, ...origin }: Conversion): Promise<void> {
  const { precision } = origin;
  const model = architectureOf(readFileSync(from.config, 'utf8'));
  const weights = await openCheckpoint(from.weights);
  const write = (name: string, data: string | Buffer): void =>
    writeFileSync(join(to, name), data, { flush: true });

  function writeGraph(name: string, build: (layers: Layers) => void): void {
    const graph = new Graph(join(to, name));
    build(new Layers(graph, model, weights, precision));
    graph.save();
  }

  const idsFile = from.ids && readFileSync(from.ids, 'utf8');
  const vocabulary = buildVocabulary(model.family, readFileSync(from.pieces), idsFile);
  write(files.vocabulary, JSON.stringify(vocabulary));

  const embeddings = embeddingsOf(weights);
  const bias = weights.has('final_logits_bias') ? weights.get('final_logits_bias').values : undefined;
  const ids = from.targetPieces
    ? writableIds(vocabulary.pieces, readFileSync(from.pieces), readFileSync(from.targetPieces))
    : [...Array(embeddings.shape[0]).keys()];
  write(files.embeddings, embeddingsFile(embeddings, model, precision));
  writeGraph(files.encoder, buildEncoder);
  writeGraph(files.decoder, (layers) => buildDecoder(layers, { embeddings, bias, ids }));

  const { family, width, heads, headSize, decoderLayers, startId, endId } = model;
  const manifest: Manifest = {
    ...origin,
    ...{ family, width, heads, headSize, decoderLayers, startId, endId },
    encoderBias: model.distanceBias?.(weights, 'encoder'),
    decoderBias: model.distanceBias?.(weights, 'decoder'),
  };
  write(files.manifest, JSON.stringify(manifest));
  weights.close();
}
