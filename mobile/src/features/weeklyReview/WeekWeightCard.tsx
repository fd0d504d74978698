import { getDisplayUnit } from '@cairnwell/core/measurements';
import { formatBodyWeight, formatWeightChange } from '@cairnwell/core/units';
import {
  summarizeWeekWeight,
  type ReviewWeek,
  type WeekWeight,
} from '@cairnwell/core/weeklyReview';
import type { ReactElement } from 'react';
import { useProfile, useRecords, useToday } from '@/data';
import { CardHeader, LoadingIndicator, SurfaceCard, trackerIcons, Typography } from '@/design';
import { ChartHeadline, TimeSeriesChart } from '@/design/charts';
import { createMeasurementSeries } from '@/features/weight';
import { weeklyReviewText } from '@/i18n/weeklyReview';
import { formatWeekDates } from './formatWeekDates';
import { useWeightHeadline } from './useWeightHeadline';

const text = weeklyReviewText.weight;

function WeightFigures(weight: WeekWeight): ReactElement {
  const { week, averages, rate } = weight;
  const today = useToday();
  const profile = useProfile();
  const headline = useWeightHeadline(weight);
  const { weightUnit } = profile;
  const points = averages.map((average) => ({
    timestamp: Date.parse(average.week.endDate),
    value: getDisplayUnit('weight', weightUnit).convertToAmount(average.averageKg),
    getDescription: () => ({
      title: formatBodyWeight(average.averageKg, weightUnit),
      detail: formatWeekDates(average.week, today),
    }),
  }));
  const series = {
    ...createMeasurementSeries('weight', [], profile, today),
    points,
    trend: points,
    trendLabel: text.legend,
  };
  const weeklyChange = formatWeightChange(rate?.kgPerWeek ?? 0, weightUnit);
  return (
    <>
      <ChartHeadline {...headline} />
      {points.length > 1 && (
        <TimeSeriesChart
          data={{ endDate: week.endDate, series }}
          summary={points
            .map(({ getDescription }) => `${getDescription().detail}: ${getDescription().title}`)
            .join('. ')}
        />
      )}
      {rate && (
        <Typography variant="caption">
          {weeklyChange === formatWeightChange(0, weightUnit)
            ? text.formatNoChange(rate.weekCount)
            : text.formatRate(weeklyChange, rate.weekCount)}
        </Typography>
      )}
    </>
  );
}

/** The average weight of the last of `weeks`, against the others. */
export function WeekWeightCard({ weeks }: { weeks: readonly ReviewWeek[] }): ReactElement {
  const { weightUnit } = useProfile();
  const { records, isLoading } = useRecords('weightReading', {
    startDate: weeks[0]?.startDate,
    endDate: weeks.at(-1)?.endDate,
  });
  const weight = summarizeWeekWeight(records, weeks, weightUnit);
  const content = weight ? (
    <WeightFigures {...weight} />
  ) : (
    <Typography color="textSecondary">{text.none}</Typography>
  );
  return (
    <SurfaceCard role="group" aria-label={text.title}>
      <CardHeader title={text.title} icon={trackerIcons.weight} color="weight" />
      {isLoading ? <LoadingIndicator /> : content}
    </SurfaceCard>
  );
}
