import { expect, it } from 'vitest';
import {
  createDraftExercises,
  groupExerciseHistory,
  listBestValues,
  parseDraftExercises,
  parseDraftSet,
  proposeSessionTime,
} from '..';

const createExercise = (exerciseId, ...sets) => ({
  exerciseId,
  name: exerciseId,
  sets: sets.map(([repetitionCount, loadKg]) => ({ repetitionCount, loadKg })),
});

it.each([
  ['10', '12.5', { repetitionCount: 10, loadKg: 12.5 }],
  ['8', '8,75', { repetitionCount: 8, loadKg: 8.75 }],
  ['12', ' ', { repetitionCount: 12, loadKg: null }],
  ['12', '0', { repetitionCount: 12, loadKg: null }],
  ['', '5', 'repetitions'],
  ['2.5', '5', 'repetitions'],
  ['10', '1001', 'load'],
  ['10', '-5', 'load'],
])('parses repetitions=%j and load=%j', (repetitions, load, expected) => {
  expect(parseDraftSet({ repetitions, load, isDone: true })).toEqual(expected);
});

it('keeps only the sets that are done, and refuses an invalid one', () => {
  const drafts = createDraftExercises(
    [createExercise('curl', [10, 8.75], [8, 12.5]), createExercise('squat', [12, null])],
    false,
  );
  drafts[0].sets[0].isDone = true;
  expect(parseDraftExercises(drafts)).toEqual({
    exercises: [createExercise('curl', [10, 8.75])],
    omittedSetCount: 2,
  });
  drafts[0].sets[0].load = 'heavy';
  expect(parseDraftExercises(drafts)).toBeNull();
});

it('charts the heaviest load, or repetitions for body weight alone', () => {
  const history = groupExerciseHistory([
    {
      exercises: [
        createExercise('squat', [12, null]),
        createExercise('pressUp', [6, null], [8, null]),
      ],
    },
    { exercises: [createExercise('squat', [10, 8.75], [8, 12.5])] },
  ]);
  expect([...history.values()].map(listBestValues)).toMatchObject([
    { measure: 'loadKg', values: [{ value: 0 }, { value: 12.5 }] },
    { measure: 'repetitionCount', values: [{ value: 8 }] },
  ]);
});

it.each([
  [38, 40, '40', undefined],
  [38, 900, '38', 0],
  [0, 0.5, '', undefined],
  [900, 901, '', undefined],
])(
  'proposes a time for changedMinute=%d and nowMinute=%d',
  (changedMinute, nowMinute, duration, start) => {
    const { durationMinutes, startTime } = proposeSessionTime(
      { startedAt: 0, changedAt: changedMinute * 60_000 },
      nowMinute * 60_000,
    );
    expect([durationMinutes, startTime?.timestamp]).toEqual([duration, start]);
  },
);
