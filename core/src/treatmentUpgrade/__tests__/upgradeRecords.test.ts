import { expect, it } from 'vitest';
import { upgradeTreatmentRecords } from '..';
import {
  calculateSchedule,
  findCurrentPlan,
  findDoubleDoseIds,
  listTreatmentBreaks,
} from '../../medication';
import {
  createDose,
  createPack,
  createPlan,
  createSkip,
} from '../../medication/__tests__/fixtures';
import { applyUpgrade, createDoses, describePeriods, getDueDate } from './support';

const titrationDoses = [
  ...createDoses('2027-03-01', 4, { doseMg: 2.5 }),
  ...createDoses('2027-03-29', 2),
];

it('changes nothing for a plan that was never edited', () => {
  expect(
    upgradeTreatmentRecords({
      plans: [createPlan()],
      doses: createDoses('2027-03-01', 5),
      packs: [],
    }),
  ).toEqual([]);
});

it('takes past strengths from the logged doses, and keeps the current plan’s id', () => {
  const records = applyUpgrade([createPlan()], titrationDoses);
  expect(describePeriods(records)).toEqual([
    'Mounjaro 2.5/7 2027-03-01 2027-03-28',
    'Mounjaro 5/7 2027-03-29 null',
  ]);
  expect(findCurrentPlan(records.plans, '2027-04-06').id).toBe('plan-1');
  expect(getDueDate(records, '2027-04-06')).toBe('2027-04-12');
  expect(applyUpgrade([createPlan()], [...titrationDoses].reverse()).plans).toEqual(records.plans);
});

it('starts a strength that has no dose yet on the day of the edit', () => {
  const records = applyUpgrade(
    [createPlan({ doseMg: 7.5, updatedAt: Date.parse('2027-04-08T12:00Z') })],
    titrationDoses,
  );
  expect(describePeriods(records).slice(1)).toEqual([
    'Mounjaro 5/7 2027-03-29 2027-04-07',
    'Mounjaro 7.5/7 2027-04-08 null',
  ]);
  expect(getDueDate(records, '2027-04-09')).toBe('2027-04-12');
});

it('keeps the effect of an edit that was queued with the first start date', () => {
  const { plans } = applyUpgrade([createPlan()], titrationDoses);
  const mergedPlans = plans.map((plan) =>
    plan.id === 'plan-1' ? createPlan({ doseMg: 7.5 }) : plan,
  );
  expect(describePeriods({ plans: mergedPlans })).toEqual([
    'Mounjaro 2.5/7 2027-03-01 2027-03-28',
    'Mounjaro 7.5/7 2027-03-29 null',
  ]);
});

it('keeps weekly doses weekly after the interval became 14', () => {
  const records = applyUpgrade([createPlan({ intervalDays: 14 })], createDoses('2027-03-01', 6));
  expect(describePeriods(records)).toEqual([
    'Mounjaro 5/7 2027-03-01 2027-04-05',
    'Mounjaro 5/14 2027-04-06 null',
  ]);
  expect(findDoubleDoseIds(records.plans, records.doses).size).toBe(0);
  expect(getDueDate(records, '2027-04-06')).toBe('2027-04-19');
});

it('splits one strength at a 12-week break, whose date and reason stay unknown', () => {
  const records = applyUpgrade(
    [createPlan()],
    [...createDoses('2027-03-01', 2), ...createDoses('2027-06-07', 2)],
  );
  expect(describePeriods(records)).toEqual([
    'Mounjaro 5/7 2027-03-01 2027-03-08',
    'Mounjaro 5/7 2027-06-07 null',
  ]);
  expect(listTreatmentBreaks(records.plans)).toEqual([
    { startDate: '2027-03-09', endDate: '2027-06-06', reason: null },
  ]);
});

it('keeps the first dose of a new medicine on the date that was shown', () => {
  const wegovy = createPlan({
    id: 'plan-2',
    createdAt: 2,
    drugName: 'Wegovy',
    doseMg: 1,
    startDate: '2027-03-09',
  });
  const records = applyUpgrade([createPlan(), wegovy], createDoses('2027-03-01', 2));
  expect(describePeriods(records)).toEqual([
    'Mounjaro 5/7 2027-03-01 2027-03-08',
    'Wegovy 1/7 2027-03-15 null',
  ]);
  expect(getDueDate(records, '2027-03-10')).toBe('2027-03-15');
  expect(listTreatmentBreaks(records.plans)).toEqual([]);
});

it('revives no replaced plan when the newest is stopped', () => {
  const stoppedPlan = createPlan({ id: 'plan-2', createdAt: 2, drugName: 'Wegovy', active: false });
  const { plans, doses } = applyUpgrade([createPlan(), stoppedPlan], createDoses('2027-03-01', 2));
  expect(calculateSchedule(plans, doses, '2027-03-08')).toBeUndefined();
});

it.each([
  [['08'], '2027-03-15'],
  [['06'], '2027-03-15'],
  [['04'], '2027-03-08'],
  [['13'], '2027-03-15'],
  [['07', '08'], '2027-03-15'],
  [['08', '09'], '2027-03-15'],
  [['08', '14'], '2027-03-22'],
  [['15', '08'], '2027-03-22'],
  [['16'], '2027-03-22'],
])('keeps the effect of skips on %j March: the next reminder is on %s', (days, expected) => {
  const skips = days.map((day) => createSkip(`2027-03-${day}T08:00`, { plannedDate: null }));
  expect(
    getDueDate(
      applyUpgrade([createPlan()], [...createDoses('2027-03-01', 1), ...skips]),
      '2027-03-16',
    ),
  ).toBe(expected);
});

it('assigns doses to pens, and leaves the strength of a mixed pen unknown', () => {
  const { doses, packs } = applyUpgrade([createPlan()], titrationDoses, [
    createPack({ doseMg: null, doseCount: 2 }),
    createPack({ doseMg: null, id: 'pack-2', createdAt: 11, openedDate: '2027-03-22' }),
  ]);
  expect(doses.map(({ packId }) => packId)).toEqual([
    'pack-1',
    'pack-1',
    null,
    'pack-2',
    'pack-2',
    'pack-2',
  ]);
  expect(packs).toMatchObject([
    { doseMg: 2.5, isFinished: true },
    { doseMg: null, isFinished: false },
  ]);
});

const wegovyPlan = createPlan({
  id: 'plan-2',
  createdAt: 2,
  drugName: 'Wegovy',
  startDate: '2027-03-09',
});

it('keeps the next dose when an earlier one was backdated under a new medicine', () => {
  const backdatedDose = createDose('2027-03-01T09:00', { drugName: 'Wegovy', planId: 'plan-2' });
  const records = applyUpgrade(
    [createPlan(), wegovyPlan],
    [backdatedDose, createDose('2027-03-08T09:00')],
  );
  expect(getDueDate(records, '2027-03-10')).toBe('2027-03-15');
});

it('does not start tracking supply from the pen of an earlier medicine', () => {
  const { packs } = applyUpgrade([createPlan(), wegovyPlan], createDoses('2027-03-01', 2), [
    createPack(),
  ]);
  expect(packs).toMatchObject([{ isFinished: true }]);
});

it('keeps a start date that was postponed after a skip', () => {
  const skip = createSkip('2027-03-01T09:00', { doseMg: 2.5, plannedDate: null });
  const records = applyUpgrade([createPlan({ startDate: '2027-03-25' })], [skip]);
  expect(getDueDate(records, '2027-03-04')).toBe('2027-03-25');
});

it('cancels one dose for two skips of one day', () => {
  const skips = ['08', '09'].map((hour) =>
    createSkip(`2027-03-13T${hour}:00`, { plannedDate: null }),
  );
  const records = applyUpgrade([createPlan()], [...createDoses('2027-03-01', 1), ...skips]);
  expect(getDueDate(records, '2027-03-13')).toBe('2027-03-15');
});

it('keeps the current plan when an imported dose precedes its edited start date', () => {
  const { plans } = applyUpgrade(
    [
      createPlan({ active: false }),
      createPlan({ id: 'plan-2', createdAt: 2, startDate: '2027-04-05' }),
    ],
    [
      ...createDoses('2027-03-01', 2, { doseMg: 2.5 }),
      ...createDoses('2027-03-15', 2, { planId: 'plan-2' }),
      createDose('2027-03-28T09:00', { source: 'import', planId: null }),
    ],
  );
  expect(findCurrentPlan(plans, '2027-04-05').id).toBe('plan-2');
});
