import type { DoseEntry, MedicationPlan } from '@cairnwell/core/entities';
import { listStrengthPeriods } from '@cairnwell/core/measurements';
import {
  findCurrentPlan,
  findDoubleDoseIds,
  formatMedicine,
  formatStrength,
  getDoseDate,
  isSameMedicine,
} from '@cairnwell/core/medication';
import { toLocalTime } from '@cairnwell/core/time';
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
  const date = formatReportDate(getDoseDate(dose));
  return dose.hasTime ? `${date}, ${toLocalTime(dose.takenAt, dose.utcOffsetMinutes)}` : date;
}

/** A plan keeps `startDate` when its strength is edited, so a past one does not date the strength. */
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
  return [routine, describePlanStart(plan, sources)].filter(Boolean).join(' · ');
}

/** The last dose is shown even when it precedes the period. */
export function createPlanSection(sources: ReportSources): SummarySection {
  const { plans, doses } = sources;
  const text = reportText.plan;
  const plan = findCurrentPlan(plans, sources.today);
  const lastDose = doses.findLast(({ status }) => status === 'taken');
  return {
    title: text.title,
    facts: [
      {
        label: text.current,
        value: plan ? formatMedicine(plan) : text.none,
        detail: plan && describePlan(plan, sources),
      },
      {
        label: text.lastDose,
        value: lastDose ? formatMedicine(lastDose) : text.none,
        detail: lastDose && formatDoseDateTime(lastDose),
      },
    ],
  };
}

export function createDosesSection(sources: ReportSources): SummarySection {
  const text = reportText.doses;
  const doses = listDosesInRange(sources);
  if (doses.length === 0) return { title: text.title, message: text.empty };
  const doubleDoseIds = findDoubleDoseIds(sources.plans, doses);
  const rows = doses.map((dose) => {
    const details = [
      dose.skipReason,
      dose.injectionSite && injectionSiteNames[dose.injectionSite],
      dose.source === 'import' && medicationText.log.sources.import,
      doubleDoseIds.has(dose.id) && medicationText.log.double,
    ];
    return [
      formatDoseDateTime(dose),
      dose.drugName,
      formatStrength(dose.doseMg),
      text.statuses[dose.status],
      joinDetails(...details),
    ];
  });
  return {
    title: text.title,
    table: {
      caption: describeDoses(doses),
      columns: [
        { title: reportText.date, widthPercent: 22 },
        { title: text.medicine, widthPercent: 22 },
        { title: text.strength, widthPercent: 13 },
        { title: text.status, widthPercent: 13 },
        { title: text.details, widthPercent: 30 },
      ],
      rows: rows.reverse(),
    },
  };
}
