import { expect, it } from 'vitest';
import { findGoalOnDate, listGoalChanges } from '..';
import { DEFAULT_PROFILE } from '../../entities';

it('applies each goal from the day on which it was set', () => {
  let profile = DEFAULT_PROFILE;
  const changes = [];
  for (const [date, goals] of [
    ['2027-03-08', { waterGoalMl: 2500, proteinGoalG: 80 }],
    ['2027-03-08', { waterGoalMl: 2400 }],
    ['2027-03-10', { waterGoalMl: 1800, proteinGoalG: 80 }],
  ] as const) {
    changes.push(...listGoalChanges(profile, changes, goals, date).map(({ fields }) => fields));
    profile = { ...profile, ...goals };
  }
  const dates = ['2027-03-07', '2027-03-08', '2027-03-09', '2027-03-10'];
  const listGoals = (field) => dates.map((date) => findGoalOnDate(profile, changes, field, date));
  expect(listGoals('waterGoalMl')).toEqual([2000, 2400, 2400, 1800]);
  expect(listGoals('proteinGoalG')).toEqual([null, 80, 80, 80]);
  expect(changes).toHaveLength(3);
});
