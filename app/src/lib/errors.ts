import type { ErrorBody } from '@vlm/contract/common';
import { commonText } from '../constants/common';

/** The server answered, and refused. The message is fit to show. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

/** No answer came, so the request may or may not have taken effect. */
export class UnreachableError extends Error {
  constructor() {
    super(commonText.unreachable);
  }
}

/** Whether the thing asked for is absent, or no longer the user's to see. */
export const isGone = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === 403 || error.status === 404);

/** Whether the same request may succeed later. */
export const isTransient = (error: unknown): boolean =>
  error instanceof UnreachableError || (error instanceof ApiError && error.status >= 500);

export const messageOf = (error: unknown): string =>
  error instanceof Error && error.message ? error.message : commonText.failed;
