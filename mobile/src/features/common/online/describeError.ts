import { ApiError, ConnectionError, isOfflineError } from '@/data';
import { commonText } from '@/i18n/common';

/** Returns the text to show for a failed request. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.detail.message;
  if (!(error instanceof ConnectionError)) return commonText.errors.unexpected;
  if (!isOfflineError(error)) return commonText.errors.unavailable;
  return error.reason === 'timeout' ? commonText.errors.timeout : commonText.errors.offline;
}
