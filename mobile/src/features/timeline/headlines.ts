import type { DoseEntry, WeightReading, WeightUnit } from '@cairnwell/core/entities';
import { getReadingDate, getReadingValue } from '@cairnwell/core/measurements';
import { formatNumber } from '@cairnwell/core/numbers';
import { calculateDisplayedChangeKg } from '@cairnwell/core/progress';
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
  const last = weights.at(-1);
  if (!first || !last) return null;
  if (first === last) {
    return {
      title: formatReadingValue(first, weightUnit),
      detail: formatEntryTime(first.measuredAt, first, today),
    };
  }
  const changeKg = calculateDisplayedChangeKg(
    getReadingValue(first),
    getReadingValue(last),
    weightUnit,
  );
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
