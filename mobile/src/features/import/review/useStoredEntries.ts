import { listStoredEntries } from '@cairnwell/core/csvImport';
import { useMemo } from 'react';
import { useRecords } from '@/data';

/** Returns the records that a row can match, or null while they load. */
export function useStoredEntries(): ReturnType<typeof listStoredEntries> | null {
  const doses = useRecords('doseEntry');
  const readings = useRecords('weightReading');
  const symptoms = useRecords('symptomEntry');
  const customSymptoms = useRecords('customSymptom');
  const isLoading = [doses, readings, symptoms, customSymptoms].some((query) => query.isLoading);
  return useMemo(
    () =>
      isLoading
        ? null
        : listStoredEntries(
            doses.records,
            readings.records,
            symptoms.records,
            customSymptoms.records,
          ),
    [isLoading, doses.records, readings.records, symptoms.records, customSymptoms.records],
  );
}
