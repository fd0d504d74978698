import { expect, it } from 'vitest';
import { createCheckinFormSchema, getCheckinId, hasAnyAnswer, toggleSymptom } from '..';

const VALUES = {
  mood: null,
  energy: null,
  appetite: null,
  foodNoise: null,
  isPeriodDay: false,
  symptoms: [],
  note: '  ',
};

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
  [{}, false],
  [{ mood: 1 }, true],
  [{ energy: 1 }, true],
  [{ appetite: 1 }, true],
  [{ foodNoise: 1 }, true],
  [{ isPeriodDay: true }, true],
  [{ symptoms: ['nausea'] }, true],
  [{ note: 'Tired' }, true],
])('with %j, hasAnyAnswer=%s', (answer, expected) => {
  expect(hasAnyAnswer(createCheckinFormSchema().parse({ ...VALUES, ...answer }))).toBe(expected);
});

it('explains a note that is too long', () => {
  const { error } = createCheckinFormSchema().safeParse({ ...VALUES, note: 'a'.repeat(2001) });
  expect(error?.issues.map(({ message }) => message)).toEqual(['Use 2000 characters or fewer.']);
});

it('accepts an edit of a note that a merge took past the limit', () => {
  const note = 'a'.repeat(3001);
  expect(createCheckinFormSchema(note).parse({ ...VALUES, note: `${note}b` }).note).toHaveLength(
    3002,
  );
});
