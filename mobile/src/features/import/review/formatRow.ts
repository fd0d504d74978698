import type { ImportRow, RowSource } from '@cairnwell/core/csvImport';
import { MAX_NOTE_LENGTH, type WeightUnit } from '@cairnwell/core/entities';
import { formatMeasurement } from '@cairnwell/core/measurements';
import { formatMedicine } from '@cairnwell/core/medication';
import { formatDayAndMonth, toLocalDate, toLocalTime, type LocalDate } from '@cairnwell/core/time';
import { formatBodyWeight } from '@cairnwell/core/units';
import { joinDetails, joinLabelParts } from '@/i18n/common';
import { importReviewText } from '@/i18n/importReview';
import { injectionSiteNames } from '@/i18n/medication';
import { measurementNames } from '@/i18n/weight';

const NO_BREAK_SPACE = '\u00A0';
/** Above any real line; it bounds the layout cost of a malformed one. */
const MAX_SOURCE_TEXT_LENGTH = 2 * MAX_NOTE_LENGTH;

export function formatSource({ lineNumber, sourceCells }: Omit<RowSource, 'key'>): string {
  const cells = sourceCells.map((cell) => cell.trim());
  return importReviewText.formatSource(lineNumber, cells).slice(0, MAX_SOURCE_TEXT_LENGTH);
}

export function formatRowValue(row: ImportRow, weightUnit: WeightUnit): string {
  if (row.type === 'symptom') return joinLabelParts(row.name, row.severity);
  if (row.type === 'dose') {
    const medicine = formatMedicine(row);
    return row.status === 'taken' ? medicine : importReviewText.formatNotTaken(medicine);
  }
  const measurement = formatMeasurement(row.type, row.value, weightUnit);
  if (row.type !== 'weight') return `${measurementNames[row.type]} ${measurement}`;
  if (weightUnit === 'kg') return measurement;
  return `${formatBodyWeight(row.value, 'kg')} (${measurement.replace(/ /g, NO_BREAK_SPACE)})`;
}

/** Returns the date, with the time and injection site if the row has them. */
export function formatRowDetails(row: ImportRow, today: LocalDate): string {
  const { timestamp, utcOffsetMinutes, hasTime } = row;
  const date = formatDayAndMonth(toLocalDate(timestamp, utcOffsetMinutes), today);
  const site = row.type === 'dose' && row.status === 'taken' ? row.injectionSite : null;
  return joinDetails(
    hasTime ? `${date}, ${toLocalTime(timestamp, utcOffsetMinutes)}` : date,
    site && injectionSiteNames[site],
  );
}
