import {
  calculateSchedule,
  findCurrentPlan,
  findLastTakenDose,
  type DoseSchedule,
} from '@cairnwell/core/medication';
import { useLatestRecords, useRecords } from '@/data';

/** Reads doses back to the last taken one only. `schedule` is absent while loading or with no plan. */
export function useDoseSchedule(): { schedule: DoseSchedule | undefined; isLoading: boolean } {
  // The schedule also depends on the device's time zone, which memoisation cannot observe.
  'use no memo';
  const plan = findCurrentPlan(useRecords('medicationPlan').records);
  const { records, isLoading } = useLatestRecords(
    'doseEntry',
    (doses) => !plan || findLastTakenDose(plan, doses) !== undefined,
  );
  return { schedule: plan && !isLoading ? calculateSchedule(plan, records) : undefined, isLoading };
}
