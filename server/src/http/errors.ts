import { getFieldMessages, type ErrorBody } from '@soleboard/core/records/protocol';
import type * as z from 'zod';

/** A refusal. `message` is shown to the user. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly statusCode: number,
    code: string,
    message: string,
    details: Partial<ErrorBody> = {},
  ) {
    super(message);
    this.body = { code, message, ...details };
  }
}

export function createNotFoundError(label: string): ApiError {
  return new ApiError(404, 'notFound', `That ${label} could not be found.`);
}

export function createForbiddenError(message: string = 'Your role cannot do this. Ask the owner.'): ApiError {
  return new ApiError(403, 'forbidden', message);
}

export function createRuleError(code: string, message: string, details?: Partial<ErrorBody>): ApiError {
  return new ApiError(422, code, message, details);
}

export function createLockedError(label: string): ApiError {
  return new ApiError(423, 'signed', `This ${label} is signed, so it cannot be changed or deleted. It can be voided.`);
}

export function createInvalidError(fields: Record<string, string>): ApiError {
  return new ApiError(400, 'invalid', Object.values(fields)[0], { fields });
}

/** Throws a 400 with a message for each field that fails `schema`. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw createInvalidError(getFieldMessages(result.error));
  return result.data;
}
