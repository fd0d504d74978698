import { memoize } from 'es-toolkit/function/memoize';
import { doseEntrySchema, MAX_DOSE_MG } from '../../entities';
import { DOSE_FRACTION_DIGIT_COUNT, isSameMedicine } from '../../medication';
import { roundTo } from '../../numbers';
import { parseWrittenDate } from '../cells/date';
import * as doseCell from '../cells/dose';
import * as words from '../cells/words';
import { findPreambleDrugName } from '../layout/preamble';
import { isSynonym, normalizeLabel } from '../layout/synonyms';
import type { ColumnRole, CsvLine, CsvTable, DoseValue, RowProblem } from '../types';
import { getCell, getHeader, isSplitNumber, joinCells } from './context';
import type { RequestOption, ValueResult } from './context';
import { listUncertainStatusIndices, readStatus, type StatusMeanings } from './readStatus';

const INVALID_DOSE: RowProblem = { field: 'dose', code: 'invalid_value' };
const MAX_DOSES_PER_LINE = 4;
const MICROGRAMS_PER_MG = 1000;
const SINGLE_ITEM_PATTERN = /^1([.,]0+)?( ?(pen|inj|shot|dose|tab|pill|cap|count|x)\D*)?$/i;
/** A weight or a duration, which says nothing about a dose. */
const QUANTITY_PATTERN = /[\d.½¼¾]{1,8} ?(st|stones?|lbs?|pounds|kg|h|hrs?|hours?|m|mins?)\b/gi;

/** Returns a line for each of the doses that `line` joins with `DOSE_SEPARATOR`. */
export function splitJoinedDoses(table: CsvTable, line: CsvLine): CsvLine[] {
  const splitCell = (cell: string): string[] => cell.split(doseCell.DOSE_SEPARATOR);
  const parts = splitCell(getCell(table, line, 'dose') || getCell(table, line, 'drugName'));
  if (parts.length === 1 || parts.length > MAX_DOSES_PER_LINE) return [line];
  return parts.map((_, index) => {
    const getPart = (cell: string): string =>
      splitCell(cell).length > 1 ? (splitCell(cell)[index] ?? '').trim() : cell;
    return { ...line, cells: line.cells.map(getPart), sourceCells: line.sourceCells.map(getPart) };
  });
}

/** Returns a function that reads a line that has one dose. */
export function createDoseReader(
  table: CsvTable,
  statuses: StatusMeanings,
  requestOption: RequestOption,
): (line: CsvLine) => ValueResult {
  const { mapping, headers } = table;
  const mappedIndices = Object.values(mapping).flat();
  const uncertainIndices = listUncertainStatusIndices(table);
  const parseAmount = memoize(doseCell.parseDoseAmount);
  const splitWords = memoize(doseCell.splitDoseWords);
  const cleanName = memoize(doseCell.cleanDrugName);
  const listMedicines = memoize(doseCell.listKnownMedicines);
  const findLabelUnit = memoize((text: string) => doseCell.findDoseUnit(normalizeLabel(text)));
  const parseName = memoize((name: string) => doseEntrySchema.shape.drugName.safeParse(name));
  /** A sheet may name the medicine once, or only where it changes. */
  let currentName = findPreambleDrugName([getHeader(table, 'dose'), ...table.preamble]);

  function getAmountRole(line: CsvLine): ColumnRole {
    const role =
      getCell(table, line, 'dose') || mapping.value === mapping.status ? 'dose' : 'value';
    if (!getCell(table, line, role)) return 'drugName';
    // "1 pen" of "Mounjaro 5 mg" is a count, and the name holds the amount.
    const amount = joinCells(getCell(table, line, role), getCell(table, line, 'unit'));
    const isCount = SINGLE_ITEM_PATTERN.test(amount) && !findLabelUnit(getHeader(table, role));
    return isCount && parseAmount(getCell(table, line, 'drugName')) ? 'drugName' : role;
  }

  function readMilligrams(line: CsvLine, role: ColumnRole): number | RowProblem {
    const parsed = parseAmount(getCell(table, line, role));
    if (!parsed || isSplitNumber(table, line, role)) return INVALID_DOSE;
    const unit =
      parsed.unit ??
      findLabelUnit(getHeader(table, role)) ??
      doseCell.parseDoseUnit(getCell(table, line, 'unit')) ??
      findLabelUnit(getCell(table, line, 'type'));
    if (unit === 'unknown') return { field: 'dose', code: 'unknown_unit' };
    const tabletCount = parseAmount(getCell(table, line, 'tabletCount') || '1')?.amount ?? 0;
    const amount = (parsed.amount * tabletCount) / (unit === 'mcg' ? MICROGRAMS_PER_MG : 1);
    const doseMg = roundTo(amount, DOSE_FRACTION_DIGIT_COUNT);
    return doseMg > 0 && doseMg <= MAX_DOSE_MG ? doseMg : INVALID_DOSE;
  }

  /** True when text anywhere on `line` might contradict `dose`. */
  function hasDoubtfulText(line: CsvLine, role: ColumnRole, dose: DoseValue): boolean {
    if (words.isDoubtfulNote(dose.note ?? '', dose.status)) return true;
    if (dose.status === 'skipped') return false;
    const nameText = dose.drugName.replace(/[\d.]{1,8} ?m[gl]\b|glp.?1/gi, '');
    if (listMedicines(nameText)[0] && words.isDoubtfulNote(nameText, 'taken')) return true;
    if (role !== 'drugName' && splitWords(getCell(table, line, role)).hasFreeText) return true;
    const isPenStrength = role === 'drugName' || /pen|vial|strength/i.test(getHeader(table, role));
    return line.cells.some((cell, index) => {
      if (!cell || index === mapping.status || words.parseBoolean(cell) === false) return false;
      const header = headers[index] ?? '';
      const names = index === mapping.notes ? listMedicines(cell) : [];
      if (names.some((name) => !isSameMedicine(name, dose.drugName))) return true;
      const isNote = index === mapping.notes || isSynonym(header.toLowerCase(), 'notes');
      if (isNote && words.DAY_REFERENCE_PATTERN.test(cell)) return true;
      if (isPenStrength && /clicks|units (drawn|injected)/i.test(header)) return true;
      const text = mappedIndices.includes(index) ? '' : cell.replace(QUANTITY_PATTERN, '');
      const isProse = /[a-z] .*[a-z]/i.test(text) && !parseWrittenDate(cell);
      if (isProse && words.isDoubtfulNote(text, 'taken')) return true;
      return words.MISSED_DOSE_PATTERN.test(cell) || /skip|\bmiss|not tak/i.test(header);
    });
  }

  return (line) => {
    const status = readStatus(table, line, statuses);
    const role = getAmountRole(line);
    const doseMg = readMilligrams(line, role);
    const [amountCell, nameCell] = [getCell(table, line, role), getCell(table, line, 'drugName')];
    // A strength that is not this dose's is part of the product's name.
    const isNameWhole = role === 'value' && (parseAmount(nameCell)?.amount ?? doseMg) !== doseMg;
    const ownName =
      (isNameWhole ? nameCell : cleanName(nameCell.replace(/^(ditto|same|as above)$/i, ''))) ||
      (parseAmount(amountCell) && splitWords(amountCell).drugName) ||
      listMedicines(getCell(table, line, 'type'))[0];
    if (ownName && mapping.type === undefined) currentName = ownName;
    if (status === 'noDose') return null;
    const siteCell = getCell(table, line, 'site');
    const injectionSite = siteCell ? words.parseInjectionSite(siteCell) : null;
    // A site that the app does not offer is kept in the note.
    const noteCell = getCell(table, line, 'notes') && line.sourceCells[mapping.notes ?? -1]?.trim();
    const unescapedNote = noteCell?.replace(/^'(?=[=+@-])/, '');
    const note = [unescapedNote, !injectionSite && siteCell].filter(Boolean).join('\n') || null;
    const details = { injectionSite, note };
    if (typeof doseMg !== 'number') return { ...doseMg, details };
    const drugName = ownName || currentName || requestOption('drugName', amountCell)?.trim();
    if (!drugName) return null;
    if (!parseName(drugName).success) return { field: 'drugName', code: 'invalid_value' };
    const dose = { type: 'dose', status: status ?? 'taken', drugName, doseMg, ...details } as const;
    const isUncertain = uncertainIndices.some((index) => !line.cells[index]);
    if (!status || isUncertain) return { ...dose, cellReason: 'status' };
    return hasDoubtfulText(line, role, dose) ? { ...dose, cellReason: 'note' } : dose;
  };
}
