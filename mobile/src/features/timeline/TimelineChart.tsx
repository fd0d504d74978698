import type { DoseEntry, WeightReading } from '@cairnwell/core/entities';
import { getDoseDate } from '@cairnwell/core/medication';
import type { LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { ChartHeadline, EmptyRangeMessage, TimeSeriesChart } from '@/design/charts';
import { createMeasurementSeries, describeReadings } from '@/features/weight';
import { createDoseMarkers, createStrengthBands } from './doseSeries';
import { createDoseHeadline, createWeightHeadline } from './headlines';

interface TimelineChartProps {
  weights: readonly WeightReading[];
  /** Those before `startDate` only set the strength in force at the start. */
  doses: readonly DoseEntry[];
  startDate: LocalDate | undefined;
  today: LocalDate;
}

export function TimelineChart({
  weights,
  doses,
  startDate,
  today,
}: TimelineChartProps): ReactElement {
  const profile = useProfile();
  const dosesInRange = startDate ? doses.filter((dose) => getDoseDate(dose) >= startDate) : doses;
  const doseHeadline = createDoseHeadline(dosesInRange);
  const headline = createWeightHeadline(weights, profile.weightUnit, today) ?? doseHeadline;
  if (!headline) return <EmptyRangeMessage />;
  const weightSummary = describeReadings(weights, profile.weightUnit, today);
  const doseSummary = doseHeadline ? `${doseHeadline.title}. ${doseHeadline.detail}.` : '';
  return (
    <>
      <ChartHeadline {...headline} />
      <TimeSeriesChart
        data={{
          startDate,
          endDate: today,
          series: createMeasurementSeries('weight', weights, profile, today),
          markers: createDoseMarkers(dosesInRange, today),
          bands: createStrengthBands(doses),
        }}
        summary={`${weightSummary} ${doseSummary}`.trim()}
      />
    </>
  );
}
