import {
  calculateSchedule,
  hasScheduleHistory,
  type DoseSchedule,
} from '@cairnwell/core/medication';
import { useLatestRecords, useRecords, useToday } from '@/data';

/** Reads only the doses that affect it. `schedule` is absent while loading or with no planned dose. */
export function useDoseSchedule(): { schedule: DoseSchedule | undefined; isLoading: boolean } {
  // The schedule also depends on the device's time zone, which memoisation cannot observe.
  'use no memo';
  const today = useToday();
  const plans = useRecords('medicationPlan').records;
  const { records, isLoading } = useLatestRecords('doseEntry', (doses) =>
    hasScheduleHistory(plans, doses, today),
  );
  return { schedule: isLoading ? undefined : calculateSchedule(plans, records, today), isLoading };
}
