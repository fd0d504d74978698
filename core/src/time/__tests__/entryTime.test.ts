import { expect, it } from 'vitest';
import { createEntryTime, moveEntryTime } from '..';

it('keeps an entry from another zone in that zone', () => {
  const dubaiTime = { timestamp: Date.parse('2027-01-10T18:00Z'), utcOffsetMinutes: 240 };
  expect(moveEntryTime(dubaiTime, '2027-01-10', '22:00')).toEqual(dubaiTime);
});

it('takes the offset of the new date across a clock change', () => {
  expect(
    moveEntryTime(createEntryTime(Date.parse('2027-03-29T08:00Z')), '2027-03-27', '09:00'),
  ).toEqual({ timestamp: Date.parse('2027-03-27T09:00Z'), utcOffsetMinutes: 0 });
});
