import { sumBy } from 'es-toolkit/math/sumBy';
import { parseDate, parseWrittenDate, type DateParts } from '../cells/date';
import type { CsvTable } from '../types';
import { getCell, type RequestOption } from './context';

function parseDayAndMonth(cell: string): DateParts | null {
  return /[a-z]{3}/i.test(cell) ? parseWrittenDate(`${cell} 2000`) : null;
}

/** Returns 1 when most of `dates` ascend, and -1 otherwise. */
function getDirection(dates: readonly DateParts[]): number {
  const steps = dates.map((date, index) => {
    const previous = dates[index - 1] ?? date;
    return Math.sign(date.month - previous.month || date.day - previous.day);
  });
  return sumBy(steps, Number) >= 0 ? 1 : -1;
}

/**
 * A spreadsheet saves a date that was typed without a year as "06-Jan". When no date has a year,
 * this asks for the first and changes year wherever the months wrap round.
 */
export function completeYears(table: CsvTable, requestOption: RequestOption): CsvTable {
  const dateCells = table.lines.map((line) => getCell(table, line, 'date'));
  if (table.mapping.year !== undefined || dateCells.some(parseDate)) return table;
  const example = dateCells.find(parseDayAndMonth);
  if (!example) return table;
  const firstYear = requestOption('firstYear', example);
  if (!firstYear) return table;

  const dates = dateCells.map(parseDayAndMonth);
  const direction = getDirection(dates.filter((date) => date !== null));
  let year = Number(firstYear);
  let previousMonth: number | undefined;
  const lines = table.lines.map((line, lineIndex) => {
    const month = dates[lineIndex]?.month;
    if (!month) return line;
    // A step back of one month is a line out of order, not a gap of eleven months.
    if ((month - (previousMonth ?? month)) * direction < -1) year += direction;
    previousMonth = month;
    const cells = line.cells.map((cell, index) =>
      index === table.mapping.date ? `${cell} ${year}` : cell,
    );
    return { ...line, cells };
  });
  return { ...table, lines };
}
