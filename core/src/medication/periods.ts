import { compareByCreation, type MedicationPlan } from '../entities';
import { addDays, countDaysBetween, type LocalDate } from '../time';
import { isSameMedicine } from './medicines';

/** A gap this much longer than the interval is a break, not a few unlogged doses. */
const MAX_DELAY_DAY_COUNT = 21;

/** The dates on which a plan row holds. */
export interface PlanPeriod {
  plan: MedicationPlan;
  startDate: LocalDate;
  /** Inclusive. Null when nothing ends the period. */
  endDate: LocalDate | null;
}

/** Consecutive periods of one medicine. A break or another medicine starts the next course. */
export type Course = readonly [PlanPeriod, ...PlanPeriod[]];

export interface TreatmentBreak {
  startDate: LocalDate;
  /** Inclusive. Null while the break lasts. */
  endDate: LocalDate | null;
  /** Null when the stop was not recorded: `startDate` then follows the last logged dose. */
  reason: MedicationPlan['endReason'];
}

type Medicine = Pick<MedicationPlan, 'drugName' | 'form'>;

export function isMedicineChange(plan: Medicine, nextPlan: Medicine): boolean {
  return plan.form !== nextPlan.form || !isSameMedicine(plan.drugName, nextPlan.drugName);
}

/** A write made before a row was split restores its first `startDate`, which the split outranks. */
function getStartDate(plan: MedicationPlan, plans: readonly MedicationPlan[]): LocalDate {
  return plans.reduce(
    (startDate, { splitFromPlanId, endDate }) =>
      splitFromPlanId === plan.id && endDate && endDate >= startDate
        ? addDays(endDate, 1)
        : startDate,
    plan.startDate,
  );
}

/** Returns disjoint periods, oldest first. Of two rows with one `startDate`, the newer holds. */
export function listPlanPeriods(plans: readonly MedicationPlan[]): PlanPeriod[] {
  return plans
    .map((plan) => ({ plan, startDate: getStartDate(plan, plans) }))
    .sort(
      (first, second) =>
        countDaysBetween(second.startDate, first.startDate) ||
        compareByCreation(first.plan, second.plan),
    )
    .filter(({ plan, startDate }) => plan.active || (plan.endDate ?? '') >= startDate)
    .map(({ plan, startDate }, index, rows) => {
      const nextStartDate = rows[index + 1]?.startDate;
      const ownEndDate = plan.active ? null : plan.endDate;
      const isReplaced = nextStartDate && (!ownEndDate || nextStartDate <= ownEndDate);
      return { plan, startDate, endDate: isReplaced ? addDays(nextStartDate, -1) : ownEndDate };
    })
    .filter((period) => !hasEndedBefore(period, period.startDate));
}

export function hasEndedBefore({ endDate }: PlanPeriod, date: LocalDate): boolean {
  return endDate !== null && endDate < date;
}

export function findPeriodOnDate(
  periods: readonly PlanPeriod[],
  date: LocalDate,
): PlanPeriod | undefined {
  return periods.find((period) => period.startDate <= date && !hasEndedBefore(period, date));
}

/** Returns the plan by which a dose on `date` is judged. */
export function findPlanOnDate(
  plans: readonly MedicationPlan[],
  date: LocalDate,
): MedicationPlan | undefined {
  return findPeriodOnDate(listPlanPeriods(plans), date)?.plan;
}

/** Returns the plan that holds on `today` or, before a start or restart, the next one. */
export function findCurrentPlan(
  plans: readonly MedicationPlan[],
  today: LocalDate,
): MedicationPlan | undefined {
  return listPlanPeriods(plans).find((period) => !hasEndedBefore(period, today))?.plan;
}

/** Returns the last plan that had started by `date`, ended or not, or else the first plan. */
export function findNearestPlan(
  plans: readonly MedicationPlan[],
  date: LocalDate,
): MedicationPlan | undefined {
  const periods = listPlanPeriods(plans);
  return (periods.findLast(({ startDate }) => startDate <= date) ?? periods[0])?.plan;
}

function isAdjacent({ endDate }: PlanPeriod, nextPeriod: PlanPeriod): boolean {
  return endDate !== null && addDays(endDate, 1) === nextPeriod.startDate;
}

export function listCourses(plans: readonly MedicationPlan[]): Course[] {
  const courses: [PlanPeriod, ...PlanPeriod[]][] = [];
  for (const period of listPlanPeriods(plans)) {
    const previous = courses.at(-1)?.at(-1);
    if (previous && isAdjacent(previous, period) && !isMedicineChange(previous.plan, period.plan))
      courses.at(-1)?.push(period);
    else courses.push([period]);
  }
  return courses;
}

/** Lists pauses and stops, oldest first. An unrecorded stop counts only if it lasted past a dose. */
export function listTreatmentBreaks(plans: readonly MedicationPlan[]): TreatmentBreak[] {
  return listPlanPeriods(plans).flatMap(({ plan, endDate }, index, periods) => {
    if (endDate === null) return [];
    const nextStartDate = periods[index + 1]?.startDate;
    const maxGapDayCount = plan.endReason ? 1 : 2 * plan.intervalDays;
    if (nextStartDate && countDaysBetween(endDate, nextStartDate) <= maxGapDayCount) return [];
    return {
      startDate: addDays(endDate, 1),
      endDate: nextStartDate ? addDays(nextStartDate, -1) : null,
      reason: plan.endReason,
    };
  });
}

/** Returns the pause or finish that starts after `today`, if no restart follows it. */
export function findPlannedStop(
  plans: readonly MedicationPlan[],
  today: LocalDate,
): TreatmentBreak | undefined {
  return listTreatmentBreaks(plans).find(
    ({ startDate, endDate }) => startDate > today && endDate === null,
  );
}

/** True when the gap between two doses is a break, although no plan records one. */
export function isUnrecordedBreak(
  date: LocalDate,
  nextDate: LocalDate,
  intervalDays: number,
): boolean {
  return countDaysBetween(date, nextDate) > intervalDays + MAX_DELAY_DAY_COUNT;
}
