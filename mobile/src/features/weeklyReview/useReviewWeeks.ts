import type { DoseEntry, EntityName, Tracker } from '@cairnwell/core/entities';
import { calculateWeekNumber } from '@cairnwell/core/progress';
import type { LocalDate } from '@cairnwell/core/time';
import { isRecordingEntry, listWeeksToDate, type ReviewWeek } from '@cairnwell/core/weeklyReview';
import { useFirstRecordDate, useNearestRecords, useProfile, useRecords, useToday } from '@/data';

const REVIEWED_ENTITIES: Record<Tracker, readonly EntityName[]> = {
  medication: ['doseEntry'],
  weight: ['weightReading'],
  water: ['waterEntry'],
  food: ['foodEntry'],
  movement: ['workout', 'dailySteps'],
  wellbeing: ['wellbeingCheckin', 'symptomEntry'],
  otherMedicines: ['medicineDose'],
  readings: ['vitalReading'],
};

const isTaken = ({ status }: DoseEntry): boolean => status === 'taken';

/**
 * Returns the recorded weeks and the unfinished current one, or undefined while loading. With
 * `startDate`, no older month is read, and only the latest weeks are exact.
 */
export function useWeeksToDate(startDate?: LocalDate): ReviewWeek[] | undefined {
  const today = useToday();
  const { enabledFeatures } = useProfile();
  const plans = useRecords('medicationPlan').records;
  const { records: doses, isLoading } = useRecords('doseEntry', { startDate });
  const firstRecord = useFirstRecordDate(
    enabledFeatures.flatMap((tracker) => REVIEWED_ENTITIES[tracker]),
    isRecordingEntry,
    { startDate },
  );
  if (isLoading || firstRecord.isLoading) return undefined;
  const shownDoses = enabledFeatures.includes('medication') ? doses : [];
  const firstDate = firstRecord.date && firstRecord.date < today ? firstRecord.date : today;
  return listWeeksToDate(plans, shownDoses, firstDate, today);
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
