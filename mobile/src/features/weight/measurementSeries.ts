import type { MeasurementKind, Profile, WeightReading, WeightUnit } from '@cairnwell/core/entities';
import {
  calculateTrend,
  formatAmount,
  formatMeasurement,
  getDisplayUnit,
  getReadingDate,
  getReadingValue,
  type DisplayUnit,
} from '@cairnwell/core/measurements';
import { formatDayAndMonth, formatEntryTime, type LocalDate } from '@cairnwell/core/time';
import { formatBodyWeight, POUNDS_PER_STONE } from '@cairnwell/core/units';
import {
  DECIMAL_AXIS_STEPS,
  toChartTimestamp,
  type ChartSeries,
  type ValueAxisFormat,
} from '@/design/charts';
import { weightText } from '@/i18n/weight';
import { maintenanceText } from '@/i18n/weightProgress';

/** In pounds: the divisors of a stone, then whole stones. */
const STONE_AXIS_STEPS = [1, 2, 7, 14, 28, 70, 140, 280];

function formatStoneTick(totalPounds: number): string {
  const pounds = totalPounds % POUNDS_PER_STONE;
  return `${Math.floor(totalPounds / POUNDS_PER_STONE)} st${pounds === 0 ? '' : ` ${pounds}`}`;
}

function getAxisFormat(unit: DisplayUnit): ValueAxisFormat {
  return unit.usesStones
    ? { steps: STONE_AXIS_STEPS, formatTick: formatStoneTick }
    : { steps: DECIMAL_AXIS_STEPS, formatTick: (amount) => formatAmount(amount, unit) };
}

export function formatReadingValue(reading: WeightReading, weightUnit: WeightUnit): string {
  return formatMeasurement(reading.kind, getReadingValue(reading), weightUnit);
}

/** Converts `readings`, all of `kind` and oldest first, into the user's unit. */
export function createMeasurementSeries(
  kind: MeasurementKind,
  readings: readonly WeightReading[],
  { weightUnit, goalWeightKg, maintenanceRange }: Profile,
  today: LocalDate,
): ChartSeries {
  const unit = getDisplayUnit(kind, weightUnit);
  const points = readings.map((reading) => ({
    timestamp: toChartTimestamp(reading.measuredAt, reading.utcOffsetMinutes),
    value: unit.convertToAmount(getReadingValue(reading)),
    getDescription: () => ({
      title: formatReadingValue(reading, weightUnit),
      detail: formatEntryTime(reading.measuredAt, reading, today),
    }),
  }));
  const series = { points, trend: calculateTrend(points), axisFormat: getAxisFormat(unit) };
  if (kind === 'weight' && maintenanceRange) {
    const targetRange = {
      min: unit.convertToAmount(maintenanceRange.minKg),
      max: unit.convertToAmount(maintenanceRange.maxKg),
      label: maintenanceText.formatLegend(
        maintenanceText.formatRange(maintenanceRange, weightUnit),
      ),
    };
    return { ...series, targetRange };
  }
  if (kind !== 'weight' || goalWeightKg === null) return series;
  const label = weightText.chart.formatGoal(formatBodyWeight(goalWeightKg, weightUnit));
  return { ...series, goal: { value: unit.convertToAmount(goalWeightKg), label } };
}

/** Returns a chart's text alternative, or an empty string without `readings`. */
export function describeReadings(
  readings: readonly WeightReading[],
  weightUnit: WeightUnit,
  today: LocalDate,
): string {
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last) return '';
  const describeReading = (reading: WeightReading): string =>
    weightText.chart.formatPoint(
      formatReadingValue(reading, weightUnit),
      formatDayAndMonth(getReadingDate(reading), today),
    );
  return weightText.chart.formatSummary(
    first.kind,
    readings.length,
    describeReading(first),
    describeReading(last),
  );
}
