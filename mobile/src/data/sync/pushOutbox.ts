import { entityRegistry, RECORD_SCHEMA_VERSION, type EntityName } from '@cairnwell/core/entities';
import {
  getPushEndpoint,
  isFinalTombstone,
  MAX_BATCH_WRITE_COUNT,
  parseServerVersion,
  type PushResult,
  type RecordVersion,
} from '@cairnwell/core/sync';
import type { ApiClient } from '../api/apiClient';
import { ApiError, ConnectionError } from '../api/apiError';
import { rewindCursor } from '../store/cursor';
import type { LocalStore } from '../store/localStore';
import { addRejectedWrite, dequeueWrites, listPendingWrites } from '../store/outbox';
import { writeVersions } from '../store/recordVersions';
import { adoptVersions } from './adoptVersions';
import { SYNC_REQUEST_OPTIONS } from './requestOptions';
import { assertServerIsCurrent } from './serverVersion';

/** Returns the leading writes that share an entity, up to `maxWriteCount`. */
function takeBatch(
  writes: readonly RecordVersion[],
  entity: EntityName,
  maxWriteCount: number,
): RecordVersion[] {
  const candidates = writes.slice(0, entityRegistry[entity].isLarge ? 1 : maxWriteCount);
  const endIndex = candidates.findIndex((write) => write.entity !== entity);
  return endIndex === -1 ? candidates : candidates.slice(0, endIndex);
}

/** True when the request's content was refused, so that sending it again cannot succeed. */
function isContentRefused(error: unknown): boolean {
  if (error instanceof ApiError) return error.status === 400 || error.status === 413;
  return error instanceof ConnectionError && error.status === 413;
}

function settleBatch(
  store: LocalStore,
  batch: readonly RecordVersion[],
  results: readonly PushResult[],
  isServerStateKnown: boolean,
): Promise<void> {
  if (results.length !== batch.length) throw new ConnectionError('invalidResponse');
  return store.runTransaction(async (transaction) => {
    dequeueWrites(transaction, batch.length);
    for (const [index, version] of batch.entries()) {
      const error = results[index]?.error;
      if (!error) continue;
      addRejectedWrite(transaction, { version, error });
      // A kept tombstone would hide the server's record, and make a second deletion a no-op.
      if (isFinalTombstone(version))
        await writeVersions(transaction, version.entity, [{ previous: version, next: undefined }]);
    }
    await adoptVersions(
      transaction,
      batch.flatMap(({ entity, id }, index) => {
        const serverVersion = results[index]?.stored;
        const stored = serverVersion === null ? null : parseServerVersion(serverVersion);
        return stored === undefined ? [] : { entity, id, stored };
      }),
    );
    if (!isServerStateKnown) rewindCursor(transaction);
  });
}

/**
 * Sends queued writes in order until the outbox is empty. A write leaves the outbox only when the
 * server has stored or rejected it; any other failure is thrown with the outbox intact.
 */
export async function pushOutbox(store: LocalStore, api: ApiClient): Promise<void> {
  let maxWriteCount = MAX_BATCH_WRITE_COUNT;
  for (;;) {
    // Reading in a transaction excludes writes that are on screen but not yet on disk.
    const pendingWrites = await store.runTransaction(listPendingWrites);
    const entity = pendingWrites[0]?.entity;
    if (!entity) return;
    const batch = takeBatch(pendingWrites, entity, maxWriteCount);
    const writes = batch.map(({ id, updatedAt, record, fieldStamps }) => ({
      id,
      updatedAt,
      record,
      fieldStamps,
    }));
    try {
      const reply = await api.sendRequest(
        getPushEndpoint(entity),
        { body: { schemaVersion: RECORD_SCHEMA_VERSION, writes } },
        SYNC_REQUEST_OPTIONS,
      );
      assertServerIsCurrent(reply);
      await settleBatch(store, batch, reply.results, true);
    } catch (error) {
      if (!isContentRefused(error)) throw error;
      // Halving isolates the write that caused the refusal.
      if (batch.length > 1) maxWriteCount = Math.ceil(batch.length / 2);
      else if (error instanceof ApiError) {
        await settleBatch(store, batch, [{ stored: null, error: error.detail }], false);
        maxWriteCount = MAX_BATCH_WRITE_COUNT;
      } else throw error;
    }
  }
}
