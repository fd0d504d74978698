import { formatNumber } from '@cairnwell/core/numbers';
import { summarizeCheckins } from '@cairnwell/core/progress';
import { progressText } from '@/i18n/progress';
import { reportSectionNames, reportText } from '@/i18n/report';
import { symptomNames } from '@/i18n/wellbeing';
import { formatReportDate, type ReportSources, type SummarySection } from './sources';

export function createSymptomsSection({ checkins }: ReportSources): SummarySection {
  const text = reportText.symptoms;
  const title = reportSectionNames.symptoms;
  if (checkins.length === 0) return { title, message: text.empty };
  const { checkinCount, mood, energy, symptoms } = summarizeCheckins(checkins);
  const facts = [
    { label: text.checkins, value: formatNumber(checkinCount) },
    { label: text.averageMood, value: text.formatRating(formatNumber(mood, 1)) },
    { label: text.averageEnergy, value: text.formatRating(formatNumber(energy, 1)) },
  ];
  if (symptoms.length === 0) return { title, facts, message: text.none };
  const columns = [
    { title: text.symptom, widthPercent: 34 },
    { title: text.count, widthPercent: 34 },
    { title: text.lastDate, widthPercent: 32 },
  ];
  const rows = symptoms.map(({ symptom, count, lastDate }) => [
    symptomNames[symptom],
    progressText.doseCycle.formatShare(count, checkinCount),
    formatReportDate(lastDate),
  ]);
  return { title, facts, table: { columns, rows } };
}

export function createNotesSection({ checkins }: ReportSources): SummarySection {
  const text = reportText.notes;
  const rows = checkins.flatMap(({ date, note }) => (note ? [[formatReportDate(date), note]] : []));
  if (rows.length === 0) return { title: text.title, message: text.empty };
  const columns = [
    { title: reportText.date, widthPercent: 22 },
    { title: text.note, widthPercent: 78 },
  ];
  return { title: text.title, table: { columns, rows: rows.reverse() } };
}
