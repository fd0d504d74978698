import type { ActivityTotals, StepTotal, TimeInterval } from '@cairnwell/core/health';
import { Platform } from 'react-native';
import {
  aggregateGroupByPeriod,
  aggregateRecord,
  openHealthConnectSettings,
  requestPermission,
} from 'react-native-health-connect';
import type { HealthAccess, HealthStore } from '@/services';
import { hasPermission, readPermissions, toIsoInterval } from './healthConnectClient';
import { readSamples } from './healthConnectSamples';
import { readRoutePoints, requestRoutePoints, saveWorkout } from './healthConnectWorkouts';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
/** Health Connect is a separate app on Android 9 to 13, and part of the system afterwards. */
const INSTALLABLE_API_LEVELS = { min: 28, max: 33 };

const PERMISSIONS: Parameters<typeof requestPermission>[0] = [
  { accessType: 'read', recordType: 'Weight' },
  { accessType: 'read', recordType: 'BodyFat' },
  { accessType: 'read', recordType: 'LeanBodyMass' },
  { accessType: 'read', recordType: 'Steps' },
  { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
  { accessType: 'read', recordType: 'ExerciseSession' },
  { accessType: 'read', recordType: 'Distance' },
  { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  { accessType: 'write', recordType: 'ExerciseSession' },
  { accessType: 'write', recordType: 'ExerciseRoute' },
  { accessType: 'write', recordType: 'Distance' },
];

const VITAL_PERMISSIONS = [
  { accessType: 'read', recordType: 'BloodPressure' },
  { accessType: 'read', recordType: 'BloodGlucose' },
] as const;

/** Health Connect does not report whether a missing permission was refused or never requested. */
async function getAccess(): Promise<HealthAccess> {
  const permissions = await readPermissions();
  if (!permissions) return 'unavailable';
  return permissions.some(({ accessType }) => accessType === 'read') ? 'granted' : 'undetermined';
}

async function requestAccess({
  includesVitals,
}: {
  includesVitals: boolean;
}): Promise<HealthAccess> {
  if (!(await readPermissions())) return 'unavailable';
  await requestPermission([...PERMISSIONS, ...(includesVitals ? VITAL_PERMISSIONS : [])]);
  return (await getAccess()) === 'granted' ? 'granted' : 'denied';
}

/** A user who granted one of the two has answered the prompt. */
async function canRequestVitals(): Promise<boolean> {
  const recordTypes = (await readPermissions())?.map(({ recordType }) => recordType);
  return VITAL_PERMISSIONS.every(({ recordType }) => recordTypes?.includes(recordType) === false);
}

/** The library reports a missing aggregate as zero with no `dataOrigins`. */
async function readActivityTotals(interval: TimeInterval): Promise<ActivityTotals> {
  const timeRangeFilter = { operator: 'between', ...toIsoInterval(interval) } as const;
  const totals: ActivityTotals = { steps: null, activeKcal: null };
  if (await hasPermission('read', 'Steps')) {
    const result = await aggregateRecord({ recordType: 'Steps', timeRangeFilter });
    if (result.COUNT_TOTAL > 0 || result.dataOrigins.length > 0) totals.steps = result.COUNT_TOTAL;
  }
  if (await hasPermission('read', 'ActiveCaloriesBurned')) {
    const result = await aggregateRecord({ recordType: 'ActiveCaloriesBurned', timeRangeFilter });
    const activeKcal = Math.round(result.ACTIVE_CALORIES_TOTAL.inKilocalories);
    if (activeKcal > 0 || result.dataOrigins.length > 0) totals.activeKcal = activeKcal;
  }
  return totals;
}

async function readDailySteps(interval: TimeInterval): Promise<StepTotal[]> {
  if (!(await hasPermission('read', 'Steps'))) return [];
  const groups = await aggregateGroupByPeriod({
    recordType: 'Steps',
    timeRangeFilter: { operator: 'between', ...toIsoInterval(interval) },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local date and time without an offset.
  return groups.flatMap(({ startTime, result: { COUNT_TOTAL: stepCount } }) =>
    stepCount > 0 ? { date: startTime.slice(0, startTime.indexOf('T')), stepCount } : [],
  );
}

export const healthConnectStore: HealthStore = {
  provider: 'healthConnect',
  kinds: ['weight', 'bodyFat', 'leanMass', 'workout', 'bloodPressure', 'glucose'],
  get installUrl() {
    const apiLevel = Number(Platform.Version);
    const { min, max } = INSTALLABLE_API_LEVELS;
    return apiLevel >= min && apiLevel <= max ? PLAY_STORE_URL : undefined;
  },
  getAccess,
  requestAccess,
  canRequestVitals,
  openSettings: async () => openHealthConnectSettings(),
  readSamples,
  readActivityTotals,
  readDailySteps,
  readRoutePoints,
  requestRoutePoints,
  saveWorkout,
};
