import { describe } from 'vitest';
import { testLayout } from './support';

const MOUNJARO = { drugName: 'Mounjaro' };

describe('weights', () => {
  for (const headers of [
    'Baseline weight,Weight',
    'Planned weight,Actual (kg)',
    "Joining weight,Today's weight",
    'Week 1 weight,Weight',
    'SW,CW',
  ]) {
    testLayout(
      `reads the second of "${headers}"`,
      [`Date,${headers}`, '14/03/2026,110kg,108kg', '21/03/2026,110kg,107kg'],
      ['2026-03-14 108 kg', '2026-03-21 107 kg'],
    );
  }

  for (const [headers, cells] of [
    ['Weight,,,', '15,st,4,lb'],
    ['Stone,,Pounds', '15,,4'],
    ['St,Pds', '15,4'],
    ['Fasted weight (st),Lbs', '15,4'],
  ]) {
    testLayout(
      `finds the pounds under "${headers}"`,
      [`Date,${headers}`, `14/03/2026,${cells}`],
      ['2026-03-14 97.07 kg'],
    );
  }

  testLayout(
    'tells repeated headers apart by the line above',
    [',Target,,Actual,', 'Date,St,Lb,St,Lb', '14/03/2026,15,0,15,4'],
    ['2026-03-14 97.07 kg'],
  );

  for (const lines of [
    ['Date,Sam,Jo', '14/03/2026,88kg,110kg', '21/03/2026,87kg,109kg'],
    [',Sam,Jo', 'Date,Kg,Kg', '14/03/2026,88,110', '21/03/2026,87,109'],
  ]) {
    testLayout(
      `asks whose weights follow "${lines[0]}"`,
      lines,
      ['2026-03-14 110 kg', '2026-03-21 109 kg'],
      { person: lines[0] === ',Sam,Jo' ? 'Jo Kg' : 'Jo' },
    );
  }

  for (const [title, ...lines] of [
    [
      'the lines under a subheading of goals',
      'Date,Kg',
      '14/03/2026,108',
      'Goals,',
      '25/12/2026,80',
    ],
    [
      'a table of targets',
      'Targets',
      'Date,Kg',
      '25/12/2026,80',
      'Actual',
      'Date,Kg',
      '14/03/2026,108',
    ],
    ['a moving average', 'Date,7-day weight (kg),Daily weight (kg)', '14/03/2026,108.4,108'],
    ['a running total', 'Date,Total kg,Weight kg', '14/03/2026,27,108'],
    ['an opening weight', 'Date,Opening weight (kg),Closing weight (kg)', '14/03/2026,109,108'],
    ['a side table', 'Date,Kg,Milestone,Kg', '14/03/2026,108,First,99', '21/03/2026,,Second,93'],
    [
      'a lifted weight',
      'Date,What,Value',
      '14/03/2026,Weight,108kg',
      '14/03/2026,Deadlift weight,60kg',
    ],
    ['the title of a side panel', 'Date,Kg,', ',,Milestones', '14/03/2026,108,'],
    ['the title of the only table', 'My goals', 'Date,Kg', '14/03/2026,108'],
  ]) {
    testLayout(`ignores ${title}`, lines, ['2026-03-14 108 kg']);
  }
});

describe('dates and times', () => {
  testLayout(
    'prefers the day on which a dose was actually taken',
    ['Jab day,Actually taken,Dose', '21/08/2026,23/08/2026,5mg'],
    ['2026-08-23 Mounjaro 5 mg taken'],
    MOUNJARO,
  );

  testLayout(
    'ignores the time of another event',
    ['Date,Kg,Got up at', '14/03/2026,108,06:30'],
    ['2026-03-14 108 kg'],
  );

  for (const headers of [
    'Start date,When',
    'Previous date,Date',
    'Date entered,Date weighed',
    'Review date,Date',
    'Timestamp,On what date did you weigh?',
  ]) {
    testLayout(
      `reads the second of "${headers}"`,
      [`${headers},Kg`, '14/01/2026,14/03/2026,108', '14/01/2026,21/03/2026,107'],
      ['2026-03-14 108 kg', '2026-03-21 107 kg'],
    );
  }

  testLayout(
    'does not fill a blank date from the date of another event',
    ['Date,Kg,Review date', '14/03/2026,108,14/06/2026', ',107,21/06/2026'],
    ['2026-03-14 108 kg', 'line 3 invalid_date'],
  );

  testLayout(
    'joins a time and a separate PM',
    ['Date,Time,AM/PM,Kg', '14/03/2026,7:30,PM,108'],
    ['2026-03-14T19:30 108 kg'],
  );

  testLayout(
    'ignores a duration',
    ['Date,Kg,Walk time', '14/03/2026,108,0:45'],
    ['2026-03-14 108 kg'],
  );
});

describe('doses', () => {
  testLayout(
    'a dose number that restarts with each pen is no amount',
    [
      'Date,Pen,Dose',
      '14/03/2026,2.5mg,3',
      '21/03/2026,2.5mg,4',
      '28/03/2026,5mg,1',
      '04/04/2026,5mg,2',
    ],
    [
      '2026-03-14 Mounjaro 2.5 mg taken',
      '2026-03-21 Mounjaro 2.5 mg taken',
      '2026-03-28 Mounjaro 5 mg taken',
      '2026-04-04 Mounjaro 5 mg taken',
    ],
    MOUNJARO,
  );

  for (const lines of [
    ['Date,Prescribed dose (mg),Dose taken (mg)', '14/03/2026,10,5'],
    ['Date,Dose,Other meds', '14/03/2026,5mg,Paracetamol'],
    ['Date,Strength,Number taken', '14/03/2026,2.5mg,2'],
    ['Orders', 'Date,Dose,Price', '13/03/2026,5mg,139', 'Jabs', 'Date,Dose', '14/03/2026,5mg'],
    ['Date,Pen,Strength (mg)', '14/03/2026,2.0,5.0', '15/03/2026,1.0,'],
    ['Date,Dose,Clicks', '14/03/2026,5mg,30'],
    ['Date,Event,Amount', '13/03/2026,Pen ordered,5mg', '14/03/2026,Injection,5mg'],
  ]) {
    testLayout(
      `finds the dose under "${lines[0]}"`,
      lines,
      ['2026-03-14 Mounjaro 5 mg taken'],
      MOUNJARO,
    );
  }

  for (const lines of [
    ['Date,Pen strength,Clicks', '14/03/2026,10mg,30'],
    ['Date,Medication,Notes', '14/03/2026,Mounjaro 10mg,30 clicks'],
  ]) {
    testLayout(
      `a pen's strength under "${lines[0]}" needs review`,
      ['Mounjaro,,', ...lines],
      ['2026-03-14 Mounjaro 10 mg taken ?note'],
    );
  }

  for (const [header, takenCell, skippedCell] of [
    ['Had jab?', 'Yes', 'No'],
    ['Did you take it this week?', 'Yes', 'No'],
    ['✓', '✓', '✗'],
    ['Jabbed (1/0)', '1', '0'],
  ]) {
    testLayout(
      `reads the status under "${header}"`,
      [`Date,Dose,${header}`, `14/03/2026,5mg,${takenCell}`, `21/03/2026,5mg,${skippedCell}`],
      ['2026-03-14 Mounjaro 5 mg taken', '2026-03-21 Mounjaro 5 mg skipped'],
      MOUNJARO,
    );
  }

  testLayout(
    'the amount of an unlisted medicine under the title of another needs review',
    ['Mounjaro log', 'Date,Omeprazole', '14/03/2026,20mg'],
    ['2026-03-14 Mounjaro 20 mg taken ?strength'],
  );

  testLayout(
    'a subheading changes the medicine',
    [
      'Ozempic',
      'Date,Dose,Notes',
      '14/03/2026,1mg,may switch to Wegovy',
      'Wegovy',
      '21/03/2026,1mg,',
    ],
    ['2026-03-14 Ozempic 1 mg taken ?note', '2026-03-21 Wegovy 1 mg taken'],
  );

  testLayout(
    'a note does not change the medicine',
    [
      'Mounjaro diary',
      'Date,Dose,Notes',
      '28/03/2026,2.4mg,',
      '21/03/2026,1.7mg,switched to Wegovy',
      '14/03/2026,10mg,',
    ],
    [
      '2026-03-28 Mounjaro 2.4 mg taken ?strength',
      '2026-03-21 Mounjaro 1.7 mg taken ?strength',
      '2026-03-14 Mounjaro 10 mg taken',
    ],
  );
});
