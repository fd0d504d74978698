import { min } from 'd3-array';
import type { DoseEntry, EntityName, EntityRecord, MedicationPlan } from '../entities';
import { findPeriodOnDate, getDoseDate, isDailyMedicine, listPlanPeriods } from '../medication';
import { resolvePeriod } from '../progress';
import { addDays, countDaysBetween, getWeekStart, type LocalDate } from '../time';

/** An early or late dose moves the end of a week by up to this many days. */
const MAX_SHIFT_DAY_COUNT = 3;
/** After this long without a dose, weeks return to Mondays. */
const MAX_DOSE_GAP_DAY_COUNT = 14;

/** Both dates are inclusive. */
export interface ReviewWeek {
  startDate: LocalDate;
  endDate: LocalDate;
}

function listWeeklyDoseDates(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
): LocalDate[] {
  const periods = listPlanPeriods(plans);
  return doses.flatMap((dose) => {
    const date = getDoseDate(dose);
    const plan = findPeriodOnDate(periods, date)?.plan;
    const isWeekly = plan ? plan.intervalDays % 7 === 0 : !isDailyMedicine(dose.drugName);
    return isWeekly && dose.status === 'taken' ? date : [];
  });
}

/** False for setup's starting weight and last dose, which predate the user's recording. */
export function isRecordingEntry(record: EntityRecord<EntityName>): boolean {
  return !('hasTime' in record) || record.hasTime || record.importBatchId !== null;
}

/**
 * Returns the ended weeks that lie mostly on or after `firstDate`, and then the current one, which
 * ends on `today`. They run from one weekly dose to the next, or else from Monday, whatever
 * `firstDate` is. `doses` are in ascending time order.
 */
export function listWeeksToDate(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
  firstDate: LocalDate,
  today: LocalDate,
): ReviewWeek[] {
  const doseDates = listWeeklyDoseDates(plans, doses);
  const weeks: ReviewWeek[] = [];
  // A full week of lead lets the first dose start a week.
  let startDate = addDays(getWeekStart(min([firstDate, ...doseDates]) ?? firstDate), -7);
  let doseIndex = 0;
  for (;;) {
    const earliestDate = addDays(startDate, 7 - MAX_SHIFT_DAY_COUNT);
    const latestDate = addDays(startDate, 7 + MAX_SHIFT_DAY_COUNT);
    while ((doseDates[doseIndex] ?? earliestDate) < earliestDate) doseIndex += 1;
    const [lastDoseDate, nextDoseDate] = [doseDates[doseIndex - 1], doseDates[doseIndex]];
    const gapDayCount = lastDoseDate ? countDaysBetween(lastDoseDate, latestDate) : Infinity;
    const usualDate =
      gapDayCount <= MAX_DOSE_GAP_DAY_COUNT + MAX_SHIFT_DAY_COUNT
        ? addDays(latestDate, -(gapDayCount % 7))
        : getWeekStart(latestDate);
    const nextStartDate = nextDoseDate && nextDoseDate <= latestDate ? nextDoseDate : usualDate;
    if (nextStartDate > today) return [...weeks, { startDate, endDate: today }];
    const dayCount = Math.max(7, countDaysBetween(startDate, nextStartDate));
    if (countDaysBetween(firstDate, nextStartDate) > dayCount / 2)
      weeks.push({ startDate, endDate: addDays(nextStartDate, -1) });
    startDate = nextStartDate;
  }
}

/**
 * Returns the week that a summary of `period` covers, as of `date`. On its first day a week has
 * nothing to summarise, so `thisWeek` is then the one that has just ended.
 */
export function findSummaryWeek(
  weeks: readonly ReviewWeek[],
  period: 'thisWeek' | 'lastWeek',
  date: LocalDate,
): ReviewWeek {
  const startDates = weeks.map(({ startDate }) => startDate);
  const isFirstDay = startDates.indexOf(date) > 0;
  const { startDate = date, endDate } = resolvePeriod(
    isFirstDay ? 'lastWeek' : period,
    date,
    startDates,
  );
  return { startDate, endDate };
}
