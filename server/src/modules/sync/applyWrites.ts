import { isDeepStrictEqual } from 'node:util';
import type { EntityName } from '@cairnwell/core/entities';
import {
  getImportBatchId,
  isUndoneImportBatch,
  type RecordVersion,
  type WriteResult,
} from '@cairnwell/core/sync';
import { runOnConnection, type Database } from '../../db/database';
import { createValidationError } from '../../http/httpError';
import { createAccountDeletedError } from '../accounts/sessions';
import { addDoseLinks } from '../treatment/addDoseLinks';
import { mergeWrite, type Write } from './mergeWrite';
import { applyStorageQuota } from './storageQuota';
import {
  listImportTombstones,
  lockUserRevision,
  readWriteSnapshot,
  upsertVersions,
  type WriteSnapshot,
} from './writeQueries';

/** Returns one result per write, and the final version of each id that changed. */
function mergeWrites(
  entity: EntityName,
  snapshot: WriteSnapshot,
  writes: readonly Write[],
): { results: WriteResult[]; changes: RecordVersion[] } {
  const storedById = new Map(snapshot.versions.map((version) => [version.id, version]));
  const undoneBatchIds = new Set<string | null>(snapshot.undoneBatchIds);
  const changesById = new Map<string, RecordVersion>();
  const results = writes.map((write): WriteResult => {
    const stored = changesById.get(write.id) ?? storedById.get(write.id);
    const { version, issues } = mergeWrite(entity, stored, write);
    if (issues) return { stored: stored ?? null, error: createValidationError(issues).detail };
    if (isDeepStrictEqual(version, stored)) return { stored: version };
    const isBatchUndone = undoneBatchIds.has(getImportBatchId(version.record));
    const nextVersion = isBatchUndone ? { ...version, record: null } : version;
    changesById.set(write.id, nextVersion);
    return { stored: nextVersion };
  });
  return { results, changes: [...changesById.values()] };
}

/**
 * The only write path for synchronised records. Applies `writes` in order and atomically, and
 * returns one result per write. The user's row lock ensures that a merge never rests on stale rows
 * and that revisions become visible in order.
 */
export function applyWrites(
  database: Database,
  userId: string,
  entity: EntityName,
  writes: readonly Write[],
  quotaBytes = Infinity,
): Promise<WriteResult[]> {
  return runOnConnection(database, (connection) =>
    connection.transaction(async () => {
      const scope = { client: connection.$client, userId, entity };
      const user = await lockUserRevision(scope);
      if (!user) throw createAccountDeletedError();
      const ids = writes.map((write) => write.id);
      const snapshot = await readWriteSnapshot(scope, ids);
      const linkedWrites = await addDoseLinks(scope, snapshot, writes);
      const { results, changes, storedByteCount } = await applyStorageQuota(
        scope,
        mergeWrites(entity, snapshot, linkedWrites),
        { quotaBytes, storedByteCount: user.storedByteCount, storedVersions: snapshot.versions },
      );
      if (changes.length === 0) return results;

      const undoneIds = changes
        .filter(({ record }) => isUndoneImportBatch(record))
        .map(({ id }) => id);
      const tombstones = await listImportTombstones(scope, undoneIds);
      await upsertVersions(scope, user.revision, [...tombstones, ...changes], storedByteCount);
      return results;
    }),
  );
}
