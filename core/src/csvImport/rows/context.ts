import { isSynonym, normalizeLabel, type Concept } from '../layout/synonyms';
import type {
  ColumnRole,
  CsvLine,
  CsvTable,
  ImportOptionName,
  ImportOptions,
  RowProblem,
} from '../types';

/** Returns the user's answer, if any, and records that the cell `example` needs it. */
export type RequestOption = <Name extends ImportOptionName>(
  name: Name,
  example: string,
) => ImportOptions[Name];

/** One dose or weight of a line. `result` is null until a requested option is answered. */
export interface LineEntry<Value> {
  originalValue: string;
  timeCell: string;
  result: Value | RowProblem | null;
}

/** Returns the empty string when `role` is not mapped. */
export function getCell({ mapping }: CsvTable, line: CsvLine, role: ColumnRole): string {
  const index = mapping[role];
  return index === undefined ? '' : (line.cells[index] ?? '');
}

export function getHeader(table: CsvTable, role: ColumnRole): string {
  return getCell(table, { lineNumber: 0, cells: table.headers }, role);
}

/** Returns the time in `role`, with an "AM" or "PM" that has the next cell to itself. */
export function getTimeCell(table: CsvTable, line: CsvLine, role: ColumnRole): string {
  const cell = getCell(table, line, role);
  if (!/\d$/.test(cell)) return cell;
  const nextCell = line.cells[(table.mapping[role] ?? 0) + 1] ?? '';
  return /^[ap]\.?m\.?$/i.test(nextCell) ? `${cell} ${nextCell}` : cell;
}

/** Returns a function that lists a line's filled cells in the unmapped columns headed by `concept`. */
export function createUnmappedCellReader(
  { headers, mapping }: CsvTable,
  concept: Concept,
): (line: CsvLine) => string[] {
  const indices = headers.flatMap((header, index) =>
    isSynonym(normalizeLabel(header), concept) && !Object.values(mapping).includes(index)
      ? index
      : [],
  );
  return ({ cells }) => indices.map((index) => cells[index] ?? '').filter(Boolean);
}

export function joinCells(...cells: (string | undefined)[]): string {
  return cells.filter(Boolean).join(' ');
}

/** True when an unquoted decimal comma has split the number in `role` across two cells. */
export function isSplitNumber(table: CsvTable, { cells }: CsvLine, role: ColumnRole): boolean {
  const index = table.mapping[role];
  if (index === undefined || table.headers.length === 0 || cells.length <= table.headers.length)
    return false;
  return (
    table.mapping.pounds === undefined &&
    /^\d+,\d\d?( ?[a-z]+)?$/i.test(cells.slice(index, index + 2).join())
  );
}

/** Caches `compute` by its argument, since a column repeats few distinct cells. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const cache = new Map<string, { result: Result }>();
  return (text) => {
    const entry = cache.get(text) ?? { result: compute(text) };
    cache.set(text, entry);
    return entry.result;
  };
}
