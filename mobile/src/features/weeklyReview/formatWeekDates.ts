import { formatDayAndMonth, type LocalDate } from '@cairnwell/core/time';
import type { ReviewWeek } from '@cairnwell/core/weeklyReview';

/** Returns "4–10 March" or "25 February – 3 March". */
export function formatWeekDates({ startDate, endDate }: ReviewWeek, today: LocalDate): string {
  const end = formatDayAndMonth(endDate, today);
  return startDate.slice(0, 7) === endDate.slice(0, 7)
    ? `${Number(startDate.slice(8))}–${end}`
    : `${formatDayAndMonth(startDate, endDate)} – ${end}`;
}
