import { z } from 'zod';
import type { DistanceBias, Family, Shape } from '../manifest';
import type { Checkpoint } from './checkpoint';

export type Side = 'encoder' | 'decoder';

/** The names of one attention block's weights. */
export interface AttentionNames {
  norm: string;
  query: string;
  key: string;
  value: string;
  out: string;
}

export interface LayerNames {
  self: AttentionNames;
  cross: AttentionNames;
  feedForward: { norm: string; up: string; down: string };
}

/** How one family of transformers differs from the others. */
export interface Architecture extends Shape {
  encoderLayers: number;
  activation: 'relu' | 'swish' | 'silu' | 'gelu';
  /** Whether a block normalises its input, and each side its output, or a block normalises its output. */
  normFirst: boolean;
  norm: { op: 'LayerNormalization' | 'SimplifiedLayerNormalization'; epsilon: number };
  scoreScale: number;
  embeddingScale: number;
  layer(side: Side, index: number): LayerNames;
  lastNorm(side: Side): string;
  distanceBias?(weights: Checkpoint, side: Side): DistanceBias;
}

export interface VocabularyFiles {
  /** The SentencePiece model for source text. */
  pieces: string;
  /** The one for translations, where it is another. */
  targetPieces?: string;
  /** The table from pieces to ids, where that is a file of its own. */
  ids?: string;
}

export const vocabularyFiles: Record<Family, VocabularyFiles> = {
  marian: { pieces: 'source.spm', targetPieces: 'target.spm', ids: 'vocab.json' },
  m2m_100: { pieces: 'sentencepiece.bpe.model', ids: 'vocab.json' },
  t5: { pieces: 'spiece.model' },
};

const common = z.object({
  d_model: z.int(),
  decoder_start_token_id: z.int(),
  eos_token_id: z.int(),
  tie_word_embeddings: z.literal(true).optional(),
});

const bartLike = common.extend({
  model_type: z.enum(['marian', 'm2m_100']),
  encoder_layers: z.int(),
  decoder_layers: z.int(),
  decoder_attention_heads: z.int(),
  activation_function: z.enum(['relu', 'swish', 'silu', 'gelu']),
  scale_embedding: z.boolean().optional(),
  share_encoder_decoder_embeddings: z.literal(true).optional(),
});

const t5 = common.extend({
  model_type: z.literal('t5'),
  num_layers: z.int(),
  num_decoder_layers: z.int().nullish(),
  num_heads: z.int(),
  d_kv: z.int(),
  layer_norm_epsilon: z.number().default(1e-6),
  relative_attention_max_distance: z.int().default(128),
  feed_forward_proj: z.literal('relu').optional(),
});

const commonOf = (config: z.output<typeof common>) => ({
  width: config.d_model,
  startId: config.decoder_start_token_id,
  endId: config.eos_token_id,
});

function bartLikeArchitecture(config: z.output<typeof bartLike>): Architecture {
  const isM2m = config.model_type === 'm2m_100';
  const headSize = config.d_model / config.decoder_attention_heads;
  const attention = (block: string): AttentionNames => ({
    norm: `${block}_layer_norm`,
    query: `${block}.q_proj`,
    key: `${block}.k_proj`,
    value: `${block}.v_proj`,
    out: `${block}.out_proj`,
  });
  return {
    ...commonOf(config),
    family: config.model_type,
    heads: config.decoder_attention_heads,
    headSize,
    encoderLayers: config.encoder_layers,
    decoderLayers: config.decoder_layers,
    activation: config.activation_function,
    normFirst: isM2m,
    norm: { op: 'LayerNormalization', epsilon: 1e-5 },
    scoreScale: headSize ** -0.5,
    embeddingScale: (config.scale_embedding ?? isM2m) ? Math.sqrt(config.d_model) : 1,
    lastNorm: (side) => `${side}.layer_norm`,
    layer(side, index) {
      const layer = `${side}.layers.${index}`;
      return {
        self: attention(`${layer}.self_attn`),
        cross: attention(`${layer}.encoder_attn`),
        feedForward: { norm: `${layer}.final_layer_norm`, up: `${layer}.fc1`, down: `${layer}.fc2` },
      };
    },
  };
}

/** T5 gives each short distance a bucket, and shares the other half of them out on a logarithmic scale. */
function bucketOf(distance: number, buckets: number, reach: number): number {
  const exact = buckets / 2;
  if (distance < exact) return distance;
  const share = Math.fround(Math.log(distance / exact) / Math.log(reach / exact));
  return Math.min(buckets - 1, exact + Math.floor(share * exact));
}

function t5Architecture(config: z.output<typeof t5>): Architecture {
  const attention = (block: string, kind: string): AttentionNames => ({
    norm: `${block}.layer_norm`,
    query: `${block}.${kind}.q`,
    key: `${block}.${kind}.k`,
    value: `${block}.${kind}.v`,
    out: `${block}.${kind}.o`,
  });
  return {
    ...commonOf(config),
    family: 't5',
    heads: config.num_heads,
    headSize: config.d_kv,
    encoderLayers: config.num_layers,
    decoderLayers: config.num_decoder_layers ?? config.num_layers,
    activation: 'relu',
    normFirst: true,
    norm: { op: 'SimplifiedLayerNormalization', epsilon: config.layer_norm_epsilon },
    scoreScale: 1,
    embeddingScale: 1,
    lastNorm: (side) => `${side}.final_layer_norm`,
    layer(side, index) {
      const blocks = `${side}.block.${index}.layer`;
      const last = `${blocks}.${side === 'encoder' ? 1 : 2}`;
      return {
        self: attention(`${blocks}.0`, 'SelfAttention'),
        cross: attention(`${blocks}.1`, 'EncDecAttention'),
        feedForward: {
          norm: `${last}.layer_norm`,
          up: `${last}.DenseReluDense.wi`,
          down: `${last}.DenseReluDense.wo`,
        },
      };
    },
    distanceBias(weights, side) {
      const { shape, values } = weights.get(
        `${side}.block.0.layer.0.SelfAttention.relative_attention_bias.weight`,
      );
      const [buckets, heads] = shape as [number, number];
      const reach = config.relative_attention_max_distance;
      const bucket = (ahead: number): number =>
        side === 'decoder'
          ? bucketOf(Math.max(0, -ahead), buckets, reach)
          : bucketOf(Math.abs(ahead), buckets / 2, reach) + (ahead > 0 ? buckets / 2 : 0);
      const byHead = Array.from({ length: heads }, (_, head) =>
        Array.from({ length: 2 * reach + 1 }, (_, at) => values[bucket(at - reach) * heads + head]!),
      );
      return { reach, byHead };
    },
  };
}

/** Reads a repository's `config.json`. */
export function architectureOf(json: string): Architecture {
  const { data, error } = z.discriminatedUnion('model_type', [bartLike, t5]).safeParse(JSON.parse(json));
  if (error) throw new Error(`This kind of model is not supported.\n${z.prettifyError(error)}`);
  return data.model_type === 't5' ? t5Architecture(data) : bartLikeArchitecture(data);
}
