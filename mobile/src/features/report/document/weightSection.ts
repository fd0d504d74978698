import type { WeightReading, WeightUnit } from '@cairnwell/core/entities';
import { getReadingDate, getReadingValue } from '@cairnwell/core/measurements';
import { calculateDisplayedChangeKg } from '@cairnwell/core/progress';
import { sampleWeights, type ReportFact } from '@cairnwell/core/report';
import { getWeekStart } from '@cairnwell/core/time';
import { formatBodyWeight, formatWeightChange } from '@cairnwell/core/units';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { createTimeline, formatChangePercentage } from '@/features/timeline';
import { reportSectionNames, reportText } from '@/i18n/report';
import { formatReportDate, type ReportSources, type SummarySection } from './sources';

const RECENT_WEEK_COUNT = 4;

function formatReading(reading: WeightReading): [date: string, kg: string, stones: string] {
  const kg = getReadingValue(reading);
  return [
    formatReportDate(getReadingDate(reading)),
    formatBodyWeight(kg, 'kg'),
    formatBodyWeight(kg, 'stLb'),
  ];
}

export function createReadingFact(label: string, reading: WeightReading): ReportFact {
  const [date, kg, stones] = formatReading(reading);
  return { label, value: kg, detail: `${stones} · ${date}` };
}

/** Each unit's change is the difference of the figures shown in that unit. */
function getChangeKg(first: WeightReading, reading: WeightReading, unit: WeightUnit): number {
  return calculateDisplayedChangeKg(getReadingValue(first), getReadingValue(reading), unit);
}

/** The percentage is of the change in `weightUnit`, so that it equals the one in Progress. */
export function createChangeFact(
  label: string,
  first: WeightReading,
  latest: WeightReading,
  weightUnit: WeightUnit,
): ReportFact {
  const stones = formatWeightChange(getChangeKg(first, latest, 'stLb'), 'stLb');
  return {
    label,
    value: formatWeightChange(getChangeKg(first, latest, 'kg'), 'kg'),
    detail: `${stones} · ${formatChangePercentage(getChangeKg(first, latest, weightUnit), first)}`,
  };
}

/** Returns no section without a weight. */
export function createRecentWeightSections({ allWeights }: ReportSources): SummarySection[] {
  const text = reportText.weight;
  const readings = uniqBy([...allWeights].reverse(), (reading) =>
    getWeekStart(getReadingDate(reading)),
  ).slice(0, RECENT_WEEK_COUNT);
  if (readings.length === 0) return [];
  const columns = [
    { title: reportText.date, widthPercent: 36 },
    { title: text.kg, widthPercent: 28 },
    { title: text.stones, widthPercent: 36 },
  ];
  return [{ title: text.recent, table: { columns, rows: readings.map(formatReading) } }];
}

/** Leads with kg, which prescribers record, whatever the user's own unit. */
export function createWeightSection(sources: ReportSources): SummarySection {
  const text = reportText.weight;
  const title = reportSectionNames.weight;
  const first = sources.weights[0];
  const latest = sources.weights.at(-1);
  if (!first || !latest) return { title, message: text.empty };
  const latestFact = createReadingFact(text.latest, latest);
  if (first === latest) return { title, facts: [latestFact] };

  const chart = createTimeline(sources, {
    ...sources.profile,
    weightUnit: 'kg',
    goalWeightKg: null,
  })?.chart;
  const { sampling, readings } = sampleWeights(sources.weights);
  return {
    title,
    facts: [
      createReadingFact(text.first, first),
      latestFact,
      createChangeFact(text.change, first, latest, sources.profile.weightUnit),
    ],
    // Without `startDate` the axis begins at the first entry, so a short history fills the width.
    chart: chart && { ...chart, data: { ...chart.data, startDate: undefined } },
    table: {
      caption: text.captions[sampling],
      columns: [reportText.date, text.kg, text.stones, text.changeFromFirst].map((columnTitle) => ({
        title: columnTitle,
        widthPercent: 25,
      })),
      rows: readings
        .map((reading) => [
          ...formatReading(reading),
          formatWeightChange(getChangeKg(first, reading, 'kg'), 'kg'),
        ])
        .reverse(),
    },
  };
}
