import type { LocalDate } from '@cairnwell/core/time';
import { useGoalOnDate, useProfile } from '@/data';

/** Unlike the food goals, a water goal is always set. */
export function useWaterGoalMl(date: LocalDate): number {
  const { waterGoalMl } = useProfile();
  return useGoalOnDate('waterGoalMl', date) ?? waterGoalMl;
}
