import type { ErrorBody } from '@soleboard/core/records/protocol';

/** A failure whose `message` is written for the user. */
export class UserError extends Error {
  constructor(
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** A failed API call. `status` is null if no response arrived. */
export class RequestError extends UserError {
  constructor(
    readonly status: number | null,
    readonly body: ErrorBody,
  ) {
    super(body.message, body.fields);
  }

  get isRetryable(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export const STORAGE_FULL_MESSAGE =
  'This could not be saved because the device is out of space. Free some space and try again.';

export function getErrorMessage(error: unknown): string {
  return error instanceof UserError ? error.message : 'Something went wrong. Try again.';
}
