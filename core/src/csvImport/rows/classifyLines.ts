import { parseDate } from '../cells/date';
import { findDoseUnit } from '../cells/dose';
import { parseBoolean } from '../cells/status';
import { findWeightUnit } from '../cells/weight';
import { classifyEntryType, isSynonym, normalizeLabel, type EntryType } from '../layout/synonyms';
import type { CsvLine, CsvTable } from '../types';
import { getCell, getHeader, joinCells, memoizeByText } from './context';
import { getDateCell } from './readTime';

const MIN_LINES_PER_DOSE_DAY = 4;
const VALUE_ROLES = ['value', 'weight', 'pounds', 'dose', 'drugName'] as const;

interface ClassifiedLine {
  line: CsvLine;
  hasDose: boolean;
  hasWeight: boolean;
}

function isDeleted(table: CsvTable, line: CsvLine): boolean {
  const cell = getCell(table, line, 'deleted');
  return (
    (cell !== '' && parseBoolean(cell) !== false) ||
    /^deleted$/i.test(getCell(table, line, 'status'))
  );
}

/** True for a total, an average, a subheading, a remark or a line labelled as a target. */
function isAnnotation(table: CsvTable, line: CsvLine): boolean {
  const dateCell = getDateCell(table, line) || getCell(table, line, 'weightDate');
  const firstCell = line.cells.find(Boolean) ?? '';
  if (/^\d+[./-]\d/.test(dateCell) || parseDate(dateCell))
    return /^\D/.test(firstCell) && isSynonym(normalizeLabel(firstCell), 'unmeasuredLine');
  const label = dateCell || firstCell;
  return (
    isSynonym(normalizeLabel(label), 'summary') ||
    !VALUE_ROLES.some((role) => /\d/.test(getCell(table, line, role)))
  );
}

function inferValueType(table: CsvTable, line: CsvLine): EntryType {
  const text = joinCells(
    getCell(table, line, 'value'),
    getCell(table, line, 'unit'),
    getHeader(table, 'value'),
  );
  if (findWeightUnit(text)) return 'weight';
  return findDoseUnit(text) || getCell(table, line, 'drugName') ? 'dose' : 'weight';
}

function isTicked(table: CsvTable, line: CsvLine): boolean {
  const cell = getCell(table, line, 'status');
  return cell !== '' && parseBoolean(cell) !== false;
}

/** True when the dose is filled down and ticks mark the dose days, so that no tick is no skip. */
function hasDoseDayColumn(table: CsvTable): boolean {
  const label = normalizeLabel(getHeader(table, 'status'));
  if (!isSynonym(label, 'taken') && !isSynonym(label, 'dose')) return isSynonym(label, 'doseDay');
  const doseLines = table.lines.filter((line) => getCell(table, line, 'dose'));
  const tickCount = doseLines.filter((line) => isTicked(table, line)).length;
  return tickCount > 0 && doseLines.length >= tickCount * MIN_LINES_PER_DOSE_DAY;
}

/** Says of each line whether it records a dose, a weight, both or neither. */
export function classifyLines(table: CsvTable): ClassifiedLine[] {
  const { mapping } = table;
  const isDailyLog = hasDoseDayColumn(table);
  const classifyCell = memoizeByText(classifyEntryType);

  function getEntryType(line: CsvLine): EntryType {
    const typeCell = getCell(table, line, 'type');
    const statedType = classifyCell(typeCell);
    if (statedType !== 'unknown') return statedType;
    // Under a general type such as "Measurement", the name says what was measured.
    const nameType = classifyCell(getCell(table, line, 'drugName'));
    if (nameType === 'weight') return nameType;
    if (typeCell) return 'unknown';
    return mapping.value === undefined ? 'dose' : inferValueType(table, line);
  }

  return table.lines.map((line) => {
    const type = getEntryType(line);
    if (type === 'unrelated' || isDeleted(table, line) || isAnnotation(table, line)) {
      return { line, hasDose: false, hasWeight: false };
    }
    const [value, weight, pounds, dose, drugName] = VALUE_ROLES.map((role) =>
      getCell(table, line, role),
    );
    // Beside a weight column, a name that is filled down without an amount records no dose.
    const isNameFilledDown =
      mapping.dose !== undefined &&
      mapping.weight !== undefined &&
      !getCell(table, line, 'status') &&
      !/\d/.test(drugName ?? '');
    const isDoseLine =
      (type === 'dose' || !getCell(table, line, 'type')) && (!isDailyLog || isTicked(table, line));
    return {
      line,
      hasDose:
        isDoseLine &&
        Boolean(dose || (type === 'dose' && (value || (drugName && !isNameFilledDown)))),
      hasWeight: Boolean(weight || pounds || (type === 'weight' && value)),
    };
  });
}
