import { points, sumPoints, toMilli } from '@vlm/contract/points';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { totalOf } from '../src/features/grades/total';
import { markOf, scoreOf } from '../src/features/quizzes/scoring';

fc.configureGlobal({ seed: 9, numRuns: 500 });

const milli = fc.integer({ min: 1, max: 100_000_000 });
const selection = fc.shuffledSubarray(['a', 'b', 'c', 'd']);
const chosen = (value: string[]) => ({ value, markMilli: null });

test('a choice earns all its points for exactly the correct options, in any order, and otherwise none', () => {
  fc.assert(
    fc.property(selection, selection, milli, (correct, value, worth) => {
      fc.pre(correct.length > 0);
      const key = { type: 'multi', correct, milli: worth } as const;
      const same = correct.toSorted().join() === value.toSorted().join();
      expect(markOf(key, chosen(value))).toBe(same ? worth : 0);
      expect(markOf(key, chosen(correct.toReversed()))).toBe(worth);
      expect(markOf(key, undefined)).toBe(0);
    }),
  );
});

test('a short answer earns only what it is given, even where it equals the model answer', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), fc.option(milli), (text, markMilli) => {
      expect(markOf({ type: 'short', correct: [text], milli: 1 }, { value: [text], markMilli })).toBe(
        markMilli,
      );
    }),
  );
});

test('a score is the sum of the marks, and waits while one is missing', () => {
  fc.assert(
    fc.property(fc.array(milli), fc.nat(), (marks, at) => {
      expect(BigInt(scoreOf(marks))).toBe(marks.reduce((sum, mark) => sum + BigInt(mark), 0n));
      expect(scoreOf(marks.toSpliced(at % (marks.length + 1), 0, null))).toBeNull();
    }),
  );
});

test('a total is the nearest tenth', () => {
  fc.assert(
    fc.property(milli, milli, (one, other) => {
      const [earned, possible] = [Math.min(one, other), Math.max(one, other)];
      const total = totalOf(earned, possible);
      expect(String(total)).toMatch(/^\d+(\.\d)?$/);
      const twiceTheError = 2 * (Math.round(total * 10) * possible - 1000 * earned);
      expect(twiceTheError).toBeGreaterThan(-possible);
      expect(twiceTheError).toBeLessThanOrEqual(possible);
    }),
  );
});

test('every exact half rounds up, and anything short of it down', () => {
  for (let tenths = 0; tenths < 1000; tenths++) {
    expect(totalOf((2 * tenths + 1) * 40, 80_000)).toBe((tenths + 1) / 10);
    expect(totalOf((2 * tenths + 1) * 40 - 1, 80_000)).toBe(tenths / 10);
  }
  expect(totalOf(0, 0)).toBeNull();
});

test('points come back as they were typed, with a point or a comma', () => {
  fc.assert(
    fc.property(
      fc.nat(99_999),
      fc.stringMatching(/^\d{1,2}$/),
      fc.constantFrom('.', ','),
      (whole, part, mark) => {
        const value = points('Score').parse(` ${whole}${mark}${part} `);
        expect(value).toBe(Number(`${whole}.${part}`));
        expect(toMilli(value)).toBe(whole * 1000 + Number(part.padEnd(3, '0')));
      },
    ),
  );
  expect(sumPoints([0.1, 0.2, 1.005])).toBe(1.305);
});

test.for([
  [',5', 0.5],
  ['7,', 7],
  ['0,125', 0.125],
  ['1,125', 1.125],
  ['٧٫٥', 7.5],
  ['７．５', 7.5],
  ['-0', 0],
  [0.1 + 0.2, 0.3],
  ['', 'Score must be a number, such as 7 or 7.5.'],
  ['7/10', 'Score must be a number, such as 7 or 7.5.'],
  ['1e1', 'Score must be a number, such as 7 or 7.5.'],
  ['1.2345', 'Score can have at most 3 decimal places.'],
  [1e-12, 'Score can have at most 3 decimal places.'],
])('out of 100, %j gives %j', ([given, expected]) => {
  const { data, error } = points('Score', { most: 100 }).safeParse(given);
  expect(data ?? error.issues[0].message).toBe(expected);
});

test('a comma that may be a thousands separator is not guessed at', () => {
  expect(points('Score').safeParse('1,250').error.issues[0].message).toBe(
    'Score could mean 1250 or 1.25. Type the one you mean.',
  );
});
