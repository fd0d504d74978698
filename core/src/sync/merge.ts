import { entityRegistry, type EntityRecord } from '../entities';
import { mergeFields } from './fieldMerge';
import { getFieldStamps, hasSeenStamps, isLaterStamp } from './fieldStamps';
import type { RecordVersion, UnvalidatedVersion } from './recordVersion';

export function isUndoneImportBatch(record: EntityRecord | null | undefined): boolean {
  return (
    record !== null && record !== undefined && 'status' in record && record.status === 'undone'
  );
}

export function getImportBatchId(record: EntityRecord | null): string | null {
  return record && 'importBatchId' in record ? record.importBatchId : null;
}

export function isFinalTombstone(version: RecordVersion): boolean {
  return version.record === null && entityRegistry[version.entity].deletePolicy === 'final';
}

function getPrecedence(version: RecordVersion): number {
  if (isUndoneImportBatch(version.record)) return 2;
  return isFinalTombstone(version) ? 1 : 0;
}

/**
 * Decides whether `incoming` replaces `stored`.
 *
 * Invariants: an undone import batch and a final tombstone are terminal, whatever the clocks say.
 * Otherwise the greater `updatedAt` wins and a tie keeps `stored`, so a repeated write is a no-op.
 */
export function shouldReplaceVersion(
  stored: RecordVersion | undefined,
  incoming: RecordVersion,
): boolean {
  if (!stored) return true;
  const storedPrecedence = getPrecedence(stored);
  const incomingPrecedence = getPrecedence(incoming);
  if (storedPrecedence > 0 || incomingPrecedence > 0) return incomingPrecedence > storedPrecedence;
  return isLaterStamp(incoming.updatedAt, stored.updatedAt);
}

/** True when `version` predates a deletion after which `other` was created. */
function isDeletedBefore(version: RecordVersion, other: RecordVersion): boolean {
  const deletedAt = other.fieldStamps?.deletedAt;
  return deletedAt !== undefined && !isLaterStamp(version.updatedAt, deletedAt);
}

/**
 * Returns the result of writing `incoming` over `stored`: one of the two, or their merged fields.
 * A tombstone with `fieldStamps` undoes a creation, and so spares a record with other changes.
 */
export function mergeVersions(
  stored: RecordVersion | undefined,
  incoming: RecordVersion,
): UnvalidatedVersion {
  if (!stored) return incoming;
  const winner = shouldReplaceVersion(stored, incoming) ? incoming : stored;
  if (!entityRegistry[stored.entity].fieldMerge) return winner;
  if (!incoming.record) {
    const { fieldStamps } = incoming;
    return fieldStamps && !hasSeenStamps(fieldStamps, getFieldStamps(stored)) ? stored : winner;
  }
  if (stored.record) {
    const isRecreated = isDeletedBefore(stored, incoming) || isDeletedBefore(incoming, stored);
    return isRecreated ? winner : mergeFields(stored, incoming);
  }
  if (winner === stored) return stored;
  // Without `deletedAt`, a repeated write from before the deletion would merge in again.
  const deletedAt = Math.max(stored.updatedAt, incoming.fieldStamps?.deletedAt ?? 0);
  return { ...incoming, fieldStamps: { ...getFieldStamps(incoming), deletedAt } };
}
