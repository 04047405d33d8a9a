import type { ApiFailure } from './types';

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`API request failed with ${failure}`);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

/** Returns the failure of an `ApiError`, and throws any other error again. */
export function getApiFailure(error: unknown): ApiFailure {
  if (error instanceof ApiError) {
    return error.failure;
  }
  throw error;
}

const TRANSIENT_FAILURES: readonly ApiFailure[] = [
  'offline',
  'timeout',
  'unavailable',
  'rate_limited',
  'unauthorized',
];

/** True if the same request can succeed later. */
export function isTransientFailure(failure: ApiFailure): boolean {
  return TRANSIENT_FAILURES.includes(failure);
}
