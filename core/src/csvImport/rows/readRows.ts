import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { LocalDate } from '../../time';
import { parseDate } from '../cells/date';
import { parseTime } from '../cells/time';
import { MAX_IMPORT_ENTRY_COUNT } from '../types';
import type { CsvDocument, CsvLine, CsvTable, ImportOptions, ImportRow, RowError } from '../types';
import { classifyLines } from './classifyLines';
import { getCell, isZero, type RequestOption, type ValueResult } from './context';
import { detectDateOrder, listDateCells } from './dateCells';
import { createDoseReader, splitJoinedDoses } from './readDoses';
import { readMeasurement, readSymptom } from './readOtherEntries';
import { proposeStatuses, type StatusMeanings } from './readStatus';
import { createTimeReader } from './readTime';
import { readWeights } from './readWeights';

export interface ReadResult extends Pick<CsvDocument, 'isOwnExport'> {
  /** What the file does not state, each with the first cell that needs it, answered or not. */
  questions: Map<keyof ImportOptions, string>;
  /** The distinct values of the person column. */
  people: string[];
  statuses: StatusMeanings;
  /** In file order, a line's doses before its weight. A row that awaits an answer is left out. */
  rows: ImportRow[];
  errors: RowError[];
  /** True when reading stopped at `MAX_IMPORT_ENTRY_COUNT`. */
  hasTooManyEntries: boolean;
}

/** A row dated before `dateOfBirth` is an error. */
type ReadOptions = ImportOptions & { dateOfBirth?: LocalDate };
type EntryCells = Record<'key' | 'dateCell' | 'timeCell', string>;
type Entry = EntryCells & { line: CsvLine; type: ImportRow['type']; value: ValueResult };

/** Returns the time of a line's entry, with an "AM" or "PM" that has the next cell to itself. */
function getTimeCell(table: CsvTable, line: CsvLine, type: Entry['type']): string {
  const roles = [type === 'dose' ? 'doseTime' : 'weightTime', 'time', 'scheduledTime'] as const;
  const index = roles.map((role) => table.mapping[role]).find((item) => line.cells[item ?? NaN]);
  const [time = '', next = ''] = index === undefined ? [] : line.cells.slice(index, index + 2);
  return /^[ap]m$/i.test(next) ? `${time} ${next}` : time;
}

/** Yields the entries of `table` that belong to `person`, and adds its status cells to `statuses`. */
function* readEntries(
  table: CsvTable,
  dateCells: readonly string[],
  { person, statuses: answers }: ImportOptions,
  statuses: StatusMeanings,
  requestOption: RequestOption,
): Generator<Entry> {
  let owner = table.person;
  const lines = classifyLines(table, dateCells).map((line) => {
    // A blank person cell continues the person above it.
    owner = getCell(table, line, 'person') || owner;
    const isOwn = !person || !owner || owner.toLowerCase() === person.toLowerCase();
    return isOwn ? line : { ...line, type: 'unrelated' as const, hasDose: false };
  });
  const doseLines = lines.map((line) => (line.hasDose ? splitJoinedDoses(table, line) : []));
  for (const [cell, proposal] of proposeStatuses(table, doseLines.flat())) {
    if (!proposal) requestOption('statuses', cell);
    statuses.set(cell, answers?.get(cell) ?? proposal);
  }
  const readDose = createDoseReader(table, statuses, requestOption);
  const weights = readWeights(table, lines, requestOption);
  /** A date on a line of its own applies to the timed lines below it. */
  let headingDate = '';

  for (const [lineIndex, line] of lines.entries()) {
    const lineDate = dateCells[lineIndex] ?? '';
    const weight = weights[lineIndex];
    const doseParts = doseLines[lineIndex] ?? [];
    const createEntry = (type: Entry['type'], value: ValueResult, index = 0): Entry => {
      const isMeasurement = type !== 'dose' && type !== 'symptom';
      const date = (isMeasurement && getCell(table, line, 'weightDate')) || lineDate;
      const time = getTimeCell(table, doseParts[index] ?? line, type);
      const isUnderHeading = headingDate && parseTime(date || time);
      const [dateCell, timeCell] = isUnderHeading ? [headingDate, date || time] : [date, time];
      return { line, key: `${lineIndex} ${type} ${index}`, type, dateCell, timeCell, value };
    };
    if (lineDate && !parseTime(lineDate)) headingDate = line.hasDose || weight ? '' : lineDate;
    if (line.type === 'unrelated') continue;
    yield* doseParts.map((part, index) => createEntry('dose', readDose(part), index));
    if (weight !== undefined) yield createEntry('weight', weight);
    for (const type of ['bodyFat', 'waist'] as const) {
      const value = readMeasurement(table, line, type, weight ?? null, requestOption);
      if (value) yield createEntry(type, value);
    }
    for (const index of table.mapping.symptoms ?? [])
      if (line.cells[index]) yield createEntry('symptom', readSymptom(table, line, index), index);
  }
}

/** Reads every table of `document` through its mapping. */
export function readRows(document: CsvDocument, options: ReadOptions, now: number): ReadResult {
  const { tables, isOwnExport } = document;
  const names = tables.flatMap(
    (table) => table.person ?? table.lines.map((line) => getCell(table, line, 'person')),
  );
  const people = uniqBy(names.filter(Boolean), (name) => name.toLowerCase());
  const lists = { questions: new Map(), statuses: new Map(), people, rows: [], errors: [] };
  const result: ReadResult = { ...lists, isOwnExport, hasTooManyEntries: false };
  const { questions, statuses, rows, errors } = result;
  const requestOption: RequestOption = (name, example) => {
    if (!questions.has(name)) questions.set(name, example);
    return options[name];
  };
  const answers = { ...options, person: people[1] && requestOption('person', '') };
  const dateCells = tables.map((table) => listDateCells(table, requestOption));
  const dateOrder = detectDateOrder(document, dateCells.flat());

  for (const [index, table] of tables.entries()) {
    const readTime = createTimeReader(table, dateOrder, requestOption, now, options.dateOfBirth);
    const entries = readEntries(table, dateCells[index] ?? [], answers, statuses, requestOption);
    for (const { line, key, type, dateCell, timeCell, value } of entries) {
      const { lineNumber, sourceCells } = line;
      const source = { key: `${index} ${key}`, lineNumber, sourceCells };
      const time = readTime(dateCell, timeCell);
      if (!time || !value) continue;
      if (rows.length + errors.length === MAX_IMPORT_ENTRY_COUNT)
        return { ...result, hasTooManyEntries: true };
      if ('code' in time)
        errors.push({ ...source, ...time, type, ...('type' in value && { value }) });
      else if ('code' in value) errors.push({ ...source, ...value, type, time });
      else rows.push(Object.assign(source, time, value));
    }
  }
  const getPosition = ({ lineNumber, type }: ImportRow | RowError): number =>
    lineNumber * 2 + Number(type !== 'dose');
  for (const items of tables.length > 1 ? [rows, errors] : [])
    items.sort((first, second) => getPosition(first) - getPosition(second));
  return result;
}

/** Returns the lines that have a number other than a date or zero, and gave no row or error. */
export function listUnreadLines({ lines }: CsvDocument, { rows, errors }: ReadResult): CsvLine[] {
  const readLineNumbers = new Set([...rows, ...errors].map(({ lineNumber }) => lineNumber));
  const isAmount = (cell: string): boolean =>
    /\d/.test(cell) && !isZero(cell) && !parseDate(cell) && !parseDate(`${cell} 2000`);
  return lines.filter((line) => !readLineNumbers.has(line.lineNumber) && line.cells.some(isAmount));
}
