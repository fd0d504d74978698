import { filterReadingsByKind } from '@cairnwell/core/measurements';
import { useDeferredValue, type ReactElement } from 'react';
import { useProfile, useRecords } from '@/data';
import { useHasBeenFocused } from '@/design';
import { MilestoneCard } from './MilestoneCard';
import { ProgressLinks } from './ProgressLinks';
import { StrengthChangesCard } from './StrengthChangesCard';
import { WeeklyCards } from './WeeklyCards';

/** The cards under the timeline. They render, and read their own records, only after the chart. */
export function ProgressDetails(): ReactElement | null {
  const { enabledFeatures } = useProfile();
  const { records: readings, isLoading: areReadingsLoading } = useRecords('weightReading');
  const { records: doses, isLoading: areDosesLoading } = useRecords('doseEntry');
  const isChartShown = useDeferredValue(
    useHasBeenFocused() && !areReadingsLoading && !areDosesLoading,
    false,
  );
  if (!isChartShown) return null;
  const weights = enabledFeatures.includes('weight')
    ? filterReadingsByKind(readings, 'weight')
    : [];
  return (
    <>
      <MilestoneCard weights={weights} />
      <ProgressLinks />
      {enabledFeatures.includes('medication') && (
        <StrengthChangesCard doses={doses} weights={weights} />
      )}
      <WeeklyCards />
    </>
  );
}
