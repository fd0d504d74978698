import type { DoseEntry, MedicationPlan } from '../entities';
import { findPlanOnDate, getDoseDate, listPlanPeriods } from '../medication';
import { countDaysBetween, type LocalDate } from '../time';

interface TreatmentHistory {
  plans: readonly MedicationPlan[];
  /** In ascending time order. Only the first taken dose is read. */
  doses: readonly DoseEntry[];
  progressStartDate: LocalDate | null;
}

/** Returns the user's own start date, or else the first planned or taken dose. */
function findTreatmentStartDate(history: TreatmentHistory): LocalDate | undefined {
  if (history.progressStartDate) return history.progressStartDate;
  const firstDose = history.doses.find(({ status }) => status === 'taken');
  // Only setup stores a dose without a time by hand, and it follows an unknown number of others.
  if (firstDose?.source === 'app' && !firstDose.hasTime) return undefined;
  const planStartDate = listPlanPeriods(history.plans)[0]?.startDate;
  return [planStartDate, firstDose && getDoseDate(firstDose)].sort()[0];
}

/**
 * Week 1 is the start date and the six days after it, and breaks are counted. Returns null before
 * the start, when that is unknown, and while treatment is paused or finished.
 */
export function calculateTreatmentWeek(history: TreatmentHistory, date: LocalDate): number | null {
  const startDate = findTreatmentStartDate(history);
  const planStartDate = listPlanPeriods(history.plans)[0]?.startDate;
  if (!startDate || !planStartDate || date < startDate) return null;
  const isInTreatment =
    date < planStartDate
      ? history.doses.some(({ status }) => status === 'taken')
      : findPlanOnDate(history.plans, date) !== undefined;
  return isInTreatment ? Math.floor(countDaysBetween(startDate, date) / 7) + 1 : null;
}

/**
 * Returns the treatment week in which `week` ends, if they share their first or last day. Otherwise
 * it returns null, because any number would contradict `calculateTreatmentWeek` on some days.
 */
export function calculateWeekNumber(
  history: TreatmentHistory,
  { startDate, endDate }: Record<'startDate' | 'endDate', LocalDate>,
): number | null {
  const treatmentStartDate = findTreatmentStartDate(history);
  if (!treatmentStartDate) return null;
  const endDayIndex = countDaysBetween(treatmentStartDate, endDate) % 7;
  const isAligned = endDayIndex === 6 || endDayIndex === countDaysBetween(startDate, endDate);
  return isAligned ? calculateTreatmentWeek(history, endDate) : null;
}
