import { describe, expect, it } from 'vitest';
import {
  changePlan,
  findCurrentPlan,
  isMarketedStrength,
  isMedicineChange,
  isSameMedicine,
} from '..';
import { createPlan } from './fixtures';

describe('medicines', () => {
  it.each([
    [' MOUNJARO® ', 'mounjaro', true],
    ['Wegovy', 'Semaglutide', true],
    ['Wegovy® tablets', 'wegovy tablets', true],
    ['Zepbound', 'tirzepatide', true],
    ['Trial pen', 'trial  pen', true],
    ['Wegovy', 'Ozempic', false],
    ['Mounjaro', 'semaglutide', false],
    ['Trial pen', 'Other pen', false],
  ])('%j equals %j: %s', (firstName, secondName, expected) => {
    expect(isSameMedicine(firstName, secondName)).toBe(expected);
    expect(isSameMedicine(secondName, firstName)).toBe(expected);
  });

  it.each([
    ['Mounjaro', 7.5, true],
    ['Mounjaro', 25, false],
    ['semaglutide', 25, true],
    ['Rybelsus', 14, false],
    ['Monjaro', 7.5, true],
    ['Monjaro', 75, false],
  ])('%s %d mg is marketed: %s', (drugName, doseMg, expected) => {
    expect(isMarketedStrength(drugName, doseMg)).toBe(expected);
  });
});

describe('current plan', () => {
  const olderPlan = createPlan({ id: 'older', createdAt: 100, updatedAt: 900 });
  const newerPlan = createPlan({ id: 'newer', createdAt: 200, updatedAt: 200 });

  it('is the newest by createdAt', () => {
    expect(findCurrentPlan([newerPlan, olderPlan], '2027-03-10')?.id).toBe('newer');
  });

  it('is absent when the newest is stopped', () => {
    expect(
      findCurrentPlan(
        [olderPlan, { ...newerPlan, active: false, endDate: '2027-03-09' }],
        '2027-03-10',
      ),
    ).toBeUndefined();
  });

  it('does not depend on order when createdAt is equal', () => {
    const [first, second] = [createPlan({ id: 'a' }), createPlan({ id: 'b' })];
    expect([
      findCurrentPlan([first, second], '2027-03-10')?.id,
      findCurrentPlan([second, first], '2027-03-10')?.id,
    ]).toEqual(['b', 'b']);
  });

  it.each([
    [500, 500],
    [50, 201],
  ])('is created at now=%d with createdAt=%d', (now, expected) => {
    expect(
      changePlan([olderPlan, newerPlan], createPlan({ drugName: 'Wegovy' }), now)[0].fields
        .createdAt,
    ).toBe(expected);
  });

  it.each([
    ['tirzepatide', 'injection', false],
    ['Wegovy', 'injection', true],
    ['Mounjaro', 'tablet', true],
  ] as const)('is replaced by %s as %s: %s', (drugName, form, expected) => {
    expect(isMedicineChange(createPlan(), { drugName, form })).toBe(expected);
  });
});
