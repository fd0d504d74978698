import { chunk } from 'es-toolkit/array/chunk';
import Papa from 'papaparse';
import { MAX_IMPORT_ROW_COUNT } from '../csvImport/types';
import type { DoseEntry, WeightReading } from '../entities';
import { getReadingValue } from '../measurements';
import { MINUTE_MS, toLocalDate, toLocalTime, type Timestamp } from '../time';

export const HISTORY_CSV_HEADER = 'date,type,value,unit,medication,status,site,note\r\n';

/** The first characters that make a spreadsheet evaluate a cell. Such a cell gets an apostrophe. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatDateCell(
  timestamp: Timestamp,
  { hasTime, utcOffsetMinutes }: Pick<DoseEntry, 'hasTime' | 'utcOffsetMinutes'>,
): string {
  const date = toLocalDate(timestamp, utcOffsetMinutes);
  if (!hasTime) return date;
  const offset = toLocalTime(Math.abs(utcOffsetMinutes) * MINUTE_MS, 0);
  return `${date}T${toLocalTime(timestamp, utcOffsetMinutes)}:00${utcOffsetMinutes < 0 ? '-' : '+'}${offset}`;
}

function formatRows(rows: (string | number)[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function formatDoseRows(doses: readonly DoseEntry[]): string {
  return formatRows(
    doses.map((dose) => [
      formatDateCell(dose.takenAt, dose),
      'dose',
      dose.doseMg,
      'mg',
      dose.drugName,
      dose.status,
      dose.injectionSite ?? '',
      dose.note ?? '',
    ]),
  );
}

/** Omits other measurement kinds, and writes the corrected value of a corrected reading. */
export function formatWeightRows(readings: readonly WeightReading[]): string {
  return formatRows(
    readings
      .filter((reading) => reading.kind === 'weight')
      .map((reading) => [
        formatDateCell(reading.measuredAt, reading),
        'weight',
        getReadingValue(reading),
        'kg',
        '',
        '',
        '',
        '',
      ]),
  );
}

/** Splits an export into files that the importer accepts. Returns none if `csv` itself is one. */
export function listImportableParts(csv: string): string[] {
  const { data } = Papa.parse<string[]>(csv, { delimiter: ',', skipEmptyLines: true });
  const chunks = chunk(data.slice(1), MAX_IMPORT_ROW_COUNT);
  return chunks.length > 1 ? chunks.map((rows) => HISTORY_CSV_HEADER + formatRows(rows)) : [];
}
