import { entityRegistry, type EntityName, type EntityRecord } from '../entities';

/** One version of a record. A null `record` is a tombstone, which holds no health value. */
export interface RecordVersion {
  entity: EntityName;
  id: string;
  updatedAt: number;
  record: EntityRecord | null;
}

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
  return incoming.updatedAt > stored.updatedAt;
}
