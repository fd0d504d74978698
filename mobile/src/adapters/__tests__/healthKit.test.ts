import { healthKitStore } from '../health/healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: {
    walking: 52,
    20: 'functionalStrengthTraining',
    41: 'soccer',
    47: 'tableTennis',
    52: 'walking',
  },
  authorizationStatusFor: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const library = jest.requireMock<Record<string, jest.Mock>>('@kingstinct/react-native-healthkit');
const START = Date.parse('2027-03-08T10:00:00Z');
const SAMPLE = {
  uuid: 'UUID-1',
  startDate: new Date(START),
  endDate: new Date(START + 600_000),
  sourceRevision: { source: { name: 'Withings', bundleIdentifier: 'com.withings' } },
  metadata: {},
};
const OWN_SAMPLE = {
  ...SAMPLE,
  sourceRevision: { source: { name: 'Cairnwell', bundleIdentifier: 'uk.cairnwell.app' } },
};

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.queryWorkoutSamples.mockResolvedValue([]);
});

test('runs no query before authorisation has been requested', async () => {
  library.getRequestStatusForAuthorization.mockResolvedValue(1);
  expect(await healthKitStore.getAccess()).toBe('undetermined');
  expect(library.queryQuantitySamples).not.toHaveBeenCalled();
});

test.each([
  [[], 'denied'],
  [[OWN_SAMPLE], 'denied'],
  [[SAMPLE], 'granted'],
])('infers access from readable samples (%#)', async (samples, expectedAccess) => {
  library.getRequestStatusForAuthorization.mockResolvedValue(2);
  library.queryQuantitySamples.mockResolvedValue(samples);
  library.queryWorkoutSamples.mockResolvedValue(samples);
  expect(await healthKitStore.getAccess()).toBe(expectedAccess);
});

test.each([
  ['weight', 'kg', 88.4, 88.4],
  ['bodyFat', '%', 0.25, 25],
  ['waist', 'cm', 96, 96],
] as const)('reads kind=%s in unit=%s', async (kind, unit, quantity, value) => {
  library.queryQuantitySamplesWithAnchor.mockResolvedValue({
    samples: [{ ...SAMPLE, quantity, unit }],
    deletedSamples: [],
    newAnchor: 'b',
  });
  expect(await healthKitStore.readSamples(kind, 'a')).toEqual({
    samples: [
      {
        externalId: 'UUID-1',
        source: 'com.withings',
        sourceLabel: 'Withings',
        kind,
        value,
        measuredAt: START,
      },
    ],
    cursor: 'b',
    hasMore: true,
  });
  expect(library.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(expect.any(String), {
    anchor: 'a',
    unit,
    limit: 200,
  });
});

test.each([
  ['Asia/Dubai', '2027-03-08T20:00:59.500Z', 240],
  ['Asia/Kathmandu', '2026-12-31T23:00Z', 345],
  ['America/New_York', '2027-03-14T06:59Z', -300],
  ['America/New_York', '2027-03-14T07:00Z', -240],
  ['Europe/London', '2027-03-08T10:00Z', 0],
  ['GMT', '2027-06-10T10:00Z', 0],
  ['GMT+0530', '2027-03-08T10:00Z', 330],
  ['GMT-03:30', '2027-03-08T10:00Z', -210],
  ['GMT-5', '2027-03-08T10:00Z', -300],
  ['GMT+9900', '2027-03-08T10:00Z', undefined],
  ['Unknown/Zone', '2027-03-08T10:00Z', undefined],
  ['', '2027-03-08T10:00Z', undefined],
  [undefined, '2027-03-08T10:00Z', undefined],
])(
  'reads HKTimeZone=%p at startDate=%s as offset=%p',
  async (HKTimeZone, start, expectedOffset) => {
    const sample = {
      ...SAMPLE,
      startDate: new Date(start),
      endDate: new Date(Date.parse(start) + 600_000),
      metadata: { HKTimeZone },
    };
    const response = { deletedSamples: [], newAnchor: 'b' };
    library.queryQuantitySamplesWithAnchor.mockResolvedValue({
      ...response,
      samples: [{ ...sample, quantity: 88.4, unit: 'kg' }],
    });
    library.queryWorkoutSamplesWithAnchor.mockResolvedValue({
      ...response,
      workouts: [{ ...sample, workoutActivityType: 52, duration: { unit: 's', quantity: 600 } }],
    });
    for (const kind of ['weight', 'workout'] as const) {
      const { samples } = await healthKitStore.readSamples(kind, 'a');
      expect(samples.map(({ utcOffsetMinutes }) => utcOffsetMinutes)).toEqual([expectedOffset]);
    }
  },
);

test('pages past deletions, keeps the anchor on an empty page and propagates errors', async () => {
  library.queryQuantitySamplesWithAnchor
    .mockResolvedValueOnce({ samples: [], deletedSamples: [{ uuid: 'x' }], newAnchor: 'b' })
    .mockResolvedValueOnce({ samples: [], deletedSamples: [], newAnchor: 'c' })
    .mockRejectedValueOnce(new Error('Protected health data is inaccessible'));
  expect(await healthKitStore.readSamples('weight', 'a')).toEqual({
    samples: [],
    cursor: 'b',
    hasMore: true,
  });
  expect(await healthKitStore.readSamples('weight', 'b')).toEqual({
    samples: [],
    cursor: 'b',
    hasMore: false,
  });
  await expect(healthKitStore.readSamples('weight', 'b')).rejects.toThrow('inaccessible');
});

test('derives pauses from the duration and keeps every activity', async () => {
  const walk = {
    ...SAMPLE,
    metadata: { HKMetadataKeySyncIdentifier: 'walk-1' },
    workoutActivityType: 52,
    duration: { unit: 's', quantity: 480 },
    totalDistance: { unit: 'meters', quantity: 700 },
  };
  library.queryWorkoutSamplesWithAnchor.mockResolvedValue({
    workouts: [
      walk,
      ...[20, 41, 47, 999].map((workoutActivityType) => ({ ...walk, workoutActivityType })),
    ],
    deletedSamples: [],
    newAnchor: 'b',
  });
  expect((await healthKitStore.readSamples('workout', undefined)).samples).toMatchObject([
    { type: 'walk', pausedSec: 120, distanceM: 700, externalId: 'UUID-1', stableId: 'walk-1' },
    { type: 'strength' },
    { type: 'other', activityName: 'Football' },
    { type: 'other', activityName: 'Table tennis' },
    { type: 'other' },
  ]);
});

test('keeps the workout anchor while only own workouts are readable', async () => {
  library.queryWorkoutSamplesWithAnchor.mockResolvedValue({
    workouts: [OWN_SAMPLE],
    deletedSamples: [],
    newAnchor: 'b',
  });
  expect(await healthKitStore.readSamples('workout', 'a')).toEqual({
    samples: [],
    cursor: 'a',
    hasMore: false,
  });
});

test('reads a route that arrives late', async () => {
  const getWorkoutRoutes = jest
    .fn()
    .mockResolvedValueOnce([])
    .mockResolvedValue([{ locations: [{ latitude: 51, longitude: 0, date: new Date(START) }] }]);
  library.queryWorkoutSamples.mockResolvedValue([{ ...SAMPLE, getWorkoutRoutes }]);
  expect(await healthKitStore.readRoutePoints('UUID-1')).toEqual([]);
  expect(await healthKitStore.readRoutePoints('UUID-1')).toEqual([[51, 0, START]]);
  expect(await healthKitStore.readRoutePoints('other')).toEqual([]);
});

test('reads totals from statistics, with null for no data', async () => {
  library.queryStatisticsForQuantity
    .mockResolvedValueOnce({ sumQuantity: { unit: 'count', quantity: 4180.4 }, sources: [] })
    .mockResolvedValueOnce({ sources: [] });
  expect(await healthKitStore.readActivityTotals({ start: 0, end: START })).toEqual({
    steps: 4180,
    activeKcal: null,
  });
});

test('reads steps by local day', async () => {
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: new Date(2027, 5, 10), sumQuantity: { unit: 'count', quantity: 6200.4 } },
    { startDate: new Date(2027, 5, 11) },
  ]);
  expect(await healthKitStore.readDailySteps({ start: 0, end: START })).toEqual([
    { date: '2027-06-10', stepCount: 6200 },
  ]);
});

test('writes a paused workout as one, also on a retry, and nothing without permission', async () => {
  const workout = {
    id: 'id-1',
    type: 'walk',
    start: 0,
    end: 300_000,
    pauses: [{ start: 60_000, end: 180_000 }],
    distanceM: 222,
    route: [
      [51, 0, 0],
      [51.001, 0, 60_000],
      [51.003, 0, 180_000],
      [51.004, 0, 300_000],
    ],
  };
  library.authorizationStatusFor.mockReturnValue(1);
  expect(await healthKitStore.saveWorkout(workout)).toBe(false);

  const saveWorkoutRoute = jest.fn().mockRejectedValueOnce(new Error('route not saved'));
  library.authorizationStatusFor.mockReturnValue(2);
  library.saveWorkoutSample.mockResolvedValue({ saveWorkoutRoute });
  await expect(healthKitStore.saveWorkout(workout)).rejects.toThrow('route not saved');
  library.queryWorkoutSamples.mockResolvedValue([
    { metadata: { HKExternalUUID: 'id-1' }, saveWorkoutRoute, getWorkoutRoutes: async () => [] },
  ]);
  expect(await healthKitStore.saveWorkout(workout)).toBe(true);
  expect(library.saveWorkoutSample.mock.calls).toEqual([
    [52, [], new Date(0), new Date(180_000), { distance: 222 }, { HKExternalUUID: 'id-1' }],
  ]);
  expect(saveWorkoutRoute.mock.lastCall[0].map(({ date }) => date.getTime())).toEqual([
    0, 60_000, 60_000, 180_000,
  ]);
});
