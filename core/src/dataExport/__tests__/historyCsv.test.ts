import { expect, it } from 'vitest';
import { parseDocument, readRows } from '../../csvImport';
import { formatDoseRows, formatWeightRows, HISTORY_CSV_HEADER } from '../historyCsv';

const NOW = Date.parse('2028-01-01');

const TIMES = [
  ['winter', '2027-03-01T09:00Z', 0, true],
  ['summer, after midnight', '2027-06-09T23:30Z', 60, true],
  ['the first 01:30 of the clock change', '2027-10-31T00:30Z', 60, true],
  ['the second 01:30 of the clock change', '2027-10-31T01:30Z', 0, true],
  ['a date without a time', '2027-06-10T11:00Z', 60, false],
  ['another zone', '2027-06-10T01:30Z', -210, true],
] as const;

function importRows(rowText: string) {
  const document = parseDocument('cairnwell.csv', `\uFEFF${HISTORY_CSV_HEADER}${rowText}`);
  const { rows, errors, questions } = readRows(document, {}, NOW);
  expect([...errors, ...questions]).toEqual([]);
  return rows;
}

it.each(TIMES)('reads back a dose and a weight: %s', (_, instant, utcOffsetMinutes, hasTime) => {
  const timestamp = Date.parse(instant);
  const time = { utcOffsetMinutes, hasTime };
  const dose = { drugName: 'Wegovy', doseMg: 0.25, status: 'skipped' };
  const reading = { kind: 'weight', value: 90, correctedValue: 88.45 };
  expect(
    importRows(
      formatDoseRows([{ ...dose, ...time, takenAt: timestamp }]) +
        formatWeightRows([{ ...reading, ...time, measuredAt: timestamp }]),
    ),
  ).toMatchObject([
    { type: 'dose', ...dose, ...time, timestamp },
    { type: 'weight', weightKg: 88.45, ...time, timestamp },
  ]);
});

it.each([25, 88.904, 88.9042, 350])('reads back %d kg', (value) => {
  const reading = {
    kind: 'weight',
    value,
    correctedValue: null,
    measuredAt: NOW,
    utcOffsetMinutes: 0,
    hasTime: true,
  };
  expect(importRows(formatWeightRows([reading]))).toMatchObject([{ weightKg: value }]);
});

it.each([
  'Mounjaro',
  'Siân’s "blue" pen, left',
  'Vitamin B12',
  'Wegovy 7.2',
  'Mounjaro (tirzepatide)',
  '=SUM(A1)',
  '@home',
  '+plus',
  '-minus',
])('reads back the name %s', (drugName) => {
  const dose = { drugName, doseMg: 1.125, status: 'taken', utcOffsetMinutes: 0, hasTime: true };
  const rowText = formatDoseRows([{ ...dose, takenAt: NOW }]);
  expect(rowText).not.toMatch(/,"?[=+@-]/);
  expect(importRows(rowText)).toMatchObject([dose]);
});
