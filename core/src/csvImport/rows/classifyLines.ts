import { memoize } from 'es-toolkit/function/memoize';
import { parseDate } from '../cells/date';
import { findDoseUnit } from '../cells/dose';
import { findWeightUnit } from '../cells/weight';
import { parseBoolean, parseInjectionSite } from '../cells/words';
import { classifyEntryType, isSynonym, normalizeLabel, type EntryType } from '../layout/synonyms';
import type { CsvLine, CsvTable } from '../types';
import { getCell, getHeader, isZero, joinCells } from './context';
import { proposeStatuses } from './readStatus';

const VALUE_ROLES = ['value', 'weight', 'pounds', 'dose', 'drugName', 'bodyFat', 'waist'] as const;

export interface ClassifiedLine extends CsvLine {
  /** What the value column holds; `unrelated` for a line that records nothing. */
  type: EntryType;
  hasDose: boolean;
}

/** True for a deleted line, a total, an average, a subheading or a remark. */
function isIgnored(table: CsvTable, line: CsvLine, dateCell: string): boolean {
  const isDeleted = parseBoolean(getCell(table, line, 'deleted') || 'no') !== false;
  if (isDeleted || /^deleted$/i.test(getCell(table, line, 'status'))) return true;
  if (/^\d+[./-]\d/.test(dateCell) || parseDate(dateCell)) return false;
  const label = normalizeLabel(dateCell || (line.cells.find(Boolean) ?? ''));
  const hasNumber = VALUE_ROLES.some((role) => /\d/.test(getCell(table, line, role)));
  return isSynonym(label, 'summary') || !hasNumber;
}

/** `dateCells` holds the date of each line of `table`. */
export function classifyLines(table: CsvTable, dateCells: readonly string[]): ClassifiedLine[] {
  const { mapping, lines } = table;
  const classifyCell = memoize(classifyEntryType);
  const statuses = proposeStatuses(table, lines);
  const zeroDoseCount = lines.filter((line) => isZero(getCell(table, line, 'dose'))).length;

  function getEntryType(line: CsvLine, dateCell: string): EntryType {
    if (isIgnored(table, line, dateCell || getCell(table, line, 'weightDate'))) return 'unrelated';
    const [typeCell, nameCell] = [getCell(table, line, 'type'), getCell(table, line, 'drugName')];
    // Under a general type such as "Measurement", the name says what was measured.
    if (classifyCell(typeCell) === 'unknown' && classifyCell(nameCell) === 'weight')
      return 'weight';
    if (typeCell || mapping.value === undefined) return typeCell ? classifyCell(typeCell) : 'dose';
    const amount = joinCells(getCell(table, line, 'value'), getCell(table, line, 'unit'));
    const text = joinCells(amount, getHeader(table, 'value'));
    return !findWeightUnit(text) && (findDoseUnit(text) || nameCell) ? 'dose' : 'weight';
  }

  function hasDose(line: CsvLine): boolean {
    const [dose, name] = [getCell(table, line, 'dose'), getCell(table, line, 'drugName')];
    if (isZero(dose) && zeroDoseCount * 2 > lines.length) return false;
    // Beside a weight column, a name that is filled down without an amount records no dose.
    const isWide = mapping.dose !== undefined && mapping.weight !== undefined;
    const status = getCell(table, line, 'status').toLowerCase();
    const isNameEnough = !isWide || status || /\d/.test(name);
    if (dose || getCell(table, line, 'value') || (name && isNameEnough)) return true;
    // A site or a tick records a dose, so its missing amount is reported.
    const isTaken = status !== '' && statuses.get(status) === 'taken';
    return isTaken || parseInjectionSite(getCell(table, line, 'site')) !== null;
  }

  return lines.map((line, index) => {
    const type = getEntryType(line, dateCells[index] ?? '');
    return { ...line, type, hasDose: type === 'dose' && hasDose(line) };
  });
}
