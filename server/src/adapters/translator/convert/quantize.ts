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
