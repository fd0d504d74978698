import { expect, it } from 'vitest';
import {
  addDays,
  countDaysBetween,
  formatRelativeDate,
  formatRelativeDateTime,
  getUtcOffsetMinutes,
  getWeekStart,
  toLocalDate,
  toTimestamp,
} from '..';

it('reads the offset of GMT and BST', () => {
  expect(getUtcOffsetMinutes(Date.parse('2027-01-10T12:00Z'))).toBe(0);
  expect(getUtcOffsetMinutes(Date.parse('2027-06-10T12:00Z'))).toBe(60);
});

it('dates an instant by the device zone unless an offset is given', () => {
  const timestamp = Date.parse('2027-06-09T23:30Z');
  expect(toLocalDate(timestamp)).toBe('2027-06-10');
  expect(formatRelativeDateTime(timestamp, '2027-06-10', -240)).toBe('Yesterday, 19:30');
});

it.each([
  ['2027-03-28', '01:30', '2027-03-28T02:30+01:00'],
  ['2027-03-29', '20:00', '2027-03-29T20:00+01:00'],
  ['2027-10-31', '01:30', '2027-10-31T01:30+01:00'],
])('resolves %s %s to %s', (date, time, expected) => {
  expect(toTimestamp(date, time)).toBe(Date.parse(expected));
});

it.each([
  ['2027-03-22', 7, '2027-03-29'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %d days is %s', (startDate, dayCount, endDate) => {
  expect(addDays(startDate, dayCount)).toBe(endDate);
  expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
});

it.each(['2027-03-08', '2027-03-14'])('starts the week of %s on Monday', (date) => {
  expect(getWeekStart(date)).toBe('2027-03-08');
});

it.each([
  ['2027-03-01', 'Today'],
  ['2027-03-02', 'Tomorrow'],
  ['2027-03-08', 'Monday 8 March'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-03-01')).toBe(expected);
});
