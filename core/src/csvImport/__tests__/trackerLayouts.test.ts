import { testLayout } from './support';

testLayout(
  'a band app with a device and a remark',
  [
    'Measure Time,Device Name,Weight(kg),BMI,Body Fat(%),Lean Body Mass(kg),Remark',
    '2026-05-14 06:58:02,CS20,91.20,31.5,38.2,56.4,',
    '2026-05-15 06:59:40,CS20,91.05,31.5,38.1,56.4,after run',
  ],
  ['2026-05-14T06:58 91.2 kg', '2026-05-15T06:59 91.05 kg'],
);
testLayout(
  'a numbered list with units in the cells',
  [
    'Number,Date and Time,Weight,BMI,Body Fat,Muscle Mass',
    '1,2026.05.14 06:58 AM,200.0lb,31.5,38.2%,118.0lb',
    '2,2026.05.13 09:10 PM,202.0lb,31.8,38.2%,118.4lb',
  ],
  ['2026-05-14T06:58 90.72 kg', '2026-05-13T21:10 91.63 kg'],
);
testLayout(
  'an injection log with a pen number and doses left',
  [
    'Date,Pen #,Medication,Dose,Doses left,Site',
    '14/05/2026,3,Mounjaro,7.5,3,Stomach',
    '21/05/2026,3,Mounjaro,7.5,2,Thigh',
  ],
  ['2026-05-14 Mounjaro 7.5 mg taken', '2026-05-21 Mounjaro 7.5 mg taken'],
);
testLayout(
  'a due date beside the date taken',
  [
    'Due,Taken on,Medicine,Strength',
    '14/05/2026,15/05/2026,Ozempic,0.5mg',
    '21/05/2026,21/05/2026,Ozempic,0.5mg',
  ],
  ['2026-05-15 Ozempic 0.5 mg taken', '2026-05-21 Ozempic 0.5 mg taken'],
);
testLayout(
  'a fasting app',
  ['Date,Start,End,Hours,Night Eating,Weight (kg)', '5/14/26,20:00,12:00,16,0,91.2'],
  ['2026-05-14 91.2 kg'],
);
testLayout(
  'a wellness export',
  [
    'date,weight,restingHR,hrv,sleepSecs,kcalConsumed,comments',
    '2026-05-14,91.2,62,41,27000,1600,',
  ],
  ['2026-05-14 91.2 kg'],
  { weightUnit: 'kg' },
);
testLayout(
  'a unit in the type cell',
  [
    '"Timestamp","Type","Value"',
    '"2026-05-14 06:58:00","Weight Kilograms","91.2"',
    '"2026-05-14 06:58:00","Percent Body Fat","38"',
    '"2026-05-14 00:00:00","Sleep Hours","7.5"',
  ],
  ['2026-05-14T06:58 91.2 kg'],
);
testLayout(
  'weight lost since the start',
  [
    'Date,Weight lost,Weight,Weight to lose',
    '14/05/2026,0,15st 4lb,4st',
    '21/05/2026,2lb,15st 2lb,3st 12lb',
  ],
  ['2026-05-14 97.07 kg', '2026-05-21 96.16 kg'],
);
testLayout(
  'a blank header above the dates',
  [',Weight (kg),Dose (mg),Drug', '14-May-2026,91.2,1,Wegovy'],
  ['2026-05-14 Wegovy 1 mg taken', '2026-05-14 91.2 kg'],
);
testLayout(
  'a dose that is a dash in weeks without one',
  [
    'Date,Injection,Weight',
    '14/05/2026,Wegovy 1 mg,91.2 kg',
    '21/05/2026,-,n/a',
    '28/05/2026,none,90 kg',
  ],
  ['2026-05-14 Wegovy 1 mg taken', '2026-05-14 91.2 kg', '2026-05-28 90 kg'],
);
testLayout(
  'a brand beside its ingredient',
  ['Date,Brand,Active ingredient,Dose,Frequency', '2026-05-14,Wegovy,semaglutide,1.7 mg,Weekly'],
  ['2026-05-14 Wegovy 1.7 mg taken'],
);
testLayout(
  'a long layout with a time column and notes',
  [
    'Date,Time,Type,Name,Value,Unit,Notes',
    '14/05/2026,07:00,Weight,,14st 5lb,,',
    '14/05/2026,20:00,Medication,Mounjaro,10,mg,left arm',
    '14/05/2026,21:00,Water,,500,ml,',
  ],
  ['2026-05-14T07:00 91.17 kg', '2026-05-14T20:00 Mounjaro 10 mg taken'],
);
testLayout(
  'an index column from a data frame',
  [',date,weight_lbs,weight_change', '0,2026-05-14,200.0,', '1,2026-05-15,198.0,-2.0'],
  ['2026-05-14 90.72 kg', '2026-05-15 89.81 kg'],
);
testLayout(
  'a local time beside a UTC time',
  ['Time (UTC),Local time,Mass (kg)', '2026-05-14 05:58,2026-05-14 06:58,91.2'],
  ['2026-05-14T06:58 91.2 kg'],
);
testLayout(
  'a yes or no column for side effects',
  [
    'Date,Medication,Dose (mg),Side effects?,Exercise done?',
    '14/05/2026,Mounjaro,5,No,No',
    '21/05/2026,Mounjaro,5,Yes,Yes',
  ],
  ['2026-05-14 Mounjaro 5 mg taken', '2026-05-21 Mounjaro 5 mg taken'],
);
testLayout(
  'a flag for a higher dose',
  [
    'Date,Medication,Dose (mg),Dose increased?,New pen',
    '14/05/2026,Mounjaro,5,N,N',
    '21/05/2026,Mounjaro,7.5,Y,Y',
  ],
  ['2026-05-14 Mounjaro 5 mg taken', '2026-05-21 Mounjaro 7.5 mg taken'],
);
testLayout(
  'a weight written as in the title',
  ['WEIGHT RECORD (KG),,', 'Date,Reading,Comment', '14/05/2026,91.2,', '21/05/2026,90,good week'],
  ['2026-05-14 91.2 kg', '2026-05-21 90 kg'],
);
testLayout(
  'a header with a line break',
  ['"Date\n(dd/mm/yy)","Weight\n(kg)"', '04/05/26,91.2', '05/05/26,9'],
  ['2026-05-04 91.2 kg', 'line 5 weight_out_of_range'],
);
testLayout(
  'a dose column that holds only the medicine',
  ['Date,Shot,Amount (mg)', '2026-05-14,Zepbound,5'],
  ['2026-05-14 Zepbound 5 mg taken'],
);
testLayout(
  'a weight and a percentage lost',
  ['W/C,Stones,Pounds,Total (lbs),Total (kg),% of start', '18/05/2026,15,4,214,97.1,100%'],
  ['2026-05-18 97.07 kg'],
);
