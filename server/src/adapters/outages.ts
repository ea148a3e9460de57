import { Refusal } from '../errors';

const outages = {
  storage_full: [507, "The server's storage is full. Ask your admin to free some space, then retry."],
  storage_unavailable: [503, 'The server cannot reach its media storage just now. Try again in a moment.'],
  database_unavailable: [503, 'The server cannot reach its database just now. Try again in a moment.'],
} as const;

/** A part that the server depends on has failed. The message is for the operator. */
export class Outage extends Error {
  constructor(
    readonly kind: keyof typeof outages,
    part: string,
    cause: NodeJS.ErrnoException,
  ) {
    super(`${part}: ${cause.message || cause.code || cause.name}`, { cause });
  }
}

const kindByCode: Record<string, keyof typeof outages> = {
  ENOSPC: 'storage_full',
  EDQUOT: 'storage_full',
  EFBIG: 'storage_full',
  EIO: 'storage_unavailable',
  EROFS: 'storage_unavailable',
  ESTALE: 'storage_unavailable',
};

/** The refusal for an error that is the machine's fault and will pass. A job that meets one should run again later. */
export function outageOf(error: unknown): Refusal | undefined {
  if (!(error instanceof Error)) return undefined;
  const kind = error instanceof Outage ? error.kind : kindByCode[(error as NodeJS.ErrnoException).code ?? ''];
  return kind ? new Refusal(outages[kind][0], kind, outages[kind][1]) : outageOf(error.cause);
}
