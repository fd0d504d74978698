import { sumBy } from 'es-toolkit/math/sumBy';
import { parseWrittenDate } from './cells/date';
import { findTables, orientLines } from './layout/findTables';
import { splitIntoSeries } from './layout/splitIntoSeries';
import { splitLines } from './layout/splitLines';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from './types';
import type { CsvDocument, CsvLine, FileProblem } from './types';

const CHECKED_LINE_COUNT = 10;
/** The lines of further tables are listed as unread. */
const MAX_TABLE_COUNT = 24;
/** A NUL, or a line far longer than any table's. */
const BINARY_PATTERN = /\0|^.{100000}/m;
const OWN_HEADER_PATTERN = /^\uFEFF?date,type,value,unit,medication,status(,site,note)?\r\n/;

const hasDigit = ({ cells }: CsvLine): boolean => cells.some((cell) => /\d/.test(cell));

/** Explains a file whose content is not text or was too large to read. */
export function findFileNameProblem(fileName: string): FileProblem | null {
  if (/\.(xls[xmb]?|numbers|ods)$/i.test(fileName)) return { code: 'spreadsheet' };
  return /\.(zip|gz|tgz|7z|rar)$/i.test(fileName) ? { code: 'archive' } : null;
}

function findFormatProblem(fileName: string, text: string): FileProblem | null {
  const isZip = text.startsWith('PK\x03\x04');
  if (isZip && /\[Content_Types\]|xl\/work|opendocument/.test(text)) return { code: 'spreadsheet' };
  const isMarkup = /^\s*(%PDF|<[?!a-z]|(\[\s*)?\{)/i.test(text.slice(0, 100));
  if (isZip || isMarkup || BINARY_PATTERN.test(text))
    return findFileNameProblem(fileName) ?? { code: isZip ? 'archive' : 'not_text' };
  return text.length > MAX_IMPORT_BYTE_COUNT ? { code: 'too_large' } : null;
}

/** True when an unquoted comma, as in `Mar 14, 2026`, has spread a date over two cells. */
function hasSplitDate({ cells }: CsvLine, headers: readonly string[]): boolean {
  return cells.slice(1).some((tail, index) => {
    const head = cells[index] ?? '';
    if (!/[a-z]{3}/i.test(head) || parseWrittenDate(head) || !/\b20\d\d\b/.test(tail)) return false;
    if (/year|yr|date|time/i.test(headers[index + 1] ?? '')) return false;
    const isTailSeparate = parseWrittenDate(tail) && !/date/i.test(headers[index] ?? '');
    return !isTailSeparate && parseWrittenDate(`${head} ${tail}`);
  });
}

/** Splits `text` into tables, each with a proposed column mapping. */
export function parseDocument(fileName: string, text: string): CsvDocument | FileProblem {
  const fileLines = findFormatProblem(fileName, text) ?? splitLines(text);
  if ('code' in fileLines) return fileLines;
  const lines = orientLines(fileLines);
  const tables = findTables(lines).slice(0, MAX_TABLE_COUNT);
  const rowCount = sumBy(tables, (table) => table.lines.filter(hasDigit).length);
  if (!tables[0] || rowCount === 0) return { code: 'no_rows' };
  if (rowCount > MAX_IMPORT_ROW_COUNT) return { code: 'too_many_rows', rowCount };

  const { headers, mapping } = tables[0];
  const firstLines = tables[0].lines.filter(hasDigit).slice(0, CHECKED_LINE_COUNT);
  const isUnsplit = ({ sourceCells: cells }: CsvLine): boolean =>
    cells.length < 2 ||
    (mapping.date === undefined && !headers[1] && /\d[;\s]\w/.test(cells.join()));
  const splitLine = firstLines.find((line) => hasSplitDate(line, headers));
  if (splitLine) return { code: 'split_date', lineNumber: splitLine.lineNumber };
  if (firstLines.every(isUnsplit)) return { code: 'no_delimiter' };
  const isOwnExport = OWN_HEADER_PATTERN.test(text) && /:00[+-]\d\d:\d\d,/.test(text);
  return { lines, tables: tables.flatMap(splitIntoSeries), isOwnExport };
}
