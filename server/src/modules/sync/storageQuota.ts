import type { ErrorDetail } from '@cairnwell/core/api';
import { ENTITY_NAMES } from '@cairnwell/core/entities';
import { QUOTA_EXCEEDED_CODE, type RecordVersion, type WriteResult } from '@cairnwell/core/sync';
import { getEntityTableName, listStoredFields } from './entitySql';
import type { WriteScope } from './writeQueries';

/** A row's header, keys and index entries. A tombstone takes only this. */
const ROW_OVERHEAD_BYTES = 200;
/** Edits may exceed the quota by this factor, so that a full account can still be corrected. */
const EDIT_QUOTA_FACTOR = 1.1;

const NEW_RECORD_ERROR: ErrorDetail = {
  code: QUOTA_EXCEEDED_CODE,
  message:
    'Your account is full, so this is kept only on this phone. Remove some older entries, then try again.',
};
const EDIT_ERROR: ErrorDetail = {
  code: 'too_large',
  message: 'Your account is too full for this change. Remove some older entries, then try again.',
};

interface MergedWrites {
  results: WriteResult[];
  changes: RecordVersion[];
}

interface QuotaState {
  quotaBytes: number;
  storedByteCount: number;
  storedVersions: readonly RecordVersion[];
}

/**
 * Returns the first `storedByteCount` of an account that has none. It reads every row of the user,
 * but no out-of-line value such as a route's points.
 */
export async function measureStoredBytes({ client, userId }: WriteScope): Promise<number> {
  const sizeQueries = ENTITY_NAMES.map((entity) => {
    const sizes = listStoredFields(entity).map(
      ({ column }) => `coalesce(pg_column_size(${column}), 0)`,
    );
    return `select ${sizes.join(' + ')} from ${getEntityTableName(entity)} where user_id = $1`;
  });
  const { rows } = await client.query<{ total: string | null }>(
    `select sum(size + ${ROW_OVERHEAD_BYTES}) as total from (
      select 0 as size from tombstones where user_id = $1
      union all ${sizeQueries.join(' union all ')}) as sizes`,
    [userId],
  );
  return Number(rows[0]?.total ?? 0);
}

/** Returns the bytes that deleting `version` frees. */
export function countRecordBytes(version: RecordVersion): number {
  return version.record ? Buffer.byteLength(JSON.stringify(version)) : 0;
}

function calculateGrowth(stored: RecordVersion | null, change: RecordVersion): number {
  return countRecordBytes(change) + (stored ? -countRecordBytes(stored) : ROW_OVERHEAD_BYTES);
}

/**
 * Refuses the changes that do not fit, and returns the user's next `storedByteCount`. A deletion is
 * never refused, but a full account stores no tombstone for an id that it does not hold.
 */
export function applyStorageQuota(
  { results, changes }: MergedWrites,
  { quotaBytes, storedByteCount, storedVersions }: QuotaState,
): MergedWrites & { storedByteCount: number } {
  const storedById = new Map(storedVersions.map((version) => [version.id, version]));
  let byteCount = storedByteCount;
  const acceptedChanges: RecordVersion[] = [];
  const refusalsById = new Map<string | undefined, WriteResult>();
  for (const change of changes) {
    const stored = storedById.get(change.id) ?? null;
    const growth = calculateGrowth(stored, change);
    const limitBytes = stored?.record ? quotaBytes * EDIT_QUOTA_FACTOR : quotaBytes;
    if (growth <= 0 || byteCount + growth <= limitBytes) {
      acceptedChanges.push(change);
      byteCount += growth;
    } else if (change.record) {
      refusalsById.set(change.id, {
        stored,
        error: stored?.record ? EDIT_ERROR : NEW_RECORD_ERROR,
      });
    }
  }
  return {
    results: results.map((result) => refusalsById.get(result.stored?.id) ?? result),
    changes: acceptedChanges,
    storedByteCount: byteCount,
  };
}
