import { ApiError } from './errors';
import type { ApiFailure, ErrorCode } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;
export const PROVISIONING_TIMEOUT_MS = 30_000;

/** The result of an openapi-fetch call. A proxy's error page has no `code`. */
export interface FetchResult<Data> {
  data?: Data;
  error?: { code?: ErrorCode };
  response: Response;
}

function getResponseFailure({ response, error }: FetchResult<unknown>): ApiFailure {
  if (response.status === 401) {
    return 'unauthorized';
  }
  if (response.status >= 500) {
    return 'unavailable';
  }
  return error?.code ?? 'unavailable';
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export async function sendRequest<Data>(
  startRequest: (signal: AbortSignal) => Promise<FetchResult<Data>>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  let result: FetchResult<Data>;
  try {
    result = await startRequest(controller.signal);
  } catch {
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
  }

  if (!result.response.ok) {
    throw new ApiError(getResponseFailure(result));
  }
  // openapi-fetch sets `data` for every successful response that has a body.
  return result.data as Data;
}
