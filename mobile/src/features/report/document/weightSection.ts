import type { WeightReading } from '@cairnwell/core/entities';
import { getReadingDate, getReadingValue } from '@cairnwell/core/measurements';
import { sampleWeights, type ReportFact } from '@cairnwell/core/report';
import { formatBodyWeight, formatWeightChange } from '@cairnwell/core/units';
import { createTimeline, formatChangePercentage } from '@/features/timeline';
import { reportSectionNames, reportText } from '@/i18n/report';
import { formatReportDate, type ReportSources, type SummarySection } from './sources';

function formatReading(reading: WeightReading): [date: string, kg: string, stones: string] {
  const kg = getReadingValue(reading);
  return [
    formatReportDate(getReadingDate(reading)),
    formatBodyWeight(kg, 'kg'),
    formatBodyWeight(kg, 'stLb'),
  ];
}

function createReadingFact(label: string, reading: WeightReading): ReportFact {
  const [date, kg, stones] = formatReading(reading);
  return { label, value: kg, detail: `${stones} · ${date}` };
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

  const getChangeKg = (reading: WeightReading): number =>
    getReadingValue(reading) - getReadingValue(first);
  const changeKg = getChangeKg(latest);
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
      {
        label: text.change,
        value: formatWeightChange(changeKg, 'kg'),
        detail: `${formatWeightChange(changeKg, 'stLb')} · ${formatChangePercentage(changeKg, first)}`,
      },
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
          formatWeightChange(getChangeKg(reading), 'kg'),
        ])
        .reverse(),
    },
  };
}
