import { group } from 'd3-array';
import { meanBy } from 'es-toolkit/math/meanBy';
import type { Profile, WeightReading, WeightUnit } from '../entities';
import { filterReadingsByKind, getReadingDate, getReadingValue } from '../measurements';
import { countDaysBetween, type LocalDate } from '../time';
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
 * Weeks run from `maintenanceRange.startDate`, and count once they end by `endDate`.
 * `readings` are of any kind.
 */
export function summarizeMaintenance(
  readings: readonly WeightReading[],
  maintenanceRange: MaintenanceRange,
  endDate: LocalDate,
  unit: WeightUnit,
): MaintenanceSummary {
  const { startDate } = maintenanceRange;
  const lastIndex = (countDaysBetween(startDate, endDate) - 6) / 7;
  const weightsByWeek = group(filterReadingsByKind(readings, 'weight'), (weight) =>
    Math.floor(countDaysBetween(startDate, getReadingDate(weight)) / 7),
  );
  const averages = [...weightsByWeek]
    .filter(([weekIndex]) => weekIndex >= 0 && weekIndex <= lastIndex)
    .map(([, weights]) => meanBy(weights, getReadingValue));
  return {
    insideWeekCount: averages.filter((kg) => isInsideMaintenanceRange(kg, maintenanceRange, unit))
      .length,
    weighedWeekCount: averages.length,
  };
}
