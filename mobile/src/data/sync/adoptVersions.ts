import type { EntityName } from '@cairnwell/core/entities';
import { isFinalTombstone, type RecordVersion } from '@cairnwell/core/sync';
import { group } from 'd3-array';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { listPendingWrites } from '../store/outbox';
import { findVersions, writeVersions, type VersionUpdate } from '../store/recordVersions';
import type { Transaction } from '../store/transaction';

/** What the server holds for one id; `stored` is null if it holds nothing. */
export interface ServerVersion {
  entity: EntityName;
  id: string;
  stored: RecordVersion | null;
}

/**
 * Replaces local versions with the server's. An id with a pending write is left alone, because
 * pushing that write returns the merged version. A final tombstone is never replaced.
 */
export async function adoptVersions(
  transaction: Transaction,
  serverVersions: readonly ServerVersion[],
): Promise<void> {
  const pendingWrites = group(listPendingWrites(transaction), (write) => write.entity);
  for (const [entity, versions] of group(serverVersions, (version) => version.entity)) {
    const storedById = new Map(versions.map(({ id, stored }) => [id, stored ?? undefined]));
    for (const { id } of pendingWrites.get(entity) ?? []) storedById.delete(id);
    const localVersions = await findVersions(transaction, entity, [...storedById.keys()]);
    const updates: VersionUpdate[] = [];
    for (const [id, next] of storedById) {
      const previous = localVersions.get(id);
      if (previous && isFinalTombstone(previous)) continue;
      if (!isEqual(previous, next)) updates.push({ previous, next });
    }
    await writeVersions(transaction, entity, updates);
  }
}
