import type { MedicationPlan } from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';
import { listMissingPlanVersions } from '@cairnwell/core/treatmentUpgrade';
import { enqueueWrites } from '../store/outbox';
import { listRecords } from '../store/recordVersions';
import { PROVISIONAL_PLANS_KEY } from '../store/storageKeys';
import type { Transaction } from '../store/transaction';
import { adoptVersions } from './adoptVersions';

/**
 * Call it for each page of a pull. After the last, it removes the periods that only this device's
 * migration inferred, and queues those that correct the server's plans.
 */
export async function settleProvisionalPlans(
  transaction: Transaction,
  pageVersions: readonly RecordVersion[],
  hasMore: boolean,
): Promise<void> {
  const storedPlans = transaction.getItems<MedicationPlan>(PROVISIONAL_PLANS_KEY);
  if (storedPlans.length === 0) return;
  const pageIds = new Set(pageVersions.map(({ id }) => id));
  const plans = storedPlans.filter(
    ({ id, splitFromPlanId }) => !splitFromPlanId || !pageIds.has(id),
  );
  transaction.setItems(PROVISIONAL_PLANS_KEY, hasMore ? plans : []);
  if (hasMore) return;

  const entity = 'medicationPlan' as const;
  const localIds = plans.flatMap(({ id, splitFromPlanId }) => (splitFromPlanId ? id : []));
  const serverPlans = (await listRecords(transaction, entity)).filter(
    ({ id }) => !localIds.includes(id),
  );
  const missingVersions = listMissingPlanVersions(serverPlans, plans);
  await adoptVersions(transaction, [
    ...localIds.map((id) => ({ entity, id, stored: null })),
    ...missingVersions.map((stored) => ({ entity, id: stored.id, stored })),
  ]);
  enqueueWrites(transaction, missingVersions);
}
