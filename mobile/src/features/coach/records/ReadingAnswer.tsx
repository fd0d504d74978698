import type { SummaryRange } from '@cairnwell/core/progress';
import { formatRelativeDateTime } from '@cairnwell/core/time';
import { formatVital, summarizeVitals, type VitalKind } from '@cairnwell/core/vitals';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import { LoadingIndicator } from '@/design';
import { describeVitalContext, VitalTrend } from '@/features/readings';
import { coachText } from '@/i18n/coach';
import { joinDetails } from '@/i18n/common';
import { describeRange } from './describeFigures';
import { FigureText } from './FigureText';

/** The last reading in `range`, with the chart and average of them all. */
export function ReadingAnswer({
  kind,
  range,
}: {
  kind: VitalKind;
  range: SummaryRange;
}): ReactElement {
  const today = useToday();
  const { records, isLoading } = useRecords('vitalReading', range);
  if (isLoading) return <LoadingIndicator />;
  const readings = records.filter((record) => record.kind === kind);
  const summary = summarizeVitals(readings);
  if (!summary)
    return <FigureText title={coachText.records.noReadings} period={describeRange(range, today)} />;
  const { latest, count } = summary;
  return (
    <>
      <FigureText
        title={formatVital(kind, latest)}
        detail={joinDetails(
          formatRelativeDateTime(latest.measuredAt, today, latest.utcOffsetMinutes),
          describeVitalContext(latest),
        )}
      />
      {count > 1 && <VitalTrend readings={readings} summary={summary} range={range} />}
    </>
  );
}
