import { Platform } from 'react-native';
import { healthConnectStore } from '../health/healthConnect';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual<object>('react-native-health-connect/src/constants'),
  aggregateGroupByPeriod: jest.fn(),
  aggregateRecord: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  readRecord: jest.fn(),
  readRecords: jest.fn(),
  requestExerciseRoute: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = jest.requireMock<Record<string, jest.Mock>>('react-native-health-connect');
const START = Date.parse('2027-03-08T10:00:00Z');
const metadata = {
  id: 'record-1',
  clientRecordId: 'client-1',
  dataOrigin: 'com.withings.wiscale2',
};
const WEIGHT = {
  metadata,
  time: '2027-03-08T10:00:00Z',
  zoneOffset: null,
  weight: { inKilograms: 88.4, inPounds: 194.9 },
};
const NO_CHANGES = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'token-1',
  hasMore: false,
  changesTokenExpired: false,
};

function grantPermissions(accessType: string, ...recordTypes: string[]) {
  library.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType, recordType })),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getSdkStatus.mockResolvedValue(3);
  library.initialize.mockResolvedValue(true);
  library.getChanges.mockResolvedValue(NO_CHANGES);
  grantPermissions('read', 'Weight', 'ExerciseSession', 'Distance', 'Steps');
});

test('reports refusal and a provider that needs an update', async () => {
  grantPermissions('read');
  expect(await healthConnectStore.requestAccess({ includesVitals: false })).toBe('denied');
  library.getSdkStatus.mockResolvedValue(2);
  expect(await healthConnectStore.getAccess()).toBe('unavailable');
});

test('backfills in pages, then follows the changes token taken before the backfill', async () => {
  library.readRecords
    .mockResolvedValueOnce({ records: [WEIGHT], pageToken: 'page-2' })
    .mockResolvedValueOnce({ records: [], pageToken: null });
  const firstPage = await healthConnectStore.readSamples('weight', undefined);
  expect(firstPage).toMatchObject({
    hasMore: true,
    samples: [
      {
        kind: 'weight',
        value: 88.4,
        sourceLabel: 'Withings',
        externalId: 'record-1',
        stableId: 'client-1',
        measuredAt: START,
      },
    ],
  });
  const { cursor, hasMore } = await healthConnectStore.readSamples('weight', firstPage.cursor);
  expect(hasMore).toBe(false);
  expect(library.readRecords).toHaveBeenLastCalledWith(
    'Weight',
    expect.objectContaining({ pageToken: 'page-2' }),
  );

  library.getChanges.mockResolvedValueOnce({ ...NO_CHANGES, nextChangesToken: 'token-2' });
  expect(await healthConnectStore.readSamples('weight', cursor)).toEqual({
    samples: [],
    cursor,
    hasMore: false,
  });
  library.getChanges.mockResolvedValueOnce({
    ...NO_CHANGES,
    hasMore: true,
    upsertionChanges: [{ record: { ...WEIGHT, recordType: 'Weight' } }],
  });
  expect(await healthConnectStore.readSamples('weight', cursor)).toMatchObject({
    samples: [{ value: 88.4 }],
    hasMore: true,
  });
  expect(library.getChanges).toHaveBeenLastCalledWith({ changesToken: 'token-1' });
});

test('backfills again after the changes token expires', async () => {
  library.getChanges.mockResolvedValueOnce({ ...NO_CHANGES, changesTokenExpired: true });
  library.readRecords.mockResolvedValue({ records: [WEIGHT], pageToken: '' });
  expect(
    await healthConnectStore.readSamples('weight', '{"changesToken":"expired"}'),
  ).toMatchObject({
    samples: [{ value: 88.4 }],
    cursor: '{"changesToken":"token-1"}',
    isRestart: true,
    hasMore: false,
  });
});

test('reads nothing of a kind without permission, and propagates errors', async () => {
  library.getChanges.mockRejectedValue(new Error('API call quota exceeded'));
  expect(await healthConnectStore.readSamples('bodyFat', undefined)).toEqual({
    samples: [],
    hasMore: false,
  });
  await expect(healthConnectStore.readSamples('weight', undefined)).rejects.toThrow('quota');
});

test('reads the zone offset of each measurement that has one', async () => {
  library.readRecords.mockResolvedValue({
    records: [
      { ...WEIGHT, zoneOffset: { id: '-03:30', totalSeconds: -12_600 } },
      { ...WEIGHT, zoneOffset: { id: 'Z', totalSeconds: 0 } },
      WEIGHT,
    ],
  });
  const { samples } = await healthConnectStore.readSamples('weight', undefined);
  expect(samples.map(({ utcOffsetMinutes }) => utcOffsetMinutes)).toEqual([-210, 0, undefined]);
});

test('reads a session with its pauses, zone and distance', async () => {
  const session = {
    metadata,
    exerciseType: 79,
    startTime: '2027-03-08T10:00:00Z',
    endTime: '2027-03-08T10:10:00Z',
    startZoneOffset: { id: '+04:00', totalSeconds: 14_400 },
    segments: [
      { startTime: '2027-03-08T10:01:00Z', endTime: '2027-03-08T10:03:00Z', segmentType: 39 },
    ],
  };
  library.readRecords.mockResolvedValue({
    records: [session, ...[83, 81, 73, 999].map((exerciseType) => ({ ...session, exerciseType }))],
  });
  library.aggregateRecord.mockResolvedValue({ DISTANCE: { inMeters: 700 }, dataOrigins: [] });
  expect((await healthConnectStore.readSamples('workout', undefined)).samples).toMatchObject([
    { type: 'walk', pausedSec: 120, distanceM: 700, utcOffsetMinutes: 240 },
    { type: 'yoga' },
    { type: 'strength', activityName: 'Weightlifting' },
    { type: 'swim', activityName: 'Open-water swim' },
    { type: 'other' },
  ]);
});

test('reads steps by local day', async () => {
  library.aggregateGroupByPeriod.mockResolvedValue([
    { startTime: '2027-03-06T00:00', result: { COUNT_TOTAL: 0, dataOrigins: [] } },
    { startTime: '2027-03-07T00:00', result: { COUNT_TOTAL: 6200, dataOrigins: ['android'] } },
  ]);
  expect(await healthConnectStore.readDailySteps({ start: 0, end: START })).toEqual([
    { date: '2027-03-07', stepCount: 6200 },
  ]);
});

test('reads totals from the aggregates that are permitted', async () => {
  library.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 4180, dataOrigins: ['android'] });
  expect(await healthConnectStore.readActivityTotals({ start: 0, end: START })).toEqual({
    steps: 4180,
    activeKcal: null,
  });
});

test.each([
  ['NO_DATA', [], []],
  ['CONSENT_REQUIRED', [], 'consentRequired'],
  ['DATA', [{ latitude: 51, longitude: 0, time: '2027-03-08T10:00:00Z' }], [[51, 0, START]]],
])('reads a route of type=%s', async (type, route, expected) => {
  library.readRecord.mockResolvedValue({ exerciseRoute: { type, route } });
  expect(await healthConnectStore.readRoutePoints('record-1')).toEqual(expected);
});

test('treats a refused route as empty', async () => {
  library.requestExerciseRoute.mockRejectedValue(
    new Error('Request to access exercise route denied'),
  );
  expect(await healthConnectStore.requestRoutePoints('record-1')).toEqual([]);
});

test('writes a session with pause segments, then its distance', async () => {
  const workout = {
    id: 'id-1',
    type: 'run',
    start: 0,
    end: 300_000,
    pauses: [{ start: 60_000, end: 180_000 }],
    distanceM: 500,
    route: [
      [51, 0, 0],
      [51.004, 0, 300_000],
    ],
  };
  expect(await healthConnectStore.saveWorkout(workout)).toBe(false);
  grantPermissions('write', 'ExerciseSession', 'ExerciseRoute', 'Distance');
  expect(await healthConnectStore.saveWorkout(workout)).toBe(true);
  expect(library.insertRecords.mock.calls).toMatchObject([
    [
      [
        {
          exerciseType: 56,
          metadata: { clientRecordId: 'id-1' },
          segments: [
            {
              segmentType: 39,
              startTime: '1970-01-01T00:01:00.000Z',
              endTime: '1970-01-01T00:03:00.000Z',
            },
          ],
          exerciseRoute: { route: [{ latitude: 51, altitude: { unit: 'meters' } }] },
        },
      ],
    ],
    [
      [
        {
          recordType: 'Distance',
          distance: { value: 500, unit: 'meters' },
          metadata: { clientRecordId: 'id-1' },
        },
      ],
    ],
  ]);
});

test('links to the Play Store only on Android 9 to 13', () => {
  const getVersion = jest.spyOn(Platform, 'Version', 'get');
  const urls = [27, 28, 33, 34].map((apiLevel) => {
    getVersion.mockReturnValue(apiLevel);
    return healthConnectStore.installUrl;
  });
  getVersion.mockRestore();
  const expectedUrl =
    'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
  expect(urls).toEqual([undefined, expectedUrl, expectedUrl, undefined]);
});
