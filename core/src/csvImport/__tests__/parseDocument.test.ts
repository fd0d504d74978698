import fc from 'fast-check';
import { expect, test } from 'vitest';
import { doseEntrySchema, getFieldDefaults, weightReadingSchema } from '../../entities';
import { buildBatchRecords, COLUMN_ROLES, parseDocument, readRows } from '..';
import { NOW, readText } from './support';

const createWeightFile = (rowCount: number) =>
  `Date,Weight (kg)\n${'2026-03-01,90\n'.repeat(rowCount)}`;

test.each([
  ['export.zip', 'PK\x03\x04\0\0weight.csv', { code: 'archive' }],
  ['renamed.csv', 'PK\x03\x04\0\0[Content_Types].xml', { code: 'spreadsheet' }],
  ['old.xls', '\uFFFD\uFFFD\x11\0\0', { code: 'spreadsheet' }],
  ['utf16.csv', 'D\0a\0t\0e\0', { code: 'not_text' }],
  ['export.json', '[{"date":"2026-03-01","weight":90}]', { code: 'not_text' }],
  ['empty.csv', '', { code: 'no_rows' }],
  ['header.csv', 'Date,Weight\n', { code: 'no_rows' }],
  ['spaces.txt', 'Date Weight\n2026-03-01 90.2\n', { code: 'no_delimiter' }],
  ['decimal-commas.txt', '2026-01-05 91,2\n2026-01-12 90,4', { code: 'no_delimiter' }],
  ['one-column.csv', '"Date,Kg"\n"14/03/2026,91.2"', { code: 'no_delimiter' }],
  ['month.csv', 'Date,Kg,Note\nMar 14, 2026,91.2', { code: 'split_date', lineNumber: 2 }],
  ['weekday.csv', 'Date,Kg\n\nSat, 14 Mar 2026,91.2', { code: 'split_date', lineNumber: 3 }],
  ['no-header.csv', 'Mar 14, 2026 7:21 AM,91.2', { code: 'split_date', lineNumber: 1 }],
  [
    'quote.csv',
    'Date,Kg,Note\n2026-03-01,95,"oops\n2026-03-08,94,\n',
    { code: 'stray_quote', lineNumber: 2 },
  ],
  ['wide.csv', `Date${',Kg'.repeat(200)}\n2026-03-01,90`, { code: 'too_many_columns' }],
  ['lines.csv', '1\n'.repeat(2_600_000), { code: 'too_many_lines' }],
  ['long.csv', createWeightFile(5001), { code: 'too_many_rows', rowCount: 5001 }],
])('refuses %s', (fileName, text, expected) => {
  expect(parseDocument(fileName, text)).toEqual(expected);
});

test('reads exactly 5,000 rows', () => {
  expect(readText(createWeightFile(5000)).rows).toHaveLength(5000);
});

test('stops reading at 20,000 entries', () => {
  const line = `2026-03-01${',5'.repeat(30)}\n`;
  const { rows, hasTooManyEntries } = readText(
    `Date${',Mounjaro (mg)'.repeat(30)}\n${line.repeat(3400)}`,
  );
  expect([rows.length, hasTooManyEntries]).toEqual([20_000, true]);
});

test.each(['1', ' ', '"', '(', ',', '\n', '|', 'mg ', '"a\n'])(
  'terminates on a long run of %j',
  (token) => {
    const document = parseDocument(
      'history.csv',
      `Date,Jab\n2026-03-01,Wegovy 1mg\n2026-03-08,${token.repeat(50_000)}`,
    );
    expect('code' in document || readRows(document, {}, NOW).rows.length === 1).toBe(true);
  },
);

test('any text under any mapping gives a file problem or only storable rows', () => {
  const headers = fc.shuffledSubarray([
    'Date',
    'Time',
    'Weight',
    'st',
    'lb',
    'Dose',
    'Type',
    'Value',
    'Unit',
    'Name',
    'Taken',
    'Year',
    '',
  ]);
  const cell = fc.oneof(
    {
      weight: 5,
      arbitrary: fc.constantFrom(
        '2026-03-01',
        '1/2/26',
        '0001-01-01',
        '9999-12-31 23:59-14:00',
        '06-Jan',
        '25:70',
        '8am',
        '90',
        '2.5',
        '0',
        '-1',
        '1e9',
        '15st 4',
        'kg',
        'mg',
        'dose',
        'weight',
        'Wegovy 1mg | 2mg',
        'no',
        '"',
        '',
      ),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
  const mappings = fc.dictionary(fc.constantFrom(...COLUMN_ROLES), fc.nat(5), { maxKeys: 4 });
  const version = { id: '6f1c2f0e-5b1d-4c55-9a53-0d7f3f6f7a01', updatedAt: NOW };
  fc.assert(
    fc.property(
      headers,
      fc.array(fc.array(cell)),
      fc.constantFrom(',', ';', '\t'),
      mappings,
      (header, lines, delimiter, mapping) => {
        const document = parseDocument(
          'history.csv',
          [header, ...lines].map((cells) => cells.join(delimiter)).join('\n'),
        );
        if ('code' in document) return;
        const tables = document.tables.map((table) => ({
          ...table,
          mapping: { ...table.mapping, ...mapping },
        }));
        const { rows } = readRows(
          { ...document, tables },
          { dateOrder: 'dayFirst', weightUnit: 'kg', drugName: 'Wegovy', firstYear: '2026' },
          NOW,
        );
        const { doses, readings } = buildBatchRecords(rows, {
          batchId: version.id,
          fileName: 'history.csv',
          skippedRowCount: 0,
          treatment: { plans: [], doses: [], packs: [] },
          now: NOW,
        });
        for (const dose of doses) doseEntrySchema.parse({ ...dose, ...version });
        for (const reading of readings)
          weightReadingSchema.parse({
            ...getFieldDefaults('weightReading'),
            ...reading,
            ...version,
          });
      },
    ),
    { numRuns: 300 },
  );
});
