import { expect, it } from 'vitest';
import { createEntryTimeSchema } from '../../forms';
import { countFutureEntries, moveEntry, sortDateOnlyFirst } from '../entryTimes';

const NOW = Date.parse('2027-03-08T09:00Z');

function createReading(id, instant, hasTime = true) {
  return { id, measuredAt: Date.parse(instant), utcOffsetMinutes: 0, hasTime };
}

it('counts only entries more than 24 hours ahead', () => {
  const readings = [
    '2027-03-08T08:00Z',
    '2027-03-09T09:00Z',
    '2027-03-09T09:01Z',
    '2028-03-08T09:00Z',
  ].map((instant) => createReading(instant, instant));
  expect(countFutureEntries('weightReading', readings, NOW)).toBe(2);
  expect(countFutureEntries('weightReading', readings.slice(2), NOW)).toBe(2);
  expect(countFutureEntries('weightReading', [], NOW)).toBe(0);
});

it('orders a date-only entry before the timed entries of its date', () => {
  const readings = [
    createReading('previousDay', '2027-03-07T23:59Z'),
    createReading('midnight', '2027-03-08T00:00Z'),
    createReading('morning', '2027-03-08T07:30Z'),
    createReading('dateOnly', '2027-03-08T12:00Z', false),
  ];
  expect(sortDateOnlyFirst('weightReading', readings).map(({ id }) => id)).toEqual([
    'previousDay',
    'dateOnly',
    'midnight',
    'morning',
  ]);
});

it.each([
  ['2027-03-08T12:00Z', false, true],
  ['2027-03-08T12:00Z', true, false],
  ['2027-03-09T12:00Z', false, false],
])('at 09:00 a form given %s with hasTime=%s has success=%s', (instant, hasTime, expected) => {
  const entryTime = { timestamp: Date.parse(instant), utcOffsetMinutes: 0, hasTime };
  expect(createEntryTimeSchema(() => NOW).safeParse(entryTime).success).toBe(expected);
});

it('moves a workout without changing its duration', () => {
  const workout = { start: 9_000_000, end: 9_600_000, utcOffsetMinutes: 0, updatedAt: 5 };
  expect(moveEntry('workout', workout, { timestamp: 1000, utcOffsetMinutes: 60 })).toEqual({
    start: 1000,
    end: 601_000,
    utcOffsetMinutes: 60,
    updatedAt: 5,
  });
});
