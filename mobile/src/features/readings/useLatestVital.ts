import { VITAL_KINDS, type VitalReading } from '@cairnwell/core/entities';
import type { VitalKind } from '@cairnwell/core/vitals';
import { useLocalSearchParams } from 'expo-router';
import { useLatestRecords } from '@/data';

export function useLatestVital(): VitalReading | undefined {
  return useLatestRecords('vitalReading', (records) => records.length > 0).records.at(-1);
}

/** Returns the route's `kind`, or else that of the latest reading. */
export function useInitialVitalKind(): VitalKind {
  const params = useLocalSearchParams<{ kind?: string }>();
  const latest = useLatestVital();
  return VITAL_KINDS.find((kind) => kind === params.kind) ?? latest?.kind ?? 'bloodPressure';
}
