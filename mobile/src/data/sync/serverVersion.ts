import { RECORD_SCHEMA_VERSION } from '@cairnwell/core/entities';
import { ApiError } from '../api/apiError';

/**
 * Refuses the reply of a server older than this app, whose records lack fields and whose cursor
 * passes tables that it does not know. The engine keeps the outbox and retries later.
 */
export function assertServerIsCurrent({ schemaVersion = 1 }: { schemaVersion?: number }): void {
  if (schemaVersion >= RECORD_SCHEMA_VERSION) return;
  throw new ApiError(503, {
    code: 'server_outdated',
    message: `schemaVersion=${schemaVersion} is below RECORD_SCHEMA_VERSION=${RECORD_SCHEMA_VERSION}`,
  });
}
