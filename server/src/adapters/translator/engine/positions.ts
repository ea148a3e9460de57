import type { DistanceBias, Manifest } from '../manifest';

/** The most tokens that a sentence or its translation may have. */
export const MAX_TOKENS = 400;

/** What is added to the embedding at each position: sines, then cosines. Zeros for T5. */
export function positionTable({ family, width }: Manifest): Float32Array {
  const table = new Float32Array((MAX_TOKENS + 2) * width);
  if (family === 't5') return table;
  const half = width / 2;
  const [first, steps] = family === 'm2m_100' ? [2, half - 1] : [0, half];
  for (let i = 0; i < half; i++) {
    const frequency = 10000 ** (-i / steps);
    for (let position = 0; position < MAX_TOKENS + 2; position++) {
      table[position * width + i] = Math.sin((first + position) * frequency);
      table[position * width + half + i] = Math.cos((first + position) * frequency);
    }
  }
  return table;
}

/** For each head, a row of `size` scores for each of `rows` queries; `ahead` is how far a key is past its query. */
export function biasTable(
  bias: DistanceBias | undefined,
  [batch, heads, rows, size]: [number, number, number, number],
  ahead: (sentence: number, row: number, place: number) => number,
): Float32Array {
  const table = new Float32Array(batch * heads * rows * size);
  if (!bias) return table;
  const { reach, byHead } = bias;
  let at = 0;
  for (let sentence = 0; sentence < batch; sentence++) {
    for (const scores of byHead) {
      for (let row = 0; row < rows; row++) {
        for (let place = 0; place < size; place++) {
          table[at++] = scores[reach + Math.max(-reach, Math.min(reach, ahead(sentence, row, place)))]!;
        }
      }
    }
  }
  return table;
}
