import { buildBatchRecords, type ImportRow } from '@cairnwell/core/csvImport';
import { createRecord } from '@/data';
import { useSaveChanges } from '@/features/common';
import { useServices } from '@/services';

/** Returns a function that stores a batch and its rows in one commit, or resolves with false. */
export function useSaveBatch(
  fileName: string,
): (rows: readonly ImportRow[], skippedRowCount: number) => Promise<boolean> {
  const { system } = useServices();
  const saveOnce = useSaveChanges({ once: true });
  return (rows, skippedRowCount) => {
    const batchId = system.createId();
    const { batch, doses, readings } = buildBatchRecords(rows, {
      batchId,
      fileName,
      skippedRowCount,
      now: Date.now(),
    });
    return saveOnce([
      createRecord('importBatch', batch, batchId),
      ...doses.map((fields) => createRecord('doseEntry', fields)),
      ...readings.map((fields) => createRecord('weightReading', fields)),
    ]);
  };
}
