import type { DailySummary, SummaryRange } from '@cairnwell/core/progress';
import type { DescribedColumn } from '@/design/charts';
import { joinDetails } from '@/i18n/common';
import { progressText } from '@/i18n/progress';
import type { DailyMetric } from './useDailyMetrics';

const text = progressText.weekly;

/** Returns "At least 84 g a day" or "Nothing logged", never a zero for what is unknown. */
export function describeSummary(
  summary: DailySummary,
  figure: DailyMetric['figure'],
  formatValue: (value: number) => string,
): string {
  const value = summary[figure];
  if (value === null) return summary.days.length === 0 ? text.notLogged : text.unknown;
  const amount =
    figure === 'average' ? text.formatDailyAverage(formatValue(value)) : formatValue(value);
  return summary.isPartial ? text.formatLowerBound(amount) : amount;
}

/** Returns the metrics with an entry in `range`, and each tracker that has none, once. */
export function partitionMetrics(
  metrics: readonly DailyMetric[],
  range: SummaryRange,
): { loggedMetrics: DailyMetric[]; emptyTrackers: DailyMetric['tracker'][] } {
  const loggedMetrics = metrics.filter((metric) => metric.summarizeRange(range).days.length > 0);
  const emptyTrackers = [...new Set(metrics.map(({ tracker }) => tracker))].filter(
    (tracker) => !loggedMetrics.some((metric) => metric.tracker === tracker),
  );
  return { loggedMetrics, emptyTrackers };
}

/** Returns the column of one day or one week, with the goal that applied at its end. */
export function createMetricColumn(
  metric: DailyMetric,
  range: SummaryRange,
  { label, name }: { label: string; name: string },
): DescribedColumn {
  const { formatValue, toChartValue } = metric;
  const summary = metric.summarizeRange(range);
  const isDay = range.startDate === range.endDate;
  const figure = isDay ? 'total' : metric.figure;
  const value = summary[figure];
  const goal = isDay && metric.figure === 'total' ? null : metric.findGoal(range.endDate);
  const dayCount = isDay ? 0 : summary.days.length;
  return {
    label,
    value: value === null ? null : toChartValue(value),
    goal: goal === null ? null : toChartValue(goal),
    figure: describeSummary(summary, figure, formatValue),
    period: joinDetails(
      name,
      dayCount > 0 && text.formatLoggedDays(dayCount),
      goal !== null && text.formatGoal(formatValue(goal)),
    ),
  };
}
