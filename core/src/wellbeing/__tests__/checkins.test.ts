import { expect, it } from 'vitest';
import { createCheckinFormSchema, getCheckinId, toggleSymptom } from '..';

const VALUES = { mood: 4, energy: 2, symptoms: ['nausea'], note: '  ' };

it('derives one id per date', () => {
  const ids = ['2027-03-08', '2027-03-08', '2027-03-09'].map(getCheckinId);
  expect(new Set(ids).size).toBe(2);
});

it('toggles a symptom and keeps the listed order', () => {
  expect(toggleSymptom(['heartburn'], 'nausea')).toEqual(['nausea', 'heartburn']);
  expect(toggleSymptom(['nausea', 'heartburn'], 'nausea')).toEqual(['heartburn']);
});

it('stores a blank note as null', () => {
  expect(createCheckinFormSchema().parse(VALUES)).toEqual({ ...VALUES, note: null });
});

it.each([
  [{ mood: null }, 'Choose your mood.'],
  [{ energy: null }, 'Choose your energy.'],
  [{ note: 'a'.repeat(2001) }, 'Use 2000 characters or fewer.'],
])('explains invalid values %#', (overrides, expectedMessage) => {
  const { error } = createCheckinFormSchema().safeParse({ ...VALUES, ...overrides });
  expect(error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
