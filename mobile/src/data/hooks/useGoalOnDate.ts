import type { GoalField } from '@cairnwell/core/entities';
import { findGoalOnDate } from '@cairnwell/core/goals';
import type { LocalDate } from '@cairnwell/core/time';
import { useProfile, useRecords } from './useRecords';

/** Returns the goal that applied on `date`. Null means that none was set. */
export function useGoalOnDate(field: GoalField, date: LocalDate): number | null {
  const { records } = useRecords('goalChange', { startDate: date });
  return findGoalOnDate(useProfile(), records, field, date);
}
