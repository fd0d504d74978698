import { createEntryTime, toLocalDate, toLocalTime, toTimestamp } from '@cairnwell/core/time';
import { getCalendars } from 'expo-localization';
import { followDeviceTimeZone } from '../timeZone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const NOW = Date.parse('2027-03-08T02:30Z');

/** `Date` stays in Europe/London, as it does in Hermes. */
function setDeviceZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  jest.advanceTimersByTime(1000);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  setDeviceZone('Europe/London');
  followDeviceTimeZone();
});

test('an entry has the offset and day of the current zone, also after returning', () => {
  setDeviceZone('America/New_York');
  expect(createEntryTime(NOW).utcOffsetMinutes).toBe(-300);
  expect(toLocalDate(NOW)).toBe('2027-03-07');
  setDeviceZone('Europe/London');
  expect(createEntryTime(NOW).utcOffsetMinutes).toBe(0);
});

test.each([
  ['Asia/Kolkata', '2027-03-15', '09:00', '2027-03-15T03:30Z'],
  ['GMT+0400', '2027-03-15', '09:00', '2027-03-15T05:00Z'],
  ['America/New_York', '2027-03-14', '09:00', '2027-03-14T13:00Z'],
  ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
  ['Australia/Sydney', '2027-04-04', '02:30', '2027-04-03T15:30Z'],
])('in %s, a reminder on %s at %s is at %s', (timeZone, date, time, expected) => {
  setDeviceZone(timeZone);
  expect(toTimestamp(date, time)).toBe(Date.parse(expected));
});

test.each(['Unknown/Zone', null])('keeps the zone of `Date` for timeZone=%p', (timeZone) => {
  setDeviceZone(timeZone);
  expect(toLocalTime(NOW)).toBe('02:30');
});
