import type { EntityName } from '@cairnwell/core/entities';
import {
  getImportBatchId,
  isUndoneImportBatch,
  shouldReplaceVersion,
  type RecordVersion,
  type WriteResult,
} from '@cairnwell/core/sync';
import { eq } from 'drizzle-orm';
import { runOnConnection, type Database } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { createAccountDeletedError } from '../accounts/sessions';
import { insertNewRecord } from './insertNewRecord';
import { validateWrite, type ValidatedWrite, type Write } from './validateWrite';
import {
  commitVersions,
  listImportTombstones,
  readWriteSnapshot,
  type WriteScope,
} from './writeQueries';

/** Returns undefined unless `writes` is one new record that no import affects. */
async function attemptInsert(
  scope: WriteScope,
  writes: readonly ValidatedWrite[],
): Promise<WriteResult[] | undefined> {
  const version = writes.length === 1 ? writes[0]?.version : undefined;
  if (!version?.record) return undefined;
  if (getImportBatchId(version.record) || isUndoneImportBatch(version.record)) return undefined;
  return (await insertNewRecord(scope, version.record)) ? [{ stored: version }] : undefined;
}

/** Reads, merges and commits. Returns undefined when another write of the user intervened. */
async function attemptWrites(
  scope: WriteScope,
  writes: readonly ValidatedWrite[],
): Promise<WriteResult[] | undefined> {
  const ids = writes.map((write) => write.id);
  const batchIds = writes.flatMap(({ version }) => getImportBatchId(version?.record ?? null) ?? []);
  const snapshot = await readWriteSnapshot(scope, ids, batchIds);
  if (!snapshot) throw createAccountDeletedError();

  const storedById = new Map(snapshot.versions.map((version) => [version.id, version]));
  const changesById = new Map<string, RecordVersion>();
  const results = writes.map(({ id, version, error }): WriteResult => {
    if (version && shouldReplaceVersion(storedById.get(id), version)) {
      const batchId = getImportBatchId(version.record);
      const isBatchUndone = batchId !== null && snapshot.undoneBatchIds.includes(batchId);
      const nextVersion = isBatchUndone ? { ...version, record: null } : version;
      storedById.set(id, nextVersion);
      changesById.set(id, nextVersion);
    }
    return { stored: storedById.get(id) ?? null, error };
  });
  if (changesById.size === 0) return results;

  const changes = [...changesById.values()];
  const undoneIds = changes.filter(({ record }) => isUndoneImportBatch(record)).map(({ id }) => id);
  const tombstones = await listImportTombstones(scope, undoneIds);
  const isCommitted = await commitVersions(scope, snapshot.revision, [...tombstones, ...changes]);
  return isCommitted ? results : undefined;
}

/**
 * The only write path for synchronised records. Applies `writes` in order and atomically, and
 * returns one result per write.
 *
 * Every commit increments the user's revision by compare-and-swap, so a merge never rests on stale
 * rows and revisions become visible in order. One new record, the usual call, takes one statement;
 * any other call reads, merges and commits. After a conflict it repeats once under the user's row
 * lock, where it cannot conflict again.
 */
export async function applyWrites(
  database: Database,
  userId: string,
  entity: EntityName,
  writes: readonly Write[],
): Promise<WriteResult[]> {
  const validatedWrites = writes.map((write) => validateWrite(entity, write));
  const scope = { client: database.$client, userId, entity };
  const results =
    (await attemptInsert(scope, validatedWrites)) ?? (await attemptWrites(scope, validatedWrites));
  if (results) return results;

  const retryResults = await runOnConnection(database, (connection) =>
    connection.transaction(async (transaction) => {
      await transaction
        .select({ id: users.id })
        .from(users)
        .where(eq(users.id, userId))
        .for('no key update');
      return attemptWrites({ ...scope, client: connection.$client }, validatedWrites);
    }),
  );
  if (!retryResults) throw new Error(`revision changed under the row lock for entity=${entity}`);
  return retryResults;
}
