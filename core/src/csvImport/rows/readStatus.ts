import { parseBoolean, parseStatusNote, parseStatusWord, type DoseStatus } from '../cells/status';
import { isSynonym, normalizeLabel } from '../layout/synonyms';
import type { ColumnRole, CsvLine, CsvTable } from '../types';
import { createUnmappedCellReader, getCell, getHeader } from './context';

/** Returns null when the file leaves it unclear whether the dose was taken. */
type StatusReader = (line: CsvLine, statusCell: string, doseCell: string) => DoseStatus | null;

export function createStatusReader(table: CsvTable): StatusReader {
  const label = normalizeLabel(getHeader(table, 'status'));
  const isInverted = isSynonym(label, 'skipped') && !isSynonym(label, 'taken');
  // An "x" is a cross beside ticks, and otherwise a tick.
  const hasTicks = table.lines.some((line) => parseBoolean(getCell(table, line, 'status')));
  const isTickColumn =
    !isInverted && (isSynonym(label, 'taken') || (hasTicks && !isSynonym(label, 'status')));
  const listRemarks = createUnmappedCellReader(table, 'doseRemark');
  const listSkipReasons = createUnmappedCellReader(table, 'skipReason');

  function isOnlyScheduled(
    line: CsvLine,
    scheduledRole: ColumnRole,
    actualRole: ColumnRole,
  ): boolean {
    return (
      getCell(table, line, scheduledRole) !== '' &&
      table.mapping[actualRole] !== undefined &&
      getCell(table, line, actualRole) === '' &&
      isSynonym(normalizeLabel(getHeader(table, scheduledRole)), 'scheduled')
    );
  }

  return (line, statusCell, doseCell) => {
    if (statusCell) {
      const flag = /^x$/i.test(statusCell) ? !hasTicks : parseBoolean(statusCell);
      if (flag === undefined) return parseStatusWord(statusCell) ?? null;
      return flag === isInverted ? 'skipped' : 'taken';
    }
    const isSkipped =
      isTickColumn ||
      isOnlyScheduled(line, 'scheduledDate', 'date') ||
      isOnlyScheduled(line, 'scheduledTime', 'time') ||
      parseStatusWord(`${getCell(table, line, 'type')} ${doseCell}`) === 'skipped' ||
      listSkipReasons(line).some((cell) => parseBoolean(cell) !== false);
    return isSkipped
      ? 'skipped'
      : parseStatusNote([getCell(table, line, 'notes'), ...listRemarks(line)].join(';'));
  };
}
