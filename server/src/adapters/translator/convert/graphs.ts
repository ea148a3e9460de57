import type { Layers } from './layers';
import { chooseTokens, type OutputLayer } from './output';

/** Makes keys and values an output, turned so that each head's tokens lie together as they do in a cache. */
function outputForCache(layers: Layers, tokens: string, name: string): void {
  const { graph, model } = layers;
  const heads = layers.reshape(tokens, 0, -1, model.headSize);
  graph.node('Transpose', [heads], { perm: [1, 0, 2] }, [graph.output(name)]);
}

/**
 * Encodes several sentences, their tokens end to end so that no product is spent on padding. Attention alone works on
 * padded rows: `padded` names the token at each place of each row, and `unpadded` leads back. The output, `memory`, is
 * each token's key and value for every decoder layer.
 */
export function buildEncoder(layers: Layers): void {
  const { graph, model } = layers;
  const padded = graph.input('padded', 'Int32Array');
  const unpadded = graph.input('unpadded', 'Int32Array');
  const lengths = graph.input('lengths', 'Int32Array');
  const bias = graph.input('bias');
  let x = graph.input('embedded');

  for (let index = 0; index < model.encoderLayers; index++) {
    const { self, feedForward } = model.layer('encoder', index);
    x = layers.residual(x, self.norm, (input) => {
      const parts = layers.split(layers.linear(input, self.query, self.key, self.value));
      const rows = graph.node(
        'com.microsoft.MultiHeadAttention',
        [...parts.map((part) => graph.node('Gather', [part, padded])), '', lengths, bias],
        { num_heads: model.heads, scale: { float: model.scoreScale }, mask_filter_value: { float: -1e30 } },
      );
      const tokens = layers.reshape(rows, -1, model.heads * model.headSize);
      return layers.linear(graph.node('Gather', [tokens, unpadded]), self.out);
    });
    x = layers.feedForward(x, feedForward);
  }

  const projections = Array.from({ length: model.decoderLayers }, (_, index) => {
    const { key, value } = model.layer('decoder', index).cross;
    return [key, value];
  });
  const memory = layers.linear(layers.finish(x, 'encoder'), ...projections.flat());
  outputForCache(layers, memory, 'memory');
}

/**
 * Returns a function that attends to one layer of the `source` or `target` cache. It reads the caller's arrays in
 * place, and each row only as far as that row is filled.
 */
function cacheReader({ graph, model }: Layers, cache: 'source' | 'target') {
  const nothingNew = graph.input(`${cache}.none`);
  const lastPlaces = graph.input(`${cache}.last`, 'Int32Array');
  const longest = graph.input(`${cache}.longest`, 'Int32Array');
  return (query: string, layer: number, bias?: string): { result: string; shares: string } => {
    const [result, shares] = [graph.fresh(), graph.fresh()];
    const held = [2 * layer, 2 * layer + 1].map((plane) => graph.input(`${cache}.${plane}`));
    graph.node(
      'com.microsoft.GroupQueryAttention',
      [query, nothingNew, nothingNew, ...held, lastPlaces, longest, ...(bias ? ['', '', '', bias] : [])],
      {
        num_heads: model.heads,
        kv_num_heads: model.heads,
        scale: { float: model.scoreScale },
        // Asking for the shares also keeps ONNX Runtime off its tiled kernel, which is slower on rows this short.
        qk_output: 2,
      },
      [result, '', '', shares],
    );
    return { result, shares };
  };
}

/**
 * One decoding step for rows that may each be at a different position. It gives each row's likeliest `next` token, and
 * the keys and values to be `added` to the target cache.
 *
 * ONNX Runtime's Node binding copies every output, so a cache that the graph extended would be copied whole at each
 * step. The graph only reads it. Place 0 of each row holds zeros and stands for the current token: its score goes in
 * through the bias, and its value is added afterwards with the share of attention that place 0 was given.
 */
export function buildDecoder(layers: Layers, output: OutputLayer): void {
  const { graph, model } = layers;
  const readSource = cacheReader(layers, 'source');
  const readTarget = cacheReader(layers, 'target');
  const distanceBias = graph.input('bias');
  // One at place 0, and zero elsewhere.
  const ownPlace = graph.input('ownPlace');
  const byHead = (x: string): string => layers.reshape(x, 0, model.heads, 1, model.headSize);
  const added: string[] = [];
  let x = graph.input('embedded');

  for (let index = 0; index < model.decoderLayers; index++) {
    const { self, cross, feedForward } = model.layer('decoder', index);
    x = layers.residual(x, self.norm, (input) => {
      const [query, key, value] = layers.split(layers.linear(input, self.query, self.key, self.value));
      added.push(key, value);
      const score = graph.node('ReduceSum', [byHead(graph.node('Mul', [query, key])), graph.integers(-1)]);
      const scaled = graph.node('Mul', [score, graph.constant(Float32Array.of(model.scoreScale))]);
      const bias = graph.node('Add', [graph.node('Mul', [scaled, ownPlace]), distanceBias]);
      const { result, shares } = readTarget(query, index, bias);
      const ownShare = graph.node('Gather', [shares, graph.integers(0)], { axis: -1 });
      const own = layers.reshape(graph.node('Mul', [byHead(value), ownShare]), 0, 1, -1);
      return layers.linear(graph.node('Add', [result, own]), self.out);
    });
    x = layers.residual(x, cross.norm, (input) =>
      layers.linear(readSource(layers.linear(input, cross.query), index).result, cross.out),
    );
    x = layers.feedForward(x, feedForward);
  }

  const next = chooseTokens(layers, layers.finish(x, 'decoder'), output);
  graph.node('Identity', [next], {}, [graph.output('next', 'Int32Array')]);
  outputForCache(layers, graph.node('Concat', added, { axis: -1 }), 'added');
}
