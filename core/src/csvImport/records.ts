import { group } from 'd3-array';
import {
  MAX_NAME_LENGTH,
  type DoseEntry,
  type EntityFields,
  type ImportBatch,
  type WeightReading,
} from '../entities';
import { createManualReading } from '../measurements';
import type { Timestamp } from '../time';
import type { ImportRow } from './types';

interface BatchDetails {
  batchId: string;
  fileName: string;
  skippedRowCount: number;
  now: Timestamp;
}

interface BatchRecords {
  batch: EntityFields<'importBatch'>;
  doses: EntityFields<'doseEntry'>[];
  readings: EntityFields<'weightReading'>[];
}

/** Returns the records of one import. Imported doses belong to no plan. */
export function buildBatchRecords(
  rows: readonly ImportRow[],
  { batchId, fileName, skippedRowCount, now }: BatchDetails,
): BatchRecords {
  const provenance = { source: 'import', importBatchId: batchId } as const;
  return {
    batch: {
      // Truncating by code point leaves no unpaired surrogate.
      fileName: Array.from(fileName.trim()).slice(0, MAX_NAME_LENGTH).join('') || 'CSV',
      createdAt: now,
      rowsImported: rows.length,
      rowsSkipped: skippedRowCount,
      status: 'active',
    },
    doses: rows
      .filter((row) => row.type === 'dose')
      .map((row) => ({
        ...provenance,
        drugName: row.drugName,
        doseMg: row.doseMg,
        status: row.status,
        takenAt: row.timestamp,
        utcOffsetMinutes: row.utcOffsetMinutes,
        hasTime: row.hasTime,
        planId: null,
        skipReason: null,
        injectionSite: null,
        createdAt: now,
      })),
    readings: rows
      .filter((row) => row.type === 'weight')
      .map((row) => ({
        ...createManualReading('weight', { value: row.weightKg, entryTime: row }),
        ...provenance,
        hasTime: row.hasTime,
      })),
  };
}

/** A batch and its records are stored with one `updatedAt`, so any other value marks an edit. */
export function countBatchRecords(
  batch: ImportBatch,
  records: readonly (DoseEntry | WeightReading)[],
): { recordCount: number; editedCount: number } {
  const batchRecords = records.filter(({ importBatchId }) => importBatchId === batch.id);
  return {
    recordCount: batchRecords.length,
    editedCount: batchRecords.filter(({ updatedAt }) => updatedAt !== batch.updatedAt).length,
  };
}

/** Returns each medicine of `rows` once, in its first spelling. */
export function listDrugNames(rows: readonly ImportRow[]): string[] {
  const names = rows.flatMap((row) => (row.type === 'dose' ? row.drugName : []));
  return [...group(names, (name) => name.toLowerCase()).values()].flatMap(([name]) => name ?? []);
}

export function excludeDrugNames(
  rows: readonly ImportRow[],
  drugNames: readonly string[],
): ImportRow[] {
  const excludedNames = new Set(drugNames.map((name) => name.toLowerCase()));
  return rows.filter(
    (row) => row.type !== 'dose' || !excludedNames.has(row.drugName.toLowerCase()),
  );
}
