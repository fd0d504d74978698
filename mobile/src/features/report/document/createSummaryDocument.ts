import type { ReportSectionName } from '@cairnwell/core/report';
import { joinDetails } from '@/i18n/common';
import { reportText } from '@/i18n/report';
import { createDosesSection, createPlanSection } from './medicationSections';
import { createOtherMedicinesSection } from './otherMedicinesSection';
import { createOverviewSections } from './overviewSection';
import { createReadingSections } from './readingSections';
import { createPackSections, createQuestionSections } from './reviewSections';
import {
  formatReportDate,
  type ReportSources,
  type SummaryDocument,
  type SummarySection,
} from './sources';
import { createRecentWeightSections, createWeightSection } from './weightSection';
import { createNotesSection, createSymptomsSection } from './wellbeingSections';

const ONE_PAGE_PERIOD_COUNT = 6;

function createDocument(
  { profile, dateOfBirth }: ReportSources,
  period: string,
  sections: SummarySection[],
): SummaryDocument {
  const birth = dateOfBirth && reportText.formatBirth(formatReportDate(dateOfBirth));
  return {
    title: reportText.documentTitle,
    subtitle: joinDetails(profile.displayName, birth, period),
    notice: reportText.notice,
    sections,
  };
}

/** One page: the start, the current strength, the last dose, and recent pens and weights. */
export function createProviderChangeDocument(sources: ReportSources): SummaryDocument {
  const hasWeight = sources.profile.enabledFeatures.includes('weight');
  return createDocument(sources, reportText.formatPrepared(formatReportDate(sources.today)), [
    createPlanSection(sources, ONE_PAGE_PERIOD_COUNT),
    ...createPackSections(sources),
    ...(hasWeight
      ? [...createOverviewSections(sources), ...createRecentWeightSections(sources)]
      : []),
  ]);
}

export function createSummaryDocument(
  sources: ReportSources,
  sectionNames: readonly ReportSectionName[],
): SummaryDocument {
  const { startDate, today } = sources;
  // The chart must not reveal a treatment that the user has left out.
  const chartDoses = sectionNames.includes('doses') ? sources.doses : [];
  const sectionFactories: Record<ReportSectionName, () => SummarySection | SummarySection[]> = {
    questions: () => createQuestionSections(sources),
    plan: () => createPlanSection(sources),
    otherMedicines: () => createOtherMedicinesSection(sources),
    readings: () => createReadingSections(sources),
    weight: () => [
      ...createOverviewSections(sources),
      createWeightSection({ ...sources, doses: chartDoses }),
    ],
    doses: () => createDosesSection(sources, sectionNames.includes('notes')),
    symptoms: () => createSymptomsSection(sources),
    notes: () => createNotesSection(sources),
  };
  const period = reportText.formatPeriod(
    startDate && formatReportDate(startDate),
    formatReportDate(today),
  );
  return createDocument(
    sources,
    period,
    sectionNames.flatMap((name) => sectionFactories[name]()),
  );
}
