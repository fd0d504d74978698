import { formatMedicine } from '@cairnwell/core/medication';
import type { DayGroup, DoseCycle } from '@cairnwell/core/progress';
import { formatDayAndMonth, type LocalDate } from '@cairnwell/core/time';
import { doseCycleText as text } from '@/i18n/doseCycle';

export interface NamedDayGroup extends DayGroup {
  name: string;
}

/** Lists the ways in which `cycle` can be shown. */
export function listGroupings(
  { days, weeks, strengths }: DoseCycle,
  today: LocalDate,
): { label: string; groups: NamedDayGroup[] }[] {
  return [
    {
      label: text.groupings.days,
      groups: days.map((day) => ({
        ...day,
        name: text.formatDay(day.dayOffset, day.includesLaterDays),
      })),
    },
    {
      label: text.groupings.weeks,
      groups: weeks.map((week) => ({
        ...week,
        name: text.formatWeek(formatDayAndMonth(week.weekStart, today)),
      })),
    },
    {
      label: text.groupings.strengths,
      groups: strengths.map((strength) => ({ ...strength, name: formatMedicine(strength) })),
    },
  ].filter(({ groups }) => groups.length > 0);
}
