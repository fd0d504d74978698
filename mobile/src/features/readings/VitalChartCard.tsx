import type { VitalReading } from '@cairnwell/core/entities';
import { getRangeStartDate, type ChartRange } from '@cairnwell/core/measurements';
import type { SummaryRange } from '@cairnwell/core/progress';
import { formatRelativeDateTime } from '@cairnwell/core/time';
import {
  formatVital,
  summarizeVitals,
  type VitalKind,
  type VitalSummary,
} from '@cairnwell/core/vitals';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import { SurfaceCard, Typography } from '@/design';
import { ChartHeadline, EmptyRangeMessage, TimeSeriesChart } from '@/design/charts';
import { readingsText } from '@/i18n/readings';
import { createVitalChart } from './vitalChart';

interface VitalTrendProps {
  /** Of one kind, oldest first. */
  readings: readonly VitalReading[];
  summary: VitalSummary;
  range: SummaryRange;
}

/** The chart of `readings` and their average. */
export function VitalTrend({ readings, summary, range }: VitalTrendProps): ReactElement {
  const { latest, count, average, averagedCount } = summary;
  const chart = createVitalChart(readings, summary, useToday(), range.startDate);
  return (
    <>
      <TimeSeriesChart
        color="readings"
        {...chart}
        data={{ ...chart.data, endDate: range.endDate }}
      />
      {count > 1 && average && (
        <Typography variant="caption">
          {readingsText.formatAverage(averagedCount)}: {formatVital(latest.kind, average)}
        </Typography>
      )}
    </>
  );
}

interface VitalChartCardProps {
  kind: VitalKind;
  range: ChartRange;
}

export function VitalChartCard({ kind, range }: VitalChartCardProps): ReactElement {
  const today = useToday();
  const startDate = getRangeStartDate(range, today);
  const { records } = useRecords('vitalReading', { startDate });
  const readings = records.filter((record) => record.kind === kind);
  const summary = summarizeVitals(readings);
  if (!summary) {
    return (
      <SurfaceCard>
        <EmptyRangeMessage />
      </SurfaceCard>
    );
  }
  const { latest } = summary;
  return (
    <SurfaceCard>
      <ChartHeadline
        title={formatVital(kind, latest)}
        detail={formatRelativeDateTime(latest.measuredAt, today, latest.utcOffsetMinutes)}
      />
      <VitalTrend readings={readings} summary={summary} range={{ startDate, endDate: today }} />
    </SurfaceCard>
  );
}
