import {
  getRecordDate,
  type DoseEntry,
  type EntityName,
  type Tracker,
} from '@cairnwell/core/entities';
import { calculateTreatmentWeek } from '@cairnwell/core/progress';
import { addDays, type LocalDate } from '@cairnwell/core/time';
import { listWeeksToDate, type ReviewWeek } from '@cairnwell/core/weeklyReview';
import { useIsTrackerEnabled, useNearestRecords, useProfile, useRecords, useToday } from '@/data';

const acceptRecord = (): boolean => true;
const isTaken = ({ status }: DoseEntry): boolean => status === 'taken';

/** Returns the date of the oldest record, `today` if none is shown, and undefined while loading. */
function useFirstDate(tracker: Tracker, entity: EntityName): LocalDate | undefined {
  const today = useToday();
  const isEnabled = useIsTrackerEnabled(tracker);
  const {
    records: [record],
    isLoading,
  } = useNearestRecords(entity, null, acceptRecord);
  if (isLoading) return undefined;
  return record && isEnabled ? getRecordDate(entity, record) : today;
}

/** Returns the weeks from `firstDate` to the unfinished current one, or undefined while loading. */
export function useWeeksFrom(firstDate: LocalDate | undefined): ReviewWeek[] | undefined {
  const today = useToday();
  const isMedicationEnabled = useIsTrackerEnabled('medication');
  const plans = useRecords('medicationPlan').records;
  const { records: doses, isLoading } = useRecords('doseEntry', { startDate: firstDate ?? today });
  if (!firstDate || isLoading) return undefined;
  return listWeeksToDate(plans, isMedicationEnabled ? doses : [], firstDate, today);
}

export function useWeeksToDate(): ReviewWeek[] | undefined {
  const firstDates = [
    useFirstDate('medication', 'doseEntry'),
    useFirstDate('weight', 'weightReading'),
    useFirstDate('water', 'waterEntry'),
    useFirstDate('food', 'foodEntry'),
    useFirstDate('movement', 'workout'),
    useFirstDate('movement', 'dailySteps'),
    useFirstDate('wellbeing', 'wellbeingCheckin'),
    useFirstDate('wellbeing', 'symptomEntry'),
    useFirstDate('otherMedicines', 'medicineDose'),
    useFirstDate('readings', 'vitalReading'),
  ];
  return useWeeksFrom(firstDates.includes(undefined) ? undefined : firstDates.sort()[0]);
}

export function useEndedWeeks(): ReviewWeek[] | undefined {
  return useWeeksToDate()?.slice(0, -1);
}

/** Returns the function that numbers a week by the treatment week in which most of it lies. */
export function useWeekNumbers(): (week: ReviewWeek) => number | null {
  const { progressStartDate, enabledFeatures } = useProfile();
  const plans = useRecords('medicationPlan').records;
  const { records: doses, isLoading } = useNearestRecords('doseEntry', null, isTaken);
  return ({ startDate }) =>
    isLoading || !enabledFeatures.includes('medication')
      ? null
      : calculateTreatmentWeek({ plans, doses, progressStartDate }, addDays(startDate, 3));
}
