import { getRecordDate } from '@cairnwell/core/entities';
import { formatNumber } from '@cairnwell/core/numbers';
import { countDaysBetween } from '@cairnwell/core/time';
import {
  averageRating,
  CHECKIN_RATINGS,
  CHECKIN_SCALES,
  countSymptomDays,
  listDaySymptoms,
} from '@cairnwell/core/wellbeing';
import { groups } from 'd3-array';
import { formatCount, joinDetails } from '@/i18n/common';
import { reportSectionNames, reportText } from '@/i18n/report';
import {
  formatRating,
  formatSymptomName,
  scaleNames,
  severityNames,
  wellbeingReportText as text,
} from '@/i18n/wellbeing';
import { formatReportDate, type ReportSources, type SummarySection } from './sources';

export function createSymptomsSection({
  checkins,
  symptomEntries,
  customSymptoms,
}: ReportSources): SummarySection {
  const title = reportSectionNames.symptoms;
  if (checkins.length + symptomEntries.length === 0) return { title, message: text.empty };
  const daySymptoms = listDaySymptoms(checkins, symptomEntries);
  const facts = [
    ...countSymptomDays(daySymptoms).map((count) => ({
      label: formatSymptomName(count, customSymptoms),
      value: formatCount(count.dayCount, 'day'),
      detail: text.formatLastDate(formatReportDate(count.lastDate)),
    })),
    ...CHECKIN_SCALES.flatMap((scale) => {
      const rating = averageRating(checkins, scale);
      if (!rating) return [];
      return {
        label: text.formatAverageLabel(scaleNames[scale]),
        value: text.formatAverage(formatNumber(rating.average, 1)),
        detail: text.formatBasis(rating.checkinCount, formatRating(scale, CHECKIN_RATINGS.length)),
      };
    }),
  ];
  if (daySymptoms.length === 0) return { title, facts, message: text.none };
  const columns = [
    { title: reportText.date, widthPercent: 22 },
    { title: text.symptoms, widthPercent: 78 },
  ];
  const rows = groups(daySymptoms, ({ date }) => date).map(([date, symptoms]) => [
    formatReportDate(date),
    joinDetails(
      ...symptoms.map((symptom) =>
        text.formatSymptom(
          formatSymptomName(symptom, customSymptoms),
          symptom.severities.map((severity) => severityNames[severity]),
        ),
      ),
    ),
  ]);
  return { title, facts, table: { columns, rows: rows.reverse() } };
}

export function createNotesSection({
  checkins,
  symptomEntries,
  customSymptoms,
}: ReportSources): SummarySection {
  const rows = [
    ...checkins,
    ...symptomEntries.map((entry) => ({
      date: getRecordDate('symptomEntry', entry),
      note: entry.note && `${formatSymptomName(entry, customSymptoms)}: ${entry.note}`,
    })),
  ]
    .flatMap(({ date, note }) => (note ? { date, note } : []))
    .sort((first, second) => countDaysBetween(first.date, second.date))
    .map(({ date, note }) => [formatReportDate(date), note]);
  if (rows.length === 0) return { title: text.notesTitle, message: text.noNotes };
  const columns = [
    { title: reportText.date, widthPercent: 22 },
    { title: text.note, widthPercent: 78 },
  ];
  return { title: text.notesTitle, table: { columns, rows } };
}
