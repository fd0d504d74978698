import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { calculateSchedule, getScheduleStatus, listReminderTimes } from '..';
import { DAY_MS, HOUR_MS, MINUTE_MS, toLocalDate } from '../../time';
import { createDose, createPlan, createSkip } from './fixtures';

/** The dates of each zone's clock changes. Santiago's are at midnight; Lord Howe's are 30 minutes. */
const CLOCK_CHANGE_DATES = {
  'Europe/London': ['2027-03-28', '2027-10-31'],
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2025-04-06', '2025-09-07'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  // The missing hour is 23:00 to midnight, so a time in it moves to the next date.
  'America/Nuuk': ['2027-03-27', '2027-10-30'],
};
const REMINDER_COUNT = 5;

const formatUtc = (timestamp: number) => new Date(timestamp).toISOString();

describe.each(Object.entries(CLOCK_CHANGE_DATES))('in %s', (timeZone, changeDates) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => vi.unstubAllEnvs());

  // The reference uses Intl alone. A wall-clock value is a local date and time read as if in UTC.
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const readWallClock = (timestamp) => Date.parse(`${format.format(timestamp).replace(' ', 'T')}Z`);

  function resolveWallClock(wallClock: number) {
    const candidates = [wallClock - DAY_MS, wallClock + DAY_MS].map(
      (timestamp) => wallClock - (readWallClock(timestamp) - timestamp),
    );
    return candidates.find((timestamp) => readWallClock(timestamp) === wallClock) ?? candidates[0];
  }

  const timestampArbitrary = fc
    .tuple(fc.constantFrom(...changeDates), fc.integer({ min: -3 * 1440, max: 2 * 1440 }))
    .map(([date, minutes]) => Date.parse(date) + minutes * MINUTE_MS);
  const planArbitrary = fc
    .record({
      intervalDays: fc.oneof(fc.constantFrom(1, 1, 7), fc.integer({ min: 1, max: 90 })),
      doseTime: fc
        .oneof(fc.integer({ min: -60, max: 180 }), fc.nat(1439))
        .map((minutes) => formatUtc(minutes * MINUTE_MS).slice(11, 16)),
      startDate: fc.constantFrom(...changeDates),
    })
    .map(createPlan);

  it('reminders fall on every interval’s calendar date, at the dose time', () => {
    fc.assert(
      fc.property(planArbitrary, timestampArbitrary, (plan, timestamp) => {
        const takenAt = timestamp - plan.intervalDays * DAY_MS;
        const takenDate = formatUtc(readWallClock(takenAt)).slice(0, 10);
        const schedule = calculateSchedule([plan], [createDose(formatUtc(takenAt))], takenDate);
        const startWallClock = Date.parse(`${takenDate}T${plan.doseTime}Z`);
        const expectedTimes = Array.from({ length: REMINDER_COUNT }, (_, index) =>
          formatUtc(resolveWallClock(startWallClock + (index + 1) * plan.intervalDays * DAY_MS)),
        );
        expect(formatUtc(schedule.dueAt)).toBe(expectedTimes[0]);
        expect(listReminderTimes(schedule, takenAt, REMINDER_COUNT).map(formatUtc)).toEqual(
          expectedTimes,
        );
      }),
      { numRuns: 500 },
    );
  });

  const historyArbitrary = fc
    .uniqueArray(fc.tuple(timestampArbitrary, fc.boolean()), { selector: ([time]) => time })
    .map((entries) =>
      entries.map(([time, isSkip]) => (isSkip ? createSkip : createDose)(formatUtc(time))),
    );

  it('each reminder passes exactly once, whatever the history and its order', () => {
    fc.assert(
      fc.property(planArbitrary, historyArbitrary, timestampArbitrary, (plan, history, now) => {
        // The skip of a future dose leaves a gap between two reminders.
        const doses = history.filter(({ plannedDate }) => !(plannedDate > toLocalDate(now)));
        const schedule = calculateSchedule([plan], doses, toLocalDate(now));
        expect(calculateSchedule([plan], [...doses].reverse(), toLocalDate(now))).toEqual(schedule);

        const [first, second] = listReminderTimes(schedule, now, 2);
        expect(first).toBeGreaterThan(now);
        expect(Math.abs(second - first - plan.intervalDays * DAY_MS)).toBeLessThanOrEqual(HOUR_MS);
        expect(listReminderTimes(schedule, first - 1, 1)).toEqual([first]);
        expect(listReminderTimes(schedule, first, 1)).toEqual([second]);

        const statuses = [-1, 0, DAY_MS, DAY_MS + 1].map((delayMs) =>
          getScheduleStatus(schedule, schedule.dueAt + delayMs),
        );
        expect(statuses.join()).toMatch(/^(upcoming|skipped),due,due,overdue$/);
      }),
      { numRuns: 300 },
    );
  });
});
