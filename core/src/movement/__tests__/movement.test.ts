import { describe, expect, it } from 'vitest';
import { getFieldDefaults, workoutSchema, type TrackPoint } from '../../entities';
import {
  appendFixes,
  calculateWorkoutTotals,
  cancelInterruption,
  completeRecording,
  createRecording,
  createWorkoutFields,
  createWorkoutFormInput,
  createWorkoutFormSchema,
  downsampleRoute,
  formatDistance,
  formatDuration,
  formatPace,
  formatSpeed,
  formatStopwatch,
  getElapsedSec,
  getWorkoutDurationSec,
  groupWorkoutsByWeek,
  listDailyWorkoutTotals,
  pauseRecording,
  recoverRecording,
  resumeRecording,
} from '..';

const ID = '11111111-1111-4111-8111-111111111111';
const START = Date.parse('2027-03-08T10:00:00Z');
const getTime = (seconds: number) => START + seconds * 1000;

function createFix(seconds: number, northM: number, accuracyM: number | null = 5) {
  return { latitude: 51 + northM / 111_195, longitude: 0, timestamp: getTime(seconds), accuracyM };
}

function createWorkout(
  start: string,
  durationSec: number,
  distanceM: number | null,
  utcOffsetMinutes = 0,
) {
  const interval = { start: Date.parse(start), end: Date.parse(start) + durationSec * 1000 };
  return {
    id: ID,
    updatedAt: 0,
    ...createWorkoutFields({ type: 'walk', ...interval, pauses: [], distanceM }, utcOffsetMinutes),
  };
}

describe('recording', () => {
  const started = createRecording(ID, 'walk', START);

  it('excludes the time and distance of a pause', () => {
    let recording = appendFixes(started, [createFix(0, 0), createFix(60, 100)]);
    recording = appendFixes(pauseRecording(recording, getTime(60)), [createFix(100, 150)]);
    recording = appendFixes(resumeRecording(recording, getTime(180)), [
      createFix(181, 300),
      createFix(240, 400),
    ]);
    const workout = completeRecording(pauseRecording(recording, getTime(240)), getTime(900));
    expect(workout.distanceM).toBe(200);
    expect(workout.route).toHaveLength(4);
    const fields = createWorkoutFields(workout, 0);
    expect([fields.pausedSec, getWorkoutDurationSec(fields)]).toEqual([120, 120]);
  });

  it.each([
    ['inaccurate', createFix(30, 90, 80)],
    ['invalid', createFix(30, 90, -1)],
    ['unrated', createFix(30, 90, null)],
    ['cached', createFix(-30, 90)],
    ['stationary', createFix(30, 3)],
    ['implausibly fast', createFix(2, 500)],
    ['simultaneous', createFix(0, 20)],
  ])('drops a fix that is %s', (_, fix) => {
    const recording = appendFixes(started, [createFix(0, 0), fix, createFix(60, 70)]);
    expect([recording.points.length, Math.round(recording.distanceM)]).toEqual([2, 70]);
  });

  it.each([
    ['start', started, 0],
    [
      'resume',
      resumeRecording(
        pauseRecording(appendFixes(started, [createFix(0, 0)]), getTime(5)),
        getTime(10),
      ),
      1,
    ],
  ])('replaces a wrong first fix after %s', (_, initialRecording, firstPointIndex) => {
    let recording = appendFixes(initialRecording, [createFix(10, -400, 40)]);
    for (let index = 0; index <= 102; index++)
      recording = appendFixes(recording, [createFix(12 + index * 4, index * 6)]);
    expect(Math.round(recording.distanceM)).toBe(600);
    expect(recording.points[firstPointIndex]?.[2]).toBe(getTime(20));
  });

  it.each([
    ['disagree with each other', [500, -500, 900]],
    ['alternate with fixes that confirm it', [500, 0, 500, 0, 500]],
    ['follow a second point', [10, 500, 500, 500]],
  ])('keeps the first fix when outliers %s', (_, positionsM) => {
    const fixes = positionsM.map((northM, index) => createFix(2 + index * 2, northM));
    const recording = appendFixes(started, [createFix(0, 0), ...fixes, createFix(30, 70)]);
    expect([recording.points[0]?.[2], Math.round(recording.distanceM)]).toEqual([START, 70]);
  });

  /** One fix every 5 s, at 1.4 m/s. */
  function createWalkFixes(startSec: number, startM: number, distanceM: number, accuracyM = 5) {
    return Array.from({ length: distanceM / 7 + 1 }, (_, index) =>
      createFix(startSec + index * 5, startM + index * 7, accuracyM),
    );
  }

  it.each([
    ['1.5 km away', [createFix(1200, 2340, 40)]],
    ['1.5 km away, long before the next fix', [createFix(900, 2340, 40)]],
    ['repeated', [createFix(1190, 2340, 40), createFix(1200, 2390, 40)]],
    ['reported as accurate', [createFix(1200, 2340, 5)]],
    [
      'repeated for five minutes',
      Array.from({ length: 31 }, (_, index) => createFix(900 + index * 10, 2340, 40)),
    ],
    ['accurate, just after a good fix', [createFix(899, 840), createFix(900, 2340, 5)]],
    ['140 m away', [createFix(1200, 980, 40)]],
  ])('drops an outlier after standing still: %s', (_, outliers) => {
    const goodFixes = Array.from({ length: 300 }, (_, index) => createFix(1201 + index, 840));
    const recording = appendFixes(started, [
      ...createWalkFixes(0, 0, 840),
      ...outliers,
      ...goodFixes,
    ]);
    expect(completeRecording(recording, getTime(1500))).toMatchObject({
      distanceM: 840,
      isDistancePartial: false,
    });
  });

  it.each([
    ['only at the end', createWalkFixes(1085, 0, 1001), 1001, true],
    ['only at the start', createWalkFixes(0, 0, 168), 168, true],
    [
      'lost for 20 minutes',
      [...createWalkFixes(0, 0, 420), ...createWalkFixes(1500, 1000, 420)],
      1420,
      true,
    ],
    [
      'lost in a tunnel',
      [...createWalkFixes(0, 0, 840), ...createWalkFixes(750, 1050, 1470, 13)],
      2520,
      false,
    ],
  ])('measures 30 minutes with location %s', (_, fixes, distanceM, isDistancePartial) => {
    expect(completeRecording(appendFixes(started, fixes), getTime(1800))).toMatchObject({
      distanceM,
      isDistancePartial,
    });
  });

  it('keeps the time without signal while the process ran, or when the user confirms it', () => {
    const recording = appendFixes(started, createWalkFixes(0, 0, 168));
    const now = getTime(1320);
    expect(
      getElapsedSec(recoverRecording({ ...recording, heartbeatAt: getTime(1300) }, now), now),
    ).toBe(1320);
    expect(getElapsedSec(cancelInterruption(recoverRecording(recording, now), now), now)).toBe(
      1320,
    );
  });

  it('rounds the fractional timestamps that iOS reports', () => {
    expect(appendFixes(started, [createFix(1.0004, 0)]).points).toEqual([[51, 0, getTime(1)]]);
  });

  it('has no route and an unknown distance without location', () => {
    expect(completeRecording(started, getTime(600))).toMatchObject({ distanceM: null, route: [] });
  });

  it('pauses at the last fix only after a long termination', () => {
    const recording = appendFixes(started, [createFix(0, 0), createFix(60, 100)]);
    expect(getElapsedSec(recoverRecording(recording, getTime(50_000)), getTime(50_000))).toBe(60);
    expect(recoverRecording(recording, getTime(90)).pausedAt).toBeNull();
    expect(recoverRecording(started, getTime(3000)).pausedAt).toBeNull();
  });

  it('stays valid when the clock is set backwards', () => {
    const recording = resumeRecording(pauseRecording(started, getTime(60)), getTime(-3600));
    const fields = createWorkoutFields(completeRecording(recording, getTime(-3500)), 0);
    expect(
      getWorkoutDurationSec(
        workoutSchema.parse({ ...getFieldDefaults('workout'), id: ID, updatedAt: 0, ...fields }),
      ),
    ).toBe(60);
  });
});

it.each([1, 1000, 1001, 1999, 2000, 30_000])(
  'downsamples pointCount=%d and keeps both ends',
  (pointCount) => {
    const points = downsampleRoute(
      Array.from({ length: pointCount }, (_, index): TrackPoint => [0, 0, index]),
      1000,
    );
    expect(points.length).toBeLessThanOrEqual(1000);
    expect([points[0]?.[2], points.at(-1)?.[2]]).toEqual([0, pointCount - 1]);
  },
);

it('formats figures', () => {
  expect([formatDistance(5000, 'mi'), formatDistance(5000, 'km')]).toEqual([
    '3.11\u00A0mi',
    '5\u00A0km',
  ]);
  expect([
    formatPace(5000, 1800, 'mi'),
    formatPace(1000, 359.7, 'km'),
    formatPace(0, 60, 'km'),
  ]).toEqual(['9:39 /mi', '6:00 /km', null]);
  expect([formatSpeed(20_000, 3600, 'mi'), formatSpeed(100, 0, 'km')]).toEqual(['12.4 mph', null]);
  expect([0, 40, 3599, 3900].map(formatDuration)).toEqual(['0 min', '40 sec', '1 h', '1 h 5 min']);
  expect([5, 3845].map(formatStopwatch)).toEqual(['0:05', '1:04:05']);
});

it('totals weeks from local Monday', () => {
  const weeks = groupWorkoutsByWeek([
    createWorkout('2027-06-06T12:00Z', 600, null, 60),
    createWorkout('2027-06-06T23:30Z', 1200, 2000, 60),
    createWorkout('2027-06-09T12:00Z', 600, null, 60),
  ]);
  expect(
    weeks.map(({ weekStart, workouts }) => [weekStart, calculateWorkoutTotals(workouts)]),
  ).toEqual([
    ['2027-06-07', { workoutCount: 2, strengthCount: 0, durationSec: 1800, distanceM: 2000 }],
    ['2027-05-31', { workoutCount: 1, strengthCount: 0, durationSec: 600, distanceM: null }],
  ]);
});

it('totals each local day of a week', () => {
  const workouts = [
    createWorkout('2027-06-06T23:30Z', 1200, 2000, 60),
    createWorkout('2027-06-07T12:00Z', 300, null, 60),
    createWorkout('2027-06-13T12:00Z', 600, null, 60),
  ];
  const days = listDailyWorkoutTotals({ weekStart: '2027-06-07', workouts });
  expect(days.map(({ durationSec }) => durationSec)).toEqual([1500, 0, 0, 0, 0, 0, 600]);
});

describe('form', () => {
  const schema = createWorkoutFormSchema('mi', () => START);
  const input = {
    type: 'run',
    activityName: '',
    durationMinutes: '30',
    distance: '2,5',
    startTime: null,
  };

  it('ends now when no start is chosen', () => {
    expect(schema.parse(input)).toEqual({
      type: 'run',
      activityName: null,
      start: getTime(-1800),
      end: START,
      utcOffsetMinutes: 0,
      distanceM: 4023,
    });
    expect(schema.parse({ ...input, distance: ' ' }).distanceM).toBeNull();
  });

  it.each([
    ['durationMinutes', ''],
    ['durationMinutes', '9999'],
    ['distance', '0'],
    ['startTime', { timestamp: getTime(-60), utcOffsetMinutes: 0 }],
    ['startTime', { timestamp: getTime(60), utcOffsetMinutes: 0 }],
  ])('rejects %s=%j', (field, value) => {
    expect(schema.safeParse({ ...input, [field]: value }).error?.issues[0]?.path).toEqual([field]);
  });

  it('keeps exact values that an edit leaves unchanged', () => {
    const workout = { ...createWorkout('2027-03-07T10:00Z', 1234, 2345), pausedSec: 100 };
    const editSchema = createWorkoutFormSchema('mi', () => START, workout);
    const storedInput = createWorkoutFormInput('mi', workout);
    expect(editSchema.parse(storedInput)).toMatchObject({ end: workout.end, distanceM: 2345 });
    expect(
      getWorkoutDurationSec({
        ...workout,
        ...editSchema.parse({ ...storedInput, durationMinutes: '10' }),
      }),
    ).toBe(600);
  });
});
