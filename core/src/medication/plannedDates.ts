import type { DoseEntry } from '../entities';
import { addDays, countDaysBetween, getSortTimestamp, toLocalDate, type LocalDate } from '../time';
import { isSameMedicine } from './medicines';
import { hasEndedBefore, type Course, type PlanPeriod } from './periods';
import type { SkippedDates } from './skips';

export function getDoseDate(dose: Pick<DoseEntry, 'takenAt' | 'utcOffsetMinutes'>): LocalDate {
  return toLocalDate(dose.takenAt, dose.utcOffsetMinutes);
}

/** Orders oldest first. A dose without a time precedes the timed ones of its day. */
export function compareDoses(first: DoseEntry, second: DoseEntry): number {
  return (
    getSortTimestamp(first.takenAt, first.hasTime) -
    getSortTimestamp(second.takenAt, second.hasTime)
  );
}

export function getLaterDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return firstDate > secondDate ? firstDate : secondDate;
}

function isLoggedUnder(course: Course, { planId }: DoseEntry): boolean {
  return course.some(({ plan }) => plan.id === planId);
}

/**
 * Returns the taken and skipped doses of the medicine of `course`, oldest first. `planId` keeps a
 * dose with its plan after the name is corrected, and apart from one of that name in another form.
 */
export function listCourseDoses(
  course: Course,
  courses: readonly Course[],
  doses: readonly DoseEntry[],
): DoseEntry[] {
  const { drugName, form } = course[0].plan;
  const otherForms = courses.filter(([{ plan }]) => plan.form !== form);
  return doses
    .filter(
      (dose) =>
        isLoggedUnder(course, dose) ||
        (isSameMedicine(dose.drugName, drugName) &&
          !otherForms.some((otherCourse) => isLoggedUnder(otherCourse, dose))),
    )
    .sort(compareDoses);
}

/** Returns the period of `course` on `date`; the first one for an earlier date. */
export function findCoursePeriod(course: Course, date: LocalDate): PlanPeriod | undefined {
  return course.find((period) => !hasEndedBefore(period, date));
}

/**
 * Returns the planned date after a dose on `date`, or undefined if `periods` end first. A later
 * period applies its own interval, and plans nothing before its start.
 */
export function findFollowingDate(
  periods: readonly PlanPeriod[],
  date: LocalDate,
): LocalDate | undefined {
  for (const [index, period] of periods.entries()) {
    if (hasEndedBefore(period, date)) continue;
    const intervalEndDate = addDays(date, period.plan.intervalDays);
    const nextDate = index > 0 ? getLaterDate(intervalEndDate, period.startDate) : intervalEndDate;
    if (!hasEndedBefore(period, nextDate)) return nextDate;
  }
  return undefined;
}

/** The next-dose formula. After a dose from before `course`, it is not before the course starts. */
function findDateAfterDose(
  course: Course,
  takenDose: DoseEntry | undefined,
): LocalDate | undefined {
  const { startDate } = course[0];
  if (!takenDose) return startDate;
  const date = findFollowingDate(course, getDoseDate(takenDose));
  return date && !isLoggedUnder(course, takenDose) ? getLaterDate(date, startDate) : date;
}

interface FormulaResult {
  /** The date from which the result holds. */
  startDate: LocalDate;
  /** Absent past the end of the course. */
  nextDate: LocalDate | undefined;
}

/**
 * Lists the successive results of the next-dose formula after `takenDose`. There is more than one
 * when the interval is lengthened while the dose is late, by enough that it is no longer late.
 */
export function listFormulaResults(
  course: Course,
  takenDose: DoseEntry | undefined,
  skippedDates: SkippedDates,
): FormulaResult[] {
  const nextDate = findDateAfterDose(course, takenDose);
  const firstResult = { startDate: '', nextDate };
  if (!takenDose || !nextDate || skippedDates.has(nextDate)) return [firstResult];
  const date = getDoseDate(takenDose);
  const laterResults = course.flatMap(({ startDate, plan }, index) =>
    startDate > nextDate && countDaysBetween(date, startDate) <= plan.intervalDays
      ? { startDate, nextDate: findFollowingDate(course.slice(index), date) }
      : [],
  );
  return [firstResult, ...laterResults];
}

/** Returns the first planned date from `startDate` on, in a time that does not depend on the gap. */
function advanceToDate(
  course: Course,
  firstDate: LocalDate | undefined,
  startDate: LocalDate,
): LocalDate | undefined {
  let date = firstDate;
  while (date && date < startDate) {
    const period = findCoursePeriod(course, date);
    if (!period) return undefined;
    const { endDate, plan } = period;
    const lastDate = endDate && endDate < startDate ? endDate : addDays(startDate, -1);
    const dayCount = countDaysBetween(date, lastDate);
    date = findFollowingDate(course, addDays(date, dayCount - (dayCount % plan.intervalDays)));
  }
  return date;
}

/**
 * Yields `firstDate` and the planned dates after it, assuming that nothing more is taken. It omits
 * those before `startDate`.
 */
export function* generatePlannedDates(
  course: Course,
  firstDate: LocalDate | undefined,
  startDate: LocalDate = '',
): Generator<LocalDate> {
  let date = advanceToDate(course, firstDate, startDate);
  for (; date; date = findFollowingDate(course, date)) yield date;
}

export function listPlannedDates(
  course: Course,
  firstDate: LocalDate | undefined,
  { startDate, endDate }: { startDate: LocalDate; endDate: LocalDate },
): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const date of generatePlannedDates(course, firstDate, startDate)) {
    if (countDaysBetween(date, endDate) < 0) break;
    dates.push(date);
  }
  return dates;
}
