import { testLayout } from './support';

testLayout(
  'a scale with a standard weight and an age',
  [
    'Serial number,Measurement time,Weight(kg),BMI,Body fat rate(%),Skeletal muscle weight(kg),Standard weight(kg),Weight without fat(kg),Body age',
    '1,2026/03/14 07:21,91.2,31.5,38,30,63,56,55',
  ],
  ['2026-03-14T07:21 91.2 kg'],
);
testLayout(
  'a weight value with a weight unit',
  [
    'Log Date,Weight Value,Weight Units,Body Fat Value,Body Fat Units',
    '14 March 2026,14.5,stone,38,%',
  ],
  ['2026-03-14 92.08 kg'],
  { weightUnit: 'st' },
);
testLayout(
  'a daily diet log below a preamble',
  [
    'Epoch,2026-03-20T10:00:00Z',
    'Preferences,1.0,kilogram,kilogram,calorie,0,.',
    'Date,Weight,Rung,Flag,Comment',
    'StartTrend,91.5,0,1773482400,1773482400,1.0',
    '2026-03-14,91.2,,0,',
    '2026-03-15,,,0,',
  ],
  ['2026-03-14 91.2 kg'],
  { weightUnit: 'kg' },
);
testLayout(
  'a medicine, an amount and a unit without a type',
  [
    'Timestamp,Substance,Amount,Unit',
    '2026-03-14 20:00,Semaglutide,0.5,mg',
    '2026-03-21 20:00,Semaglutide,20,units',
  ],
  ['2026-03-14T20:00 Semaglutide 0.5 mg taken', 'line 3 unknown_unit'],
);
testLayout(
  'a long layout in another order and case',
  [
    'MEDICINE;UNITS;AMOUNT;KIND;WHEN',
    'Wegovy;MG;0,5;INJECTION;14.03.2026 20:00',
    ';ST;14,5;WEIGH-IN;15.03.2026',
  ],
  ['2026-03-14T20:00 Wegovy 0.5 mg taken', '2026-03-15 92.08 kg'],
  { weightUnit: 'st' },
);
testLayout(
  'a long layout of doses only',
  ['date,type,value,unit,medication', '2026-03-14,dose,5,mg,', '2026-03-21,dose,250,mg,'],
  ['2026-03-14 Mounjaro 5 mg taken', 'line 3 invalid_value'],
  { drugName: 'Mounjaro' },
);
testLayout(
  'details that hold either value',
  [
    'Date,Category,Details',
    '2026-03-14,Shot,Zepbound 5 mg',
    '2026-03-15,Weight,200 lbs',
    '2026-03-15,Side effect,Nausea (2)',
  ],
  ['2026-03-14 Zepbound 5 mg taken', '2026-03-15 90.72 kg'],
);
testLayout(
  'an action column',
  [
    'Date/Time,Drug name,Strength (mg),Action',
    '14/03/2026 07:00,Rybelsus,4,Take',
    '15/03/2026 07:00,Rybelsus,4,Skip',
  ],
  ['2026-03-14T07:00 Rybelsus 4 mg taken', '2026-03-15T07:00 Rybelsus 4 mg skipped'],
);
testLayout(
  'a shot number and days since the last',
  [
    'Shot #,Shot Date,Days Since Last Shot,Med,Dosage (mg),Weight at Shot (lbs),Total Loss (lbs)',
    '7,3/14/26,7,Zepbound,7.5,200,21',
  ],
  ['2026-03-14 Zepbound 7.5 mg taken', '2026-03-14 90.72 kg'],
);
testLayout(
  'a form of medicine in a type column',
  [
    'Date,Name,Type,Dose',
    '14/03/2026,Wegovy,Injection,1mg',
    '21/03/2026,Rybelsus,Oral,4mg',
    '28/03/2026,Wegovy,Subcutaneous,1mg',
  ],
  [
    '2026-03-14 Wegovy 1 mg taken',
    '2026-03-21 Rybelsus 4 mg taken',
    '2026-03-28 Wegovy 1 mg taken',
  ],
);
testLayout(
  'kilograms before stones and pounds',
  [
    'Date,Kilos,Stones,Pounds',
    '14/03/2026,95.3,15,0',
    '21/03/2026,,14,13',
    '28/03/2026,94.4,14,12',
  ],
  ['2026-03-14 95.3 kg', '2026-03-21 94.8 kg', '2026-03-28 94.4 kg'],
);
testLayout(
  'a switch from pounds to kilograms',
  ['Date,Weight (lb),Weight (kg)', '14/03/2026,200,', '21/03/2026,,90'],
  ['2026-03-14 90.72 kg', '2026-03-21 90 kg'],
);
testLayout(
  'a quoted file with spaces after its commas',
  ['"Date", "Weight (kg)", "Note"', '"Mar 14, 2026", "91.2", ""'],
  ['2026-03-14 91.2 kg'],
);
testLayout(
  'a stone and pounds header with a number in the title',
  ['Operation 3 stone', 'Date weighed,Stones & lbs,Off', 'Sat 14 Mar 26,15 st 4 lbs,2'],
  ['2026-03-14 97.07 kg'],
);
testLayout(
  'planned doses below the taken ones',
  ['Date,Mounjaro dose,Site', '01/03/2027,5 mg,L thigh', '15/03/2027,7.5 mg,'],
  ['2027-03-01 Mounjaro 5 mg taken', 'line 3 future_date'],
);
testLayout(
  'a weekly average beside daily weights',
  ['Date,Weight kg,7-day average,7 day change,2026 goal', '14/03/2026,91.2,91.6,-0.4,80'],
  ['2026-03-14 91.2 kg'],
);
testLayout(
  'a weigh-in time beside a stones column',
  ['Weigh-in date,Weigh-in time,St,Lb', '14/03/2026,7:05,15,4'],
  ['2026-03-14T07:05 97.07 kg'],
);
testLayout(
  'a dose time typed with a point',
  ['Date,Dose time,Dose,Drug', '14/03/2026,20.30,5,Mounjaro'],
  ['2026-03-14T20:30 Mounjaro 5 mg taken'],
);
testLayout(
  'a first line with a mistyped date and no header',
  ['1403/2026,91.2kg', '21/03/2026,90kg'],
  ['2026-03-21 90 kg', 'line 1 invalid_date'],
);
