import type { Tensor } from './checkpoint';

export interface Quantized {
  values: Int8Array;
  /** One for each row. */
  scales: Float32Array;
}

/**
 * Rounds each row of a matrix to 8 bits. A processor without VNNI adds the products of two neighbouring weights in 16
 * bits, so the scale also keeps each pair's sum within 128: with inputs up to 255, that cannot overflow.
 */
export function quantize({ shape, values }: Tensor): Quantized {
  const [rows, columns] = shape as [number, number];
  const rounded = new Int8Array(values.length);
  const scales = new Float32Array(rows);
  for (let row = 0; row < rows; row++) {
    const [start, end] = [row * columns, (row + 1) * columns];
    let largest = 0;
    for (let i = start; i < end; i += 2) {
      const [a, b] = [values[i]!, i + 1 < end ? values[i + 1]! : 0];
      largest = Math.max(largest, Math.abs(a), Math.abs(b), Math.abs(a + b));
    }
    const scale = (scales[row] = largest / 127 || 1);
    for (let i = start; i < end; i++) rounded[i] = Math.floor(values[i]! / scale + 0.5);
  }
  return { values: rounded, scales };
}

/**
 * Rewrites an output layer in place to lose less to rounding, with the same winning token. Columns are centred, which
 * moves all scores alike. The inputs come from a norm with these `gains` and `offsets`: the offsets move into the
 * bias, and an input whose gain stands out is to be shrunk by the factor returned for it, as its column grows to match.
 */
export function balance(
  { shape, values }: Tensor,
  bias: Float32Array,
  gains: Float32Array,
  offsets: Float32Array,
): Float32Array {
  const [rows, columns] = shape as [number, number];
  const means = new Float64Array(columns);
  const squares = new Float64Array(columns);
  for (let i = 0; i < values.length; i++) {
    means[i % columns]! += values[i]! / rows;
    squares[i % columns]! += values[i]! ** 2 / rows;
  }
  const ratios = gains.map((gain, at) => Math.abs(gain) / (Math.sqrt(squares[at]! - means[at]! ** 2) || 1));
  const usual = ratios.toSorted()[columns >> 1]!;
  const factors = ratios.map((ratio) => (ratio > usual ? Math.sqrt(usual / ratio) : 1));
  for (let row = 0; row < rows; row++) {
    let shift = 0;
    for (let at = 0, i = row * columns; at < columns; at++, i++) {
      const centred = values[i]! - means[at]!;
      values[i] = centred / factors[at]!;
      shift += centred * offsets[at]!;
    }
    bias[row]! += shift;
  }
  return factors;
}

const TILE = 64;

export function transpose<T extends Int8Array | Float32Array>(values: T, rows: number): T {
  const columns = values.length / rows;
  const turned = values.slice() as T;
  for (let top = 0; top < rows; top += TILE) {
    const bottom = Math.min(rows, top + TILE);
    for (let column = 0; column < columns; column++) {
      for (let row = top; row < bottom; row++) turned[column * rows + row] = values[row * columns + column]!;
    }
  }
  return turned;
}
