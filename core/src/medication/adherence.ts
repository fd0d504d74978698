import { group, range } from 'd3-array';
import type { DoseEntry, MedicationPlan } from '../entities';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  toLocalDate,
  toTimestamp,
  type LocalDate,
  type Timestamp,
} from '../time';
import { isSameMedicine } from './medicines';
import { findPeriodOnDate, listCourses, listPlanPeriods } from './periods';
import {
  getDoseDate,
  getLaterDate,
  listCourseDoses,
  listFormulaResults,
  listPlannedDates,
} from './plannedDates';
import type { PlannedDose } from './schedule';
import { getMarginDayCount, mapSkippedDates } from './skips';

/** Returns the date under which a dose is listed and counted: for a skip, that of the planned dose. */
export function getCountedDate(dose: DoseEntry): LocalDate {
  return (dose.status === 'skipped' && dose.plannedDate) || getDoseDate(dose);
}

/** Omits a repeated skip, and the skip of a dose that was taken within half an interval after all. */
export function listCountedDoses(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
): DoseEntry[] {
  const periods = listPlanPeriods(plans);
  const dosesByDate = group(doses, getCountedDate);
  return doses.filter((dose) => {
    if (dose.status !== 'skipped') return true;
    const date = getCountedDate(dose);
    const marginDayCount = getMarginDayCount(findPeriodOnDate(periods, date)?.plan.intervalDays);
    const listMedicineDoses = (dayOffset: number): DoseEntry[] =>
      (dosesByDate.get(addDays(date, dayOffset)) ?? []).filter(({ drugName }) =>
        isSameMedicine(drugName, dose.drugName),
      );
    const nearbyDoses = range(-marginDayCount, marginDayCount + 1).flatMap(listMedicineDoses);
    return (
      nearbyDoses.every(({ status }) => status === 'skipped') &&
      listMedicineDoses(0).at(-1) === dose
    );
  });
}

/**
 * Lists the planned doses, oldest first, that are over a day late and were neither skipped nor
 * taken within half an interval. Dates before `minDate` or the user's first record do not count.
 */
export function listUnloggedDoses(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
  now: Timestamp,
  minDate: LocalDate = '',
): PlannedDose[] {
  const firstRecordDate = toLocalDate(
    doses.reduce(
      (timestamp, { takenAt }) => Math.min(timestamp, takenAt),
      Math.min(now, ...plans.map(({ createdAt }) => createdAt)),
    ),
  );
  const startDate = getLaterDate(firstRecordDate, minDate);
  return listCourses(plans).flatMap((course, _, courses) => {
    const courseDoses = listCourseDoses(course, courses, doses);
    const takenDoses = courseDoses.filter(({ status }) => status === 'taken');
    const skippedDates = mapSkippedDates(course, courseDoses);
    const loggedDates = new Set(courseDoses.map(getCountedDate));
    return [undefined, ...takenDoses].flatMap((takenDose, index) => {
      const nextDose = takenDoses[index];
      const endDate = nextDose ? getDoseDate(nextDose) : toLocalDate(now);
      if (endDate < startDate) return [];
      const dates = listFormulaResults(course, takenDose, skippedDates).reduce<LocalDate[]>(
        (earlierDates, result) => [
          ...earlierDates.filter((date) => date < result.startDate),
          ...listPlannedDates(course, result.nextDate, { startDate, endDate }),
        ],
        [],
      );
      return dates.flatMap((date) => {
        const plan = findPeriodOnDate(course, date)?.plan;
        if (!plan || loggedDates.has(date) || skippedDates.has(date)) return [];
        const timestamp = toTimestamp(date, plan.doseTime);
        const isUnlogged = nextDose
          ? countDaysBetween(date, endDate) >= plan.intervalDays / 2
          : now > timestamp + DAY_MS;
        return isUnlogged ? { plan, date, timestamp } : [];
      });
    });
  });
}
