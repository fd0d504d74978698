import type { DoseEntry, WeightReading, WeightUnit } from '@cairnwell/core/entities';
import { calculateChange, getReadingDate, getReadingValue } from '@cairnwell/core/measurements';
import { formatNumber } from '@cairnwell/core/numbers';
import { formatDayAndMonth, formatEntryTime, type LocalDate } from '@cairnwell/core/time';
import { formatWeightChange } from '@cairnwell/core/units';
import type { ChartDescription } from '@/design/charts';
import { formatReadingValue } from '@/features/weight';
import { timelineText } from '@/i18n/timeline';
import { weightText } from '@/i18n/weight';

/** Returns the magnitude of `changeKg` relative to `firstReading`, such as "17.4%". */
export function formatChangePercentage(changeKg: number, firstReading: WeightReading): string {
  return `${formatNumber((Math.abs(changeKg) / getReadingValue(firstReading)) * 100, 1)}%`;
}

/** Returns the change across `weights`, the weight itself when there is one, and null for none. */
export function createWeightHeadline(
  weights: readonly WeightReading[],
  weightUnit: WeightUnit,
  today: LocalDate,
): ChartDescription | null {
  const first = weights[0];
  if (!first) return null;
  const changeKg = calculateChange(weights);
  if (changeKg === null) {
    return {
      title: formatReadingValue(first, weightUnit),
      detail: formatEntryTime(first.measuredAt, first, today),
    };
  }
  return {
    title: formatWeightChange(changeKg, weightUnit),
    detail: weightText.chart.formatSince(
      formatChangePercentage(changeKg, first),
      formatDayAndMonth(getReadingDate(first), today),
    ),
  };
}

export function createDoseHeadline(doses: readonly DoseEntry[]): ChartDescription | null {
  if (doses.length === 0) return null;
  const takenCount = doses.filter((dose) => dose.status === 'taken').length;
  return {
    title: timelineText.formatTakenCount(takenCount),
    detail: timelineText.formatSkippedCount(doses.length - takenCount),
  };
}
