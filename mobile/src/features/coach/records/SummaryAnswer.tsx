import {
  summarizeActivity,
  summarizeFluids,
  summarizeNutrient,
  type SummaryRange,
} from '@cairnwell/core/progress';
import { formatDrinkVolume, formatGrams } from '@cairnwell/core/units';
import {
  summarizeWeekWeight,
  type ReviewWeek,
  type WeekWeight,
} from '@cairnwell/core/weeklyReview';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDrinks, useProfile, useRecords, useToday } from '@/data';
import { LoadingIndicator, Typography } from '@/design';
import {
  createEmptyRow,
  FigureRow,
  useMedicineAndReadingRows,
  useWeightHeadline,
} from '@/features/weeklyReview';
import { coachText } from '@/i18n/coach';
import { trackerNames } from '@/i18n/common';
import { weeklyReviewText } from '@/i18n/weeklyReview';
import {
  describeDailyAmount,
  describeRange,
  describeWeightChange,
  describeWorkouts,
} from './describeFigures';
import { useWeightChange } from './useWeightChange';
import { useWorkoutsAround } from './useWorkoutsAround';

const FIGURE_TRACKERS = ['weight', 'food', 'water', 'movement'] as const;

function AverageWeightRow({ weight }: { weight: WeekWeight }): ReactElement {
  const { title, detail } = useWeightHeadline(weight);
  return (
    <FigureRow tracker="weight" title={weeklyReviewText.formatAverage(title)} subtitle={detail} />
  );
}

interface SummaryAnswerProps {
  range: SummaryRange;
  /** Ends with `range`, if that is a week. Its weight is then the review's average, not a change. */
  comparedWeeks?: readonly ReviewWeek[];
}

export function SummaryAnswer({ range, comparedWeeks }: SummaryAnswerProps): ReactElement {
  const { enabledFeatures, weightUnit, volumeUnit } = useProfile();
  const today = useToday();
  const weights = useRecords('weightReading');
  const { change } = useWeightChange(range);
  const foods = useRecords('foodEntry', range);
  const drinks = useDrinks(range);
  const workouts = useWorkoutsAround(range);
  const medicineAndReadingRows = useMedicineAndReadingRows(range);
  if (
    !medicineAndReadingRows ||
    [weights, foods, drinks, workouts].some(({ isLoading }) => isLoading)
  )
    return <LoadingIndicator />;

  const formatProtein = (grams: number): string =>
    coachText.records.formatProtein(formatGrams(grams));
  const formatFluids = (ml: number): string => formatDrinkVolume(ml, volumeUnit);
  const protein = summarizeNutrient(foods.records, range, 'proteinG');
  const fluids = summarizeFluids(drinks.records, range, volumeUnit);
  const activity = summarizeActivity(workouts.records, range);
  const weekWeight =
    comparedWeeks && summarizeWeekWeight(weights.records, comparedWeeks, weightUnit);
  const figures = {
    weight: !comparedWeeks && change && describeWeightChange(change, range, weightUnit, today),
    food: protein.days.length > 0 && describeDailyAmount(protein, range, formatProtein, today),
    water: fluids.days.length > 0 && describeDailyAmount(fluids, range, formatFluids, today),
    movement: activity.days.length > 0 && describeWorkouts(activity, range, today),
  };
  return (
    <View>
      <Typography variant="caption">{describeRange(range, today)}</Typography>
      {FIGURE_TRACKERS.filter((tracker) => enabledFeatures.includes(tracker)).map((tracker) => {
        if (tracker === 'weight' && weekWeight)
          return <AverageWeightRow key={tracker} weight={weekWeight} />;
        const figure = figures[tracker];
        const row = figure
          ? { tracker, title: figure.title, subtitle: figure.detail ?? trackerNames[tracker] }
          : createEmptyRow(tracker);
        return <FigureRow key={tracker} {...row} />;
      })}
      {medicineAndReadingRows.map((row, index) => (
        <FigureRow key={index} {...row} />
      ))}
    </View>
  );
}
