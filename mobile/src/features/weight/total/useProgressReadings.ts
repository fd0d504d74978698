import type { WeightReading } from '@cairnwell/core/entities';
import { hasWeightReading } from '@cairnwell/core/measurements';
import { useMemo } from 'react';
import { useLatestRecords, useNearestRecords, useProfile } from '@/data';

function isWeight({ kind }: WeightReading): boolean {
  return kind === 'weight';
}

/**
 * Returns the months of the starting weight and the newest months, oldest first. Those between are
 * not read for it, and join the result once `timelinePreloadTask` has loaded them.
 */
export function useProgressReadings(): { readings: readonly WeightReading[]; isLoading: boolean } {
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
  return { readings, isLoading: start.isLoading || latest.isLoading };
}
