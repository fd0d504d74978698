import { isDeepStrictEqual } from 'node:util';
import type { EntityName } from '@cairnwell/core/entities';
import {
  getImportBatchId,
  isUndoneImportBatch,
  type RecordVersion,
  type WriteResult,
} from '@cairnwell/core/sync';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { PoolClient } from 'pg';
import { runPipeline, type Database } from '../../db/database';
import { createValidationError } from '../../http/httpError';
import { createAccountDeletedError } from '../accounts/sessions';
import { addDoseLinks } from '../treatment/addDoseLinks';
import { mergeWrite, type Write } from './mergeWrite';
import { applyStorageQuota, countRecordBytes, measureStoredBytes } from './storageQuota';
import {
  listImportedVersions,
  lockUserRevision,
  readWriteSnapshot,
  upsertVersions,
  type WriteScope,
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

/** Leaves the transaction open if it throws. */
async function runWriteTransaction(
  scope: WriteScope & { client: PoolClient },
  writes: readonly Write[],
  quotaBytes: number,
): Promise<WriteResult[]> {
  const { client, entity } = scope;
  const ids = writes.map((write) => write.id);
  // The snapshot is a statement of its own, so that it includes the lock's previous holder's writes.
  const [, user, snapshot] = await runPipeline(client, () => [
    client.query('begin'),
    lockUserRevision(scope),
    readWriteSnapshot(scope, ids),
  ]);
  if (!user) throw createAccountDeletedError();
  const linkedWrites = await addDoseLinks(scope, snapshot, writes);
  const { results, changes, storedByteCount } = applyStorageQuota(
    mergeWrites(entity, snapshot, linkedWrites),
    {
      quotaBytes,
      storedByteCount: user.storedByteCount ?? (await measureStoredBytes(scope)),
      storedVersions: snapshot.versions,
    },
  );

  const undoneIds = changes.filter(({ record }) => isUndoneImportBatch(record)).map(({ id }) => id);
  const undoneVersions = await listImportedVersions(scope, undoneIds);
  const versions = [...undoneVersions.map((version) => ({ ...version, record: null })), ...changes];
  const byteCount = Math.max(0, storedByteCount - sumBy(undoneVersions, countRecordBytes));
  const hasChanged = versions.length > 0 || byteCount !== user.storedByteCount;
  // After a failed upsert, PostgreSQL answers `commit` with a rollback.
  await runPipeline(client, () => [
    hasChanged ? upsertVersions(scope, user.revision, versions, byteCount) : undefined,
    client.query('commit'),
  ]);
  return results;
}

/**
 * The only write path for synchronised records. Applies `writes` in order and atomically, and
 * returns one result per write. The user's row lock ensures that a merge never rests on stale rows
 * and that revisions become visible in order.
 */
export async function applyWrites(
  database: Database,
  userId: string,
  entity: EntityName,
  writes: readonly Write[],
  quotaBytes = Infinity,
): Promise<WriteResult[]> {
  const client = await database.$client.connect();
  try {
    const results = await runWriteTransaction({ client, userId, entity }, writes, quotaBytes);
    client.release();
    return results;
  } catch (error) {
    // Given an error, `release` closes the connection, which also ends its transaction.
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}
