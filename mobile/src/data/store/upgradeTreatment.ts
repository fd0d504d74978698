import type { EntityName, EntityRecord } from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';
import { upgradeTreatmentRecords } from '@cairnwell/core/treatmentUpgrade';
import { group } from 'd3-array';
import { enqueueWrites, listPendingWrites } from './outbox';
import { writeVersions } from './recordVersions';
import { getRecordPrefix, OUTBOX_PREFIX } from './storageKeys';
import type { Transaction } from './transaction';

async function listRecords<Name extends EntityName>(
  transaction: Transaction,
  entity: Name,
): Promise<EntityRecord<Name>[]> {
  const keys = transaction.listKeys(getRecordPrefix(entity));
  await transaction.loadDocuments(keys);
  return keys.flatMap((key) => transaction.getItems<EntityRecord<Name>>(key));
}

function getSplitFromPlanId({ record }: RecordVersion): string | null {
  return record && 'splitFromPlanId' in record ? record.splitFromPlanId : null;
}

/**
 * Converts the treatment records and their queued writes as the server converts its own, so that
 * they work offline until the next pull brings the server's result. Past periods come from the
 * server, unless a queued edit of their plan means that it could not infer them.
 */
export async function upgradeTreatment(transaction: Transaction): Promise<void> {
  const queuedIds = new Set(listPendingWrites(transaction).map(({ id }) => id));
  const versions = upgradeTreatmentRecords({
    plans: await listRecords(transaction, 'medicationPlan'),
    doses: await listRecords(transaction, 'doseEntry'),
    packs: await listRecords(transaction, 'supplyPack'),
  }).filter((version) => {
    const planId = getSplitFromPlanId(version);
    return planId === null || queuedIds.has(planId);
  });
  for (const [entity, entityVersions] of group(versions, (version) => version.entity)) {
    // No record changes its partition, so none needs to be removed from one.
    const updates = entityVersions.map((next) => ({ previous: undefined, next }));
    await writeVersions(transaction, entity, updates);
  }

  const versionsById = new Map(versions.map((version) => [version.id, version]));
  for (const key of transaction.listKeys(OUTBOX_PREFIX)) {
    const writes = transaction.getItems<RecordVersion>(key).map((write) => {
      const version = versionsById.get(write.id);
      return version?.updatedAt === write.updatedAt ? version : write;
    });
    transaction.setItems(key, writes);
  }
  enqueueWrites(transaction, versions.filter(getSplitFromPlanId));
}
