import type { DailySteps } from '@cairnwell/core/entities';
import { calculateTrend, getRangeStartDate, type ChartRange } from '@cairnwell/core/measurements';
import { formatNumber } from '@cairnwell/core/numbers';
import { summarizeSteps } from '@cairnwell/core/progress';
import { addDays, DAY_MS, formatRelativeDate } from '@cairnwell/core/time';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/data';
import { SurfaceCard } from '@/design';
import { ChartHeadline, EmptyRangeMessage, RangeSelector, TimeSeriesChart } from '@/design/charts';
import { stepText } from '@/i18n/movement';

const AXIS_FORMAT = {
  steps: [500, 1000, 2000, 5000, 10_000, 50_000, 500_000],
  formatTick: (value: number): string => formatNumber(value),
};

export function StepChartCard({ totals }: { totals: readonly DailySteps[] }): ReactElement {
  const today = useToday();
  const [range, setRange] = useState<ChartRange>(30);
  const startDate = getRangeStartDate(range, today);
  // Today is unfinished, so it would lower the average and the trend.
  const { days, average } = summarizeSteps(totals, { startDate, endDate: addDays(today, -1) });
  const points = summarizeSteps(totals, { startDate, endDate: today }).days.map(
    ({ date, value }) => ({
      value: value ?? 0,
      timestamp: Date.parse(date) + DAY_MS / 2,
      getDescription: () => ({
        title: stepText.formatSteps(value ?? 0),
        detail: formatRelativeDate(date, today),
      }),
    }),
  );
  const headline =
    average === null
      ? points[0]?.getDescription()
      : { title: stepText.formatSteps(average), detail: stepText.formatAverage(days.length) };
  const series = {
    points,
    trend: calculateTrend(points.slice(0, days.length)),
    axisFormat: AXIS_FORMAT,
  };
  return (
    <SurfaceCard>
      <RangeSelector value={range} onChange={setRange} />
      {headline ? (
        <>
          <ChartHeadline {...headline} />
          <TimeSeriesChart
            color="movement"
            data={{ startDate, endDate: today, series }}
            summary={`${headline.title}. ${headline.detail}`}
          />
        </>
      ) : (
        <EmptyRangeMessage />
      )}
    </SurfaceCard>
  );
}
