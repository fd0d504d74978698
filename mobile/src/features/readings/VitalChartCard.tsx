import { getRangeStartDate, type ChartRange } from '@cairnwell/core/measurements';
import { formatRelativeDateTime } from '@cairnwell/core/time';
import { formatVital, summarizeVitals, type VitalKind } from '@cairnwell/core/vitals';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import { SurfaceCard, Typography } from '@/design';
import { ChartHeadline, EmptyRangeMessage, TimeSeriesChart } from '@/design/charts';
import { readingsText } from '@/i18n/readings';
import { createVitalChart } from './vitalChart';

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
  const { latest, count, average, averagedCount } = summary;
  return (
    <SurfaceCard>
      <ChartHeadline
        title={formatVital(kind, latest)}
        detail={formatRelativeDateTime(latest.measuredAt, today, latest.utcOffsetMinutes)}
      />
      <TimeSeriesChart
        color="readings"
        {...createVitalChart(readings, summary, today, startDate)}
      />
      {count > 1 && average && (
        <Typography variant="caption">
          {readingsText.formatAverage(averagedCount)}: {formatVital(kind, average)}
        </Typography>
      )}
    </SurfaceCard>
  );
}
