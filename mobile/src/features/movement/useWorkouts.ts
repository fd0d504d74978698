import type { Workout } from '@cairnwell/core/entities';
import {
  getWorkoutDate,
  mergeOverlappingWorkouts,
  type MergedWorkout,
} from '@cairnwell/core/movement';
import { addDays, type LocalDate } from '@cairnwell/core/time';
import { useRecords } from '@/data';

/** Returns every record that can overlap a workout in the inclusive range. */
export function useNearbyWorkoutRecords(
  startDate: LocalDate,
  endDate?: LocalDate,
): readonly Workout[] {
  return useRecords('workout', {
    startDate: addDays(startDate, -1),
    endDate: addDays(endDate ?? startDate, 1),
  }).records;
}

/** Returns each real workout that starts in the inclusive range once. */
export function useWorkouts(startDate: LocalDate, endDate: LocalDate): MergedWorkout[] {
  return mergeOverlappingWorkouts(useNearbyWorkoutRecords(startDate, endDate)).filter((workout) => {
    const date = getWorkoutDate(workout);
    return date >= startDate && date <= endDate;
  });
}
