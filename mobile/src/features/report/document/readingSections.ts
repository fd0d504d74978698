import { VITAL_KINDS, type VitalReading } from '@cairnwell/core/entities';
import { toLocalDate, toLocalTime, type LocalDate } from '@cairnwell/core/time';
import { formatVital, summarizeVitals } from '@cairnwell/core/vitals';
import { createVitalChart, describeVitalContext, describeVitalRange } from '@/features/readings';
import { readingsText, vitalNames } from '@/i18n/readings';
import { reportSectionNames, reportText } from '@/i18n/report';
import { formatReportDate, type ReportSources, type SummarySection } from './sources';

const MAX_ROW_COUNT = 10;
const MIN_CHART_READING_COUNT = 3;
const text = readingsText.report;

function formatTime({ measuredAt, utcOffsetMinutes }: VitalReading): string {
  const date = formatReportDate(toLocalDate(measuredAt, utcOffsetMinutes));
  return `${date}, ${toLocalTime(measuredAt, utcOffsetMinutes)}`;
}

/** `readings` are of one kind. Without any there is no section. */
function createKindSections(readings: readonly VitalReading[], today: LocalDate): SummarySection[] {
  const summary = summarizeVitals(readings);
  if (!summary) return [];
  const { latest, count, average, averagedCount } = summary;
  const { kind } = latest;
  const title = vitalNames[kind];
  const facts = [
    { label: text.latest, value: formatVital(kind, latest), detail: formatTime(latest) },
  ];
  if (count === 1) return [{ title, facts }];
  if (average) {
    facts.push({
      label: readingsText.formatAverage(averagedCount),
      value: formatVital(kind, average),
      detail: text.formatRange(describeVitalRange(summary)),
    });
  }
  const table = {
    caption: count > MAX_ROW_COUNT ? text.formatLatestRows(MAX_ROW_COUNT) : undefined,
    columns: [
      { title: reportText.date, widthPercent: 34 },
      { title: readingsText.tile, widthPercent: 30 },
      { title: text.details, widthPercent: 36 },
    ],
    rows: readings
      .slice(-MAX_ROW_COUNT)
      .reverse()
      .map((item) => [formatTime(item), formatVital(kind, item), describeVitalContext(item)]),
  };
  const chart =
    count >= MIN_CHART_READING_COUNT ? createVitalChart(readings, summary, today) : undefined;
  return [{ title, facts, chart, table }];
}

export function createReadingSections({ vitals, today }: ReportSources): SummarySection[] {
  if (vitals.length === 0) return [{ title: reportSectionNames.readings, message: text.empty }];
  return VITAL_KINDS.flatMap((kind) =>
    createKindSections(
      vitals.filter((reading) => reading.kind === kind),
      today,
    ),
  );
}
