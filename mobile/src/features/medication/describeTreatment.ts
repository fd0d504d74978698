import type { DoseEntry, MedicationPlan } from '@cairnwell/core/entities';
import {
  formatMedicine,
  getDoseDate,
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
  /** Absent for a break. */
  plan?: MedicationPlan;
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

/** Lists periods and breaks, oldest first. */
export function describePlanHistory(
  plans: readonly MedicationPlan[],
  today: LocalDate,
  formatDate: (date: LocalDate, today: LocalDate) => string = formatDayAndMonth,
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
  return [...periods, ...breaks].sort((first, second) =>
    countDaysBetween(second.startDate, first.startDate),
  );
}
