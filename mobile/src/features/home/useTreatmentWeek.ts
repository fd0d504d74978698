import type { DoseEntry } from '@cairnwell/core/entities';
import { calculateTreatmentWeek } from '@cairnwell/core/progress';
import { useNearestRecords, useProfile, useRecords, useToday } from '@/data';

function isTaken({ status }: DoseEntry): boolean {
  return status === 'taken';
}

/** Reads only the month of the first dose. Null while loading, and wherever Home must not show it. */
export function useTreatmentWeek(): number | null {
  const today = useToday();
  const { progressStartDate, discreetMode, enabledFeatures } = useProfile();
  const plans = useRecords('medicationPlan').records;
  const { records: doses, isLoading } = useNearestRecords('doseEntry', null, isTaken);
  if (isLoading || discreetMode || !enabledFeatures.includes('medication')) return null;
  return calculateTreatmentWeek({ plans, doses, progressStartDate }, today);
}
