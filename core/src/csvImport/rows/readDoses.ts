import { doseEntrySchema } from '../../entities';
import { DOSE_FRACTION_DIGIT_COUNT, isMarketedStrength } from '../../medication';
import { roundTo } from '../../numbers';
import {
  cleanDrugName,
  DOSE_SEPARATOR,
  findDoseUnit,
  findDrugNameInDose,
  findGenericName,
  getMaxStrengthMg,
  isPlainDoseCell,
  listKnownMedicines,
  MICROGRAMS_PER_MG,
  parseDoseAmount,
  parseDoseUnit,
  type DoseUnit,
} from '../cells/dose';
import { findPreambleDrugName } from '../layout/preamble';
import { isSynonym, normalizeLabel } from '../layout/synonyms';
import type { ColumnRole, CsvLine, CsvTable, DoseValue, RowProblem } from '../types';
import {
  createUnmappedCellReader,
  getCell,
  getHeader,
  getTimeCell,
  isSplitNumber,
  joinCells,
  memoizeByText,
  type LineEntry,
  type RequestOption,
} from './context';
import { findMedicineMentions } from './medicineMentions';
import { createStatusReader } from './readStatus';

const INVALID_DOSE: RowProblem = { field: 'dose', code: 'invalid_value' };
const UNKNOWN_DOSE_UNIT: RowProblem = { field: 'dose', code: 'unknown_unit' };
const PARTIAL_DOSE_PATTERN =
  /\b(took|taken|injected) (only )?half\b|\b(half|partial) (a |the )?dose\b/i;

function splitJoinedDoses(table: CsvTable, line: CsvLine): CsvLine[] {
  const doseCells = (getCell(table, line, 'dose') || getCell(table, line, 'drugName')).split(
    DOSE_SEPARATOR,
  );
  if (doseCells.length === 1) return [line];
  return doseCells.map((_, index) => ({
    ...line,
    cells: line.cells.map((cell) =>
      cell.includes(DOSE_SEPARATOR) ? (cell.split(DOSE_SEPARATOR)[index] ?? '').trim() : cell,
    ),
  }));
}

/** Returns a function that reads the doses of a line that has at least one, in file order. */
export function createDoseReader(
  table: CsvTable,
  requestOption: RequestOption,
): (line: CsvLine) => LineEntry<DoseValue>[] {
  const { mapping } = table;
  const readStatus = createStatusReader(table);
  const parseAmount = memoizeByText(parseDoseAmount);
  const findLabelUnit = memoizeByText((text) => findDoseUnit(normalizeLabel(text)));
  const isPlainCell = memoizeByText(isPlainDoseCell);
  const readNameCell = memoizeByText(cleanDrugName);
  const findNameInDose = memoizeByText(findDrugNameInDose);
  const findNameInLabel = memoizeByText((text) => listKnownMedicines(text)[0]);
  const isValidName = memoizeByText(
    (name) => doseEntrySchema.shape.drugName.safeParse(name).success,
  );
  const getMaxStrength = memoizeByText(getMaxStrengthMg);
  const listDialledAmounts = createUnmappedCellReader(table, 'dialledAmount');
  const doseHeader = getHeader(table, 'dose');
  const doseLabel = normalizeLabel(doseHeader);
  const isStrengthColumn = isSynonym(doseLabel, 'container') || doseLabel.startsWith('strength');
  const headerDrugName = findPreambleDrugName([doseHeader]) ?? findGenericName(doseHeader);
  const tableDrugName = findPreambleDrugName([doseHeader, ...table.preamble]);
  const { mentionedNames, changedNameByLineNumber } = findMedicineMentions(table);
  /** A sheet may name the medicine only where it changes. */
  let nameAbove = '';

  function findUnit(line: CsvLine, role: ColumnRole): DoseUnit | undefined {
    return (
      parseAmount(getCell(table, line, role))?.unit ??
      findLabelUnit(getHeader(table, role)) ??
      parseDoseUnit(getCell(table, line, 'unit')) ??
      findLabelUnit(getCell(table, line, 'type'))
    );
  }

  function readMilligrams(line: CsvLine, role: ColumnRole): number | RowProblem {
    const parsed = isSplitNumber(table, line, role)
      ? null
      : parseAmount(getCell(table, line, role));
    if (!parsed) return INVALID_DOSE;
    const unit = findUnit(line, role);
    if (unit === 'unknown') return UNKNOWN_DOSE_UNIT;
    const tabletCount = parseAmount(getCell(table, line, 'tabletCount') || '1')?.amount ?? 0;
    const doseMg = roundTo(
      (parsed.amount * tabletCount) / (unit === 'mcg' ? MICROGRAMS_PER_MG : 1),
      DOSE_FRACTION_DIGIT_COUNT,
    );
    return doseEntrySchema.shape.doseMg.safeParse(doseMg).success ? doseMg : INVALID_DOSE;
  }

  function getAmountRole(line: CsvLine): ColumnRole {
    const role =
      getCell(table, line, 'dose') || mapping.value === mapping.status ? 'dose' : 'value';
    const amountCell = joinCells(getCell(table, line, role), getCell(table, line, 'unit'));
    // "1 pen" of "Mounjaro 5 mg" is a count, and the name holds the amount.
    const isSingleItem =
      /^1([.,]0+)?( ?(pen|inj|shot|dose|tab|pill|cap|count|x)\D*)?$/i.test(amountCell) &&
      !findLabelUnit(getHeader(table, role));
    const isInName =
      !getCell(table, line, role) ||
      (isSingleItem && parseAmount(getCell(table, line, 'drugName')));
    return isInName ? 'drugName' : role;
  }

  /** True when `role` holds the strength of a pen and the line says how far it was dialled. */
  function isPartOfPen(line: CsvLine, role: ColumnRole): boolean {
    return (
      (role === 'drugName' || isStrengthColumn) &&
      (listDialledAmounts(line).length > 0 || /\d ?clicks\b/i.test(getCell(table, line, 'notes')))
    );
  }

  /** Returns the medicine of a line that names none. Of several, it is the one sold in `doseMg`. */
  function inferDrugName(line: CsvLine, amountCell: string, doseMg: number): string | undefined {
    const changedName = changedNameByLineNumber.get(line.lineNumber);
    const hasStrength = (name: string): boolean => isMarketedStrength(name, doseMg);
    const columnDrugName =
      (mapping.type === undefined && readNameCell(nameAbove)) || headerDrugName;
    if (!columnDrugName && changedName && hasStrength(changedName)) return changedName;
    const drugName =
      columnDrugName || tableDrugName || requestOption('drugName', amountCell)?.trim();
    if (!drugName || mentionedNames.length === 0 || hasStrength(drugName)) return drugName;
    return mentionedNames.find(hasStrength) ?? drugName;
  }

  function readDose(line: CsvLine, role: ColumnRole): LineEntry<DoseValue>['result'] {
    const doseMg = readMilligrams(line, role);
    if (typeof doseMg !== 'number') return doseMg;
    const amountCell = getCell(table, line, role);
    const status = readStatus(line, getCell(table, line, 'status'), amountCell);
    if (!status) return { field: 'status', code: 'invalid_value' };
    const isAmountUncertain =
      (role !== 'drugName' && !isPlainCell(amountCell)) ||
      isPartOfPen(line, role) ||
      PARTIAL_DOSE_PATTERN.test(
        joinCells(getCell(table, line, 'status'), getCell(table, line, 'notes')),
      );
    if (status === 'taken' && isAmountUncertain) return { field: 'remark', code: 'invalid_value' };
    const nameCell = getCell(table, line, 'drugName');
    // A strength that is not this dose's is part of the product's name.
    const hasOtherStrength =
      role === 'value' && (parseAmount(nameCell)?.amount ?? doseMg) !== doseMg;
    const drugName =
      (hasOtherStrength ? nameCell : readNameCell(nameCell)) ||
      findNameInDose(amountCell) ||
      findNameInLabel(getCell(table, line, 'type')) ||
      inferDrugName(line, amountCell, doseMg);
    if (!drugName) return null;
    // A bare number above every strength counts clicks or syringe units.
    if (doseMg > getMaxStrength(drugName) && !findUnit(line, role)) return UNKNOWN_DOSE_UNIT;
    return isValidName(drugName)
      ? { type: 'dose', drugName, doseMg, status }
      : { field: 'drugName', code: 'invalid_value' };
  }

  return (joinedLine) =>
    splitJoinedDoses(table, joinedLine).map((line) => {
      nameAbove =
        getCell(table, line, 'drugName') ||
        findNameInLabel(getCell(table, line, 'dose')) ||
        nameAbove;
      const role = getAmountRole(line);
      const amountCell = role === 'drugName' ? '' : getCell(table, line, role);
      const unitCell = /\d$/.test(amountCell) ? getCell(table, line, 'unit') : '';
      return {
        originalValue: joinCells(getCell(table, line, 'drugName'), amountCell, unitCell),
        timeCell:
          getTimeCell(table, line, 'doseTime') ||
          getTimeCell(table, line, 'time') ||
          getTimeCell(table, line, 'scheduledTime'),
        result: readDose(line, role),
      };
    });
}
