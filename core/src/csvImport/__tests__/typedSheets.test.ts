import { testLayout } from './support';

testLayout(
  'a title that names the medicine',
  [
    'My Mounjaro journey,,,,,,',
    'Start weight,16st 2lb,,,,,',
    '',
    'Jab no,Date,Dose,St,Lbs,Total lbs,Weekly loss',
    '1,Mon 19/01/26,2.5,16,2,226,',
    '2,Mon 26/01/26,2.5,15,12,222,4',
  ],
  [
    '2026-01-19 Mounjaro 2.5 mg taken',
    '2026-01-19 102.51 kg',
    '2026-01-26 Mounjaro 2.5 mg taken',
    '2026-01-26 100.7 kg',
  ],
);
testLayout(
  'a header on two lines',
  ['Date,Weight,,Loss,', ',st,lb,st,lb', '19/01/2026,16,2,,', '26/01/2026,15,12,0,4'],
  ['2026-01-19 102.51 kg', '2026-01-26 100.7 kg'],
);
testLayout(
  'no header',
  ['19/01/2026,95.2', '26/01/2026,94.6'],
  ['2026-01-19 95.2 kg', '2026-01-26 94.6 kg'],
  { weightUnit: 'kg' },
);
testLayout(
  'the long layout without a header',
  ['2026-01-19,weight,200,lb,', '2026-01-19,dose,2.5,mg,Mounjaro'],
  ['2026-01-19 90.72 kg', '2026-01-19 Mounjaro 2.5 mg taken'],
);
testLayout(
  'two tables side by side',
  [
    'Jab date,Wegovy (mg),,Weigh-in date,Weight kg',
    '19/01/2026,0.25,,17/01/2026,95',
    ',,,24/01/2026,94',
  ],
  ['2026-01-19 Wegovy 0.25 mg taken', '2026-01-17 95 kg', '2026-01-24 94 kg'],
);
testLayout(
  'stones and pounds joined by a point',
  ['Week commencing,Weight (st.lb)', '19 Jan 26,15.2', '26 Jan 26,14.13'],
  ['2026-01-19 96.16 kg', '2026-01-26 94.8 kg'],
);
testLayout(
  'stones whose decimals look like pounds',
  ['Date,Weight (stone)', '19/01/2026,15.2', '26/01/2026,14.13'],
  ['2026-01-19 96.16 kg', '2026-01-26 94.8 kg'],
  { weightUnit: 'stLb' },
);
testLayout(
  'dates along a line',
  ['Date,12/01/2026,19/01/2026,26/01/2026', 'Weight (kg),96,95,94'],
  ['2026-01-12 96 kg', '2026-01-19 95 kg', '2026-01-26 94 kg'],
);
testLayout(
  'spreadsheet serial dates',
  ['Date,Kg', '46041,95', '46048.3125,94'],
  ['2026-01-19 95 kg', '2026-01-26T07:30 94 kg'],
);
testLayout(
  'times as people type them',
  [
    'Day,Date,Time,Wt (kgs)',
    'Mon,19/01/2026,8:30,95',
    'Tue,20/01/2026,8:30:00 AM,95',
    'Wed,21/01/2026,7.15pm,95',
    'Thu,22/01/2026,8am,95',
    'Fri,23/01/2026,morning,95',
    'Sat,24/01/2026,25:70,95',
    'Sun,31/02/2026,8:30,95',
  ],
  [
    '2026-01-19T08:30 95 kg',
    '2026-01-20T08:30 95 kg',
    '2026-01-21T19:15 95 kg',
    '2026-01-22T08:00 95 kg',
    '2026-01-23 95 kg',
    'line 7 invalid_date',
    'line 8 invalid_date',
  ],
);
testLayout(
  'ticks, ditto marks and a pen strength',
  [
    'Date,Medicine,Pen,Dose,Done?,Cost',
    '19/01/2026,Mounjaro,10mg,5,✓,£189',
    '26/01/2026,"""",10mg,5,✗,',
    '02/02/2026,ditto,10mg,5,maybe,',
  ],
  [
    '2026-01-19 Mounjaro 5 mg taken',
    '2026-01-26 Mounjaro 5 mg skipped',
    '2026-02-02 Mounjaro 5 mg taken',
  ],
  { statuses: new Map([['maybe', 'taken']]) },
);
testLayout(
  'a header repeated under each month',
  [
    'January 2026',
    'Date,Weight (kg)',
    '19/01/2026,95',
    'Average,95',
    '',
    'February 2026',
    'Date,Weight (kg)',
    '02/02/2026,93',
    'Average,93',
  ],
  ['2026-01-19 95 kg', '2026-02-02 93 kg'],
);
testLayout(
  'an unquoted decimal comma',
  ['Date,Weight (kg)', '19/01/2026,95,5', '26/01/2026,94'],
  ['2026-01-26 94 kg', 'line 2 invalid_value'],
);
testLayout(
  'a column for each medicine',
  ['Date,Wegovy (mg),Mounjaro (mg)', '19/01/2026,1.7,', '26/01/2026,,5'],
  ['2026-01-19 Wegovy 1.7 mg taken', '2026-01-26 Mounjaro 5 mg taken'],
);
testLayout(
  'doses that are not one plain amount',
  [
    'Date,Jab',
    '05/01/2026,5mg Mounjaro left thigh',
    '12/01/2026,Mounjaro 2 x 2.5mg',
    '19/01/2026,Mounjaro 5-7.5mg',
    '26/01/2026,30 clicks',
    '02/02/2026,Mounjaro KwikPen 7.5mg/0.6ml',
  ],
  [
    '2026-01-05 Mounjaro 5 mg taken ?note',
    '2026-02-02 Mounjaro KwikPen 7.5 mg taken',
    'line 3 invalid_value',
    'line 4 invalid_value',
    'line 5 unknown_unit',
  ],
);
testLayout(
  'day, month and year columns',
  ['Year,Month,Day,Weight (lbs)', '2026,Feb,3,200', '2026,3,4,200'],
  ['2026-02-03 90.72 kg', '2026-03-04 90.72 kg'],
);
testLayout(
  'dates without a year',
  ['Date,Weight (kg)', '22-Dec,96', '29-Dec,95', '05-Jan,94', '12-Jan,93'],
  ['2025-12-22 96 kg', '2025-12-29 95 kg', '2026-01-05 94 kg', '2026-01-12 93 kg'],
  { firstYear: '2025' },
);
testLayout(
  'morning and evening weights',
  ['Date,AM weight (kg),PM weight (kg)', '19/01/2026,95,95.8', '20/01/2026,,95.5'],
  ['2026-01-19 95 kg', '2026-01-19 95.8 kg', '2026-01-20 95.5 kg'],
);
testLayout(
  'a margin and a summary box beside the table',
  [
    ',,,,,',
    ',Date,Weight (kg),,Start weight,101',
    ',19/01/2026,95,,Goal,75',
    ',26/01/2026,94,,Lost,7',
  ],
  ['2026-01-19 95 kg', '2026-01-26 94 kg'],
);
testLayout(
  'a slimming club card',
  [
    'Wk,Date,Start weight,Last week,This week,+/-,Total loss,Award',
    '1,19/01/26,16st 2,16st 2,15st 12½,-3½,3½lb,',
    '2,26/01/26,16st 2,15st 12½,15st ½lb,-12,1st 1½lb,1 stone',
  ],
  ['2026-01-19 100.92 kg', '2026-01-26 95.48 kg'],
);
testLayout(
  'a weight column that is only converted by formula',
  [
    'Date,Stones,lbs,KG,BMI',
    '19/01/2026,15,,95.3,33',
    '26/01/2026,14,13,94.8,33',
    '02/02/2026,,,0,#DIV/0!',
  ],
  ['2026-01-19 95.25 kg', '2026-01-26 94.8 kg'],
);
testLayout(
  'a daily log whose dose is filled down',
  [
    'Date,Weight (kg),Current dose,Jab day?',
    '19/01/2026,95,5mg,Y',
    '20/01/2026,94.8,5mg,',
    '21/01/2026,94.7,5mg,',
  ],
  ['2026-01-19 Wegovy 5 mg taken', '2026-01-19 95 kg', '2026-01-20 94.8 kg', '2026-01-21 94.7 kg'],
  { drugName: 'Wegovy', statuses: new Map([['', 'noDose']]) },
);
testLayout(
  'subheadings between the lines',
  [
    'Date,Dose,Weight (kg)',
    'Pen 1 - 2.5mg,,',
    '19/01/2026,2.5,95',
    'PEN 2,,',
    '16/02/2026,5,93',
    ',Total,-2',
  ],
  [
    '2026-01-19 Mounjaro 2.5 mg taken',
    '2026-01-19 95 kg',
    '2026-02-16 Mounjaro 5 mg taken',
    '2026-02-16 93 kg',
  ],
  { drugName: 'Mounjaro' },
);
testLayout(
  'a date format in the header and a unit in the title',
  ['All weights in pounds\t', 'Date (DD/MM/YYYY)\tWeight', '01/02/2026\t200'],
  ['2026-02-01 90.72 kg'],
);
testLayout(
  'a numbered dose beside its strength',
  [
    'Dose,Date taken,Next due,Strength,Where',
    '1,19/01/2026,26/01/2026,2.5,Tummy',
    '2,26/01/2026,02/02/2026,2.5,Thigh',
  ],
  ['2026-01-19 Mounjaro 2.5 mg taken', '2026-01-26 Mounjaro 2.5 mg taken'],
  { drugName: 'Mounjaro' },
);
testLayout(
  'clicks beside milligrams',
  ['Date,Brand,Clicks,mg,Missed?', '19/01/2026,Ozempic,18,.25,', '26/01/2026,Ozempic,18,.25,x'],
  ['2026-01-19 Ozempic 0.25 mg taken', '2026-01-26 Ozempic 0.25 mg skipped'],
  { statuses: new Map(Object.entries({ '': 'taken', x: 'skipped' })) },
);
testLayout(
  'doses and weights without a header',
  ['19 Jan 2026,Mounjaro,2.5,15st 4lb', '26 Jan 2026,Mounjaro,2.5,15st2'],
  [
    '2026-01-19 Mounjaro 2.5 mg taken',
    '2026-01-19 97.07 kg',
    '2026-01-26 Mounjaro 2.5 mg taken',
    '2026-01-26 96.16 kg',
  ],
);
testLayout(
  'two pairs of stones and pounds under unfamiliar headers',
  ['Date,Plan weight st,lb,Real st,lb', '14/01/2026,15,0,15,3', '21/01/2026,14,12,15,1'],
  ['2026-01-14 96.62 kg', '2026-01-21 95.71 kg'],
  { person: 'Real st' },
);
