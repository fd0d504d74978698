import type { VitalReading } from '@cairnwell/core/entities';
import { calculateTrend } from '@cairnwell/core/measurements';
import { formatNumber } from '@cairnwell/core/numbers';
import { formatRelativeDateTime, type LocalDate } from '@cairnwell/core/time';
import { formatVital, type VitalSummary } from '@cairnwell/core/vitals';
import {
  DECIMAL_AXIS_STEPS,
  toChartTimestamp,
  type ChartSeries,
  type TimeSeriesChartProps,
} from '@/design/charts';
import { readingsText, vitalNames } from '@/i18n/readings';
import { describeVitalRange } from './descriptions';

/** `readings` are of one kind, oldest first. Blood pressure has two points for each. */
export function createVitalChart(
  readings: readonly VitalReading[],
  summary: VitalSummary,
  today: LocalDate,
  startDate?: LocalDate,
): TimeSeriesChartProps {
  const { latest, count } = summary;
  const listPoints = (field: 'value' | 'diastolicMmHg'): ChartSeries['points'] =>
    readings.flatMap((reading) => {
      const { kind, measuredAt, utcOffsetMinutes, [field]: value } = reading;
      if (value === null) return [];
      return {
        timestamp: toChartTimestamp(measuredAt, utcOffsetMinutes),
        value,
        getDescription: () => ({
          title: formatVital(kind, reading),
          detail: formatRelativeDateTime(measuredAt, today, utcOffsetMinutes),
        }),
      };
    });
  const valuePoints = listPoints('value');
  const diastolicPoints = listPoints('diastolicMmHg');
  const series: ChartSeries = {
    points: [...diastolicPoints, ...valuePoints].sort(
      (first, second) => first.timestamp - second.timestamp,
    ),
    trend: calculateTrend(valuePoints),
    secondaryTrend: calculateTrend(diastolicPoints),
    axisFormat: {
      steps: DECIMAL_AXIS_STEPS.filter((step) => latest.kind === 'glucose' || step % 1 === 0),
      formatTick: (value) => formatNumber(value, 1),
    },
  };
  return {
    data: { startDate, endDate: today, series },
    summary: readingsText.formatChartSummary(
      vitalNames[latest.kind],
      count,
      describeVitalRange(summary),
      formatVital(latest.kind, latest),
    ),
  };
}
