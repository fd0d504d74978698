import { ACTIVITY_SUMMARY_KEY, type ActivitySummary } from '@cairnwell/core/health';
import { useDeviceValue, useToday } from '@/data';

/** Undefined without permission. Totals from an earlier day read as unknown. */
export function useActivitySummary(): ActivitySummary | undefined {
  const summary = useDeviceValue<ActivitySummary>(ACTIVITY_SUMMARY_KEY);
  const today = useToday();
  return !summary || summary.date === today
    ? summary
    : { date: today, steps: null, activeKcal: null };
}
