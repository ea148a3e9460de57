import type { Precision } from '../manifest';
import type { Architecture, LayerNames, Side } from './architecture';
import type { Checkpoint, Tensor } from './checkpoint';
import type { Graph } from './onnx';
import { balance, quantize, transpose } from './quantize';

function joined(parts: Float32Array[]): Float32Array {
  const all = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((offset, part) => (all.set(part, offset), offset + part.length), 0);
  return all;
}

/** The parts that the encoder and the decoder have in common. */
export class Layers {
  constructor(
    readonly graph: Graph,
    readonly model: Architecture,
    private readonly weights: Checkpoint,
    private readonly precision: Precision,
  ) {}

  /** `x` times a matrix that has one row for each output. */
  private multiply(x: string, matrix: Tensor, bias?: Float32Array): string {
    const { graph } = this;
    const [outputs, inputs] = matrix.shape as [number, number];
    if (this.precision === 'fp32') {
      const y = graph.node('MatMul', [
        x,
        graph.constant(transpose(matrix.values, outputs), [inputs, outputs]),
      ]);
      return bias ? graph.node('Add', [y, graph.constant(bias)]) : y;
    }
    const { values, scales } = quantize(matrix);
    return graph.node('com.microsoft.DynamicQuantizeMatMul', [
      x,
      graph.constant(transpose(values, outputs), [inputs, outputs]),
      graph.constant(scales),
      ...(bias ? ['', graph.constant(bias)] : []),
    ]);
  }

  private biasOf(names: string[]): Float32Array | undefined {
    if (!this.weights.has(`${names[0]}.bias`)) return undefined;
    return joined(names.map((name) => this.weights.get(`${name}.bias`).values));
  }

  /** The named linear layers as one product, their outputs side by side. */
  linear(x: string, ...names: string[]): string {
    const parts = names.map((name) => this.weights.get(`${name}.weight`));
    const values = joined(parts.map((part) => part.values));
    const inputs = parts[0]!.shape[1]!;
    return this.multiply(x, { shape: [values.length / inputs, inputs], values }, this.biasOf(names));
  }

  /**
   * A linear layer for inputs whose size differs widely from token to token. Inputs are rounded to 8 bits on one scale
   * for the whole batch, so each token is brought to the same size first.
   */
  private levelledLinear(x: string, name: string): string {
    const { graph } = this;
    const peak = graph.node('ReduceMax', [x, graph.integers(-1)]);
    const size = graph.node('Max', [peak, graph.constant(Float32Array.of(1))]);
    const levelled = this.multiply(graph.node('Div', [x, size]), this.weights.get(`${name}.weight`));
    const y = graph.node('Mul', [levelled, size]);
    const bias = this.biasOf([name]);
    return bias ? graph.node('Add', [y, graph.constant(bias)]) : y;
  }

  private norm(x: string, name: string): string {
    const { op, epsilon } = this.model.norm;
    const factors = [this.weights.get(`${name}.weight`).values, this.biasOf([name])];
    const inputs = factors.flatMap((values) => (values ? this.graph.constant(values) : []));
    return this.graph.node(op, [x, ...inputs], { axis: -1, epsilon: { float: epsilon } });
  }

  /** Adds what `block` makes of `x` to `x`. */
  residual(x: string, norm: string, block: (input: string) => string): string {
    if (this.model.normFirst) return this.graph.node('Add', [x, block(this.norm(x, norm))]);
    return this.norm(this.graph.node('Add', [x, block(x)]), norm);
  }

  private activate(x: string): string {
    const { activation } = this.model;
    if (activation === 'relu') return this.graph.node('Relu', [x]);
    if (activation === 'gelu') return this.graph.node('Gelu', [x]);
    return this.graph.node('com.microsoft.QuickGelu', [x], { alpha: { float: 1 } });
  }

  feedForward(x: string, { norm, up, down }: LayerNames['feedForward']): string {
    return this.residual(x, norm, (input) =>
      this.levelledLinear(this.activate(this.linear(input, up)), down),
    );
  }

  finish(x: string, side: Side): string {
    return this.model.normFirst ? this.norm(x, this.model.lastNorm(side)) : x;
  }

  /** Each token's score, from the decoder's last state. */
  scores(x: string, embeddings: Tensor, outputBias: Float32Array): string {
    const { graph, model } = this;
    const lastLayer = model.layer('decoder', model.decoderLayers - 1);
    const norm = model.normFirst ? model.lastNorm('decoder') : lastLayer.feedForward.norm;
    const gains = this.weights.get(`${norm}.weight`).values;
    const offsets = this.biasOf([norm]) ?? new Float32Array(model.width);
    const { matrix, bias, factors } = balance(embeddings, outputBias, gains, offsets);
    const centred = graph.node('Sub', [x, graph.constant(offsets)]);
    return this.multiply(graph.node('Mul', [centred, graph.constant(factors)]), matrix, bias);
  }

  /** Cuts the last axis into query, key and value. */
  split(x: string): [string, string, string] {
    const parts: [string, string, string] = [this.graph.fresh(), this.graph.fresh(), this.graph.fresh()];
    this.graph.node('Split', [x], { axis: -1, num_outputs: 3 }, parts);
    return parts;
  }

  reshape(x: string, ...shape: number[]): string {
    return this.graph.node('Reshape', [x, this.graph.integers(...shape)]);
  }
}
