import type { DoseEntry } from '@cairnwell/core/entities';
import {
  calculateSchedule,
  findDoubleDoseIds,
  hasScheduleHistory,
  type DoseSchedule,
} from '@cairnwell/core/medication';
import { useLatestRecords, useRecords, useToday } from '@/data';

interface DoseScheduleState {
  /** Absent while loading or with no planned dose. */
  schedule: DoseSchedule | undefined;
  /** The latest recent dose that was taken in treatment, of whichever medicine. */
  lastDose: DoseEntry | undefined;
  /** Whether `lastDose` is within half an interval of the dose before it. */
  isLastDoseDouble: boolean;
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
  const takenDoses = records.filter(
    (dose) => dose === schedule?.lastTakenDose || (dose.status === 'taken' && dose.planId !== null),
  );
  const isLastDoseDouble = findDoubleDoseIds(plans, takenDoses.slice(-2)).size > 0;
  return { schedule, lastDose: takenDoses.at(-1), isLastDoseDouble, isLoading };
}
