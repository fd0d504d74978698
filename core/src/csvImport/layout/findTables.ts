import { group } from 'd3-array';
import { parseDate, parseWrittenDate } from '../cells/date';
import { findDoseUnit } from '../cells/dose';
import { findWeightUnit } from '../cells/weight';
import type { CsvLine, CsvSection, CsvTable } from '../types';
import { detectMapping, findMissingRole } from './detectMapping';
import { findPreambleDrugName, findPreambleWeightUnit } from './preamble';
import { isSynonym, normalizeLabel } from './synonyms';

const MAX_PREAMBLE_LINE_COUNT = 20;
const MAX_PERSON_TABLE_COUNT = 8;
const MIN_TRANSPOSED_DATE_COUNT = 3;
const DITTO_PATTERN = /^(["”〃]|''|ditto|same|as above)$/i;

interface Block {
  /** Index of the header among the file's non-blank lines. */
  startIndex: number;
  headers: readonly string[];
  lines: CsvLine[];
}

const countFilledCells = ({ cells }: CsvLine): number => cells.filter(Boolean).length;
const hasDate = ({ cells }: CsvLine): boolean => cells.some(parseWrittenDate);
const hasValue = ({ cells }: CsvLine): boolean =>
  cells.some(
    (cell) => /^[-+]?\d[^a-z]*([a-z]{1,3}(\b|\d)[^a-z]*)*$/i.test(cell) && !/day|avg/i.test(cell),
  ) || cells.some(parseWrittenDate);
const isDataLine = (line: CsvLine): boolean =>
  hasDate(line) || (countFilledCells(line) > 1 && /^\d/.test(line.cells[0] ?? ''));

/** True for the second line of a header such as "Date, Weight, , Dose" over ", st, lb, mg". */
function isUnitLine({ cells }: CsvLine): boolean {
  const isUnit = (cell: string): boolean =>
    cell.length <= 12 && (findWeightUnit(cell) ?? findDoseUnit(cell)) !== undefined;
  return cells.some(isUnit) && !cells.some((cell) => /date|weigh|dose/i.test(cell));
}

function mergeHeaders(headers: readonly string[], units: readonly string[]): string[] {
  return Array.from({ length: Math.max(headers.length, units.length) }, (_, index) => {
    const unit = units[index];
    // A merged header cell is exported in the first of its columns only.
    return unit
      ? `${headers[index] || (headers[index - 1] ?? '')} ${unit}`.trim()
      : (headers[index] ?? '');
  });
}

/** Tells repeated headers apart by the line above: ", Target, , Actual" over "Date, St, Lb, St, Lb". */
function addGroupLabels({ cells }: CsvLine, lineAbove: CsvLine | undefined): readonly string[] {
  const isRepeated = (cell: string): boolean =>
    cell !== '' && cells.indexOf(cell) !== cells.lastIndexOf(cell);
  const hasRepeatedDate = cells.some(
    (cell) => isRepeated(cell) && isSynonym(normalizeLabel(cell), 'date'),
  );
  if (!lineAbove || countFilledCells(lineAbove) < 2 || hasValue(lineAbove) || hasRepeatedDate)
    return cells;
  let groupLabel = '';
  return cells.map((cell, index) => {
    groupLabel = lineAbove.cells[index] || groupLabel;
    return isRepeated(cell) ? `${groupLabel} ${cell}`.trim() : cell;
  });
}

function isHeader(line: CsvLine, nextLine: CsvLine | undefined, isInsideTable: boolean): boolean {
  const labels = line.cells.filter(Boolean).map(normalizeLabel);
  // Inside a table a remark must not pass for a header, or the lines below it would be lost.
  if (isInsideTable) {
    return (
      labels.length > 1 &&
      labels.some((label) =>
        /^(\w+ )?(date|timestamp|date ?time)( \w+)?$|^(day|time|when|start time|\w+ at)$/.test(
          label,
        ),
      )
    );
  }
  if (labels.length > 1 && labels.some((label) => isSynonym(label, 'date'))) return true;
  return (labels.length > 1 || line.cells[0] === '') && nextLine !== undefined && hasDate(nextLine);
}

function splitIntoBlocks(lines: readonly CsvLine[]): Block[] {
  let block: Block = { startIndex: 0, headers: [], lines: [] };
  const blocks = [block];
  let isInsideTable = false;
  lines.forEach((line, index) => {
    const hasHeaders = block.headers.length > 0;
    if (hasValue(line)) {
      block.lines.push(line);
      isInsideTable ||= hasHeaders && line.cells.some(parseDate);
    } else if (hasHeaders && block.lines.length === 0 && isUnitLine(line)) {
      block.headers = mergeHeaders(block.headers, line.cells);
    } else if (
      line.cells.join() === block.headers.join() ||
      // A single label directly under a header is a remark, and no better header.
      isHeader(
        line,
        lines[index + 1],
        isInsideTable || (hasHeaders && block.lines.length === 0 && countFilledCells(line) === 1),
      )
    ) {
      block = { startIndex: index, headers: addGroupLabels(line, lines[index - 1]), lines: [] };
      blocks.push(block);
      isInsideTable = false;
    } else block.lines.push(line);
  });
  return blocks.filter((item) => item.lines.length > 0);
}

/** Turns a sheet whose dates run along one line into one whose dates run down a column. */
export function orientLines(lines: readonly CsvLine[]): readonly CsvLine[] {
  const datedLines = lines.length <= MAX_PREAMBLE_LINE_COUNT ? lines.filter(hasDate) : [];
  const [dateLine] = datedLines;
  if (!dateLine || datedLines.length > 1) return lines;
  const startIndex = lines.indexOf(dateLine);
  const dateCount = dateLine.cells.filter(parseWrittenDate).length;
  if (dateCount < MIN_TRANSPOSED_DATE_COUNT || startIndex === lines.length - 1) return lines;
  const transposedLines = dateLine.cells.map((_, index) => ({
    lineNumber: dateLine.lineNumber,
    cells: lines.slice(startIndex).map(({ cells }) => cells[index] ?? ''),
  }));
  return [...lines.slice(0, startIndex), ...transposedLines];
}

function expandDittoMarks(lines: readonly CsvLine[]): CsvLine[] {
  const previousCells: string[] = [];
  return lines.map(({ lineNumber, cells }) => ({
    lineNumber,
    cells: cells.map((cell, index) => {
      if (cell && !DITTO_PATTERN.test(cell)) previousCells[index] = cell;
      return cell && (previousCells[index] ?? cell);
    }),
  }));
}

/** Leaves out the lines from a subheading such as "Targets" to the next subheading. */
function removeUnrelatedSections(lines: readonly CsvLine[], headers: readonly string[]): CsvLine[] {
  const firstColumnIndex = headers.findIndex(Boolean);
  let isInUnrelatedSection = false;
  return lines.filter((line) => {
    const firstCell = line.cells[firstColumnIndex];
    if (firstCell && countFilledCells(line) === 1 && !hasDate(line))
      isInUnrelatedSection = isSynonym(normalizeLabel(firstCell), 'unrelatedSection');
    return !isInUnrelatedSection;
  });
}

function describeLines(lines: readonly CsvLine[]): string[] {
  return lines.map(({ cells }) => cells.filter(Boolean).slice(0, 8).join(': '));
}

function createTable(block: Block, fileLines: readonly CsvLine[]): CsvTable {
  const skippedLineCount =
    block.headers.length > 0 ? 0 : Math.max(block.lines.findIndex(isDataLine), 0);
  const titleLine = fileLines[block.startIndex - 1];
  const titleLines = titleLine && countFilledCells(titleLine) === 1 ? [titleLine] : [];
  const section: CsvSection = {
    preamble: describeLines([
      ...titleLines,
      ...block.lines.slice(0, Math.min(skippedLineCount, MAX_PREAMBLE_LINE_COUNT)),
    ]),
    headers: block.headers,
    lines: expandDittoMarks(
      removeUnrelatedSections(block.lines.slice(skippedLineCount), block.headers),
    ),
  };
  return { ...section, mapping: detectMapping(section) };
}

function isImportable({ mapping, preamble }: CsvTable): boolean {
  // Only its title says what a table of bare values holds.
  const isUntyped = (mapping.weight ?? mapping.type ?? mapping.drugName) === undefined;
  const title = normalizeLabel(preamble.join(' '));
  const isOtherMeasurement =
    isUntyped && isSynonym(title, 'otherMeasurement') && !title.includes('weight');
  return (
    findMissingRole(mapping) === null &&
    !isOtherMeasurement &&
    !isSynonym(title, 'unrelatedSection')
  );
}

/** Returns the title of `table` if a like table under another title has weights for the same days. */
function findPersonTitle(table: CsvTable, tables: readonly CsvTable[]): string | undefined {
  const {
    headers,
    mapping,
    preamble: [title],
  } = table;
  if (!title || mapping.weight === undefined || tables.length > MAX_PERSON_TABLE_COUNT)
    return undefined;
  if (isSynonym(normalizeLabel(title), 'timeOfDay')) return undefined;
  const listDates = ({ lines }: CsvTable): string[] =>
    lines.map(({ cells }) => cells[mapping.date ?? -1] ?? '').filter((cell) => /\d/.test(cell));
  const dates = new Set(listDates(table));
  const hasCounterpart = tables.some(
    (other) =>
      (other.preamble[0] ?? title) !== title &&
      other.headers.join() === headers.join() &&
      listDates(other).filter((date) => dates.has(date) && parseDate(date)).length > 1,
  );
  return hasCounterpart ? title : undefined;
}

/**
 * Returns the tables that hold doses or weights, joining those with equal headers. When none is
 * recognised it returns the longest, for the user to map.
 */
export function findTables(lines: readonly CsvLine[]): CsvTable[] {
  const blocks = splitIntoBlocks(lines).map((block) => ({
    ...block,
    table: createTable(block, lines),
  }));
  const importableBlocks = blocks.filter(({ table }) => isImportable(table));
  const headedBlocks = importableBlocks.filter(({ headers }) => headers.length > 0);
  const [firstBlock] = headedBlocks;
  if (!firstBlock) {
    const [longestBlock] =
      importableBlocks.length > 0
        ? importableBlocks
        : blocks.sort(
            (first, second) =>
              second.lines.filter(hasValue).length - first.lines.filter(hasValue).length,
          );
    return longestBlock ? [longestBlock.table] : [];
  }
  const filePreamble = describeLines(
    lines.slice(0, Math.min(firstBlock.startIndex, MAX_PREAMBLE_LINE_COUNT)),
  );
  const headedTables = headedBlocks.map(({ table }) => table);
  const tables = headedTables.map((table) => ({
    ...table,
    person: findPersonTitle(table, headedTables),
    preamble: [...table.preamble, ...filePreamble],
  }));
  const groups = group(tables, ({ headers, person, preamble }) =>
    [...headers, person, findPreambleDrugName(preamble), findPreambleWeightUnit(preamble)].join(),
  );
  return [...groups.values()].flatMap(([table, ...otherTables]) => {
    if (!table || otherTables.length === 0) return table ?? [];
    const section = { ...table, lines: [table, ...otherTables].flatMap((item) => item.lines) };
    return { ...section, mapping: detectMapping(section) };
  });
}
