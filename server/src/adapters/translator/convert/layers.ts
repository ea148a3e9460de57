import type { Precision } from '../manifest';
import type { Architecture, LayerNames, Side } from './architecture';
import type { Checkpoint, Tensor } from './checkpoint';
import type { Graph } from './onnx';
import { quantize, transpose } from './quantize';

/** Swish and GELU dip to -0.28 at most, which this many levels reach on a scale that goes up to this peak or more. */
const LEVELS_BELOW_ZERO = 32;
const LEAST_PEAK = 2;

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

  /** A matrix in 8 bits with a column for each output, and the columns' scales. */
  private rounded(matrix: Tensor): [values: string, scales: string] {
    const [outputs, inputs] = matrix.shape as [number, number];
    const { values, scales } = quantize(matrix);
    return [this.graph.constant(transpose(values, outputs), [inputs, outputs]), this.graph.constant(scales)];
  }

  /** `x` times a matrix that has one row for each output. */
  multiply(x: string, matrix: Tensor, bias?: Float32Array): string {
    const { graph } = this;
    if (this.precision === 'int8') {
      const last = bias ? ['', graph.constant(bias)] : [];
      return graph.node('com.microsoft.DynamicQuantizeMatMul', [x, ...this.rounded(matrix), ...last]);
    }
    const columns = graph.constant(transpose(matrix.values, matrix.shape[0]!), matrix.shape.toReversed());
    return this.plus(graph.node('MatMul', [x, columns]), bias);
  }

  private plus(x: string, bias?: Float32Array): string {
    return bias ? this.graph.node('Add', [x, this.graph.constant(bias)]) : x;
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
   * The activation and the linear layer after it. Activations differ widely in size from token to token, so each token
   * is rounded to 8 bits on a scale of its own. Rounding cuts off what is below level 0, which is all that ReLU does.
   */
  private activatedLinear(x: string, name: string): string {
    if (this.precision === 'fp32') return this.linear(this.activate(x), name);
    const { graph } = this;
    const [active, zeroLevel] =
      this.model.activation === 'relu' ? [x, 0] : [this.activate(x), LEVELS_BELOW_ZERO];
    const peak = graph.node('ReduceMax', [active, graph.integers(-1)]);
    const size = graph.node('Max', [peak, graph.constant(Float32Array.of(zeroLevel ? LEAST_PEAK : 1))]);
    const scale = graph.node('Div', [size, graph.constant(Float32Array.of(255 - zeroLevel))]);
    const scales = this.reshape(scale, -1);
    const zero = graph.constant(Uint8Array.of(zeroLevel));
    const zeros = graph.node('Expand', [zero, graph.node('Shape', [scales])]);
    const levels = graph.node('QuantizeLinear', [active, scales, zeros], { axis: 0 });
    const [weights, weightScales] = this.rounded(this.weights.get(`${name}.weight`));
    const one = graph.constant(Float32Array.of(1));
    const y = graph.node('com.microsoft.MatMulIntegerToFloat', [levels, weights, one, weightScales, zero]);
    return this.plus(graph.node('Mul', [y, scale]), this.biasOf([name]));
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
    return this.residual(x, norm, (input) => this.activatedLinear(this.linear(input, up), down));
  }

  finish(x: string, side: Side): string {
    return this.model.normFirst ? this.norm(x, this.model.lastNorm(side)) : x;
  }

  /** The norm that the decoder's last state comes out of. */
  get outputNorm(): { gains: Float32Array; offsets: Float32Array } {
    const { model } = this;
    const lastLayer = model.layer('decoder', model.decoderLayers - 1);
    const norm = model.normFirst ? model.lastNorm('decoder') : lastLayer.feedForward.norm;
    const gains = this.weights.get(`${norm}.weight`).values;
    return { gains, offsets: this.biasOf([norm]) ?? new Float32Array(model.width) };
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
