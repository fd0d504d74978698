import { describe, expect, test } from 'vitest';
import { describeText, testLayout } from './support';

const TAKEN_DOSE = '2026-10-14 Mounjaro 5 mg taken';

function describeDose(header: string, cell: string) {
  return describeText(`Date,Jab,${header}\n14/10/2026,Mounjaro 5mg,${cell}`);
}

describe('a dose cell', () => {
  const describeAmount = (cell: string) =>
    describeText(`Date,Mounjaro dose\n14/10/2026,${cell}\n21/10/2026,5mg`);
  const nextDose = '2026-10-21 Mounjaro 5 mg taken';

  test.each(['2·5mg', '2:5mg', "7'5 mg", '7\uFFFD5mg'])('%s is not read as 5 mg', (cell) => {
    expect(describeAmount(cell)).toEqual([nextDose, 'line 2 invalid_value']);
  });

  test.each(['7 5mg', '5mg 1/2', '5mg (30)'])('%s needs review for its second number', (cell) => {
    expect(describeAmount(cell)).toEqual([`${TAKEN_DOSE} ?note`, nextDose]);
  });
});

describe('a medicine cell', () => {
  const describeName = (cell: string) => describeText(`Date,Medication\n14/10/2026,${cell}`);

  test.each(['Mounjaro 5mg 30 clicks', 'No Mounjaro 5mg this week', 'Mounjaro\uFFFD 5mg'])(
    '%s needs review',
    (cell) => {
      expect(describeName(cell)).toEqual([expect.stringMatching(/ 5 mg taken \?note$/)]);
    },
  );

  test.each(['Mounjaro 5mg/0.6ml solution for injection 2.4ml pens', 'Mounjaro (GLP-1) 5mg'])(
    '%s is a product name',
    (cell) => {
      expect(describeName(cell)).toEqual([expect.stringMatching(/ 5 mg taken$/)]);
    },
  );
});

describe('another cell on the line of a dose', () => {
  test.each(['couldn\uFFFDt face it', '\uFFFD dose'])(
    'the undecoded note %s needs review',
    (cell) => {
      expect(describeDose('Notes', cell)).toEqual([`${TAKEN_DOSE} ?note`]);
    },
  );

  test.each([
    ['Taken', '?'],
    ['Status', 'TBC'],
  ])('%s of %s leaves the status to the user', (header, cell) => {
    expect(describeDose(header, cell)).toEqual([`${TAKEN_DOSE} ?status`]);
  });

  test.each([
    ['Total loss', '1st 2½lb'],
    ['Sleep', '7h 30m'],
    ['Weight (kg)', '?'],
  ])('%s of %s raises no doubt', (header, cell) => {
    expect(describeDose(header, cell)).toEqual([TAKEN_DOSE]);
  });
});

test.each([
  ['Site', 'Left thigh'],
  ['Jab done?', 'Y'],
])('reports the missing amount of a dose that only %s records', (header, cell) => {
  const lines = [
    `Date,Mounjaro (mg),${header},Weight (kg)`,
    `14/10/2026,5,${cell},`,
    '17/10/2026,,,96',
    `21/10/2026,,${cell},95`,
  ];
  expect(describeText(lines.join('\n'))).toEqual([
    TAKEN_DOSE,
    '2026-10-17 96 kg',
    '2026-10-21 95 kg',
    'line 4 invalid_value',
  ]);
});

testLayout(
  'reports each cell of a weight column in which none can be read',
  ['Date,Jab,Weight', '14/10/2026,Mounjaro 5mg,15st 3\uFFFDlb', '17/10/2026,,15st 1lb / 95.7kg'],
  [TAKEN_DOSE, 'line 2 invalid_value', 'line 3 invalid_value'],
);

testLayout(
  'doubts a blank status among ticks that were saved as question marks',
  ['Date,Jab,Taken', '14/10/2026,Mounjaro 5mg,?', '21/10/2026,Mounjaro 5mg,'],
  [`${TAKEN_DOSE} ?status`, '2026-10-21 Mounjaro 5 mg taken ?status'],
);

testLayout(
  'reads a pounds column of bare fractions',
  ['Date,St,Lb', '14/10/2026,15,½', '21/10/2026,15,¼', '28/10/2026,14,13½'],
  ['2026-10-14 95.48 kg', '2026-10-21 95.37 kg', '2026-10-28 95.03 kg'],
);

testLayout(
  'does not read the year of a month as its day',
  ['Date,Weight (kg)', 'Dec-25,96', 'Jan-26,94'],
  ['line 2 invalid_date', 'line 3 invalid_date'],
);

test('a symptom whose cell may deny it needs review', () => {
  const text = 'Date,Nausea\n14/10/2026,none today\n15/10/2026,after lunch';
  expect(describeText(text, {}, ['symptom'])).toEqual([
    '2026-10-14 Nausea (nausea, null, Nausea: none today) ?note',
    '2026-10-15 Nausea (nausea, null, Nausea: after lunch)',
  ]);
});
