import { INTERVAL_DAYS_RANGE } from '@cairnwell/core/entities';
import {
  DOSE_CYCLE_WINDOW_DAY_COUNT,
  summarizeDoseCycle,
  type DoseCycle,
} from '@cairnwell/core/progress';
import { addDays } from '@cairnwell/core/time';
import { useIsTrackerEnabled, useRecords, useToday } from '@/data';

/** `cycle` is null while loading, when either tracker is off, and when there is nothing to show. */
export function useDoseCycle(): { cycle: DoseCycle | null; isLoading: boolean } {
  const isMedicationEnabled = useIsTrackerEnabled('medication');
  const isWellbeingEnabled = useIsTrackerEnabled('wellbeing');
  const today = useToday();
  const startDate = addDays(today, 1 - DOSE_CYCLE_WINDOW_DAY_COUNT);
  const plans = useRecords('medicationPlan');
  const doses = useRecords('doseEntry', {
    startDate: addDays(startDate, -INTERVAL_DAYS_RANGE.max),
  });
  const checkins = useRecords('wellbeingCheckin', { startDate });
  const symptomEntries = useRecords('symptomEntry', { startDate });
  const isLoading = doses.isLoading || checkins.isLoading || symptomEntries.isLoading;
  if (isLoading || !isMedicationEnabled || !isWellbeingEnabled) return { cycle: null, isLoading };
  const sources = {
    plans: plans.records,
    doses: doses.records,
    checkins: checkins.records,
    symptomEntries: symptomEntries.records,
  };
  return { cycle: summarizeDoseCycle(sources, today), isLoading };
}
