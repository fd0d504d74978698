import {
  getRecordDate,
  type DoseEntry,
  type EntityName,
  type Tracker,
} from '@cairnwell/core/entities';
import { calculateWeekNumber } from '@cairnwell/core/progress';
import type { LocalDate } from '@cairnwell/core/time';
import { isRecordingEntry, listWeeksToDate, type ReviewWeek } from '@cairnwell/core/weeklyReview';
import { useIsTrackerEnabled, useNearestRecords, useProfile, useRecords, useToday } from '@/data';

const isTaken = ({ status }: DoseEntry): boolean => status === 'taken';

/** Returns the date of the oldest record, `today` if none is shown, and undefined while loading. */
function useFirstDate(
  tracker: Tracker,
  entity: EntityName,
  startDate?: LocalDate,
): LocalDate | undefined {
  const today = useToday();
  const isEnabled = useIsTrackerEnabled(tracker);
  const { records, isLoading } = useNearestRecords(entity, null, isRecordingEntry, { startDate });
  if (isLoading) return undefined;
  const record = records.find(isRecordingEntry);
  return record && isEnabled ? getRecordDate(entity, record) : today;
}

/**
 * Returns the recorded weeks and the unfinished current one, or undefined while loading. With
 * `startDate`, no older month is read, and only the latest weeks are exact.
 */
export function useWeeksToDate(startDate?: LocalDate): ReviewWeek[] | undefined {
  const today = useToday();
  const isMedicationEnabled = useIsTrackerEnabled('medication');
  const plans = useRecords('medicationPlan').records;
  const { records: doses, isLoading } = useRecords('doseEntry', { startDate });
  const firstDates = [
    useFirstDate('medication', 'doseEntry', startDate),
    useFirstDate('weight', 'weightReading', startDate),
    useFirstDate('water', 'waterEntry', startDate),
    useFirstDate('food', 'foodEntry', startDate),
    useFirstDate('movement', 'workout', startDate),
    useFirstDate('movement', 'dailySteps', startDate),
    useFirstDate('wellbeing', 'wellbeingCheckin', startDate),
    useFirstDate('wellbeing', 'symptomEntry', startDate),
    useFirstDate('otherMedicines', 'medicineDose', startDate),
    useFirstDate('readings', 'vitalReading', startDate),
  ];
  if (isLoading || firstDates.includes(undefined)) return undefined;
  const [firstDate = today] = firstDates.sort();
  return listWeeksToDate(plans, isMedicationEnabled ? doses : [], firstDate, today);
}

export function useEndedWeeks(startDate?: LocalDate): ReviewWeek[] | undefined {
  return useWeeksToDate(startDate)?.slice(0, -1);
}

/** Returns the function that gives a week its treatment week's number, if it has one. */
export function useWeekNumbers(): (week: ReviewWeek) => number | null {
  const { progressStartDate, enabledFeatures } = useProfile();
  const plans = useRecords('medicationPlan').records;
  const { records: doses, isLoading } = useNearestRecords('doseEntry', null, isTaken);
  return (week) =>
    isLoading || !enabledFeatures.includes('medication')
      ? null
      : calculateWeekNumber({ plans, doses, progressStartDate }, week);
}
