import { z } from 'zod';
import { PUBLISH_REQUIREMENTS } from './publishing';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  invalid_code: 400,
  unauthorized: 401,
  forbidden: 403,
  too_far: 403,
  not_found: 404,
  already_reported: 409,
  stale_update: 409,
  id_conflict: 409,
  precondition_failed: 412,
  too_large: 413,
  unsupported_media: 415,
  invalid_range: 416,
  not_publishable: 422,
  too_many_photos: 422,
  resend_too_soon: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,
  database_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorBodySchema = z.object({
  error: z.object({
    // Not an enum, so that an installed app accepts the codes of a newer server.
    code: z.string(),
    message: z.string(),
    /** Validation message by dotted field path. */
    fields: z.record(z.string(), z.string()).optional(),
    missing: z.array(z.enum(PUBLISH_REQUIREMENTS)).optional(),
  }),
});
export type ErrorDetails = Pick<z.infer<typeof errorBodySchema>['error'], 'fields' | 'missing'>;
