import { expect, it } from 'vitest';
import {
  createDose,
  createImportedDose,
  createPlan,
  createSkip,
} from '../../medication/__tests__/fixtures';
import { applyUpgrade, createDoses, describePeriods, getDueDate } from './support';

it('keeps the next dose when the interval was lengthened after a skip', () => {
  const records = applyUpgrade(
    [createPlan({ intervalDays: 14, updatedAt: Date.parse('2027-04-01T12:00') })],
    [...createDoses('2027-03-01', 4), createSkip('2027-03-29T09:00', { plannedDate: null })],
  );
  expect(getDueDate(records, '2027-04-02')).toBe('2027-04-05');
});

it('keeps the start date that postponed the dose after an imported one', () => {
  const records = applyUpgrade(
    [createPlan({ doseMg: 7.5, startDate: '2027-03-25' })],
    [createDose('2027-03-01T09:00'), createImportedDose('2027-03-08T09:00', 'Mounjaro')],
  );
  expect(getDueDate(records, '2027-03-12')).toBe('2027-03-25');
});

it('keeps the start date chosen for a strength whose first dose was late', () => {
  const records = applyUpgrade(
    [createPlan({ startDate: '2027-03-15' })],
    [...createDoses('2027-03-01', 2, { doseMg: 2.5 }), createDose('2027-03-17T09:00')],
  );
  expect(describePeriods(records)).toEqual([
    'Mounjaro 2.5/7 2027-03-01 2027-03-14',
    'Mounjaro 5/7 2027-03-15 null',
  ]);
});

it.each([
  ['edited after its doses were logged', 2, '2027-03-01'],
  ['chosen before its doses were backdated', 1, '2027-03-22'],
])('dates a plan whose start was %s', (_, updatedAt, expected) => {
  const records = applyUpgrade(
    [createPlan({ startDate: '2027-03-22', updatedAt })],
    createDoses('2027-03-01', 3),
  );
  expect(describePeriods(records)).toEqual([`Mounjaro 5/7 ${expected} null`]);
  expect(getDueDate(records, '2027-03-16')).toBe('2027-03-22');
});

it('does not start a strength with a skip on the day of another strength’s dose', () => {
  const records = applyUpgrade(
    [createPlan({ doseMg: 7.5 })],
    [
      ...createDoses('2027-03-01', 2),
      createSkip('2027-03-08T20:00', { doseMg: 7.5, plannedDate: null }),
    ],
  );
  expect(describePeriods(records)).toEqual([
    'Mounjaro 5/7 2027-03-01 2027-03-08',
    'Mounjaro 7.5/7 2027-03-09 null',
  ]);
});

it('does not let a skip cancel the first dose of the next medicine', () => {
  const records = applyUpgrade(
    [
      createPlan(),
      createPlan({ id: 'plan-2', createdAt: 2, drugName: 'Wegovy', startDate: '2027-03-08' }),
    ],
    [createDose('2027-03-01T09:00'), createSkip('2027-03-08T08:00', { plannedDate: null })],
  );
  expect(getDueDate(records, '2027-03-08')).toBe('2027-03-08');
});

it('keeps the skip of a new medicine’s first dose after a skip of the old one', () => {
  const wegovy = { drugName: 'Wegovy', planId: 'plan-2', plannedDate: null };
  const records = applyUpgrade(
    [
      createPlan(),
      createPlan({ id: 'plan-2', createdAt: 2, drugName: 'Wegovy', startDate: '2027-03-11' }),
    ],
    [
      createDose('2027-03-01T09:00'),
      createSkip('2027-03-08T09:00', { plannedDate: null }),
      createSkip('2027-03-10T09:00', wegovy),
    ],
  );
  expect(getDueDate(records, '2027-03-11')).toBe('2027-03-18');
});
