import { INTERVAL_DAYS_RANGE, type DoseEntry, type MedicationPlan } from '../entities';
import { addDays, DAY_MS, toLocalDate, toTimestamp, type LocalDate, type Timestamp } from '../time';
import { hasEndedBefore, listCourses, type Course } from './periods';
import {
  findCoursePeriod,
  findFollowingDate,
  generatePlannedDates,
  getDoseDate,
  getLaterDate,
  listCourseDoses,
  listFormulaResults,
  listPlannedDates,
} from './plannedDates';
import { mapSkippedDates, type SkippedDates } from './skips';

/** How far ahead a dose other than the next one can be skipped. */
export const MAX_ADVANCE_SKIP_DAY_COUNT = 14;

export type ScheduleStatus = 'upcoming' | 'due' | 'overdue' | 'skipped';

/** What remains of a course after its last taken dose. */
export interface RemainingCourse {
  course: Course;
  lastTakenDose: DoseEntry | undefined;
  /** The result of the next-dose formula, which skips do not enter. Absent past the course's end. */
  nextDate: LocalDate | undefined;
  skippedDates: SkippedDates;
}

export interface PlannedDose {
  plan: MedicationPlan;
  date: LocalDate;
  timestamp: Timestamp;
}

/** Depends on the date but not the time, so that a widget can derive its future states from it. */
export interface DoseSchedule {
  /** The plan of the next dose; for a late dose, today's. */
  plan: MedicationPlan;
  /** First instant of `due`: the next dose or, after a skip, the next reminder. */
  dueAt: Timestamp;
  /** First instant of `overdue`. */
  overdueAt: Timestamp;
  /** Planned date of the latest skipped dose that moved `dueAt`. */
  skippedDate: LocalDate | null;
  /** The latest taken dose of the medicine of `plan`. */
  lastTakenDose: DoseEntry | undefined;
  /** Input of `generatePlannedDoses`. */
  remainingCourses: readonly RemainingCourse[];
}

/** Returns the course that holds on `today`, and those planned after it. */
export function listRemainingCourses(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
  today: LocalDate,
): RemainingCourse[] {
  return listCourses(plans).flatMap((course, _, courses) => {
    if (course.every((period) => hasEndedBefore(period, today))) return [];
    const courseDoses = listCourseDoses(course, courses, doses);
    const lastTakenDose = courseDoses.findLast(({ status }) => status === 'taken');
    const skippedDates = mapSkippedDates(course, courseDoses);
    const result = listFormulaResults(course, lastTakenDose, skippedDates).findLast(
      ({ startDate }) => startDate <= today,
    );
    return { course, lastTakenDose, nextDate: result?.nextDate, skippedDates };
  });
}

/** A skip up to `today` also closes the unlogged doses before it; a later one closes only its own. */
function findLastSkippedDate(
  { course, nextDate, skippedDates }: RemainingCourse,
  today: LocalDate,
): LocalDate | undefined {
  const [startDate] = [...skippedDates.keys()].sort();
  if (!startDate) return undefined;
  let skippedDate = listPlannedDates(course, nextDate, { startDate, endDate: today }).findLast(
    (date) => skippedDates.has(date),
  );
  const firstDate = skippedDate ? findFollowingDate(course, skippedDate) : nextDate;
  for (const date of generatePlannedDates(course, firstDate)) {
    if (!skippedDates.has(date)) break;
    skippedDate = date;
  }
  return skippedDate;
}

/** Returns undefined when no dose is planned. `doses` may be in any order. */
export function calculateSchedule(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
  today: LocalDate,
): DoseSchedule | undefined {
  const remainingCourses = listRemainingCourses(plans, doses, today);
  for (const [index, remainingCourse] of remainingCourses.entries()) {
    const { course, skippedDates } = remainingCourse;
    const skippedDate = findLastSkippedDate(remainingCourse, today);
    const date = skippedDate ? findFollowingDate(course, skippedDate) : remainingCourse.nextDate;
    const duePeriod = date && findCoursePeriod(course, date);
    const period = date && findCoursePeriod(course, getLaterDate(date, today));
    if (!date || !duePeriod || !period) continue;
    const dueAt = toTimestamp(date, duePeriod.plan.doseTime);
    return {
      plan: period.plan,
      dueAt,
      overdueAt: dueAt + DAY_MS + 1,
      skippedDate: (skippedDate && skippedDates.get(skippedDate)) ?? null,
      lastTakenDose: remainingCourse.lastTakenDose,
      remainingCourses: [
        { ...remainingCourse, nextDate: date },
        ...remainingCourses.slice(index + 1),
      ],
    };
  }
  return undefined;
}

/** True when no dose older than `latestDoses`, which are in ascending order, affects the schedule. */
export function hasScheduleHistory(
  plans: readonly MedicationPlan[],
  latestDoses: readonly DoseEntry[],
  today: LocalDate,
): boolean {
  const [oldestDose] = latestDoses;
  return listRemainingCourses(plans, latestDoses, today).every(({ course, lastTakenDose }) => {
    const requiredDate = lastTakenDose
      ? addDays(getDoseDate(lastTakenDose), -MAX_ADVANCE_SKIP_DAY_COUNT)
      : addDays(course[0].startDate, -INTERVAL_DAYS_RANGE.max);
    return oldestDose !== undefined && getDoseDate(oldestDose) <= requiredDate;
  });
}

/** True when a medicine's first dose is next, and `lastDose` is later than any seen when dating it. */
export function isStartDateUnconfirmed(
  { plan, lastTakenDose }: DoseSchedule,
  lastDose: DoseEntry | undefined,
): boolean {
  return (
    !lastTakenDose &&
    lastDose !== undefined &&
    lastDose.takenAt > (plan.precedingDoseAt ?? 0) &&
    addDays(getDoseDate(lastDose), INTERVAL_DAYS_RANGE.max) >= plan.startDate
  );
}

export function getScheduleStatus(schedule: DoseSchedule, now: Timestamp): ScheduleStatus {
  if (now >= schedule.overdueAt) return 'overdue';
  if (now >= schedule.dueAt) return 'due';
  return schedule.skippedDate ? 'skipped' : 'upcoming';
}

/**
 * Yields the planned doses from `startDate` on that are neither taken nor skipped, each with its
 * own plan. The sequence is endless unless treatment has an end date.
 */
function* generatePlannedDoses(
  schedule: DoseSchedule,
  startDate: LocalDate,
): Generator<PlannedDose> {
  for (const { course, nextDate, skippedDates } of schedule.remainingCourses) {
    for (const date of generatePlannedDates(course, nextDate, startDate)) {
      const plan = findCoursePeriod(course, date)?.plan;
      if (plan && !skippedDates.has(date))
        yield { plan, date, timestamp: toTimestamp(date, plan.doseTime) };
    }
  }
}

/** Returns the first `count` planned doses after `now`, assuming that nothing more is logged. */
export function listUpcomingDoses(
  schedule: DoseSchedule,
  now: Timestamp,
  count: number,
): PlannedDose[] {
  const plannedDoses: PlannedDose[] = [];
  // A clock change that ends at midnight moves a dose past the date on which it was planned.
  for (const plannedDose of generatePlannedDoses(schedule, addDays(toLocalDate(now), -1))) {
    if (plannedDoses.length >= count) break;
    if (plannedDose.timestamp > now) plannedDoses.push(plannedDose);
  }
  return plannedDoses;
}

/** Returns the reminders of the next `count` planned doses. */
export function listReminderTimes(
  schedule: DoseSchedule,
  now: Timestamp,
  count: number,
): Timestamp[] {
  return listUpcomingDoses(schedule, now, count)
    .filter(({ plan }) => plan.remindersOn)
    .map(({ timestamp }) => timestamp);
}
