import type { SummaryRange } from '@cairnwell/core/progress';
import { addDays } from '@cairnwell/core/time';
import { useRecords } from '@/data';

/** Reads a day more at each end, because two records of one workout can start on different days. */
export function useWorkoutsAround({
  startDate,
  endDate,
}: SummaryRange): ReturnType<typeof useRecords<'workout'>> {
  return useRecords('workout', {
    startDate: startDate && addDays(startDate, -1),
    endDate: addDays(endDate, 1),
  });
}
