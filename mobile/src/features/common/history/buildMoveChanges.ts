import { moveEntry, type EntityName, type EntityRecord } from '@cairnwell/core/entities';
import { proposeDoseLinks } from '@cairnwell/core/medication';
import { getScheduledDoseId } from '@cairnwell/core/otherMedicines';
import { toLocalDate, type EntryTime } from '@cairnwell/core/time';
import { getCheckinId } from '@cairnwell/core/wellbeing';
import {
  deleteRecord,
  patchRecord,
  putRecord,
  readRecord,
  readTreatmentRecords,
  type LocalStore,
  type RecordChange,
} from '@/data';

/** Also replaces what came from the wrong time: a derived id, or a dose's plan and planned date. */
async function buildMovedRecord(
  store: LocalStore,
  entity: EntityName,
  record: EntityRecord,
  entryTime: EntryTime,
): Promise<EntityRecord> {
  const date = toLocalDate(entryTime.timestamp, entryTime.utcOffsetMinutes);
  if ('mood' in record) return { ...record, id: getCheckinId(date), date };
  const movedRecord = moveEntry(entity, record, entryTime);
  if ('scheduledTime' in movedRecord && movedRecord.scheduledTime) {
    const id = getScheduledDoseId(movedRecord.medicineId, date, movedRecord.scheduledTime);
    return { ...movedRecord, id, scheduledDate: date };
  }
  if (!('plannedDate' in movedRecord)) return movedRecord;
  const { planId, plannedDate } = proposeDoseLinks(await readTreatmentRecords(store), movedRecord);
  return { ...movedRecord, planId, plannedDate };
}

/** Returns null when the move would replace that day's own check-in or scheduled dose. */
export async function buildMoveChanges(
  store: LocalStore,
  entity: EntityName,
  record: EntityRecord,
  entryTime: EntryTime,
): Promise<RecordChange[] | null> {
  const movedRecord = await buildMovedRecord(store, entity, record, entryTime);
  if (movedRecord.id === record.id) return [patchRecord(entity, record.id, movedRecord)];
  if (await readRecord(store, entity, movedRecord.id)) return null;
  return [putRecord(entity, movedRecord.id, movedRecord), deleteRecord(entity, record.id)];
}
