import { summarizeMaintenance } from '@cairnwell/core/progress';
import { formatDayAndMonth } from '@cairnwell/core/time';
import { useProfile, useRecords, useToday } from '@/data';
import { maintenanceText as text } from '@/i18n/weightProgress';
import { BLANK_HEADLINE, type Headline } from './headline';

/** Returns the weeks inside the maintenance range, or null without a range. */
export function useMaintenanceHeadline(): Headline | null {
  const today = useToday();
  const { maintenanceRange: range, weightUnit } = useProfile();
  const startDate = range?.startDate ?? today;
  const { records, isLoading } = useRecords('weightReading', { startDate });
  if (!range) return null;
  if (isLoading) return BLANK_HEADLINE;
  const summary = summarizeMaintenance(records, range, today, weightUnit);
  if (summary.weighedWeekCount === 0)
    return { title: text.started, detail: text.formatLegend(text.formatRange(range, weightUnit)) };
  return {
    title: text.formatInsideWeeks(summary.insideWeekCount),
    detail: text.formatWeighedWeeks(summary.weighedWeekCount, formatDayAndMonth(startDate, today)),
  };
}
