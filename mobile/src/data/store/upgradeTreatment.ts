import type { RecordVersion } from '@cairnwell/core/sync';
import { listDependentVersions, upgradeTreatmentRecords } from '@cairnwell/core/treatmentUpgrade';
import { group } from 'd3-array';
import { enqueueWrites, listPendingWrites } from './outbox';
import { listRecords, writeVersions } from './recordVersions';
import { OUTBOX_PREFIX, PROVISIONAL_PLANS_KEY } from './storageKeys';
import type { Transaction } from './transaction';

/**
 * Converts the treatment records and their queued writes as the server converts its own, so that
 * they work offline until the next pull brings the server's result. What the server cannot infer
 * without the queued writes is queued after them.
 */
export async function upgradeTreatment(transaction: Transaction): Promise<void> {
  const queuedIds = new Set(listPendingWrites(transaction).map(({ id }) => id));
  const records = {
    plans: await listRecords(transaction, 'medicationPlan'),
    doses: await listRecords(transaction, 'doseEntry'),
    packs: await listRecords(transaction, 'supplyPack'),
  };
  const dependentVersions = listDependentVersions(records, queuedIds);
  const versionsById = new Map(
    [...upgradeTreatmentRecords(records), ...dependentVersions].map((version) => [
      version.id,
      version,
    ]),
  );
  const versions = [...versionsById.values()];
  for (const [entity, entityVersions] of group(versions, (version) => version.entity)) {
    // No record changes its partition, so none needs to be removed from one.
    const updates = entityVersions.map((next) => ({ previous: undefined, next }));
    await writeVersions(transaction, entity, updates);
  }

  for (const key of transaction.listKeys(OUTBOX_PREFIX)) {
    const writes = transaction.getItems<RecordVersion>(key).map((write) => {
      const version = versionsById.get(write.id);
      return version?.updatedAt === write.updatedAt ? version : write;
    });
    transaction.setItems(key, writes);
  }
  enqueueWrites(transaction, dependentVersions);
  transaction.setItems(
    PROVISIONAL_PLANS_KEY,
    versions.flatMap(({ entity, record }) => (entity === 'medicationPlan' && record) || []),
  );
}
