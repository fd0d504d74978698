import { minBy } from 'es-toolkit/array/minBy';
import type { WeightReading, WeightUnit } from '../entities';
import {
  calculateDisplayedChange,
  filterReadingsByKind,
  getReadingDate,
  getReadingValue,
} from '../measurements';
import { countDaysBetween } from '../time';
import { isDateInRange, type SummaryRange } from './periods';

/** Returns the difference of the two weights as `unit` displays them, to one decimal place. */
export function calculateDisplayedChangeKg(
  startKg: number,
  endKg: number,
  unit: WeightUnit,
): number {
  return calculateDisplayedChange('weight', startKg, endKg, unit);
}

export interface WeightChange {
  /** From `startReading` to `endReading`. */
  readings: WeightReading[];
  startReading: WeightReading;
  endReading: WeightReading;
  /** Negative for a loss. Null when `endReading` is the first weight. */
  changeKg: number | null;
}

/**
 * Compares the last weight in `range` with the earlier one that is nearest to the range's start, on
 * either side, so show both dates. Returns null when `range` holds no weight. `readings` are of any
 * kind, in ascending time order.
 */
export function summarizeWeightChange(
  readings: readonly WeightReading[],
  range: SummaryRange,
  unit: WeightUnit,
): WeightChange | null {
  const weights = filterReadingsByKind(readings, 'weight');
  const endIndex = weights.findLastIndex((weight) => isDateInRange(getReadingDate(weight), range));
  const endReading = weights[endIndex];
  if (!endReading) return null;
  const { startDate } = range;
  const countDaysFromStart = (weight: WeightReading): number =>
    startDate ? Math.abs(countDaysBetween(startDate, getReadingDate(weight))) : 0;
  const startReading = minBy(weights.slice(0, endIndex), countDaysFromStart) ?? endReading;
  return {
    readings: weights.slice(weights.indexOf(startReading), endIndex + 1),
    startReading,
    endReading,
    changeKg:
      startReading === endReading
        ? null
        : calculateDisplayedChangeKg(
            getReadingValue(startReading),
            getReadingValue(endReading),
            unit,
          ),
  };
}
