import { calculateBmi, getReadingValue } from '@cairnwell/core/measurements';
import { formatNumber } from '@cairnwell/core/numbers';
import { findStartingWeight } from '@cairnwell/core/progress';
import type { ReportFact } from '@cairnwell/core/report';
import { formatBodyHeight } from '@cairnwell/core/units';
import { reportText } from '@/i18n/report';
import type { ReportSources, SummarySection } from './sources';
import { createChangeFact, createReadingFact } from './weightSection';

/** The figures that do not depend on the period. Returns no section when none is known. */
export function createOverviewSections({ profile, allWeights }: ReportSources): SummarySection[] {
  const text = reportText.overview;
  const { heightCm, progressStartDate, weightUnit } = profile;
  const first = findStartingWeight(allWeights, progressStartDate);
  const latest = allWeights.at(-1);
  const facts: ReportFact[] = [];
  if (first) facts.push(createReadingFact(text.startingWeight, first));
  if (first && latest && first !== latest)
    facts.push(createChangeFact(text.totalChange, first, latest, weightUnit));
  if (heightCm)
    facts.push({
      label: text.height,
      value: formatBodyHeight(heightCm, 'kg'),
      detail: formatBodyHeight(heightCm, 'stLb'),
    });
  if (heightCm && latest)
    facts.push({
      label: text.bmi,
      value: formatNumber(calculateBmi(getReadingValue(latest), heightCm), 1),
    });
  return facts.length > 0 ? [{ title: text.title, facts }] : [];
}
