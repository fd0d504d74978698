import type { WeightReading } from '@cairnwell/core/entities';
import {
  calculateChange,
  formatMeasurementChange,
  getReadingDate,
} from '@cairnwell/core/measurements';
import { formatDayAndMonth, formatEntryTime, type LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { SurfaceCard } from '@/design';
import { ChartHeadline, EmptyRangeMessage, TimeSeriesChart } from '@/design/charts';
import { weightText } from '@/i18n/weight';
import {
  createMeasurementSeries,
  describeReadings,
  formatReadingValue,
} from '../measurementSeries';

interface MeasurementChartCardProps {
  /** Of one kind, from `startDate`, oldest first. */
  readings: readonly WeightReading[];
  startDate: LocalDate | undefined;
  today: LocalDate;
}

export function MeasurementChartCard({
  readings,
  startDate,
  today,
}: MeasurementChartCardProps): ReactElement {
  const profile = useProfile();
  const { weightUnit } = profile;
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last) {
    return (
      <SurfaceCard>
        <EmptyRangeMessage />
      </SurfaceCard>
    );
  }
  const change = calculateChange(readings, weightUnit);
  const detail =
    change === null
      ? formatEntryTime(last.measuredAt, last, today)
      : weightText.chart.formatSince(
          formatMeasurementChange(last.kind, change, weightUnit),
          formatDayAndMonth(getReadingDate(first), today),
        );
  const series = createMeasurementSeries(last.kind, readings, profile, today);
  return (
    <SurfaceCard>
      <ChartHeadline title={formatReadingValue(last, weightUnit)} detail={detail} />
      <TimeSeriesChart
        data={{ startDate, endDate: today, series }}
        summary={describeReadings(readings, weightUnit, today)}
      />
    </SurfaceCard>
  );
}
