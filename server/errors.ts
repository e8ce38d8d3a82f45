import type { z } from 'zod';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode, type ErrorDetails } from '../domain/apiErrors';

const MAX_REPORTED_FIELD_COUNT = 30;

export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, options: ErrorDetails & ErrorOptions = {}) {
    const { cause, ...details } = options;
    super(message, { cause });
    this.code = code;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }
}

/** Throws a 400 that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const fields = Object.fromEntries(
    result.error.issues
      .slice(0, MAX_REPORTED_FIELD_COUNT)
      .map((issue) => [issue.path.join('.') || 'body', issue.message]),
  );
  throw new HttpError('invalid_input', `Invalid ${Object.keys(fields).join(', ')}`, { fields });
}

/** Throws a 404 when `value` is undefined. */
export function requireFound<Value>(value: Value | undefined, resourceName: string): Value {
  if (value === undefined) throw new HttpError('not_found', `${resourceName} not found`);
  return value;
}
