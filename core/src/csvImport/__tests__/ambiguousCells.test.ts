import { testLayout } from './support';

testLayout(
  'a bare number above every strength of the medicine needs review',
  [
    'Date,Medicine,Dose',
    '14/03/2026,Mounjaro,30',
    '21/03/2026,Mounjaro,15',
    '28/03/2026,Rybelsus,14',
  ],
  [
    '2026-03-14 Mounjaro 30 mg taken ?strength',
    '2026-03-21 Mounjaro 15 mg taken',
    '2026-03-28 Rybelsus 14 mg taken',
  ],
);

testLayout(
  '14.1 needs review, since a spreadsheet shortens 14.10',
  ['Date,Weight (st.lb)', '14/03/2026,14.12', '21/03/2026,14.1', '28/03/2026,14.8'],
  ['2026-03-14 94.35 kg', '2026-03-21 89.36 kg ?stones', '2026-03-28 92.53 kg'],
);

testLayout(
  'asks about 14.5 among stones and pounds',
  ['Date,Weight', '14/03/2026,14st 7', '21/03/2026,14.5'],
  ['2026-03-14 92.08 kg', '2026-03-21 91.17 kg'],
  { weightUnit: 'stLb' },
);

testLayout(
  'a bare number that is out of scale with the others needs review',
  ['Date,Weight', '14/03/2026,99kg', '21/03/2026,98', '28/03/2026,214'],
  ['2026-03-14 99 kg', '2026-03-21 98 kg', '2026-03-28 214 kg ?jump'],
);

testLayout(
  'reads a typed fraction and a trailing emoji, and sends a guess to review',
  ['Date,Weight', '14/03/2026,15st 11 1/2lb', '21/03/2026,99.9 kg 🎉', '28/03/2026,99 kg (guess)'],
  ['2026-03-14 100.47 kg', '2026-03-21 99.9 kg', '2026-03-28 99 kg ?note'],
);

testLayout(
  'reads a two-digit year first when the header says so',
  ['Date (yy-mm-dd),Kg', '26-03-14,108'],
  ['2026-03-14 108 kg'],
);

testLayout(
  'dates whose year changes on every line need review',
  ['Date,Kg', '26/03/07,109', '26/03/14,108', '26/03/21,107'],
  ['2007-03-26 109 kg ?date', '2014-03-26 108 kg ?date', '2021-03-26 107 kg ?date'],
);

testLayout(
  'reads 14.1 as one pound in a column that keeps the zero of 14.10',
  ['Date,Weight (st.lb)', '14/03/2026,14.10', '21/04/2026,14.1'],
  ['2026-03-14 93.44 kg', '2026-04-21 89.36 kg'],
);

for (const [cell, weightKg] of [
  ['15.9', 99.34],
  ['14.10', 93.44],
  ['15.5', 97.52],
]) {
  testLayout(
    `asks how ${cell} stones reads`,
    ['Date,Weight (st)', `14/03/2026,${cell}`],
    [`2026-03-14 ${weightKg} kg`],
    { weightUnit: 'stLb' },
  );
}

for (const [cells, dates] of [
  [
    ['21-Dec', '04-Jan'],
    ['2026-12-21', '2027-01-04'],
  ],
  [
    ['04-Jan', '21-Dec'],
    ['2026-01-04', '2025-12-21'],
  ],
  [
    ['21/12', '04/01'],
    ['2026-12-21', '2027-01-04'],
  ],
]) {
  testLayout(
    `changes year between ${cells.join(' and ')}`,
    ['Date,Kg', ...cells.map((cell) => `${cell},90`)],
    dates.map((date) => `${date} 90 kg`),
    { firstYear: '2026' },
  );
}

testLayout(
  'the user maps an x and a blank, and can override a proposal',
  [
    'Date,Jab,Taken?',
    '2026-03-01,Wegovy 1mg,yes',
    '2026-03-08,Wegovy 1mg,X',
    '2026-03-15,Wegovy 1mg,',
    '2026-03-22,Wegovy 1mg,no',
  ],
  [
    '2026-03-01 Wegovy 1 mg taken',
    '2026-03-08 Wegovy 1 mg taken',
    '2026-03-15 Wegovy 1 mg skipped',
  ],
  { statuses: new Map(Object.entries({ x: 'taken', '': 'skipped', no: 'noDose' })) },
);

testLayout(
  'an interpolated weight is no reading',
  ['Date,Weight (kg),Weight Is Interpolated', '2026-05-01,90.2,No', '2026-05-02,90,Yes'],
  ['2026-05-01 90.2 kg'],
);

testLayout(
  'a count of one takes its strength from the name',
  ['Date,Medication,Dosage,Unit', '2026-03-14,Mounjaro 5mg,1,count'],
  ['2026-03-14 Mounjaro 5 mg taken'],
);

testLayout(
  'finds weights among zero placeholders without a header',
  ['20260105,91.2', '20260106,0', '20260107,0', '20260108,0'],
  ['2026-01-05 91.2 kg'],
  { weightUnit: 'kg' },
);
