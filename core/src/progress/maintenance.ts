import { group } from 'd3-array';
import { meanBy } from 'es-toolkit/math/meanBy';
import type { Profile, WeightReading, WeightUnit } from '../entities';
import { filterReadingsByKind, getReadingDate, getReadingValue } from '../measurements';
import { countDaysBetween } from '../time';
import type { SummaryRange } from './periods';
import { calculateDisplayedChangeKg } from './weightChange';

export type MaintenanceRange = NonNullable<Profile['maintenanceRange']>;

interface MaintenanceSummary {
  /** Weeks whose average weight lay inside the range. */
  insideWeekCount: number;
  /** Weeks with at least one weight. A week without one is neither inside nor outside. */
  weighedWeekCount: number;
}

/** Compares as `unit` displays the weights. Both bounds are inclusive. */
function isInsideMaintenanceRange(
  weightKg: number,
  { minKg, maxKg }: MaintenanceRange,
  unit: WeightUnit,
): boolean {
  return (
    calculateDisplayedChangeKg(minKg, weightKg, unit) >= 0 &&
    calculateDisplayedChangeKg(maxKg, weightKg, unit) <= 0
  );
}

/**
 * Weeks run from `maintenanceRange.startDate`, and count when all seven days lie in `dateRange`.
 * `readings` are of any kind.
 */
export function summarizeMaintenance(
  readings: readonly WeightReading[],
  maintenanceRange: MaintenanceRange,
  dateRange: SummaryRange,
  unit: WeightUnit,
): MaintenanceSummary {
  const { startDate } = maintenanceRange;
  const firstIndex = Math.max(0, countDaysBetween(startDate, dateRange.startDate ?? startDate) / 7);
  const lastIndex = (countDaysBetween(startDate, dateRange.endDate) - 6) / 7;
  const weightsByWeek = group(filterReadingsByKind(readings, 'weight'), (weight) =>
    Math.floor(countDaysBetween(startDate, getReadingDate(weight)) / 7),
  );
  const averages = [...weightsByWeek]
    .filter(([weekIndex]) => weekIndex >= firstIndex && weekIndex <= lastIndex)
    .map(([, weights]) => meanBy(weights, getReadingValue));
  return {
    insideWeekCount: averages.filter((kg) => isInsideMaintenanceRange(kg, maintenanceRange, unit))
      .length,
    weighedWeekCount: averages.length,
  };
}
