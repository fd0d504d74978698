import type { DoseEntry, MedicationPlan } from '../entities';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  toLocalDate,
  toLocalTime,
  toTimestamp,
  type LocalDate,
  type Timestamp,
} from '../time';
import { findLastTakenDose, getDoseDate, isScheduleRelevant } from './doses';

/** Also keeps an old skip from cancelling the next dose after the interval is lengthened. */
const MAX_EARLY_SKIP_DAY_COUNT = 3;

export type ScheduleStatus = 'upcoming' | 'due' | 'overdue' | 'skipped';

/** Independent of the current time, so that a widget can derive its future states from it. */
export interface DoseSchedule {
  plan: MedicationPlan;
  /** First instant of `due`: the next dose or, after a skip, the next reminder. */
  dueAt: Timestamp;
  /** First instant of `overdue`. */
  overdueAt: Timestamp;
  /** Date of the latest skip that moved `dueAt`. */
  skippedDate: LocalDate | null;
}

function calculateNextDoseDate(
  plan: MedicationPlan,
  lastTakenDose: DoseEntry | undefined,
): LocalDate {
  if (!lastTakenDose) return plan.startDate;
  const date = addDays(getDoseDate(lastTakenDose), plan.intervalDays);
  return lastTakenDose.planId !== plan.id && date < plan.startDate ? plan.startDate : date;
}

/** Returns the latest taken dose plus `plan.intervalDays`, at `plan.doseTime`. Skips do not count. */
export function calculateNextDoseAt(plan: MedicationPlan, doses: readonly DoseEntry[]): Timestamp {
  return toTimestamp(calculateNextDoseDate(plan, findLastTakenDose(plan, doses)), plan.doseTime);
}

/** Returns the number of whole intervals from `startDate` to `endDate`; 0 if they are reversed. */
function countIntervals(plan: MedicationPlan, startDate: LocalDate, endDate: LocalDate): number {
  return Math.max(0, Math.floor(countDaysBetween(startDate, endDate) / plan.intervalDays));
}

function listSkipDates(
  plan: MedicationPlan,
  doses: readonly DoseEntry[],
  startTimestamp: Timestamp,
): LocalDate[] {
  return doses
    .filter((dose) => dose.status === 'skipped' && dose.takenAt > startTimestamp)
    .filter(
      (dose) =>
        dose.planId === plan.id ||
        (isScheduleRelevant(plan, dose) && getDoseDate(dose) >= plan.startDate),
    )
    .map(getDoseDate)
    .sort();
}

/**
 * A skip cancels the latest dose planned on or before its date or, when none is outstanding, the
 * one due within half an interval and `MAX_EARLY_SKIP_DAY_COUNT`. A repeated skip of one dose
 * therefore has no further effect. `doses` may be in any order.
 */
export function calculateSchedule(plan: MedicationPlan, doses: readonly DoseEntry[]): DoseSchedule {
  const lastTakenDose = findLastTakenDose(plan, doses);
  let dueDate = calculateNextDoseDate(plan, lastTakenDose);

  const earlySkipDayCount = Math.min(plan.intervalDays / 2, MAX_EARLY_SKIP_DAY_COUNT);
  let skippedDate: LocalDate | null = null;
  for (const date of listSkipDates(plan, doses, lastTakenDose?.takenAt ?? -Infinity)) {
    if (countDaysBetween(date, dueDate) > earlySkipDayCount || date === skippedDate) continue;
    const cancelledDate = addDays(dueDate, countIntervals(plan, dueDate, date) * plan.intervalDays);
    dueDate = addDays(cancelledDate, plan.intervalDays);
    skippedDate = date;
  }
  const dueAt = toTimestamp(dueDate, plan.doseTime);
  return { plan, dueAt, overdueAt: dueAt + DAY_MS + 1, skippedDate };
}

export function getScheduleStatus(schedule: DoseSchedule, now: Timestamp): ScheduleStatus {
  if (now >= schedule.overdueAt) return 'overdue';
  if (now >= schedule.dueAt) return 'due';
  return schedule.skippedDate ? 'skipped' : 'upcoming';
}

/** A clock change that ends at midnight moves `dueAt` past the date on which it was planned. */
function getPlannedDate({ plan, dueAt }: DoseSchedule): LocalDate {
  return addDays(toLocalDate(dueAt), toLocalTime(dueAt) < plan.doseTime ? -1 : 0);
}

/** Occurrence 0 is `dueAt`; the others follow at the plan's interval. */
function getOccurrenceTime(schedule: DoseSchedule, index: number): Timestamp {
  const { plan } = schedule;
  return toTimestamp(addDays(getPlannedDate(schedule), index * plan.intervalDays), plan.doseTime);
}

function countPastOccurrences(schedule: DoseSchedule, now: Timestamp): number {
  let count = countIntervals(schedule.plan, getPlannedDate(schedule), toLocalDate(now)) + 1;
  while (count > 0 && getOccurrenceTime(schedule, count - 1) > now) count -= 1;
  return count;
}

/** Returns the latest planned time that has passed with nothing logged. */
export function findUnloggedDoseTime(
  schedule: DoseSchedule,
  now: Timestamp,
): Timestamp | undefined {
  const pastCount = countPastOccurrences(schedule, now);
  return pastCount > 0 ? getOccurrenceTime(schedule, pastCount - 1) : undefined;
}

/** Returns the first `count` reminders after `now`, one per dose, assuming nothing more is logged. */
export function listReminderTimes(
  schedule: DoseSchedule,
  now: Timestamp,
  count: number,
): Timestamp[] {
  if (!schedule.plan.remindersOn) return [];
  const firstIndex = countPastOccurrences(schedule, now);
  return Array.from({ length: count }, (_, offset) =>
    getOccurrenceTime(schedule, firstIndex + offset),
  );
}
