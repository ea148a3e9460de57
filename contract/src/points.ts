import { z } from 'zod';

export const MOST_POINTS = 100_000;

// Points are stored and added up as whole thousandths, so that 0.1 + 0.2 is 0.3.

export const toMilli = (points: number): number => Math.round(points * 1000);

export function fromMilli(milli: number): number;
export function fromMilli(milli: number | null): number | null;
export function fromMilli(milli: number | null): number | null {
  return milli === null ? null : milli / 1000;
}

export const sumPoints = (values: number[]): number =>
  fromMilli(values.reduce((sum, value) => sum + toMilli(value), 0));

/** The zeros of the digit sets that phone keypads type: Arabic, Persian, Devanagari, Bengali and full-width. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

const plainDigits = (typed: string): string =>
  typed
    .replace(/[٫．]/g, '.')
    .replace(/，/g, ',')
    .replace(/[^\0-\x7f]/g, (character) => {
      const digits = ZEROS.map((zero) => character.charCodeAt(0) - zero);
      return String(digits.find((digit) => digit >= 0 && digit <= 9) ?? character);
    });

/** The number that a person typed, with a decimal point or comma. NaN if it is none. */
export function readNumber(typed: string): number {
  const plain = plainDigits(typed).trim();
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(plain) ? Number(plain.replace(',', '.')) : NaN;
}

interface Range {
  most?: number;
  /** Zero is refused. */
  positive?: boolean;
}

const read = (given: number | string): number => (typeof given === 'number' ? given : readNumber(given));

function faultOf(given: number | string, { most = MOST_POINTS, positive }: Range): string | undefined {
  const value = read(given);
  if (Number.isNaN(value)) return 'must be a number, such as 7 or 7.5';
  if (positive && value <= 0) return 'must be more than 0';
  if (value < 0) return 'cannot be negative';
  if (value > most) return `can be at most ${most}`;
  if (typeof given === 'string' && /^[1-9]\d{0,2},\d{3}$/.test(plainDigits(given).trim())) {
    if (toMilli(value) <= most) return `could mean ${toMilli(value)} or ${value}. Type the one you mean`;
  }
  // A script's own sum, such as 0.1 + 0.2, may be off in its last bit.
  if (Math.abs(value * 1000 - toMilli(value)) > 1e-6 || (value > 0 && toMilli(value) === 0))
    return 'can have at most 3 decimal places';
}

/** Points, as a number or as typed text. `label` starts the error messages. */
export function points(label: string, range: Range = {}): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string()], `${label} must be a number.`)
    .superRefine((given, check) => {
      const fault = faultOf(given, range);
      if (fault) check.addIssue({ code: 'custom', message: `${label} ${fault}.` });
    })
    .overwrite((given) => fromMilli(toMilli(Math.abs(read(given)))))
    .transform(Number);
}
