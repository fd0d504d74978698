import { expect, test } from 'vitest';
import { formatDoseRows, formatWeightRows, HISTORY_CSV_HEADER } from '../../dataExport';
import {
  doseEntrySchema,
  getFieldDefaults,
  importBatchSchema,
  weightReadingSchema,
} from '../../entities';
import { buildBatchRecords, countBatchRecords, listStoredEntries } from '..';
import { createRowMatcher } from '../review/matching';
import { NOW, readText } from './support';

const BATCH_ID = '6f1c2f0e-5b1d-4c55-9a53-0d7f3f6f7a01';
const readLines = (...lines: string[]) =>
  readText(['date,type,value,unit,medication,status', ...lines].join('\n')).rows;

const matchRows = (rows, doses, readings) =>
  rows.map(createRowMatcher(listStoredEntries(doses, readings)));

function storeLines(...lines: string[]) {
  const version = { id: BATCH_ID, updatedAt: NOW };
  const { batch, doses, readings } = buildBatchRecords(readLines(...lines), {
    batchId: BATCH_ID,
    fileName: 'history.csv',
    skippedRowCount: 0,
    treatment: { plans: [], doses: [], packs: [] },
    now: NOW,
  });
  return {
    batch: importBatchSchema.parse({ ...batch, ...version }),
    doses: doses.map((fields) => doseEntrySchema.parse({ ...fields, ...version })),
    readings: readings.map((fields) =>
      weightReadingSchema.parse({ ...getFieldDefaults('weightReading'), ...fields, ...version }),
    ),
  };
}

test.each([
  ['2026-03-01 07:30,weight,90.1,kg', '2026-03-01 08:30,weight,90.2,kg', true],
  ['2026-03-01 07:30,weight,90.1,kg', '2026-03-01 08:31,weight,90.1,kg', false],
  ['2026-03-01 07:30,weight,90.1,kg', '2026-03-01 07:30,weight,90.21,kg', false],
  ['2026-03-01 23:40,weight,90,kg', '2026-03-02 00:10,weight,89.9,kg', true],
  ['2026-03-01 07:30,weight,90.7,kg', '2026-03-01,weight,200,lb', true],
  ['2026-03-01,weight,90,kg', '2026-03-01 22:00,weight,90,kg', true],
  ['2026-06-10 00:30,weight,90,kg', '2026-06-09,weight,90,kg', false],
  ['2026-03-01 07:00,dose,5,mg,Mounjaro', '2026-03-01 23:00,dose,2.5,mg,MOUNJARO®', true],
  ['2026-03-01,dose,5,mg,Mounjaro', '2026-03-01,dose,5,mg,tirzepatide', true],
  ['2026-03-01,dose,5,mg,Ramipril', '2026-03-01,dose,5,mg,ramipril', true],
  ['2026-03-01,dose,1,mg,Wegovy', '2026-03-01,dose,1,mg,Ozempic', false],
  ['2026-03-01 23:50,dose,1,mg,Wegovy', '2026-03-02 00:10,dose,1,mg,Wegovy', false],
  ['2026-03-01,dose,1,mg,Wegovy,skipped', '2026-03-01,dose,1,mg,Wegovy,taken', false],
])('%s against %s matches: %s', (firstLine, secondLine, isMatch) => {
  const { doses, readings } = storeLines(firstLine);
  expect(matchRows(readLines(secondLine), doses, readings)).toEqual([isMatch ? 'existing' : null]);
  expect(matchRows(readLines(firstLine, secondLine), [], [])).toEqual([
    null,
    isMatch ? 'repeat' : null,
  ]);
});

test('a corrected reading matches by either value, and another kind by neither', () => {
  const { readings } = storeLines('2026-03-01,weight,90,kg');
  const rows = readLines('2026-03-01,weight,90,kg', '2026-03-01,weight,80,kg');
  expect(
    matchRows(
      rows,
      [],
      readings.map((reading) => ({ ...reading, correctedValue: 80 })),
    ),
  ).toEqual(['existing', 'existing']);
  expect(
    matchRows(
      rows,
      [],
      readings.map((reading) => ({ ...reading, kind: 'leanMass' })),
    ),
  ).toEqual([null, null]);
});

test('a stated offset is stored, and UTC takes the offset of the device', () => {
  const { doses } = storeLines(
    '2026-06-01T22:00:00+04:00,dose,5,mg,Mounjaro',
    '2026-06-08T22:00:00Z,dose,5,mg,Mounjaro',
  );
  expect(doses).toMatchObject([
    {
      takenAt: Date.parse('2026-06-01T18:00Z'),
      utcOffsetMinutes: 240,
      planId: null,
      source: 'import',
    },
    { takenAt: Date.parse('2026-06-08T22:00Z'), utcOffsetMinutes: 60 },
  ]);
});

test('counts the records of a batch and those edited since', () => {
  const { batch, readings } = storeLines('2026-03-01,weight,90,kg');
  const records = readings.flatMap((reading) => [
    reading,
    { ...reading, updatedAt: NOW + 1 },
    { ...reading, importBatchId: null },
  ]);
  expect(countBatchRecords(batch, records)).toEqual({ recordCount: 2, editedCount: 1 });
});

test('an exported history imports unchanged', () => {
  const lines = [
    '2026-06-01T22:00:00+04:00,dose,2.5,mg,Mounjaro,taken',
    `2026-06-08,dose,0.125,mg,"'=Trial, weekly",skipped`,
    `2026-06-09,dose,1,mg,"'-pen",taken`,
    '2026-01-05T07:30:00+00:00,weight,97.068901,kg,,',
    '2026-06-10T23:30:00-03:30,weight,91.171,kg,,',
  ];
  const { doses, readings } = storeLines(...lines);
  expect(HISTORY_CSV_HEADER).toBe('date,type,value,unit,medication,status,site,note\r\n');
  expect(formatDoseRows(doses) + formatWeightRows(readings)).toBe(`${lines.join(',,\r\n')},,\r\n`);
});
