import { sumBy } from 'es-toolkit/math/sumBy';
import { countColumns } from './layout/columns';
import { findTables, orientLines } from './layout/findTables';
import { splitIntoSeries } from './layout/splitIntoSeries';
import { splitLines } from './layout/splitLines';
import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type CsvDocument,
  type FileProblem,
} from './types';

/** Leaves room for tables that are not imported, such as food and sleep. */
const MAX_LINE_COUNT = 4 * MAX_IMPORT_ROW_COUNT;
const MAX_COLUMN_COUNT = 1000;
const ZIP_SIGNATURE = 'PK\x03\x04';

function findFormatProblem(fileName: string, text: string): FileProblem | null {
  const isZip = text.startsWith(ZIP_SIGNATURE);
  if (
    !isZip &&
    !text.includes('\0') &&
    !/^\s*(%PDF|<[?!a-z]|\[?\s?\{|\[\s+\{)/i.test(text.slice(0, 100))
  ) {
    return text.length > MAX_IMPORT_BYTE_COUNT ? { code: 'too_large' } : null;
  }
  if (isZip && /\[Content_Types\]\.xml|xl\/work|opendocument/.test(text))
    return { code: 'spreadsheet' };
  return findFileNameProblem(fileName) ?? { code: isZip ? 'archive' : 'not_text' };
}

/** Explains a file whose content is not text or was too large to read. */
export function findFileNameProblem(fileName: string): FileProblem | null {
  if (/\.(xls[xmb]?|numbers|ods)$/i.test(fileName)) return { code: 'spreadsheet' };
  return /\.(zip|gz|tgz|7z|rar)$/i.test(fileName) ? { code: 'archive' } : null;
}

/** Splits `text` into tables, each with a proposed column mapping. */
export function parseDocument(fileName: string, text: string): CsvDocument | FileProblem {
  const formatProblem = findFormatProblem(fileName, text);
  if (formatProblem) return formatProblem;
  const lines = splitLines(text);
  if (lines.length > MAX_LINE_COUNT) return { code: 'too_many_rows', rowCount: lines.length - 1 };
  if (countColumns({ headers: [], lines }) > MAX_COLUMN_COUNT) return { code: 'not_text' };

  const orientedLines = orientLines(lines);
  const tables = findTables(orientedLines);
  const rowCount = sumBy(
    tables,
    (table) => table.lines.filter(({ cells }) => cells.some((cell) => /\d/.test(cell))).length,
  );
  if (rowCount === 0) return { code: 'no_rows' };
  if (rowCount > MAX_IMPORT_ROW_COUNT) return { code: 'too_many_rows', rowCount };
  return {
    lines: orientedLines,
    tables: tables.flatMap(splitIntoSeries),
  };
}
