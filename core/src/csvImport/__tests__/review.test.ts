import { describe, expect, test } from 'vitest';
import { addDays } from '../../time';
import { listUnreadLines, parseDocument, reviewRows } from '..';
import { describeText, readText } from './support';

/** Returns each row's reason for review, or "-". */
const listReasons = (header: string, lines: string[]) =>
  describeText([header, ...lines].join('\n'), { drugName: 'Mounjaro' })
    .map((row) => /\?(\w+)$/.exec(row)?.[1] ?? '-')
    .join(' ');

describe('free text', () => {
  test.each([
    '5mg,no jab this week',
    '5mg,Missed due to illness',
    '5mg,paused for surgery',
    '5mg,Held on GP advice',
    '5mg,didn’t bother',
    '5mg,week off',
    '5mg,pen failed',
    '5mg,forgot as usual and did it at night',
    '5mg,took it Friday',
    '5mg,Thurs',
    '5mg,did it yesterday',
    '5mg,a day late',
    '5mg,only took half',
    '5mg,really 2.5',
    '5mg,switched to Wegovy',
    '5mg,,MISSED',
    '5mg,,didn’t actually do it',
    '5mg,,took 2.5mg',
    '5mg,,,Ill',
    '10mg pen 30 clicks',
    '5mg next week',
    'ordered 5mg',
    '5mg?',
  ])('"%s" changes nothing and needs review', (cells) => {
    const { rows } = readText(`Date,Dose,Notes,Mood,Reason skipped\n2026-03-01,${cells}`, {
      drugName: 'Mounjaro',
    });
    expect(rows).toMatchObject([{ drugName: 'Mounjaro', status: 'taken', cellReason: 'note' }]);
  });

  test.each(['felt fine', 'a bit sick at breakfast', 'stung'])('"%s" needs no review', (note) => {
    expect(listReasons('Date,Dose,Notes', [`2026-03-01,5mg,${note}`])).toBe('-');
  });

  test('a day needs review in any notes column, but not in a schedule column', () => {
    const lines = ['2026-03-01,5,Every Sunday,stung,', '2026-03-08,5,Every Sunday,,took it Friday'];
    expect(listReasons('Date,Dose,Frequency,Jab notes,Day notes', lines)).toBe('- note');
  });

  test('a skip needs review only when its note says that it was taken', () => {
    const lines = ['2026-03-01,5,skipped,forgot', '2026-03-08,5,skipped,took it on Monday'];
    expect(listReasons('Date,Dose,Status,Notes', lines)).toBe('- note');
  });

  test('a weight that is labelled as a target needs review', () => {
    const lines = ['1,2026-03-14,108', '2,2026-06-01,99 (target)', 'Target,2026-12-25,80'];
    expect(listReasons('Week,Date,Kg', lines)).toBe('- note note');
  });
});

test.each([
  [[98, 79.5, 97, 96], '- jump - -'],
  [[200, 91, 90, 89], 'jump - - -'],
  [[79, 97, 96, 95], 'jump - - -'],
  [[91, 90, 89, 98], '- - - jump'],
  [[98, 97.1, 211, 210, 209], '- - jump jump jump'],
  [[211, 210, 209, 94, 93], 'jump jump jump - -'],
  [[97.1, 211, 210], 'jump jump jump'],
  [[110, 106, 104, 103], '- - - -'],
  [[190, 188, 185], '- - -'],
])('weekly weights %j give %s', (weights, expected) => {
  const lines = weights.map((weight, index) => `${addDays('2026-03-01', index * 7)},${weight}`);
  expect(listReasons('Date,Weight (kg)', lines)).toBe(expected);
});

test.each([
  ['2026-09-14 2026-09-21 2016-09-28 2026-10-05', '- - date -'],
  ['2016-09-14 2026-09-21 2026-09-28 2026-10-05', 'date - - -'],
  ['2016-09-14 2016-09-21 2026-09-28 2026-10-05 2026-10-12', 'date date - - -'],
  ['2026-10-12 2026-10-05 2026-09-28 2016-09-21', '- - - date'],
  ['2026-03-01 2026-08-08 2026-03-15 2026-03-22', '- date - -'],
  ['2025-12-07 2025-12-14 2025-12-21 2025-01-04 2025-01-11', '- - - date date'],
  ['2026-03-22 2026-03-15 2026-03-15 2026-03-01', '- - - -'],
])('the dates %s give %s', (dates, expected) => {
  expect(
    listReasons(
      'Date,Kg',
      dates.split(' ').map((date) => `${date},90`),
    ),
  ).toBe(expected);
});

test.each([
  ['Mounjaro 5mg', [0, 3, 6, 15], 'interval interval interval -'],
  ['Mounjaro 5mg', [0, 4, 11], '- - -'],
  ['MJ 5mg', [0, 3, 6], 'interval interval interval'],
  ['Monjaro 25mg', [0, 7], 'strength strength'],
  ['Semaglutide 24mg', [0, 7], 'strength strength'],
  ['Saxenda 3mg', [0, 1, 2], '- - -'],
  ['Semaglutide 14mg', [0, 1, 2], '- - -'],
  ['Ramipril 5mg', [0, 1, 2], '- - -'],
])('%s on days %j gives %s', (dose, days, expected) => {
  const lines = days.map((day) => `${addDays('2026-04-01', day)},${dose}`);
  expect(listReasons('Date,Current dose', lines)).toBe(expected);
});

describe('reviewRows', () => {
  const result = readText(
    'Date,Jab,Site,Notes\n2026-03-01,Wegovy 1mg\n2026-03-08,Wegovy,Left arm,away\n2026-03-15,Wegovy 17mg\n2026-02-30,Wegovy 1mg',
  );

  test('lists the rows that need review, then the errors, then the rest', () => {
    expect(reviewRows(result, new Map(), [])).toMatchObject([
      { row: { lineNumber: 4 }, reason: 'strength' },
      { lineNumber: 3, code: 'invalid_value' },
      { lineNumber: 5, code: 'invalid_date' },
      { row: { lineNumber: 2 }, reason: undefined },
    ]);
  });

  test('applies corrections to rows and errors, and matches the corrected row', () => {
    const corrections = new Map([
      [result.rows[1].key, { doseMg: 1.7 }],
      [result.errors[0].key, { drugName: 'Wegovy', doseMg: 1, status: 'skipped' }],
      [result.errors[1].key, { date: '2026-03-22' }],
    ]);
    const storedEntries = readText('Date,Jab\n2026-03-22,Wegovy 1mg').rows;
    expect(reviewRows(result, corrections, storedEntries)).toMatchObject([
      { row: { lineNumber: 4, doseMg: 1.7 }, match: null },
      {
        row: {
          doseMg: 1,
          status: 'skipped',
          injectionSite: 'armLeft',
          note: 'away',
          timestamp: Date.parse('2026-03-08T12:00Z'),
        },
      },
      { row: { lineNumber: 5, hasTime: false }, match: 'existing' },
      { row: { lineNumber: 2 } },
    ]);
  });

  test('a dose within half an interval of a stored one needs review', () => {
    const storedEntries = readText('Date,Jab\n2026-03-03,Wegovy 1mg').rows;
    expect(reviewRows(result, new Map(), storedEntries)[0]).toMatchObject({
      row: { lineNumber: 2 },
      reason: 'interval',
    });
  });
});

test('a row keeps its key when an answer changes', () => {
  const text = 'Date,Weight\n01/02/2026,400\n02/03/2026,198';
  const { rows } = readText(text, { dateOrder: 'dayFirst', weightUnit: 'lb' });
  expect(readText(text, { dateOrder: 'monthFirst', weightUnit: 'kg' }).rows).toMatchObject([
    { key: rows[1].key, value: 198 },
  ]);
});

test.each([
  [
    'Goal: 70 kg,\nDate,Kg\n2026-03-01,98\nTotal,1\nDate,Diary\n2026-03-09,nurse said 15st 2',
    [1, 4, 6],
  ],
  ['Date,Type,Value,Unit\n2026-03-01,Weight,98,kg\n2026-03-02,WI,97,kg', [3]],
  ['Date,2026-03-01,2026-03-08,2026-03-15\nWeight,98 kg,97 kg,96 kg', []],
  ['Time,Weight\n" Jun 14, 2026",\n7:22 AM,97.3 kg', []],
  ['Date,Kg\n2026-03-01,98\n2026-03-02,0.0', []],
])('the unread lines of %j are %j', (text, expected) => {
  const lines = listUnreadLines(parseDocument('history.csv', text), readText(text));
  expect(lines.map(({ lineNumber }) => lineNumber)).toEqual(expected);
});
