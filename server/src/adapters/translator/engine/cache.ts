import { Tensor } from 'onnxruntime-node';
import type { Shape } from '../manifest';

const FIRST_CAPACITY = 96;

/**
 * The keys and values of the sentences in a batch: a plane for each layer's keys and one for its values, laid out by
 * row, head and place. The decoder reads the planes where they are.
 */
export class Cache {
  private planes: Float32Array[];
  private capacity = 0;
  /** How many places of each row are filled. */
  private readonly lengths: Int32Array;

  constructor(
    private readonly name: 'source' | 'target',
    private readonly shape: Shape,
    private readonly rows: number,
  ) {
    this.planes = Array.from({ length: 2 * shape.decoderLayers }, () => new Float32Array(0));
    this.lengths = new Int32Array(rows);
    this.grow(FIRST_CAPACITY);
  }

  private copyRow(
    from: Float32Array,
    row: number,
    to: Float32Array,
    toRow: number,
    toCapacity: number,
  ): void {
    const { heads, headSize } = this.shape;
    for (let head = 0; head < heads; head++) {
      const start = (row * heads + head) * this.capacity * headSize;
      const filled = from.subarray(start, start + this.lengths[row]! * headSize);
      to.set(filled, (toRow * heads + head) * toCapacity * headSize);
    }
  }

  private grow(capacity: number): void {
    this.planes = this.planes.map((plane) => {
      const larger = new Float32Array(this.rows * this.shape.heads * capacity * this.shape.headSize);
      for (let row = 0; row < this.rows; row++) this.copyRow(plane, row, larger, row, capacity);
      return larger;
    });
    this.capacity = capacity;
  }

  /** Empties a row, but for its first `kept` places. */
  reset(row: number, kept: number): void {
    this.lengths[row] = kept;
  }

  /** Adds `count` tokens to a row, from a graph's output that is laid out by plane, head and token. */
  append(row: number, tokens: Float32Array, first: number, count: number): void {
    const length = this.lengths[row]!;
    if (length + count > this.capacity) this.grow(Math.max(length + count, Math.ceil(1.5 * this.capacity)));
    const { heads, headSize } = this.shape;
    const stride = tokens.length / (this.planes.length * heads);
    let from = first * headSize;
    for (const plane of this.planes) {
      for (let head = 0; head < heads; head++, from += stride) {
        const to = ((row * heads + head) * this.capacity + length) * headSize;
        // For one token, making a view costs more than the copy.
        if (count > 1) plane.set(tokens.subarray(from, from + count * headSize), to);
        else for (let i = 0; i < headSize; i++) plane[to + i] = tokens[from + i]!;
      }
    }
    this.lengths[row] = length + count;
  }

  move(row: number, toRow: number): void {
    for (const plane of this.planes) this.copyRow(plane, row, plane, toRow, this.capacity);
    this.lengths[toRow] = this.lengths[row]!;
  }

  /** The decoder's inputs for the first `rows` rows. */
  inputs(rows: number): Record<string, Tensor> {
    const { heads, headSize } = this.shape;
    const lengths = this.lengths.subarray(0, rows);
    const dims = [rows, heads, this.capacity, headSize];
    const size = rows * heads * this.capacity * headSize;
    const inputs: Record<string, Tensor> = {
      [`${this.name}.none`]: new Tensor(new Float32Array(0), [rows, 0, heads * headSize]),
      [`${this.name}.last`]: new Tensor(lengths.map((length) => length - 1)),
      [`${this.name}.longest`]: new Tensor(Int32Array.of(Math.max(...lengths))),
    };
    this.planes.forEach(
      (plane, at) => (inputs[`${this.name}.${at}`] = new Tensor(plane.subarray(0, size), dims)),
    );
    return inputs;
  }
}
