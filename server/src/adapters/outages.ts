import { Refusal } from '../errors';

/** The refusal for an error that is the machine's fault and will pass, such as a full disk. */
export function outageOf(error: unknown): Refusal | undefined {
  const { code } = error as NodeJS.ErrnoException;
  if (code === 'ENOSPC' || code === 'EDQUOT') {
    return new Refusal(
      507,
      'storage_full',
      "The server's disk is full. Ask your admin to free some space, then retry.",
    );
  }
  return undefined;
}
