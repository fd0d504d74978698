import {
  formatMonth,
  getMonthStart,
  listMonthGridDates,
  listStripDates,
} from '../diary/calendarDates';

test.each([
  ['2027-03-30', 7, '2027-03-24', '2027-03-30'],
  ['2027-03-24', 7, '2027-03-24', '2027-03-30'],
  ['2027-03-23', 7, '2027-03-17', '2027-03-23'],
  ['2027-03-25', 5, '2027-03-21', '2027-03-25'],
])('shows %s in a strip of %i days from %s to %s', (date, dayCount, startDate, endDate) => {
  const dates = listStripDates(date, '2027-03-30', dayCount);
  expect([dates[0], dates.at(-1)]).toEqual([startDate, endDate]);
});

test('covers a month that starts on a Sunday', () => {
  const dates = listMonthGridDates(getMonthStart('2027-08-31'));
  expect([dates[0], dates.at(-1)]).toEqual(['2027-07-26', '2027-09-05']);
});

test('steps into an earlier year and names it', () => {
  expect(formatMonth(getMonthStart('2027-01-31', -2), '2027-01-31')).toBe('November 2026');
});
