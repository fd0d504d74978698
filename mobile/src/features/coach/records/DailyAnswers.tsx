import { formatDuration } from '@cairnwell/core/movement';
import {
  summarizeActivity,
  summarizeFluids,
  summarizeNutrient,
  summarizeSteps,
  type DailySummary,
  type SummaryRange,
} from '@cairnwell/core/progress';
import { formatDrinkVolume, formatGrams, formatKcal } from '@cairnwell/core/units';
import type { ReactElement } from 'react';
import { useDrinks, useProfile, useRecords, useToday } from '@/data';
import { LoadingIndicator } from '@/design';
import { formatCount } from '@/i18n/common';
import { DayColumns, extendRangeForChart } from './DayColumns';
import { describeDailyAmount, describeWorkouts } from './describeFigures';
import { FigureText } from './FigureText';
import { useWorkoutsAround } from './useWorkoutsAround';

interface DailyAnswerProps {
  tracker: 'food' | 'water' | 'movement';
  range: SummaryRange;
  summarizeRange: (range: SummaryRange) => DailySummary;
  formatValue: (value: number) => string;
  /** Replaces the day's total or the daily average. */
  describeSummary?: typeof describeWorkouts;
}

function DailyAnswer({
  tracker,
  range,
  summarizeRange,
  formatValue,
  describeSummary,
}: DailyAnswerProps): ReactElement {
  const today = useToday();
  const summary = summarizeRange(range);
  const figure =
    describeSummary?.(summary, range, today) ??
    describeDailyAmount(summary, range, formatValue, today);
  const { days } = summarizeRange(extendRangeForChart(range));
  return (
    <>
      <FigureText {...figure} />
      <DayColumns range={range} days={days} color={tracker} formatValue={formatValue} />
    </>
  );
}

interface NutrientAnswerProps {
  range: SummaryRange;
  nutrient: Parameters<typeof summarizeNutrient>[2];
}

export function NutrientAnswer({ range, nutrient }: NutrientAnswerProps): ReactElement {
  const { records, isLoading } = useRecords('foodEntry', extendRangeForChart(range));
  if (isLoading) return <LoadingIndicator />;
  return (
    <DailyAnswer
      tracker="food"
      range={range}
      summarizeRange={(dates) => summarizeNutrient(records, dates, nutrient)}
      formatValue={nutrient === 'kcal' ? formatKcal : formatGrams}
    />
  );
}

export function FluidsAnswer({ range }: { range: SummaryRange }): ReactElement {
  const { volumeUnit } = useProfile();
  const { records, isLoading } = useDrinks(extendRangeForChart(range));
  if (isLoading) return <LoadingIndicator />;
  return (
    <DailyAnswer
      tracker="water"
      range={range}
      summarizeRange={(dates) => summarizeFluids(records, dates, volumeUnit)}
      formatValue={(ml) => formatDrinkVolume(ml, volumeUnit)}
    />
  );
}

export function WorkoutsAnswer({ range }: { range: SummaryRange }): ReactElement {
  const { records, isLoading } = useWorkoutsAround(extendRangeForChart(range));
  if (isLoading) return <LoadingIndicator />;
  return (
    <DailyAnswer
      tracker="movement"
      range={range}
      summarizeRange={(dates) => summarizeActivity(records, dates)}
      formatValue={formatDuration}
      describeSummary={describeWorkouts}
    />
  );
}

export function StepsAnswer({ range }: { range: SummaryRange }): ReactElement {
  const { records, isLoading } = useRecords('dailySteps', extendRangeForChart(range));
  if (isLoading) return <LoadingIndicator />;
  return (
    <DailyAnswer
      tracker="movement"
      range={range}
      summarizeRange={(dates) => summarizeSteps(records, dates)}
      formatValue={(stepCount) => formatCount(Math.round(stepCount), 'step')}
    />
  );
}
