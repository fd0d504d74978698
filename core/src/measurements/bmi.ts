import { MEASUREMENT_RANGES, type MeasurementKind, type WeightReading } from '../entities';
import { roundTo } from '../numbers';
import { filterReadingsByKind, getReadingDate, getReadingValue } from './readings';

/** Returns kg/m² to one decimal place. It is shown as a bare number, never with a category. */
export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundTo(weightKg / (heightCm / 100) ** 2, 1);
}

/**
 * Returns the readings that the chart of `kind` draws. With a height, each weight yields an unstored
 * BMI reading, and a stored one counts only on a date without a weight.
 */
export function listChartReadings(
  readings: readonly WeightReading[],
  kind: MeasurementKind,
  heightCm: number | null,
): WeightReading[] {
  if (kind !== 'bmi' || heightCm === null) return filterReadingsByKind(readings, kind);
  const weightDates = new Set(filterReadingsByKind(readings, 'weight').map(getReadingDate));
  return readings.flatMap((reading) => {
    if (reading.kind !== 'weight')
      return reading.kind === kind && !weightDates.has(getReadingDate(reading)) ? reading : [];
    const value = calculateBmi(getReadingValue(reading), heightCm);
    return { ...reading, kind, unit: MEASUREMENT_RANGES.bmi.unit, value, correctedValue: null };
  });
}
