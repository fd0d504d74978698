import {
  getWorkoutDate,
  mergeOverlappingWorkouts,
  type MergedWorkout,
} from '@cairnwell/core/movement';
import { addDays, type LocalDate } from '@cairnwell/core/time';
import { useRecords } from '@/data';

/** Returns each real workout that starts in the inclusive range once. */
export function useWorkouts(startDate: LocalDate, endDate: LocalDate): MergedWorkout[] {
  const { records } = useRecords('workout', {
    startDate: addDays(startDate, -1),
    endDate: addDays(endDate, 1),
  });
  return mergeOverlappingWorkouts(records).filter((workout) => {
    const date = getWorkoutDate(workout);
    return date >= startDate && date <= endDate;
  });
}
