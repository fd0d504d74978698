import { expect, test } from 'vitest';
import { roundTo } from '../../numbers';
import { toLocalDate, toLocalTime, toTimestamp } from '../../time';
import { findReviewReasons, parseDocument, readRows, type ImportOptions, type ImportRow } from '..';

export const NOW = toTimestamp('2027-03-08', '11:00');

export function readText(text: string, options: ImportOptions = {}) {
  const document = parseDocument('history.csv', text);
  if ('code' in document) throw new Error(`parseDocument returned code=${document.code}`);
  return readRows(document, options, NOW);
}

function formatValue(row: ImportRow) {
  if (row.type === 'dose') return `${row.drugName} ${row.doseMg} mg ${row.status}`;
  if (row.type === 'symptom') return `${row.name} (${row.symptom}, ${row.severity}, ${row.note})`;
  return `${roundTo(row.value, 2)} ${{ weight: 'kg', bodyFat: '%', waist: 'cm' }[row.type]}`;
}

/**
 * Returns the rows of `types`, such as "2026-03-01T07:30 96.62 kg" or, for one that needs review,
 * "2026-03-01 Mounjaro 25 mg taken ?strength", and then their distinct errors.
 */
export function describeText(
  text: string,
  options: ImportOptions = {},
  types = ['dose', 'weight'],
) {
  const result = readText(text, options);
  const { rows, errors } = result;
  const reasons = findReviewReasons(result);
  const formatRow = (row: ImportRow) => {
    const { timestamp, utcOffsetMinutes } = row;
    const time = row.hasTime ? `T${toLocalTime(timestamp, utcOffsetMinutes)}` : '';
    const reason = reasons.has(row) ? ` ?${reasons.get(row)}` : '';
    return `${toLocalDate(timestamp, utcOffsetMinutes)}${time} ${formatValue(row)}${reason}`;
  };
  const isListed = ({ type }) => types.includes(type);
  return [
    ...rows.filter(isListed).map(formatRow),
    ...new Set(errors.filter(isListed).map(({ lineNumber, code }) => `line ${lineNumber} ${code}`)),
  ];
}

/** Asserts the doses and weights, then their errors, and that exactly `options` are asked for. */
export function testLayout(
  title: string,
  lines: string[],
  expected: string[],
  options: ImportOptions = {},
) {
  test(title, () => {
    expect(describeText(lines.join('\n'), options)).toEqual(expected);
    expect(new Set(readText(lines.join('\n')).questions.keys())).toEqual(
      new Set(Object.keys(options)),
    );
  });
}
