import {
  summarizeActivity,
  summarizeFluids,
  summarizeNutrient,
  type SummaryRange,
} from '@cairnwell/core/progress';
import { formatDrinkVolume, formatGrams } from '@cairnwell/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDrinks, useProfile, useRecords, useToday } from '@/data';
import { LoadingIndicator, MenuRow, trackerIcons, Typography } from '@/design';
import { coachText } from '@/i18n/coach';
import { trackerNames } from '@/i18n/common';
import {
  describeDailyAmount,
  describeRange,
  describeWeightChange,
  describeWorkouts,
} from './describeFigures';
import { SUMMARY_TRACKERS } from './topics';
import { useWeightChange } from './useWeightChange';
import { useWorkoutsAround } from './useWorkoutsAround';

export function SummaryAnswer({ range }: { range: SummaryRange }): ReactElement {
  const { enabledFeatures, weightUnit, volumeUnit } = useProfile();
  const today = useToday();
  const weights = useWeightChange(range);
  const foods = useRecords('foodEntry', range);
  const drinks = useDrinks(range);
  const workouts = useWorkoutsAround(range);
  if ([weights, foods, drinks, workouts].some(({ isLoading }) => isLoading))
    return <LoadingIndicator />;

  const formatProtein = (grams: number): string =>
    coachText.records.formatProtein(formatGrams(grams));
  const formatFluids = (ml: number): string => formatDrinkVolume(ml, volumeUnit);
  const protein = summarizeNutrient(foods.records, range, 'proteinG');
  const fluids = summarizeFluids(drinks.records, range, volumeUnit);
  const figures = {
    weight: describeWeightChange(weights.change, range, weightUnit, today),
    food: describeDailyAmount(protein, range, formatProtein, today),
    water: describeDailyAmount(fluids, range, formatFluids, today),
    movement: describeWorkouts(summarizeActivity(workouts.records, range), range, today),
  };
  return (
    <View>
      <Typography variant="caption">{describeRange(range, today)}</Typography>
      {SUMMARY_TRACKERS.filter((tracker) => enabledFeatures.includes(tracker)).map((tracker) => (
        <MenuRow
          key={tracker}
          icon={trackerIcons[tracker]}
          color={tracker}
          titleVariant="label"
          title={figures[tracker].title}
          subtitle={figures[tracker].detail ?? trackerNames[tracker]}
        />
      ))}
    </View>
  );
}
