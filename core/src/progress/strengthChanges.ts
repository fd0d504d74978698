import type { DoseEntry, MedicationPlan, WeightReading, WeightUnit } from '../entities';
import { calculateChange, listStrengthPeriods } from '../measurements';
import { DAY_MS, type Timestamp } from '../time';

/** How far outside a period a reading may lie; covers weekly weigh-ins. */
const READING_MARGIN_MS = 7 * DAY_MS;

export interface StrengthChange {
  firstDose: DoseEntry;
  doseCount: number;
  /** Negative for a loss. Null with fewer than two readings. */
  changeKg: number | null;
}

function findNearestReading(
  readings: readonly WeightReading[],
  timestamp: Timestamp,
): WeightReading | undefined {
  const getGapMs = (reading: WeightReading): number => Math.abs(reading.measuredAt - timestamp);
  return readings.reduce<WeightReading | undefined>(
    (nearest, reading) => (nearest && getGapMs(nearest) <= getGapMs(reading) ? nearest : reading),
    undefined,
  );
}

/**
 * Returns the change between the readings nearest to each end of each strength period, so adjacent
 * periods share a reading. Arguments and result are in ascending time order.
 */
export function listStrengthChanges(
  doses: readonly DoseEntry[],
  weights: readonly WeightReading[],
  plans: readonly MedicationPlan[],
  unit: WeightUnit,
): StrengthChange[] {
  return listStrengthPeriods(doses, plans).map(({ start, end, firstDose, doseCount }) => {
    const readings = weights.filter(
      ({ measuredAt }) =>
        measuredAt >= start - READING_MARGIN_MS && measuredAt <= end + READING_MARGIN_MS,
    );
    const first = findNearestReading(readings, start);
    const last = findNearestReading(readings, end);
    const changeKg = first && last ? calculateChange([first, last], unit) : null;
    return { firstDose, doseCount, changeKg };
  });
}
