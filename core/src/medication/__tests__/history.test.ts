import { describe, expect, it } from 'vitest';
import {
  buildDoseFields,
  calculateSchedule,
  findDoubleDoseIds,
  findPlanOnDate,
  listCountedDoses,
  listPlanPeriods,
  listSkippableDates,
  listTreatmentBreaks,
  listUnloggedDoses,
  listUpcomingDoses,
} from '..';
import { addDays, createEntryTime, toLocalDate } from '../../time';
import { createDose, createPack, createPlan, createSkip } from './fixtures';

const weeklyPlan = createPlan();
const firstDose = createDose('2027-03-01T09:00');
const createNextPlan = (overrides) => createPlan({ id: 'plan-2', createdAt: 2, ...overrides });
const createWeeklyDoses = (count, overrides = {}) =>
  Array.from({ length: count }, (_, index) =>
    createDose(`${addDays('2027-03-01', 7 * index)}T09:0${9 - index}`, overrides),
  );

function getDueDate(plans, doses, today) {
  const schedule = calculateSchedule(plans, doses, today);
  return schedule && toLocalDate(schedule.dueAt);
}

function logDose(records, dateTime, details = {}, loggedAt = dateTime) {
  return buildDoseFields(
    { plans: [weeklyPlan], doses: [], packs: [], ...records },
    { ...weeklyPlan, entryTime: createEntryTime(Date.parse(dateTime)), ...details },
    Date.parse(loggedAt),
  );
}

describe('plan periods', () => {
  const pausedPlan = createPlan({ active: false, endDate: '2027-03-09', endReason: 'paused' });
  const plans = [createNextPlan({ startDate: '2027-06-01' }), pausedPlan];

  it('leave a break between them', () => {
    expect(listPlanPeriods(plans).map(({ startDate, endDate }) => [startDate, endDate])).toEqual([
      ['2027-03-01', '2027-03-09'],
      ['2027-06-01', null],
    ]);
    expect(listTreatmentBreaks(plans)).toEqual([
      { startDate: '2027-03-10', endDate: '2027-05-31', reason: 'paused' },
    ]);
    expect(
      ['2027-02-28', '2027-03-09', '2027-03-10', '2027-06-01'].map(
        (date) => findPlanOnDate(plans, date)?.id,
      ),
    ).toEqual([undefined, 'plan-1', undefined, 'plan-2']);
  });

  it('plan no dose during a pause, and restart on the restart’s date', () => {
    expect(getDueDate([pausedPlan], createWeeklyDoses(2), '2027-03-08')).toBeUndefined();
    expect(getDueDate(plans, createWeeklyDoses(2), '2027-03-08')).toBe('2027-06-01');
  });

  it('never restart before the last dose plus the interval', () => {
    const restart = createNextPlan({ startDate: '2027-03-12' });
    expect(getDueDate([pausedPlan, restart], createWeeklyDoses(2), '2027-03-12')).toBe(
      '2027-03-15',
    );
  });

  it('keep the old strength until a future change', () => {
    const change = createNextPlan({ doseMg: 7.5, startDate: '2027-03-15' });
    const schedule = calculateSchedule([weeklyPlan, change], [firstDose], '2027-03-02');
    expect(
      listUpcomingDoses(schedule, Date.parse('2027-03-02'), 2).map(({ date, plan }) => [
        date,
        plan.doseMg,
      ]),
    ).toEqual([
      ['2027-03-08', 5],
      ['2027-03-15', 7.5],
    ]);
  });

  it.each([
    [7, 14, '2027-03-03', '2027-03-02', '2027-03-15'],
    [7, 14, '2027-03-10', '2027-03-02', '2027-03-08'],
    [7, 14, '2027-03-10', '2027-03-10', '2027-03-15'],
    [14, 7, '2027-03-03', '2027-03-03', '2027-03-08'],
    [14, 7, '2027-03-12', '2027-03-12', '2027-03-12'],
  ])(
    'from intervalDays=%d to %d on %s give, on %s, a dose on %s',
    (intervalDays, nextIntervalDays, startDate, today, expected) => {
      const changedPlans = [
        createPlan({ intervalDays }),
        createNextPlan({ intervalDays: nextIntervalDays, startDate }),
      ];
      expect(getDueDate(changedPlans, [firstDose], today)).toBe(expected);
    },
  );

  it('judge past doses by the interval that held then', () => {
    const change = createNextPlan({ intervalDays: 14, startDate: '2027-04-06' });
    expect(findDoubleDoseIds([weeklyPlan, change], createWeeklyDoses(6)).size).toBe(0);
  });

  it('move nothing when the name is corrected', () => {
    expect(getDueDate([weeklyPlan], [{ ...firstDose, drugName: 'Monjaro' }], '2027-03-02')).toBe(
      '2027-03-08',
    );
  });
});

describe('proposed links', () => {
  const dailyPlan = createPlan({ intervalDays: 1, doseTime: '07:30' });
  const skip = { status: 'skipped', skipReason: 'Unwell' };

  it('name yesterday’s missed tablet and leave today’s due', () => {
    const doses = [createDose('2027-03-28T07:30')];
    const fields = logDose({ plans: [dailyPlan], doses }, '2027-03-30T07:35', skip);
    expect(fields.plannedDate).toBe('2027-03-29');
    expect(getDueDate([dailyPlan], [...doses, fields], '2027-03-30')).toBe('2027-03-30');
  });

  it.each([
    ['2027-03-04T12:00', '2027-03-04T12:00', '2027-03-08'],
    ['2027-03-13T12:00', '2027-03-13T12:00', '2027-03-08'],
    ['2027-03-16T08:00', '2027-03-16T08:00', '2027-03-15'],
    ['2027-03-15T09:00', '2027-03-20T12:00', '2027-03-15'],
  ])('of a skip dated %s and logged at %s name %s', (dateTime, loggedAt, expected) => {
    expect(logDose({ doses: [firstDose] }, dateTime, skip, loggedAt).plannedDate).toBe(expected);
  });

  it.each([
    ['2027-03-08T12:00', '2027-03-08'],
    ['2027-03-10T12:00', '2027-03-08'],
    ['2027-03-14T12:00', '2027-03-15'],
  ])('of a second skip at %s name %s', (dateTime, expected) => {
    const doses = [firstDose, createSkip('2027-03-08T09:00')];
    expect(logDose({ doses }, dateTime, skip).plannedDate).toBe(expected);
  });

  it('offer the missed doses and those of the next two weeks', () => {
    expect(
      listSkippableDates(
        { plans: [weeklyPlan], doses: [firstDose] },
        createSkip('2027-03-10T12:00'),
      ),
    ).toEqual(['2027-03-08', '2027-03-15', '2027-03-22']);
  });

  it('take a dose from a pen that was recorded the day after it', () => {
    const packs = [
      createPack(),
      createPack({ id: 'pack-2', createdAt: 11, openedDate: '2027-03-30' }),
    ];
    const doses = createWeeklyDoses(4, { packId: 'pack-1' });
    expect(logDose({ packs, doses }, '2027-03-29T09:00').packId).toBe('pack-2');
  });

  it.each([
    { doseMg: 2.5 },
    { doseCount: 1 },
    { isFinished: true },
    { openedDate: null },
    { drugName: 'Wegovy' },
  ])('name no pen with %j', (overrides) => {
    const records = {
      packs: [createPack(overrides)],
      doses: createWeeklyDoses(1, { packId: 'pack-1' }),
    };
    expect(logDose(records, '2027-03-08T09:00').packId).toBeNull();
  });
});

describe('adherence', () => {
  it('counts a dose that was skipped twice and then taken once, as taken', () => {
    const skips = [createSkip('2027-03-08T09:00'), createSkip('2027-03-08T10:00')];
    const takenDose = createDose('2027-03-09T09:00');
    expect(listCountedDoses([weeklyPlan], skips)).toEqual([skips[1]]);
    expect(listCountedDoses([weeklyPlan], [...skips, takenDose])).toEqual([takenDose]);
    expect(listCountedDoses([createPlan({ intervalDays: 1 })], [...skips, takenDose])).toEqual([
      skips[1],
      takenDose,
    ]);
  });

  it.each([
    [14, '2027-03-10', '2027-03-15', ['2027-03-08', '2027-03-15', '2027-03-29']],
    [10, '2027-03-10', '2027-03-11', ['2027-03-08', '2027-03-11', '2027-03-21']],
    [10, '2027-03-20', '2027-03-08', ['2027-03-08', '2027-03-15', '2027-03-25']],
  ])(
    'lists the overdue date when intervalDays=%d applies from %s to a late dose',
    (intervalDays, startDate, expectedDueDate, expectedDates) => {
      const plans = [weeklyPlan, createNextPlan({ intervalDays, startDate })];
      expect(getDueDate(plans, [firstDose], '2027-03-31')).toBe(expectedDueDate);
      expect(
        listUnloggedDoses(plans, [firstDose], Date.parse('2027-03-31')).map(({ date }) => date),
      ).toEqual(expectedDates);
    },
  );

  it('keeps a skip in force when the dose before it is taken a day late', () => {
    const doses = [
      createSkip('2027-03-05T09:00', { plannedDate: '2027-03-15' }),
      createDose('2027-03-09T09:00'),
      firstDose,
    ];
    expect(calculateSchedule([weeklyPlan], doses, '2027-03-18').skippedDate).toBe('2027-03-15');
    expect(getDueDate([weeklyPlan], doses, '2027-03-18')).toBe('2027-03-23');
    expect(listUnloggedDoses([weeklyPlan], doses, Date.parse('2027-03-18'))).toEqual([]);
  });

  it('lists planned doses that were neither taken, even late, nor skipped', () => {
    const doses = [
      firstDose,
      createDose('2027-03-10T09:00'),
      createSkip('2027-03-17T09:00'),
      createDose('2027-03-31T09:00'),
    ];
    expect(
      listUnloggedDoses([weeklyPlan], doses, Date.parse('2027-04-15T08:00')).map(
        ({ date }) => date,
      ),
    ).toEqual(['2027-03-24', '2027-04-07']);
  });
});
