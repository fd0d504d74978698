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
  if (stored?.record && entityRegistry[stored.entity].fieldMerge) {
    const { record, fieldStamps } = incoming;
    if (record && !isDeletedBefore(stored, incoming) && !isDeletedBefore(incoming, stored))
      return mergeFields(stored, incoming);
    if (!record && fieldStamps && !hasSeenStamps(fieldStamps, getFieldStamps(stored)))
      return stored;
  }
  return !stored || shouldReplaceVersion(stored, incoming) ? incoming : stored;
}
