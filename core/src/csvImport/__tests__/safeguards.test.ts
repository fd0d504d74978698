import { expect, test } from 'vitest';
import { findOutlierWeights } from '..';
import { readText, testLayout } from './support';

const listUnread = (lines: string[], options = {}) =>
  readText(lines.join('\n'), options).unreadLines.map(({ lineNumber, hasPlausibleEntry }) => [
    lineNumber,
    hasPlausibleEntry,
  ]);

test('lists every unread line with a number, also outside the imported tables', () => {
  const lines = [
    'Goal: 70 kg',
    'Date,Weight (kg),Notes',
    '2026-03-01,98,down 3 lb',
    '2026-03-08,97,5mg today',
    'Total,1,',
    'Date,Diary',
    '2026-03-09,nurse said 15st 2 and all is well',
  ];
  expect(listUnread(lines)).toEqual([
    [1, false],
    [4, true],
    [5, false],
    [7, true],
  ]);
});

test('marks an unknown type with a plausible weight, but not another measurement', () => {
  const lines = [
    'Date,Type,Value,Unit',
    '2026-03-01,Weight,98,kg',
    '2026-03-02,WI,97,kg',
    '2026-03-02,Muscle,52,kg',
  ];
  expect(listUnread(lines)).toEqual([
    [3, true],
    [4, false],
  ]);
});

test('lists neither the lines of another person nor those of a transposed sheet', () => {
  expect(
    listUnread(['Date,Person,Weight', '2026-03-01,Sam,98 kg', '2026-03-01,Jo,70 kg'], {
      person: 'Sam',
    }),
  ).toEqual([]);
  expect(listUnread(['Date,2026-03-01,2026-03-08,2026-03-15', 'Weight,98 kg,97 kg,96 kg'])).toEqual(
    [],
  );
});

test('lists a line with a second, different weight, but not the same one in other units', () => {
  const lines = [
    'Date,Weight (kg),Clinic (kg),St,Lb,Total lbs,Lean mass (kg)',
    '2026-03-01,98,,15,6,216,90',
    '2026-03-08,97,98.2,15,4,214,90',
  ];
  expect(listUnread(lines)).toEqual([[3, true]]);
});

const readDose = (cells: string) =>
  readText(`Date,Medicine,Dose,Notes\n2026-03-01,Mounjaro,${cells}`);

test.each(['10mg pen 30 clicks', '5mg next week', 'ordered 5mg', '5mg?', '5mg,only took half'])(
  'refuses the partly understood dose "%s"',
  (cells) => {
    expect(readDose(cells)).toMatchObject({ rows: [], errors: [{ field: 'remark' }] });
  },
);

test.each(['5mg left thigh', 'increased to 5mg', '5mg (30 clicks)', '5mg,ate half my tea'])(
  'reads the dose "%s"',
  (cells) => {
    expect(readDose(cells).rows).toMatchObject([{ doseMg: 5, status: 'taken' }]);
  },
);

test('refuses a target in the weight column', () => {
  expect(readText('Date,Weight (kg)\n2026-03-01,98\n2026-06-01,85 (target)').errors).toMatchObject([
    { lineNumber: 3 },
  ]);
});

test('asks whether 14.10 beside 15.2 is stones and pounds', () => {
  expect([
    ...readText('Date,Weight (st)\n2026-03-01,15.2\n2026-03-22,14.10').questions.keys(),
  ]).toEqual(['weightUnit']);
});

test.each([
  [[98, 79.5, 97, 96], [79.5]],
  [[200, 91, 90, 89], [200]],
  [[91, 90, 89, 98], [98]],
  [[110, 106, 104, 103], []],
  [[98, 70], []],
])('the outliers of weekly weights %j are %j', (weights, expected) => {
  const lines = weights.map((weight, index) => `2026-03-${1 + index * 7},${weight}`);
  const { rows } = readText(['Date,Weight (kg)', ...lines].join('\n'));
  expect([...findOutlierWeights(rows)]).toMatchObject(expected.map((weightKg) => ({ weightKg })));
});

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
