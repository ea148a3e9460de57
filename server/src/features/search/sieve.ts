/**
 * One bit for the hash of each run of two to four characters in a text. A track that lacks one of a query's runs
 * cannot match, which spares most of the scanning.
 */
export type Sieve = Uint8Array;

const LONGEST_RUN = 4;

const mix = (hash: number, text: string, at: number): number =>
  Math.imul(hash ^ text.charCodeAt(at), 0x9e3779b1) >>> 0;

export function sieveOf(text: string): Sieve {
  const sieve = new Uint8Array(2 ** Math.ceil(Math.log2(text.length / 2 + 2)));
  const shift = 29 - Math.log2(sieve.length);
  for (let start = 0; start < text.length; start++) {
    const end = Math.min(text.length, start + LONGEST_RUN);
    for (let at = start + 1, hash = mix(0, text, start); at < end; at++) {
      hash = mix(hash, text, at);
      sieve[hash >>> (shift + 3)]! |= 1 << ((hash >>> shift) & 7);
    }
  }
  return sieve;
}

/** Never false for a text that has the needle. */
export function mayContain(sieve: Sieve, needle: string): boolean {
  const shift = 29 - Math.log2(sieve.length);
  const run = Math.min(needle.length, LONGEST_RUN);
  for (let start = 0; start + run <= needle.length; start++) {
    let hash = 0;
    for (let at = start; at < start + run; at++) hash = mix(hash, needle, at);
    if (!(sieve[hash >>> (shift + 3)]! & (1 << ((hash >>> shift) & 7)))) return false;
  }
  return true;
}
