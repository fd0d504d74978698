import { QUOTA_EXCEEDED_CODE, type RecordVersion } from '@cairnwell/core/sync';
import type { RejectedWrite } from './outbox';
import { REJECTED_WRITES_KEY } from './storageKeys';
import type { Transaction } from './transaction';

/** True for a valid new record that a full account refused. It stays in the store, unsynced. */
export function isQuotaRejection(
  result: Partial<Pick<RejectedWrite, 'error'>> | undefined,
): boolean {
  return result?.error?.code === QUOTA_EXCEEDED_CODE;
}

/** Removes the quota rejections that `versions` supersede, whose retry would undo those changes. */
export function removeQuotaRejections(
  transaction: Transaction,
  versions: readonly RecordVersion[],
): void {
  const rejectedWrites = transaction.getItems<RejectedWrite>(REJECTED_WRITES_KEY);
  if (rejectedWrites.length === 0) return;
  const getKey = ({ entity, id }: RecordVersion): string => `${entity}/${id}`;
  const keys = new Set(versions.map(getKey));
  const remainingWrites = rejectedWrites.filter(
    (write) => !isQuotaRejection(write) || !keys.has(getKey(write.version)),
  );
  if (remainingWrites.length < rejectedWrites.length)
    transaction.setItems(REJECTED_WRITES_KEY, remainingWrites);
}
