import type { GoalField } from '@cairnwell/core/entities';
import { findGoalOnDate } from '@cairnwell/core/goals';
import { formatDuration } from '@cairnwell/core/movement';
import {
  summarizeActivity,
  summarizeFluids,
  summarizeNutrient,
  summarizeSteps,
  type DailySummary,
  type SummaryRange,
} from '@cairnwell/core/progress';
import { addDays, type LocalDate } from '@cairnwell/core/time';
import {
  convertMlToVolume,
  formatDrinkVolume,
  formatGrams,
  formatKcal,
} from '@cairnwell/core/units';
import { useDrinks, useProfile, useRecords } from '@/data';
import { formatCount } from '@/i18n/common';
import type { progressText } from '@/i18n/progress';

/** A quantity that is totalled by day, as Progress and the weekly review show it. */
export interface DailyMetric {
  name: keyof typeof progressText.weekly.titles;
  tracker: 'food' | 'water' | 'movement';
  /** Whether a week is stated, and its goal set, as a daily average or as a total. */
  figure: 'average' | 'total';
  summarizeRange: (range: SummaryRange) => DailySummary;
  findGoal: (date: LocalDate) => number | null;
  formatValue: (value: number) => string;
  /** Converts a value to the unit of the chart's scale. */
  toChartValue: (value: number) => number;
}

/** Returns the metrics of the enabled trackers, or undefined while their records load. */
export function useDailyMetrics(range: Required<SummaryRange>): DailyMetric[] | undefined {
  const profile = useProfile();
  const goalChanges = useRecords('goalChange').records;
  const drinks = useDrinks(range);
  const foods = useRecords('foodEntry', range);
  const steps = useRecords('dailySteps', range);
  // A workout's duplicate can start on the neighbouring day.
  const workouts = useRecords('workout', {
    startDate: addDays(range.startDate, -1),
    endDate: addDays(range.endDate, 1),
  });
  if ([drinks, foods, steps, workouts].some(({ isLoading }) => isLoading)) return undefined;

  const { volumeUnit, enabledFeatures } = profile;
  const createGoalFinder =
    (field: GoalField, factor = 1) =>
    (date: LocalDate): number | null => {
      const goal = findGoalOnDate(profile, goalChanges, field, date);
      return goal === null ? null : goal * factor;
    };
  const average = { figure: 'average', toChartValue: (value: number) => value } as const;
  const createFoodMetric = (
    name: DailyMetric['name'],
    nutrient: 'kcal' | 'proteinG' | 'fibreG',
    field: GoalField,
  ): DailyMetric => ({
    ...average,
    name,
    tracker: 'food',
    summarizeRange: (dates) => summarizeNutrient(foods.records, dates, nutrient),
    findGoal: createGoalFinder(field),
    formatValue: nutrient === 'kcal' ? formatKcal : formatGrams,
  });
  const metrics: DailyMetric[] = [
    createFoodMetric('protein', 'proteinG', 'proteinGoalG'),
    createFoodMetric('calories', 'kcal', 'kcalGoal'),
    createFoodMetric('fibre', 'fibreG', 'fibreGoalG'),
    {
      ...average,
      name: 'fluids',
      tracker: 'water',
      summarizeRange: (dates) => summarizeFluids(drinks.records, dates, volumeUnit),
      findGoal: createGoalFinder('waterGoalMl'),
      formatValue: (ml) => formatDrinkVolume(ml, volumeUnit),
      toChartValue: (ml) => convertMlToVolume(ml, volumeUnit),
    },
    {
      name: 'activity',
      tracker: 'movement',
      figure: 'total',
      summarizeRange: (dates) => summarizeActivity(workouts.records, dates),
      findGoal: createGoalFinder('weeklyExerciseMinutes', 60),
      formatValue: formatDuration,
      toChartValue: (durationSec) => durationSec / 60,
    },
    {
      ...average,
      name: 'steps',
      tracker: 'movement',
      summarizeRange: (dates) => summarizeSteps(steps.records, dates),
      findGoal: () => null,
      formatValue: (stepCount) => formatCount(Math.round(stepCount), 'step'),
    },
  ];
  // Steps come only from a health store, so there is nothing to log without one.
  return metrics.filter(
    ({ name, tracker }) =>
      enabledFeatures.includes(tracker) && (name !== 'steps' || steps.records.length > 0),
  );
}
