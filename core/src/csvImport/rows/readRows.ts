import { toLocalDate, type Timestamp } from '../../time';
import { parseDate } from '../cells/date';
import { parseTime } from '../cells/time';
import type {
  CsvDocument,
  CsvLine,
  CsvTable,
  DoseValue,
  ImportOptionName,
  ImportOptions,
  ImportRow,
  RowError,
  WeightValue,
} from '../types';
import { classifyLines } from './classifyLines';
import { completeYears } from './completeYears';
import { findConflictingWeightLines } from './conflictingWeights';
import { getCell, getHeader, joinCells, type LineEntry, type RequestOption } from './context';
import { detectDateOrder } from './dateOrder';
import { findFilledDownDoses } from './filledDownDoses';
import { detectLeadingYear } from './leadingYears';
import { createDoseReader } from './readDoses';
import { getDateCell, readTime, type TimeContext } from './readTime';
import { readWeights } from './readWeight';
import { collectLineNumbers, listUnreadLines, type UnreadLine } from './unreadLines';

export interface ReadResult {
  /** What the file does not state, each with the first cell that needs it, answered or not. */
  questions: Map<ImportOptionName, string>;
  /** The distinct values of the person column. */
  people: string[];
  /** In file order, a line's doses before its weight. A row that awaits an answer is left out. */
  rows: ImportRow[];
  errors: RowError[];
  /** Every other line that holds a number, except those of other people. */
  unreadLines: UnreadLine[];
}

function listPeople({ tables }: CsvDocument): string[] {
  const names = tables.flatMap(
    (table) => table.person ?? table.lines.map((line) => getCell(table, line, 'person')),
  );
  return [...new Map(names.filter(Boolean).map((name) => [name.toLowerCase(), name])).values()];
}

/** A blank person cell continues the person above it. */
function filterByPerson(table: CsvTable, person: string | undefined): CsvTable {
  if (person && table.person && table.person !== person) return { ...table, lines: [] };
  if (!person || table.mapping.person === undefined) return table;
  let currentPerson = '';
  const lines = table.lines.filter((line) => {
    currentPerson = getCell(table, line, 'person') || currentPerson;
    return currentPerson.toLowerCase() === person.toLowerCase();
  });
  return { ...table, lines };
}

/** Returns the lines of `document` without those that `ownTables` leave out as someone else's. */
function listOwnLines(document: CsvDocument, ownTables: readonly CsvTable[]): CsvLine[] {
  const tableLineNumbers = collectLineNumbers(document.tables.flatMap(({ lines }) => lines));
  const ownLineNumbers = collectLineNumbers(ownTables.flatMap(({ lines }) => lines));
  return document.lines.filter(
    ({ lineNumber }) => ownLineNumbers.has(lineNumber) || !tableLineNumbers.has(lineNumber),
  );
}

function appendTable(
  result: ReadResult,
  table: CsvTable,
  timeContext: TimeContext,
  requestOption: RequestOption,
): void {
  const lines = classifyLines(table);
  const readDoses = createDoseReader(table, requestOption);
  const weights = readWeights(
    table,
    lines.filter(({ hasWeight }) => hasWeight).map(({ line }) => line),
    requestOption,
  );
  const rows: ImportRow[] = [];
  /** A date on a line without entries applies to the timed lines below it. */
  let headingDate = '';

  function appendEntry(
    { lineNumber }: CsvLine,
    dateCell: string,
    entry: LineEntry<DoseValue | WeightValue>,
  ): void {
    const isUnderHeading = headingDate !== '' && parseTime(dateCell || entry.timeCell) !== null;
    const [date, timeCell] = isUnderHeading
      ? [headingDate, dateCell || entry.timeCell]
      : [dateCell, entry.timeCell];
    const { originalValue, result: value } = entry;
    const source = { lineNumber, originalDate: joinCells(date, timeCell), originalValue };
    const time = readTime(date, timeCell, timeContext);
    if (time && 'code' in time) {
      const previous = result.errors.at(-1);
      const isReported = previous?.lineNumber === lineNumber && previous.code === time.code;
      if (!isReported) result.errors.push({ ...source, ...time });
    } else if (value && 'code' in value) {
      result.errors.push({ ...source, ...value });
    } else if (time && value) {
      rows.push(Object.assign(source, time, value));
    }
  }

  for (const { line, hasDose } of lines) {
    const dateCell = getDateCell(table, line);
    const weight = weights.get(line);
    if (hasDose) for (const dose of readDoses(line)) appendEntry(line, dateCell, dose);
    if (weight) {
      appendEntry(
        line,
        table.mapping.weightDate === undefined ? dateCell : getCell(table, line, 'weightDate'),
        weight,
      );
    }
    if (!hasDose && !weight && parseDate(dateCell)) headingDate = dateCell;
    else if (headingDate && dateCell && !/^\d+:/.test(dateCell) && !parseTime(dateCell))
      headingDate = '';
  }

  const filledDownDoses = findFilledDownDoses(table, rows);
  for (const row of rows) {
    if (filledDownDoses.has(row))
      result.errors.push({ ...row, field: 'status', code: 'invalid_value' });
    else result.rows.push(row);
  }
}

/** Reads every table of `document` through its mapping. */
export function readRows(
  document: CsvDocument,
  options: ImportOptions,
  now: Timestamp,
): ReadResult {
  const result: ReadResult = {
    questions: new Map(),
    people: listPeople(document),
    rows: [],
    errors: [],
    unreadLines: [],
  };
  const requestOption: RequestOption = (name, example) => {
    if (!result.questions.has(name)) result.questions.set(name, example);
    return options[name];
  };
  const person = result.people.length > 1 ? requestOption('person', '') : undefined;
  const dateOrder = detectDateOrder(document);
  const ownTables = document.tables.map((table) => filterByPerson(table, person));
  for (const table of ownTables) {
    const timeContext: TimeContext = {
      now,
      today: toLocalDate(now),
      isUtc: /(utc|gmt)(?![a-z/+-])/i.test(
        joinCells(getHeader(table, 'date'), getHeader(table, 'time')),
      ),
      leadingYear: detectLeadingYear(table),
      getDateOrder: (dateCell) => dateOrder ?? requestOption('dateOrder', dateCell),
    };
    appendTable(result, completeYears(table, requestOption), timeContext, requestOption);
  }

  if (document.tables.length > 1) {
    result.rows.sort(
      (first, second) =>
        first.lineNumber - second.lineNumber ||
        Number(second.type === 'dose') - Number(first.type === 'dose'),
    );
  }
  result.errors.sort((first, second) => first.lineNumber - second.lineNumber);
  result.unreadLines = listUnreadLines(
    listOwnLines(document, ownTables),
    result.rows,
    result.errors,
    findConflictingWeightLines(ownTables, result.rows),
  );
  return result;
}

export function listUnansweredOptions(
  { questions, people }: ReadResult,
  options: ImportOptions,
): ImportOptionName[] {
  return [...questions.keys()].filter((name) =>
    name === 'person' ? !people.includes(options.person ?? '') : !options[name]?.trim(),
  );
}
