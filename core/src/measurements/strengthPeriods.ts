import type { DoseEntry, MedicationPlan } from '../entities';
import {
  findPeriodOnDate,
  getDoseDate,
  isSameMedicine,
  isUnrecordedBreak,
  listPlanPeriods,
  listTreatmentBreaks,
} from '../medication';
import { DAY_MS, toTimestamp, type Timestamp } from '../time';

/** How long a period lasts after its last dose; bridges one skipped week. */
export const STRENGTH_PERIOD_EXTENSION_DAY_COUNT = 14;
/** Assumed for doses on a date without a plan, such as imported ones. */
const DEFAULT_INTERVAL_DAYS = 7;

export interface StrengthPeriod {
  doseMg: number;
  firstDose: DoseEntry;
  doseCount: number;
  start: Timestamp;
  end: Timestamp;
}

/**
 * Groups consecutive taken doses of one medicine and strength. A break, recorded or not, ends a
 * group. `doses` are in ascending time order.
 */
export function listStrengthPeriods(
  doses: readonly DoseEntry[],
  plans: readonly MedicationPlan[],
): StrengthPeriod[] {
  const planPeriods = listPlanPeriods(plans);
  const stopTimes = listTreatmentBreaks(plans).map(({ startDate }) => toTimestamp(startDate));

  function isSamePeriod(dose: DoseEntry, nextDose: DoseEntry): boolean {
    const date = getDoseDate(dose);
    const intervalDays =
      findPeriodOnDate(planPeriods, date)?.plan.intervalDays ?? DEFAULT_INTERVAL_DAYS;
    return (
      dose.doseMg === nextDose.doseMg &&
      !isUnrecordedBreak(date, getDoseDate(nextDose), intervalDays) &&
      isSameMedicine(dose.drugName, nextDose.drugName)
    );
  }

  const takenDoses = doses.filter((dose) => dose.status === 'taken');
  const periods: StrengthPeriod[] = [];
  let startIndex = 0;
  for (const [index, dose] of takenDoses.entries()) {
    const nextDose = takenDoses[index + 1];
    const stopTime = stopTimes.find((timestamp) => timestamp > dose.takenAt) ?? Infinity;
    if (nextDose && nextDose.takenAt < stopTime && isSamePeriod(dose, nextDose)) continue;
    const firstDose = takenDoses[startIndex] ?? dose;
    const latestEnd = dose.takenAt + STRENGTH_PERIOD_EXTENSION_DAY_COUNT * DAY_MS;
    periods.push({
      doseMg: dose.doseMg,
      firstDose,
      doseCount: index - startIndex + 1,
      start: firstDose.takenAt,
      end: Math.min(latestEnd, stopTime, nextDose?.takenAt ?? Infinity),
    });
    startIndex = index + 1;
  }
  return periods;
}
