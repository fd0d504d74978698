import { addDays, getWeekStart, type LocalDate } from '../time';

export const RELATIVE_PERIODS = [
  'today',
  'yesterday',
  'thisWeek',
  'lastWeek',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'last30Days',
  'allTime',
] as const;
export type RelativePeriod = (typeof RELATIVE_PERIODS)[number];
/** A null `endDate` means today. */
export type Period = RelativePeriod | { startDate: LocalDate; endDate: LocalDate | null };

/** Both dates are inclusive. Without `startDate` the range starts at the first record. */
export interface SummaryRange {
  startDate?: LocalDate;
  endDate: LocalDate;
}

const getMonthStart = (date: LocalDate): LocalDate => `${date.slice(0, 8)}01`;

/**
 * Weeks start on the ascending `weekStartDates`, or else on Monday. The range never ends after
 * `today`.
 */
export function resolvePeriod(
  period: Period,
  today: LocalDate,
  weekStartDates: readonly LocalDate[] = [],
): SummaryRange {
  if (typeof period !== 'string') {
    const { startDate, endDate } = period;
    return { startDate, endDate: endDate !== null && endDate < today ? endDate : today };
  }
  const yesterday = addDays(today, -1);
  const [weekStart = getWeekStart(today), lastWeekStart = addDays(weekStart, -7)] = weekStartDates
    .filter((date) => date <= today)
    .reverse();
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  const ranges: Record<RelativePeriod, SummaryRange> = {
    today: { startDate: today, endDate: today },
    yesterday: { startDate: yesterday, endDate: yesterday },
    thisWeek: { startDate: weekStart, endDate: today },
    lastWeek: { startDate: lastWeekStart, endDate: addDays(weekStart, -1) },
    last7Days: { startDate: addDays(today, -6), endDate: today },
    thisMonth: { startDate: getMonthStart(today), endDate: today },
    lastMonth: { startDate: getMonthStart(lastMonthEnd), endDate: lastMonthEnd },
    last30Days: { startDate: addDays(today, -29), endDate: today },
    allTime: { endDate: today },
  };
  return ranges[period];
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: SummaryRange): boolean {
  return date >= (startDate ?? date) && date <= endDate;
}
