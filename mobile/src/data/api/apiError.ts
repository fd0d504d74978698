import type { ErrorDetail } from '@cairnwell/core/api';

/** The server answered and refused the request. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly detail: ErrorDetail,
  ) {
    super(`request failed with status=${status} code=${detail.code}`);
  }
}

/** No answer came from the API. `invalidResponse` covers proxies and captive portals. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';

  constructor(
    readonly reason: 'unreachable' | 'timeout' | 'invalidResponse',
    readonly status?: number,
  ) {
    super(`request failed with reason=${reason} status=${status ?? 'none'}`);
  }
}

/** True when nothing answered. A proxy's 502 proves that the device is online. */
export function isOfflineError(error: unknown): boolean {
  return error instanceof ConnectionError && error.status === undefined;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.detail.code === code;
}

/** True for the failures that any request can have. Any other error is a defect to report. */
export function isRequestError(error: unknown): error is ApiError | ConnectionError {
  return error instanceof ApiError || error instanceof ConnectionError;
}
