import type { Tensor } from './checkpoint';
import type { Layers } from './layers';
import { balance } from './quantize';

/** ONNX Runtime finds a maximum many times faster than its place, so the best block of scores is found first. */
const BLOCK = 256;

export interface OutputLayer {
  embeddings: Tensor;
  bias?: Float32Array;
  /** The tokens that the model may write. No others are scored. */
  ids: number[];
}

/** Each row's likeliest token, from the decoder's last state. */
export function chooseTokens(layers: Layers, x: string, { embeddings, bias, ids }: OutputLayer): string {
  const { graph, model, outputNorm } = layers;
  const { width } = model;
  // The last token is repeated to fill the last block.
  const scored = Int32Array.from(
    { length: Math.ceil(ids.length / BLOCK) * BLOCK },
    (_, at) => ids[at] ?? ids.at(-1)!,
  );
  const matrix = { shape: [scored.length, width], values: new Float32Array(scored.length * width) };
  scored.forEach((id, row) =>
    matrix.values.set(embeddings.values.subarray(id * width, (id + 1) * width), row * width),
  );
  const biases = Float32Array.from(scored, (id) => bias?.[id] ?? 0);
  const factors = balance(matrix, biases, outputNorm.gains, outputNorm.offsets);

  const centred = graph.node('Sub', [x, graph.constant(outputNorm.offsets)]);
  const scores = layers.multiply(graph.node('Mul', [centred, graph.constant(factors)]), matrix, biases);
  const blocks = layers.reshape(scores, 0, -1, BLOCK);
  const peaks = graph.node('ReduceMax', [blocks, graph.integers(-1)], { keepdims: 0 });
  const block = graph.node('ArgMax', [peaks], { axis: -1 });
  const place = graph.node('ArgMax', [graph.node('GatherND', [blocks, block], { batch_dims: 1 })], {
    axis: -1,
  });
  const best = graph.node('Concat', [block, place], { axis: -1 });
  return graph.node('GatherND', [graph.constant(scored, [scored.length / BLOCK, BLOCK]), best]);
}
