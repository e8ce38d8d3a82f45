import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { ErrorCode } from '../../domain/apiErrors';
import { HttpError } from '../errors';

/** Express, its body parsers and its file sender throw errors of this shape. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

const CLIENT_ERRORS: Record<number, [ErrorCode, string]> = {
  404: ['not_found', 'File not found'],
  412: ['precondition_failed', 'A conditional header does not match the file'],
  413: ['too_large', 'The request body exceeds the size limit'],
  415: ['unsupported_media', 'Unsupported charset or Content-Encoding'],
  416: ['invalid_range', 'The Range header is outside the file'],
};

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (!status) return new HttpError('internal_error', 'Internal server error');
  const [code, message] = CLIENT_ERRORS[status] ?? ['invalid_input', 'Malformed URL or body'];
  return new HttpError(code, message);
}

export function handleUnknownRoute(): never {
  throw new HttpError('not_found', 'Route not found');
}

function sendJsonError(response: Response, { code, message, details }: HttpError): void {
  response.type('json').json({ error: { code, message, ...details } });
}

export function createErrorHandler(logger: Logger, sendError = sendJsonError): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const httpError = toHttpError(error);
    if (httpError.status >= 500) {
      logger.error({ error, method: request.method, path: request.path }, 'Request failed');
    }
    sendError(response.status(httpError.status).set('Cache-Control', 'no-store'), httpError);
  };
}
