import { expect, test } from 'vitest';
import { buildBatchRecords } from '..';
import { describeText, NOW, readText } from './support';

test.each([
  ['Weight (kg),Body Fat(%),Fat-free Body Weight(kg),Visceral Fat', '90,38.2,55,13', ['38.2 %']],
  ['Weight (kg),Body Fat Mass(kg),Body Fat Percentage(%)', '90,30,35', ['35 %']],
  ['Weight (kg),Fat mass (kg)', '91.42,32.91', ['36 %']],
  ['Weight (kg),BMI,Fat', '90,31,0', []],
  ['Weight (kg),Calories,Fat', '90,1500,60', []],
  ['Waist (cm),Waist to hip ratio', '101,0.9', ['101 cm']],
  ['Weight (kg),Nausea,Headache', '90,not at all,0/10', []],
  ['Waist (in)', '40', ['101.6 cm']],
  ['Waist', '40', ['101.6 cm']],
  ['Type,Value,Unit', 'waist,101,cm', ['101 cm']],
  [
    'Nausea,Diarrhea,Fatigue,Metallic Taste',
    '3,Mild,0,yes',
    [
      'Nausea (nausea, null, Nausea: 3)',
      'Diarrhea (diarrhoea, mild, null)',
      'Metallic Taste (other, null, null)',
    ],
  ],
])('reads %s', (headers, cells, expected) => {
  const text = `Date,${headers}\n2026-03-01,${cells}`;
  expect(describeText(text, { waistUnit: 'in' }, ['bodyFat', 'waist', 'symptom'])).toEqual(
    expected.map((value) => `2026-03-01 ${value}`),
  );
});

test.each([
  ['Stomach - Lower Left,stung', 'stomachLeft', 'stung'],
  ['R leg,', 'thighRight', null],
  ['Upper arm (left),"sore\nfine by Monday"', 'armLeft', 'sore\nfine by Monday'],
  ['Stomach - Upper Mid,stung', null, 'stung\nStomach - Upper Mid'],
])('keeps the site and note of %j', (cells, injectionSite, note) => {
  const { rows } = readText(`Date,Jab,Site,Jab Notes\n2026-03-01,Wegovy 1mg,${cells}`);
  expect(rows).toMatchObject([{ injectionSite, note }]);
});

test('a batch links its doses in date order, and fills a pack no further than its count', () => {
  const { rows } = readText(
    'Date,Jab,Status\n2026-03-22,Wegovy 1mg,taken\n2026-03-15,Wegovy 1mg,missed\n2026-03-08,Wegovy 1mg,taken',
  );
  const pack = {
    id: 'pack',
    drugName: 'Wegovy',
    doseMg: 1,
    doseCount: 1,
    openedDate: '2026-03-01',
  };
  const treatment = { plans: [], doses: [], packs: [pack] };
  expect(buildBatchRecords(rows, { fileName: 'log.csv', now: NOW, treatment }).doses).toMatchObject(
    [
      { packId: 'pack', plannedDate: null },
      { packId: null, plannedDate: '2026-03-15' },
      { packId: null, plannedDate: null },
    ],
  );
});

test.each([
  ['Injection-site reaction', 'injectionSiteReaction'],
  ['Feeling cold', 'feelingCold'],
  ['Poor sleep', 'poorSleep'],
  ['Hair loss', 'hairLoss'],
  ['Dizziness', 'dizziness'],
  ['Headaches', 'headache'],
  ['Tiredness', 'fatigue'],
  ['Sulphur burps', 'burping'],
  ['Tummy ache', 'stomachPain'],
  ['Nausea or vomiting', 'other'],
])('reads the header %s as the symptom %s', (header, symptom) => {
  expect(readText(`Date,Jab,${header}\n2026-03-01,Wegovy 1mg,mild`).rows).toMatchObject([
    { type: 'dose', note: null },
    { symptom, severity: 'mild' },
  ]);
});
