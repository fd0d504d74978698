import { greatest, group } from 'd3-array';
import { parseDate, parseWrittenDate } from '../cells/date';
import { findDoseUnit } from '../cells/dose';
import { findWeightUnit } from '../cells/weight';
import type { CsvLine, CsvTable } from '../types';
import { detectMapping, findMissingRole } from './detectMapping';
import { findPreambleDrugName, findPreambleWeightUnit } from './preamble';
import { isSynonym, normalizeLabel } from './synonyms';

const MAX_PREAMBLE_LINE_COUNT = 20;
const MIN_TRANSPOSED_DATE_COUNT = 3;
const VALUE_PATTERN = /^(?!.*(day|avg))[-+]?\d[^a-z]*([a-z]{1,3}(\b|\d)[^a-z]*)*$/i;

type Block = Pick<CsvTable, 'headers' | 'preamble'> & { lines: CsvLine[]; startIndex: number };

const countFilledCells = ({ cells }: CsvLine): number => cells.filter(Boolean).length;
const hasDate = ({ cells }: CsvLine): boolean => cells.some(parseWrittenDate);
const hasValue = (line: CsvLine): boolean =>
  line.cells.some((cell) => VALUE_PATTERN.test(cell)) || hasDate(line);
const describeLine = ({ cells }: CsvLine): string => cells.filter(Boolean).slice(0, 8).join(': ');

/** True for the second line of a header such as "Date, Weight, , Dose" over ", st, lb, mg". */
function isUnitLine({ cells }: CsvLine): boolean {
  if (cells.some((cell) => /date|weigh|dose/i.test(cell))) return false;
  return cells.some((cell) => cell.length <= 12 && (findWeightUnit(cell) ?? findDoseUnit(cell)));
}

/** A merged cell of `upper` is exported in the first of its columns only. */
function mergeHeaders(upper: readonly string[], lower: readonly string[]): string[] {
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) =>
    `${upper[index] || (lower[index] && upper[index - 1]) || ''} ${lower[index] ?? ''}`.trim(),
  );
}

function isHeader(line: CsvLine, nextLine: CsvLine | undefined, isInsideTable: boolean): boolean {
  if (isInsideTable ? hasValue(line) : hasDate(line)) return false;
  const labels = line.cells.filter(Boolean).map(normalizeLabel);
  // A remark must not pass for a header, or the lines below it would be lost.
  const concept = isInsideTable || hasValue(line) ? 'plainDate' : 'date';
  if (labels.length > 1 && labels.some((label) => isSynonym(label, concept))) return true;
  return concept === 'date' && (!!labels[1] || !line.cells[0]) && !!nextLine && hasDate(nextLine);
}

/** True for a subheading that changes what the lines below it are: "Wegovy" or "Targets". */
function isSectionTitle(line: CsvLine): boolean {
  const title = countFilledCells(line) === 1 ? normalizeLabel(line.cells[0] ?? '') : '';
  return title !== '' && (isSynonym(title, 'unrelatedSection') || !!findPreambleDrugName([title]));
}

function splitIntoBlocks(lines: readonly CsvLine[]): Block[] {
  let block: Block = { startIndex: 0, preamble: [], headers: [], lines: [] };
  const blocks = [block];
  let isInsideTable = false;
  for (const [startIndex, line] of lines.entries()) {
    const isUnderHeader = block.headers.length > 0 && block.lines.length === 0 && !hasValue(line);
    const isRemark = isUnderHeader && countFilledCells(line) === 1;
    if (isUnderHeader && isUnitLine(line)) {
      block.headers = mergeHeaders(block.headers, line.cells);
    } else if (isInsideTable && isSectionTitle(line)) {
      blocks.push((block = { ...block, preamble: [describeLine(line)], lines: [] }));
    } else if (!isRemark && isHeader(line, lines[startIndex + 1], isInsideTable)) {
      const above = lines[startIndex - 1] ?? { ...line, cells: [] };
      const preamble = countFilledCells(above) === 1 ? [describeLine(above)] : [];
      // The line above tells repeated headers apart: ", Target, , Actual" over "Date, St, Lb, St, Lb".
      const isGrouped = !above.cells[0] && countFilledCells(above) > 1 && !hasValue(above);
      const headers = isGrouped ? mergeHeaders(above.cells, line.cells) : line.cells;
      blocks.push((block = { startIndex, preamble, headers, lines: [] }));
      isInsideTable = false;
    } else {
      block.lines.push(line);
      isInsideTable ||= block.headers.length > 0 && line.cells.some(parseDate);
    }
  }
  return blocks.filter((item) => item.lines.length > 0);
}

/** Turns a sheet whose dates run along one line into one whose dates run down a column. */
export function orientLines(lines: readonly CsvLine[]): readonly CsvLine[] {
  const [dateLine, otherLine] = lines.length > MAX_PREAMBLE_LINE_COUNT ? [] : lines.filter(hasDate);
  if (!dateLine || otherLine || dateLine === lines.at(-1)) return lines;
  if (dateLine.cells.filter(parseWrittenDate).length < MIN_TRANSPOSED_DATE_COUNT) return lines;
  const startIndex = lines.indexOf(dateLine);
  const transposedLines = dateLine.cells.map((_, index) => {
    const cells = lines.slice(startIndex).map((line) => line.cells[index] ?? '');
    return { lineNumber: dateLine.lineNumber, sourceCells: cells, cells };
  });
  return [...lines.slice(0, startIndex), ...transposedLines];
}

function isImportable({ mapping, preamble, headers }: CsvTable): boolean {
  const title = normalizeLabel(preamble.join(' '));
  if (headers.length === 0 || isSynonym(title, 'unrelatedSection')) return false;
  // Only its title says what a table of bare values holds.
  const isUntyped = (mapping.weight ?? mapping.type ?? mapping.drugName) === undefined;
  const isOther = isUntyped && isSynonym(title, 'otherMeasurement') && !title.includes('weight');
  return findMissingRole(mapping) === null && !(isOther && (mapping.value ?? mapping.dose));
}

/**
 * Returns the tables that hold entries, joining those with equal headers. When none is recognised
 * it returns the longest, for the user to map.
 */
export function findTables(lines: readonly CsvLine[]): CsvTable[] {
  const describeTopLines = (count: number): string[] =>
    lines.slice(0, count).slice(0, MAX_PREAMBLE_LINE_COUNT).map(describeLine);
  const blocks = splitIntoBlocks(lines).map((item) => ({ ...item, mapping: detectMapping(item) }));
  const tables = blocks.filter(isImportable);
  if (!tables[0]) {
    const table = greatest(blocks, (block) => block.lines.filter(hasValue).length);
    const preamble = describeTopLines(Math.max(lines.findIndex(hasDate), 0));
    return table ? [{ ...table, preamble }] : [];
  }
  const filePreamble = describeTopLines(tables[0].startIndex);
  const groups = group(tables, ({ headers, preamble }) =>
    [...headers, findPreambleDrugName(preamble), findPreambleWeightUnit(preamble)].join(),
  );
  return [...groups.values()].flatMap(([table, ...others]) => {
    if (!table) return [];
    const section = { ...table, lines: [table, ...others].flatMap((item) => item.lines) };
    const mapping = others.length > 0 ? detectMapping(section) : table.mapping;
    return { ...section, mapping, preamble: [...table.preamble, ...filePreamble] };
  });
}
