import { moveEntry, type EntityName, type EntityRecord } from '@cairnwell/core/entities';
import { proposeDoseLinks } from '@cairnwell/core/medication';
import type { EntryTime } from '@cairnwell/core/time';
import { patchRecord, readTreatmentRecords, type LocalStore, type RecordChange } from '@/data';

/** A dose's plan and planned date came from its wrong time, so they are proposed again. */
export async function buildMoveChange(
  store: LocalStore,
  entity: EntityName,
  record: EntityRecord,
  entryTime: EntryTime,
): Promise<RecordChange> {
  const movedRecord = moveEntry(entity, record, entryTime);
  if (!('plannedDate' in movedRecord)) return patchRecord(entity, record.id, movedRecord);
  const { planId, plannedDate } = proposeDoseLinks(await readTreatmentRecords(store), movedRecord);
  return patchRecord('doseEntry', record.id, { ...movedRecord, planId, plannedDate });
}
