import { isAxiosError, isCancel } from 'axios';

import type { ErrorCode, ErrorResponse } from '../types/api.generated';

/** The server's error codes, and the failures for which it sent none. */
export type FailureCode = ErrorCode | 'offline' | 'unreachable' | 'cancelled' | 'unknown';

interface ResponseDetails {
  status: number;
  /** 0 if the response has no `Retry-After` header. */
  retryAfterSeconds: number;
}

export class ApiError extends Error {
  readonly code: FailureCode;
  /** Null if no response arrived. */
  readonly response: ResponseDetails | null;

  constructor(code: FailureCode, response: ResponseDetails | null = null) {
    super(`API call failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.response = response;
  }
}

/** For a response without a JSON body: a proxy's error page, or a failed binary download. */
const CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'unauthorized',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'service_unavailable',
};

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isCancel(error)) {
    return new ApiError('cancelled');
  }
  const response = isAxiosError<Partial<ErrorResponse> | null>(error) ? error.response : undefined;
  if (!response) {
    return new ApiError('unreachable');
  }
  return new ApiError(response.data?.code ?? CODE_BY_STATUS[response.status] ?? 'unknown', {
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || 0,
  });
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function getResponseStatus(error: unknown): number | undefined {
  return error instanceof ApiError ? error.response?.status : undefined;
}

export function getRetryAfterSeconds(error: unknown): number {
  return error instanceof ApiError && error.response ? error.response.retryAfterSeconds : 0;
}

/** Returns whether the same call may succeed later: a network error, 408, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  const status = getResponseStatus(error);
  if (status === undefined) {
    return ['offline', 'unreachable'].includes(getFailureCode(error));
  }
  return status === 408 || status === 429 || status >= 500;
}
