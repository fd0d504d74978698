import * as z from 'zod';
import type { GoalChange, Profile } from '../entities';
import { allowBlank, createTypedNumberSchema } from '../forms';
import { findGoalOnDate } from '../goals';
import { addDays, type LocalDate } from '../time';

export type WeeklyTarget = Pick<Profile, 'weeklyExerciseMinutes' | 'weeklyStrengthSessions'>;

/** A week has the target of its last day, so a change applies from the current week. */
export function findWeeklyTarget(
  profile: Profile,
  changes: readonly GoalChange[],
  weekStart: LocalDate,
): WeeklyTarget {
  const date = addDays(weekStart, 6);
  return {
    weeklyExerciseMinutes: findGoalOnDate(profile, changes, 'weeklyExerciseMinutes', date),
    weeklyStrengthSessions: findGoalOnDate(profile, changes, 'weeklyStrengthSessions', date),
  };
}

export function createWeeklyTargetFormSchema(): z.ZodType<
  WeeklyTarget,
  Record<keyof WeeklyTarget, string>
> {
  return z.object({
    weeklyExerciseMinutes: allowBlank(
      createTypedNumberSchema(
        z.int().min(1).max(10_000),
        'Enter 1 to 10,000 minutes, or leave it blank.',
      ),
    ),
    weeklyStrengthSessions: allowBlank(
      createTypedNumberSchema(z.int().min(1).max(21), 'Enter 1 to 21 sessions, or leave it blank.'),
    ),
  });
}
