import { expect, test } from 'vitest';
import { readText, testLayout } from './support';

function readStatus(cells: string) {
  const { rows, errors } = readText(
    [
      'Date,Dose,Notes,Site',
      '07/03/2026,5mg,,Arm',
      '14/03/2026,5mg,,Leg',
      `21/03/2026,5mg,${cells}`,
    ].join('\n'),
    { drugName: 'Mounjaro' },
  );
  return errors.length > 0 ? `${errors[0].field} error` : rows[2].status;
}

test.each([
  ['no jab this week', 'skipped'],
  ['Missed due to illness', 'skipped'],
  ['paused for surgery', 'skipped'],
  ['Held on GP advice', 'skipped'],
  [',MISSED', 'skipped'],
  ['held for 10 seconds', 'status error'],
  ['forgot on Tuesday', 'status error'],
  ['week off', 'status error'],
  ['pen failed', 'status error'],
  ['forgot pen at home', 'status error'],
  ['forgot as usual and did it at night', 'status error'],
  ['no injection-site reaction', 'taken'],
  ['no dose change', 'taken'],
  ['missed the gym', 'taken'],
  ['stopped snacking', 'taken'],
])('the note "%s" gives "%s"', (cells, expected) => {
  expect(readStatus(cells)).toBe(expected);
});

testLayout(
  'a bare number above every strength of the medicine is not in mg',
  [
    'Date,Medicine,Dose',
    '14/03/2026,Mounjaro,30',
    '21/03/2026,Mounjaro,15',
    '28/03/2026,Rybelsus,14',
  ],
  ['2026-03-21 Mounjaro 15 mg taken', '2026-03-28 Rybelsus 14 mg taken', 'line 2 unknown_unit'],
);

testLayout(
  'refuses 14.1 where a spreadsheet has shortened 14.10',
  ['Date,Weight (st.lb)', '14/03/2026,14.12', '21/03/2026,14.1', '28/03/2026,14.8'],
  ['2026-03-14 94.35 kg', '2026-03-28 92.53 kg', 'line 3 invalid_value'],
);

testLayout(
  'reads 14.1 where one pound fits the weights around it',
  ['Date,Weight (st.lb)', '14/03/2026,14.3', '21/03/2026,14.1'],
  ['2026-03-14 90.27 kg', '2026-03-21 89.36 kg'],
);

testLayout(
  'asks about 14.5 among stones and pounds',
  ['Date,Weight', '14/03/2026,14st 7', '21/03/2026,14.5'],
  ['2026-03-14 92.08 kg', '2026-03-21 91.17 kg'],
  { weightUnit: 'stLb' },
);

testLayout(
  'asks for the unit of bare numbers that are out of scale with the others',
  ['Date,Weight', '14/03/2026,99kg', '21/03/2026,98', '28/03/2026,214'],
  ['2026-03-14 99 kg', '2026-03-21 98 kg', '2026-03-28 97.07 kg'],
  { weightUnit: 'lb' },
);

testLayout(
  'reads a typed fraction and ignores a trailing emoji, but refuses a guess',
  ['Date,Weight', '14/03/2026,15st 11 1/2lb', '21/03/2026,99.9 kg 🎉', '28/03/2026,99 kg (guess)'],
  ['2026-03-14 100.47 kg', '2026-03-21 99.9 kg', 'line 4 invalid_value'],
);

testLayout(
  'reads a two-digit year first when the header says so',
  ['Date (yy-mm-dd),Kg', '26-03-14,108'],
  ['2026-03-14 108 kg'],
);

testLayout(
  'refuses dates whose year would change on every line',
  ['Date,Kg', '26/03/07,109', '26/03/14,108', '26/03/21,107'],
  ['line 2 invalid_date', 'line 3 invalid_date', 'line 4 invalid_date'],
);
