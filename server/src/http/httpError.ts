import type { ErrorDetail } from '@cairnwell/core/api';
import { SECOND_MS } from '@cairnwell/core/time';

const MAX_REPORTED_ISSUE_COUNT = 20;
const OUTAGE_RETRY_SECONDS = 5;

/** A refusal that the client receives as `errorResponseSchema`. `message` is shown to the user. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly detail: ErrorDetail;

  constructor(
    readonly statusCode: number,
    code: string,
    message: string,
    extras: Pick<ErrorDetail, 'fields' | 'retryAfterSeconds'> = {},
  ) {
    super(`request refused with statusCode=${statusCode} code=${code}`);
    this.detail = { code, message, ...extras };
  }
}

export function createValidationError(
  issues: readonly { path: readonly PropertyKey[]; message: string }[],
): HttpError {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
    fields[path.join('.')] ??= message;
  }
  const message = 'Some details are missing or not valid. Check them and try again.';
  return new HttpError(400, 'validation_failed', message, { fields });
}

export function createNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'We couldn’t find that.');
}

export function createTooLargeError(): HttpError {
  return new HttpError(413, 'too_large', 'That is too much to send at once.');
}

export function createUnavailableError(): HttpError {
  return new HttpError(503, 'unavailable', 'Cairnwell is unavailable. Try again soon.', {
    retryAfterSeconds: OUTAGE_RETRY_SECONDS,
  });
}

function formatRetryDelay(seconds: number): string {
  if (seconds === 1) return '1 second';
  if (seconds <= 90) return `${seconds} seconds`;
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

export function createRateLimitError(
  retryAfterMs: number,
  reason = 'Too many attempts.',
): HttpError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / SECOND_MS));
  const message = `${reason} Try again in ${formatRetryDelay(retryAfterSeconds)}.`;
  return new HttpError(429, 'rate_limited', message, { retryAfterSeconds });
}
