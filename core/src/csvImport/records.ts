import { sort } from 'd3-array';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../entities';
import type { CustomSymptom, DoseEntry, EntityFields, ImportBatch } from '../entities';
import { createManualReading } from '../measurements';
import { proposeDoseLinks, type TreatmentRecords } from '../medication';
import type { ImportRow } from './types';

interface BatchDetails {
  batchId: string;
  fileName: string;
  skippedRowCount: number;
  now: number;
  treatment: TreatmentRecords;
  getCustomSymptomId: (name: CustomSymptom['name']) => string;
}

interface BatchRecords {
  batch: EntityFields<'importBatch'>;
  doses: EntityFields<'doseEntry'>[];
  readings: EntityFields<'weightReading'>[];
  symptoms: EntityFields<'symptomEntry'>[];
}

/** Leaves no unpaired surrogate at the end. */
const truncateText = (text: string, maxLength: number): string =>
  text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');

export function buildBatchRecords(rows: readonly ImportRow[], details: BatchDetails): BatchRecords {
  const { treatment, now: createdAt, skippedRowCount: rowsSkipped } = details;
  const fileName = truncateText(details.fileName.trim(), MAX_NAME_LENGTH) || 'CSV';
  const batch = { fileName, createdAt, rowsImported: rows.length, rowsSkipped };
  const records: Omit<BatchRecords, 'batch'> = { doses: [], readings: [], symptoms: [] };
  const doses = [...treatment.doses];
  for (const row of sort(rows, ({ timestamp }) => timestamp)) {
    const { timestamp, utcOffsetMinutes, hasTime } = row;
    const base = { source: 'import', importBatchId: details.batchId, utcOffsetMinutes } as const;
    if (row.type === 'dose') {
      const { drugName, doseMg, status } = row;
      const draft = { ...base, drugName, doseMg, status, takenAt: timestamp, hasTime, createdAt };
      const links = proposeDoseLinks({ ...treatment, doses }, draft);
      const injectionSite = status === 'taken' ? row.injectionSite : null;
      const note = row.note && truncateText(row.note, MAX_NOTE_LENGTH);
      const dose = { ...draft, ...links, injectionSite, note, skipReason: null };
      records.doses.push(dose);
      // The next proposal counts this dose against its pack.
      doses.push({ ...dose, id: row.key, updatedAt: createdAt });
    } else if (row.type === 'symptom') {
      const { symptom, severity, note } = row;
      const name = truncateText(row.name, MAX_NAME_LENGTH);
      const customSymptomId = symptom === 'other' ? details.getCustomSymptomId(name) : null;
      const fields = { symptom, customSymptomId, severity, note };
      records.symptoms.push({ ...base, ...fields, at: timestamp, hasTime });
    } else {
      const reading = createManualReading(row.type, { value: row.value, entryTime: row });
      records.readings.push({ ...reading, ...base, hasTime });
    }
  }
  return { ...records, batch: { ...batch, status: 'active' } };
}

/** A batch and its records are stored with one `updatedAt`, so any other value marks an edit. */
export function countBatchRecords(
  batch: ImportBatch,
  records: readonly Pick<DoseEntry, 'importBatchId' | 'updatedAt'>[],
): { recordCount: number; editedCount: number } {
  const batchRecords = records.filter(({ importBatchId }) => importBatchId === batch.id);
  const editedRecords = batchRecords.filter(({ updatedAt }) => updatedAt !== batch.updatedAt);
  return { recordCount: batchRecords.length, editedCount: editedRecords.length };
}
