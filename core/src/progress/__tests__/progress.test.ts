import { describe, expect, it } from 'vitest';
import { DEFAULT_PROFILE, profileSchema } from '../../entities';
import { createDose, createSkip } from '../../medication/__tests__/fixtures';
import { addDays } from '../../time';
import { convertStonesToKg } from '../../units';
import {
  calculateMilestones,
  findNewMilestone,
  listStrengthChanges,
  summarizeFluids,
  summarizeNutrient,
} from '..';
import { createWeight } from './fixtures';

describe('calculateMilestones', () => {
  function getMilestones(values, profile = {}) {
    return calculateMilestones(
      values.map((value, index) => createWeight(addDays('2027-01-01', index), value)),
      { heightCm: 170, goalWeightKg: 82, weightUnit: 'kg', progressStartDate: null, ...profile },
    );
  }

  it('counts from progressStartDate, between the weights as displayed', () => {
    const profile = { progressStartDate: '2027-01-02' };
    expect(getMilestones([120, 99.96, 95.04], profile)).toMatchObject({
      stoneCount: 1,
      remainingKg: 5,
    });
  });

  it.each([
    [[100], { status: 'towardStone', stoneCount: 0, remainingKg: 5 }],
    [[100, 103], { status: 'towardStone', stoneCount: 0, remainingKg: 8 }],
    [[100, 90], { status: 'towardStone', stoneCount: 2, remainingKg: 5 }],
    [[100, 90, 92], { status: 'towardStone', stoneCount: 2, remainingKg: 7 }],
    [[100, 84], { status: 'towardGoal', stoneCount: 3, remainingKg: 2 }],
    [[100, 70], { status: 'maintaining', stoneCount: 3, goalWeightKg: 82 }],
    [[100, 82, 83.5], { status: 'maintaining', stoneCount: 3, goalWeightKg: 82 }],
    [[100, 82, 86], { status: 'towardGoal', stoneCount: 3, remainingKg: 4 }],
    [[100, 53], null],
    [[80, 74], null],
    [[], null],
  ])('summarises %j kg as %j', (values, expected) => {
    expect(getMilestones(values)).toEqual(expected);
  });

  it('adds a stone at exactly 14 lb', () => {
    const getStoneCount = (pounds) =>
      getMilestones([convertStonesToKg(16, 3), convertStonesToKg(15, pounds)], {
        weightUnit: 'stLb',
      }).stoneCount;
    expect([getStoneCount(3.1), getStoneCount(3)]).toEqual([0, 1]);
  });

  it('offers no stone without a height and an allowed goal', () => {
    const expected = { status: 'needsDetails', stoneCount: 0 };
    expect(getMilestones([100, 90], { heightCm: null })).toEqual(expected);
    expect(getMilestones([100, 90], { goalWeightKg: null })).toEqual(expected);
    expect(getMilestones([100, 90], { goalWeightKg: 50 })).toBeNull();
  });
});

it.each([
  [[100, 96], [95], {}, 'stone'],
  [[100, 96], [95, 96], {}, 'stone'],
  [[100, 96], [95], { dismissedMilestoneCount: 1 }, undefined],
  [[100, 96], [95], { dismissedMilestoneCount: 3 }, 'stone'],
  [[100, 94, 97], [95], {}, undefined],
  [[100, 94], [], {}, undefined],
  [[100, 84], [82], {}, 'goal'],
  [[100, 82, 86], [82], { dismissedGoalWeightKg: 82 }, undefined],
  [[100, 84], [82], { dismissedGoalWeightKg: 90 }, 'goal'],
  [[100, 84], [53], {}, undefined],
])(
  'after %j kg, new weights of %j with %j give a milestone of type %s',
  (earlier, recent, fields, expected) => {
    const weights = [
      ...earlier.map((value, index) => createWeight(addDays('2027-03-03', index), value)),
      ...recent.map((value, index) => createWeight(addDays('2027-03-06', index), value)),
    ];
    const profile = {
      ...DEFAULT_PROFILE,
      heightCm: 170,
      goalWeightKg: 82,
      weightUnit: 'kg',
      ...fields,
    };
    expect(findNewMilestone(weights, profile, '2027-03-08')?.type).toBe(expected);
  },
);

it('stores no profile whose goal is below a BMI of 18.5', () => {
  const isValid = (goalWeightKg) =>
    profileSchema.safeParse({ ...DEFAULT_PROFILE, heightCm: 170, goalWeightKg }).success;
  expect([isValid(53.4), isValid(53.5)]).toEqual([false, true]);
});

it('measures each strength between the readings nearest to its ends', () => {
  const changes = listStrengthChanges(
    [
      createDose('2027-01-04T09:00', { doseMg: 2.5 }),
      createSkip('2027-01-11T09:00'),
      createDose('2027-01-18T09:00', { doseMg: 2.5 }),
      createDose('2027-01-25T09:00'),
      createDose('2027-02-01T09:00', { doseMg: 7.5 }),
    ],
    [
      createWeight('2026-10-01', 110),
      createWeight('2027-01-02', 100),
      createWeight('2027-01-24', 97),
      { ...createWeight('2027-01-31', 69), correctedValue: 96 },
    ],
    [],
    'kg',
  );
  expect(
    changes.map(({ firstDose, doseCount, changeKg }) => [firstDose.doseMg, doseCount, changeKg]),
  ).toEqual([
    [2.5, 2, -3],
    [5, 1, -1],
    [7.5, 1, null],
  ]);
});

describe('weekly values', () => {
  const WEEKS = [
    { startDate: '2027-05-24', endDate: '2027-05-30' },
    { startDate: '2027-05-31', endDate: '2027-06-06' },
    { startDate: '2027-06-07', endDate: '2027-06-13' },
  ];
  const createEntry = (dateTime, fields) => ({
    at: Date.parse(dateTime),
    utcOffsetMinutes: 60,
    ...fields,
  });

  it('averages logged days, in weeks that start on the entry’s own Monday', () => {
    const entries = [
      createEntry('2027-06-05T10:00', { ml: 1000 }),
      createEntry('2027-06-06T23:30', { ml: 2000 }),
      createEntry('2027-06-07T00:30', { ml: 250 }),
    ];
    expect(WEEKS.map((week) => summarizeFluids(entries, week, 'ml'))).toMatchObject([
      { average: null, days: [] },
      { average: 1500, days: [{}, {}] },
      { average: 250, days: [{}] },
    ]);
  });

  it('never counts unknown protein as zero', () => {
    const entries = [
      createEntry('2027-06-01T10:00', { proteinG: null }),
      createEntry('2027-06-08T10:00', { proteinG: 40 }),
      createEntry('2027-06-08T13:00', { proteinG: null }),
    ];
    expect(
      WEEKS.slice(1).map((week) => summarizeNutrient(entries, week, 'proteinG')),
    ).toMatchObject([
      { average: null, days: [{}] },
      { average: 40, isPartial: true },
    ]);
  });
});
