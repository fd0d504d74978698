import type { Tracker } from '@cairnwell/core/entities';
import { addDays, getWeekStart } from '@cairnwell/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { MenuRow, RowGroup, SectionTitle, trackerIcons } from '@/design';
import { trackerNames } from '@/i18n/common';
import { progressText } from '@/i18n/progress';
import { partitionMetrics } from './metricColumns';
import { useDailyMetrics } from './useDailyMetrics';
import { WeeklyCard } from './WeeklyCard';

const WEEKLY_TRACKERS: readonly Tracker[] = ['water', 'food', 'movement'];
const WEEK_COUNT = 6;

export function hasWeeklyTracker(trackers: readonly Tracker[]): boolean {
  return WEEKLY_TRACKERS.some((tracker) => trackers.includes(tracker));
}

export function WeeklyCards(): ReactElement | null {
  const today = useToday();
  const startDate = addDays(getWeekStart(today), -7 * (WEEK_COUNT - 1));
  const metrics = useDailyMetrics({ startDate, endDate: today });
  if (!metrics?.length) return null;
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) => ({
    startDate: addDays(startDate, 7 * index),
    endDate: addDays(startDate, 7 * index + 6),
  }));
  const { loggedMetrics, emptyTrackers } = partitionMetrics(metrics, { startDate, endDate: today });
  return (
    <>
      <SectionTitle>{progressText.weekly.title}</SectionTitle>
      {loggedMetrics.map((metric) => (
        <WeeklyCard key={metric.name} metric={metric} weeks={weeks} />
      ))}
      <RowGroup>
        {emptyTrackers.map((tracker) => (
          <MenuRow
            key={tracker}
            title={trackerNames[tracker]}
            titleVariant="label"
            subtitle={progressText.weekly.formatEmpty(WEEK_COUNT)}
            icon={trackerIcons[tracker]}
            color={tracker}
            onPress={() => router.navigate(`/${tracker}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
