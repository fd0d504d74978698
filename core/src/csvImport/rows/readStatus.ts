import { parseBoolean, parseStatusWord } from '../cells/words';
import { isStatusLabel } from '../layout/detectMapping';
import { isSynonym, normalizeLabel } from '../layout/synonyms';
import type { ColumnRole, CsvLine, CsvTable, StatusMeaning } from '../types';
import { getCell, getHeader } from './context';

type Meaning = StatusMeaning | undefined;
/** The meaning of each distinct lower-case status cell; undefined where the user must give it. */
export type StatusMeanings = Map<string, Meaning>;

/** Proposes a meaning for each status cell of `doseLines` that can have only one. */
export function proposeStatuses(table: CsvTable, doseLines: readonly CsvLine[]): StatusMeanings {
  if (table.mapping.status === undefined) return new Map();
  const label = normalizeLabel(getHeader(table, 'status'));
  function proposeMeaning(cell: string): Meaning {
    const flag = parseBoolean(cell);
    if (flag === undefined || !isStatusLabel(label)) return parseStatusWord(cell);
    if (flag !== isSynonym(label, 'skipped')) return 'taken';
    return isSynonym(label, 'doseDay') ? 'noDose' : 'skipped';
  }
  const cells = [...new Set(doseLines.map((line) => getCell(table, line, 'status').toLowerCase()))];
  // A column that marks only the skips leaves the taken doses blank.
  const hasOnlySkips = cells.every((cell) => !cell || proposeMeaning(cell) === 'skipped');
  const blankMeaning = hasOnlySkips ? 'taken' : undefined;
  return new Map(cells.map((cell) => [cell, cell ? proposeMeaning(cell) : blankMeaning]));
}

/** Returns the status columns with a "TBC" or a "?", which is how Excel saves a tick outside UTF-8. */
export function listUncertainStatusIndices({ headers, lines }: CsvTable): number[] {
  return headers.map(normalizeLabel).flatMap((label, index) => {
    if (!isStatusLabel(label) || !isSynonym(label, 'status')) return [];
    return lines.some((line) => /^ *(\?|tb[cd])/i.test(line.sourceCells[index] ?? '')) ? index : [];
  });
}

/** Without a status column, a dose that has a scheduled time and no actual one is skipped. */
export function readStatus(table: CsvTable, line: CsvLine, meanings: StatusMeanings): Meaning {
  const { status, scheduledDate, scheduledTime } = table.mapping;
  if (status !== undefined) return meanings.get(getCell(table, line, 'status').toLowerCase());
  const isBlank = (role: ColumnRole): boolean =>
    table.mapping[role] !== undefined && !getCell(table, line, role);
  if (scheduledDate !== undefined && isBlank('date')) return 'skipped';
  return scheduledTime !== undefined && isBlank('time') ? 'skipped' : 'taken';
}
