import { expect, it } from 'vitest';
import { findReviewReasons, parseDocument, readRows } from '../../csvImport';
import { DAY_MS } from '../../time';
import { formatDoseRows, formatWeightRows, HISTORY_CSV_HEADER, listImportableParts } from '..';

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
  const result = readRows(document, {}, NOW);
  expect([...result.errors, ...result.questions, ...findReviewReasons(result)]).toEqual([]);
  return result.rows;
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
    { type: 'weight', value: 88.45, ...time, timestamp },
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
  expect(importRows(formatWeightRows([reading]))).toMatchObject([{ value }]);
});

it.each([
  'Mounjaro',
  'Siân’s "blue" pen, left',
  'Pen, "blue" one',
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

it('splits an export of more than 5,000 rows into parts that each import', () => {
  const dose = {
    drugName: '=Pen, blue',
    doseMg: 5,
    status: 'taken',
    utcOffsetMinutes: 0,
    hasTime: true,
  };
  const doses = Array.from({ length: 5001 }, (_, index) => ({
    ...dose,
    takenAt: NOW - index * DAY_MS,
  }));
  expect(listImportableParts(HISTORY_CSV_HEADER + formatDoseRows(doses.slice(1)))).toEqual([]);

  const parts = listImportableParts(HISTORY_CSV_HEADER + formatDoseRows(doses)).map((part) =>
    importRows(part.replace(HISTORY_CSV_HEADER, '')),
  );
  expect(parts.map((rows) => rows.length)).toEqual([5000, 1]);
  expect(parts[1]).toMatchObject([{ drugName: '=Pen, blue', timestamp: doses[5000].takenAt }]);
});

it('sends no backdated, close or outlying record of an export to review', () => {
  const time = { utcOffsetMinutes: 0, hasTime: true };
  const dose = { ...time, drugName: 'Mounjaro', doseMg: 5, status: 'taken' };
  const reading = { ...time, kind: 'weight', correctedValue: null };
  const timestamps = [30, 20, 900, 19, 10].map((dayCount) => NOW - dayCount * DAY_MS);
  const rowText =
    formatDoseRows(timestamps.map((takenAt) => ({ ...dose, takenAt }))) +
    formatWeightRows(
      timestamps.map((measuredAt, index) => ({ ...reading, measuredAt, value: 90 + index * 20 })),
    );
  expect(importRows(rowText)).toHaveLength(10);
});

it.each([
  'Stung, "a bit"\nFine by Monday',
  '- missed the bus',
  '=SUM(A1)',
  '90 kg',
  'Wegovy 2.4 mg',
  '14 March 2027',
  'left arm',
  'skipped',
  'yes',
  'a | b',
])('reads back the site and the note %j', (note) => {
  const dose = { drugName: 'Mounjaro', doseMg: 5, status: 'taken', injectionSite: 'thighRight' };
  const time = { takenAt: NOW, utcOffsetMinutes: 0, hasTime: true };
  expect(importRows(formatDoseRows([{ ...dose, ...time, note }]))).toMatchObject([
    { ...dose, note, timestamp: NOW },
  ]);
});

it('recognises an export of 1.0.0, which has no site or note', () => {
  const text =
    'date,type,value,unit,medication,status\r\n2027-03-01T09:00:00+00:00,weight,90,kg,,\r\n';
  expect(parseDocument('cairnwell.csv', text).isOwnExport).toBe(true);
});
