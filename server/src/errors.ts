/** A refusal whose message is fit to show a person. `details` join the reply's body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** For `catch`, where being refused is an answer and any other error is a fault. */
export function unlessRefused(error: unknown): undefined {
  if (!(error instanceof Refusal)) throw error;
}

export const invalid = (message: string): Refusal => new Refusal(400, 'invalid', message);

export const unauthorized = (message = 'Please sign in again.'): Refusal =>
  new Refusal(401, 'unauthorized', message);

export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);

/** One wording for what is absent and what is hidden from the caller, so that the two cannot be told apart. */
export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', 'This is no longer here, or you do not have access to it.');

/** A row that was there a moment ago, unless another request has deleted it since. */
export function stillThere<Row>(row: Row | undefined): Row {
  if (row === undefined) throw notFound();
  return row;
}

export const conflict = (code: string, message: string, details?: Record<string, unknown>): Refusal =>
  new Refusal(409, code, message, details);

export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);

export const unusableFile = (message: string): Refusal => new Refusal(422, 'unusable_file', message);
