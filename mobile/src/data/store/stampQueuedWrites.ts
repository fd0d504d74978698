import { entityRegistry, getFieldDefaults } from '@cairnwell/core/entities';
import { stampChangedFields, type RecordVersion } from '@cairnwell/core/sync';
import { getInheritedStamps } from './nextVersion';
import { findVersions, writeVersions } from './recordVersions';
import { OUTBOX_PREFIX } from './storageKeys';
import type { Transaction } from './transaction';

function stampWrite(write: RecordVersion, previous: RecordVersion | undefined): RecordVersion {
  const { entity, updatedAt, record } = write;
  if (!previous || !record) return write;
  const newStamps = stampChangedFields(
    entity,
    previous.record ?? getFieldDefaults(entity),
    record,
    {
      stamp: updatedAt,
      editId: String(updatedAt),
    },
  );
  return { ...write, fieldStamps: { ...getInheritedStamps(previous), ...newStamps } };
}

/**
 * Limits each queued write of a whole record to the fields in which it differs from the write
 * before it. A record's first queued write stays whole: schema version 1 overwrote the version
 * that it changed, so no field of it can be shown to be unchanged.
 */
export async function stampQueuedWrites(transaction: Transaction): Promise<void> {
  const lastWritesById = new Map<string, RecordVersion>();
  for (const key of transaction.listKeys(OUTBOX_PREFIX)) {
    const writes = transaction.getItems<RecordVersion>(key).map((write) => {
      if (!entityRegistry[write.entity].fieldMerge) return write;
      const stampedWrite = stampWrite(write, lastWritesById.get(write.id));
      lastWritesById.set(write.id, stampedWrite);
      return stampedWrite;
    });
    transaction.setItems(key, writes);
  }

  // The next edit inherits the stamps of the stored record.
  for (const { entity, id, fieldStamps } of lastWritesById.values()) {
    const previous = (await findVersions(transaction, entity, [id])).get(id);
    if (previous && fieldStamps)
      await writeVersions(transaction, entity, [{ previous, next: { ...previous, fieldStamps } }]);
  }
}
