import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mayContain, sieveOf } from '../src/features/search/sieve';

test('a sieve lets through every part of its text', () => {
  const text = (minLength) => fc.string({ unit: 'binary', minLength });
  const passes = (before, needle, after) => mayContain(sieveOf(before + needle + after), needle);
  fc.assert(fc.property(text(0), text(2), text(0), passes), { seed: 1, numRuns: 1000 });
});

test('a sieve holds back what is plainly absent', () => {
  const sieve = sieveOf('light splits water in the thylakoid. '.repeat(100));
  expect(['mitochondria', 'zq', '光合'].filter((needle) => mayContain(sieve, needle))).toEqual([]);
  expect(mayContain(sieveOf(''), 'ab')).toBe(false);
});
