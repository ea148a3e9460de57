import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';

/** `purpose` keeps a token made for one use from passing for another. */
const signature = ({ secret }: Context, purpose: string, payload: string): string =>
  createHmac('sha256', secret).update(`${purpose}\n${payload}`).digest().toString('base64url', 0, 18);

export function sameText(a: string, b: string): boolean {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}

/** A token that is safe in a URL's path. The fields are readable, and must hold no `~`. */
export function sign(ctx: Context, purpose: string, fields: (string | number)[]): string {
  const payload = fields.join('~');
  return `${payload}~${signature(ctx, purpose, payload)}`;
}

/** The fields of a token that `sign` made for this purpose. */
export function readSigned(ctx: Context, purpose: string, token: string): string[] | undefined {
  const fields = token.split('~').slice(0, -1);
  return sameText(token, sign(ctx, purpose, fields)) ? fields : undefined;
}
