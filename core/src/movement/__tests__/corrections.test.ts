import { expect, it } from 'vitest';
import { createWorkoutCorrection, findWeeklyTarget, findWorkoutAnomaly } from '..';

const VALUES = {
  type: 'run',
  start: 0,
  end: 1_800_000,
  utcOffsetMinutes: 0,
  pausedSec: 0,
  distanceM: 5000,
};

function applyCorrection(workout, fields) {
  return {
    ...workout,
    ...createWorkoutCorrection({ ...workout, records: [workout] }, { ...workout, ...fields }),
  };
}

it.each([
  [{}, null],
  [{ distanceM: 1_287_475 }, 'tooFast'],
  [{ type: 'walk', distanceM: 8000 }, 'tooFast'],
  [{ type: 'ride', distanceM: 20_000 }, null],
  [{ end: 0, distanceM: null }, 'tooShort'],
  [{ end: 36_000_000 }, 'tooLong'],
])('classifies a workout with %j as %s', (fields, expected) => {
  expect(findWorkoutAnomaly({ ...VALUES, ...fields })).toBe(expected);
});

it('keeps the values from before the first edit, and marks no unchanged workout', () => {
  const workout = { ...VALUES, isDistancePartial: true, original: null };
  expect(applyCorrection(workout, {}).original).toBeNull();
  const edited = applyCorrection(workout, { end: 1_500_000 });
  expect(edited).toMatchObject({ isDistancePartial: true, original: VALUES });
  expect(applyCorrection(edited, { distanceM: 6000 })).toMatchObject({
    distanceM: 6000,
    isDistancePartial: false,
    original: VALUES,
  });
});

it('applies a changed target from its own week', () => {
  const profile = { weeklyExerciseMinutes: 150, weeklyStrengthSessions: null };
  const changes = [{ field: 'weeklyExerciseMinutes', date: '2027-03-10', previousValue: 90 }];
  expect(
    ['2027-03-01', '2027-03-08'].map(
      (weekStart) => findWeeklyTarget(profile, changes, weekStart).weeklyExerciseMinutes,
    ),
  ).toEqual([90, 150]);
});
