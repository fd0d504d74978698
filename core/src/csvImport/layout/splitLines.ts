import { sumBy } from 'es-toolkit/math/sumBy';
import Papa from 'papaparse';
import { parseWrittenDate } from '../cells/date';
import type { CsvLine } from '../types';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 8000;
/** Longer than any date, value or valid name. It bounds the cost of every cell pattern. */
const MAX_CELL_LENGTH = 250;
const PLACEHOLDER_PATTERN = /^([-–—_?./]+|#?n\/?a|null|nil|none|nan|undefined|tb[cd])$/i;

function normalizeCell(cell: string): string {
  // Most cells are empty or a plain number, date or time.
  if (cell === '' || /^\d[\d./:-]{0,30}$/.test(cell)) return cell;
  const text = cell
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, '')
    .replace(/[\uFF01-\uFF5E]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    // Spreadsheet escapes that keep a cell from being evaluated.
    .replace(/^'(?=[=+@\d-])|^="(.*)"$/, '$1');
  if (/^\d([.,]\d+)?e[+-]0\d$/i.test(text)) return String(Number(text.replace(',', '.')));
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

function splitPhysicalLine(text: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return errors.length > 0 ? text.split(delimiter) : (data[0] ?? []);
}

function splitByDelimiter(source: string, delimiter: string): CsvLine[] {
  // A quote opens a cell only directly after the delimiter. A doubled one before text is an escape.
  const text = source.replace(
    new RegExp(`(^|[${delimiter}]) {1,8}"(?=[^\n${delimiter}])(?!"[^"\n ${delimiter}])`, 'gm'),
    '$1"',
  );
  const lines: CsvLine[] = [];
  let lineNumber = 1;
  let startIndex = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      const physicalLines = text.slice(startIndex, meta.cursor).split('\n');
      // An unbalanced quote must not absorb the lines below it.
      const records =
        errors.length > 0
          ? physicalLines.map((line) => splitPhysicalLine(line, delimiter))
          : [data];
      records.forEach((record, index) => {
        const cells = record.map(normalizeCell);
        if (cells.some(Boolean)) lines.push({ lineNumber: lineNumber + index, cells });
      });
      lineNumber += physicalLines.length - 1;
      startIndex = meta.cursor;
    },
  });
  return lines;
}

/** The right delimiter isolates the most dates and numbers, whatever titles and notes contain. */
function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH);
  const isValue = (cell: string): boolean =>
    /^\d+([.,:]\d+)? ?[a-z]*$/i.test(cell) || parseWrittenDate(cell) !== null;
  const scores = DELIMITERS.map((delimiter) =>
    sumBy(sample.includes(delimiter) ? splitByDelimiter(sample, delimiter) : [], ({ cells }) =>
      cells.length > 1 ? 1 + cells.filter(isValue).length : 0,
    ),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Returns the non-blank lines of `fileText`. */
export function splitLines(fileText: string): CsvLine[] {
  const text = fileText.replace(/^\uFEFF+/, '').replace(/\r{1,2}\n|\r/g, '\n');
  const lines = splitByDelimiter(text, detectDelimiter(text));
  if (lines.some(({ cells }) => cells.length > 1)) return lines;
  // A spreadsheet that opened the file as one column saves each line as one quoted cell.
  const delimiter = detectDelimiter(lines.map(({ cells }) => cells.join()).join('\n'));
  return lines.map((line) => ({
    ...line,
    cells: splitPhysicalLine(line.cells.join(), delimiter).map(normalizeCell),
  }));
}
