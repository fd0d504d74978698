import { expect, it } from 'vitest';
import { calculateWorkoutTotals, mergeOverlappingWorkouts } from '..';
import { getFieldDefaults } from '../../entities';
import { summarizeActivity } from '../../progress';

const MIDNIGHT = Date.parse('2027-03-08T00:00:00Z');

function createWorkout(source, startMinute, endMinute, fields = {}) {
  return {
    ...getFieldDefaults('workout'),
    id: `${source}${startMinute}`,
    type: 'walk',
    source,
    externalId: source === 'app' ? null : 'external',
    start: MIDNIGHT + startMinute * 60_000,
    end: MIDNIGHT + endMinute * 60_000,
    utcOffsetMinutes: 0,
    pausedSec: 0,
    distanceM: null,
    ...fields,
  };
}

it.each([
  [
    'ours and a band',
    [
      ['app', 1, 30],
      ['band', 0, 32],
    ],
    [['app1', 'band0']],
  ],
  [
    'a run during a long pause',
    [
      ['app', 0, 600, { pausedSec: 34_200 }],
      ['band', 300, 330, { type: 'run' }],
    ],
    [['app0'], ['band300']],
  ],
  [
    'ours paused for most of it',
    [
      ['app', 0, 40, { pausedSec: 1800 }],
      ['band', 0, 40],
    ],
    [['band0', 'app0']],
  ],
  [
    'three sources',
    [
      ['strava', 0, 30],
      ['garmin', 0, 30],
      ['band', 2, 28, { type: 'run' }],
    ],
    [['garmin0', 'strava0', 'band2']],
  ],
  [
    'a band that split it',
    [
      ['app', 0, 60],
      ['band', 0, 25],
      ['band', 30, 58],
    ],
    [['app0', 'band30', 'band0']],
  ],
  [
    'ours covering a small part',
    [
      ['app', 10, 20],
      ['band', 0, 120],
    ],
    [['band0', 'app10']],
  ],
  [
    'an edited record',
    [
      ['app', 0, 30],
      ['band', 0, 20, { original: {} }],
    ],
    [['band0', 'app0']],
  ],
  [
    'a record whose type was corrected',
    [
      ['garmin', 0, 30, { type: 'ride', original: { type: 'walk' } }],
      ['strava', 0, 30],
      ['band', 2, 28, { type: 'ride' }],
    ],
    [['garmin0', 'strava0', 'band2']],
  ],
  [
    'one source',
    [
      ['app', 0, 30],
      ['app', 1, 30],
    ],
    [['app0'], ['app1']],
  ],
  [
    'a small overlap',
    [
      ['app', 0, 30],
      ['band', 25, 60],
    ],
    [['app0'], ['band25']],
  ],
  [
    'unrelated types',
    [
      ['app', 0, 30, { type: 'yoga' }],
      ['band', 1, 30],
    ],
    [['app0'], ['band1']],
  ],
  [
    'a separated record',
    [
      ['app', 0, 30],
      ['band', 1, 30, { isSeparate: true }],
    ],
    [['app0'], ['band1']],
  ],
])('groups %s', (_, workouts, expectedIds) => {
  const merged = mergeOverlappingWorkouts(workouts.map((values) => createWorkout(...values)));
  expect(merged.map(({ records }) => records.map(({ id }) => id))).toEqual(expectedIds);
});

it('takes a complete distance, the type and the sets from any record', () => {
  const exercises = [{ exerciseId: 'squat', name: 'Squat', sets: [] }];
  expect(
    mergeOverlappingWorkouts([
      createWorkout('app', 0, 30, { distanceM: 1000, isDistancePartial: true }),
      createWorkout('band', 0, 30, { distanceM: 2500 }),
      createWorkout('app', 100, 120, { type: 'strength', exercises }),
      createWorkout('band', 90, 150, { type: 'other' }),
      createWorkout('app', 200, 210, { distanceM: 800 }),
      createWorkout('band', 200, 260),
    ]),
  ).toMatchObject([
    { id: 'app0', distanceM: 2500, isDistancePartial: false },
    { id: 'band90', type: 'strength', exercises },
    { id: 'band200', distanceM: 800, isDistancePartial: true },
  ]);
});

it('takes the greatest distance when no record has a complete one', () => {
  expect(
    mergeOverlappingWorkouts([
      createWorkout('app', 0, 60, { distanceM: 3900, isDistancePartial: true }),
      createWorkout('band', 5, 15, { distanceM: 800 }),
      createWorkout('app', 100, 130, { distanceM: 1000, isDistancePartial: true }),
      createWorkout('band', 100, 160),
      createWorkout('app', 200, 260),
      createWorkout('band', 205, 215),
    ]),
  ).toMatchObject([
    { id: 'app0', distanceM: 3900, isDistancePartial: true },
    { id: 'band100', distanceM: 1000, isDistancePartial: true },
    { id: 'app200', distanceM: null, isDistancePartial: false },
  ]);
});

it('counts a workout once in totals, also across midnight', () => {
  const workouts = [
    createWorkout('app', -1, 29, { distanceM: 2400 }),
    createWorkout('band', 1, 30, { distanceM: 2500 }),
  ];
  expect(calculateWorkoutTotals(workouts)).toEqual({
    workoutCount: 1,
    strengthCount: 0,
    durationSec: 1800,
    distanceM: 2400,
  });
  expect(summarizeActivity(workouts, { endDate: '2027-03-08' }).days).toEqual([
    { date: '2027-03-07', value: 1800 },
  ]);
});

it.each([
  ['a strength session inside a longer class', { type: 'class' }, 'strength', 'strength'],
  ['tennis with a detected walk', { type: 'other', activityName: 'Tennis' }, 'walk', 'other'],
  ['an unnamed workout with a walk', { type: 'other' }, 'walk', 'walk'],
  ['a workout that was edited to other', { type: 'other', original: {} }, 'walk', 'other'],
  ['a workout that was edited to class', { type: 'class', original: {} }, 'strength', 'class'],
])('determines the type of %s', (_, primaryFields, secondaryType, expectedType) => {
  expect(
    mergeOverlappingWorkouts([
      createWorkout('band', 0, 60, primaryFields),
      createWorkout('app', 10, 50, { type: secondaryType }),
    ]),
  ).toMatchObject([{ type: expectedType, activityName: primaryFields.activityName ?? null }]);
});
