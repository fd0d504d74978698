import { entityRegistry, RECORD_SCHEMA_VERSION } from '@cairnwell/core/entities';
import {
  getPushEndpoint,
  isFinalTombstone,
  isUndoneImportBatch,
  MAX_BATCH_WRITE_COUNT,
  parseServerVersion,
  type PushResult,
  type RecordVersion,
} from '@cairnwell/core/sync';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import type { ApiClient } from '../api/apiClient';
import { ApiError, ConnectionError } from '../api/apiError';
import { rewindCursor } from '../store/cursor';
import type { LocalStore } from '../store/localStore';
import {
  addRejectedWrite,
  dequeueWrites,
  listPendingWrites,
  type QueuedWrite,
} from '../store/outbox';
import { isQuotaRejection, removeQuotaRejections } from '../store/quotaRejections';
import { findVersions, writeVersions } from '../store/recordVersions';
import type { Transaction } from '../store/transaction';
import { settleUndoneRows } from '../store/undoneRows';
import { adoptVersions } from './adoptVersions';
import { SYNC_REQUEST_OPTIONS } from './requestOptions';
import { assertServerIsCurrent } from './serverVersion';

function isVersion(write: QueuedWrite): write is RecordVersion {
  return 'record' in write;
}

/** Returns the leading writes that share an entity, up to `maxWriteCount`, or one large record. */
async function takeBatch(
  transaction: Transaction,
  maxWriteCount: number,
): Promise<RecordVersion[]> {
  const writes = listPendingWrites(transaction);
  const [firstWrite] = writes;
  if (!firstWrite) return [];
  const { entity, id } = firstWrite;
  if (isVersion(firstWrite)) {
    const candidates = writes.slice(0, entityRegistry[entity].isLarge ? 1 : maxWriteCount);
    return takeWhile(candidates, (write) => write.entity === entity).filter(isVersion);
  }
  const version = (await findVersions(transaction, entity, [id])).get(id);
  if (version?.record) return [version];
  // The record was deleted after it was queued, and its deletion is a later write.
  dequeueWrites(transaction, 1);
  return takeBatch(transaction, maxWriteCount);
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
      removeQuotaRejections(transaction, [version]);
      const error = results[index]?.error;
      if (isUndoneImportBatch(version.record))
        await settleUndoneRows(transaction, version.id, Boolean(error));
      if (!error) continue;
      addRejectedWrite(transaction, { version, error });
      // A kept tombstone would hide the server's record, and make a second deletion a no-op.
      if (isFinalTombstone(version))
        await writeVersions(transaction, version.entity, [{ previous: version, next: undefined }]);
    }
    await adoptVersions(
      transaction,
      batch.flatMap(({ entity, id }, index) => {
        if (isQuotaRejection(results[index])) return [];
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
    const batch = await store.runTransaction((transaction) =>
      takeBatch(transaction, maxWriteCount),
    );
    const entity = batch[0]?.entity;
    if (!entity) return;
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
