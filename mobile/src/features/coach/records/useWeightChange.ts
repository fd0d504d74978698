import {
  summarizeTotalChange,
  summarizeWeightChange,
  type SummaryRange,
  type WeightChange,
} from '@cairnwell/core/progress';
import { useProfile, useRecords } from '@/data';

/** A `range` without a start counts from the user's starting weight, as Home's total does. */
export function useWeightChange(range: SummaryRange): {
  change: WeightChange | null;
  isLoading: boolean;
} {
  const profile = useProfile();
  const { records, isLoading } = useRecords('weightReading');
  const totalChange = range.startDate
    ? null
    : summarizeTotalChange(records, profile, range.endDate);
  return {
    change: totalChange ?? summarizeWeightChange(records, range, profile.weightUnit),
    isLoading,
  };
}
