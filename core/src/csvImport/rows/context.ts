import type { ColumnRole, CsvLine, CsvTable, ImportOptions, RowProblem, RowValue } from '../types';

/** Returns the user's answer, if any, and records that the cell `example` needs it. */
export type RequestOption = <Name extends keyof ImportOptions>(
  name: Name,
  example: string,
) => ImportOptions[Name];

/** Null until a requested option is answered. */
export type ValueResult = RowValue | RowProblem | null;

/** Returns the empty string when `role` is not mapped. */
export function getCell({ mapping }: CsvTable, line: CsvLine, role: ColumnRole): string {
  const index = mapping[role];
  return index === undefined ? '' : (line.cells[index] ?? '');
}

export function getHeader({ headers, mapping }: CsvTable, role: ColumnRole): string {
  return headers[mapping[role] ?? headers.length] ?? '';
}

export const joinCells = (...cells: string[]): string => cells.filter(Boolean).join(' ');

/** True for the zero that a scale or a formula writes where there is no reading. */
export const isZero = (text: string): boolean => /^0[^1-9]*$/.test(text);

/** True when an unquoted decimal comma has split the number in `role` across two cells. */
export function isSplitNumber(table: CsvTable, line: CsvLine, role: ColumnRole): boolean {
  const { headers, mapping } = table;
  const index = mapping[role] ?? headers.length;
  if (!headers[index] || line.cells.length <= headers.length || mapping.pounds) return false;
  return /^\d+,\d\d?( ?[a-z]+)?$/i.test(line.cells.slice(index, index + 2).join());
}
