import type { DoseEntry, MedicationPlan, MedicineForm } from '@cairnwell/core/entities';
import { listStrengthPeriods } from '@cairnwell/core/measurements';
import {
  formatMedicine,
  getDoseDate,
  getDoseForm,
  listPlanPeriods,
  listTreatmentBreaks,
  type TreatmentBreak,
} from '@cairnwell/core/medication';
import {
  countDaysBetween,
  formatDayAndMonth,
  formatFullDate,
  type LocalDate,
} from '@cairnwell/core/time';
import { joinDetails } from '@/i18n/common';
import { formatInterval } from '@/i18n/medication';
import { treatmentText as text } from '@/i18n/treatment';

export interface PlanHistoryItem {
  startDate: LocalDate;
  /** "Mounjaro 5 mg" or "Paused". */
  title: string;
  /** "1 March to 28 March". */
  dates: string;
  detail?: string;
  /** Absent for a break, and for a strength that only doses record. */
  plan?: MedicationPlan;
  /** Absent for a break. */
  form?: MedicineForm;
  isFinish?: boolean;
}

export function describeLastDose(dose: DoseEntry, today: LocalDate): string {
  return text.formatLastDose(formatMedicine(dose), formatFullDate(getDoseDate(dose), today));
}

/** Returns "Treatment paused" or, before its date, "Pausing on 12 March". */
export function describeStop({ reason, startDate }: TreatmentBreak, today: LocalDate): string {
  return reason && startDate > today
    ? text.formatPlannedStop(reason === 'paused', formatDayAndMonth(startDate, today))
    : text.stopHeadlines[reason ?? 'stopped'];
}

interface PlanHistoryOptions {
  /** In ascending time order. Those before the first plan, such as imported ones, add their strengths. */
  doses?: readonly DoseEntry[];
  formatDate?: (date: LocalDate, today: LocalDate) => string;
}

/** Lists periods and breaks, oldest first. */
export function describePlanHistory(
  plans: readonly MedicationPlan[],
  today: LocalDate,
  { doses = [], formatDate = formatDayAndMonth }: PlanHistoryOptions = {},
): PlanHistoryItem[] {
  const formatDates = ({ startDate, endDate }: Omit<TreatmentBreak, 'reason'>): string =>
    text.history.formatDates(formatDate(startDate, today), endDate && formatDate(endDate, today));
  const periods = listPlanPeriods(plans).map(({ plan, ...dates }) => ({
    startDate: dates.startDate,
    title: formatMedicine(plan),
    dates: formatDates(dates),
    detail: joinDetails(
      formatInterval(plan.intervalDays),
      plan.splitFromPlanId && text.history.inferred,
    ),
    plan,
    form: plan.form,
  }));
  const breaks = listTreatmentBreaks(plans).map(({ reason, startDate, endDate }) => ({
    startDate,
    title: text.history.breakTitles[reason ?? (endDate ? 'unlogged' : 'stopped')],
    dates: reason || endDate ? formatDates({ startDate, endDate }) : text.history.unknownDate,
    detail: endDate
      ? text.history.formatLength(countDaysBetween(startDate, endDate) + 1)
      : undefined,
    isFinish: reason === 'finished',
  }));
  const [firstPeriod] = periods;
  const earlierDoses = doses.filter(
    (dose) =>
      dose.status === 'taken' && (!firstPeriod || getDoseDate(dose) < firstPeriod.startDate),
  );
  const earlierStrengths = listStrengthPeriods(earlierDoses, []).map(({ firstDose, doseCount }) => {
    const startDate = getDoseDate(firstDose);
    const lastDose = earlierDoses[earlierDoses.indexOf(firstDose) + doseCount - 1] ?? firstDose;
    return {
      startDate,
      title: formatMedicine(firstDose),
      dates: formatDates({ startDate, endDate: getDoseDate(lastDose) }),
      detail: text.history.inferred,
      form: getDoseForm(firstDose, plans),
    };
  });
  return [...earlierStrengths, ...periods, ...breaks].sort((first, second) =>
    countDaysBetween(second.startDate, first.startDate),
  );
}
