import { ENTITY_NAMES, entityRegistry, type EntityName } from '@cairnwell/core/entities';
import {
  getImportBatchId,
  isFinalTombstone,
  isUndoneImportBatch,
  shouldReplaceVersion,
  type RecordVersion,
} from '@cairnwell/core/sync';
import { group } from 'd3-array';
import type { LocalStore } from './localStore';
import { buildNextVersion } from './nextVersion';
import { enqueueWrites, removeRejectedWrite, type RejectedWrite } from './outbox';
import { removeQuotaRejections } from './quotaRejections';
import { deleteRecord, type RecordChange } from './recordChanges';
import { findVersions, listVersions, writeVersions } from './recordVersions';
import { DEVICE_VALUE_PREFIX } from './storageKeys';
import type { Transaction } from './transaction';
import { recordUndoneRows } from './undoneRows';

export interface AppliedChange {
  previous: RecordVersion | undefined;
  next: RecordVersion;
}

export interface CommitOptions {
  /** Small unsynchronised values to store atomically with the records. `undefined` removes one. */
  deviceValues?: Record<string, unknown>;
  /** The rejected write that these changes retry or discard. */
  resolvedRejection?: RejectedWrite;
}

async function applyEntityChanges(
  transaction: Transaction,
  entity: EntityName,
  changes: readonly RecordChange[],
  now: number,
  createId: () => string,
): Promise<AppliedChange[]> {
  const storedVersions = await findVersions(
    transaction,
    entity,
    changes.flatMap((change) => (change.type === 'create' ? [] : change.id)),
  );
  const appliedChanges = new Map<string, AppliedChange>();
  for (const change of changes) {
    const id = change.id ?? createId();
    const current = appliedChanges.get(id)?.next ?? storedVersions.get(id);
    const next = buildNextVersion(change, current, { id, now, createId });
    if (next && shouldReplaceVersion(current, next))
      appliedChanges.set(id, { previous: storedVersions.get(id), next });
  }
  const updates = [...appliedChanges.values()];
  await writeVersions(transaction, entity, updates);
  removeQuotaRejections(
    transaction,
    updates.map(({ next }) => next),
  );
  return updates;
}

async function listImportDeletions(
  transaction: Transaction,
  batchId: string,
): Promise<RecordChange[]> {
  const deletions: RecordChange[] = [];
  for (const entity of ENTITY_NAMES.filter((name) => entityRegistry[name].isImportable)) {
    for (const { id, record } of await listVersions(transaction, entity)) {
      if (getImportBatchId(record) === batchId) deletions.push(deleteRecord(entity, id));
    }
  }
  return deletions;
}

/** True when `id` has been stored or deleted, so that `insertRecord` would have no effect. */
export function hasStoredVersion(
  store: LocalStore,
  entity: EntityName,
  id: string,
): Promise<boolean> {
  return store.runTransaction(async (transaction) =>
    (await findVersions(transaction, entity, [id])).has(id),
  );
}

/**
 * Validates `changes` and stores them with their outbox entry in one atomic write. New records of
 * one commit share their `updatedAt`. Resolves, once they are on disk, with the effective changes.
 */
export function commitChanges(
  store: LocalStore,
  changes: readonly RecordChange[],
  { deviceValues = {}, resolvedRejection }: CommitOptions = {},
): Promise<AppliedChange[]> {
  return store.runTransaction(async (transaction) => {
    const now = store.options.getNow();

    async function applyChanges(recordChanges: readonly RecordChange[]): Promise<AppliedChange[]> {
      const results: AppliedChange[][] = [];
      for (const [entity, entityChanges] of group(recordChanges, (change) => change.entity)) {
        results.push(
          await applyEntityChanges(transaction, entity, entityChanges, now, store.options.createId),
        );
      }
      return results.flat();
    }

    const appliedChanges = await applyChanges(changes);
    enqueueWrites(
      transaction,
      appliedChanges.map(({ next }) => next),
    );
    // The server deletes an undone batch's records itself, so these deletions are not queued.
    for (const { next: batch } of appliedChanges) {
      if (!isUndoneImportBatch(batch.record)) continue;
      const deletions = await applyChanges(await listImportDeletions(transaction, batch.id));
      await recordUndoneRows(
        transaction,
        batch.id,
        deletions.map(({ next }) => next),
      );
    }
    for (const [name, value] of Object.entries(deviceValues))
      transaction.setValue(DEVICE_VALUE_PREFIX + name, value);
    if (resolvedRejection) removeRejectedWrite(transaction, resolvedRejection);
    return appliedChanges;
  });
}

/**
 * Returns the changes that undo `appliedChanges`. A finally deleted record returns under a new id;
 * records that shared an id, such as a workout and its route, share the new one, and so does
 * a field that referred to it.
 */
export function invertChanges(
  appliedChanges: readonly AppliedChange[],
  createId: () => string,
): RecordChange[] {
  const newIds = new Map<unknown, string>(
    appliedChanges
      .filter(({ next }) => isFinalTombstone(next))
      .map(({ next }) => [next.id, createId()]),
  );
  return appliedChanges.flatMap(({ previous, next }): RecordChange | [] => {
    const { entity, id } = next;
    if (next.record && entityRegistry[entity].fieldMerge)
      return { type: 'revert', entity, id, previous, next };
    if (!previous?.record) return next.record ? deleteRecord(entity, id) : [];
    const references = Object.entries(previous.record).flatMap(([field, value]) =>
      field !== 'id' && newIds.has(value) ? [[field, newIds.get(value)]] : [],
    );
    const restoredId = isFinalTombstone(next) ? newIds.get(id) : undefined;
    return {
      type: 'restore',
      entity,
      id: restoredId ?? id,
      version: { ...previous, record: { ...previous.record, ...Object.fromEntries(references) } },
    };
  });
}
