import { testLayout } from './support';

testLayout(
  'stone and pound columns without a header',
  ['19/01/2026,15,4', '26/01/2026,14,13'],
  ['2026-01-19 97.07 kg', '2026-01-26 94.8 kg'],
);
testLayout(
  'a table copied from a notes app',
  [
    '| Date | Weight |',
    '|---|---|',
    "| 1st Sept '26 | 15 stone 4 pounds |",
    '| Tues 8th of September 2026 | 15 stone |',
  ],
  ['2026-09-01 97.07 kg', '2026-09-08 95.25 kg'],
);
testLayout(
  'dates in both orders',
  ['Date,Kg', '13/01/2026,95', '01/20/2026,94', '02/03/2026,93'],
  ['2026-01-13 95 kg', '2026-03-02 93 kg', 'line 3 invalid_date'],
  { dateOrder: 'dayFirst' },
);
testLayout(
  'pounds that exceed a stone',
  ['Date,Weight (st/lbs)', '19/01/2026,15-4', '26/01/2026,15 14', '02/02/2026,15:01:00'],
  ['2026-01-19 97.07 kg', '2026-02-02 95.71 kg', 'line 3 invalid_value'],
);
testLayout(
  'a type column that names the medicine',
  [
    'Date,What,Amount',
    '19/01/2026,Weigh-in,95kg',
    '19/01/2026,Mounjaro,2.5mg',
    '20/01/2026,Walk,5km',
  ],
  ['2026-01-19 95 kg', '2026-01-19 Mounjaro 2.5 mg taken'],
);
testLayout(
  'a week number, a weekday and current weight',
  [
    'Week,Day,Date,Dosage,Current weight (kg),Lost this week,Total lost,% lost',
    'Week 1,Friday,16.1.26,2.5mg,101,,,',
    'Week 2,Friday,23.1.26,2.5mg,99,2,2,2%',
  ],
  [
    '2026-01-16 Mounjaro 2.5 mg taken',
    '2026-01-16 101 kg',
    '2026-01-23 Mounjaro 2.5 mg taken',
    '2026-01-23 99 kg',
  ],
  { drugName: 'Mounjaro' },
);
testLayout(
  'the weight before the date',
  ['Weight,Date', '15st 4lbs,Friday 16 January 2026'],
  ['2026-01-16 97.07 kg'],
);
testLayout(
  'two people in a name column',
  ['Name,Date,Weight (st),Weight (lb)', 'Sam,16/01/2026,15,4', 'Alex,16/01/2026,11,2'],
  ['2026-01-16 97.07 kg'],
  { person: 'Sam' },
);
testLayout(
  'decimal stones beside total pounds',
  ['Date,Stone,Pounds', '16/01/2026,15.5,217', '23/01/2026,15,210'],
  ['2026-01-16 98.43 kg', '2026-01-23 95.25 kg'],
  { weightUnit: 'st' },
);
testLayout(
  'a target beside the actual weight',
  ['Date,Target (kg),Actual (kg)', '16/01/2026,100,101', '23/01/2026,99,'],
  ['2026-01-16 101 kg'],
);
testLayout(
  'a week start as the only date',
  ['Week starting,Mounjaro,Weigh in', '19/01/2026,5mg,95 kilos'],
  ['2026-01-19 Mounjaro 5 mg taken', '2026-01-19 95 kg'],
);
testLayout(
  'a unit on the first weight only',
  ['Date,Weight', '19/01/2026,200lbs', '26/01/2026,198'],
  ['2026-01-19 90.72 kg', '2026-01-26 89.81 kg'],
);
testLayout(
  'an injection time beside a weight',
  ['Date,Weight (kg),Injection time,Medicine,Dose', '19/01/2026,95,9pm,Wegovy,1'],
  ['2026-01-19T21:00 Wegovy 1 mg taken', '2026-01-19 95 kg'],
);
testLayout(
  'checkboxes from an online sheet',
  ['Date,Medication,Dose (mg),Injected', '19/01/2026,Wegovy,1,TRUE', '26/01/2026,Wegovy,1,FALSE'],
  ['2026-01-19 Wegovy 1 mg taken', '2026-01-26 Wegovy 1 mg skipped'],
);
testLayout(
  'a medicine that is named only when it changes',
  [
    'Date,Medicine,Dose',
    '19/01/2026,Wegovy,1',
    '26/01/2026,,1',
    '02/02/2026,Mounjaro,5',
    '09/02/2026,,5',
  ],
  [
    '2026-01-19 Wegovy 1 mg taken',
    '2026-01-26 Wegovy 1 mg taken',
    '2026-02-02 Mounjaro 5 mg taken',
    '2026-02-09 Mounjaro 5 mg taken',
  ],
);
testLayout(
  'a start and an end weight for each week',
  ['Date,Starting weight (lbs),End weight (lbs),lbs lost', '19/01/2026,202,200,2'],
  ['2026-01-19 90.72 kg'],
);
testLayout(
  'tape measurements and a price',
  ['Date,Waist (in),Hips (in),Pen cost,KGs', '19/01/2026,40,46,189,95'],
  ['2026-01-19 95 kg'],
);
testLayout(
  'a date and a time joined by a dash',
  ['Date & time,Weight (kg)', '19/01/2026 - 7:30am,95', '26/01/2026 @ 7.30,94'],
  ['2026-01-19T07:30 95 kg', '2026-01-26T07:30 94 kg'],
);
testLayout(
  'a table of orders below the weights',
  ['Date,Weight (kg)', '19/01/2026,95', '', 'Order date,Price', '12/01/2026,189'],
  ['2026-01-19 95 kg'],
);
testLayout(
  'a weight column for each person',
  ['Date,Sam st,Sam lb,Alex st,Alex lb', '19/01/2026,11,2,15,4'],
  ['2026-01-19 97.07 kg'],
  { person: 'Alex st' },
);
testLayout(
  'a weekly dose filled down a daily log without ticks',
  ['Date,Mounjaro (mg),Kg', '19/01/2026,5,95', '20/01/2026,5,', '21/01/2026,5,', '28/01/2026,5,'],
  [
    '2026-01-19 Mounjaro 5 mg taken ?interval',
    '2026-01-19 95 kg',
    '2026-01-20 Mounjaro 5 mg taken ?interval',
    '2026-01-21 Mounjaro 5 mg taken ?interval',
    '2026-01-28 Mounjaro 5 mg taken',
  ],
);

testLayout(
  'a week label before the date, and a date and time in 14 digits',
  ['Date,Weight (kg)', 'Week 1 - 14/01/2026,90', '20260314091205,88'],
  ['2026-01-14 90 kg', '2026-03-14T09:12 88 kg'],
);

for (const delimiter of [';', '\t']) {
  testLayout(
    `a bare title above two columns separated by ${JSON.stringify(delimiter)}`,
    ['Weight log (kg)', '', 'Date;Weight', '14.03.2026;95,4', '21.03.2026;94,8'].map((line) =>
      line.replace(';', delimiter),
    ),
    ['2026-03-14 95.4 kg', '2026-03-21 94.8 kg'],
  );
}

for (const [header, takenCell, skippedCell] of [
  ['Sorted', 'yes', 'no'],
  ['Forgot?', '', 'y'],
  ['In the bag', 'true', 'false'],
  ['Compliance', '1', '0'],
  ['', '✓', ''],
]) {
  testLayout(
    `marks under the unrecognised header "${header}" need the user's meanings`,
    [
      `Date,Medication,Dose,${header}`,
      `14/10/2026,Mounjaro,5mg,${takenCell}`,
      `21/10/2026,Mounjaro,5mg,${skippedCell}`,
    ],
    ['2026-10-14 Mounjaro 5 mg taken', '2026-10-21 Mounjaro 5 mg skipped'],
    {
      statuses: new Map([
        [takenCell, 'taken'],
        [skippedCell, 'skipped'],
      ]),
    },
  );
}

for (const note of [
  'left pen at home',
  'pen was faulty',
  'waiting for the pharmacy',
  'too ill',
  '❌',
]) {
  testLayout(
    `the note "${note}" needs review`,
    ['Date,Medication,Dose,Comments', `14/10/2026,Mounjaro,5mg,${note}`],
    ['2026-10-14 Mounjaro 5 mg taken ?note'],
  );
}

testLayout(
  'a no under "On time?", among marks and free text, needs the user\'s meaning',
  ['Date,Jab,On time?', '14/10/2026,Wegovy 1mg,no', '21/10/2026,Wegovy 1mg,just about'],
  ['2026-10-14 Wegovy 1 mg taken', '2026-10-21 Wegovy 1 mg taken'],
  {
    statuses: new Map([
      ['no', 'taken'],
      ['just about', 'taken'],
    ]),
  },
);
testLayout(
  'a weight that another cell labels as a target needs review',
  ['Date,Weight (kg),Notes', '14/10/2026,95,nearly at my goal', '21/10/2026,93,Target'],
  ['2026-10-14 95 kg', '2026-10-21 93 kg ?note'],
);
