import type { ReportSectionName } from '@cairnwell/core/report';
import { reportText } from '@/i18n/report';
import { createDosesSection, createPlanSection } from './medicationSections';
import {
  formatReportDate,
  type ReportSources,
  type SummaryDocument,
  type SummarySection,
} from './sources';
import { createWeightSection } from './weightSection';
import { createNotesSection, createSymptomsSection } from './wellbeingSections';

export function createSummaryDocument(
  sources: ReportSources,
  sectionNames: readonly ReportSectionName[],
): SummaryDocument {
  const { profile, startDate, today } = sources;
  // The chart must not reveal a treatment that the user has left out.
  const chartDoses = sectionNames.includes('doses') ? sources.doses : [];
  const sectionFactories: Record<ReportSectionName, () => SummarySection> = {
    plan: () => createPlanSection(sources),
    weight: () => createWeightSection({ ...sources, doses: chartDoses }),
    doses: () => createDosesSection(sources),
    symptoms: () => createSymptomsSection(sources),
    notes: () => createNotesSection(sources),
  };
  const period = reportText.formatPeriod(
    startDate && formatReportDate(startDate),
    formatReportDate(today),
  );
  return {
    title: reportText.documentTitle,
    subtitle: profile.displayName ? `${profile.displayName} · ${period}` : period,
    notice: reportText.notice,
    sections: sectionNames.map((name) => sectionFactories[name]()),
  };
}
