/**
 * `earned` as a percentage of `possible`, to one decimal, or null when nothing is possible. Both are whole numbers, and
 * the division is done in integers, so an exact half always rounds up.
 */
export function totalOf(earned: number, possible: number): number | null {
  if (possible === 0) return null;
  const tenths = (2000n * BigInt(earned) + BigInt(possible)) / (2n * BigInt(possible));
  return Number(tenths) / 10;
}
