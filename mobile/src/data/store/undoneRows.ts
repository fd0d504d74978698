import type { RecordVersion } from '@cairnwell/core/sync';
import { group } from 'd3-array';
import { rewindCursor } from './cursor';
import { writeVersions } from './recordVersions';
import { UNDONE_ROWS_PREFIX } from './storageKeys';
import type { Transaction } from './transaction';

/** Lists the `tombstones` that undoing a batch wrote, until the server answers that undo. */
export async function recordUndoneRows(
  transaction: Transaction,
  batchId: string,
  tombstones: readonly RecordVersion[],
): Promise<void> {
  await transaction.loadDocuments([UNDONE_ROWS_PREFIX + batchId]);
  if (tombstones.length > 0) transaction.setItems(UNDONE_ROWS_PREFIX + batchId, tombstones);
}

/** After a refusal, removes the batch's tombstones so that the next pull returns its rows. */
export async function settleUndoneRows(
  transaction: Transaction,
  batchId: string,
  isRefused: boolean,
): Promise<void> {
  const key = UNDONE_ROWS_PREFIX + batchId;
  await transaction.loadDocuments([key]);
  const tombstones = transaction.getItems<RecordVersion>(key);
  if (tombstones.length === 0) return;
  transaction.setItems(key, []);
  if (!isRefused) return;
  for (const [entity, versions] of group(tombstones, (tombstone) => tombstone.entity)) {
    const updates = versions.map((previous) => ({ previous, next: undefined }));
    await writeVersions(transaction, entity, updates);
  }
  rewindCursor(transaction);
}
