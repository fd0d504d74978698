import type { LocalDate } from '../time';

/** Name of the device value that holds an `ActivitySummary`. It is absent without permission. */
export const ACTIVITY_SUMMARY_KEY = 'activitySummary';

/** The health store's own aggregates, which include workouts. Null means unknown. */
export interface ActivityTotals {
  steps: number | null;
  activeKcal: number | null;
}

export interface ActivitySummary extends ActivityTotals {
  date: LocalDate;
}
