const LONGEST_PERIOD = 24;
const FEWEST_REPEATS = 3;
const FEWEST_TOKENS = 16;

/** How many tokens to drop, all but the first round, if the output ends by going round in a loop. Otherwise 0. */
export function loopLength(tokens: number[]): number {
  const last = tokens.length - 1;
  for (let period = 1; period <= LONGEST_PERIOD; period++) {
    let repeated = 0;
    while (repeated + period <= last && tokens[last - repeated] === tokens[last - repeated - period])
      repeated++;
    if (repeated + period >= Math.max(FEWEST_TOKENS, FEWEST_REPEATS * period)) return repeated;
  }
  return 0;
}
