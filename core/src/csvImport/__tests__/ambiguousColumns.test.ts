import { expect, test } from 'vitest';
import { findColumnAmbiguities, parseDocument, type CsvTable } from '..';

const DATES = ['14/03/2026', '21/03/2026', '28/03/2026'];

/** Adds a leading `Date` column to `header` and `lines`. */
function parseTables(header: string, lines: string[]) {
  const datedLines = lines.map((line, index) => `${DATES[index % DATES.length]},${line}`);
  const document = parseDocument('history.csv', [`Date,${header}`, ...datedLines].join('\n'));
  if ('code' in document) throw new Error(`parseDocument returned code=${document.code}`);
  return document.tables;
}

function listAmbiguities(tables: readonly CsvTable[]) {
  return tables
    .flatMap((table) => findColumnAmbiguities(table, tables))
    .map(
      ({ role, mappedColumn, otherColumn }) =>
        `${role}: ${mappedColumn.header} or ${otherColumn.header}`,
    );
}

test.each([
  ['Weight (kg),Reality', ['100,101.2', '99,100.6'], 'weight: Weight (kg) or Reality'],
  ['Weight (lb),Today', ['280,215', '280,213'], 'weight: Weight (lb) or Today'],
  ['Weight,Boots', ['220,223', '218,221'], 'weight: Weight or Boots'],
  ['Weight (kg),Boots', ['100,15st 13', '99,15st 12'], 'weight: Weight (kg) or Boots'],
  ['Weight (kg),Clinic', ['100,', '99,100.6', '98,'], 'weight: Weight (kg) or Clinic'],
  ['St,Lb,Clinic (kg)', ['15,10,102', '15,8,101'], 'weight: St or Clinic (kg)'],
  ['Type,Value,Unit,Redone', ['weight,100,kg,102', 'weight,99,kg,98'], 'value: Value or Redone'],
  ['Happened,Dose', ['14/03/2026,5mg', '23/03/2026,5mg'], 'date: Date or Happened'],
  ['Happened,Dose', ['15/03/2026 08:00,5mg', '22/03/2026 08:00,5mg'], 'date: Date or Happened'],
  ['Jab date,Dose', ['15/03/2026,5mg', '23/03/2026,5mg'], 'date: Date or Jab date'],
  ['Strength (mg),Drawn', ['10,5', '10,7.5'], 'dose: Strength (mg) or Drawn'],
  ['Strength (mg),Drawn', ['10,3.75mg', '10,3.75mg'], 'dose: Strength (mg) or Drawn'],
  ['Dose,Size', ['3,2.5', '4,2.5'], 'dose: Dose or Size'],
  ['Medicine,Drawn', ['Mounjaro 10mg,5', 'Mounjaro 10mg,7.5'], 'dose: Medicine or Drawn'],
])('reports an ambiguity for %s with %j', (header, lines, expected) => {
  expect(listAmbiguities(parseTables(header, lines))).toEqual([expected]);
});

test.each([
  ['a known header', 'Weight (kg),Goal,Muscle mass (kg),Pulse', ['80,75,68,72', '79,74,69,77']],
  [
    'a known date header',
    'Dose,Due,Updated',
    ['5mg,13/03/2026,15/03/2026', '5mg,20/03/2026,22/03/2026'],
  ],
  ['another weight unit', 'Weight (kg),US,UK', ['100,220.5,15st 10', '99,218.3,15st 8']],
  ['stones and pounds in two columns', 'Weight (kg),St,Lb', ['100,15,10', '99,15,8']],
  ['numbers on another scale', 'Weight (kg),Rowing,Laps', ['100,210,15', '99,230,16']],
  ['a constant weight or date', 'Weight (kg),Then,Since', ['100,110,1/1/2026', '99,110,1/1/2026']],
  ['another date format', 'Dose,US', ['5mg,3/14/26', '5mg,3/21/26']],
  ['another time zone', 'Dose,Instant', ['5mg,2026-03-13T23:30Z', '5mg,2026-03-21T08:00Z']],
  ['another dose unit', 'Dose (mg),Drawn,Clicks', ['0.25,250mcg,18', '0.5,500mcg,37']],
  ['ratings and counters', 'Dose (mg),Cravings,Jab', ['2.5,2,4', '2.5,1,1', '5,2,2']],
  ['a second imported series', 'Morning weight (kg),Evening weight (kg)', ['100,101', '99,100']],
  ['another medicine', 'Dose (mg),Sertraline (mg)', ['5,50', '7.5,50']],
])('reports nothing for %s', (_, header, lines) => {
  expect(listAmbiguities(parseTables(header, lines))).toEqual([]);
});

test('follows a mapping that the user has changed', () => {
  const tables = parseTables('Weight (kg),Reality', ['100,101.2', '99,100.6']).map((table) => ({
    ...table,
    mapping: { ...table.mapping, weight: 2 },
  }));
  expect(listAmbiguities(tables)).toEqual(['weight: Reality or Weight (kg)']);
});

test('samples the whole of a long file', () => {
  const lines = Array.from({ length: 5000 }, (_, index) => (index < 4500 ? '100,100' : '99,102'));
  expect(listAmbiguities(parseTables('Weight (kg),Reality', lines))).toEqual([
    'weight: Weight (kg) or Reality',
  ]);
});
