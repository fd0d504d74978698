import type { DoseEntry, MedicationPlan } from '@cairnwell/core/entities';
import { listStrengthPeriods } from '@cairnwell/core/measurements';
import {
  findCurrentPlan,
  findDoubleDoseIds,
  formatMedicine,
  formatStrength,
  getCountedDate,
  getDoseDate,
  isSameMedicine,
  listUnloggedDoses,
} from '@cairnwell/core/medication';
import { toLocalTime } from '@cairnwell/core/time';
import { describePlanHistory } from '@/features/medication';
import { describeDoses, listDosesInRange } from '@/features/timeline';
import { joinDetails } from '@/i18n/common';
import {
  formatInterval,
  injectionSiteNames,
  medicationText,
  medicineFormNames,
} from '@/i18n/medication';
import { reportText } from '@/i18n/report';
import { formatReportDate, type ReportSources, type SummarySection } from './sources';

function formatDoseDateTime(dose: DoseEntry): string {
  const date = formatReportDate(getCountedDate(dose));
  const hasTime = dose.hasTime && dose.status === 'taken';
  return hasTime ? `${date}, ${toLocalTime(dose.takenAt, dose.utcOffsetMinutes)}` : date;
}

/** A new dose time also starts a period, so the doses date the strength and `startDate` does not. */
function describePlanStart(
  plan: MedicationPlan,
  { plans, doses, today }: ReportSources,
): string | null {
  if (plan.startDate > today) return reportText.plan.formatStart(formatReportDate(plan.startDate));
  const firstDose = listStrengthPeriods(doses, plans).at(-1)?.firstDose;
  if (firstDose?.doseMg !== plan.doseMg || !isSameMedicine(firstDose.drugName, plan.drugName))
    return null;
  return reportText.plan.formatStrengthStart(formatReportDate(getDoseDate(firstDose)));
}

function describePlan(plan: MedicationPlan, sources: ReportSources): string {
  const routine = medicationText.plan.formatRoutine(
    medicineFormNames[plan.form],
    formatInterval(plan.intervalDays),
    plan.doseTime,
  );
  return joinDetails(routine, describePlanStart(plan, sources));
}

/** Covers the whole treatment, whatever the period. */
export function createPlanSection(sources: ReportSources, maxRowCount = Infinity): SummarySection {
  const { plans, doses, today } = sources;
  const text = reportText.plan;
  const plan = findCurrentPlan(plans, today);
  const lastDose = doses.findLast(({ status }) => status === 'taken');
  const history = describePlanHistory(plans, today, { doses, formatDate: formatReportDate });
  const lastPlanItem = plans.length > 0 ? history.at(-1) : undefined;
  const [start] = history;
  const rows = history
    .slice(-maxRowCount)
    .map(({ dates, title, detail }) => [dates, title, detail ?? '']);
  return {
    title: text.title,
    facts: [
      ...(start && start.startDate <= today
        ? [{ label: text.started, value: formatReportDate(start.startDate), detail: start.title }]
        : []),
      {
        label: text.current,
        value: plan ? formatMedicine(plan) : (lastPlanItem?.title ?? text.none),
        detail: plan ? describePlan(plan, sources) : lastPlanItem?.dates,
      },
      {
        label: text.lastDose,
        value: lastDose ? formatMedicine(lastDose) : text.none,
        detail: lastDose && formatDoseDateTime(lastDose),
      },
    ],
    table:
      rows.length < 2
        ? undefined
        : {
            caption: history.length > rows.length ? text.recentHistory : text.history,
            columns: [
              { title: text.dates, widthPercent: 36 },
              { title: text.plan, widthPercent: 28 },
              { title: reportText.doses.details, widthPercent: 36 },
            ],
            rows: rows.reverse(),
          },
  };
}

/** A dose's note is the user's private text, so it is included only with `hasNotes`. */
export function createDosesSection(sources: ReportSources, hasNotes: boolean): SummarySection {
  const { plans, startDate = '', now } = sources;
  const text = reportText.doses;
  const doses = listDosesInRange(sources);
  const unloggedDoses = listUnloggedDoses(plans, sources.doses, now, startDate);
  const doubleDoseIds = findDoubleDoseIds(plans, sources.doses);
  const rows = [
    ...doses.map((dose) => ({
      date: getCountedDate(dose),
      cells: [
        formatDoseDateTime(dose),
        dose.drugName,
        formatStrength(dose.doseMg),
        text.statuses[dose.status],
        joinDetails(
          dose.skipReason,
          dose.injectionSite && injectionSiteNames[dose.injectionSite],
          dose.source === 'import' && medicationText.log.sources.import,
          doubleDoseIds.has(dose.id) && medicationText.log.double,
          hasNotes && dose.note,
        ),
      ],
    })),
    ...unloggedDoses.map(({ date, plan }) => ({
      date,
      cells: [
        formatReportDate(date),
        plan.drugName,
        formatStrength(plan.doseMg),
        text.unlogged,
        text.planned,
      ],
    })),
  ];
  if (rows.length === 0) return { title: text.title, message: text.empty };
  return {
    title: text.title,
    table: {
      caption: `${describeDoses(doses)} ${text.formatUnloggedCount(unloggedDoses.length)}`.trim(),
      columns: [
        { title: reportText.date, widthPercent: 22 },
        { title: text.medicine, widthPercent: 22 },
        { title: text.strength, widthPercent: 13 },
        { title: text.status, widthPercent: 13 },
        { title: text.details, widthPercent: 30 },
      ],
      rows: rows
        .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
        .map(({ cells }) => cells)
        .reverse(),
    },
  };
}
