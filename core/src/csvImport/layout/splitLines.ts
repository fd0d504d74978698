import Papa from 'papaparse';
import { MAX_IMPORT_COLUMN_COUNT, type CsvLine, type FileProblem } from '../types';

/** Leaves room for tables that are not imported, such as food and sleep. */
const MAX_LINE_COUNT = 20_000;
/** Longer than any date, value or valid name. It bounds the cost of every cell pattern. */
const MAX_CELL_LENGTH = 250;
const PLACEHOLDER_PATTERN = /^([-–—_?./]+|#?n\/?a|null|nil|none|nan|undefined|tb[cd])$/i;
/** Spreadsheet escapes that keep a cell from being evaluated. */
const ESCAPE_PATTERN = /^'(?=[=+@\d-])|^=?"(.*)"$/;
/** A line without a delimiter, such as a title, would mislead papaparse's guess. */
const TITLE_LINE_PATTERN = /^[^;\t,|"\n\u2028\u2029]*\n/gm;
const DELIMITER_SAMPLE_LENGTH = 100_000;

function normalizeCell(cell: string): string {
  const text = cell.trim().slice(0, MAX_CELL_LENGTH).replace(/\s+/g, ' ');
  return PLACEHOLDER_PATTERN.test(text) ? '' : text.replace(ESCAPE_PATTERN, '$1');
}

const countNewlines = (text: string): number => text.length - text.replaceAll('\n', '').length;

/** Returns the non-blank lines of `fileText`, and stops at the first problem. */
export function splitLines(fileText: string): CsvLine[] | FileProblem {
  const text = fileText.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const lines: CsvLine[] = [];
  let problem: FileProblem | undefined;
  let [endIndex, endLineNumber] = [0, 1];
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH).replace(TITLE_LINE_PATTERN, '');
  // The first wins a tie, as between the semicolon and the decimal comma of "04.05.2025;101,8".
  const config = { delimitersToGuess: [';', '\t', ',', '|'], skipEmptyLines: true };
  Papa.parse<string[]>(text, {
    ...config,
    delimiter: Papa.parse(sample, { ...config, preview: 1 }).meta.delimiter,
    step: ({ data, errors, meta }, parser) => {
      const sourceCells = data.slice(0, MAX_IMPORT_COLUMN_COUNT);
      endLineNumber += countNewlines(text.slice(endIndex, meta.cursor - 1));
      endIndex = meta.cursor - 1;
      const lineNumber = endLineNumber - countNewlines(sourceCells.join().trimEnd());
      const cells = sourceCells.map((cell) => cell && normalizeCell(cell));
      if (cells.some(Boolean)) lines.push({ lineNumber, sourceCells, cells });
      if (errors.some(({ type }) => type === 'Quotes'))
        problem = { code: 'stray_quote', lineNumber };
      if (data.slice(MAX_IMPORT_COLUMN_COUNT).some(Boolean)) problem = { code: 'too_many_columns' };
      if (lines.length > MAX_LINE_COUNT) problem = { code: 'too_many_lines' };
      if (problem) parser.abort();
    },
  });
  return problem ?? lines;
}
