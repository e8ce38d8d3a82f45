import type { ErrorCode, ErrorDetails } from '../../../domain/apiErrors';
import { t } from '../../i18n';

const MAX_RETRY_COUNT = 3;

/** `offline` means that no reply came from the API: no network, a timeout or a captive portal. */
type RequestErrorCode = ErrorCode | 'offline';

/** Holds no request data, so that tokens and addresses cannot reach a crash report. */
export class RequestError extends Error {
  readonly code: string;
  /** 0 when there was no reply. */
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(code: string, status = 0, details: ErrorDetails = {}) {
    super(`API request failed with code ${code} and status ${status}`);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

export function getMissingRequirements(error: unknown) {
  return (error instanceof RequestError && error.details.missing) || [];
}

/** The `retry` option for idempotent mutations. */
export function shouldRetry(retryCount: number, error: Error): boolean {
  const isTransient = error instanceof RequestError && (error.status === 0 || error.status >= 500);
  return isTransient && retryCount < MAX_RETRY_COUNT;
}

export function findErrorText(error: unknown, textsByCode: Record<string, string>) {
  return error instanceof RequestError ? textsByCode[error.code] : undefined;
}

export function formatError(error: unknown, textsByCode: Record<string, string> = {}): string {
  return (
    findErrorText(error, { offline: t('common.offline'), ...textsByCode }) ?? t('common.error')
  );
}
