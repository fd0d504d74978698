import type { ErrorDetail } from '@cairnwell/core/api';
import { entityRegistry } from '@cairnwell/core/entities';
import { MAX_BATCH_WRITE_COUNT, type RecordVersion } from '@cairnwell/core/sync';
import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';
import { getOutboxKey, OUTBOX_PREFIX, REJECTED_WRITES_KEY } from './storageKeys';
import { getItems, listKeys, type StoreState } from './storeState';
import type { Transaction } from './transaction';

/** A write that the server refused. It is kept until the user retries or discards it. */
export interface RejectedWrite {
  version: RecordVersion;
  error: ErrorDetail;
}

/** A large record is queued by reference, and read from its own document when it is sent. */
export type QueuedWrite = RecordVersion | Pick<RecordVersion, 'entity' | 'id'>;

function toQueuedWrite(version: RecordVersion): QueuedWrite {
  const { entity, id, record } = version;
  return record && entityRegistry[entity].isLarge ? { entity, id } : version;
}

export function selectPendingWriteCount(state: StoreState): number {
  return sumBy(listKeys(state, OUTBOX_PREFIX), (key) => getItems(state.documents, key).length);
}

export function selectRejectedWrites(state: StoreState): readonly RejectedWrite[] {
  return getItems(state.documents, REJECTED_WRITES_KEY);
}

/** Returns the number of writes that the server lacks. */
export function selectUnsyncedCount(state: StoreState): number {
  return selectPendingWriteCount(state) + selectRejectedWrites(state).length;
}

/** Returns the queued writes, oldest first. */
export function listPendingWrites(transaction: Transaction): QueuedWrite[] {
  return transaction
    .listKeys(OUTBOX_PREFIX)
    .flatMap((key) => transaction.getItems<QueuedWrite>(key));
}

export function enqueueWrites(transaction: Transaction, versions: readonly RecordVersion[]): void {
  const lastSequenceNumber = Number(
    transaction.listKeys(OUTBOX_PREFIX).at(-1)?.slice(OUTBOX_PREFIX.length) ?? 0,
  );
  chunk(versions.map(toQueuedWrite), MAX_BATCH_WRITE_COUNT).forEach((items, chunkIndex) => {
    transaction.setItems(getOutboxKey(lastSequenceNumber + 1 + chunkIndex), items);
  });
}

/** Removes the oldest `writeCount` writes. */
export function dequeueWrites(transaction: Transaction, writeCount: number): void {
  let remainingCount = writeCount;
  for (const key of transaction.listKeys(OUTBOX_PREFIX)) {
    if (remainingCount <= 0) return;
    const versions = transaction.getItems<QueuedWrite>(key);
    transaction.setItems(key, versions.slice(remainingCount));
    remainingCount -= versions.length;
  }
}

export function addRejectedWrite(transaction: Transaction, rejectedWrite: RejectedWrite): void {
  transaction.setItems(REJECTED_WRITES_KEY, [
    ...transaction.getItems<RejectedWrite>(REJECTED_WRITES_KEY),
    rejectedWrite,
  ]);
}

export function removeRejectedWrite(transaction: Transaction, rejectedWrite: RejectedWrite): void {
  transaction.setItems(
    REJECTED_WRITES_KEY,
    transaction
      .getItems<RejectedWrite>(REJECTED_WRITES_KEY)
      .filter((item) => item !== rejectedWrite),
  );
}
