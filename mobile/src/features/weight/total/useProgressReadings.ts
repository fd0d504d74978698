import type { WeightReading } from '@cairnwell/core/entities';
import { hasWeightReading } from '@cairnwell/core/measurements';
import { useMemo } from 'react';
import { useLatestRecords, useNearestRecords, useProfile } from '@/data';

function isWeight({ kind }: WeightReading): boolean {
  return kind === 'weight';
}

interface ProgressReadings {
  readings: readonly WeightReading[];
  isLoading: boolean;
  /** No month is missing. Milestones need this, because the lowest weight can be in any month. */
  isComplete: boolean;
}

/**
 * Returns the months of the starting weight and the newest months, oldest first. Those between are
 * not read for it, and join the result once `timelinePreloadTask` has loaded them.
 */
export function useProgressReadings(): ProgressReadings {
  const { progressStartDate } = useProfile();
  const start = useNearestRecords('weightReading', progressStartDate, isWeight);
  const latest = useLatestRecords('weightReading', hasWeightReading);
  const readings = useMemo(() => {
    const firstTime = latest.records.reduce(
      (time, { measuredAt }) => Math.min(time, measuredAt),
      Infinity,
    );
    const earlierReadings = start.records.filter(({ measuredAt }) => measuredAt < firstTime);
    return latest.records.length === 0 ? [] : [...earlierReadings, ...latest.records];
  }, [start.records, latest.records]);
  const isLoading = start.isLoading || latest.isLoading;
  return {
    readings,
    isLoading,
    isComplete: !isLoading && readings.length === latest.records.length,
  };
}
