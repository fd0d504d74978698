import { afterEach, describe, expect, it, vi } from 'vitest';
import type { DoseEntry } from '../../entities';
import { calculateSchedule, getDoseDate, getScheduleStatus, listReminderTimes } from '..';
import { createDose, createImportedDose, createPlan, createSkip } from './fixtures';

const weeklyPlan = createPlan();
const firstDose = createDose('2027-03-01T09:00');

function formatUtc(timestamp: number) {
  return `${new Date(timestamp).toISOString().slice(0, 16)}Z`;
}

function getSchedule(doses: DoseEntry[], plan = weeklyPlan, now = '2027-03-10') {
  return calculateSchedule([plan], doses, now.slice(0, 10))!;
}

function getNextDose(doses: DoseEntry[], plan = weeklyPlan) {
  return formatUtc(getSchedule(doses, plan).dueAt);
}

function getReminders(doses: DoseEntry[], now: string, count: number, plan = weeklyPlan) {
  return listReminderTimes(getSchedule(doses, plan, now), Date.parse(now), count).map(formatUtc);
}

afterEach(() => vi.unstubAllEnvs());

describe('next dose', () => {
  it('is the start date before any dose', () => {
    expect(getNextDose([])).toBe('2027-03-01T09:00Z');
  });

  it.each([
    ['2027-03-01T09:00', '2027-03-08T09:00Z'],
    ['2027-03-09T14:00', '2027-03-16T09:00Z'],
    ['2027-06-10T00:30', '2027-06-17T08:00Z'],
    ['2027-02-10T09:00', '2027-02-17T09:00Z'],
  ])('after a dose at %s is %s', (takenAt, expected) => {
    expect(getNextDose([createDose(takenAt)])).toBe(expected);
  });

  it('is the start date of a different medicine', () => {
    const plan = createPlan({ id: 'plan-2', drugName: 'Wegovy', startDate: '2027-03-02' });
    expect(getNextDose([firstDose], plan)).toBe('2027-03-02T09:00Z');
  });

  it('is held to the start date when the last dose belongs to another plan', () => {
    const plan = createPlan({ id: 'plan-2', startDate: '2027-03-20' });
    expect(getNextDose([firstDose], plan)).toBe('2027-03-20T09:00Z');
  });

  it('is unchanged by 16 doses backdated after the latest', () => {
    const earlierDoses = Array.from({ length: 16 }, (_, index) =>
      createDose(`2027-01-${10 + index}T09:00`, { createdAt: 2 + index }),
    );
    expect(getNextDose([firstDose, ...earlierDoses])).toBe('2027-03-08T09:00Z');
  });

  it.each([
    ['TIRZEPATIDE', '2027-03-10T09:00Z'],
    ['Wegovy', '2027-03-08T09:00Z'],
  ])('after an imported dose of %s is %s', (drugName, expected) => {
    expect(getNextDose([firstDose, createImportedDose('2027-03-03T12:00', drugName)])).toBe(
      expected,
    );
  });

  it('counts from the London date of a 22:00 dose when viewed in Dubai', () => {
    const dose = createDose('2027-03-01T22:00');
    vi.stubEnv('TZ', 'Asia/Dubai');
    expect(getDoseDate(dose)).toBe('2027-03-01');
    expect(getNextDose([dose])).toBe('2027-03-08T05:00Z');
  });
});

describe('status', () => {
  it.each([
    ['2027-03-08T08:59:59', 'upcoming'],
    ['2027-03-08T09:00:00', 'due'],
    ['2027-03-09T09:00:00', 'due'],
    ['2027-03-09T09:00:01', 'overdue'],
  ])('at %s is %s', (now, expected) => {
    expect(getScheduleStatus(getSchedule([firstDose]), Date.parse(now))).toBe(expected);
  });

  it.each([
    ['2027-03-10T09:00', 'skipped'],
    ['2027-03-15T08:59', 'skipped'],
    ['2027-03-15T09:00', 'due'],
    ['2027-03-16T09:01', 'overdue'],
  ])('after a skip on 8 March, at %s is %s', (now, expected) => {
    const schedule = getSchedule([firstDose, createSkip('2027-03-08T10:00')]);
    expect(getScheduleStatus(schedule, Date.parse(now))).toBe(expected);
  });
});

describe('skips', () => {
  it('do not enter the next-dose formula', () => {
    const skip = createSkip('2027-03-10T10:00', { plannedDate: '2027-03-08' });
    expect(getNextDose([firstDose, skip])).toBe('2027-03-15T09:00Z');
  });

  it.each([
    [['08'], '2027-03-04', ['03-15', '03-22']],
    [['08', '08'], '2027-03-09', ['03-15', '03-22']],
    [['15', '08'], '2027-03-06', ['03-22', '03-29']],
    [['15'], '2027-03-06', ['03-08', '03-22']],
    [['15'], '2027-03-15', ['03-22', '03-29']],
  ])('of %j March leave, on %s, the reminders %j', (days, today, expectedDates) => {
    const doses = [
      firstDose,
      ...days.map((day) => createSkip('2027-03-03T08:00', { plannedDate: `2027-03-${day}` })),
    ];
    const expected = expectedDates.map((date) => formatUtc(Date.parse(`2027-${date}T09:00`)));
    expect(getReminders(doses, `${today}T08:00`, 2)).toEqual(expected);
    expect(formatUtc(getSchedule(doses, weeklyPlan, today).dueAt)).toBe(expected[0]);
  });

  it('cancel tomorrow’s tablet, also when today’s is taken afterwards', () => {
    const doses = [createSkip('2027-03-01T07:00', { plannedDate: '2027-03-02' }), firstDose];
    expect(getReminders(doses, '2027-03-01T10:00', 1, createPlan({ intervalDays: 1 }))).toEqual([
      '2027-03-03T09:00Z',
    ]);
  });

  it('of one medicine leave another due the same evening', () => {
    const plans = [
      weeklyPlan,
      createPlan({ id: 'plan-2', drugName: 'Wegovy', startDate: '2027-03-08', doseTime: '20:00' }),
    ];
    expect(
      calculateSchedule(plans, [firstDose, createSkip('2027-03-08T10:00')], '2027-03-08'),
    ).toMatchObject({ dueAt: Date.parse('2027-03-08T20:00Z'), skippedDate: null });
  });

  it('end with the next taken dose', () => {
    const doses = [firstDose, createSkip('2027-03-08T09:00'), createDose('2027-03-08T18:00')];
    expect(getSchedule(doses)).toMatchObject({
      dueAt: Date.parse('2027-03-15T09:00Z'),
      skippedDate: null,
    });
  });

  it('under a shorter interval do not cancel the first dose of a longer one', () => {
    const plan = createPlan({ intervalDays: 14 });
    expect(
      getReminders([firstDose, createSkip('2027-03-08T09:00')], '2027-03-09T09:00', 1, plan),
    ).toEqual(['2027-03-15T09:00Z']);
  });

  it('under an earlier plan do not cancel the first dose of a new one', () => {
    const plan = createPlan({ id: 'plan-2', startDate: '2027-03-10' });
    expect(
      getReminders([firstDose, createSkip('2027-03-08T09:00')], '2027-03-09T09:00', 1, plan),
    ).toEqual(['2027-03-10T09:00Z']);
  });
});

describe('reminders', () => {
  it('stay at 20:00 across the spring clock change', () => {
    const plan = createPlan({ doseTime: '20:00' });
    const doses = [createDose('2027-03-22T20:00')];
    expect(getNextDose(doses, plan)).toBe('2027-03-29T19:00Z');
    expect(getReminders(doses, '2027-03-23T09:00', 1, plan)).toEqual(['2027-03-29T19:00Z']);
  });

  it.each([
    ['2027-03-27', ['2027-03-27T01:30Z', '2027-03-28T01:30Z', '2027-03-29T00:30Z']],
    ['2027-10-30', ['2027-10-30T00:30Z', '2027-10-31T00:30Z', '2027-11-01T01:30Z']],
  ])('occur once a day at 01:30 from %s', (startDate, expected) => {
    const plan = createPlan({ intervalDays: 1, doseTime: '01:30', startDate });
    expect(getReminders([], `${startDate}T00:00`, 3, plan)).toEqual(expected);
  });

  it('do not repeat in the repeated autumn hour', () => {
    const plan = createPlan({ intervalDays: 1, doseTime: '01:30' });
    expect(getReminders([], '2027-10-31T01:10Z', 1, plan)).toEqual(['2027-11-01T01:30Z']);
  });

  it('drop the former time when a dose is logged 30 minutes early', () => {
    expect(
      getReminders([firstDose, createDose('2027-03-08T08:30')], '2027-03-08T08:31', 2),
    ).toEqual(['2027-03-15T09:00Z', '2027-03-22T09:00Z']);
  });

  it('follow a changed dose time', () => {
    expect(
      getReminders([firstDose], '2027-03-08T08:00', 2, createPlan({ doseTime: '18:00' })),
    ).toEqual(['2027-03-08T18:00Z', '2027-03-15T18:00Z']);
  });

  it('continue at the interval while overdue', () => {
    expect(getReminders([firstDose], '2027-03-17T09:00', 1)).toEqual(['2027-03-22T09:00Z']);
  });

  it('are absent when switched off', () => {
    expect(getReminders([], '2027-02-01T09:00', 3, createPlan({ remindersOn: false }))).toEqual([]);
  });
});

describe('a skip of a dose that is already logged', () => {
  it.each(['taken', 'skipped'] as const)(
    'does not cancel the next one after a %s dose',
    (status) => {
      const doses = [
        firstDose,
        (status === 'taken' ? createDose : createSkip)('2027-03-08T09:00'),
        createSkip('2027-03-09T09:05', { plannedDate: '2027-03-08' }),
      ];
      expect(getReminders(doses, '2027-03-09T10:00', 1)).toEqual(['2027-03-15T09:00Z']);
    },
  );
});
