import { buildBatchRecords, type ImportRow } from '@cairnwell/core/csvImport';
import { createRecord, useRecords } from '@/data';
import { useSaveChanges } from '@/features/common';
import { useServices } from '@/services';

type SaveBatch = (rows: readonly ImportRow[], skippedRowCount: number) => Promise<boolean>;

/**
 * Returns a function that stores a batch and its rows in one commit, or resolves with false. It is
 * null while the records that the rows link to are loading.
 */
export function useSaveBatch(fileName: string): SaveBatch | null {
  const { system } = useServices();
  const saveOnce = useSaveChanges({ once: true });
  const plans = useRecords('medicationPlan');
  const doses = useRecords('doseEntry');
  const packs = useRecords('supplyPack');
  const customSymptoms = useRecords('customSymptom');
  if ([plans, doses, packs, customSymptoms].some(({ isLoading }) => isLoading)) return null;

  return (rows, skippedRowCount) => {
    const addedSymptoms: { id: string; name: string }[] = [];
    function getCustomSymptomId(name: string): string {
      const symptom = [...customSymptoms.records, ...addedSymptoms].find(
        (item) => item.name.toLowerCase() === name.toLowerCase(),
      );
      const id = symptom?.id ?? system.createId();
      if (!symptom) addedSymptoms.push({ id, name });
      return id;
    }

    const batchId = system.createId();
    const records = buildBatchRecords(rows, {
      batchId,
      fileName,
      skippedRowCount,
      now: Date.now(),
      treatment: { plans: plans.records, doses: doses.records, packs: packs.records },
      getCustomSymptomId,
    });
    return saveOnce([
      createRecord('importBatch', records.batch, batchId),
      ...addedSymptoms.map(({ id, name }) =>
        createRecord('customSymptom', { name, isRetired: false }, id),
      ),
      ...records.doses.map((fields) => createRecord('doseEntry', fields)),
      ...records.readings.map((fields) => createRecord('weightReading', fields)),
      ...records.symptoms.map((fields) => createRecord('symptomEntry', fields)),
    ]);
  };
}
