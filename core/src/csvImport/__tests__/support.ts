import { expect, test } from 'vitest';
import { roundTo } from '../../numbers';
import { toLocalDate, toLocalTime, toTimestamp } from '../../time';
import { parseDocument, readRows, type ImportOptions, type ImportRow } from '..';

export const NOW = toTimestamp('2027-03-08', '11:00');

export function readText(text: string, options: ImportOptions = {}) {
  const document = parseDocument('history.csv', text);
  if ('code' in document) throw new Error(`parseDocument returned code=${document.code}`);
  return readRows(document, options, NOW);
}

/** Returns "2026-03-01T07:30 96.62 kg" or "2026-03-01 Mounjaro 2.5 mg taken". */
function formatRow(row: ImportRow) {
  const { timestamp, utcOffsetMinutes } = row;
  const time = row.hasTime ? `T${toLocalTime(timestamp, utcOffsetMinutes)}` : '';
  const value =
    row.type === 'weight'
      ? `${roundTo(row.weightKg, 2)} kg`
      : `${row.drugName} ${row.doseMg} mg ${row.status}`;
  return `${toLocalDate(timestamp, utcOffsetMinutes)}${time} ${value}`;
}

/** Asserts the rows, then the errors, and that exactly `options` are asked for. */
export function testLayout(
  title: string,
  lines: string[],
  expected: string[],
  options: ImportOptions = {},
) {
  test(title, () => {
    const { rows, errors } = readText(lines.join('\n'), options);
    expect([
      ...rows.map(formatRow),
      ...errors.map(({ lineNumber, code }) => `line ${lineNumber} ${code}`),
    ]).toEqual(expected);
    expect(new Set(readText(lines.join('\n')).questions.keys())).toEqual(
      new Set(Object.keys(options)),
    );
  });
}
