import { describe, expect, it } from 'vitest';
import { createEntryTime } from '../../time';
import { createDoseFormSchema, createPlanFormSchema } from '..';
import { createPlan } from './fixtures';

describe('plan form', () => {
  const values = { ...createPlan(), drugName: ' Trial pen ', doseMg: '2,5', intervalDays: '90' };

  it('accepts any name and a decimal comma', () => {
    expect(createPlanFormSchema().parse(values)).toMatchObject({
      drugName: 'Trial pen',
      doseMg: 2.5,
      intervalDays: 90,
    });
  });

  it.each([
    ['drugName', ' ', 'Enter the name of your medicine.'],
    ['doseMg', '250', 'Enter a number above 0 and no more than 100.'],
    ['doseMg', '0', 'Enter a number above 0 and no more than 100.'],
    ['doseMg', '', 'Enter a number above 0 and no more than 100.'],
    ['doseMg', '0.0001', 'Use no more than 3 decimal places.'],
    ['intervalDays', '0', 'Enter a whole number of days from 1 to 90.'],
    ['intervalDays', '91', 'Enter a whole number of days from 1 to 90.'],
    ['intervalDays', '3.5', 'Enter a whole number of days from 1 to 90.'],
  ])('refuses %s=%j', (name, value, message) => {
    const { error } = createPlanFormSchema().safeParse({ ...values, [name]: value });
    expect(error?.issues).toMatchObject([{ path: [name], message }]);
  });
});

describe('dose form', () => {
  const schema = createDoseFormSchema(() => 1_812_000_000_000);
  const values = {
    drugName: 'Mounjaro',
    note: '',
    doseMg: '5',
    status: 'taken',
    skipReason: '',
    injectionSite: null,
    entryTime: null,
  };

  it('uses the time of submission by default', () => {
    expect(schema.parse(values).entryTime).toEqual({
      timestamp: 1_812_000_000_000,
      utcOffsetMinutes: 60,
    });
  });

  it.each([
    [
      'entryTime',
      { entryTime: createEntryTime(Date.parse('2072-03-01T09:00')) },
      'Choose a time that is not in the future.',
    ],
    ['skipReason', { status: 'skipped', skipReason: ' ' }, 'Choose a reason or write your own.'],
  ])('reports an invalid %s', (name, overrides, message) => {
    expect(schema.safeParse({ ...values, ...overrides }).error?.issues).toMatchObject([
      { path: [name], message },
    ]);
  });
});
