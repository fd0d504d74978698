import type { Tracker } from '@cairnwell/core/entities';
import { formatDuration } from '@cairnwell/core/movement';
import {
  getFirstWeekStart,
  listWeeklyActivity,
  listWeeklyProtein,
  listWeeklyWater,
} from '@cairnwell/core/progress';
import { formatGrams, formatDrinkVolume } from '@cairnwell/core/units';
import type { ReactElement } from 'react';
import { useDrinks, useProfile, useRecords, useToday } from '@/data';
import { SectionTitle } from '@/design';
import { progressText } from '@/i18n/progress';
import { WeeklyCard } from './WeeklyCard';

const WEEKLY_TRACKERS: readonly Tracker[] = ['water', 'food', 'movement'];

export function hasWeeklyTracker(trackers: readonly Tracker[]): boolean {
  return WEEKLY_TRACKERS.some((tracker) => trackers.includes(tracker));
}

export function WeeklyCards(): ReactElement | null {
  const { enabledFeatures, volumeUnit } = useProfile();
  const today = useToday();
  const range = { startDate: getFirstWeekStart(today) };
  const drinks = useDrinks(range);
  const foods = useRecords('foodEntry', range);
  const workouts = useRecords('workout', range);
  const isLoading = drinks.isLoading || foods.isLoading || workouts.isLoading;
  if (isLoading || !hasWeeklyTracker(enabledFeatures)) return null;
  const text = progressText.weekly;
  return (
    <>
      <SectionTitle>{text.title}</SectionTitle>
      {enabledFeatures.includes('water') && (
        <WeeklyCard
          tracker="water"
          weeks={listWeeklyWater(drinks.records, today, volumeUnit)}
          formatValue={(ml) => text.formatDailyAverage(formatDrinkVolume(ml, volumeUnit))}
        />
      )}
      {enabledFeatures.includes('food') && (
        <WeeklyCard
          tracker="food"
          weeks={listWeeklyProtein(foods.records, today)}
          formatValue={(grams) => text.formatDailyAverage(formatGrams(grams))}
        />
      )}
      {enabledFeatures.includes('movement') && (
        <WeeklyCard
          tracker="movement"
          weeks={listWeeklyActivity(workouts.records, today)}
          formatValue={formatDuration}
        />
      )}
    </>
  );
}
