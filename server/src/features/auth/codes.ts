import { createHash, randomBytes } from 'node:crypto';
import { DAY } from '../../adapters/clock';
import type { Context } from '../../context';
import * as queries from './queries';

export const CODE_DAYS = 14;

/** Crockford's base 32, which has no letter that passes for a digit. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

function newCode(): string {
  const letters = [...randomBytes(16)].map((byte) => ALPHABET[byte % ALPHABET.length]).join('');
  return letters.replace(/.{4}(?!$)/g, '$&-');
}

/** Case, spaces, dashes and look-alike letters make no difference. */
export function hashCode(typed: string): string {
  const plain = typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  return createHash('sha256').update(plain).digest('hex');
}

/**
 * A new single-use code for each user, in their order, replacing any they had. With `mailOrigin`, each is also due
 * a mail with a link to that address. At most 2,000 users a call.
 */
export async function issueCodes(ctx: Context, userIds: string[], mailOrigin?: string): Promise<string[]> {
  const now = ctx.clock.now();
  const shared = {
    expiresAt: now + CODE_DAYS * DAY,
    mailDueAt: mailOrigin ? now : null,
    mailOrigin: mailOrigin ?? null,
    mailedHash: null,
    mailError: null,
  };
  const issued = userIds.map((userId) => ({ userId, code: newCode() }));
  const rows = issued.map(({ userId, code }) => ({ ...shared, userId, hash: hashCode(code) }));
  if (rows.length > 0) await queries.saveCodes(ctx.db, rows);
  return issued.map(({ code }) => code);
}

/** A second code, for a mail, that stands for the one with this hash. */
export async function addMailedCode(ctx: Context, hash: string): Promise<string> {
  const code = newCode();
  await queries.saveMailedHash(ctx.db, hash, hashCode(code));
  return code;
}
