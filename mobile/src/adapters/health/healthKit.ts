import type { ImportKind } from '@cairnwell/core/entities';
import {
  isOwnSource,
  type HealthSample,
  type StepTotal,
  type TimeInterval,
} from '@cairnwell/core/health';
import { toLocalDate } from '@cairnwell/core/time';
import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  queryStatisticsCollectionForQuantity,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  type BaseSample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { HealthAccess, HealthStore, SamplePage } from '@/services';
import {
  canRequestVitals,
  hasRequestedVital,
  listRequestedVitalIdentifiers,
  readBloodPressure,
  readGlucose,
  VITAL_IDENTIFIERS,
} from './healthKitVitals';
import {
  getSampleOrigin,
  readRoutePoints,
  ROUTE_IDENTIFIER,
  saveWorkout,
  toExerciseSample,
  WORKOUT_IDENTIFIER,
} from './healthKitWorkouts';

const PAGE_SIZE = 200;
const STEPS_IDENTIFIER = 'HKQuantityTypeIdentifierStepCount';
const ENERGY_IDENTIFIER = 'HKQuantityTypeIdentifierActiveEnergyBurned';

/** `unit` is always passed, because the default follows the user's preference. */
const QUANTITY_TYPES = {
  weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg', factor: 1 },
  // HealthKit's percent unit runs from 0 to 1.
  bodyFat: { identifier: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%', factor: 100 },
  leanMass: { identifier: 'HKQuantityTypeIdentifierLeanBodyMass', unit: 'kg', factor: 1 },
  waist: { identifier: 'HKQuantityTypeIdentifierWaistCircumference', unit: 'cm', factor: 1 },
  bmi: { identifier: 'HKQuantityTypeIdentifierBodyMassIndex', unit: 'count', factor: 1 },
} as const;

const QUANTITY_IDENTIFIERS = [
  STEPS_IDENTIFIER,
  ENERGY_IDENTIFIER,
  ...Object.values(QUANTITY_TYPES).map(({ identifier }) => identifier),
] as const;
const AUTHORIZATION = {
  toRead: [...QUANTITY_IDENTIFIERS, WORKOUT_IDENTIFIER, ROUTE_IDENTIFIER],
  toShare: [WORKOUT_IDENTIFIER, ROUTE_IDENTIFIER],
} as const;

/** HealthKit returns this app's own samples even when reading is refused. */
function hasForeignSample(samples: readonly Pick<BaseSample, 'sourceRevision'>[]): boolean {
  return samples.some(({ sourceRevision }) => !isOwnSource(sourceRevision.source.bundleIdentifier));
}

/** HealthKit makes a refused read look like an empty store, so only readable data proves access. */
async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const requestStatus = await getRequestStatusForAuthorization(AUTHORIZATION);
  if (requestStatus !== AuthorizationRequestStatus.unnecessary) return 'undetermined';
  const vitalIdentifiers = await listRequestedVitalIdentifiers();
  for (const identifier of [...QUANTITY_IDENTIFIERS, ...vitalIdentifiers]) {
    if (hasForeignSample(await queryQuantitySamples(identifier, { limit: 1 }))) return 'granted';
  }
  return hasForeignSample(await queryWorkoutSamples({ limit: PAGE_SIZE })) ? 'granted' : 'denied';
}

/** `changeCount` includes deletions, which also fill a page. */
function createPage(
  samples: HealthSample[],
  changeCount: number,
  anchor: string | undefined,
  newAnchor: string,
): SamplePage {
  return { samples, cursor: changeCount > 0 ? newAnchor : anchor, hasMore: changeCount > 0 };
}

function isQuantityKind(kind: ImportKind): kind is keyof typeof QUANTITY_TYPES {
  return kind in QUANTITY_TYPES;
}

async function readSamples(kind: ImportKind, anchor: string | undefined): Promise<SamplePage> {
  if (kind === 'workout') {
    const { workouts, deletedSamples, newAnchor } = await queryWorkoutSamplesWithAnchor({
      anchor,
      limit: PAGE_SIZE,
    });
    const changeCount = workouts.length + deletedSamples.length;
    // Reading may be refused. `newAnchor` would then skip the hidden workouts after a later grant.
    if (workouts.length > 0 && changeCount < PAGE_SIZE && !hasForeignSample(workouts))
      return { samples: [], cursor: anchor, hasMore: false };
    return createPage(workouts.map(toExerciseSample), changeCount, anchor, newAnchor);
  }
  if (kind === 'bloodPressure' || kind === 'glucose') {
    if (!(await hasRequestedVital(kind))) return { samples: [], cursor: anchor, hasMore: false };
    const readChanges = kind === 'glucose' ? readGlucose : readBloodPressure;
    const { samples, deletedCount, newAnchor } = await readChanges({ anchor, limit: PAGE_SIZE });
    return createPage(samples, samples.length + deletedCount, anchor, newAnchor);
  }
  if (!isQuantityKind(kind)) throw new RangeError(`HealthKit has no kind=${kind}`);
  const { identifier, unit, factor } = QUANTITY_TYPES[kind];
  const response = await queryQuantitySamplesWithAnchor(identifier, {
    anchor,
    unit,
    limit: PAGE_SIZE,
  });
  const samples = response.samples.map((sample) => ({
    ...getSampleOrigin(sample),
    kind,
    value: sample.quantity * factor,
    measuredAt: sample.startDate.getTime(),
  }));
  return createPage(
    samples,
    samples.length + response.deletedSamples.length,
    anchor,
    response.newAnchor,
  );
}

async function readTotal(
  identifier: typeof STEPS_IDENTIFIER | typeof ENERGY_IDENTIFIER,
  unit: 'count' | 'kcal',
  { start, end }: TimeInterval,
): Promise<number | null> {
  const { sumQuantity } = await queryStatisticsForQuantity(identifier, ['cumulativeSum'], {
    unit,
    filter: { date: { startDate: new Date(start), endDate: new Date(end), strictStartDate: true } },
  });
  return sumQuantity ? Math.round(sumQuantity.quantity) : null;
}

async function readDailySteps({ start, end }: TimeInterval): Promise<StepTotal[]> {
  const date = { startDate: new Date(start), endDate: new Date(end), strictStartDate: true };
  const days = await queryStatisticsCollectionForQuantity(
    STEPS_IDENTIFIER,
    ['cumulativeSum'],
    date.startDate,
    { day: 1 },
    { unit: 'count', filter: { date } },
  );
  return days.flatMap(({ startDate, sumQuantity }) =>
    startDate && sumQuantity
      ? { date: toLocalDate(startDate.getTime()), stepCount: Math.round(sumQuantity.quantity) }
      : [],
  );
}

export const healthKitStore: HealthStore = {
  provider: 'appleHealth',
  kinds: ['weight', 'bodyFat', 'leanMass', 'waist', 'bmi', 'workout', 'bloodPressure', 'glucose'],
  getAccess,
  async requestAccess({ includesVitals }) {
    const toRead = [...AUTHORIZATION.toRead, ...(includesVitals ? VITAL_IDENTIFIERS : [])];
    if (isHealthDataAvailable()) await requestAuthorization({ ...AUTHORIZATION, toRead });
    return getAccess();
  },
  canRequestVitals,
  openSettings: () => Linking.openURL('x-apple-health://'),
  readSamples,
  readActivityTotals: async (interval) => ({
    steps: await readTotal(STEPS_IDENTIFIER, 'count', interval),
    activeKcal: await readTotal(ENERGY_IDENTIFIER, 'kcal', interval),
  }),
  readDailySteps,
  readRoutePoints,
  requestRoutePoints: readRoutePoints,
  saveWorkout: async (workout) => isHealthDataAvailable() && saveWorkout(workout),
};
