import type { AxiosError } from 'axios';

import type { components } from './schema.generated';

/** The codes that the app acts on. The server may send others. */
type ApiErrorCode =
  | 'invalid'
  | 'throttled'
  | 'code_incorrect'
  | 'code_expired'
  | 'code_attempts_exceeded'
  | 'invalid_token'
  | 'pro_required'
  | 'invalid_purchase'
  | 'purchase_in_use'
  | 'store_unavailable'
  | 'service_unavailable'
  | 'unknown_checkpoint'
  | 'not_found'
  /** No response arrived. The server may still have processed the request. */
  | 'unreachable'
  /** The response lacks the server's error body, so it came from a proxy. */
  | 'unexpected_response';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number | null;
  readonly retryAfterSeconds: number | null;

  constructor(code: ApiErrorCode, status: number | null, retryAfterSeconds: number | null = null) {
    super(`The request failed with code ${code} and status ${status}.`);
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

type ErrorBody = Partial<components['schemas']['ErrorResponse']> | null;

/** The result omits the axios error, which holds the token and the request body. */
export function convertAxiosError({ response }: AxiosError<ErrorBody>): ApiError {
  if (!response) return new ApiError('unreachable', null);
  const code = response.data?.errors?.[0]?.code as ApiErrorCode | undefined;
  const retryAfterSeconds = Number(response.headers['retry-after']) || null;
  return new ApiError(code ?? 'unexpected_response', response.status, retryAfterSeconds);
}

export function getErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

export function getErrorStatus(error: unknown): number | null {
  return error instanceof ApiError ? error.status : null;
}
