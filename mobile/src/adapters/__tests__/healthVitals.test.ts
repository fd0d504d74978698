import { planSampleImport } from '@cairnwell/core/health';
import { formatVital } from '@cairnwell/core/vitals';
import type { HealthStore } from '@/services';
import { healthConnectStore } from '../health/healthConnect';
import { healthKitStore } from '../health/healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  BloodGlucoseMealTime: { preprandial: 1, postprandial: 2 },
  WorkoutActivityType: {},
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: () => true,
  queryCorrelationSamplesWithAnchor: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual<object>('react-native-health-connect/src/constants'),
  getChanges: async () => ({ nextChangesToken: 'token' }),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: async () => 3,
  initialize: async () => true,
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const TIME = '2027-03-08T10:00:00Z';

async function importVitals(store: HealthStore, kind: 'bloodPressure' | 'glucose') {
  const { samples } = await store.readSamples(kind, undefined);
  const { vitals, skippedCount } = planSampleImport(samples, []);
  const rows = vitals.map((reading) => [formatVital(kind, reading), reading.glucoseTiming]);
  return { rows, skippedCount };
}

beforeEach(() => jest.resetAllMocks());

describe('HealthKit', () => {
  const library = jest.requireMock<Record<string, jest.Mock>>('@kingstinct/react-native-healthkit');
  const sample = {
    uuid: 'UUID-1',
    startDate: new Date(TIME),
    sourceRevision: { source: { name: 'Monitor', bundleIdentifier: 'com.monitor' } },
    metadata: {},
  };
  const createMember = (name: string, quantity: number, unit = 'mmHg') => ({
    quantityType: `HKQuantityTypeIdentifierBloodPressure${name}`,
    quantity,
    unit,
  });

  beforeEach(() => library.getRequestStatusForAuthorization.mockResolvedValue(2));

  test.each([
    [false, 0],
    [true, 3],
  ])('with includesVitals=%p requests %d blood types', async (includesVitals, expectedCount) => {
    library.getRequestStatusForAuthorization.mockResolvedValue(1);
    await healthKitStore.requestAccess({ includesVitals });
    const requestText = JSON.stringify(library.requestAuthorization.mock.calls);
    expect(requestText.match(/Blood/g) ?? []).toHaveLength(expectedCount);
  });

  test('runs no query for a type that has not been requested', async () => {
    library.getRequestStatusForAuthorization.mockResolvedValue(1);
    expect(await importVitals(healthKitStore, 'glucose')).toEqual({ rows: [], skippedCount: 0 });
    expect(library.queryQuantitySamplesWithAnchor).not.toHaveBeenCalled();
  });

  test('has access when only glucose is readable', async () => {
    library.queryQuantitySamples.mockImplementation(async (identifier: string) =>
      identifier.endsWith('Glucose') ? [sample] : [],
    );
    expect(await healthKitStore.getAccess()).toBe('granted');
  });

  test('imports glucose when the prompt omitted blood pressure', async () => {
    library.getRequestStatusForAuthorization.mockImplementation(async ({ toRead }) =>
      toRead.join().includes('BloodPressure') ? 1 : 2,
    );
    library.queryQuantitySamplesWithAnchor.mockResolvedValue({
      samples: [{ ...sample, quantity: 90 }],
      deletedSamples: [],
    });
    expect((await importVitals(healthKitStore, 'glucose')).rows).toHaveLength(1);
    expect((await importVitals(healthKitStore, 'bloodPressure')).rows).toEqual([]);
    expect(await healthKitStore.canRequestVitals()).toBe(true);
  });

  test('shows 110 mg/dL as 6.1 mmol/L', async () => {
    library.queryQuantitySamplesWithAnchor.mockResolvedValue({
      samples: [{ ...sample, quantity: 110, metadata: { HKBloodGlucoseMealTime: 2 } }],
      deletedSamples: [],
    });
    const { rows } = await importVitals(healthKitStore, 'glucose');
    expect(rows).toEqual([['6.1 mmol/L', 'afterMeal']]);
    expect(library.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierBloodGlucose',
      expect.objectContaining({ unit: 'mg/dL' }),
    );
  });

  test('reads members in any order and unit, and skips an incomplete correlation', async () => {
    library.queryCorrelationSamplesWithAnchor.mockResolvedValue({
      correlations: [
        [createMember('Diastolic', 82), createMember('Systolic', 128)],
        [createMember('Systolic', 16, 'kPa'), createMember('Diastolic', 10.7, 'kPa')],
        [createMember('Systolic', 128)],
      ].map((objects) => ({ ...sample, objects })),
      deletedSamples: [],
    });
    expect(await importVitals(healthKitStore, 'bloodPressure')).toEqual({
      rows: [
        ['128/82 mmHg', null],
        ['120/80 mmHg', null],
      ],
      skippedCount: 1,
    });
  });

  test('propagates a failed query', async () => {
    library.queryCorrelationSamplesWithAnchor.mockRejectedValue(new Error('device is locked'));
    await expect(importVitals(healthKitStore, 'bloodPressure')).rejects.toThrow('locked');
  });
});

describe('Health Connect', () => {
  const library = jest.requireMock<Record<string, jest.Mock>>('react-native-health-connect');
  const record = { time: TIME, metadata: { id: 'record-1', dataOrigin: 'com.monitor' } };
  const grantRead = (recordType: string) =>
    library.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType }]);

  test.each([
    [false, 0],
    [true, 2],
  ])('with includesVitals=%p requests %d blood types', async (includesVitals, expectedCount) => {
    grantRead('Weight');
    await healthConnectStore.requestAccess({ includesVitals });
    const requestText = JSON.stringify(library.requestPermission.mock.calls);
    expect(requestText.match(/Blood/g) ?? []).toHaveLength(expectedCount);
    expect(await healthConnectStore.canRequestVitals()).toBe(true);
  });

  test('shows 6.111 mmol/L as 6.1', async () => {
    grantRead('BloodGlucose');
    library.readRecords.mockResolvedValue({
      records: [{ ...record, level: { inMillimolesPerLiter: 6.111 }, relationToMeal: 2 }],
    });
    const { rows } = await importVitals(healthConnectStore, 'glucose');
    expect(rows).toEqual([['6.1 mmol/L', 'fasting']]);
    expect(await healthConnectStore.canRequestVitals()).toBe(false);
  });

  test('reads blood pressure and skips 80/120', async () => {
    grantRead('BloodPressure');
    const createRecord = (systolic: number, diastolic: number) => ({
      ...record,
      systolic: { inMillimetersOfMercury: systolic },
      diastolic: { inMillimetersOfMercury: diastolic },
    });
    library.readRecords.mockResolvedValue({
      records: [createRecord(128, 82), createRecord(80, 120)],
    });
    expect(await importVitals(healthConnectStore, 'bloodPressure')).toEqual({
      rows: [['128/82 mmHg', null]],
      skippedCount: 1,
    });
  });
});
