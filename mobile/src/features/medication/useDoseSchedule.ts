import type { DoseEntry } from '@cairnwell/core/entities';
import {
  calculateSchedule,
  hasScheduleHistory,
  type DoseSchedule,
} from '@cairnwell/core/medication';
import { useLatestRecords, useRecords, useToday } from '@/data';

interface DoseScheduleState {
  /** Absent while loading or with no planned dose. */
  schedule: DoseSchedule | undefined;
  /** The latest recent dose that was taken in treatment, of whichever medicine. */
  lastDose: DoseEntry | undefined;
  isLoading: boolean;
}

/** Reads only the doses that affect the schedule. */
export function useDoseSchedule(): DoseScheduleState {
  // The schedule also depends on the device's time zone, which memoisation cannot observe.
  'use no memo';
  const today = useToday();
  const plans = useRecords('medicationPlan').records;
  const { records, isLoading } = useLatestRecords('doseEntry', (doses) =>
    hasScheduleHistory(plans, doses, today),
  );
  const schedule = isLoading ? undefined : calculateSchedule(plans, records, today);
  const lastDose = records.findLast(
    (dose) => dose === schedule?.lastTakenDose || (dose.status === 'taken' && dose.planId !== null),
  );
  return { schedule, lastDose, isLoading };
}
