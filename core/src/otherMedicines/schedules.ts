import { group } from 'd3-array';
import { compareByCreation, type MedicineSchedule } from '../entities';
import { countDaysBetween, getIsoWeekday, type LocalDate } from '../time';

/** Returns each medicine's periods, oldest first, with the medicines in order of latest name. */
export function groupSchedules(schedules: readonly MedicineSchedule[]): MedicineSchedule[][] {
  const sortedSchedules = [...schedules].sort(
    (first, second) =>
      countDaysBetween(second.startDate, first.startDate) || compareByCreation(first, second),
  );
  const getSortKey = (periods: MedicineSchedule[]): string =>
    `${periods.at(-1)?.name.toLowerCase()} ${periods[0]?.medicineId}`;
  return [...group(sortedSchedules, ({ medicineId }) => medicineId).values()].sort(
    (first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1),
  );
}

/** `periods` are one medicine's, oldest first. */
export function findScheduleOnDate(
  periods: readonly MedicineSchedule[],
  date: LocalDate,
): MedicineSchedule | undefined {
  const period = periods.findLast(({ startDate }) => startDate <= date);
  return period && date <= (period.endDate ?? date) ? period : undefined;
}

/** Returns the period in force on `date` of each medicine, whether or not a dose is due. */
export function listSchedulesOnDate(
  schedules: readonly MedicineSchedule[],
  date: LocalDate,
): MedicineSchedule[] {
  return groupSchedules(schedules).flatMap((periods) => findScheduleOnDate(periods, date) ?? []);
}

/** Tests only the frequency: `date` must be within the period. */
export function isDoseDate(schedule: MedicineSchedule, date: LocalDate): boolean {
  const { frequency, weekdays, intervalDays, anchorDate, startDate } = schedule;
  if (frequency === 'weekdays') return weekdays.includes(getIsoWeekday(date));
  if (frequency === 'asNeeded' || intervalDays === null) return false;
  return countDaysBetween(anchorDate ?? startDate, date) % intervalDays === 0;
}
