import { describe, expect, it } from 'vitest';
import { createEntryTime } from '../../time';
import {
  buildDoseFields,
  buildDosePatch,
  findDoubleDoseIds,
  findLastInjection,
  findNearbyDose,
  getDoseForm,
} from '..';
import { createDose, createImportedDose, createPlan, createSkip } from './fixtures';

const weeklyPlan = createPlan();
const records = { plans: [weeklyPlan], doses: [], packs: [] };

describe('findNearbyDose', () => {
  it.each([
    [7, '2027-03-11T20:59', true],
    [7, '2027-03-11T21:01', false],
    [7, '2027-03-06T09:00', true],
    [1, '2027-03-08T20:00', true],
    [1, '2027-03-09T06:00', false],
  ])('with intervalDays=%d, %s is near 8 March 09:00: %s', (intervalDays, takenAt, expected) => {
    const nearbyDose = findNearbyDose(
      [createPlan({ intervalDays })],
      [createDose('2027-03-08T09:00')],
      Date.parse(takenAt),
    );
    expect(nearbyDose !== undefined).toBe(expected);
  });

  it('returns the nearest dose, ignoring skips and imports of other medicines', () => {
    const doses = [
      createDose('2027-03-06T09:00'),
      createDose('2027-03-07T09:00'),
      createSkip('2027-03-08T08:00'),
      createImportedDose('2027-03-08T08:30', 'Metformin'),
    ];
    expect(findNearbyDose([weeklyPlan], doses, Date.parse('2027-03-08T09:00'))?.id).toBe(
      '2027-03-07T09:00',
    );
  });
});

describe('findDoubleDoseIds', () => {
  it('flags both doses from a phone and a watch', () => {
    const doses = [
      createDose('2027-03-08T09:05', { source: 'watch' }),
      createDose('2027-03-01T09:00'),
      createSkip('2027-03-08T09:02'),
      createDose('2027-03-08T09:00'),
    ];
    expect([...findDoubleDoseIds([weeklyPlan], doses)]).toEqual([
      '2027-03-08T09:00',
      '2027-03-08T09:05',
    ]);
  });

  it('does not flag daily tablets that precede a weekly plan', () => {
    const plans = [
      createPlan({ id: 'daily', intervalDays: 1 }),
      createPlan({ startDate: '2027-03-03' }),
    ];
    const doses = [
      createDose('2027-03-01T09:00', { planId: 'daily' }),
      createDose('2027-03-02T09:00', { planId: 'daily' }),
      createDose('2027-03-03T09:00'),
    ];
    expect(findDoubleDoseIds(plans, doses).size).toBe(0);
  });
});

describe('findLastInjection', () => {
  it('returns the latest dose with a site before the given time', () => {
    const doses = [
      createDose('2027-03-01T09:00', { injectionSite: 'armLeft' }),
      createDose('2027-03-08T09:00', { injectionSite: 'thighRight' }),
      createDose('2027-03-15T09:00'),
    ];
    expect(findLastInjection(doses)?.injectionSite).toBe('thighRight');
    expect(findLastInjection(doses, Date.parse('2027-03-08T09:00'))?.injectionSite).toBe('armLeft');
  });
});

describe('dose fields', () => {
  const entryTime = { timestamp: 1_812_000_000_000, utcOffsetMinutes: 60 };

  it('copy the plan and preselect no site', () => {
    expect(buildDoseFields(records, { ...weeklyPlan, entryTime, source: 'watch' }, 42)).toEqual({
      planId: 'plan-1',
      drugName: 'Mounjaro',
      doseMg: 5,
      takenAt: 1_812_000_000_000,
      utcOffsetMinutes: 60,
      hasTime: true,
      status: 'taken',
      skipReason: null,
      injectionSite: null,
      source: 'watch',
      importBatchId: null,
      plannedDate: null,
      packId: null,
      note: null,
      createdAt: 42,
    });
  });

  it.each([
    ['taken', { injectionSite: 'armLeft', skipReason: null }],
    ['skipped', { injectionSite: null, skipReason: 'Unwell' }],
  ] as const)('of a %s dose are %j', (status, expected) => {
    expect(
      buildDoseFields(
        records,
        { ...weeklyPlan, entryTime, status, injectionSite: 'armLeft', skipReason: 'Unwell' },
        1,
      ),
    ).toMatchObject(expected);
  });

  it.each([
    ['2027-06-02T12:00', false],
    ['2027-03-01T08:15', true],
  ])('of a date-only dose moved to %s have hasTime=%s', (dateTime, expected) => {
    const dose = createDose('2027-03-01T12:00', { hasTime: false });
    expect(
      buildDosePatch(records, dose, { ...dose, entryTime: createEntryTime(Date.parse(dateTime)) })
        .hasTime,
    ).toBe(expected);
  });

  it('give an imported dose the form of its brand', () => {
    expect(getDoseForm(createImportedDose('2027-03-01T12:00', 'rybelsus'), [weeklyPlan])).toBe(
      'tablet',
    );
  });
});
